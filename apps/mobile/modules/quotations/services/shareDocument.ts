import type { Client } from "@bqs/domain/clients";
import { documentFileName, documentHtml, type PrintedDocument } from "@bqs/domain/documents";
import { getLocales } from "expo-localization";
import { t } from "i18next";
import { sharePdf } from "@/common/platform/sharePdf";
import { api } from "@/common/services";

/** Shares a quotation or an invoice as a PDF, with the client's details as they are now. */
export async function shareDocument(
  document: Omit<PrintedDocument, "client"> & { clientId: string },
): Promise<void> {
  const client = await api.get<Client>(`/clients/${document.clientId}`);
  const html = documentHtml({ ...document, client }, getLocales()[0].languageTag);
  await sharePdf(html, documentFileName(document)).catch((cause: unknown) => {
    throw new Error(t("quotations.pdfFailed"), { cause });
  });
}
