import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import manifest from '../package.json';

interface Target {
  sources: string[];
  output: string;
  build(output: string): void | Promise<void>;
}

/** Our own workspaces are bundled in. Libraries are not, since the package lists them as its dependencies. */
async function bundleServer(output: string): Promise<void> {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: ['server/src/cli.ts'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });
  // Renamed into place, so that a server starting meanwhile never loads half a file.
  const part = `${output}.${process.pid}`;
  mkdirSync(path.dirname(output), { recursive: true });
  writeFileSync(part, outputFiles.map(({ text }) => text).join(''), { mode: 0o755 });
  renameSync(part, output);
}

function portal(mode: string, folder: string): Target {
  return {
    sources: ['mobile/App', 'mobile/web', 'core/src', 'simulator/src'],
    output: `mobile/web/${folder}/index.html`,
    build() {
      console.error('Building the portal.');
      const command = `npm run build:portal --global=false -w mobile -- --mode ${mode}`;
      const { status, output } = spawnSync(command, {
        shell: true,
        encoding: 'utf8',
        // Any other NODE_ENV, such as a test runner's, would give React's development build.
        env: { ...process.env, NODE_ENV: 'production' },
      });
      if (status !== 0) throw new Error(`The portal did not build:\n${output.join('')}`);
    },
  };
}

const TARGETS: Record<string, Target> = {
  server: { sources: ['server/src', 'core/src'], output: 'server/dist/cli.js', build: bundleServer },
  portal: portal('production', 'dist'),
  'demo-portal': portal('demo', 'dist-demo'),
};

function changedAt(file: string): number {
  return statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isStale({ sources, output }: Target): boolean {
  const files = sources.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => !file.startsWith('dist'))
      .map((file) => path.join(folder, file)),
  );
  const builtAt = changedAt(output);
  return [...files, 'package.json', 'package-lock.json', 'scripts/build.ts'].some(
    (file) => changedAt(file) >= builtAt,
  );
}

process.chdir(path.join(import.meta.dirname, '..'));
for (const name of process.argv.slice(2)) {
  const target = TARGETS[name];
  if (!target) throw new Error(`Cannot build "${name}". Choose from ${Object.keys(TARGETS).join(', ')}.`);
  if (isStale(target)) await target.build(target.output);
}
