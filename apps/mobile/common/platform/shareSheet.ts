import type { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const OPENING_MS = 1000;

/** Resolves once the sheet is open. iOS never answers if the user picks an app and then cancels there. */
export function openShareSheet(file: File, type: { mimeType: string; UTI: string }): Promise<void> {
  return new Promise((opened, failed) => {
    const timer = setTimeout(opened, OPENING_MS);
    shareAsync(file.uri, { ...type, dialogTitle: file.name })
      .then(opened, failed)
      .finally(() => clearTimeout(timer));
  });
}
