import { AlertLog } from '../alerts/alertLog';
import { lockScales, saveHomes, saveScales } from '../alerts/watchedScales';
import type { Db } from '../database/database';
import { followUpdate } from '../firmware/followUpdate';
import { admit, findUnclaimedKeys } from './admit';
import { type AppliedUpload, applyUpload } from './applyUpload';
import { deviceSettings } from './deviceReply';
import { insertReadings } from './insertReadings';
import type { Receipt, Upload } from './upload';

/**
 * The stages that a group of uploads passes through, inside one transaction. Only firmware costs statements per scale.
 * Gives each upload's receipt, or the error that refuses it.
 */
export async function ingestGroup(
  db: Db,
  uploads: readonly Upload[],
  now: number,
  isLimited: boolean,
): Promise<(Receipt | Error)[]> {
  // 1. Lock the scales, so that one server at a time judges each.
  const imeis = uploads.map(({ imei }) => imei);
  const scales = new Map((await lockScales(db, now, imeis)).map((scale) => [scale.imei, scale]));
  const unclaimedKeys = await findUnclaimedKeys(
    db,
    imeis.filter((imei) => !scales.has(imei)),
  );
  const homeless = [...scales.values()].filter(({ homeLat }) => homeLat === null);

  // 2. Check each upload's key and allowance, then run the rules on its new readings.
  const log = new AlertLog();
  const outcomes = uploads.map((upload) => {
    const scale = admit(upload, { scales, unclaimedKeys, isLimited }, now);
    return scale instanceof Error ? scale : applyUpload(log, scale, upload, now);
  });
  const applied = outcomes.filter((outcome): outcome is AppliedUpload => !(outcome instanceof Error));

  // 3. Write the readings, the rules' state, the alerts and their outbox rows.
  const storedCounts = await insertReadings(db, applied);
  await saveHomes(
    db,
    homeless.filter(({ homeLat }) => homeLat !== null),
  );
  await saveScales(db, [...new Set(applied.map(({ scale }) => scale))]);
  await log.write(db, now);

  // 4. Follow the few firmware updates under way, which look at what was just written.
  for (const { scale, upload, commands } of applied) {
    if (upload.source !== 'gsm' || !scale.firmwarePending) continue;
    commands.push(...(await followUpdate(db, scale.id, upload.report.firmwareUpdate, now)));
  }

  // 5. Word the replies, which leave once the transaction has committed.
  return outcomes.map((outcome) => {
    if (outcome instanceof Error) return outcome;
    const { scale, validCount, rejected, commands } = outcome;
    const stored = storedCounts.shift() ?? 0;
    return {
      result: { stored, duplicates: validCount - stored, rejected },
      settings: deviceSettings(scale),
      commands,
    };
  });
}
