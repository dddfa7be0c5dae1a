import { randomUUID } from 'node:crypto';

import { imeiFromSerial } from '@beehive/core/imei';

import type { Database } from '../../src/database/database';
import { createSecret, hashSecret } from '../../src/secrets';

const ROWS_PER_INSERT = 2000;

/** Accounts with sessions, scales and keys. `seed` writes them directly, as the API's limits would refuse so many. */
export function createFleet(accountCount: number, scalesPerAccount: number) {
  let serial = 900_000_000;
  const accounts = Array.from({ length: accountCount }, (_, index) => {
    const id = randomUUID();
    const scales = Array.from({ length: scalesPerAccount }, () => ({
      id: randomUUID(),
      ownerId: id,
      imei: imeiFromSerial(serial++),
      deviceKey: createSecret(),
    }));
    return { id, email: `fleet${index}@example.org`, token: createSecret(), scales };
  });
  const scales = accounts.flatMap((account) => account.scales);

  async function seed({ db }: Database) {
    const createdAt = new Date().toISOString();
    const rows = {
      users: accounts.map(({ id, email }) => ({ id, email, language: 'en', createdAt })),
      sessions: accounts.map(({ id, token }) => ({ tokenHash: hashSecret(token), userId: id, createdAt })),
      scales: scales.map(({ id, imei, ownerId }, n) => ({ id, imei, ownerId, name: `Hive ${n}`, createdAt })),
      deviceKeys: scales.map(({ imei, deviceKey }) => ({
        imei,
        keyHash: hashSecret(deviceKey),
        fromMaker: false,
      })),
    };
    for (const [table, values] of Object.entries(rows)) {
      for (let from = 0; from < values.length; from += ROWS_PER_INSERT) {
        await db
          .insertInto(table as keyof typeof rows)
          .values(values.slice(from, from + ROWS_PER_INSERT) as never)
          .execute();
      }
    }
  }
  return { accounts, scales, seed };
}

export type Fleet = ReturnType<typeof createFleet>;
export type FleetAccount = Fleet['accounts'][number];
export type FleetScale = Fleet['scales'][number];
