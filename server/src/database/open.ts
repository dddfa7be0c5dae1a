import { type Settings, StartupError } from '../settings';
import type { Database } from './database';
import { openEmbedded, openInMemory } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { DatabaseUnavailableError } from './unavailable';

const GRANTS = `The account must own the database and be a member of the role beehive_user. As a superuser, run:
  create role beehive_user nologin;
  grant beehive_user to <account>;
  alter database <database> owner to <account>;`;

/** Names the setting behind a failure that the operator can mend. */
export function explainOpenFailure(error: unknown, { databaseUrl, dataDir }: Settings): unknown {
  const isUnavailable = error instanceof DatabaseUnavailableError;
  const { code, message, syscall } = (isUnavailable ? error.cause : error) as NodeJS.ErrnoException;
  if (code === '42501') return new StartupError(`DATABASE_URL: ${message}. ${GRANTS}`);
  if (!isUnavailable && !syscall && code !== '53100') return error;
  const setting = databaseUrl ? 'DATABASE_URL: cannot use this database' : `DATA_DIR: cannot use ${dataDir}`;
  return new StartupError(`${setting}: ${message || code}`);
}

/** The database that the settings name, as it stands. */
export async function openEngine({ standIn, databaseUrl, dataDir }: Settings): Promise<Database> {
  if (standIn) return openInMemory();
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}

/** The same, brought up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  let database: Database | undefined;
  try {
    database = await openEngine(settings);
    await migrate(database.db);
    return database;
  } catch (error) {
    await database?.close();
    throw explainOpenFailure(error, settings);
  }
}
