import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    maxWorkers: '100%',
    // Every file starts a server and a database of its own, so loading the code afresh for each would only cost time.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{packages/*,apps/server}/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/template-database.ts',
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
})
