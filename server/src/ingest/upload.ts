import type { DeviceCommand, DeviceSettings, Report, StoreResult } from '@beehive/core/api/ingest';
import type { CheckedReadings } from '@beehive/core/reading';

/** One request's readings: a scale's GSM report, or its owner's Bluetooth backfill. */
export type Upload = { imei: string; checked: CheckedReadings } & (
  | { source: 'gsm'; keyHash: string; report: Report }
  // An IMEI can pass to another account between the owner's check and the commit. An id cannot.
  | { source: 'ble_backfill'; scaleId: string; more?: boolean }
);

export interface Receipt {
  result: StoreResult;
  settings: DeviceSettings;
  commands: DeviceCommand[];
}
