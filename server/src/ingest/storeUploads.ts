import { sql } from 'kysely';

import type { DeviceSettings, Report } from '@beehive/core/api/ingest';
import type { Reading } from '@beehive/core/reading';

import { isoTime } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from '../http/errors';

export interface Upload {
  imei: string;
  readings: Reading[];
  /** Set for a GSM report. A Bluetooth backfill comes from the owner instead. */
  device?: { keyHash: string; report: Report };
}

export interface Receipt {
  stored: number;
  settings: DeviceSettings;
}

async function storeUpload(
  db: Db,
  { imei, readings, device }: Upload,
  now: number,
): Promise<Receipt | Error> {
  const scale = await db
    .selectFrom('scales')
    .innerJoin('deviceKeys', 'deviceKeys.imei', 'scales.imei')
    .select(['id', 'keyHash', 'tareKg', 'cutoffHour', 'alarmRadiusM', 'checkPeriodMin', 'homeLat', 'homeLon'])
    .where('scales.imei', '=', imei)
    .executeTakeFirst();
  if (!scale || (device && scale.keyHash !== device.keyHash)) {
    return new ApiError(401, 'wrong_device_key', 'The device key does not belong to this IMEI');
  }
  const { id, keyHash, ...settings } = scale;
  const rows = JSON.stringify(readings.map((reading) => ({ ...reading, at: isoTime(reading.at) })));
  const inserted = await sql`
    insert into measurements (scale_id, source, measured_at, gross_g, temp_in_c, temp_out_c, humidity_pct, battery_pct, signal_dbm, lat, lon)
    select ${id}, ${device ? 'gsm' : 'ble_backfill'}, r.*
    from json_to_recordset(${rows}::json) as r ("at" timestamptz, "grossG" integer, "tempInC" real, "tempOutC" real,
      "humidityPct" real, "batteryPct" smallint, "signalDbm" smallint, lat float8, lon float8)
    on conflict do nothing
  `.execute(db);
  await sql`
    update scale_status set latest_at = (select max(measured_at) from measurements where scale_id = ${id}),
      last_report_at = coalesce(${device ? isoTime(now) : null}, last_report_at),
      firmware_version = coalesce(${device?.report.firmwareVersion ?? null}, firmware_version),
      sim_expires_at = coalesce(${device?.report.simExpiresAt ?? null}, sim_expires_at),
      (fix_at, fix_lat, fix_lon) = (select measured_at, lat, lon from measurements
        where scale_id = ${id} and lat is not null order by measured_at desc limit 1)
    where scale_id = ${id}
  `.execute(db);
  return { stored: Number(inserted.numAffectedRows), settings };
}

export async function storeUploads(db: Db, uploads: Upload[], now: number): Promise<(Receipt | Error)[]> {
  const receipts = [];
  for (const upload of uploads) receipts.push(await storeUpload(db, upload, now));
  return receipts;
}
