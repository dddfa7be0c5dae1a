import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { openInMemory } from '../../src/database/embedded';
import { migrate } from '../../src/database/migrate';
import { openPostgres } from '../../src/database/postgres';

/** Set in the `postgres` test project. */
export const postgresUrl = process.env.TEST_POSTGRES_URL;

export async function createPostgresDatabase(clusterUrl = postgresUrl) {
  const name = `test_${randomUUID().slice(0, 8)}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, clusterUrl).href;
}

/** Loading an empty cluster is several times faster than making one for each test. */
async function emptyPgliteCluster() {
  const file = path.join(import.meta.dirname, '../../../node_modules/.cache/empty-pglite.tar');
  if (!existsSync(file)) {
    const pglite = await PGlite.create();
    const part = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(part, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    await Promise.all([rename(part, file), pglite.close()]);
  }
  return new Blob([await readFile(file)]);
}

/** A fresh, migrated database on the engine under test. */
export async function openTestDatabase() {
  const database = postgresUrl
    ? openPostgres(await createPostgresDatabase())
    : await openInMemory({ loadDataDir: await emptyPgliteCluster() });
  await migrate(database.db);
  return database;
}
