import type { WebSocketRoute } from '@playwright/test';
import { button, logIn, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { scrollGrid, tileOf, watchFeedRequests } from '../support/grid';
import { logInLive } from '../support/live';
import { cutNetwork, restoreNetwork } from '../support/network';
import { postMany } from '../support/users';

test('at the top, new posts appear by themselves, and a burst costs few requests', async ({
  page,
  newUser,
}) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  await logInLive(page, aki);
  const requests = watchFeedRequests(page);

  const started = Date.now();
  const posts = await postMany(ben, 12);

  await expect(tiles(page)).toHaveCount(12);
  await expect(tiles(page).first().and(tileOf(page, posts[0]))).toBeVisible();
  expect(requests.length).toBeLessThanOrEqual(1 + (Date.now() - started) / 2000);
});

test('further down, nothing moves and a pill waits, after a gap too', async ({ page, newUser }) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  const posts = await postMany(ben, 28);
  await logInLive(page, aki);
  await expect(tiles(page)).toHaveCount(28);
  await scrollGrid(page, 500);
  const watched = tileOf(page, posts[13]);
  const place = await watched.boundingBox();

  await ben.post();
  await expect(button(page, 'New photos')).toBeVisible();
  expect(await watched.boundingBox()).toEqual(place);

  await cutNetwork(page);
  const [newest] = await postMany(ben, 5);
  await ben.call('DELETE', `/posts/${posts.at(-1).id}`);
  await restoreNetwork(page);
  await expect(tiles(page)).toHaveCount(27);
  expect(await watched.boundingBox()).toEqual(place);

  await button(page, 'New photos').click();
  await expect(tileOf(page, newest)).toBeInViewport();
  await expect(button(page, 'New photos')).toBeHidden();
});

test('a dropped socket reconnects, and what it missed is caught up', async ({ page, newUser }) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  const deleted = await ben.post();
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket('**/ws', socket => {
    // The first socket hears nothing.
    if (sockets.push(socket) > 1) socket.connectToServer();
  });
  await logIn(page, aki);
  await expect(tileOf(page, deleted)).toBeVisible();

  await ben.call('DELETE', `/posts/${deleted.id}`);
  const missed = await ben.post();
  await sockets[0].close();

  await expect(tileOf(page, missed)).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
});
