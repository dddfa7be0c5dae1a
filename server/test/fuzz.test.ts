import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';

import { ADMIN_TOKEN, GOOD_BODIES, listRoutes, type Route } from './support/routes';
import { httpClient, startTestServer, type TestServer } from './support/testServer';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 60) };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { ADMIN_TOKEN } })));
afterAll(() => server.close());

const awkward = fc.constantFrom<unknown>(
  ...[null, true, [], {}, [[]], { toString: 1 }, 0, -1, 0.0001, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\\u0000', "'; --", '<b>"🐝"\r\n', '__proto__', 'constructor', '%'],
  ...[
    'x'.repeat(3000),
    '1,5',
    '1e400',
    'NaN',
    'Europe/Nowhere',
    'Pacific/Kiritimati',
    '1.0.0-' + '9'.repeat(30),
  ],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30', '2026-06-10', '2026-06-10T11:00:00Z'],
  ...['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-14:00', '00000000-0000-4000-8000-000000000000'],
);
const wild = fc.oneof({ weight: 4, arbitrary: awkward }, fc.string({ unit: 'binary' }), fc.jsonValue());

const READING = ['measuredAt', 'tempInC', 'tempOutC', 'humidityPct', 'batteryPct', 'signalDbm', 'lat', 'lon'];
const reading = fc.record(
  {
    grossKg: fc.oneof(fc.double({ min: -50, max: 1000 }), wild),
    ...Object.fromEntries(READING.map((key) => [key, fc.oneof(fc.double({ min: -180, max: 180 }), wild)])),
  },
  { requiredKeys: ['grossKg'] },
);

/** Values of the described shape as often as not, so that they get past the first check. */
function near(schema: any = {}, good?: any): fc.Arbitrary<any> {
  const { anyOf, properties, items, type } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((each) => near(each, good)));
  if (schema.enum) return fc.oneof(fc.constantFrom(...schema.enum), wild);
  if (items) return fc.array(items.type ? near(items, good?.[0]) : reading, { maxLength: 3 });
  if (type === 'number' || type === 'integer') return fc.oneof(fc.integer({ min: -1, max: 60 }), wild);
  if (!properties) return wild;
  const field = fc.oneof(
    ...Object.keys(properties).map((key) => fc.tuple(fc.constant(key), near(properties[key], good?.[key]))),
  );
  return fc.array(field, { maxLength: 2 }).map((fields) => ({ ...good, ...Object.fromEntries(fields) }));
}

async function fuzz({ name, method, path, caller, body, query }: Route) {
  const user = await server.signIn();
  const scale = await user.addScale();
  await scale.report([{ grossKg: 40, batteryPct: 80 }], { firmwareVersion: '1.0.0' });
  const token = { operator: ADMIN_TOKEN, device: scale.deviceKey }[caller] ?? user.token;
  const good = caller === 'device' ? { imei: scale.imei, readings: [] } : GOOD_BODIES[name];
  const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
  const hasQuery = Object.keys(query).length > 0;

  const requests = fc.asyncProperty(
    hasQuery ? near({ properties: query }) : fc.constant({}),
    fc.oneof({ weight: 5, arbitrary: near(body, good) }, wild),
    fc.option(wild, { freq: 2 }),
    async (parameters, sent, wrongId) => {
      const search = new URLSearchParams(
        Object.entries(parameters).map(([key, each]) => [key, asText(each)]),
      );
      const id = wrongId && !hasQuery && !body ? new URLSearchParams({ id: asText(wrongId) }) : scale.id;
      const route = `${path.replace('{id}', String(id))}?${search}`;
      const reply = await httpClient(server.url, token)[method](route, method === 'get' ? undefined : sent);
      expect(reply.status, `${name}: ${JSON.stringify(reply.body)}`).toBeLessThan(500);
    },
  );
  await fc.assert(requests, { ...RUNS, numRuns: body || hasQuery ? RUNS.numRuns : 8 });

  // Whatever was stored must also be readable, and pass through the rules.
  await server.runJobs();
  for (const view of ['', '/yield', '/measurements', '/alerts', '/export.csv', '/firmware'])
    expect((await user.get(scale.path + view)).status, `${view} after ${name}`).toBeLessThan(500);
}

test('no body, query or id makes any route fail', { timeout: 10 * MINUTE_MS }, async () => {
  for (const route of await listRoutes(server.url)) await fuzz(route);
});

test('NUL garbles only its own reading, and never into a good weight', async () => {
  const scale = await (await server.signIn()).addScale();
  const weights = ['4\0', '\0\0.5', '4\x001.5', '\ud80041', 41.5];
  const readings = weights.map((grossKg, index) => ({ grossKg, measuredAt: `2026-06-10T11:0${index}:00Z` }));
  const { body } = await scale.report(readings, { firmwareVersion: '1.4\0' });
  expect(body).toMatchObject({ stored: 1, rejected: [0, 1, 2, 3].map((index) => ({ index })) });
});
