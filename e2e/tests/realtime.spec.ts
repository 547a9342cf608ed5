import type { WebSocketRoute } from '@playwright/test';
import { button, logIn, openTab, text, tiles } from '../support/app';
import { shoot } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { scrollGrid, tileOf } from '../support/grid';
import { logInLive, watchFeedRequests } from '../support/live';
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

test('an open post follows likes and comments, catches up after a gap, and goes when deleted', async ({
  page,
  newUser,
}) => {
  const [aki, ben] = [await newUser('aki'), await newUser('ben')];
  const post = await ben.post();
  const comment = (body: string) => ben.call('POST', `/posts/${post.id}/comments`, { body });
  await logInLive(page, aki);
  await tileOf(page, post).click();
  await expect(text(page, 'No comments yet.')).toBeVisible();

  await ben.call('PUT', `/posts/${post.id}/like`);
  const [first, second] = [await comment('First'), await comment('Second')];
  await expect(button(page, 'Like, 1 like')).toBeVisible();
  await expect(text(page, 'Second')).toBeVisible();
  await ben.call('DELETE', `/comments/${first.id}`);
  await expect(text(page, 'First')).toBeHidden();
  await expect(text(page, '1 comment')).toBeVisible();

  await cutNetwork(page);
  await ben.call('DELETE', `/posts/${post.id}/like`);
  await ben.call('DELETE', `/comments/${second.id}`);
  await comment('Missed');
  await restoreNetwork(page);
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
  await expect(text(page, 'Missed')).toBeVisible();
  await expect(text(page, 'Second')).toBeHidden();

  await ben.call('DELETE', `/posts/${post.id}`);
  await expect(text(page, 'This post is no longer available.')).toBeVisible();
});

test('an author’s hidden post leaves Home, stays on My Page, and returns when restored', async ({
  page,
  server,
  newUser,
}) => {
  const [aki, ...reporters] = await Promise.all(['aki', 'ben', 'cho', 'dai'].map(newUser));
  const post = await aki.post();
  await logInLive(page, aki);
  await openTab(page, 'My Page');
  await expect(tileOf(page, post)).toBeVisible();

  for (const reporter of reporters) {
    await reporter.call('POST', '/reports', {
      target_type: 'post',
      target_id: post.id,
      reason: 'spam',
    });
  }
  await expect(text(page, 'Under review')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
  await openTab(page, 'Home');
  await expect(tiles(page)).toHaveCount(0);

  const admin = reporters[0];
  server.admin('promote', admin.email);
  const [report] = (await admin.call('GET', '/admin/reports')).items;
  await admin.call('POST', `/admin/reports/${report.id}/dismiss`);
  await expect(tileOf(page, post)).toBeVisible();
  await openTab(page, 'My Page');
  await expect(text(page, 'Under review')).toBeHidden();
});

test('the socket rests in the background, and the grid catches up on return', async ({
  page,
  newUser,
}) => {
  const aki = await newUser('aki');
  const opened = page.waitForEvent('websocket');
  await logInLive(page, aki);
  const setVisibility = (value: string) =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await Promise.all([(await opened).waitForEvent('close'), setVisibility('hidden')]);
  const missed = await aki.post();
  await setVisibility('visible');

  await expect(tileOf(page, missed)).toBeVisible();
});

test('the grid keeps its place behind a post, and shows its top after the user posts', async ({
  page,
  newUser,
}) => {
  const aki = await newUser('aki');
  const posts = await postMany(aki, 28);
  await logInLive(page, aki);
  await expect(tiles(page)).toHaveCount(28);
  await scrollGrid(page, 500);

  await tileOf(page, posts[13]).click();
  await aki.post();
  await button(page, 'Back').click();
  await expect(button(page, 'New photos')).toBeVisible();
  expect((await scrollGrid(page, 0)).top).toBe(500);

  await shoot(page);
  await button(page, 'Post').click();
  await expect(tiles(page)).toHaveCount(30);
  const [newest] = (await aki.call('GET', '/posts')).items;
  await expect(tileOf(page, newest)).toBeInViewport();
});
