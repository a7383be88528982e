import type { Member } from "@bqs/domain/team";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, Icon, ListPage, Row, Tag, Txt } from "@/common/components";
import { useServerList, useUser } from "@/common/services";
import { InviteCard } from "../components/InviteCard";

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t("common.places.team")}
      header={<InviteCard />}
      list={useServerList<Member>("/team")}
      empty={{ title: t("common.noMatches") }}
      renderItem={(member) => <MemberRow {...member} />}
    />
  );
}

function MemberRow({ id, name, role, canSell, active, openTasks }: Member): ReactElement {
  const { t } = useTranslation();
  const isSelf = useUser().id === id;
  return (
    <Card edge={active ? "brand" : "neutral"} onPress={() => router.push(`/team/${id}`)}>
      <Row>
        <Col gap="hair" grow>
          <Txt type="strong" numberOfLines={1}>
            {isSelf ? t("team.you", { name }) : name}
          </Txt>
          <Txt type="small" color="softInk">
            {`${t(`common.roles.${role}`)} · ${t("team.openTasks", { count: openTasks })}`}
          </Txt>
        </Col>
        {active && role === "employee" && canSell && <Tag tone="violet" label={t("team.seller")} />}
        {!active && <Tag label={t("team.deactivated")} />}
        <Icon name="chevron-forward" size={20} />
      </Row>
    </Card>
  );
}
