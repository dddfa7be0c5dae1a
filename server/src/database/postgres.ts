import pg from 'pg';

import { SECOND_MS } from '@beehive/core/time';

import { createQueryBuilder, type Database, PARSERS } from './database';

const POOL_SIZE = 10;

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
  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(typeId), parse);
  const config = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 10 * SECOND_MS };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, options: '-c timezone=UTC -c jit=off' });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const stopListeners: (() => Promise<void>)[] = [];
  return {
    db: createQueryBuilder(pool),
    concurrency: 3,
    async listen(channel, onNotice) {
      stopListeners.push(await keepListening(config, channel, onNotice));
    },
    async close() {
      await Promise.all([pool.end(), ...stopListeners.map((stop) => stop())]);
    },
  };
}
