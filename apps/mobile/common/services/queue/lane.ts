export interface Clock {
  now(): number;
  /** Gives a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

/** `again` is a failure that may pass. */
export type Step = "sent" | "again" | "idle";

export const backOffMs = (failures: number): number => Math.min(500 * 2 ** failures, 30_000);

/** Takes one step at a time until there is nothing to do, and backs off between failures. */
export class Lane {
  private running = false;
  private woken = false;
  private failures = 0;
  private cancelNap?: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly step: () => Promise<Step>,
  ) {}

  /** Goes on at once, cutting a back-off short. */
  wake(): void {
    this.failures = 0;
    this.woken = true;
    void this.run();
  }

  /** Starts the lane if it has run dry, and leaves a back-off alone. */
  nudge(): void {
    if (!this.cancelNap) this.wake();
  }

  rest(): void {
    this.cancelNap?.();
    this.cancelNap = undefined;
  }

  private async run(): Promise<void> {
    if (this.running) return;
    this.running = true;
    this.rest();
    let outcome: Step;
    do {
      this.woken = false;
      // A disk that cannot be read now may be readable later.
      outcome = await this.step().catch(() => "again" as const);
      if (outcome === "sent") this.failures = 0;
    } while (outcome === "sent" || this.woken);
    this.running = false;
    if (outcome === "again")
      this.cancelNap = this.clock.after(backOffMs(this.failures++), () => void this.run());
  }
}
