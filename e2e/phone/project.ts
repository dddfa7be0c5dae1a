import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

export const MOBILE = path.join(import.meta.dirname, '../../mobile');
export const NODE_MODULES = path.join(MOBILE, '../node_modules');

export const readProjectFile = (file: string) => readFileSync(path.resolve(MOBILE, file), 'utf8');

/** Runs a program as Gradle and Xcode do: in mobile/, without the test runner's NODE_ENV. */
export function runInProject(program: string, args: string[]) {
  const env = { ...process.env, NODE_ENV: undefined };
  return promisify(execFile)(program, args, { cwd: MOBILE, env, maxBuffer: 2 ** 28 });
}

export function reactNative(...args: string[]) {
  return runInProject(process.execPath, [path.join(NODE_MODULES, 'react-native/cli.js'), ...args]);
}

export async function autolinkedLibraries(platform: string): Promise<Record<string, any>> {
  const { dependencies } = JSON.parse((await reactNative('config')).stdout);
  const linked = Object.values<any>(dependencies).filter((library) => library.platforms[platform]);
  return Object.fromEntries(
    linked.map(({ name, root, platforms }) => [name, { root, ...platforms[platform] }]),
  );
}

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'beehive-phone-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The first group of each match. */
export const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);
