import { MAX_READINGS_PER_REQUEST } from '@beehive/core/limits';

import { sendReport, type Uplink } from '../client';
import type { Recording } from './recording';
import type { RejectedRow } from './table';

// Half of the limit keeps a request with every column well below the limit on its size too.
const BATCH_SIZE = MAX_READINGS_PER_REQUEST / 2;

export interface ReplayResult {
  stored: number;
  duplicates: number;
  /** By the file's reader or by the server, in the order of their lines. */
  rejected: RejectedRow[];
}

export async function replay(
  { readings, rejected }: Recording,
  scale: Uplink & { imei: string },
  onProgress: (sent: number) => void = () => {},
): Promise<ReplayResult> {
  const result: ReplayResult = { stored: 0, duplicates: 0, rejected: [...rejected] };
  for (let start = 0; start < readings.length; start += BATCH_SIZE) {
    const batch = readings.slice(start, start + BATCH_SIZE);
    const reply = await sendReport(scale, { imei: scale.imei, readings: batch.map(({ sent }) => sent) });
    result.stored += reply.stored;
    result.duplicates += reply.duplicates;
    for (const { index, reason } of reply.rejected)
      result.rejected.push({ line: batch[index]?.line ?? 0, reason });
    onProgress(start + batch.length);
  }
  result.rejected.sort((a, b) => a.line - b.line);
  return result;
}
