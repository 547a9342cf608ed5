import { PRINT } from '@kochi/domain';
import { ad, adsShown, closeAd, provideAds } from '../support/ads';
import { button, field, logIn, openTab, text, tiles } from '../support/app';
import { SAMPLE_SCENE } from '../support/browser';
import { shoot, shutter } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { expectPrintOf, greys, meanDifference, previewedPrint } from '../support/print';
import { imageOf, keptFiles, postsOf, waitingBanner } from '../support/queue';
import { postMany } from '../support/users';

const CAPTION = 'Caption (optional)';
const WHOLE_PRINT = { left: 0, top: 0, width: PRINT.width, height: PRINT.height };
const isNewPost = request => request.method() === 'POST' && request.url().endsWith('/posts');

let user;

test.beforeEach(async ({ page, newUser }) => {
  await (await newUser('local')).post();
  user = await newUser('visitor');
  await provideAds(page);
  await logIn(page, user);
});

test('acceptance check 6: Post shows the ad, then Home with the new post first', async ({
  page,
  server,
}) => {
  await openTab(page, 'My Page');
  await shoot(page);
  await expect(text(page, /^Please do not post defamatory/)).toBeVisible();
  await expect(text(page, /^The place name is public/)).toBeVisible();
  const previewed = await previewedPrint(page);
  await field(page, CAPTION).fill(' 高知城へ ');
  await button(page, 'Post').dblclick();

  await expect(ad(page)).toBeVisible();
  await expect(text(page, 'Posted')).toBeVisible();
  await closeAd(page);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  await expect(tiles(page).first()).toHaveAccessibleName(/by visitor$/);
  expect(await adsShown(page)).toEqual([{ personalised: false }]);
  expect(await keptFiles(page)).toEqual([]);

  const posts = await postsOf(user);
  expect(posts).toMatchObject([{ caption: '高知城へ', width: 1080, height: 1320 }]);
  const posted = await imageOf(server, posts[0]);
  await expectPrintOf(posted, SAMPLE_SCENE);
  const [before, after] = await Promise.all([previewed, posted].map(it => greys(it, WHOLE_PRINT)));
  expect(meanDifference(before, after)).toBeLessThan(1.5);
});

test('the new post is on top even if Home was scrolled down', async ({ page, newUser }) => {
  await postMany(await newUser('other'), 29);
  await page.reload();
  await tiles(page).nth(29).scrollIntoViewIfNeeded();
  await shoot(page);
  await button(page, 'Post').click();
  await closeAd(page);
  await expect(button(page, /by visitor$/)).toBeInViewport();
});

test('an ad that never loads does not keep the user from Home', async ({ page }) => {
  await page.evaluate(() => void (window.adProvider.load = () => new Promise(() => {})));
  await shoot(page);
  await button(page, 'Post').click();
  await expect(tiles(page)).toHaveCount(2);
  expect(await adsShown(page)).toEqual([]);
});

test('a failed upload keeps the photo, shows no ad, and goes on Retry', async ({ page }) => {
  // The long Retry-After keeps the queue from trying again by itself.
  const error = { code: 'unavailable', message: '' };
  const refusal = { status: 503, headers: { 'retry-after': '3600' }, json: { error } };
  await page.route('/media', route => route.fulfill(refusal), { times: 1 });
  await shoot(page);
  await button(page, 'Post').click();
  await expect(text(page, /^The service is briefly unavailable/)).toBeVisible();
  expect([await adsShown(page), await postsOf(user)]).toEqual([[], []]);

  let release;
  await page.route('/posts', route => void (release = () => route.continue()), { times: 1 });
  await button(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toBeVisible();
  await expect.poll(() => release).toBeDefined();
  await release();
  await closeAd(page);
  await expect(tiles(page)).toHaveCount(2);
});

test('a lost reply ends in one post and one ad, across a reload', async ({ page }) => {
  await page.route('/posts', async route => {
    await route.fetch();
    await route.abort();
  });
  await shoot(page);
  await button(page, 'Post').click();
  await expect(text(page, 'Not sent yet')).toBeVisible();
  expect(await adsShown(page)).toEqual([]);

  const replay = page.waitForResponse(reply => isNewPost(reply.request()));
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
  expect((await replay).status()).toBe(200);
  await expect(ad(page)).toBeVisible();

  await page.reload();
  await expect(tiles(page)).toHaveCount(2);
  await expect(waitingBanner(page)).toBeHidden();
  expect([(await postsOf(user)).length, (await adsShown(page)).length]).toEqual([1, 1]);
});

test('a caption over the limit is refused beside its field, and kept', async ({ page }) => {
  await shoot(page);
  await field(page, CAPTION).fill('あ'.repeat(141));
  await expect(text(page, '141/140')).toBeVisible();
  await button(page, 'Post').click();
  await expect(text(page, 'Caption can be up to 140 characters.')).toBeVisible();

  await field(page, CAPTION).fill('🐟'.repeat(140));
  await button(page, 'Post').click();
  await closeAd(page);
  expect(await postsOf(user)).toMatchObject([{ caption: '🐟'.repeat(140) }]);
});

test('a caption may pass the limit while こうち is being converted to 高知', async ({ page }) => {
  const start = 'あ'.repeat(138);
  await shoot(page);
  await field(page, CAPTION).fill(start);
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'こうち',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await expect(text(page, '141/140')).toBeVisible();
  await expect(field(page, CAPTION)).not.toHaveAttribute('maxlength');

  await keyboard.send('Input.insertText', { text: '高知' });
  await expect(text(page, '140/140')).toBeVisible();
  await button(page, 'Post').click();
  await closeAd(page);
  expect(await postsOf(user)).toMatchObject([{ caption: `${start}高知` }]);
});

test('on a small phone, what to know before posting is in view with Post', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await shoot(page);
  for (const note of [/^Please do not post defamatory/, /^The place name is public/]) {
    await expect(text(page, note)).toBeInViewport({ ratio: 1 });
  }
});

test('Retake discards the shot, and asks first if there is a caption', async ({ page }) => {
  await shoot(page);
  await button(page, 'Retake').click();
  await shutter(page).click();
  await field(page, CAPTION).fill('Worth keeping');
  await button(page, 'Retake').click();
  await button(page, 'Cancel').click();
  await expect(field(page, CAPTION)).toHaveValue('Worth keeping');
  expect(await keptFiles(page)).toHaveLength(1);

  await button(page, 'Retake').click();
  await button(page, 'Discard').click();
  await expect(shutter(page)).toBeEnabled();
  expect(await keptFiles(page)).toEqual([]);
});

test('a draft outlives Back and a kill, unsent, and reopens with its caption', async ({ page }) => {
  await shoot(page);
  const previewed = await previewedPrint(page);
  await field(page, CAPTION).pressSequentially('Half a thought');
  await button(page, 'Back').click();
  await expect(text(page, 'Kept as a draft in Waiting photos')).toBeVisible();
  await expect(shutter(page)).toBeEnabled();

  await page.reload();
  await waitingBanner(page).click();
  await expect(text(page, 'Draft')).toBeVisible();
  await button(page, 'Open').click();
  await expect(field(page, CAPTION)).toHaveValue('Half a thought');
  expect((await previewedPrint(page)).equals(previewed)).toBe(true);
  expect(await postsOf(user)).toEqual([]);

  await button(page, 'Post').click();
  await closeAd(page);
  await expect(tiles(page).first()).toHaveAccessibleName(/by visitor$/);
});

test('a full disk at capture says so, and the next shot works', async ({ page }) => {
  await shoot(page);
  await button(page, 'Retake').click();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!(value instanceof Blob)) return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await shutter(page).click();
  await expect(text(page, /storage is full/)).toBeVisible();
  await shutter(page).click();
  await expect(button(page, 'Post')).toBeVisible();
});
