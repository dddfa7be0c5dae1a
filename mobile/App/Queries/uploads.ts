import { useStore } from 'zustand';

import { UploadQueue, type QueueState, type Receipt } from 'App/Services/Uploads/UploadQueue';
import { type Chunk, listChunks, removeChunks } from 'App/Services/Uploads/chunkStore';
import { onSignOut, useSession } from 'App/Services/session';

import { refreshScales } from './scales';

const queues = new Map<string, UploadQueue>();

// After any other sign-out the readings wait for their own account to come back.
onSignOut(async ({ userId }, reason) => {
  if (reason === 'deleted') await removeChunks(await listChunks(userId));
});

function queueOf(userId: string): UploadQueue {
  const queue = queues.get(userId) ?? new UploadQueue(userId, (scaleId) => void refreshScales(scaleId));
  queues.set(userId, queue);
  return queue;
}

/** The signed-in account's queue. */
export function useUploadQueue(): UploadQueue {
  return queueOf(useSession(({ session }) => session?.userId ?? ''));
}

export interface ScaleUploads {
  scaleId: string;
  waiting: number;
  refused: number;
  receipt: Receipt | undefined;
  activity: QueueState['activity'];
}

/** One entry for each scale with readings on the phone, and then for each with only a receipt. */
export function useUploads(): ScaleUploads[] {
  const { chunks, refused, receipts, activity } = useStore(useUploadQueue().store);
  const readingsIn = (some: Chunk[]): number => some.reduce((sum, { count }) => sum + count, 0);

  return [...new Set([...chunks.map(({ scaleId }) => scaleId), ...Object.keys(receipts)])].map((scaleId) => {
    const own = chunks.filter((chunk) => chunk.scaleId === scaleId);
    const refusedCount = readingsIn(own.filter(({ key }) => refused.includes(key)));
    return {
      scaleId,
      waiting: readingsIn(own) - refusedCount,
      refused: refusedCount,
      receipt: receipts[scaleId],
      activity,
    };
  });
}
