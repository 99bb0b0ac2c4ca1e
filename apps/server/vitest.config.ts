import { defineConfig } from 'vitest/config';

const shared = {
  // Far from Japan, so that a day or time taken from the machine's zone shows up as a failure.
  env: { TZ: 'America/Los_Angeles' },
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { requireAssertions: true, poll: { timeout: 20_000 } },
};

const apiTestsOn = (database: 'embedded' | 'postgres') => ({
  test: {
    ...shared,
    name: database,
    include: ['src/**/*.test.ts', 'test/api/*.test.ts'],
    globalSetup: `test/support/${database}-template.ts`,
    // Each file has a database of its own, so files may share loaded modules.
    isolate: false,
  },
});

export default defineConfig({
  test: {
    projects: [
      apiTestsOn('embedded'),
      apiTestsOn('postgres'),
      { test: { ...shared, name: 'processes', include: ['test/{races,program}/*.test.ts'] } },
      {
        test: {
          ...shared,
          name: 'long',
          include: ['test/long/*.test.ts'],
          globalSetup: 'test/support/postgres-template.ts',
          testTimeout: 3_600_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
