import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, FactRow, Page, Section } from "@/common/components";
import { formatNumber, signOut, useBusiness, useMay, useUser } from "@/common/services";
import { weekdayName } from "../components/DaysOffPicker";
import { PasswordSheet } from "../components/PasswordSheet";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, email } = useUser();
  const isOwner = useMay("owner");
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Page title={t("common.places.settings")}>
      {isOwner && <BusinessSummary />}
      <Section title={t("settings.account")}>
        <FactRow icon="person-outline" label={name} value={email} />
        <ActionButton
          kind="soft"
          icon="key-outline"
          label={t("settings.changePassword")}
          onPress={() => setChangingPassword(true)}
        />
        <ActionButton
          kind="plain"
          tone="danger"
          icon="log-out-outline"
          label={t("common.signOut")}
          onPress={() => void signOut()}
        />
      </Section>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}

function BusinessSummary(): ReactElement {
  const { t } = useTranslation();
  const { name, address, phone, taxNumber, currency, defaultTaxPct, workStart, timeZone, daysOff, steps } =
    useBusiness();
  return (
    <Section title={name}>
      <FactRow
        icon="document-text-outline"
        label={t("settings.onDocuments")}
        value={[address, phone, taxNumber].filter(Boolean).join("\n") || t("settings.addPdfDetails")}
      />
      <FactRow
        icon="cash-outline"
        label={t("settings.money")}
        value={t("settings.moneySummary", { currency, tax: formatNumber(defaultTaxPct) })}
      />
      <FactRow
        icon="time-outline"
        label={t("settings.hours")}
        value={t("settings.hoursSummary", { time: workStart, zone: timeZone })}
      />
      <FactRow
        icon="calendar-outline"
        label={t("settings.daysOff")}
        value={daysOff.map(weekdayName).join(", ") || t("settings.noDaysOff")}
      />
      <ActionButton
        kind="soft"
        icon="create-outline"
        label={t("settings.editBusiness")}
        onPress={() => router.push("/settings/business")}
      />
      <FactRow
        icon="list-outline"
        label={t("settings.projectSteps")}
        value={steps.map(({ title }) => title).join(", ") || t("common.add")}
        onPress={() => router.push("/settings/steps")}
      />
    </Section>
  );
}
