import { LEAD_STATUSES, type Client, type LeadStatus } from "@bqs/domain/clients";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Chips, FactRow, Section } from "@/common/components";
import { dial } from "@/common/services/dial";
import { FieldFrame } from "@/common/forms";
import { useWrite } from "@/common/services";
import { changeClient } from "../hooks/useClients";

export function ClientFacts({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { id, phone, address, source, notes } = client;
  const move = useWrite((leadStatus: LeadStatus) => changeClient(id, { leadStatus }));
  const call = (): void => dial(phone);
  return (
    <Section>
      {phone ? <FactRow icon="call-outline" label={t("clients.phone")} value={phone} onPress={call} /> : null}
      {address ? <FactRow icon="location-outline" label={t("clients.address")} value={address} /> : null}
      {source ? <FactRow icon="megaphone-outline" label={t("clients.source")} value={source} /> : null}
      {notes ? <FactRow icon="document-text-outline" label={t("clients.notes")} value={notes} /> : null}
      {!phone && !address && (
        <ActionButton
          kind="soft"
          label={t("clients.addDetails")}
          onPress={() => router.push(`/clients/${id}/edit`)}
        />
      )}
      <FieldFrame label={t("clients.leadStage")}>
        <Chips
          wrap
          options={LEAD_STATUSES.map((value) => ({ value, label: t(`clients.stages.${value}`) }))}
          value={client.leadStatus}
          onChange={(stage) => move.mutate(stage)}
        />
      </FieldFrame>
    </Section>
  );
}
