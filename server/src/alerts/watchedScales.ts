import { type RawBuilder, sql } from 'kysely';

import { SECOND_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { silentAfterMs } from './rules/scaleSilent';
import { emptyMemory, type WatchedScale } from './watchedScale';

async function lock(db: Db, now: number, imeis: RawBuilder<string[]>): Promise<WatchedScale[]> {
  const { rows } = await sql<{ scales: WatchedScale[] }>`
    select lock_scales(${imeis}, ${isoTime(now)}) as scales
  `.execute(db);
  const scales = rows[0]?.scales ?? [];
  for (const scale of scales) scale.memory ??= emptyMemory();
  return scales;
}

/** Reads these scales, and keeps every other writer from them until the commit. */
export function lockScales(db: Db, now: number, imeis: string[]): Promise<WatchedScale[]> {
  return lock(db, now, sql`${imeis}::text[]`);
}

function due(now: number, limit: number): RawBuilder<unknown> {
  return sql`from scales s join scale_status t on t.scale_id = s.id
    where t.review_at <= ${isoTime(now)} order by t.review_at limit ${limit}`;
}

/** Waits for nobody: a scale that another transaction holds is left for the next turn. */
export function lockScalesDueForReview(db: Db, now: number, limit: number): Promise<WatchedScale[]> {
  return lock(db, now, sql`array(select imei ${due(now, limit)} for no key update of s, t skip locked)`);
}

export async function findScalesDueForReview(
  db: Db,
  now: number,
  limit: number,
): Promise<{ id: string; imei: string }[]> {
  return (await sql<{ id: string; imei: string }>`select id, imei ${due(now, limit)}`.execute(db)).rows;
}

export async function postponeReview(db: Db, scaleId: string, until: number): Promise<void> {
  await sql`update scale_status set review_at = ${isoTime(until)} where scale_id = ${scaleId}`.execute(db);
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
  await sql`select save_scales(${JSON.stringify(rows)})`.execute(db);
}

/** Stores the homes that first fixes have given these scales. */
export async function saveHomes(db: Db, scales: readonly WatchedScale[]): Promise<void> {
  if (scales.length === 0) return;
  const rows = scales.map(({ id, homeLat, homeLon }) => ({ id, lat: homeLat, lon: homeLon }));
  await sql`
    update scales set home_lat = r.lat, home_lon = r.lon
    from json_to_recordset(${JSON.stringify(rows)}::json) as r (id uuid, lat float8, lon float8)
    where scales.id = r.id and scales.id = any(${scales.map(({ id }) => id)}::uuid[])
  `.execute(db);
}
