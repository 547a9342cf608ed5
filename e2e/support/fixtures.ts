import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { logIn } from './app';
import { chromiumSeeing, SAMPLE_SCENE } from './browser';
import { type Server, startServer } from './server';
import { createUser, type User } from './users';

interface Fixtures {
  /** Settings for this test's own server. */
  serverSettings: Record<string, string>;
  server: Server;
  newUser: (name: string) => Promise<User>;
  /** A further phone, on which the user is logged in. */
  phoneOf: (user: User) => Promise<Page>;
  /** Fails the test if any of its pages throws. */
  noPageErrors: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures>({
  launchOptions: [({}, use) => use(chromiumSeeing(SAMPLE_SCENE)), { scope: 'worker' }],
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use) => {
    const server = await startServer(serverSettings);
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  newUser: ({ server }, use) => use(name => createUser(server, name)),

  noPageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const watch = (watched: BrowserContext) =>
        void watched.on('weberror', error => errors.push(String(error.error().stack)));
      watch(context);
      await use(watch);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  phoneOf: async ({ browser, noPageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      noPageErrors(context);
      const page = await context.newPage();
      await logIn(page, user);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
