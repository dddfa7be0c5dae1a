/** Does one piece of work, and says whether more may be waiting. */
export type Step = () => Promise<boolean>;

/** Repeats a step until the work is done, never twice at once, and misses no wake-up that comes meanwhile. */
export class Worker {
  private running?: Promise<void>;
  private isWoken = false;
  private isStopped = false;

  constructor(private readonly step: Step) {}

  /** Resolves once everything that was waiting at the call is done. */
  drain(): Promise<void> {
    this.isWoken = true;
    return (this.running ??= this.run());
  }

  /** Lets the step under way end, and starts no other. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.allSettled([this.running]);
  }

  private async run(): Promise<void> {
    // Yielding first joins a burst of wake-ups, and lets `drain` note this run before it can end.
    await Promise.resolve();
    try {
      while (this.isWoken && !this.isStopped) {
        this.isWoken = false;
        if (await this.step()) this.isWoken = true;
      }
    } finally {
      this.running = undefined;
    }
  }
}
