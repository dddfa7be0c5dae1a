import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/open';
import { readSettings } from '../../src/settings';
import { build, ROOT } from './build';
import { signInTo } from './testServer';

type Environment = Record<string, string>;

export interface ServerProcessOptions {
  /** Settings. Without `DATABASE_URL` the engine is embedded, in a temporary `DATA_DIR`. */
  env?: Environment;
  /** Fills the migrated database before the server starts. */
  seed?(database: Database): Promise<unknown>;
  /** The program and arguments to run in place of the built `beehive-scale`. */
  command?: string[];
  cwd?: string;
}

export const BEEHIVE_SCALE = [process.execPath, path.join(ROOT, 'server/dist/cli.js')];

let built: Promise<void> | undefined;

/** Only the given settings reach the process, never those of whoever runs the tests. */
async function launch([program = '', ...args]: string[], env: Environment, cwd?: string) {
  await (built ??= build('server'));
  const { PATH, HOME } = process.env;
  const child = spawn(program, args, { cwd, env: { PATH, HOME, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => chunks.push(chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return { child, exited, output: () => Buffer.concat(chunks).toString() };
}

/** Runs `beehive-scale` to its end. */
export async function runCommand(args: string[], env: Environment = {}) {
  const { exited, output } = await launch([...BEEHIVE_SCALE, ...args], env);
  return { exitCode: await exited, output: output() };
}

/** Resident memory in MB, now and at its highest. Linux only. */
export async function memoryOf({ pid }: Pick<ChildProcess, 'pid'>) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  const megabytes = (field: string) => Number(new RegExp(`${field}:\\s*(\\d+)`).exec(status)?.[1]) / 1024;
  return { nowMb: megabytes('VmRSS'), peakMb: megabytes('VmHWM') };
}

/** The built server as a process of its own, as an operator runs it: real clock, real codes, limits on. */
export async function startServerProcess(options: ServerProcessOptions = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'beehive-server-'));
  const env = {
    PORT: '0',
    DATA_DIR: path.join(dir, 'data'),
    MAIL_DIR: path.join(dir, 'mail'),
    ...options.env,
  };

  /** On the embedded engine, only while the server is stopped. */
  async function withDatabase<Result>(work: (database: Database) => Promise<Result>) {
    const database = await openDatabase(readSettings(env, false));
    return work(database).finally(() => database.close());
  }

  async function listen() {
    const run = await launch(options.command ?? BEEHIVE_SCALE, env, options.cwd);
    const url = await new Promise<string>((resolve, reject) => {
      const look = () => {
        const address = /(http:\S+)\/app\//.exec(run.output())?.[1];
        if (!address) return;
        run.child.stdout.off('data', look);
        resolve(address);
      };
      run.child.stdout.on('data', look);
      run.exited.then(() => reject(new Error(`The server did not start:\n${run.output()}`)), reject);
    });
    env.PORT = new URL(url).port;
    return { ...run, url };
  }

  /** Gives the exit code. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    current.child.kill(signal);
    return current.exited;
  }

  if (options.seed) await withDatabase(options.seed);
  let current = await listen();
  const { url } = current;
  return {
    url,
    env,
    withDatabase,
    stop,
    /** Starts it again, on the same port and data. */
    start: async () => void (current = await listen()),
    pid: () => current.child.pid,
    output: () => current.output(),
    memory: () => memoryOf(current.child),
    signIn: (email?: string) => signInTo(url, email, env.MAIL_DIR),
    async remove() {
      await stop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
