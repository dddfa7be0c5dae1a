import type { Db } from './database';

const TRIES = 3;
/** A deadlock, or a row that was deleted while this transaction was referring to it. */
const CLASHES = ['40P01', '23503'];

/** Runs `work` in a transaction, and afresh if that clashed with another. So `work` must change nothing else. */
export async function inTransaction<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (tries === TRIES || !CLASHES.includes(String((error as { code?: unknown }).code))) throw error;
    }
  }
}
