/** The part of AsyncStorage that records need. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * One user's records of one kind. Each has a key of its own, so a write costs the same however many
 * there are, and two browser tabs cannot overwrite each other's. A record of another format is left alone.
 */
export class UserRecords<Stored extends { id: string }> {
  private readonly prefix: string;
  private readonly format: number;

  constructor(
    private readonly disk: Disk,
    { name, userId, format }: { name: string; userId: string; format: number },
  ) {
    this.prefix = `bqs.${name}.${userId}.`;
    this.format = format;
  }

  /** Undefined for a storage key that is not one of these records'. */
  idOf(key: string): string | undefined {
    return key.startsWith(this.prefix) ? key.slice(this.prefix.length) : undefined;
  }

  async all(): Promise<{ records: Stored[]; unreadable: number }> {
    const keys = (await this.disk.getAllKeys()).filter((key) => this.idOf(key));
    const texts = (await this.disk.multiGet(keys)).flatMap(([, text]) => text ?? []);
    const records = texts.flatMap((text) => this.parse(text) ?? []);
    return { records, unreadable: texts.length - records.length };
  }

  async read(id: string): Promise<Stored | undefined> {
    const text = await this.disk.getItem(this.prefix + id);
    return text === null ? undefined : this.parse(text);
  }

  write(record: Stored): Promise<void> {
    return this.disk.setItem(this.prefix + record.id, JSON.stringify({ format: this.format, record }));
  }

  remove(id: string): Promise<void> {
    return this.disk.removeItem(this.prefix + id);
  }

  private parse(text: string): Stored | undefined {
    try {
      const { format, record } = JSON.parse(text) as { format: number; record: Stored };
      return format === this.format ? record : undefined;
    } catch {
      return undefined;
    }
  }
}
