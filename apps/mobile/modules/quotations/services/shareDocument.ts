import type { Client } from "@bqs/domain/clients";
import type { PrintedDocument } from "@bqs/domain/documents";
import { t } from "i18next";
import { api } from "@/common/services";

/** Shares a quotation or an invoice as a PDF, with the client's details as they are now. */
export async function shareDocument(
  document: Omit<PrintedDocument, "client"> & { clientId: string },
): Promise<void> {
  const client = await api.get<Client>(`/clients/${document.clientId}`);
  try {
    // Loaded on use, to keep the template out of the web app's first load.
    const { printDocument } = await import("./printDocument");
    await printDocument({ ...document, client });
  } catch (cause) {
    throw new Error(t("quotations.pdfFailed"), { cause });
  }
}
