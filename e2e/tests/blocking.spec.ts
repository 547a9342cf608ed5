import { button, logIn, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { agree, choose, commentOn, openPost, rows, sendComment } from '../support/social';

let reader, pest;

test.beforeEach(async ({ page, newUser }) => {
  [reader, pest] = [await newUser('reader'), await newUser('pest')];
  const own = await reader.post();
  await pest.post();
  await commentOn(pest, own, 'Dull');
  await commentOn(reader, own, 'I like it');
  await commentOn(pest, own, 'Very dull');
  await logIn(page, reader);
});

test('blocking from a comment clears threads and grids, and My Page undoes it', async ({
  page,
}) => {
  await openPost(page, 1);
  await choose(page, 'Block', rows(page).first());
  await agree(page, 'Block');
  await expect(rows(page)).toHaveText([/I like it/]);
  await button(page, 'Back').click();
  await expect(tiles(page)).toHaveCount(1);

  await openTab(page, 'My Page');
  await button(page, 'Blocked users').click();
  await button(page, 'Unblock pest').click();
  await expect(text(page, /^You haven't blocked anyone/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(tiles(page)).toHaveCount(2);
  await openPost(page, 1);
  await expect(rows(page)).toHaveCount(3);
});

test('blocking a post’s author closes it, and refuses their comments', async ({
  page,
  phoneOf,
}) => {
  await openPost(page);
  await choose(page, 'Block');
  await agree(page, 'Block');
  await expect(text(page, 'pest is blocked')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);

  const pests = await phoneOf(pest);
  await openPost(pests, 1);
  await sendComment(pests, 'Still dull');
  await expect(text(pests, 'You cannot like or comment on this post.')).toBeVisible();
});

test('a block that fails says so and hides nothing', async ({ page }) => {
  await openPost(page, 1);
  await page.route('/me/blocks/*', route => route.abort());
  await choose(page, 'Block', rows(page).first());
  await agree(page, 'Block');
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();
  await expect(rows(page)).toHaveCount(3);
});
