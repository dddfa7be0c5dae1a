import { sql } from 'kysely';

import type { Scale } from '@beehive/core/api/scale';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { scaleNotFound } from '../http/errors';

// Both read the scale `s` and its status `t`.
export const lastFixJson = sql<Scale['lastFix']>`case when t.fix_at is not null then
  json_build_object('lat', t.fix_lat, 'lon', t.fix_lon, 'measuredAt', iso_time(t.fix_at)) end`;
export const latestJson = sql<Scale['latest']>`(
  select json_build_object(
    'measuredAt', iso_time(m.measured_at), 'grossKg', m.gross_g * 0.001, 'netKg', m.gross_g * 0.001 - s.tare_kg,
    'tempInC', m.temp_in_c, 'tempOutC', m.temp_out_c, 'humidityPct', m.humidity_pct,
    'batteryPct', m.battery_pct, 'signalDbm', m.signal_dbm, 'utcOffsetMin', utc_offset_min(m.measured_at, s.time_zone))
  from measurements m where m.scale_id = s.id and m.measured_at = t.latest_at)`;

/** The caller's scales, their own first, or only the one named. Run it under `asUser`. */
export async function listScales(db: Db, now: number, onlyId?: string): Promise<Scale[]> {
  const { rows } = await sql<Scale>`
    select s.id, s.imei, v.role, s.name, parent.id as parent_scale_id, s.time_zone,
      utc_offset_min(now, s.time_zone),
      (now at time zone s.time_zone)::date as today,
      s.tare_kg, s.target_kg, s.loss_threshold_kg, s.loss_confirm_min, s.cutoff_hour,
      t.fix_at is not null as has_gps, s.home_lat, s.home_lon,
      ${lastFixJson} as last_fix,
      s.alarm_radius_m, s.check_period_min, t.alarm_active,
      case when s.work_pause_until > now then s.work_pause_until end as work_pause_until,
      t.firmware_version, t.sim_expires_at, t.last_report_at,
      t.latest_at + make_interval(secs => t.silent_after_s) as stale_at,
      ${latestJson} as latest,
      y.yield_kg as today_yield_kg, y.days_covered as today_yield_days,
      (select * from open_alerts(t, now)) as open_alerts
    from visible_scales v
    cross join cast(${isoTime(now)} as timestamptz) as now
    join scales s on s.id = v.id
    join scale_status t on t.scale_id = s.id
    cross join daily_yield(s, (now at time zone s.time_zone)::date) y
    left join visible_scales parent on parent.id = s.parent_scale_id
    ${onlyId ? sql`where v.id = ${onlyId}` : sql``}
    order by v.role, s.created_at, s.name
  `.execute(db);
  return rows;
}

export async function readScale(db: Db, now: number, id: string): Promise<Scale> {
  const [scale] = await listScales(db, now, id);
  if (!scale) throw scaleNotFound();
  return scale;
}
