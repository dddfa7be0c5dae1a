import { sql } from 'kysely';

import type { Alert, AlertQuery } from '@beehive/core/api/alert';

import { isoTime } from '../clock';
import type { Db } from '../database/database';

/** The caller's alerts, newest first, or only one scale's. Run it under `asUser`. */
export async function listAlerts(db: Db, query: AlertQuery, onlyScaleId?: string): Promise<Alert[]> {
  const { limit, before, from, to, types } = query;
  const filters = [
    sql`scale_id = v.id`,
    before && sql`position < (select position from alerts where id = ${before})`,
    from !== undefined && sql`payload ->> 'measuredAt' >= ${isoTime(from)} collate "C"`,
    to !== undefined && sql`payload ->> 'measuredAt' <= ${isoTime(to)} collate "C"`,
    types && sql`type = any(${types}::text[])`,
  ].filter(Boolean);
  const { rows } = await sql<Alert>`
    select a.id, a.type, a.scale_id, s.name as scale_name, a.created_at, a.resolved_at, a.held_until, a.payload,
      alert_offset_min(a.payload, s.time_zone) as utc_offset_min
    from (
      select a.* from visible_scales v
      cross join lateral (
        select * from alerts where ${sql.join(filters, sql` and `)} order by position desc limit ${limit}
      ) a
      ${onlyScaleId ? sql`where v.id = ${onlyScaleId}` : sql``}
      order by a.position desc limit ${limit}
    ) a
    join scales s on s.id = a.scale_id
    order by a.position desc
  `.execute(db);
  return rows;
}
