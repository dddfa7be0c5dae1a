import type { FastifyBaseLogger } from 'fastify';

export interface Job {
  name: string;
  everyMs: number;
  /** May run on several servers at once, and is tried again at its next turn if it throws. */
  run(): Promise<void>;
}

/** Runs each job on its own timer, never twice at once, so a slow job delays no other. */
export class Scheduler {
  private readonly jobs: Job[] = [];
  private readonly running = new Map<Job, Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: FastifyBaseLogger) {}

  add(job: Job): void {
    this.jobs.push(job);
  }

  start(): void {
    for (const job of this.jobs) {
      this.timers.push(setInterval(() => this.turn(job), job.everyMs));
      this.turn(job);
    }
  }

  /** One turn of every job, in the order added, for callers that move the clock themselves. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) await job.run();
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }

  private turn(job: Job): void {
    if (this.running.has(job)) return;
    const run = job
      .run()
      .catch((err: unknown) => this.log.error({ err }, `Job "${job.name}" failed`))
      .finally(() => this.running.delete(job));
    this.running.set(job, run);
  }
}
