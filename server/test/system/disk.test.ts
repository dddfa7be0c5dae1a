import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';

import { openEmbedded } from '../../src/database/embedded';
import { migrate } from '../../src/database/migrate';
import { eventually } from '../support/delivery';
import { startForTest, startUnderLoad } from '../support/faultRig';
import { BEEHIVE_SCALE } from '../support/serverProcess';
import { httpClient, startTestServer } from '../support/testServer';

const SLOW = { timeout: 3 * MINUTE_MS };
const works = (program: string, ...args: string[]) => spawnSync(program, args).status === 0;

function temporaryFolder() {
  const dir = mkdtempSync(path.join(tmpdir(), 'beehive-disk-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

test('a full disk refuses by name, and the server goes on once there is room', SLOW, async ({ skip }) => {
  const disk = temporaryFolder();
  skip(!works('mount', '-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', disk), 'cannot mount a small disk');
  onTestFinished(() => void execFileSync('umount', [disk]));
  const { server, load } = await startUnderLoad({ DATA_DIR: path.join(disk, 'data') });

  const ballast = path.join(disk, 'ballast');
  expect(() => writeFileSync(ballast, Buffer.alloc(160 * 2 ** 20))).toThrow('ENOSPC');
  await eventually(() => expect(load.refusals).toContain('503 disk_full'));
  rmSync(ballast);
  await load.progress(300);

  await load.stop();
  expect([...load.refusals].filter((refusal) => !refusal.startsWith('429'))).toEqual(['503 disk_full']);
  await server.stop('SIGKILL');
  await server.withDatabase(load.expectNothingLost);
});

test('a disk that takes no write acknowledges nothing, and the engine recovers', SLOW, async ({ skip }) => {
  skip(!works('prlimit', '--version'), 'needs prlimit');
  const { server, load, fleet } = await startUnderLoad();
  const limitFiles = (size: string) => execFileSync('prlimit', [`--pid=${server.pid()}`, `--fsize=${size}:`]);
  const [{ token, scales }] = fleet.accounts;

  limitFiles('0');
  await eventually(() => expect(load.refusals).toContain('503 database_unavailable'));
  const rename = () => httpClient(server.url, token).patch(`/scales/${scales[0].id}`, { name: 'Orchard' });
  expect((await rename()).status).toBe(503);
  limitFiles('unlimited');
  await load.progress(300);
  expect((await rename()).status).toBe(200);

  await load.stop();
  await server.stop('SIGKILL');
  await server.withDatabase(load.expectNothingLost);
});

test('the log is synced to disk before each report is acknowledged', SLOW, async ({ skip }) => {
  skip(!works('strace', '-o', '/dev/null', 'true'), 'needs strace');
  const trace = path.join(temporaryFolder(), 'trace');
  // -D leaves the server as this test's own child, so that it gets the signals.
  const strace = ['strace', '-D', '-y', '-s', '300', '-e', 'trace=fsync,pwrite64,write,writev', '-o', trace];
  const server = await startForTest({ command: [...strace, ...BEEHIVE_SCALE] });
  const scale = await (await server.signIn()).addScale();
  for (let report = 0; report < 5; report++) await scale.report([{ grossKg: 40 }]);
  await server.stop();

  const STEPS = { W: /^pwrite64.*pg_wal/, S: /^fsync.*pg_wal/, A: /^write.*HTTP\/1.1 200.*stored/ };
  const steps = readFileSync(trace, 'utf8')
    .split('\n')
    .map((line) => Object.entries(STEPS).find(([, call]) => call.test(line))?.[0])
    .join('');
  expect(steps.match(/WS+A/g)).toHaveLength(5);
});

test('disk use follows the readings kept', SLOW, async () => {
  const dir = temporaryFolder();
  const database = await openEmbedded(dir);
  await migrate(database.db);
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const user = await server.signIn();
  const megabytesIn = (folder: string) =>
    readdirSync(path.join(dir, 'database', folder), { recursive: true, withFileTypes: true })
      .map((file) => statSync(path.join(file.parentPath, file.name)).size / 2 ** 20)
      .reduce((sum, size) => sum + size);

  const sizes = [];
  for (let round = 0; round < 6; round++) {
    const scale = await user.addScale();
    for (let part = 0; part < 3; part++) {
      const readings = Array.from({ length: 10_000 }, (_, index) => ({
        measuredAt: new Date(Date.UTC(2026, 0) + (part * 10_000 + index) * MINUTE_MS).toISOString(),
        grossKg: 40,
      }));
      expect((await scale.report(readings)).body.stored).toBe(10_000);
    }
    sizes.push(megabytesIn('base'));
    await user.delete(scale.path);
    await server.runJobs();
  }
  // Without upkeep, each round would add 4 MB of tables and 10 MB of log.
  expect(sizes[5] - sizes[1]).toBeLessThan(5);
  expect(megabytesIn('pg_wal')).toBeLessThan(65);
});
