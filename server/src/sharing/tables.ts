import type { Generated } from 'kysely';

import type { ValidDays, Viewer } from '@beehive/core/api/share';

export interface SharesTable {
  id: Generated<string>;
  scaleId: string;
  code: string;
  validDays: ValidDays;
  createdAt: string;
  expiresAt: string;
  redeemedBy: string | null;
}

declare module '../database/tables' {
  interface Tables {
    shares: SharesTable;
    viewers: Viewer & { scaleId: string };
  }
}
