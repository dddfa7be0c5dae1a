import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
let dir: string;

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'beehive-portal-'));
  await mkdir(path.join(dir, 'portal/assets'), { recursive: true });
  for (const file of ['portal/index.html', 'portal/assets/app.js', 'private.txt'])
    await writeFile(path.join(dir, file), file);
  server = await startTestServer({ portalDir: path.join(dir, 'portal') });
});
afterAll(async () => {
  await server.close();
  await rm(dir, { recursive: true });
});

test.each(['/', '/app/', '/app/scales/1/now'])(
  '%s gives the portal with its security headers',
  async (route) => {
    const { body, headers } = await server.nobody.get(route);
    expect(body).toBe('portal/index.html');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'none';script-src 'self';.*ancestors 'none'/,
      ),
      'x-frame-options': 'DENY',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'strict-origin',
      'cache-control': 'no-cache',
    });
  },
);

test('built files are cached for good; missing ones and API replies never', async () => {
  const caching = async (route: string) => (await server.nobody.get(route)).headers.get('cache-control');
  expect(await caching('/app/assets/app.js')).toContain('immutable');
  expect(await caching('/app/assets/gone.js')).toBe('no-store');
  expect(await caching('/scales')).toBe('no-store');
});

test.each([
  '..%2fprivate.txt',
  'assets/..%2f..%2fprivate.txt',
  'a%00.js',
  '%E0%A4%A',
  `${'x'.repeat(300)}.js`,
])('/app/%.40s is refused', async (file) => {
  const { status, body } = await server.nobody.get(`/app/${file}`);
  expect(status).toBeOneOf([400, 403, 404]);
  expect(JSON.stringify(body)).not.toContain(dir);
});
