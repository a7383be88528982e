import { LIMITS } from "@bqs/domain/common";
import {
  codePageIn,
  checkLetters,
  readSheets,
  type ImportOptions,
  type Reading,
} from "@bqs/domain/stock-import";
import { readCsv } from "./csv";
import { tooManyRows, unreadable } from "./tables";
import { readWorkbook } from "./xlsx/workbook";

export interface Job {
  file: Uint8Array;
  options: ImportOptions;
  timeZone: string;
}

export type FileReading = Reading & { encoding: string | null };

export async function readList({ file, options, timeZone }: Job): Promise<FileReading> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const { sheets, encoding } = (await readWorkbook(bytes)) ?? readCsv(bytes, codePageIn(timeZone), options);
  const filled = sheets.filter(({ table }) => table.length > 0);
  if (!filled[0]) throw unreadable("The file is empty.");
  const reading = readSheets(filled, options);
  if (reading.rowCount > LIMITS.importRows) throw tooManyRows();
  if (encoding && !options.encoding) checkLetters(filled[0].table, encoding, reading);
  return { ...reading, encoding };
}
