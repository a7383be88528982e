import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, IconButton, Section, Txt } from "@/common/components";
import { api, useBusiness, useFormats, useWrite } from "@/common/services";
import { useSession } from "@/common/services/session";
import { CodeBox } from "./CodeBox";

export function InviteCard(): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { name: business, inviteCode: code, inviteExpiresAt } = useBusiness();
  const server = useSession((session) => session.server);
  const renew = useWrite(() => api.post("/team"));

  async function askToRenew(): Promise<void> {
    const question = {
      title: t("team.invite.renewTitle"),
      message: t("team.invite.renewHint"),
      yes: t("team.invite.make"),
    };
    if (await ask(question)) renew.mutate();
  }

  if (!code || !inviteExpiresAt) {
    return (
      <Section title={t("team.invite.title")}>
        <Txt color="softInk">{t("team.invite.none")}</Txt>
        <ActionButton label={t("team.invite.make")} busy={renew.isPending} onPress={() => renew.mutate()} />
      </Section>
    );
  }
  return (
    <Section
      title={t("team.invite.title")}
      aside={<IconButton icon="refresh" color="brand" label={t("team.invite.renew")} onPress={askToRenew} />}
    >
      <CodeBox
        code={code}
        hint={t("team.invite.hint", { moment: moment(inviteExpiresAt) })}
        message={t("team.invite.message", { business, code, server })}
      />
    </Section>
  );
}
