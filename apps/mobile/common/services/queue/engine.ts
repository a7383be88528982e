/** The queue itself. It imports nothing of the phone's, so a simulation can run it as it is. */
import {
  isAnswered,
  isListed,
  isWaiting,
  QUEUE_FORMAT,
  requestFor,
  type Action,
  type Entry,
  type QueueRequest,
} from "./entries";
import { EntryList } from "./entryList";
import { Lane, type Clock, type Step } from "./lane";
import { UserRecords, type Disk } from "./records";
import { meaningOf, refusalIn, retried, taken, type Reply } from "./replies";

const CRASHES_TO_FLAG = 5;

export interface QueueState {
  entries: readonly Entry[];
  unreadable: number;
  /** The last attempt got no decision. */
  stalled: boolean;
}

export interface Surroundings {
  userId: string;
  disk: Disk;
  clock: Clock;
  newId(): string;
  /** One attempt, in this user's name. */
  send(request: QueueRequest): Promise<Reply>;
  isHealthy(): Promise<boolean>;
  dropPhoto(name: string): Promise<void>;
  onChange(state: QueueState): void;
  /** The server has taken or refused `entry`, which was `before` until then. */
  onDecided(entry: Entry, before: Entry): void;
}

/** One user's queue for one sign-in. After a 401 it sends no more, and the next sign-in's takes over. */
export class Queue {
  private readonly records: UserRecords<Entry>;
  private readonly list: EntryList;
  private readonly actions: Lane;
  private readonly photos: Lane;
  private readonly crashes = new Map<string, number>();
  private stalled = false;
  private stopped = false;

  constructor(private readonly around: Surroundings) {
    this.records = new UserRecords(around.disk, {
      name: "queue",
      userId: around.userId,
      format: QUEUE_FORMAT,
    });
    this.list = new EntryList(this.records, () => this.publish());
    this.actions = new Lane(around.clock, () => this.sendFirst((entry) => !isAnswered(entry)));
    this.photos = new Lane(around.clock, () => this.sendFirst(isAnswered));
  }

  /** Resolves once the stored entries are known. */
  start(): Promise<void> {
    this.wake();
    return this.list.inTurn(async () => {});
  }

  wake(): void {
    this.actions.wake();
    this.photos.wake();
  }

  stop(): void {
    this.stopped = true;
    this.actions.rest();
    this.photos.rest();
  }

  /** Resolves once the entry is on disk. If it cannot be stored, it rejects and nothing is queued. */
  async add(action: Action, photo?: string): Promise<Entry> {
    const now = this.around.clock.now();
    const id = this.around.newId();
    const at = new Date(now).toISOString();
    const added = await this.list.inTurn(async () => {
      const entry = { ...action, id, key: id, order: this.list.nextOrder(now), at, photo };
      await this.list.store(entry);
      return entry;
    });
    this.actions.wake();
    return added;
  }

  /** A flagged entry goes to the back of the queue, behind whatever was done to mend its cause. */
  async retry(id: string): Promise<void> {
    await this.list.inTurn(async () => {
      const entry = await this.list.reread(id);
      if (!entry?.refusal) return;
      const now = this.around.clock.now();
      const order = isAnswered(entry) ? entry.order : this.list.nextOrder(now);
      await this.list.store(retried({ ...entry, order }, now));
    });
    this.wake();
  }

  /** A waiting entry cannot be discarded, since the server may already have it. */
  discard(id: string): Promise<void> {
    return this.list.inTurn(async () => {
      const entry = await this.list.reread(id);
      if (!entry || isWaiting(entry)) return;
      await this.list.remove(id);
      if (entry.photo) await this.around.dropPhoto(entry.photo);
    });
  }

  /** To be called with each storage key that another tab writes. */
  async noticeWrite(storageKey: string): Promise<void> {
    const id = this.records.idOf(storageKey);
    if (!id) return;
    await this.list.inTurn(() => this.list.reread(id));
    this.actions.nudge();
    this.photos.nudge();
  }

  private async sendFirst(inLane: (entry: Entry) => boolean): Promise<Step> {
    const isDue = (entry: Entry): boolean => isWaiting(entry) && inLane(entry);
    const entry = await this.list.inTurn(async () => {
      for (let first; (first = this.list.entries.find(isDue));) {
        const stored = await this.list.reread(first.id);
        if (stored && stored.order === first.order && isDue(stored)) return stored;
      }
      return undefined;
    });
    if (!entry || this.stopped) return "idle";

    const decided = await this.decide(entry, await this.around.send(requestFor(entry)));
    if (this.stopped) return "idle";
    if (!isAnswered(entry) && this.stalled !== !decided) {
      this.stalled = !decided;
      this.publish();
    }
    if (!decided) return "again";
    await this.list.inTurn(() => this.record(decided, entry));
    if (decided.photo) this.photos.nudge();
    return "sent";
  }

  /** The entry as the reply leaves it, or undefined if it is still to be sent. */
  private async decide(entry: Entry, reply: Reply): Promise<Entry | undefined> {
    const meaning = meaningOf(reply);
    const crashes = (this.crashes.get(entry.id) ?? 0) + 1;
    this.crashes.delete(entry.id);
    if (meaning === "taken") return taken(entry, reply, this.around.clock.now());
    if (meaning === "signedOut") this.stop();
    const isOwnCrash = meaning === "crash" && (await this.around.isHealthy());
    if (meaning === "refused" || (isOwnCrash && crashes === CRASHES_TO_FLAG))
      return { ...entry, refusal: refusalIn(reply) };
    if (isOwnCrash) this.crashes.set(entry.id, crashes);
    return undefined;
  }

  private async record(decided: Entry, sent: Entry): Promise<void> {
    const stored = await this.list.reread(sent.id);
    // Another tab was quicker. Only an acceptance overrules it, and only of the same request.
    if (!stored || requestFor(stored).key !== requestFor(sent).key) return;
    if (decided.refusal ? !isWaiting(stored) : stored.photo !== sent.photo) return;
    await this.list.store(decided).catch((error: unknown) => {
      // A full disk must not hold back the entries that would empty it.
      if (isListed(decided)) throw error;
      return this.list.remove(decided.id);
    });
    this.around.onDecided(decided, sent);
    if (sent.photo && !decided.photo) await this.around.dropPhoto(sent.photo);
    await this.list.trim();
  }

  private publish(): void {
    const { entries, unreadable } = this.list;
    this.stalled &&= entries.some(isWaiting);
    if (!this.stopped) this.around.onChange({ entries, unreadable, stalled: this.stalled });
  }
}
