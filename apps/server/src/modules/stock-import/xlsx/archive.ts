import { StringDecoder } from "node:string_decoder";
import { crc32 } from "node:zlib";
import { LIMITS } from "@bqs/domain/common";
import { SaxesParser } from "saxes";
import yauzl from "yauzl";
import { Refusal } from "../../../common/errors";
import { allowance, tooMuch } from "../tables";

/** Each is beyond what a list within the limits needs. Together they bound a reader's time and memory. */
const MOST = {
  parts: 5000,
  tags: 8_000_000,
  depth: 64,
  bytesBetweenTags: 500_000,
  characters: 20_000_000,
};

export type Attributes = Partial<Record<string, string>>;

/** Tags are named without their namespace. */
export interface Listener {
  open?(tag: string, attributes: Attributes, parent?: string): void;
  close?(tag: string): void;
  /** The content of a `t` or a `v`, the two tags that hold a cell's value. */
  text?(text: string): void;
}

export interface Archive {
  has(part: string): boolean;
  /** Streams one XML part, which is never in memory whole. */
  read(part: string, listener: Listener): Promise<void>;
}

/** yauzl holds each part to the size that it declares, so a zip bomb is refused before it is unpacked. */
export async function openArchive(file: Buffer): Promise<Archive> {
  const zip = await yauzl.fromBufferPromise(file);
  if (zip.entryCount > MOST.parts) throw tooMuch();
  const unread = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unread.set(entry.fileName.toLowerCase(), entry);
    unpacked += entry.uncompressedSize;
  }
  if (unpacked > LIMITS.unpackedBytes) {
    throw new Refusal(413, "too_large", "This workbook is too large: it unpacks to more than 100 MB.");
  }
  const spendTags = allowance(MOST.tags);
  const spendCharacters = allowance(MOST.characters);

  async function read(part: string, { open, close, text }: Listener): Promise<void> {
    const entry = unread.get(part.toLowerCase());
    if (!entry) throw new Error(`${part} is missing, or is named twice.`);
    unread.delete(part.toLowerCase());

    const parser = new SaxesParser({ position: false, xmlns: false });
    const path: string[] = [];
    let sinceTag = 0;
    const onText = (content: string): void => {
      // `rPh` holds a reading aid for Japanese, not the cell's text.
      if ((path.at(-1) !== "t" && path.at(-1) !== "v") || path.includes("rPh")) return;
      spendCharacters(content.length);
      text?.(content);
    };
    parser.on("text", onText);
    parser.on("cdata", onText);
    parser.on("opentag", ({ name, attributes }) => {
      const tag = name.slice(name.indexOf(":") + 1);
      open?.(tag, attributes, path.at(-1));
      if (path.push(tag) > MOST.depth) throw tooMuch();
      spendTags(1);
      sinceTag = 0;
    });
    parser.on("closetag", () => {
      const tag = path.pop() ?? "";
      close?.(tag);
    });
    const decoder = new StringDecoder();
    let checksum = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      if ((sinceTag += chunk.length) > MOST.bytesBetweenTags) throw tooMuch();
      checksum = crc32(chunk, checksum);
      parser.write(decoder.write(chunk));
    }
    if (checksum !== entry.crc32) throw new Error(`${part} is not as it was saved.`);
    parser.close();
  }
  return { has: (part) => unread.has(part.toLowerCase()), read };
}
