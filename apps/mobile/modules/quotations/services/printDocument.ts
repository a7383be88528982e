import { documentFileName, documentHtml, type PrintedDocument } from "@bqs/domain/documents";
import { getLocales } from "expo-localization";
import { sharePdf } from "@/common/platform/sharePdf";

export function printDocument(document: PrintedDocument): Promise<void> {
  return sharePdf(documentHtml(document, getLocales()[0].languageTag), documentFileName(document));
}
