import type { Generated } from 'kysely';

import type { Scale, ScaleSettings } from '@beehive/core/api/scale';

type Defaulted = { [Setting in Exclude<keyof ScaleSettings, 'name'>]: Generated<ScaleSettings[Setting]> };

export interface ScalesTable extends Defaulted {
  id: Generated<string>;
  imei: string;
  ownerId: string;
  name: string;
  homeLat: number | null;
  homeLon: number | null;
  workPauseUntil: string | null;
  createdAt: string;
}

/** Features that keep state of their own in this row add their columns to it. */
export interface ScaleStatusTable {
  scaleId: string;
  latestAt: string | null;
  lastReportAt: string | null;
  silentAfterS: number;
  firmwareVersion: string | null;
  simExpiresAt: string | null;
  fixLat: number | null;
  fixLon: number | null;
  fixAt: string | null;
  alarmActive: boolean;
}

declare module '../database/tables' {
  interface Tables {
    scales: ScalesTable;
    scaleStatus: ScaleStatusTable;
    access: {
      userId: string;
      scaleId: string;
      role: Scale['role'];
      grantedAt: string;
      revokedAt: string | null;
    };
    deviceKeys: { imei: string; keyHash: string; fromMaker: boolean };
  }
}
