import type { TestProject } from 'vitest/node';

import { startPostgresCluster } from './postgresCluster';

export default async function setup(project: TestProject) {
  const cluster = await startPostgresCluster();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: cluster.url };
  return cluster.remove;
}
