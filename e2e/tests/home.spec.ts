import type { Page } from '@playwright/test';
import { button, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { scrollGrid, tileOf } from '../support/grid';
import { isFeed, logInWithoutSocket, watchFeedRequests } from '../support/live';
import { postMany } from '../support/users';

const SCREEN = 700;

async function scrollUntilShown(page: Page, post, step: number) {
  await expect(async () => {
    await scrollGrid(page, step);
    await expect(tileOf(page, post)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

for (const count of [1, 30]) {
  test(`a feed of exactly ${count} ends after one request`, async ({ page, newUser }) => {
    const aki = await newUser('aki');
    const posts = await postMany(aki, count);
    const requests = watchFeedRequests(page);
    await logInWithoutSocket(page, aki);
    await expect(tiles(page).first()).toBeVisible();

    await scrollUntilShown(page, posts.at(-1), SCREEN);

    await expect(tiles(page)).toHaveCount(count);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(requests).toHaveLength(1);
  });
}

test('the grid has three columns, pages by 30, and refreshes with one request', async ({
  page,
  newUser,
}) => {
  const aki = await newUser('aki');
  const posts = await postMany(aki, 65);
  const requests = watchFeedRequests(page);
  await logInWithoutSocket(page, aki);

  const rows = await Promise.all(
    posts.slice(0, 4).map(async post => (await tileOf(page, post).boundingBox())!.y),
  );
  expect(rows.map(y => y === rows[0])).toEqual([true, true, true, false]);

  await scrollUntilShown(page, posts.at(-1), SCREEN);
  expect(requests).toHaveLength(3);

  const newest = await aki.post();
  await openTab(page, 'Home');
  await expect(tileOf(page, newest)).toBeInViewport();
  expect(requests).toHaveLength(4);

  await scrollUntilShown(page, posts.at(-1), SCREEN);
});

test('far down, few tiles are mounted, and the way back up loads again without a jump', async ({
  page,
  newUser,
}) => {
  test.slow();
  const aki = await newUser('aki');
  const posts = await postMany(aki, 240);
  await logInWithoutSocket(page, aki);
  await expect(tiles(page).first()).toBeVisible();

  await scrollUntilShown(page, posts[130], SCREEN / 2);
  // The tap comes while the grid is still moving.
  await tileOf(page, posts[130]).evaluate((tile: HTMLElement) => {
    tile.scrollIntoView({ block: 'center' });
    requestAnimationFrame(() => tile.click());
  });
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tileOf(page, posts[130])).toBeInViewport();

  await scrollUntilShown(page, posts.at(-1), SCREEN);
  const { height } = await scrollGrid(page, 0);
  expect(await tiles(page).count()).toBeLessThan(150);

  const requests = watchFeedRequests(page);
  await scrollUntilShown(page, posts[45], -SCREEN / 2);
  await scrollUntilShown(page, posts[0], -SCREEN / 2);

  expect(requests.length).toBeGreaterThan(0);
  expect(Math.abs((await scrollGrid(page, 0)).height - height)).toBeLessThan(10);
});

test('a refresh that fails keeps the grid, says so, and can be tried again', async ({
  page,
  newUser,
}) => {
  const aki = await newUser('aki');
  const first = await aki.post();
  await logInWithoutSocket(page, aki);
  await expect(tileOf(page, first)).toBeVisible();

  await page.route(isFeed, route => route.abort());
  await openTab(page, 'Home');
  const banner = button(page, 'Could not load new photos. Tap to try again.');
  await expect(banner).toBeVisible();
  await expect(tileOf(page, first)).toBeVisible();

  await page.unroute(isFeed);
  const second = await aki.post();
  await banner.click();
  await expect(tileOf(page, second)).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a first load that fails offers Retry', async ({ page, newUser }) => {
  await page.route(isFeed, route => route.abort());
  await logInWithoutSocket(page, await newUser('aki'));
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unroute(isFeed);
  await button(page, 'Retry').click();
  await expect(text(page, 'No photos yet — be the first in Kochi.')).toBeVisible();
});

test('a thumbnail that a weak signal dropped is asked for again', async ({ page, newUser }) => {
  const aki = await newUser('aki');
  const post = await aki.post();
  let dropping = true;
  await page.route(post.thumbnail_url, route => (dropping ? route.abort() : route.fallback()));
  const dropped = page.waitForEvent('requestfailed', it => it.url().endsWith(post.thumbnail_url));
  await logInWithoutSocket(page, aki);
  await dropped;
  await expect(tiles(page)).toHaveCount(1);
  await expect(tileOf(page, post)).toBeHidden();

  dropping = false;
  const image = tileOf(page, post).locator('img');
  await expect.poll(() => image.evaluateAll(all => all[0]?.naturalWidth)).toBeGreaterThan(0);
});
