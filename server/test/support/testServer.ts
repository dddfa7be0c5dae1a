import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { simpleParser } from 'mailparser';

import { imeiFromSerial } from '@beehive/core/imei';

import type { Database } from '../../src/database/database';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { openTestDatabase } from './databases';

export interface TestServerOptions {
  /** Where the clock stands until the test moves it. `'real'` gives the machine's clock, with the jobs' timers on. */
  now?: string;
  /** False for real sign-in codes and rate limits. */
  standIn?: boolean;
  env?: Record<string, string>;
  database?: Database;
  portalDir?: string;
}

let serial = 0;

/** Real HTTP to any server. Each call gives `{status, body, headers}`. */
export function httpClient(url: string, token?: string) {
  const call = (method: string) => async (route: string, body?: unknown) => {
    const response = await fetch(url + route, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply: any = await (isJson ? response.json() : response.text());
    return { status: response.status, body: reply, headers: response.headers };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export async function readMails(mailDir: string, to?: string) {
  const files = (await readdir(mailDir)).filter((file) => file.endsWith('.eml')).sort();
  const mails = await Promise.all(
    files.map(async (file) => simpleParser(await readFile(path.join(mailDir, file)))),
  );
  return mails.filter((mail: any) => !to || mail.to.text === to);
}

/** Signs in to any server: with its mailed code if `mailDir` is given, else with the stand-in's. */
export async function signInTo(url: string, email = `keeper${++serial}@example.org`, mailDir?: string) {
  const nobody = httpClient(url);
  let code = '000000';
  if (mailDir) {
    await nobody.post('/auth/request', { email });
    code = (await readMails(mailDir, email)).at(-1)?.text?.match(/\b\d{6}\b/)?.[0] ?? 'none was mailed';
  }
  const { token, userId } = (await nobody.post('/auth/verify', { email, code })).body;
  const user = httpClient(url, token);

  async function addScale(fields: object = {}) {
    const added = await user.post('/scales', {
      imei: imeiFromSerial(++serial),
      name: 'Linden meadow',
      ...fields,
    });
    if (added.status !== 201) throw new Error(`Could not add a scale: ${JSON.stringify(added.body)}`);
    const { id, imei, deviceKey } = added.body as Record<string, string>;
    return {
      id,
      imei,
      deviceKey,
      path: `/scales/${id}`,
      report: (readings: unknown[], rest: object = {}) =>
        httpClient(url, deviceKey).post('/ingest', { imei, readings, ...rest }),
    };
  }
  return { ...user, email, token: token as string, id: userId as string, addScale };
}

/** The real server on a fresh database and a free port. Starting takes a second, so share one within a file. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { now = '2026-06-10T12:00:00Z', standIn = true } = options;
  let time = Date.parse(now);
  const clock = {
    now: () => time,
    set: (instant: string | number) => void (time = new Date(instant).getTime()),
    advance: (ms: number) => void (time += ms),
  };
  const mailDir = await mkdtemp(path.join(tmpdir(), 'beehive-mail-'));
  const server = await startServer({
    settings: readSettings({ PORT: '0', MAIL_DIR: mailDir, ...options.env }, standIn),
    clock: now === 'real' ? undefined : clock,
    database: options.database ?? (await openTestDatabase()),
    portalDir: options.portalDir,
    logLevel: 'error',
  });
  return {
    ...server,
    clock,
    nobody: httpClient(server.url),
    signIn: (email?: string) => signInTo(server.url, email, standIn ? undefined : mailDir),
    mails: (to?: string) => readMails(mailDir, to),
    runJobs: () => server.context.scheduler.runAll(),
    async close() {
      await server.close();
      await rm(mailDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<typeof signInTo>>;
export type TestScale = Awaited<ReturnType<TestUser['addScale']>>;
