import { defineConfig } from '@playwright/test';

const REFERENCE = '**/*.reference.spec.ts';

export default defineConfig({
  testDir: 'tests',
  outputDir: 'results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'standalone', testIgnore: REFERENCE },
    { name: 'reference', testMatch: REFERENCE },
  ],
});
