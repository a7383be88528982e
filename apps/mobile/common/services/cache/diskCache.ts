/** The server's last answers, one storage key each, within a cap. It imports nothing of the phone. */
import { DAY_MS } from "@bqs/domain/common";
import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type CacheStorage = Pick<AsyncStorageStatic, "getAllKeys" | "multiGet" | "multiSet" | "multiRemove">;

export interface CachedAnswer {
  queryKey: readonly unknown[];
  data: unknown;
  askedAt: number;
}

/**
 * In characters, which take up to 3 bytes each. Android's store holds 6 MB, and 2 MB a key, and a
 * browser's 5 MB. The rest is left to the queue and drafts.
 */
export const CACHE_CAP = 1_000_000;
const ANSWER_CAP = 300_000;

const STAMP_SIZE = 200;

const ANY_CACHE = "bqs.cache.";
/** Raise it when a screen can no longer draw the answers that an earlier release stored. */
const FORMAT = 1;

/** What the app needs to open and a fitter needs to work outlasts other answers by a month. */
const ESSENTIAL = ["settings", "home", "tasks", "attendance"];
const HEAD_START_MS = 30 * DAY_MS;

const worthOf = ({ queryKey, askedAt }: CachedAnswer): number =>
  askedAt + (ESSENTIAL.includes(queryKey[0] as string) ? HEAD_START_MS : 0);

/** A long list keeps its first pages, and one answer that is too large is not kept. */
function serialize(answer: CachedAnswer): string | undefined {
  const { pages, pageParams } = answer.data as { pages?: unknown[]; pageParams?: unknown[] };
  let room = ANSWER_CAP;
  const overflow = pages?.findIndex((page) => (room -= JSON.stringify(page).length + 1000) < 0) ?? -1;
  if (overflow === 0) return undefined;
  const data =
    overflow < 0
      ? answer.data
      : { pages: pages?.slice(0, overflow), pageParams: pageParams?.slice(0, overflow) };
  const text = JSON.stringify({ ...answer, data });
  return text.length <= ANSWER_CAP ? text : undefined;
}

function parse(text: string | null): CachedAnswer | undefined {
  try {
    const answer = JSON.parse(text ?? "") as CachedAnswer;
    return Array.isArray(answer.queryKey) && answer.data ? answer : undefined;
  } catch {
    return undefined;
  }
}

/** Removes every user's cache, except for keys that start with `kept`. */
export async function clearCaches(storage: CacheStorage, kept?: string): Promise<void> {
  const keys = await storage.getAllKeys();
  const doomed = keys.filter((key) => key.startsWith(ANY_CACHE) && !(kept && key.startsWith(kept)));
  if (doomed.length > 0) await storage.multiRemove(doomed);
}

export class DiskCache {
  private readonly prefix: string;
  /** Changes with every write, so that a browser tab can tell when another has written. */
  private readonly stampKey: string;
  private readonly stored = new Map<string, { size: number; worth: number }>();
  private stamp: string | undefined;

  constructor(
    private readonly storage: CacheStorage,
    owner: string,
  ) {
    this.prefix = `${ANY_CACHE}${FORMAT}.${owner}.`;
    this.stampKey = `${this.prefix}stamp`;
  }

  /** Gives this owner's answers, and removes anyone else's. */
  async open(): Promise<CachedAnswer[]> {
    await clearCaches(this.storage, this.prefix);
    return this.readAll();
  }

  /** Makes room first, dropping the oldest answers. */
  async write(answers: readonly CachedAnswer[]): Promise<void> {
    const [[, stamp] = []] = await this.storage.multiGet([this.stampKey]);
    if (stamp !== this.stamp) await this.readAll();
    const texts = new Map<string, string>();
    for (const answer of answers) {
      const key = this.keyOf(answer.queryKey);
      const text = serialize(answer);
      if (text) texts.set(key, text);
      this.stored.set(key, { size: text ? key.length + text.length : Infinity, worth: worthOf(answer) });
    }
    let room = CACHE_CAP - STAMP_SIZE;
    const dropped: string[] = [];
    for (const [key, { size }] of [...this.stored].sort(([, a], [, b]) => b.worth - a.worth)) {
      if (size <= room) room -= size;
      else dropped.push(key);
    }
    for (const key of dropped) texts.delete(key);
    await this.removeKeys(dropped);
    this.stamp = String(Math.random());
    await this.storage.multiSet([...texts, [this.stampKey, this.stamp]]);
  }

  remove(queryKey: readonly unknown[]): Promise<void> {
    return this.removeKeys([this.keyOf(queryKey)]);
  }

  private keyOf(queryKey: readonly unknown[]): string {
    return this.prefix + JSON.stringify(queryKey);
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const key of keys) this.stored.delete(key);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async readAll(): Promise<CachedAnswer[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    this.stored.clear();
    if (keys.length === 0) return [];
    return (await this.storage.multiGet(keys)).flatMap(([key, text]) => {
      if (key === this.stampKey) {
        this.stamp = text ?? undefined;
        return [];
      }
      const answer = parse(text);
      const size = answer ? key.length + (text?.length ?? 0) : Infinity;
      this.stored.set(key, { size, worth: answer ? worthOf(answer) : 0 });
      return answer ?? [];
    });
  }
}
