import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { type StoreResult, storeResultSchema } from '@beehive/core/api/ingest';
import type { Reading } from '@beehive/core/reading';
import { MINUTE_MS, SECOND_MS } from '@beehive/core/time';
import { ApiError } from 'App/Services/ApiError';
import type { ReadingSink } from 'App/Services/Bluetooth/HistoryDownload';
import { http } from 'App/Services/http';
import { useSession } from 'App/Services/session';

import { type Chunk, listChunks, readChunk, removeChunks, writeChunk } from './chunkStore';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LAST_RETRY_MS = 5 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
/**
 * The server sends the alerts that hold at an upload's newest reading, so a usual month goes as one request. After a
 * failure chunks go singly until all are through, which suits a weak signal and singles out a bad one.
 */
const CHUNKS_PER_REQUEST = 10;
/** Statuses that the same chunk would get again. */
const REFUSALS = [400, 403, 404, 409, 413, 422];

export interface Receipt {
  stored: number;
  duplicates: number;
  rejected: number;
}

export interface QueueState {
  chunks: readonly Chunk[];
  /** Keys of chunks that are kept but not sent again until the user says so, or the app restarts. */
  refused: readonly string[];
  activity: 'idle' | 'sending' | 'backing_off';
  /** By scale: what the server made of the uploads since the last visit began. */
  receipts: Readonly<Record<string, Receipt>>;
}

type Outcome = 'acknowledged' | 'refused' | 'server_error' | 'no_answer';

/** One account's readings on their way to the server. A chunk leaves storage only once it is acknowledged. */
export class UploadQueue {
  readonly store = createStore<QueueState>(() => ({
    chunks: [],
    refused: [],
    activity: 'idle',
    receipts: {},
  }));

  private readonly userId: string;
  private readonly onDelivered: (scaleId: string) => void;
  /** Keys of acknowledged chunks that a full storage would not delete. The next launch sends them once more. */
  private readonly undeleted = new Set<string>();
  private batchSize = CHUNKS_PER_REQUEST;
  private failedPasses = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(userId: string, onDelivered: (scaleId: string) => void) {
    this.userId = userId;
    this.onDelivered = onDelivered;
  }

  /** Sends what an earlier run left, and again whenever the connection returns. Returns the way to stop. */
  start(): () => void {
    const stopWatching = onlineManager.subscribe(() => {
      this.failedPasses = 0;
      void this.send();
    });
    void this.send();
    return () => {
      stopWatching();
      clearTimeout(this.retryTimer);
    };
  }

  /** One receipt counts all of a visit's readings, also if History is interrupted and its first part goes ahead. */
  beginVisit(scaleId: string): ReadingSink {
    let hasSaved = false;
    return {
      save: (readings) => {
        const isWaiting = this.store.getState().chunks.some((chunk) => chunk.scaleId === scaleId);
        if (!hasSaved && !isWaiting) this.dismiss(scaleId);
        hasSaved = true;
        return this.add(scaleId, readings);
      },
      flush: () => void this.send(),
    };
  }

  async add(scaleId: string, readings: readonly Reading[]): Promise<void> {
    await writeChunk(this.userId, scaleId, readings);
    await this.reload();
  }

  async send(): Promise<void> {
    if (this.store.getState().activity === 'sending') return;
    clearTimeout(this.retryTimer);
    this.store.setState({ activity: 'sending' });
    const isDone = await this.sendAll().catch(() => false);
    const willRetry = !isDone && this.canSend();
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failedPasses, LAST_RETRY_MS);
    if (willRetry) this.retryTimer = setTimeout(() => void this.send(), delay);
    this.failedPasses = willRetry ? this.failedPasses + 1 : 0;
    this.store.setState({ activity: willRetry ? 'backing_off' : 'idle' });
  }

  retryRefused(): Promise<void> {
    this.store.setState({ refused: [] });
    return this.send();
  }

  async discardRefused(scaleId: string): Promise<void> {
    const { chunks, refused } = this.store.getState();
    const unwanted = chunks.filter((chunk) => chunk.scaleId === scaleId && refused.includes(chunk.key));
    await removeChunks(unwanted);
    await this.reload();
  }

  dismiss(scaleId: string): void {
    this.store.setState(({ receipts: { [scaleId]: _dismissed, ...receipts } }) => ({ receipts }));
  }

  private async reload(): Promise<void> {
    const chunks = (await listChunks(this.userId)).filter(({ key }) => !this.undeleted.has(key));
    const isKept = (key: string): boolean => chunks.some((chunk) => chunk.key === key);
    this.store.setState(({ refused }) => ({ chunks, refused: refused.filter(isKept) }));
  }

  private canSend(): boolean {
    return onlineManager.isOnline() && useSession.getState().session?.userId === this.userId;
  }

  /** False if something is left that is worth trying again. */
  private async sendAll(): Promise<boolean> {
    await this.reload();
    const passedOver = new Set<string>();
    const delivered = new Set<string>();
    try {
      for (;;) {
        const { chunks, refused } = this.store.getState();
        const due = chunks.filter(({ key }) => !refused.includes(key) && !passedOver.has(key));
        const [first] = due;
        if (!first) break;
        if (!this.canSend()) return false;

        const ofScale = due.filter(({ scaleId }) => scaleId === first.scaleId);
        const batch = ofScale.slice(0, this.batchSize);
        const outcome = await this.upload(first.scaleId, batch, ofScale.length > batch.length);
        if (outcome === 'acknowledged') {
          delivered.add(first.scaleId);
          this.failedPasses = 0;
          continue;
        }
        this.batchSize = 1;
        if (outcome === 'no_answer') return false;
        if (batch.length > 1) continue;
        if (outcome === 'refused')
          this.store.setState((state) => ({ refused: [...state.refused, first.key] }));
        else passedOver.add(first.key);
      }
    } finally {
      for (const scaleId of delivered) this.onDelivered(scaleId);
    }
    if (passedOver.size > 0) return false;
    this.batchSize = CHUNKS_PER_REQUEST;
    return true;
  }

  private async upload(scaleId: string, batch: readonly Chunk[], more: boolean): Promise<Outcome> {
    const contents = await Promise.all(batch.map(readChunk));
    if (contents.includes(null)) return 'refused';
    // Checked again with nothing awaited before the call takes its token: the account may have changed meanwhile.
    if (!this.canSend()) return 'no_answer';
    let result: StoreResult;
    try {
      const body = { readings: contents.flat(), more };
      const reply = await http.post(`/scales/${scaleId}/backfill`, body, { timeout: REQUEST_TIMEOUT_MS });
      // A captive portal's page also comes with status 200.
      result = storeResultSchema.parse(reply.data);
    } catch (error) {
      const status = error instanceof ApiError ? error.status : 0;
      // Only a 500 may be this chunk's fault. A chunk that is passed over arrives late, and then raises no alert.
      return REFUSALS.includes(status) ? 'refused' : status === 500 ? 'server_error' : 'no_answer';
    }
    await removeChunks(batch).catch(() => batch.forEach(({ key }) => this.undeleted.add(key)));
    this.note(scaleId, result);
    await this.reload();
    return 'acknowledged';
  }

  private note(scaleId: string, { stored, duplicates, rejected }: StoreResult): void {
    this.store.setState(({ receipts }) => {
      const before = receipts[scaleId] ?? { stored: 0, duplicates: 0, rejected: 0 };
      const sum = {
        stored: before.stored + stored,
        duplicates: before.duplicates + duplicates,
        rejected: before.rejected + rejected.length,
      };
      return { receipts: { ...receipts, [scaleId]: sum } };
    });
  }
}
