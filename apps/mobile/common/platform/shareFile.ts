import { File, Paths } from "expo-file-system";
import { openShareSheet } from "./shareSheet";

/** Opens the system's share sheet, which also offers to save the file. */
export async function shareCsv(text: string, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await openShareSheet(file, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
