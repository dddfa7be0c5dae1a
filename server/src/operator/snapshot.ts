import { sql } from 'kysely';

import type { Db } from '../database/database';
import { appliedMigrations, applyMigrations } from '../database/migrate';
import { StartupError } from '../settings';

const ROWS_PER_PART = 5000;

/** A snapshot is `start`, any number of the middle two, and `end`. Rows are in PostgreSQL's own exact text form. */
export type Part =
  | { kind: 'start'; migrations: string[] }
  | { kind: 'rows'; table: string; rows: string[] }
  | { kind: 'sequence'; name: string; value: string }
  | { kind: 'end' };

/** Rows by table. */
export type RowCounts = Record<string, number>;

export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename <> 'migrations' order by tablename
  `.execute(db);
  return rows.map(({ name }) => name);
}

function count(counts: RowCounts, table: string, rows: string[]): void {
  counts[table] = (counts[table] ?? 0) + rows.length;
}

async function* readParts(db: Db, counts: RowCounts): AsyncGenerator<Part> {
  // An account that row-level security binds then fails, and does not quietly get a part of the rows.
  await sql`set local row_security = off`.execute(db);
  yield { kind: 'start', migrations: await appliedMigrations(db) };
  for (const table of await listTables(db)) {
    await sql`declare part no scroll cursor for select t::text as row from ${sql.id(table)} t`.execute(db);
    for (;;) {
      const fetched = await sql<{ row: string }>`fetch ${sql.lit(ROWS_PER_PART)} from part`.execute(db);
      const rows = fetched.rows.map(({ row }) => row);
      if (rows.length === 0) break;
      count(counts, table, rows);
      yield { kind: 'rows', table, rows };
    }
    await sql`close part`.execute(db);
  }
  const sequences = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null
  `.execute(db);
  for (const sequence of sequences.rows) yield { kind: 'sequence', ...sequence };
  yield { kind: 'end' };
}

/** Hands over every table as it stood at one moment. */
export async function takeSnapshot(
  db: Db,
  keep: (parts: AsyncIterable<Part>) => Promise<unknown>,
): Promise<RowCounts> {
  const counts: RowCounts = {};
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => keep(readParts(transaction, counts)));
  return counts;
}

/**
 * Lets rows arrive in any order, with no trigger deriving others from them. Gives the statements that undo this.
 * Unlike session_replication_role it needs no superuser, and the foreign keys are checked when they return.
 */
async function suspendRules(db: Db): Promise<string[]> {
  const { rows } = await sql<{ suspend: string; resume: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as resume
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('alter table %I disable trigger user', tablename), format('alter table %I enable trigger user', tablename)
    from pg_tables where schemaname = current_schema()
  `.execute(db);
  for (const { suspend } of rows) await sql.raw(suspend).execute(db);
  return rows.map(({ resume }) => resume);
}

async function writeParts(db: Db, parts: AsyncIterable<Part>): Promise<RowCounts> {
  const counts: RowCounts = {};
  let resumeRules: string[] = [];
  let isWhole = false;
  for await (const part of parts) {
    isWhole = part.kind === 'end';
    if (part.kind === 'start') {
      // The schema of the snapshot's own release. The next start brings it up to date.
      await applyMigrations(db, part.migrations);
      resumeRules = await suspendRules(db);
    } else if (part.kind === 'rows') {
      const table = sql.id(part.table);
      await sql`
        with given as materialized (
          select value::${table} as row from json_array_elements_text(${JSON.stringify(part.rows)}::text::json)
        )
        insert into ${table} overriding system value select (given.row).* from given
      `.execute(db);
      count(counts, part.table, part.rows);
    } else if (part.kind === 'sequence') {
      await sql`select setval(quote_ident(${part.name}), ${part.value}::text::bigint)`.execute(db);
    }
  }
  if (!isWhole) throw new StartupError('The backup ends too early. Nothing was changed.');
  for (const statement of [...resumeRules, 'analyze']) await sql.raw(statement).execute(db);
  return counts;
}

/** Fills a database that has never been used, with all of the snapshot or none of it. */
export function loadSnapshot(db: Db, parts: AsyncIterable<Part>): Promise<RowCounts> {
  return db.transaction().execute(async (transaction) => {
    if ((await listTables(transaction)).length === 0) return writeParts(transaction, parts);
    throw new StartupError(
      'That database already has tables, and nothing was changed. Name a new DATA_DIR, or a new PostgreSQL database.',
    );
  });
}
