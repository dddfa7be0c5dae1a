import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(import.meta.dirname, '../../..');

/** Builds those of the targets that are stale, as the npm scripts do. */
export async function build(...targets: ('server' | 'portal' | 'demo-portal')[]) {
  await promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/build.ts', ...targets], {
    cwd: ROOT,
  });
}
