import { button, field, logIn, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { logInWithoutSocket } from '../support/live';
import {
  agree,
  choose,
  createAdmin,
  decideFirst,
  gangUpOn,
  GONE,
  openPost,
} from '../support/social';

const EMPTY_MY_PAGE = "You haven't posted yet.";

let author, post;

test.beforeEach(async ({ newUser }) => {
  author = await newUser('author');
  post = await author.post();
});

async function deleteOpenPost(page) {
  await choose(page, 'Delete');
  await agree(page, 'Delete');
}

test('a post deleted from Post Detail leaves every screen, and its image goes', async ({
  page,
  newUser,
  phoneOf,
}) => {
  const readers = await phoneOf(await newUser('reader'));
  await openPost(readers);
  await logIn(page, author);
  await openPost(page);

  await choose(page, 'Delete');
  await agree(page, 'Cancel');
  expect((await page.request.get(post.image_url)).status()).toBe(200);

  await deleteOpenPost(page);
  await expect(text(page, /^No photos yet/)).toBeVisible();
  expect((await page.request.get(post.image_url)).status()).toBe(404);
  await expect(text(readers, GONE)).toBeVisible();
  await button(readers, 'Back to photos').click();
  await expect(text(readers, /^No photos yet/)).toBeVisible();
});

test('a failed delete keeps the post, and a lost reply is settled by the next try', async ({
  page,
}) => {
  await logInWithoutSocket(page, author);
  await openPost(page);
  const nextDelete = [route => route.abort(), route => route.fetch().then(() => route.abort())];
  await page.route(`/posts/${post.id}`, route => {
    const spoil = route.request().method() === 'DELETE' && nextDelete.shift();
    return spoil ? spoil(route) : route.fallback();
  });

  await deleteOpenPost(page);
  await expect(text(page, /^The post was not deleted\. Cannot reach/)).toBeVisible();
  expect(await author.call('GET', `/posts/${post.id}`)).toMatchObject({ id: post.id });

  await deleteOpenPost(page);
  await deleteOpenPost(page);
  await expect(text(page, 'Post deleted')).toBeVisible();
  await expect(text(page, /^No photos yet/)).toBeVisible();
});

test('a tile that outlived its post says so when opened, and goes', async ({ page, newUser }) => {
  await logInWithoutSocket(page, await newUser('reader'));
  await expect(tiles(page)).toHaveCount(1);
  await author.call('DELETE', `/posts/${post.id}`);

  await tiles(page).click();
  await expect(text(page, GONE)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, /^No photos yet/)).toBeVisible();
});

test('a removed post shows its author the reason, and can be deleted', async ({ page, server }) => {
  await gangUpOn(server, post);
  await decideFirst(await createAdmin(server), 'remove');
  await logIn(page, author);
  await openTab(page, 'My Page');
  await openPost(page);
  await expect(text(page, /^Removed for breaking the terms of use\..*Reason: Spam$/)).toBeVisible();

  await deleteOpenPost(page);
  await expect(text(page, EMPTY_MY_PAGE)).toBeVisible();
});

test('a suspended user can open and delete their post, and nothing else', async ({
  page,
  server,
}) => {
  await logIn(page, author);
  await (await createAdmin(server)).call('PUT', `/admin/users/${author.id}/suspension`);
  await expect(text(page, /^Your account is suspended/)).toBeVisible();

  await openPost(page);
  await expect(field(page, 'Add a comment')).toBeHidden();
  await expect(button(page, /^Like/)).toBeHidden();
  await deleteOpenPost(page);
  await expect(text(page, EMPTY_MY_PAGE)).toBeVisible();
});
