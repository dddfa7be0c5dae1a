import type { FirmwareUpdate, Release } from '@beehive/core/api/firmware';

declare module '../scales/tables' {
  interface ScaleStatusTable {
    firmwarePending: boolean;
  }
}

declare module '../database/tables' {
  interface Tables {
    firmwareReleases: Release;
    firmwareUpdates: FirmwareUpdate & { scaleId: string; dueAt: string };
  }
}
