import { sql } from 'kysely';

import type { Database, Db } from './database';
import { inTransaction } from './transaction';

/** Runs `work` in a transaction under the users' role, where row-level security shows and allows only theirs. */
export function asUser<Result>(
  database: Database,
  userId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return inTransaction(database.db, async (db) => {
    await sql`select set_config('role', 'beehive_user', true), set_config('beehive.user_id', ${userId}, true)`.execute(
      db,
    );
    return work(db);
  });
}

/** The parts of a request to `/scales/:id/…` that say who wants which scale. */
export interface ScaleRequest {
  userId: string;
  params: { id: string };
}

type AsRole = <Result>(
  database: Database,
  request: ScaleRequest,
  work: (db: Db) => Promise<Result>,
) => Promise<Result>;

function withRole(ownerOnly: boolean): AsRole {
  return (database, request, work) =>
    asUser(database, request.userId, async (db) => {
      await sql`select require_role(${request.params.id}, ${ownerOnly})`.execute(db);
      return work(db);
    });
}

/** `asUser`, after the database has refused a scale that the caller cannot see (404). */
export const asReader = withRole(false);

/** `asReader`, which also refuses a viewer (403). */
export const asOwner = withRole(true);
