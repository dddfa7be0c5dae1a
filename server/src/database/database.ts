import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';

import type { Job } from '../scheduler';
import type { Tables } from './tables';

/** The query builder, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  /** Sees every row. The embedded engine has one connection, so using this inside a transaction hangs. */
  db: Db;
  /** How many transactions it is worth running at once. */
  concurrency: number;
  /** Calls back after each committed `NOTIFY channel` from any server, and when some may have been missed. */
  listen(channel: string, onNotice: (payload: string | null) => void): Promise<void>;
  upkeep?: Job;
  close(): Promise<void>;
}

const TYPE_IDS = { bigint: 20, date: 1082, timestamptz: 1184, numeric: 1700 };

/** Both engines return values in the API's own form: numbers, `YYYY-MM-DD` days and ISO times in UTC. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [TYPE_IDS.bigint]: Number,
  [TYPE_IDS.numeric]: Number,
  [TYPE_IDS.date]: (text) => text,
  [TYPE_IDS.timestamptz]: (text) => new Date(text).toISOString(),
};

export function createQueryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
