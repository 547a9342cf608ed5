import { defineConfig } from 'vitest/config';

const REFERENCE = '**/*.reference.test.ts';
const SERVICES = '**/*.services.test.ts';

export default defineConfig({
  test: {
    // Some tests start several servers in turn, which is slow on a busy machine.
    testTimeout: 180_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'standalone',
          include: ['{domain,map,server,bench,app/integration}/test/**/*.test.ts'],
          exclude: [REFERENCE, SERVICES],
        },
      },
      {
        extends: true,
        test: { name: 'reference', include: [`{domain,map,server}/test/${REFERENCE}`] },
      },
      {
        extends: true,
        test: {
          name: 'services',
          include: ['server/test/**/*.test.ts'],
          exclude: [REFERENCE],
          globalSetup: 'server/test/support/scratchServices.ts',
        },
      },
      {
        test: {
          name: 'native',
          include: ['app/checks/*.check.ts'],
          // Bundling a whole app with a cold cache takes minutes on a small machine.
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
