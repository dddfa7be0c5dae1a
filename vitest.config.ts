import { defineConfig } from 'vitest/config';

const serverTests = 'server/test/**/*.test.ts';
// These start real processes or need a real PostgreSQL, so they belong to the full run.
const systemTests = 'server/test/system/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,simulator}/test/**/*.test.ts', serverTests],
          exclude: [systemTests],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [serverTests],
          globalSetup: 'server/test/support/postgresSetup.ts',
        },
      },
      {
        extends: true,
        test: { name: 'e2e', include: ['e2e/**/*.test.ts'], globalSetup: 'e2e/support/buildPortal.ts' },
      },
    ],
  },
});
