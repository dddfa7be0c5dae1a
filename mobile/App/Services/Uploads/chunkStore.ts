import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Reading } from '@beehive/core/reading';
import { toSentReading } from '@beehive/core/sentReading';

/** About 90 kB, far below what one row of Android's storage can hold. */
export const CHUNK_READINGS = 500;

// A database of its own, so that nothing that clears the cache can touch readings that exist nowhere else.
const storage = createAsyncStorage('beehive-uploads');

const FORMAT_VERSION = 1;
const storedSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  readings: z.array(z.looseObject({ measuredAt: z.string() })),
});

type StoredReading = z.infer<typeof storedSchema>['readings'][number];

/** All of this is in the chunk's key. There is no index that a killed app could leave out of step. */
export interface Chunk {
  key: string;
  userId: string;
  scaleId: string;
  firstAt: number;
  lastAt: number;
  count: number;
}

function toChunk(key: string): Chunk {
  const [userId = '', scaleId = '', firstAt, lastAt, count] = key.split('/');
  return { key, userId, scaleId, firstAt: Number(firstAt), lastAt: Number(lastAt), count: Number(count) };
}

/** Oldest readings first. */
export async function listChunks(userId: string): Promise<Chunk[]> {
  const chunks = (await storage.getAllKeys()).map(toChunk);
  return chunks.filter((chunk) => chunk.userId === userId).sort((a, b) => a.firstAt - b.firstAt);
}

/** Null for a chunk that cannot be read, is damaged or was written by a newer release. */
export async function readChunk({ key }: Chunk): Promise<StoredReading[] | null> {
  try {
    return storedSchema.parse(JSON.parse((await storage.getItem(key)) ?? '')).readings;
  } catch {
    return null;
  }
}

function timeSpan(readings: readonly Reading[]): [first: number, last: number] {
  const times = readings.map(({ at }) => at);
  return [Math.min(...times), Math.max(...times)];
}

/** Leaves out readings that already wait, as they do when History is fetched twice with no signal. */
export async function writeChunk(
  userId: string,
  scaleId: string,
  readings: readonly Reading[],
): Promise<void> {
  const [first, last] = timeSpan(readings);
  const overlapping = (await listChunks(userId)).filter(
    (chunk) => chunk.scaleId === scaleId && chunk.firstAt <= last && chunk.lastAt >= first,
  );
  const waiting = (await Promise.all(overlapping.map(readChunk))).flatMap((stored) => stored ?? []);
  const waitingTimes = new Set(waiting.map(({ measuredAt }) => Date.parse(measuredAt)));
  const fresh = readings.filter(({ at }) => !waitingTimes.has(at));
  if (fresh.length === 0) return;

  await storage.setItem(
    [userId, scaleId, ...timeSpan(fresh), fresh.length].join('/'),
    JSON.stringify({ version: FORMAT_VERSION, readings: fresh.map(toSentReading) }),
  );
}

export function removeChunks(chunks: readonly Chunk[]): Promise<void> {
  return storage.removeMany(chunks.map(({ key }) => key));
}
