import type { Page } from '@playwright/test';
import { logIn } from './app';

export const isFeed = (url: URL) => url.pathname === '/posts';

/** Logs in on a link that lets no socket through, so that only requests bring news. */
export async function logInWithoutSocket(page: Page, user: { email: string }) {
  await page.routeWebSocket('**/ws', () => {});
  await logIn(page, user);
}

/**
 * Logs in, and waits until the socket is ready and the grid has caught up. From then on, whatever
 * the page learns comes from events.
 */
export async function logInLive(page: Page, user: { email: string }) {
  const caughtUp = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'))
    .then(() => page.waitForResponse(reply => isFeed(new URL(reply.url()))));
  await logIn(page, user);
  await caughtUp;
}

/** The addresses of the feed requests that the page makes from now on. */
export function watchFeedRequests(page: Page) {
  const urls: URL[] = [];
  page.on('request', request => {
    const url = new URL(request.url());
    if (request.method() === 'GET' && isFeed(url)) urls.push(url);
  });
  return urls;
}
