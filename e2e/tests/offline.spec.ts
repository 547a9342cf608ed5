import { button, openTab, submitLogIn, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { tileOf } from '../support/grid';
import { logInLive, logInWithoutSocket } from '../support/live';
import { cutNetwork, offlineBanner, restoreNetwork } from '../support/network';

const isApi = (url: URL) => ['/posts', '/me', '/health'].includes(url.pathname);

test('offline, the app opens on the stored grid with its banner, and catches up afterwards', async ({
  page,
  newUser,
}) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  const [kept, deletedEarly, deletedLate] = [await ben.post(), await ben.post(), await ben.post()];
  await logInLive(page, aki);
  await expect(offlineBanner(page)).toBeHidden();
  await ben.call('DELETE', `/posts/${deletedEarly.id}`);
  await expect(tiles(page)).toHaveCount(2);

  await cutNetwork(page);
  await expect(offlineBanner(page)).toBeVisible();
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await expect(tileOf(page, kept)).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);

  await ben.call('DELETE', `/posts/${deletedLate.id}`);
  const missed = await ben.post();
  await restoreNetwork(page);
  await expect(offlineBanner(page)).toBeHidden();
  await expect(tileOf(page, missed)).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
});

for (const [trouble, handle] of [
  ['cannot be reached', route => route.abort()],
  ['does not answer', () => {}],
  ['is behind a Wi-Fi portal', route => route.fulfill({ body: '<h1>Sign in to Wi-Fi</h1>' })],
] as const) {
  test(`when the server ${trouble}, the stored grid shows with the banner until it is back`, async ({
    page,
    newUser,
  }) => {
    const aki = await newUser('aki');
    const post = await aki.post();
    await logInWithoutSocket(page, aki);
    await expect(tileOf(page, post)).toBeVisible();

    await page.route(isApi, handle);
    await page.reload();
    await expect(tileOf(page, post)).toBeVisible();
    await expect(offlineBanner(page)).toBeVisible();

    const next = await aki.post();
    await page.unroute(isApi);
    await expect(tileOf(page, next)).toBeVisible({ timeout: 60_000 });
    await expect(offlineBanner(page)).toBeHidden();
  });
}

test('the next account on the phone never sees the last one’s stored grid', async ({
  page,
  newUser,
}) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  const post = await aki.post();
  await logInLive(page, aki);
  await expect(tileOf(page, post)).toBeVisible();

  await aki.call('DELETE', '/me');
  await expect(button(page, 'Log in')).toBeVisible();
  await page.route('**/posts?*', route => route.abort());
  await submitLogIn(page, ben.email);

  await expect(button(page, 'Retry')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);
});

test('under the preview’s offline switch no request leaves, even after a reload', async ({
  page,
  newUser,
}) => {
  const aki = await newUser('aki');
  await page.setViewportSize({ width: 1100, height: 900 });
  await logInLive(page, aki);
  const offlineSwitch = page.getByRole('checkbox', { name: /offline/i });

  await offlineSwitch.check();
  const missed = await aki.post();
  await page.reload();
  await page.waitForEvent('requestfailed');
  await openTab(page, 'Home');
  await page.waitForEvent('requestfailed');
  await expect(offlineBanner(page)).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);

  await offlineSwitch.uncheck();
  await expect(tileOf(page, missed)).toBeVisible();
});
