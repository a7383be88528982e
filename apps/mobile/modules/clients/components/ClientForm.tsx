import { clientInput, type Client } from "@bqs/domain/clients";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack, Page, showToast } from "@/common/components";
import { FormProblem, TextField, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { addClient, changeClient } from "../hooks/useClients";
import { ContactFields } from "./ContactFields";

/** The lead stage is left out, so that saving cannot undo a move made meanwhile. */
export function ClientForm({ client }: { client?: Client }): ReactElement {
  const { t } = useTranslation();
  const { name = "", phone = "", address = "", source = "", notes = "" } = client ?? {};
  const { control, formState, submit } = useSchemaForm(clientInput, { name, phone, address, source, notes });
  const release = useLeaveGuard(formState.isDirty);
  const save = submit(async (values) => {
    const { id } = await (client ? changeClient(client.id, values) : addClient(values));
    showToast(t(client ? "common.saved" : "clients.added"));
    release();
    if (client) goBack(`/clients/${id}`);
    else router.replace(`/clients/${id}`);
  });
  return (
    <Page
      title={t(client ? "clients.edit" : "clients.new")}
      footer={
        <>
          <FormProblem control={control} />
          <ActionButton label={t("clients.save")} busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <ContactFields control={control} />
      <TextField control={control} name="source" label={t("clients.source")} hint={t("clients.sourceHint")} />
      <TextField control={control} name="notes" label={t("clients.notes")} multiline />
    </Page>
  );
}
