import { sql } from 'kysely';

import { isoTime } from '../clock';
import type { Db } from '../database/database';

/** The settings in which a scale's history is read. */
export interface ScaleContext {
  id: string;
  name: string;
  timeZone: string;
  today: string;
  tareG: number;
  lossThresholdG: number;
}

export function readScaleContext(db: Db, id: string, now: number): Promise<ScaleContext> {
  return db
    .selectFrom('scales')
    .select([
      'id',
      'name',
      'timeZone',
      sql<string>`(${isoTime(now)}::timestamptz at time zone time_zone)::date`.as('today'),
      sql<number>`tare_kg * 1000`.as('tareG'),
      sql<number>`loss_threshold_kg * 1000`.as('lossThresholdG'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
