import { ROLES, type Role } from "@bqs/domain/common";
import type { Member, MemberChanges } from "@bqs/domain/team";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ask, Chips, Section, Tick } from "@/common/components";
import { FieldFrame } from "@/common/forms";

interface Props {
  member: Member;
  onChange(changes: MemberChanges): void;
}

export function AccessCard({ member: { name, role, canSell }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  async function askToBecome(wanted: Role): Promise<void> {
    if (wanted === role) return;
    const title = t(`team.becomeTitle.${wanted}`, { name });
    if (await ask({ title, message: t(`team.roleHint.${wanted}`), yes: t("team.changeRole") }))
      onChange({ role: wanted });
  }
  return (
    <Section title={t("team.access")}>
      <FieldFrame label={t("team.role")} hint={t(`team.roleHint.${role}`)}>
        <Chips
          wrap
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={role}
          onChange={askToBecome}
        />
      </FieldFrame>
      {role === "employee" && (
        <Tick
          label={t("team.canSell")}
          hint={t("team.canSellHint")}
          checked={canSell}
          onPress={() => onChange({ canSell: !canSell })}
        />
      )}
    </Section>
  );
}
