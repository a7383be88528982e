import { isListed, type Entry } from "./entries";
import type { UserRecords } from "./records";

/** Enough to cover data that was fetched before a long drain. */
const ANSWERED_KEPT = 200;

const inOrder = (first: Entry, second: Entry): number =>
  first.order - second.order || (first.id < second.id ? -1 : 1);

/** The entries in sending order, in memory and on disk. Changes run one at a time, the disk first. */
export class EntryList {
  entries: readonly Entry[] = [];
  /** Records that are damaged or of another format. */
  unreadable = 0;
  loaded = false;
  private last: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly records: UserRecords<Entry>,
    private readonly onChange: () => void,
  ) {}

  /** Runs `change` after those before it, and only once the stored entries are known. */
  inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    const turn = this.last.then(() => this.load()).then(change);
    this.last = turn.catch(() => {});
    return turn;
  }

  /** After every other entry, also when the clock has been set back. */
  nextOrder(now: number): number {
    return Math.max(now, (this.entries.at(-1)?.order ?? 0) + 1);
  }

  /** Another tab may have changed the entry, so the disk has the last word. */
  async reread(id: string): Promise<Entry | undefined> {
    const stored = await this.records.read(id);
    const known = this.entries.find((entry) => entry.id === id);
    if (JSON.stringify(stored) !== JSON.stringify(known)) this.place(id, stored);
    return stored;
  }

  async store(entry: Entry): Promise<void> {
    await this.records.write(entry);
    this.place(entry.id, entry);
  }

  async remove(id: string): Promise<void> {
    await this.records.remove(id);
    this.place(id, undefined);
  }

  async trim(): Promise<void> {
    const done = this.entries.filter((entry) => !isListed(entry));
    for (const { id } of done.slice(0, -ANSWERED_KEPT)) await this.remove(id);
  }

  private async load(): Promise<void> {
    if (this.loaded) return;
    const { records, unreadable } = await this.records.all();
    this.entries = records.sort(inOrder);
    this.unreadable = unreadable;
    this.loaded = true;
    this.onChange();
  }

  private place(id: string, entry: Entry | undefined): void {
    const entries = this.entries.filter((other) => other.id !== id);
    if (entry) {
      const later = entries.findIndex((other) => inOrder(entry, other) < 0);
      entries.splice(later < 0 ? entries.length : later, 0, entry);
    }
    this.entries = entries;
    this.onChange();
  }
}
