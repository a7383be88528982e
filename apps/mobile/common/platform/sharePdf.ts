import { PAPER } from "@bqs/domain/documents";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { openShareSheet } from "./shareSheet";

/** Prints `html` on A4 and opens the system's share sheet with the file. */
export async function sharePdf(html: string, fileName: string): Promise<void> {
  const { width, height, margin } = PAPER;
  // iOS takes its margins from here, and Android from the page's style sheet.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Android would otherwise print at the size of the phone's text setting, and overflow the pages.
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });

  // The printer picks a random name, and the client sees the name.
  const named = new File(Paths.cache, fileName);
  if (named.exists) named.delete();
  new File(printed.uri).move(named);
  await openShareSheet(named, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
