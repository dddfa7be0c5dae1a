import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './database';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(MIGRATIONS_DIR);
  return Object.fromEntries(
    files.map((file): [string, Migration] => [
      path.basename(file, '.sql'),
      {
        up: async (db) =>
          void (await sql.raw(await readFile(path.join(MIGRATIONS_DIR, file), 'utf8')).execute(db)),
      },
    ]),
  );
}

/** Runs the pending migrations in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
