import type { Member, MemberChanges } from "@bqs/domain/team";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, FactRow, Loaded, Page, Row, Section, Txt } from "@/common/components";
import { api, useServerData, useWrite } from "@/common/services";
import { HandOverSheet } from "@/modules/tasks";
import { AccessCard } from "../components/AccessCard";
import { ResetCodeCard } from "../components/ResetCodeCard";

export function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerData<Member>(`/team/${id}`);
  return (
    <Page
      title={query.data?.name ?? t("team.member")}
      subtitle={query.data?.active === false ? t("team.deactivated") : undefined}
    >
      <Loaded query={query}>{(member) => <MemberDetails member={member} />}</Loaded>
    </Page>
  );
}

function MemberDetails({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { id, name, active, openTasks } = member;
  const [handingOver, setHandingOver] = useState(false);
  const change = useWrite((changes: MemberChanges) => api.patch<Member>(`/team/${id}`, changes), {
    done: t("common.saved"),
    onSuccess: (changed) => setHandingOver(!changed.active && changed.openTasks > 0),
  });

  async function askToDeactivate(): Promise<void> {
    const question = {
      title: t("team.deactivateTitle", { name }),
      message: t("team.deactivateHint"),
      yes: t("team.deactivate"),
    };
    if (await ask({ ...question, danger: true })) change.mutate({ active: false });
  }

  return (
    <>
      <Section>
        <FactRow icon="mail-outline" label={t("team.email")} value={member.email} />
        {openTasks > 0 && (
          <Row between>
            <Txt>{t("team.openTasks", { count: openTasks })}</Txt>
            <ActionButton kind="soft" label={t("team.handOver")} onPress={() => setHandingOver(true)} />
          </Row>
        )}
      </Section>
      {active && <AccessCard member={member} onChange={change.mutate} />}
      {active && member.role === "employee" && <ResetCodeCard memberId={id} />}
      {active ? (
        <ActionButton kind="soft" tone="danger" label={t("team.deactivate")} onPress={askToDeactivate} />
      ) : (
        <ActionButton
          label={t("team.reactivate")}
          busy={change.isPending}
          onPress={() => change.mutate({ active: true })}
        />
      )}
      {handingOver && <HandOverSheet person={member} onClose={() => setHandingOver(false)} />}
    </>
  );
}
