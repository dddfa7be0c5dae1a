import { type FirmwareUpdate, hasBatteryForUpdate, isUnderWay } from '@beehive/core/api/firmware';
import type { DeviceCommand, FirmwareProgress } from '@beehive/core/api/ingest';
import { SECOND_MS } from '@beehive/core/time';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { readDevice, readUpdate } from './updates';

function withProgress(
  update: FirmwareUpdate,
  { state, progressPct, error }: FirmwareProgress,
): FirmwareUpdate {
  return {
    ...update,
    state,
    progressPct: progressPct === undefined ? null : Math.round(progressPct),
    failure: state === 'failed' ? 'scale_error' : null,
    error: error ?? null,
  };
}

/**
 * Takes a GSM report's word on the scale's update, and gives the commands for the reply. Call it where
 * `firmware_pending` is set, in the report's transaction, once its readings and status are stored.
 */
export async function followUpdate(
  db: Db,
  scaleId: string,
  progress: FirmwareProgress | undefined,
  now: number,
): Promise<DeviceCommand[]> {
  const { firmwareVersion, batteryPct, silentAfterS } = await readDevice(db, scaleId);
  const before = await readUpdate(db, scaleId, firmwareVersion, now);
  if (!before) return [];

  let update =
    progress?.id === before.id && before.state !== 'done' ? withProgress(before, progress) : before;
  // The charge may have fallen since the owner confirmed.
  if (update.state === 'waiting' && !hasBatteryForUpdate(batteryPct))
    update = { ...update, state: 'failed', failure: 'battery_too_low' };

  const movedOn = update.state !== before.state || update.progressPct !== before.progressPct;
  await db
    .updateTable('firmwareUpdates')
    .set({ ...update, dueAt: movedOn ? isoTime(now + silentAfterS * SECOND_MS) : undefined })
    .where('scaleId', '=', scaleId)
    .execute();
  if (!isUnderWay(update))
    await db
      .updateTable('scaleStatus')
      .set({ firmwarePending: false })
      .where('scaleId', '=', scaleId)
      .execute();
  if (update.state !== 'waiting') return [];

  // Sent with every reply until the scale answers, as a reply can be lost.
  const release = await db
    .selectFrom('firmwareReleases')
    .select(['version', 'url', 'sha256'])
    .where('version', '=', update.version)
    .executeTakeFirstOrThrow();
  return [{ type: 'update_firmware', id: update.id, ...release }];
}
