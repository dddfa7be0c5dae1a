import { sql } from 'kysely';

import {
  HOUR_RESOLUTION_MAX_DAYS,
  type Point,
  type Resolution,
  type Series,
  type SeriesQuery,
} from '@beehive/core/api/series';
import { WEEK_DAYS } from '@beehive/core/api/yield';
import { toKg } from '@beehive/core/decimal';
import { MINUTE_RESOLUTION_MAX_DAYS } from '@beehive/core/thresholds';
import { addDays, DAY_MS, daysBetween, MINUTE_MS, wholeMinutes } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { invalidField } from '../http/errors';
import { type Bucket, readDays, readHours, readMinutes, type Span } from './buckets';
import { readScaleContext, type ScaleContext } from './scaleContext';

/** Past this, a request for minutes gets days rather than thousands of hours. */
const AUTOMATIC_HOURS_MAX_DAYS = 92;
const READERS = { minute: readMinutes, hour: readHours, day: readDays };

/** A local day, or an instant in milliseconds. */
type RangeEnd = string | number;
type LocatedRange = Pick<Series, 'from' | 'to' | 'offsets'>;

function chooseResolution(asked: Resolution, days: number): Resolution {
  if (asked === 'minute' && days <= MINUTE_RESOLUTION_MAX_DAYS) return 'minute';
  const hoursUpTo = asked === 'minute' ? AUTOMATIC_HOURS_MAX_DAYS : HOUR_RESOLUTION_MAX_DAYS;
  return asked !== 'day' && days <= hoursUpTo ? 'hour' : 'day';
}

/** The range as instants, with the clock changes in it, which a phone cannot be trusted to know. */
async function locateRange(
  db: Db,
  { timeZone }: ScaleContext,
  from: RangeEnd,
  to: RangeEnd,
): Promise<LocatedRange> {
  const starts =
    typeof from === 'string' ? sql`day_start(${from}, zone)` : sql`${isoTime(from)}::timestamptz`;
  const ends =
    typeof to === 'string'
      ? sql`day_start(${addDays(to, 1)}, zone) - interval '1 millisecond'`
      : sql`${isoTime(to)}::timestamptz`;
  // Finds the weeks in which the clock changes, and then the quarter of an hour.
  const { rows } = await sql<LocatedRange>`
    select starts as "from", ends as "to", (
      select json_agg(json_build_object('from', iso_time(at), 'utcOffsetMin', utc_offset_min(at, zone)) order by at)
      from (
        select starts as at
        union all
        select (
          select quarter from (select generate_series(week, week + '168 hours', '15 minutes') as quarter) quarters
          where utc_offset_min(quarter, zone) <> utc_offset_min(week, zone) limit 1
        )
        from generate_series(date_bin('15 minutes', starts, 'epoch'), ends, '168 hours') as week
        where utc_offset_min(week, zone) <> utc_offset_min(week + '168 hours', zone)
      ) changes where at <= ends
    ) as offsets
    from (select zone, ${starts} as starts, ${ends} as ends from cast(${timeZone} as text) as zone offset 0) span
  `.execute(db);
  return rows[0] as LocatedRange;
}

function fromHundredths(value: number | null | undefined): number | null {
  return value == null ? null : value / 100;
}

function toPoint(bucket: Bucket, res: Resolution, tareG: number): Point {
  const point: Point = {
    measuredAt: isoTime(bucket[0]),
    grossKg: toKg(bucket[1]),
    netKg: toKg(bucket[1] - tareG),
    minKg: toKg(bucket[2]),
    maxKg: toKg(bucket[3]),
    tempInC: fromHundredths(bucket[4]),
    tempOutC: fromHundredths(bucket[5]),
    humidityPct: fromHundredths(bucket[6]),
  };
  if (res === 'minute') {
    point.batteryPct = bucket[7];
    point.signalDbm = bucket[8];
  } else if (res === 'day') {
    point.minTempInC = fromHundredths(bucket[7]);
    point.maxTempInC = fromHundredths(bucket[8]);
    point.minTempOutC = fromHundredths(bucket[9]);
    point.maxTempOutC = fromHundredths(bucket[10]);
    point.minHumidityPct = fromHundredths(bucket[11]);
    point.maxHumidityPct = fromHundredths(bucket[12]);
  }
  return point;
}

export async function readSeries(db: Db, scaleId: string, query: SeriesQuery, now: number): Promise<Series> {
  const scale = await readScaleContext(db, scaleId, now);
  const to = query.to ?? scale.today;
  const from = query.from ?? (typeof to === 'string' ? addDays(to, 1 - WEEK_DAYS) : to - WEEK_DAYS * DAY_MS);
  const range = await locateRange(db, scale, from, to);
  const span: Span = { from: Date.parse(range.from), to: Date.parse(range.to) };
  if (span.from > span.to) throw invalidField('from', `must not be after to (${range.to})`);

  // A week of local days is a week also when a clock change adds an hour to it.
  const days =
    typeof from === 'string' && typeof to === 'string'
      ? daysBetween(from, to) + 1
      : (wholeMinutes(span.from, query.to ? span.to : now) * MINUTE_MS) / DAY_MS;
  const res = chooseResolution(query.res ?? 'minute', days);
  const buckets = await READERS[res](db, scale, span);
  return { res, ...range, points: buckets.map((bucket) => toPoint(bucket, res, scale.tareG)) };
}
