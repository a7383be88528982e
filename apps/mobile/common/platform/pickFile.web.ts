import { LIMITS } from "@bqs/domain/common";
import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pickFile";

const TYPES = [".csv", ".xlsx", ".tsv", ".txt", ".xls", ".ods"];

export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ type: TYPES, base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  // A copy, because a browser refuses to send a file that was saved again after it was picked.
  const part = new Blob([await file.slice(0, LIMITS.fileBytes + 1).arrayBuffer()]);
  return { name: file.name, size: file.size, part };
}
