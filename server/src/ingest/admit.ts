import { MAX_REPORTS_PER_MINUTE } from '@beehive/core/limits';
import { MINUTE_MS } from '@beehive/core/time';

import type { WatchedScale } from '../alerts/watchedScale';
import type { Db } from '../database/database';
import { ApiError, scaleNotFound } from '../http/errors';
import type { Upload } from './upload';

const WRONG_KEY = new ApiError(401, 'wrong_device_key', 'The device key does not belong to this IMEI');
const NOT_ADDED = new ApiError(
  404,
  'scale_not_added',
  'The key is right, but nobody has added this scale in the app yet; keep the readings and try later',
);
const TOO_MANY_REPORTS = new ApiError(
  429,
  'rate_limited',
  `At most ${MAX_REPORTS_PER_MINUTE} reports a minute per scale; send several readings in one`,
);

/** The key hashes that makers have registered for those IMEIs that no account has. */
export async function findUnclaimedKeys(db: Db, imeis: string[]): Promise<Map<string, string>> {
  if (imeis.length === 0) return new Map();
  const keys = await db
    .selectFrom('deviceKeys')
    .select(['imei', 'keyHash'])
    .where('imei', 'in', imeis)
    .execute();
  return new Map(keys.map(({ imei, keyHash }) => [imei, keyHash]));
}

/** Counted in the scale's own row, so the limit holds across servers. */
function spendAllowance({ memory }: WatchedScale, now: number): boolean {
  if (!memory.allowance || Math.abs(now - memory.allowance.at) >= MINUTE_MS)
    memory.allowance = { used: 0, at: now };
  return ++memory.allowance.used <= MAX_REPORTS_PER_MINUTE;
}

export interface Gate {
  scales: Map<string, WatchedScale>;
  unclaimedKeys: Map<string, string>;
  isLimited: boolean;
}

/** The upload's scale, or why it is refused. The key comes first, so a stranger can use up nothing. */
export function admit(upload: Upload, gate: Gate, now: number): WatchedScale | ApiError {
  const scale = gate.scales.get(upload.imei);
  if (upload.source === 'ble_backfill') return scale?.id === upload.scaleId ? scale : scaleNotFound();
  if (!scale) return gate.unclaimedKeys.get(upload.imei) === upload.keyHash ? NOT_ADDED : WRONG_KEY;
  if (scale.keyHash !== upload.keyHash) return WRONG_KEY;
  return !gate.isLimited || spendAllowance(scale, now) ? scale : TOO_MANY_REPORTS;
}
