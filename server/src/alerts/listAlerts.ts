import { type Expression, sql } from 'kysely';

import type { Alert, AlertQuery } from '@beehive/core/api/alert';

import { isoTime } from '../clock';
import type { Db } from '../database/database';

/** Up to `count` matching alerts of the scale `v`, newest first and none below the position `floor`. */
function newestOfScale(query: AlertQuery, count: Expression<number>, floor = 0): Expression<unknown> {
  const { before, from, to, types } = query;
  const filters = [
    sql`scale_id = v.id and position >= ${floor}`,
    before && sql`position < (select position from alerts where id = ${before})`,
    from !== undefined && sql`payload ->> 'measuredAt' >= ${isoTime(from)} collate "C"`,
    to !== undefined && sql`payload ->> 'measuredAt' <= ${isoTime(to)} collate "C"`,
    types && sql`type = any(${types}::text[])`,
  ].filter(Boolean);
  return sql`lateral (select * from alerts where ${sql.join(filters, sql` and `)} order by position desc limit ${count})`;
}

/**
 * If a few alerts of each scale already fill a page, nothing older than its last can be on the real one. That saves
 * reading a whole page for each of hundreds of scales.
 */
async function findFloor(db: Db, query: AlertQuery): Promise<number | undefined> {
  const few = sql<number>`(select 1 + 2 * ${query.limit} / greatest(count(*), 1) from visible_scales)`;
  const { rows } = await sql<{ position: number }>`
    select a.position from visible_scales v, ${newestOfScale(query, few)} a
    order by a.position desc offset ${query.limit - 1} limit 1
  `.execute(db);
  return rows[0]?.position;
}

/** The caller's alerts, newest first, or only one scale's. Run it under `asUser`. */
export async function listAlerts(db: Db, query: AlertQuery, onlyScaleId?: string): Promise<Alert[]> {
  // With a filter, even a few matches can take reading every alert.
  const isNarrowed = (onlyScaleId ?? query.types ?? query.from ?? query.to) !== undefined;
  const floor = isNarrowed ? undefined : await findFloor(db, query);
  const { rows } = await sql<Alert>`
    select id, type, scale_id, scale_name, created_at, resolved_at, held_until, payload,
      alert_offset_min(payload, time_zone) as utc_offset_min
    from (
      select a.*, s.name as scale_name, s.time_zone
      from visible_scales v join scales s using (id), ${newestOfScale(query, sql.val(query.limit), floor)} a
      ${onlyScaleId ? sql`where v.id = ${onlyScaleId}` : sql``}
      order by a.position desc limit ${query.limit}
    ) page
    order by position desc
  `.execute(db);
  return rows;
}
