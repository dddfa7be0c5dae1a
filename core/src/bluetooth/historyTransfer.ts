import type { Reading } from '../reading';
import type { Question, Step } from './exchange';
import type { Message } from './message';
import { MAX_BLOCK_READINGS } from './readingBlock';
import type { Request } from './request';

/** Over twice what a scale that measures every minute holds. */
export const MAX_HISTORY_READINGS = 100_000;

/**
 * A download of a scale's memory. It keeps every block that arrived whole, so asking it again, on this connection or
 * a later one, resumes. It goes by the readings' running numbers, which hold when the scale's clock is set back.
 */
export class HistoryTransfer implements Question {
  /** In the order in which the scale took them. */
  readonly readings: Reading[] = [];
  /** Readings that left the scale's memory between two tries, before they were fetched. */
  missed = 0;

  private readonly onProgress: () => void;
  private memoryId = 0;
  private next = 0;
  private end: number | null = null;
  private blockSize = MAX_BLOCK_READINGS;
  private thisTry: { hasRange: boolean; blocks: number } | null = null;

  constructor(onProgress: () => void = () => undefined) {
    this.onProgress = onProgress;
  }

  /** How many readings the whole download has; null until the scale has said. */
  get total(): number | null {
    return this.end === null ? null : this.readings.length + this.end - this.next;
  }

  request(): Request {
    // One lost frame spoils its block, so blocks shrink on a bad link until they get through.
    if (this.thisTry) {
      const { hasRange, blocks } = this.thisTry;
      if (hasRange && blocks === 0) this.blockSize = Math.ceil(this.blockSize / 2);
      if (blocks >= 4) this.blockSize = Math.min(this.blockSize * 2, MAX_BLOCK_READINGS);
    }
    this.thisTry = { hasRange: false, blocks: 0 };
    return { command: 'history', memoryId: this.memoryId, from: this.next, blockSize: this.blockSize };
  }

  take(message: Message): Step {
    const { thisTry } = this;
    if (message.kind === 'range' && thisTry && !thisTry.hasRange) {
      if (!this.moveTo(message)) return 'unexpected';
      thisTry.hasRange = true;
    } else if (message.kind === 'block' && thisTry?.hasRange) {
      if (!this.append(message)) return 'unexpected';
      thisTry.blocks++;
    } else {
      return 'unexpected';
    }
    this.onProgress();
    if (this.next === this.end) return 'done';
    return message.kind === 'block' ? 'advanced' : 'noted';
  }

  private moveTo({ memoryId, from, count }: Extract<Message, { kind: 'range' }>): boolean {
    const isSameMemory = memoryId === this.memoryId;
    if (isSameMemory && from < this.next) return false;
    if (this.readings.length + count > MAX_HISTORY_READINGS || from + count >= 2 ** 32) return false;
    // Before the first reading has come, a memory that moves on is only a later start. What came from a memory
    // that has since been wiped is kept, as the only copy.
    if (this.end !== null && this.readings.length > 0)
      this.missed += (isSameMemory ? from : this.end) - this.next;
    this.memoryId = memoryId;
    this.next = from;
    this.end = from + count;
    return true;
  }

  private append({ from, readings }: Extract<Message, { kind: 'block' }>): boolean {
    if (from !== this.next || from + readings.length > (this.end ?? 0)) return false;
    this.readings.push(...readings);
    this.next += readings.length;
    return true;
  }
}
