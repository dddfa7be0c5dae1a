import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from '@beehive/core/time';
import { build, ROOT } from '@beehive/server/testing/build';
import { startServerProcess } from '@beehive/server/testing/serverProcess';

import manifest from '../package.json';

/** With an empty cache, an install from git downloads every library and builds the portal. */
const INSTALL_MS = 20 * MINUTE_MS;

// Run from a git hook, these would point git at the checkout itself.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('GIT_')));

async function run(cwd: string, program: string, ...args: string[]) {
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

async function pack(dir: string) {
  await run(ROOT, 'npm', 'pack', '--pack-destination', dir);
  return path.join(dir, `${manifest.name}-${manifest.version}.tgz`);
}

/** A repository of the files as they are now, so that changes not yet committed are tried too. */
async function commitCopy(dir: string) {
  const repository = path.join(dir, 'repository');
  const listed = await run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of listed.split('\0').filter((file) => file && existsSync(path.join(ROOT, file))))
    await cp(path.join(ROOT, file), path.join(repository, file));
  const asTest = ['-c', 'user.name=test', '-c', 'user.email=test@example.org', '-c', 'commit.gpgsign=false'];
  await run(repository, 'git', 'init');
  await run(repository, 'git', 'add', '--all');
  await run(repository, 'git', ...asTest, 'commit', '--quiet', '--no-verify', '--message=Copy');
  return `git+${pathToFileURL(repository)}`;
}

async function installGlobally(home: string, source: string) {
  await run(home, 'npm', 'install', '--global', '--prefix', home, '--prefer-offline', source);
  return { bin: 'bin', modules: `lib/node_modules/${manifest.name}/node_modules` };
}

/** With `--global`, the npm that prepares a git source would write the same folder as the one that installs it. */
async function installInFolder(home: string, source: string) {
  await writeFile(path.join(home, 'package.json'), '{}');
  await run(home, 'npm', 'install', '--prefer-offline', '--no-audit', source);
  return { bin: 'node_modules/.bin', modules: 'node_modules' };
}

test("the package's dependencies are exactly the libraries that the server imports", async () => {
  await build('server');
  const bundle = await readFile(path.join(ROOT, manifest.bin['beehive-scale']), 'utf8');
  const imports = [...bundle.matchAll(/^(?:import .*|\}) from "(?!node:)((?:@[^/]+\/)?[^/"]+)/gm)];
  expect([...new Set(imports.map(([, name]) => name))].sort()).toEqual(Object.keys(manifest.dependencies));
  expect(bundle).not.toMatch(/^\/\/ .*node_modules\//m);
});

test.each([
  ['npm pack', pack, installGlobally],
  ['a git URL', commitCopy, installInFolder],
])(
  'installed from %s, the command serves the portal, takes a reading and raises an alert',
  async (_source, prepare, install) => {
    const dir = await mkdtemp(path.join(tmpdir(), 'beehive-package-'));
    onTestFinished(() => rm(dir, { recursive: true, force: true }));
    const home = path.join(dir, 'home');
    await mkdir(home);
    const { bin, modules } = await install(home, await prepare(dir));
    const libraries = await readdir(path.join(home, modules));
    expect(libraries.filter((name) => /react|metro|^@beehive/.test(name))).toEqual([]);

    const command = [path.join(home, bin, 'beehive-scale')];
    const server = await startServerProcess({ command, cwd: home });
    onTestFinished(server.remove);
    const page = await fetch(server.url);
    const script = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1] ?? 'none.js';
    const code = await fetch(new URL(script, page.url));
    expect([code.status, code.headers.get('content-type')]).toEqual([200, expect.stringMatching(/script/)]);

    const user = await server.signIn();
    const scale = await user.addScale();
    await scale.report([{ measuredAt: new Date(Date.now() - 10 * MINUTE_MS).toISOString(), grossKg: 55.4 }]);
    await scale.report([{ grossKg: 52.4 }]);
    expect((await user.get(scale.path)).body.latest.grossKg).toBe(52.4);
    expect((await user.get(`${scale.path}/alerts?types=sudden_loss`)).body).toHaveLength(1);
  },
  INSTALL_MS,
);
