/** Quotations that are saved on the phone until the server has them. It imports nothing of the phone. */
import { DAY_MS } from "@bqs/domain/common";
import type { Quotation, QuotationInput } from "@bqs/domain/quotations";
import { UserRecords, type Disk } from "../queue/records";

const FORMAT = 1;
/** A sent draft stays this long without its content, so that its address still leads to the quotation. */
const SENT_KEPT_MS = 7 * DAY_MS;

export type Version = Pick<Quotation, "id" | "version">;

/** One press of Save. It never changes, so its key can be sent any number of times. */
export interface Revision {
  key: string;
  input: QuotationInput;
  clientName: string;
}

export interface Draft {
  id: string;
  /** The key of its last revision. */
  head: string;
  savedAt: number;
  /** The quotation that it edits or has become. */
  base?: Version;
  /** At most two: the first may be at the server already, so a later save goes after it. */
  unsent: Revision[];
  /** The server's words. */
  refusal?: string;
  /** The quotation had changed elsewhere, so `base` is a new draft beside it. */
  isCopy?: boolean;
}

/** What the form was filled from. */
export interface Origin {
  draft?: Pick<Draft, "id" | "head">;
  base?: Version;
}

export type Answer =
  { quotation: Quotation } | { refusal: { status: number; code: string; message: string } } | { later: true };

export interface DraftPorts {
  disk: Disk;
  userId: string;
  send(method: "POST" | "PATCH", path: string, data: unknown, key: string): Promise<Answer>;
  now(): number;
  onChange(drafts: Draft[]): void;
  onSent(quotation: Quotation, wasCopied: boolean): void;
}

export class DraftBook {
  readonly records: UserRecords<Draft>;
  private lastEdit: Promise<unknown> = Promise.resolve();
  private lastUpload: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: DraftPorts) {
    this.records = new UserRecords(ports.disk, { name: "drafts", userId: ports.userId, format: FORMAT });
  }

  /** Reads the disk again, which another tab may have changed. */
  load(): Promise<void> {
    return this.edit(async () => {
      for (const { id, unsent, savedAt } of (await this.records.all()).records) {
        if (unsent.length === 0 && this.ports.now() - savedAt > SENT_KEPT_MS) await this.records.remove(id);
      }
    });
  }

  /** Rejects if the phone cannot store it. A draft that another tab has saved over is left, and a second begun. */
  save(origin: Origin, revision: Revision): Promise<Draft> {
    return this.edit(async () => {
      const stored = origin.draft && (await this.records.read(origin.draft.id));
      const own = stored?.head === origin.draft?.head ? stored : undefined;
      const draft: Draft = {
        id: own?.id ?? revision.key,
        head: revision.key,
        savedAt: this.ports.now(),
        base: own ? own.base : origin.base,
        unsent: [...(own && !own.refusal ? own.unsent.slice(0, 1) : []), revision],
      };
      await this.records.write(draft);
      return draft;
    });
  }

  discard(id: string): Promise<void> {
    return this.edit(() => this.records.remove(id));
  }

  /** Sends what waits, and resolves to whether anything is left to try again. */
  upload(): Promise<boolean> {
    const run = this.lastUpload.then(async () => {
      const { records } = await this.records.all();
      let isLeft = false;
      for (const { id } of records.filter(isWaiting)) if (!(await this.uploadDraft(id))) isLeft = true;
      return isLeft;
    });
    return (this.lastUpload = run.catch(() => true));
  }

  private async uploadDraft(id: string): Promise<boolean> {
    const draft = await this.records.read(id);
    const revision = draft?.unsent[0];
    if (!revision || draft.refusal) return true;

    const { base } = draft;
    const { key, input } = revision;
    let answer =
      base &&
      (await this.ports.send("PATCH", `/quotations/${base.id}`, { ...input, version: base.version }, key));
    const wasCopied = answer !== undefined && isOvertaken(answer);
    if (!answer || wasCopied)
      answer = await this.ports.send(
        "POST",
        "/quotations",
        { ...input, duplicateOf: base?.id },
        `${key}-new`,
      );
    if ("later" in answer) return false;

    if ("quotation" in answer) this.ports.onSent(answer.quotation, wasCopied);
    await this.edit(async () => {
      const current = await this.records.read(id);
      if (current?.unsent[0]?.key === key) await this.records.write(answered(current, answer, wasCopied));
    });
    return this.uploadDraft(id);
  }

  /** One change to the disk at a time, since each reads before it writes. */
  private edit<Result>(work: () => Promise<Result>): Promise<Result> {
    const done = this.lastEdit.then(work).then(async (result) => {
      const { records } = await this.records.all();
      this.ports.onChange(records.sort((a, b) => b.savedAt - a.savedAt));
      return result;
    });
    this.lastEdit = done.catch(() => {});
    return done;
  }
}

const isWaiting = ({ unsent, refusal }: Draft): boolean => unsent.length > 0 && !refusal;

/** The quotation was edited, locked or deleted after this draft was begun. */
const isOvertaken = (answer: Answer): boolean =>
  "refusal" in answer &&
  (answer.refusal.status === 404 || ["stale_version", "locked"].includes(answer.refusal.code));

function answered(draft: Draft, answer: Exclude<Answer, { later: true }>, wasCopied: boolean): Draft {
  const unsent = draft.unsent.slice(1);
  if ("refusal" in answer) {
    // A later save may have mended it.
    return unsent.length > 0 ? { ...draft, unsent } : { ...draft, refusal: answer.refusal.message };
  }
  const { id, version } = answer.quotation;
  return { ...draft, unsent, base: { id, version }, isCopy: wasCopied || draft.isCopy };
}
