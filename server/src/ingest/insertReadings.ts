import { sql } from 'kysely';

import type { Reading } from '@beehive/core/reading';

import type { Db } from '../database/database';
import type { Upload } from './upload';

export interface Batch {
  scaleId: string;
  source: Upload['source'];
  fresh: Reading[];
  older: Reading[];
}

/** Stores all batches in one statement, and returns how many readings of each were new. */
export async function insertReadings(db: Db, batches: readonly Batch[]): Promise<number[]> {
  const rows = batches.flatMap(({ scaleId, source, fresh, older }) =>
    [...older, ...fresh].map((reading) => ({ scaleId, source, ...reading })),
  );
  if (rows.length === 0) return batches.map(() => 0);
  const { rows: inserted } = await sql<{ keys: string[] | null }>`
    select insert_readings(${JSON.stringify(rows)}) as keys
  `.execute(db);
  // Deleting a key as it is counted gives a reading that two batches hold to the first of them.
  const keys = new Set(inserted[0]?.keys);
  return batches.map(
    ({ scaleId, fresh, older }) =>
      [...older, ...fresh].filter(({ at }) => keys.delete(`${scaleId}/${at}`)).length,
  );
}
