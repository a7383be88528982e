/**
 * Reads an xlsx file as a stream, so that a list past the limits is refused at its first row too many.
 * Libraries that read one in a single call hold several copies of its 100 MB.
 */
import { posix } from "node:path";
import type { Sheet } from "@bqs/domain/stock-import";
import { Refusal } from "../../../common/errors";
import { unreadable, type Contents } from "../tables";
import { openArchive, type Archive, type Attributes } from "./archive";
import { readStyles } from "./formats";
import { readSharedTexts, sheetReader } from "./sheet";

const ZIP_SIGNATURE = "504b0304";
const OLD_OFFICE_SIGNATURE = "d0cf11e0";
const WORKBOOK = "xl/workbook.xml";
const DAY_ZERO = { usual: Date.UTC(1899, 11, 30), oldMac: Date.UTC(1904, 0, 1) };

const saveAsXlsx = (what: string): Refusal => unreadable(`${what} Save the list as xlsx or CSV.`);

/** Where the workbook's parts are, by their ids and also by their kinds, such as `styles`. */
async function locateParts(archive: Archive): Promise<Map<string | undefined, string>> {
  const parts = new Map<string | undefined, string>();
  await archive.read("xl/_rels/workbook.xml.rels", {
    open(_tag, { Id, Type, Target }) {
      if (!Type || !Target) return;
      const part = posix.resolve("/xl", Target).slice(1);
      parts.set(Id, part).set(posix.basename(Type), part);
    },
  });
  return parts;
}

async function readSheets(archive: Archive): Promise<Sheet[]> {
  if (archive.has("content.xml")) throw saveAsXlsx("This is an OpenDocument file (.ods).");
  if (!archive.has(WORKBOOK)) throw saveAsXlsx("This file is not an xlsx workbook, or is damaged.");
  const parts = await locateParts(archive);
  const listed: Attributes[] = [];
  let dayZero = DAY_ZERO.usual;
  await archive.read(WORKBOOK, {
    open(_tag, attributes, parent) {
      if (parent === "sheets") listed.push(attributes);
      if (attributes.date1904 === "1" || attributes.date1904 === "true") dayZero = DAY_ZERO.oldMac;
    },
  });

  const [texts = "", styles = ""] = [parts.get("sharedStrings"), parts.get("styles")];
  const readSheet = sheetReader(archive, {
    texts: archive.has(texts) ? await readSharedTexts(archive, texts) : [],
    styles: archive.has(styles) ? await readStyles(archive, styles, dayZero) : [],
  });
  const sheets: Sheet[] = [];
  for (const { name = "", ...attributes } of listed) {
    const [, id] = Object.entries(attributes).find(([key]) => key.endsWith(":id")) ?? [];
    sheets.push({ name, table: await readSheet(parts.get(id) ?? "") });
  }
  return sheets;
}

/** Undefined when the file is no workbook of any kind. */
export async function readWorkbook(file: Buffer): Promise<Contents | undefined> {
  const signature = file.toString("hex", 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) throw saveAsXlsx("This is an old .xls file, or has a password.");
  if (signature !== ZIP_SIGNATURE) return undefined;
  try {
    return { sheets: await readSheets(await openArchive(file)), encoding: null };
  } catch (error) {
    throw error instanceof Refusal ? error : saveAsXlsx("This workbook is damaged.");
  }
}
