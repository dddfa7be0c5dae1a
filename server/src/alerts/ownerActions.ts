import { sql } from 'kysely';

import { LOCK_POSITION_MAX_FIX_AGE_MIN, WORK_PAUSE_HOURS } from '@beehive/core/thresholds';
import { HOUR_MS, MINUTE_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';

/** Runs as the owner, and returns the IMEIs of the scales whose rules should take it up at once. */
export type OwnerAction = (db: Db, scaleId: string, now: number) => Promise<string[]>;

export const lockPosition: OwnerAction = async (db, scaleId, now) => {
  const oldest = isoTime(now - LOCK_POSITION_MAX_FIX_AGE_MIN * MINUTE_MS);
  const { rows } = await sql<{ imei: string }>`
    update scales set home_lat = t.fix_lat, home_lon = t.fix_lon
    from scale_status t where id = ${scaleId} and t.scale_id = id and t.fix_at >= ${oldest}
    returning imei
  `.execute(db);
  if (rows[0]) return [rows[0].imei];
  throw new ApiError(
    409,
    'fix_too_old',
    `The scale has sent no position in the last ${LOCK_POSITION_MAX_FIX_AGE_MIN} minutes`,
  );
};

export const silenceAlarm: OwnerAction = async (db, scaleId) => {
  await sql`select silence_alarm(${scaleId})`.execute(db);
  return [];
};

/** A main scale and its auxiliaries stand in one apiary, so a pause begun on any of them covers them all. */
async function setWorkPause(db: Db, scaleId: string, until: string | null): Promise<string[]> {
  const { rows } = await sql<{ imei: string }>`
    with main as (select coalesce(parent_scale_id, id) as id from scales where id = ${scaleId})
    update scales set work_pause_until = ${until}
    where id = any(array(
      select id from scales where id = (table main) or parent_scale_id = (table main) order by id for no key update))
    returning imei
  `.execute(db);
  return rows.map(({ imei }) => imei);
}

export const startWorkPause: OwnerAction = (db, scaleId, now) =>
  setWorkPause(db, scaleId, isoTime(now + WORK_PAUSE_HOURS * HOUR_MS));

export const endWorkPause: OwnerAction = (db, scaleId) => setWorkPause(db, scaleId, null);
