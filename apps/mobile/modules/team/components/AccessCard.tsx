import { ROLES, type Role } from "@bqs/domain/common";
import type { Member, MemberChanges } from "@bqs/domain/team";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ask, Chips, Col, Icon, Row, Section, Touchable, Txt } from "@/common/components";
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
        <Touchable
          role="checkbox"
          aria-checked={canSell}
          label={t("team.canSell")}
          onPress={() => onChange({ canSell: !canSell })}
        >
          <Row gap="md">
            <Icon name={canSell ? "checkbox" : "square-outline"} color="brand" size={26} />
            <Col gap="hair" grow>
              <Txt type="strong">{t("team.canSell")}</Txt>
              <Txt type="small" color="softInk">
                {t("team.canSellHint")}
              </Txt>
            </Col>
          </Row>
        </Touchable>
      )}
    </Section>
  );
}
