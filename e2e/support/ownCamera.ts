import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { logIn } from './app';
import { chromiumSeeing } from './browser';
import { test as base } from './fixtures';

interface Fixtures {
  /** A logged-in phone in a browser of its own, whose camera sees a JPEG. Null means no camera. */
  phoneSeeing: (photo: string | null, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  phoneSeeing: async ({ playwright, newUser, noPageErrors }, use) => {
    const browsers: Browser[] = [];
    await use(async (photo, options) => {
      const browser = await playwright.chromium.launch(
        photo
          ? chromiumSeeing(photo)
          : { args: ['--use-fake-device-for-media-stream=device-count=0'] },
      );
      browsers.push(browser);
      const page = await browser.newPage(options);
      noPageErrors(page.context());
      await logIn(page, await newUser(`visitor${browsers.length}`));
      return page;
    });
    await Promise.all(browsers.map(browser => browser.close()));
  },
});
