import { sql } from 'kysely';

import { type DayYield, MAX_YIELD_DAYS, WEEK_DAYS, type YieldQuery } from '@beehive/core/api/yield';
import { toKg } from '@beehive/core/decimal';
import { addDays, daysBetween, HOUR_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import { asReader, type ScaleRequest } from '../database/asUser';
import type { Database, Db } from '../database/database';
import { invalidField } from '../http/errors';
import { type Bucket, readHours, readJsonList, type Span } from './buckets';
import { lastingStepG, type Weighing } from './lastingSteps';
import { readScaleContext, type ScaleContext } from './scaleContext';

/** Searched in one turn on the connection: at most some 15,000 readings from a scale that weighs each minute. */
const DAYS_SEARCHED_AT_ONCE = 10;

type LoggedDay = Omit<DayYield, 'stepKg'> & { comparedWithAt: string | null };

/** A day, and the time from the reading that it is compared with to its own. */
type YieldSpan = Span & { day: string };

async function readYields(db: Db, scale: ScaleContext, query: YieldQuery): Promise<LoggedDay[]> {
  const to = query.to ?? scale.today;
  const from = query.from ?? addDays(to, 1 - WEEK_DAYS);
  const count = daysBetween(from, to) + 1;
  if (count < 1) throw invalidField('from', `must not be after to (${to})`);
  if (count > MAX_YIELD_DAYS) throw invalidField('from', `and to may span at most ${MAX_YIELD_DAYS} days`);

  const { rows } = await sql<LoggedDay>`
    select day, y.*, utc_offset_min(coalesce(y.measured_at, y.cutoff_at), s.time_zone) from scales s,
      (select ${from}::date + n as day from generate_series(0, ${count - 1}) as n) days, daily_yield(s, day) y
    where s.id = ${scale.id} order by day
  `.execute(db);
  return rows;
}

/** Where the weight moved by the threshold within an hour and the one before. No step can lie elsewhere. */
function findSwings(hours: Bucket[], thresholdG: number): Span[] {
  const swings: Span[] = [];
  hours.forEach((hour, index) => {
    const before = hours[index - 1] ?? hour;
    if (Math.max(hour[3], before[3]) - Math.min(hour[2], before[2]) >= thresholdG)
      swings.push({ from: hour[0], to: hour[0] + HOUR_MS });
  });
  return swings;
}

async function findUnsettledDays(db: Db, scale: ScaleContext, days: LoggedDay[]): Promise<YieldSpan[]> {
  const spans = days.flatMap(({ day, comparedWithAt, measuredAt }) =>
    comparedWithAt && measuredAt ? { day, from: Date.parse(comparedWithAt), to: Date.parse(measuredAt) } : [],
  );
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return [];
  const hours = await readHours(db, scale, { from: first.from, to: last.to });
  const swings = findSwings(hours, scale.lossThresholdG);
  return spans.filter((span) => swings.some(({ from, to }) => from <= span.to && to > span.from));
}

function readWeighings(db: Db, scaleId: string, spans: Span[]): Promise<Weighing[][]> {
  return readJsonList(
    db,
    sql`
      select string_agg((
        select array_to_json(array_agg(
          array[date_part('epoch', measured_at) * 1000, gross_g]::bigint[] order by measured_at
        ))::text
        from measurements where scale_id = ${scaleId} and measured_at between starts and ends
      ), ',' order by n)
      from unnest(
        ${spans.map(({ from }) => isoTime(from))}::timestamptz[], ${spans.map(({ to }) => isoTime(to))}::timestamptz[]
      ) with ordinality as spans (starts, ends, n)`,
  );
}

export async function readDailyLog(
  database: Database,
  request: ScaleRequest,
  query: YieldQuery,
  now: number,
): Promise<DayYield[]> {
  const { scale, days, unsettled } = await asReader(database, request, async (db) => {
    const scale = await readScaleContext(db, request.params.id, now);
    const days = await readYields(db, scale, query);
    return { scale, days, unsettled: await findUnsettledDays(db, scale, days) };
  });

  const stepsKg = new Map<string, number>();
  while (unsettled.length > 0) {
    const spans = unsettled.splice(0, DAYS_SEARCHED_AT_ONCE);
    const weighings = await asReader(database, request, (db) => readWeighings(db, scale.id, spans));
    spans.forEach(({ day }, index) => {
      const stepG = lastingStepG(weighings[index] ?? [], scale.lossThresholdG);
      if (stepG !== null) stepsKg.set(day, toKg(stepG));
    });
  }
  return days.map(({ comparedWithAt, ...day }) => ({ ...day, stepKg: stepsKg.get(day.day) ?? null }));
}
