import type { ScaleClient } from '@beehive/core/bluetooth/client';
import { type Failure, failureOf } from '@beehive/core/bluetooth/failure';
import { HistoryTransfer } from '@beehive/core/bluetooth/historyTransfer';
import { plausible } from '@beehive/core/bluetooth/plausible';
import type { Reading } from '@beehive/core/reading';
import { DAY_MS } from '@beehive/core/time';
import { CHUNK_READINGS } from 'App/Services/Uploads/chunkStore';

const REPORT_EVERY_MS = 150;
const CHART_SPAN_MS = 40 * DAY_MS;

export interface HistoryState {
  /** A failure leaves the download stopped part-way, ready to resume. */
  status: 'running' | 'whole' | Failure;
  received: number;
  total: number | null;
  missed: number;
  /** What had come when the download last stopped, oldest first. */
  chart: readonly Reading[];
  /** The phone could not store the readings for upload. They are still in memory. */
  isUnsaved: boolean;
}

/** Where an owner's readings go. */
export interface ReadingSink {
  save(readings: readonly Reading[]): Promise<void>;
  /** No more is coming for now. */
  flush(): void;
}

/** Oldest first. Readings far from the one nearest to now were stamped by an unset clock, and would stretch the chart. */
function toChart(readings: readonly Reading[], now: number): Reading[] {
  const nearest = readings.reduce(
    (best, { at }) => (Math.abs(at - now) < Math.abs(best - now) ? at : best),
    Infinity,
  );
  return readings.filter(({ at }) => Math.abs(at - nearest) < CHART_SPAN_MS).sort((a, b) => a.at - b.at);
}

/** One scale's history, across interruptions. It saves as it goes, so that a killed app keeps what had come. */
export class HistoryDownload {
  private readonly sink: ReadingSink | null;
  private readonly onChange: (state: HistoryState) => void;
  private readonly transfer = new HistoryTransfer(() => this.advance());
  private readonly shown: Reading[] = [];
  private state: HistoryState = {
    status: 'running',
    received: 0,
    total: null,
    missed: 0,
    chart: [],
    isUnsaved: false,
  };
  private checked = 0;
  private saved = 0;
  private saving = Promise.resolve();
  private reportedAt = 0;

  constructor(sink: ReadingSink | null, onChange: (state: HistoryState) => void) {
    this.sink = sink;
    this.onChange = onChange;
  }

  /** Starts or resumes. If another request takes the link, the status stays `running` until this is called again. */
  async run(client: ScaleClient): Promise<void> {
    this.report({ status: 'running' });
    try {
      await client.history(this.transfer);
      this.stop('whole');
    } catch (error) {
      const failure = failureOf(error);
      if (failure !== 'cancelled') this.stop(failure);
    }
  }

  stop(status: 'whole' | Failure): void {
    this.report({ status, chart: toChart(this.shown, Date.now()) });
    this.saveAll();
  }

  saveAll(): void {
    void this.saveChunks(1).then(() => this.sink?.flush());
  }

  private advance(): void {
    // Checking block by block keeps a month of minutes from holding up the screen at the end.
    for (const reading of this.transfer.readings.slice(this.checked)) {
      const checked = plausible(reading);
      if (checked) this.shown.push(checked);
    }
    this.checked = this.transfer.readings.length;
    if (!this.state.isUnsaved) void this.saveChunks(CHUNK_READINGS);
    if (Math.abs(Date.now() - this.reportedAt) >= REPORT_EVERY_MS) this.report({});
  }

  private saveChunks(smallest: number): Promise<void> {
    const { sink, transfer } = this;
    if (!sink) return this.saving;
    this.saving = this.saving.then(async () => {
      try {
        while (transfer.readings.length - this.saved >= smallest) {
          const chunk = transfer.readings.slice(this.saved, this.saved + CHUNK_READINGS);
          await sink.save(chunk);
          this.saved += chunk.length;
        }
        if (this.state.isUnsaved) this.report({ isUnsaved: false });
      } catch {
        this.report({ isUnsaved: true });
      }
    });
    return this.saving;
  }

  private report(change: Partial<HistoryState>): void {
    const { readings, total, missed } = this.transfer;
    this.reportedAt = Date.now();
    this.state = { ...this.state, received: readings.length, total, missed, ...change };
    this.onChange(this.state);
  }
}
