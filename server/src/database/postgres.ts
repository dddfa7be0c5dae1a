import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { SECOND_MS } from '@beehive/core/time';

import { createQueryBuilder, type Database, PARSERS } from './database';
import { DatabaseUnavailableError } from './unavailable';

const POOL_SIZE = 10;
// The last frees the locks of a server that froze, or lost its network, in the middle of a transaction.
const SESSION_SETTINGS =
  '-c timezone=UTC -c datestyle=ISO -c jit=off -c idle_in_transaction_session_timeout=2min';

/** Tells a lost connection apart from a refused statement. */
function reportingOutages(pool: pg.Pool): PostgresPool {
  const unavailable = (error: unknown): never => {
    throw new DatabaseUnavailableError(error);
  };
  return {
    async connect() {
      const client = await pool.connect().catch(unavailable);
      let isLost = false;
      const query = (text: string, parameters: unknown[]): Promise<object> =>
        client.query(text, parameters).catch((error: unknown) => {
          if (error instanceof pg.DatabaseError && !/^(08|57P|25P03)/.test(error.code ?? '')) throw error;
          isLost = true;
          return unavailable(error);
        });
      return { query, release: () => client.release(isLost) } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/** Keeps one connection listening, and makes a new one whenever it is lost. Returns how to stop. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  onNotice: (payload: string | null) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const connect = async (): Promise<void> => {
    client = new pg.Client(config);
    client.on('notification', ({ payload }) => onNotice(payload ?? ''));
    // Every failure also ends the connection, which is handled below.
    client.on('error', () => {});
    client.once('end', () => {
      if (!stopped)
        retry = setTimeout(
          () =>
            connect().then(
              () => onNotice(null),
              () => client.end(),
            ),
          SECOND_MS,
        );
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  };
  const stop = async (): Promise<void> => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
  await connect().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return stop;
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(typeId), parse);
  const config = {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    connectionTimeoutMillis: 10 * SECOND_MS,
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, options: SESSION_SETTINGS });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const stopListeners: (() => Promise<void>)[] = [];
  return {
    db: createQueryBuilder(reportingOutages(pool)),
    concurrency: 3,
    async listen(channel, onNotice) {
      stopListeners.push(await keepListening(config, channel, onNotice));
    },
    async close() {
      await Promise.all([pool.end(), ...stopListeners.map((stop) => stop())]);
    },
  };
}
