import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../settings';
import type { Db } from './database';

const OLDEST_POSTGRES = 15;

/** What this release knows, in order. Refuses `applied` ones that it does not know. */
async function pendingAfter(applied: string[]): Promise<string[]> {
  const files = (await readdir(MIGRATIONS_DIR)).filter((file) => file.endsWith('.sql')).sort();
  const unknown = applied.find((name) => !files.includes(name));
  if (unknown) {
    throw new StartupError(
      `This data was written by a newer release of beehive-scale (it has migration ${unknown}). Nothing was changed. Install that release or a later one.`,
    );
  }
  return files.filter((file) => !applied.includes(file));
}

async function checkEngine(db: Db): Promise<void> {
  const { rows } = await sql<{ version: number; encoding: string }>`
    select current_setting('server_version_num')::integer / 10000 as version, getdatabaseencoding() as encoding
  `.execute(db);
  if (rows.some(({ version, encoding }) => version < OLDEST_POSTGRES || encoding !== 'UTF8'))
    throw new StartupError(
      `DATABASE_URL: must name a UTF8 database on PostgreSQL ${OLDEST_POSTGRES} or later`,
    );
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Inside a transaction, runs the pending migrations, or `only` those named, while other servers wait. */
export async function applyMigrations(db: Db, only?: string[]): Promise<void> {
  await checkEngine(db);
  await sql`select pg_advisory_xact_lock(hashtext('beehive migrations'))`.execute(db);
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  if (only) await pendingAfter(only);
  for (const name of await pendingAfter(await appliedMigrations(db))) {
    if (only && !only.includes(name)) continue;
    await sql.raw(await readFile(path.join(MIGRATIONS_DIR, name), 'utf8')).execute(db);
    await sql`insert into migrations values (${name})`.execute(db);
  }
}

export function migrate(db: Db): Promise<void> {
  return db.transaction().execute((transaction) => applyMigrations(transaction));
}
