import { execFile } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../..');
const SOURCES = ['mobile/App', 'mobile/web', 'core/src', 'simulator/src'];
const OUTPUTS = { production: 'mobile/web/dist', demo: 'mobile/web/dist-demo' };

/** The portal whose Bluetooth link leads to a simulated scale. */
export const DEMO_PORTAL_DIR = path.join(ROOT, OUTPUTS.demo);

function changedAt(file: string) {
  return statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

export default async function buildStalePortals() {
  const sources = SOURCES.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => !file.startsWith('dist'))
      .map((file) => path.join(folder, file)),
  );
  const lastChange = Math.max(...[...sources, 'package-lock.json'].map(changedAt));

  for (const [mode, output] of Object.entries(OUTPUTS)) {
    if (changedAt(path.join(output, 'index.html')) > lastChange) continue;
    // Vitest's own NODE_ENV would give React's development build.
    const options = { cwd: ROOT, env: { ...process.env, NODE_ENV: 'production' } };
    await promisify(execFile)('npm', ['run', 'build:portal', '-w', 'mobile', '--', '--mode', mode], options);
  }
}
