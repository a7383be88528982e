import type { OwnerHome } from "@bqs/domain/home";
import { router } from "expo-router";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, keepNumberWhole, Pair, Section, Tag, Touchable, Txt } from "@/common/components";
import { space, themedStyles } from "@/common/theme";
import { useAttention, type Concern } from "../hooks/useAttention";

export function NeedsAttention({ home }: { home: OwnerHome }): ReactNode {
  const { t } = useTranslation();
  const groups = useAttention(home);
  if (groups.length === 0) return null;
  return (
    <Section title={t("home.attention")}>
      {groups.map(({ kind, tone, rows, more, listAddress }) => (
        <Fragment key={kind}>
          {rows.map((concern) => (
            <ConcernRow
              key={concern.address}
              concern={concern}
              tag={<Tag tone={tone} label={t(`home.${kind}`)} />}
            />
          ))}
          {more > 0 && (
            <ActionButton
              kind="plain"
              label={t(`home.more.${kind}`, { count: more })}
              onPress={() => router.navigate(listAddress)}
            />
          )}
        </Fragment>
      ))}
    </Section>
  );
}

function ConcernRow({ concern, tag }: { concern: Concern; tag: ReactNode }): ReactElement {
  const { title, detail, reason, address } = concern;
  return (
    <Touchable onPress={() => router.navigate(address)} style={useStyles().row}>
      <Col gap="hair" grow>
        <Pair>
          <Txt type="strong" numberOfLines={2}>
            {keepNumberWhole(title)}
          </Txt>
          {tag}
        </Pair>
        {detail ? (
          <Txt type="small" color="softInk" numberOfLines={1}>
            {detail}
          </Txt>
        ) : null}
        {reason ? (
          <Txt type="small" color="danger" numberOfLines={2}>
            {reason}
          </Txt>
        ) : null}
      </Col>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.tintStrong,
  },
}));
