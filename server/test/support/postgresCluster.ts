import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback, from the programs that `pg_config` names. */
export async function startPostgresCluster() {
  const bin = (await run('pg_config', ['--bindir'])).stdout.trim();
  const dir = await mkdtemp(path.join(tmpdir(), 'beehive-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const idOfPostgres = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  const account =
    process.getuid?.() === 0 ? { uid: await idOfPostgres('-u'), gid: await idOfPostgres('-g') } : undefined;
  if (account) await chown(dir, account.uid, account.gid);
  const program = (name: string, ...args: string[]) =>
    run(path.join(bin, name), ['-D', dir, ...args], { cwd: dir, ...account });

  const options = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1 -c max_connections=200`;
  const start = () => program('pg_ctl', 'start', '-w', '-l', path.join(dir, 'log'), '-o', options);
  const stop = (mode: 'fast' | 'immediate' = 'fast') => program('pg_ctl', 'stop', '-w', '-m', mode);
  await program('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(dir, { recursive: true });
    },
  };
}
