import { type RawBuilder, sql } from 'kysely';

import { SECOND_MS } from '@beehive/core/time';

import type { Db } from '../database/database';
import { silentAfterMs } from './rules/scaleSilent';
import { emptyMemory, type WatchedScale } from './watchedScale';

/**
 * Reads the scales that `choice` picks from `scales s` and `scale_status t`, and holds both rows until the commit.
 * Whoever waits for several must order them by `s.id`, so that no two transactions wait for each other.
 */
async function lock(db: Db, now: number, choice: RawBuilder<unknown>): Promise<WatchedScale[]> {
  const { rows } = await sql<{ scales: WatchedScale[] | null }>`
    select json_agg(locked) as scales from (
      select s.id, s.imei, (select key_hash from device_keys k where k.imei = s.imei) as "keyHash",
        epoch_ms(s.readings_after) as "readingsAfter",
        epoch_ms(from_epoch_ms(${now}) at time zone s.time_zone at time zone 'UTC') - ${now} as "utcOffsetMs",
        (s.tare_kg * 1000)::integer as "tareG", (s.target_kg * 1000)::integer as "targetG",
        (s.loss_threshold_kg * 1000)::integer as "lossThresholdG", s.loss_confirm_min as "lossConfirmMin",
        epoch_ms(s.work_pause_until) as "workPauseUntil", s.cutoff_hour as "cutoffHour",
        s.alarm_radius_m as "alarmRadiusM", s.check_period_min as "checkPeriodMin",
        s.home_lat as "homeLat", s.home_lon as "homeLon",
        epoch_ms(t.latest_at) as "latestAt", epoch_ms(t.last_report_at) as "lastReportAt",
        t.firmware_pending as "firmwarePending", t.firmware_version as "firmwareVersion",
        t.sim_expires_at as "simExpiresAt",
        t.fix_lat as "fixLat", t.fix_lon as "fixLon", epoch_ms(t.fix_at) as "fixAt",
        t.alarm_active as "alarmActive", t.silence_replies as "silenceReplies",
        epoch_ms(t.evening_due_at) as "eveningDueAt", epoch_ms(t.review_at) as "reviewAt", t.rule_memory as memory
      from scales s join scale_status t on t.scale_id = s.id
      ${choice}
    ) locked
  `.execute(db);
  const scales = rows[0]?.scales ?? [];
  for (const scale of scales) scale.memory ??= emptyMemory();
  return scales;
}

export function lockScalesByImei(db: Db, now: number, imeis: string[]): Promise<WatchedScale[]> {
  return lock(db, now, sql`where s.imei = any(${imeis}::text[]) order by s.id for no key update of s, t`);
}

export function lockScalesById(db: Db, now: number, ids: string[]): Promise<WatchedScale[]> {
  return lock(db, now, sql`where s.id = any(${ids}::uuid[]) order by s.id for no key update of s, t`);
}

/** Waits for nobody: a scale that another transaction holds is left for the next turn. */
export function lockScalesDueForReview(db: Db, now: number, limit: number): Promise<WatchedScale[]> {
  return lock(
    db,
    now,
    sql`where t.review_at <= from_epoch_ms(${now}) order by t.review_at limit ${limit}
      for no key update of s, t skip locked`,
  );
}

export async function saveScales(db: Db, scales: readonly WatchedScale[]): Promise<void> {
  if (scales.length === 0) return;
  const rows = scales.map((scale) => ({
    id: scale.id,
    latest_at: scale.latestAt,
    last_report_at: scale.lastReportAt,
    silent_after_s: silentAfterMs(scale) / SECOND_MS,
    firmware_version: scale.firmwareVersion,
    sim_expires_at: scale.simExpiresAt,
    fix_lat: scale.fixLat,
    fix_lon: scale.fixLon,
    fix_at: scale.fixAt,
    alarm_active: scale.alarmActive,
    silence_replies: scale.silenceReplies,
    review_at: scale.reviewAt,
    memory: scale.memory,
  }));
  await sql`
    update scale_status set latest_at = from_epoch_ms(r.latest_at), last_report_at = from_epoch_ms(r.last_report_at),
      silent_after_s = r.silent_after_s, firmware_version = r.firmware_version, sim_expires_at = r.sim_expires_at,
      fix_lat = r.fix_lat, fix_lon = r.fix_lon, fix_at = from_epoch_ms(r.fix_at), alarm_active = r.alarm_active,
      silence_replies = r.silence_replies, review_at = from_epoch_ms(r.review_at), rule_memory = r.memory
    from json_to_recordset(${JSON.stringify(rows)}::json) as r (id uuid, latest_at float8, last_report_at float8,
      silent_after_s integer, firmware_version text, sim_expires_at date, fix_lat float8, fix_lon float8,
      fix_at float8, alarm_active boolean, silence_replies smallint, review_at float8, memory json)
    where scale_id = r.id and scale_id = any(${scales.map(({ id }) => id)}::uuid[])
  `.execute(db);
}

/** Stores the homes that first fixes have given these scales. */
export async function saveHomes(db: Db, scales: readonly WatchedScale[]): Promise<void> {
  if (scales.length === 0) return;
  const rows = scales.map(({ id, homeLat, homeLon }) => ({ id, lat: homeLat, lon: homeLon }));
  await sql`
    update scales set home_lat = r.lat, home_lon = r.lon
    from json_to_recordset(${JSON.stringify(rows)}::json) as r (id uuid, lat float8, lon float8)
    where scales.id = r.id
  `.execute(db);
}
