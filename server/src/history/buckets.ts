import { type RawBuilder, sql } from 'kysely';

import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import type { ScaleContext } from './scaleContext';

type Hundredths = number | null;

/** Readings summed up as `summarise_day` lays them out. What follows the means depends on the resolution. */
export type Bucket = [
  start: number,
  meanG: number,
  minG: number,
  maxG: number,
  tempIn: Hundredths,
  tempOut: Hundredths,
  humidity: Hundredths,
  ...more: (number | null)[],
];

/** In milliseconds, both included. */
export interface Span {
  from: number;
  to: number;
}

/** One value of text crosses from the database many times faster than as many rows. */
export async function readJsonList<Item>(db: Db, commaSeparated: RawBuilder<unknown>): Promise<Item[]> {
  const { rows } = await sql<{ items: string | null }>`select (${commaSeparated}) as items`.execute(db);
  return JSON.parse(`[${rows[0]?.items ?? ''}]`) as Item[];
}

/** Timed by their first reading, and followed by battery and signal. */
export function readMinutes(db: Db, scale: ScaleContext, { from, to }: Span): Promise<Bucket[]> {
  return readJsonList(
    db,
    sql`
      select string_agg(bucket, ',' order by minute) from (
        select date_bin('1 minute', measured_at, 'epoch') as minute, array_to_json(array[
          date_part('epoch', min(measured_at)) * 1000, avg(gross_g::float8), min(gross_g), max(gross_g),
          100 * avg(temp_in_c), 100 * avg(temp_out_c), 100 * avg(humidity_pct), min(battery_pct), min(signal_dbm)
        ]::bigint[])::text as bucket
        from measurements where scale_id = ${scale.id} and measured_at between ${isoTime(from)} and ${isoTime(to)}
        group by 1
      ) minutes`,
  );
}

async function readSummaries(
  db: Db,
  scale: ScaleContext,
  { from, to }: Span,
  part: 'whole' | 'hours',
): Promise<Bucket[]> {
  const zone = sql`${scale.timeZone}::text`;
  const buckets = await readJsonList<Bucket>(
    db,
    sql`
      select string_agg(${sql.ref(part)}, ',' order by starts_at) from (
        select starts_at, whole, hours from day_summaries
        where scale_id = ${scale.id} and starts_at <= ${isoTime(to)}
          and starts_at >= (select day_start((${isoTime(from)}::timestamptz at time zone ${zone})::date, ${zone}))
        union all
        select lower(open_day), whole, hours
        from scale_status, summarise_day(scale_id, lower(open_day), upper(open_day))
        where scale_id = ${scale.id} and open_day && tstzrange(${isoTime(from)}, ${isoTime(to)}, '[]')
      ) days`,
  );
  for (const bucket of buckets) bucket[0] *= MINUTE_MS;
  return buckets;
}

/** The whole local hours that the span touches. */
export async function readHours(db: Db, scale: ScaleContext, span: Span): Promise<Bucket[]> {
  const hours = await readSummaries(db, scale, span, 'hours');
  return hours.filter(([start]) => start + HOUR_MS > span.from && start <= span.to);
}

/** The whole local days that the span touches, followed by the extremes of temperatures and humidity. */
export function readDays(db: Db, scale: ScaleContext, span: Span): Promise<Bucket[]> {
  return readSummaries(db, scale, span, 'whole');
}
