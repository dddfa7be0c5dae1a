import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '@beehive/server/testing/testServer';

const CLI = path.join(import.meta.dirname, '../src/cli.ts');
const CSV = `measuredAt;grossKg;netKg;tempInC
2026-06-01T10:00:00Z;55,4;35,4;34,5
2026-06-01T10:10:00Z;error;;34,5
2026-06-01T10:30:00Z;52,4;32,4;34,5
2026-06-01T10:20:00Z;55,4;35,4;-127
`;

let server: TestServer;
let folder: string;

beforeAll(async () => {
  server = await startTestServer({ now: 'real' });
  folder = await mkdtemp(path.join(tmpdir(), 'beehive-replay-'));
  await writeFile(path.join(folder, 'June.csv'), CSV);
  await writeFile(path.join(folder, 'local.csv'), CSV.replaceAll('Z', ''));
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

function simulate(...args: string[]) {
  const command = ['--import=tsx', CLI, ...args, '--server', `${server.url}/app/`];
  return promisify(execFile)(process.execPath, command, { env: { ...process.env, INIT_CWD: folder } });
}

test('replay signs in, adds a scale, and sums the file up; a second replay stores nothing twice', async () => {
  const first = simulate('replay', 'June.csv', '--email', 'replay@example.org');
  first.child.stdin.end('000000\n');
  const { stdout } = await first;
  expect(stdout).toContain(`Rejected line 3: grossKg is not a number: "error"
Kept the weight but not the faulty tempInC of line 5
Columns not used: netKg
3 stored, 0 already there, 1 rejected
Losses raised: 1
  2026-06-01T10:30:00.000Z  sudden_loss  3.0 kg in 10 min`);

  const owner = await server.signIn('replay@example.org');
  expect((await owner.get('/scales')).body).toMatchObject([{ name: 'June', latest: { grossKg: 52.4 } }]);

  const sameScale = /To use it again: (.*)/.exec(stdout)[1].split(' ');
  expect((await simulate('replay', 'June.csv', ...sameScale)).stdout).toContain('0 stored, 3 already there');
});

test.each([
  [['local.csv'], /Line 2: .* names no time zone/],
  [['absent.csv'], /Can't read absent\.csv/],
  [['June.csv', '--imei', '490154203237519'], /Luhn/],
  [['June.csv', '--imei', '490154203237518', '--key', 'wrong'], /refused \(401\)/],
])('replay %j says what is wrong and adds nothing', async (args, message) => {
  const owner = await server.signIn();
  const failure = await simulate('replay', ...args, `--token=${owner.token}`).catch((error) => error);
  expect(failure).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
  expect((await owner.get('/scales')).body).toEqual([]);
});

test('run reports live, and a typed event raises its alert', async () => {
  const owner = await server.signIn();
  const running = simulate('run', '--every', '1', '--history', '1', `--token=${owner.token}`);
  running.child.stdin.write('Inspection\n');
  const openAlerts = async () => (await owner.get('/scales')).body[0]?.openAlerts;
  try {
    await expect
      .poll(openAlerts, { timeout: 45_000, interval: 250 })
      .toMatchObject([{ type: 'sudden_loss' }]);
  } finally {
    running.child.stdin.end('quit\n');
  }
  expect((await running).stdout).toContain('The inspection has begun.');
});
