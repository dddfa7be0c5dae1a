import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { AlertPayload } from '@beehive/core/api/alert';
import { DAY_MS } from '@beehive/core/time';

import type { Db } from '../database/database';
import type { AlertLog } from './alertLog';
import { eveningReportAt } from './judge';
import type { WatchedScale } from './watchedScale';

/** A scale that has had no reading for this long is in the shed, and gets no daily row of dashes. */
const IN_USE_WITHIN_MS = 7 * DAY_MS;

/** Reports on the latest cut-off that has passed, so a server that was off for days sends one report, not many. */
export async function makeEveningReports(
  db: Db,
  log: AlertLog,
  scales: readonly WatchedScale[],
  now: number,
): Promise<void> {
  const due = new Map(
    scales.filter((scale) => eveningReportAt(scale) <= now).map((scale) => [scale.id, scale]),
  );
  if (due.size === 0) return;
  const { rows } = await sql<{ id: string; nextAt: number; payload: AlertPayload<'evening_report'> }>`
    update scale_status t set evening_reported_day = day, evening_due_at = cutoff_time(s, day + 1)
    from scales s
    cross join last_cutoff_day(s, from_epoch_ms(${now})) as day
    cross join daily_yield(s, day) y
    left join lateral (
      select * from measurements where scale_id = s.id and measured_at = y.measured_at limit 1
    ) m on true
    where t.scale_id = s.id and s.id = any(${[...due.keys()]}::uuid[])
    returning s.id, epoch_ms(t.evening_due_at) as next_at, json_build_object(
      'measuredAt', iso_time(y.cutoff_at), 'day', day, 'lastReadingAt', iso_time(y.measured_at),
      'netKg', y.net_kg, 'yieldKg', y.yield_kg, 'daysCovered', y.days_covered,
      'tempInC', m.temp_in_c, 'tempOutC', m.temp_out_c) as payload
  `.execute(db);

  for (const { id: scaleId, nextAt, payload } of rows) {
    const scale = due.get(scaleId) as WatchedScale;
    scale.eveningDueAt = nextAt;
    if (scale.latestAt === null || now - scale.latestAt > IN_USE_WITHIN_MS) continue;
    const id = randomUUID();
    log.record({ id, scaleId, eventId: null, type: 'evening_report', payload });
    log.send(id);
  }
}
