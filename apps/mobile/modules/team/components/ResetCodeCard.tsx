import type { ResetCode } from "@bqs/domain/team";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Section } from "@/common/components";
import { api, useBusiness, useFormats, useWrite } from "@/common/services";
import { CodeBox } from "./CodeBox";

export function ResetCodeCard({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const business = useBusiness().name;
  const { data, isPending, mutate } = useWrite(() => api.post<ResetCode>(`/team/${memberId}/reset-code`));
  return (
    <Section title={t("team.reset.title")}>
      {data ? (
        <CodeBox
          code={data.code}
          hint={t("team.reset.hint", { moment: moment(data.expiresAt) })}
          message={t("team.reset.message", { business, code: data.code })}
        />
      ) : (
        <ActionButton
          kind="soft"
          icon="key-outline"
          label={t("team.reset.make")}
          busy={isPending}
          onPress={() => mutate()}
        />
      )}
    </Section>
  );
}
