import { button, field, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { logInWithoutSocket } from '../support/live';
import { cutNetwork } from '../support/network';
import { agree, choose, commentOn, openPost, rows, sendComment } from '../support/social';

const COMMENTS = '/posts/*/comments';

let author, reader, post;

test.beforeEach(async ({ page, newUser }) => {
  [author, reader] = [await newUser('author'), await newUser('reader')];
  post = await author.post({ caption: 'The castle at dusk' });
  // Nothing here may depend on live events.
  await logInWithoutSocket(page, reader);
});

test('Post Detail opens from the grid’s copy before the server answers', async ({ page }) => {
  await page.route(`/posts/${post.id}**`, () => {});
  await page.route('/images/*/full.jpg', () => {});
  await openPost(page);

  await expect(text(page, 'author')).toBeVisible();
  await expect(text(page, 'The castle at dusk')).toBeVisible();
  await expect(text(page, /^高知市 · .* ago$/)).toBeVisible();
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
  await expect(page.locator('img[src*="thumb.jpg"]').filter({ visible: true })).toHaveCount(1);
});

test('acceptance check 8: a comment appears at the end and the count rises', async ({ page }) => {
  await commentOn(author, post, 'Taken from the keep');
  await openPost(page);
  await expect(text(page, '1 comment')).toBeVisible();

  await sendComment(page, 'Great view');
  await expect(rows(page)).toContainText(['Taken from the keep', 'Great view']);
  await expect(rows(page).last()).toBeInViewport();
  await expect(text(page, '2 comments')).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('');
});

test('on a long thread a new comment stays last, once, as the pages load', async ({ page }) => {
  for (let n = 1; n <= 65; n++) await commentOn(author, post, `Remark ${n}.`);
  await openPost(page);
  await sendComment(page, 'Great view');
  await expect(text(page, 'Great view')).toBeInViewport();
  await expect(text(page, '66 comments')).toBeVisible();

  for (const [lastBefore, firstAfter] of [
    [30, 31],
    [60, 61],
  ]) {
    await expect(text(page, `Remark ${lastBefore}.`)).toBeVisible();
    await expect(text(page, `Remark ${firstAfter}.`)).toBeHidden();
    await button(page, 'Show more').click();
    await text(page, `Remark ${firstAfter}.`).scrollIntoViewIfNeeded();
  }
  await expect(button(page, 'Show more')).toBeHidden();
  await expect(text(page, 'Great view')).toHaveCount(1);
  await expect(rows(page).last()).toContainText('Great view');
});

test('a lost reply keeps the text, and sending again makes one comment', async ({ page }) => {
  await openPost(page);
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await page.route(COMMENTS, route => route.fetch().then(() => route.abort()), { times: 1 });
  await sendComment(page, 'Great view');
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('Great view');

  await button(page, 'Send').click();
  await expect(rows(page)).toContainText(['Great view']);
  expect((await reader.call('GET', `/posts/${post.id}`)).comment_count).toBe(1);

  await sendComment(page, 'Great view');
  await expect(rows(page)).toHaveCount(2);
});

test('a comment has 1 to 300 characters, and typing is never cut off', async ({ page }) => {
  await openPost(page);
  await sendComment(page, ' \u3000\u200b');
  await expect(text(page, 'Write a comment first.')).toBeVisible();

  await sendComment(page, '🐟'.repeat(301));
  await expect(text(page, 'Comment can be up to 300 characters.')).toBeVisible();
  await expect(text(page, '301/300')).toBeVisible();

  await sendComment(page, '🐟'.repeat(300));
  await expect(rows(page)).toContainText(['🐟'.repeat(300)]);
});

test('offline, a comment is kept and not sent', async ({ page }) => {
  await openPost(page);
  await cutNetwork(page);
  await sendComment(page, 'Great view');
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('Great view');
});

test('leaving with an unsent comment asks first', async ({ page }) => {
  await openPost(page);
  await field(page, 'Add a comment').fill('Great vi');
  await button(page, 'Back').click();
  await agree(page, 'Cancel');
  await expect(field(page, 'Add a comment')).toHaveValue('Great vi');

  await button(page, 'Back').click();
  await agree(page, 'Discard');
  await expect(tiles(page)).toHaveCount(1);
});

test('one’s own comment can be deleted, and the count falls', async ({ page }) => {
  await commentOn(author, post, 'Taken from the keep');
  await commentOn(reader, post, 'Great view');
  await openPost(page);

  await choose(page, 'Delete', rows(page).nth(1));
  await agree(page, 'Delete');
  await expect(rows(page)).toHaveText([/Taken from the keep/]);
  await expect(text(page, '1 comment')).toBeVisible();
});

test('a comment of blank lines does not bury the next one', async ({ page }) => {
  await commentOn(author, post, `Up${'\n \n'.repeat(90)}down`);
  await openPost(page);
  await expect(rows(page)).toHaveCount(1);
  expect(await rows(page).innerText()).toContain('Up\n\ndown');
});
