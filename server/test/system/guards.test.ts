import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { imeiFromSerial } from '@beehive/core/imei';
import { MAX_BODY_BYTES } from '@beehive/core/limits';
import { MINUTE_MS } from '@beehive/core/time';

import { eventually } from '../support/delivery';
import { settingsFor } from '../support/faultRig';
import { createFleet } from '../support/fleet';
import { freePort } from '../support/postgresCluster';
import { type ServerProcess, startServerProcess } from '../support/serverProcess';
import { httpClient, readMails, signInTo } from '../support/testServer';

/** Adds the caller's address to X-Forwarded-For, as nginx does. The test says which address that is. */
async function startProxy(target: string) {
  const server = createServer((incoming, outgoing) => {
    const forwarded = [incoming.headers['x-forwarded-for'], proxy.caller].filter(Boolean).join(', ');
    const headers = { ...incoming.headers, 'x-forwarded-for': forwarded };
    const onward = request(target + incoming.url, { method: incoming.method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers)),
    );
    incoming.pipe(onward).on('error', () => outgoing.end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const proxy = { url, caller: '192.0.2.1', close: () => server.close().closeAllConnections() };
  return proxy;
}

const minutes = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    measuredAt: new Date(Date.UTC(2024, 0) + index * MINUTE_MS).toISOString(),
    grossKg: 40,
  }));

describe.each(['direct', 'behind a proxy'])('with a 192 MB heap, %s', (way) => {
  const isProxied = way !== 'direct';
  const fleet = createFleet(1, 498);
  let server: ServerProcess;
  let proxy: Awaited<ReturnType<typeof startProxy>>;
  let url: string;

  beforeAll(async () => {
    const env = {
      ...(await settingsFor('PostgreSQL')),
      NODE_OPTIONS: '--max-old-space-size=192',
      TRUST_PROXY: isProxied ? 'loopback' : '',
      WEATHER_URL: `http://127.0.0.1:${await freePort()}/v1/forecast?apikey=weather-secret`,
    };
    server = await startServerProcess({ env, seed: fleet.seed });
    proxy = await startProxy(server.url);
    url = isProxied ? proxy.url : server.url;
  });
  afterAll(async () => {
    proxy.close();
    await server.remove();
  });

  const signIn = () => signInTo(url, undefined, server.env.MAIL_DIR);
  async function post(route: string, body: string, headers: Record<string, string>) {
    const response = await fetch(url + route, { method: 'POST', body, headers });
    return { status: response.status, body: await response.json() };
  }

  test('a request holds 10,000 readings', async () => {
    const scale = await (await signIn()).addScale();
    expect((await scale.report(minutes(10_001))).body.message).toContain('at most 10000 readings');
    expect((await scale.report(minutes(10_000))).body.stored).toBe(10_000);
  });

  test('a request holds 4 MB, and a larger one is refused before it has arrived', async () => {
    const { imei, deviceKey } = await (await signIn()).addScale();
    const headers = { authorization: `Bearer ${deviceKey}` };
    const full = JSON.stringify({ imei, readings: [{ grossKg: 40 }] }).padEnd(MAX_BODY_BYTES);
    expect((await post('/ingest', full, headers)).body.stored).toBe(1);
    const refusal = { code: 'body_too_large', message: 'A request may hold at most 4 MB' };

    for (const [length, start] of [
      [{ 'content-length': 2 ** 30 }, '{'],
      [{ 'transfer-encoding': 'chunked' }, `${full} `],
    ] as const) {
      const endless = request(`${url}/ingest`, { method: 'POST', headers: { ...headers, ...length } });
      endless.on('error', () => {}).write(start);
      const [reply] = await once(endless, 'response');
      expect([reply.statusCode, await json(reply)]).toEqual([413, refusal]);
      endless.destroy();
    }
  });

  test('bodies that swell when parsed do not exhaust the memory', { timeout: 3 * MINUTE_MS }, async () => {
    const user = await signIn();
    const { imei, path } = await user.addScale();
    const swollen = `{"imei":"${imei}","readings":[[${'{},'.repeat(MAX_BODY_BYTES / 4)}{}]]}`;
    const deep = `{"imei":"${imei}","readings":[${'['.repeat(500_000)}${']'.repeat(500_000)}]}`;
    const sixAtOnce = async (route: string, body: string, token: string) => {
      const replies = Array.from({ length: 6 }, () =>
        post(route, body, { authorization: `Bearer ${token}` }),
      );
      return new Set((await Promise.all(replies)).map(({ status }) => status));
    };
    for (const body of [swollen, deep]) {
      expect(await sixAtOnce('/ingest', body, 'a-wrong-key')).toEqual(new Set([400]));
      expect(await sixAtOnce(`${path}/backfill`, body, user.token)).toEqual(new Set([400]));
    }
    const flat = `{"imei":"${imei}","readings":[{"lat":[${'0,'.repeat(MAX_BODY_BYTES / 2 - 99)}0]}]}`;
    expect(await sixAtOnce('/ingest', flat, 'a-wrong-key')).toEqual(new Set([401]));
  });

  test('an account holds 500 scales, even when they are added at once', async () => {
    const owner = httpClient(url, fleet.accounts[0].token);
    const replies = await Promise.all(
      [1, 2, 3, 4].map((n) => owner.post('/scales', { imei: imeiFromSerial(800_000 + n), name: 'One more' })),
    );
    expect(replies.map(({ body }) => body.message).sort()).toEqual([
      ...Array(2).fill('An account can have at most 500 scales'),
      ...Array(2).fill(undefined),
    ]);
  });

  test('sign-in answers alike for an address with an account and one without', async () => {
    const answers = [];
    for (const email of [fleet.accounts[0].email, 'no-account@example.org']) {
      const attempt = (route: string) => post(route, JSON.stringify({ email, code: '000000' }), {});
      const replies = [await attempt('/auth/verify')];
      for (let ask = 0; ask < 11; ask++) replies.push(await attempt('/auth/request'));
      answers.push([...replies, await attempt('/auth/verify')]);
    }
    expect(answers[0]).toEqual(answers[1]);
  });

  test('the log holds no token, key, code, address or position, even after failures', async () => {
    const user = await signIn();
    const scale = await user.addScale();
    const reading = { grossKg: 40, lat: 46.3412, lon: 14.1735 };
    await scale.report([reading]);
    expect((await user.get(`${scale.path}/weather`)).status).toBe(502);
    const alter = (change: string) =>
      server.withDatabase(({ db }) => sql.raw(`alter table measurements ${change}`).execute(db));
    await alter('add constraint broken check (lat is null) not valid');
    expect((await scale.report([reading])).status).toBe(500);
    await alter('drop constraint broken');

    await eventually(() => expect(server.output()).toMatch(/WEATHER_URL gave no.*POST \/ingest failed/s));
    const code = /\d{6}/.exec((await readMails(server.env.MAIL_DIR, user.email))[0].text!)![0];
    // Times, file names and lines of code have digits of their own.
    const logged = server.output().replace(/^\d{4}\S+|\S+\.eml|^ +at .*/gm, '');
    for (const secret of [user.token, scale.deviceKey, user.email, code, '46.3', '14.1', 'weather-secret'])
      expect(logged).not.toContain(secret);
  });

  test('a network gets 300 codes an hour, whatever address it claims', async () => {
    proxy.caller = '192.0.2.2';
    const ask = (n: number) =>
      post('/auth/request', JSON.stringify({ email: `club${n}@example.org` }), {
        'x-forwarded-for': `198.51.100.${n % 250}`,
      });
    await Promise.all(Array.from({ length: 300 }, (_, n) => ask(n)));
    expect((await ask(300)).body.message).toContain('At most 300 sign-in codes per network address');
    proxy.caller = '192.0.2.3';
    expect((await ask(301)).status).toBe(isProxied ? 200 : 429);
  });
});
