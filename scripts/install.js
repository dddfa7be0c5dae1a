// @ts-check
// Runs before any library is there, so this one file is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
function packagesIn(lockfile) {
  return existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};
}

const installed = packagesIn('node_modules/.package-lock.json');
const isComplete = Object.entries(packagesIn('package-lock.json')).every(
  ([place, { version, optional, devOptional }]) =>
    place in installed ? installed[place]?.version === version : place === '' || optional || devOptional,
);

if (!isComplete) {
  console.log('Installing the libraries. The first time, this takes a minute or two.');
  // During a global install, npm hands --global down to this script.
  const install = 'npm install --global=false --no-save --include=dev --ignore-scripts --loglevel=error';
  process.exitCode = spawnSync(install, { shell: true, stdio: 'inherit' }).status ?? 1;
}
