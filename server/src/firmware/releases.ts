import semver from 'semver';

import type { Release } from '@beehive/core/api/firmware';

import type { Db } from '../database/database';
import { invalidField } from '../http/errors';

/** Scales spell their version in many ways: `v1.4.2`, `1.4`, `FW_1.04.2`. */
export function readVersion(reported: string | null): string | null {
  return semver.coerce(reported, { includePrerelease: true, loose: true })?.version ?? null;
}

/** Publishing a version again corrects its address, checksum and notes. */
export async function publishRelease(db: Db, given: Release): Promise<Release> {
  const version = semver.clean(given.version);
  if (!version)
    throw invalidField('version', `must be a semantic version, like 1.5.0, not "${given.version}"`);
  const release = { ...given, version };
  await db
    .insertInto('firmwareReleases')
    .values(release)
    .onConflict((conflict) => conflict.column('version').doUpdateSet(release))
    .execute();
  return release;
}

/**
 * What a scale can update to, newest first. An unknown version gets nothing, as any release might be older, and a
 * pre-release goes only to scales that run an earlier pre-release of it.
 */
export async function releasesAbove(
  db: Db,
  reported: string | null,
): Promise<Pick<Release, 'version' | 'notes'>[]> {
  const current = readVersion(reported);
  if (!current) return [];
  const releases = await db.selectFrom('firmwareReleases').select(['version', 'notes']).execute();
  return releases
    .filter(({ version }) => semver.satisfies(version, `>${current}`))
    .sort((a, b) => semver.rcompare(a.version, b.version));
}
