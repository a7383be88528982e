import { download } from "./download.web";

/** A browser's user expects a spreadsheet among the downloads. */
export async function shareCsv(text: string, fileName: string): Promise<void> {
  download(new File([text], fileName, { type: "text/csv" }));
}
