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
    with inserted as (
      insert into measurements (scale_id, source, measured_at, gross_g, temp_in_c, temp_out_c, humidity_pct,
        battery_pct, signal_dbm, lat, lon)
      select "scaleId", source, from_epoch_ms(at), "grossG", "tempInC", "tempOutC", "humidityPct",
        "batteryPct", "signalDbm", lat, lon
      from json_to_recordset(${JSON.stringify(rows)}::json) as ("scaleId" uuid, source text, at float8,
        "grossG" integer, "tempInC" real, "tempOutC" real, "humidityPct" real, "batteryPct" smallint,
        "signalDbm" smallint, lat float8, lon float8)
      on conflict do nothing
      returning scale_id, measured_at
    )
    select json_agg(scale_id || '/' || epoch_ms(measured_at)::bigint) as keys from inserted
  `.execute(db);
  // Deleting a key as it is counted gives a reading that two batches hold to the first of them.
  const keys = new Set(inserted[0]?.keys);
  return batches.map(
    ({ scaleId, fresh, older }) =>
      [...older, ...fresh].filter(({ at }) => keys.delete(`${scaleId}/${at}`)).length,
  );
}
