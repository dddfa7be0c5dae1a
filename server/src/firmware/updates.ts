import { sql } from 'kysely';
import semver from 'semver';

import {
  type Firmware,
  type FirmwareUpdate,
  hasBatteryForUpdate,
  isUnderWay,
} from '@beehive/core/api/firmware';
import { FIRMWARE_MIN_BATTERY_PCT } from '@beehive/core/thresholds';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';
import { readVersion, releasesAbove } from './releases';

interface Device {
  firmwareVersion: string | null;
  batteryPct: number | null;
  silentAfterS: number;
}

export function readDevice(db: Db, scaleId: string): Promise<Device> {
  // A reading may lack the charge, so the day before it counts too.
  const batteryPct = sql<number | null>`(
    select battery_pct from measurements
    where scale_id = ${scaleId} and measured_at > latest_at - interval '1 day' and battery_pct is not null
    order by measured_at desc limit 1
  )`;
  return db
    .selectFrom('scaleStatus')
    .select(['firmwareVersion', 'silentAfterS', batteryPct.as('batteryPct')])
    .where('scaleId', '=', scaleId)
    .executeTakeFirstOrThrow();
}

/** The latest attempt as it stands now. The version that the scale runs outweighs whatever else was heard. */
export async function readUpdate(
  db: Db,
  scaleId: string,
  runningVersion: string | null,
  now: number,
): Promise<FirmwareUpdate | null> {
  const stored = await db
    .selectFrom('firmwareUpdates')
    .select(['id', 'version', 'state', 'progressPct', 'failure', 'error', 'dueAt'])
    .where('scaleId', '=', scaleId)
    .executeTakeFirst();
  if (!stored) return null;
  const { dueAt, ...update } = stored;
  if (readVersion(runningVersion) === update.version)
    return { ...update, state: 'done', progressPct: 100, failure: null, error: null };
  if (isUnderWay(update) && Date.parse(dueAt) <= now)
    return { ...update, state: 'failed', failure: 'no_answer' };
  return update;
}

export async function readFirmware(db: Db, scaleId: string, now: number): Promise<Firmware> {
  const { firmwareVersion, batteryPct } = await readDevice(db, scaleId);
  const [newest] = await releasesAbove(db, firmwareVersion);
  return {
    currentVersion: firmwareVersion,
    availableVersion: newest?.version ?? null,
    notes: newest?.notes ?? null,
    batteryPct,
    update: await readUpdate(db, scaleId, firmwareVersion, now),
  };
}

export async function startUpdate(
  db: Db,
  scaleId: string,
  confirmed: string | undefined,
  now: number,
): Promise<void> {
  const { firmwareVersion, batteryPct } = await readDevice(db, scaleId);
  if (!hasBatteryForUpdate(batteryPct)) {
    const found = batteryPct === null ? 'has not reported its charge' : `has ${batteryPct}%`;
    const message = `An update needs a battery of ${FIRMWARE_MIN_BATTERY_PCT}% or more, and the scale ${found}`;
    throw new ApiError(409, 'battery_too_low', message);
  }
  const release = (await releasesAbove(db, firmwareVersion)).find(
    ({ version }) => confirmed === undefined || version === semver.clean(confirmed),
  );
  if (!release) {
    const message = firmwareVersion
      ? `No ${confirmed === undefined ? '' : 'such '}release is newer than the scale's ${firmwareVersion}`
      : 'The scale has not reported its firmware version';
    throw new ApiError(409, 'no_newer_firmware', message);
  }
  const { rows } = await sql<{
    started: boolean;
  }>`select start_firmware_update(${scaleId}, ${release.version}, ${isoTime(now)}) as started`.execute(db);
  if (!rows[0]?.started) throw new ApiError(409, 'update_under_way', 'An update is already under way');
}
