import { FALLBACK_PLACE_NAME, placeName } from '@kochi/domain';
import { ad, adsShown, closeAd, provideAds } from '../support/ads';
import { button, logIn, submitLogIn, text, tiles } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { openCamera, shoot, shutter } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { cutNetwork, restoreNetwork } from '../support/network';
import { expectPrintOf, MARGIN, previewedPrint, readMargin } from '../support/print';
import { imageOf, keptFiles, postsOf, queuePhoto, waitingBanner } from '../support/queue';
import { KOCHI_CITY } from '../support/users';

const PLACES = [KOCHI_CITY, { lat: 33.50191, lng: 133.90721 }, { lat: 32.99122, lng: 132.9337 }];

let user;

test.beforeEach(async ({ page, newUser }) => {
  user = await newUser('visitor');
  await provideAds(page);
  await logIn(page, user);
  await cutNetwork(page);
});

test('three photos shot offline in three places are posted with their names printed', async ({
  page,
  server,
}) => {
  const names = await Promise.all(
    PLACES.map(async point => placeName(await user.call('POST', '/geo/reverse', point))),
  );
  const candidates = [...names, FALLBACK_PLACE_NAME];
  const nameOn = print => readMargin(page, print, MARGIN.name, candidates);
  expect(new Set(candidates).size).toBe(4);

  for (const point of PLACES) {
    await shoot(page, point);
    await expect(text(page, /^The place name could not be looked up/)).toBeVisible();
    expect(await nameOn(await previewedPrint(page))).toBe(FALLBACK_PLACE_NAME);
    await button(page, 'Post').click();
    await expect(waitingBanner(page)).toBeVisible();
  }
  await page.reload();
  await expect(waitingBanner(page)).toHaveAccessibleName('3 photos waiting');
  expect(await adsShown(page)).toEqual([]);

  await restoreNetwork(page);
  for (let closed = 0; closed < PLACES.length; closed++) await closeAd(page);
  await expect(tiles(page)).toHaveCount(3);
  await expect(waitingBanner(page)).toBeHidden();
  expect([(await adsShown(page)).length, await keptFiles(page)]).toEqual([3, []]);

  const posts = (await postsOf(user)).reverse();
  expect(posts.map(post => post.place_name)).toEqual(names);
  for (const post of posts) {
    const print = await imageOf(server, post);
    await expectPrintOf(print, SAMPLE_SCENE);
    expect(await nameOn(print)).toBe(post.place_name);
  }
});

test('a background post’s ad opens over neither Camera nor Preview', async ({ page }) => {
  await queuePhoto(page);
  await openCamera(page);
  await restoreNetwork(page);
  await expect.poll(() => keptFiles(page)).toEqual([]);
  await shutter(page).click();
  await button(page, 'Retake').click();
  await expect(shutter(page)).toBeEnabled();
  expect([(await postsOf(user)).length, await adsShown(page)]).toEqual([1, []]);

  await button(page, 'Back').click();
  await expect(ad(page)).toBeVisible();
});

test('the list shows each photo’s state, and Discard asks first', async ({ page }) => {
  await queuePhoto(page);
  await waitingBanner(page).click();
  await expect(text(page, 'Waiting for a connection')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, "You're offline")).toBeVisible();

  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();
  expect(await keptFiles(page)).toHaveLength(2);
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(text(page, 'No photos are waiting.')).toBeVisible();
  await expect.poll(() => keptFiles(page)).toEqual([]);
});

test('a refused photo stays with its reason, across a reload, until Retry', async ({ page }) => {
  await queuePhoto(page);
  const inOsaka = route =>
    route.continue({ postData: { ...route.request().postDataJSON(), lat: 34.69, lng: 135.5 } });
  await page.route('/posts', inOsaka, { times: 1 });
  await restoreNetwork(page);
  await expect(waitingBanner(page)).toHaveAccessibleName('1 photo waiting · 1 needs you');

  await page.reload();
  await waitingBanner(page).click();
  await expect(text(page, 'The photo was taken outside Kochi.')).toBeVisible();
  expect(await adsShown(page)).toEqual([]);
  await button(page, 'Retry').click();
  await button(page, 'Back to Home').click();
  await closeAd(page);
  await expect(tiles(page)).toHaveCount(1);
});

test('a photo outlives a 401, and is posted by nobody but its owner', async ({
  page,
  server,
  newUser,
}) => {
  const other = await newUser('other');
  await queuePhoto(page);
  const endSession = async () => {
    const token = await page.evaluate(() => localStorage.getItem('kochi.session'));
    const headers = { authorization: `Bearer ${token}` };
    await fetch(`${server.url}/auth/logout`, { method: 'POST', headers });
  };
  await endSession();
  await restoreNetwork(page);

  await submitLogIn(page, other.email);
  await shoot(page);
  await button(page, 'Post').click();
  await closeAd(page);
  await expect(tiles(page)).toHaveCount(1);
  await expect(waitingBanner(page)).toBeHidden();
  expect([(await postsOf(other)).length, await postsOf(user)]).toEqual([1, []]);

  await endSession();
  await page.reload();
  await submitLogIn(page, user.email);
  await closeAd(page);
  expect(await postsOf(user)).toHaveLength(1);
});
