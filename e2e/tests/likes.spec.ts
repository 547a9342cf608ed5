import type { Route } from '@playwright/test';
import { button, text } from '../support/app';
import { expect, test as base } from '../support/fixtures';
import { tileOf } from '../support/grid';
import { logInLive } from '../support/live';
import { cutNetwork, restoreNetwork } from '../support/network';

const NOT_LIKED = 'Like, 1 like';
const LIKED = 'Unlike, 2 likes';

/** Opens another user's post that has one like, and gives a way to read it from the server. */
const test = base.extend<{ savedPost: () => Promise<object> }>({
  savedPost: [
    async ({ page, newUser }, use) => {
      const [aki, ben] = [await newUser('aki'), await newUser('ben')];
      const post = await ben.post();
      await ben.call('PUT', `/posts/${post.id}/like`);
      await logInLive(page, aki);
      await tileOf(page, post).click();
      await use(() => aki.call('GET', `/posts/${post.id}`));
    },
    { auto: true },
  ],
});

test('acceptance check 7: liking twice adds one and then takes it back', async ({
  page,
  savedPost,
}) => {
  await button(page, NOT_LIKED).click();
  await expect(button(page, LIKED)).toHaveText(/2$/);
  await expect.poll(savedPost).toMatchObject({ liked: true, like_count: 2 });

  await button(page, LIKED).click();
  await expect(button(page, NOT_LIKED)).toHaveText(/1$/);
  await expect.poll(savedPost).toMatchObject({ liked: false, like_count: 1 });
});

test('a like shows at once, and is taken back with a toast when the server fails', async ({
  page,
}) => {
  const held = new Promise<Route>(resolve => void page.route('**/like', resolve));
  await button(page, NOT_LIKED).click();
  await expect(button(page, LIKED)).toBeVisible();

  await (await held).fulfill({ status: 502 });

  await expect(text(page, /^Cannot reach the server/)).toBeVisible();
  await expect(button(page, NOT_LIKED)).toBeVisible();
});

test('like, unlike, and the first reply comes late: unliked, at the first count', async ({
  page,
  savedPost,
}) => {
  const held = new Promise<Route>(resolve => void page.route('**/like', resolve, { times: 1 }));
  await button(page, NOT_LIKED).click();
  const route = await held;
  await button(page, LIKED).click();
  const response = await route.fetch();
  await expect(button(page, NOT_LIKED)).toBeVisible();

  await Promise.all([
    page.waitForResponse(reply => reply.request().method() === 'DELETE'),
    route.fulfill({ response }),
  ]);

  await expect(button(page, NOT_LIKED)).toBeVisible();
  expect(await savedPost()).toMatchObject({ liked: false, like_count: 1 });
});

test('offline, a like is refused with a toast, and is not sent later', async ({
  page,
  savedPost,
}) => {
  await cutNetwork(page);
  await button(page, NOT_LIKED).click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, NOT_LIKED)).toBeVisible();

  await Promise.all([page.waitForResponse('**/comments*'), restoreNetwork(page)]);
  expect(await savedPost()).toMatchObject({ liked: false, like_count: 1 });
});
