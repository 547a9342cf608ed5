import type { Page, Route } from '@playwright/test';

const CUT = 'e2e.networkCut';
const prepared = new WeakSet<Page>();

const isOutsideApp = (url: URL) => !url.pathname.startsWith('/preview/');

/** A phone has the app's own files, and its pictures in a cache, which routing would turn off. */
const dropApiCall = (route: Route) =>
  ['xhr', 'fetch'].includes(route.request().resourceType())
    ? route.abort('internetdisconnected')
    : route.fallback();

/** Flight mode: the device reports no link and API calls fail, also after a reload. */
export async function cutNetwork(page: Page) {
  await page.route(isOutsideApp, dropApiCall);
  await reportLink(page, false);
}

export async function restoreNetwork(page: Page) {
  await page.unroute(isOutsideApp, dropApiCall);
  await reportLink(page, true);
}

export const offlineBanner = (page: Page) =>
  page.getByText(/^No connection\./).filter({ visible: true });

async function reportLink(page: Page, connected: boolean) {
  if (!prepared.has(page)) {
    prepared.add(page);
    await page.addInitScript(takeOverOnLine, CUT);
    await page.evaluate(takeOverOnLine, CUT);
  }
  await page.evaluate(
    ([key, cut]) => {
      sessionStorage.setItem(key, String(cut));
      window.dispatchEvent(new Event(cut ? 'offline' : 'online'));
    },
    [CUT, !connected] as const,
  );
}

function takeOverOnLine(key: string) {
  Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.getItem(key) !== 'true' });
}
