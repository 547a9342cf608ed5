import { button, field, logIn, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  agree,
  choose,
  commentOn,
  createAdmin,
  decideFirst,
  dialog,
  gangUpOn,
  GONE,
  openPost,
  rows,
  submitReport,
  THANKS,
} from '../support/social';

const NOTE = 'Note (optional)';

let author, reader, post;

test.beforeEach(async ({ page, newUser }) => {
  [author, reader] = [await newUser('author'), await newUser('reader')];
  post = await author.post();
  await logIn(page, reader);
  await openPost(page);
});

test('acceptance check 9: a post is reported as spam once, and not twice', async ({ page }) => {
  await choose(page, 'Report');
  await submitReport(page, 'Spam');
  await expect(text(page, THANKS)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await choose(page, 'Report');
  await submitReport(page, 'Other');
  await expect(text(page, 'You have already reported this.')).toBeVisible();
});

test('a report needs a reason and a short enough note, and a failed send keeps both', async ({
  page,
  server,
}) => {
  await choose(page, 'Report');
  await field(page, NOTE).fill('あ'.repeat(501));
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a reason.',
    'Note can be up to 500 characters.',
  ]);

  const note = 'あ'.repeat(500);
  await field(page, NOTE).fill(note);
  await page.route('/reports', route => route.abort(), { times: 1 });
  await submitReport(page, 'Abuse or defamation');
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();

  await button(page, 'Submit').click();
  await expect(text(page, THANKS)).toBeVisible();
  const { items } = await (await createAdmin(server)).call('GET', '/admin/reports');
  expect(items).toMatchObject([{ count: 1, reports: [{ reason: 'abuse', note }] }]);
});

test('a 500-character note and Submit stay in reach above the keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await choose(page, 'Report');
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, NOTE).fill('あ'.repeat(500));

  // On a phone the keyboard shrinks the sheet's container in the same way.
  await page.setViewportSize({ width: 320, height: 308 });
  await expect(field(page, NOTE)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Submit')).toBeInViewport({ ratio: 1 });
});

test('back and a tap outside close a sheet, asking first if a note was typed', async ({ page }) => {
  await button(page, 'Post options').click();
  await expect(button(page, 'Block')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Delete')).toBeHidden();
  await page.mouse.click(200, 200);
  await expect(page.getByRole('dialog')).toBeHidden();

  await choose(page, 'Report');
  await field(page, NOTE).fill('Half a thought');
  await button(page, 'Close').click();
  await agree(page, 'Cancel');
  await expect(field(page, NOTE)).toHaveValue('Half a thought');

  await page.keyboard.press('Escape');
  await agree(page, 'Discard');
  await expect(dialog(page, 'Report this post')).toBeHidden();
  await expect(button(page, 'Post options')).toBeVisible();
});

test('dragging its handle down closes a sheet', async ({ page }) => {
  await button(page, 'Post options').click();
  await button(page, 'Close').hover();
  const { y } = await button(page, 'Close').boundingBox();
  await page.mouse.move(195, y - 14);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('three reports hide a post on open screens, until they are dismissed', async ({
  page,
  server,
  newUser,
  phoneOf,
}) => {
  const onHome = await phoneOf(await newUser('browser'));
  await expect(tiles(onHome)).toHaveCount(1);
  const authors = await phoneOf(author);
  await openPost(authors);

  await gangUpOn(server, post);
  await expect(text(page, GONE)).toBeVisible();
  await expect(tiles(onHome)).toHaveCount(0);
  await expect(text(authors, /^Under review\./)).toBeVisible();
  await expect(field(authors, 'Add a comment')).toBeHidden();
  await button(authors, 'Back').click();
  await expect(tiles(authors)).toHaveCount(0);
  await openTab(authors, 'My Page');
  await expect(text(authors, 'Under review')).toBeVisible();

  await decideFirst(await createAdmin(server), 'dismiss');
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
  await expect(tiles(onHome)).toHaveCount(1);
  await expect(text(authors, 'Under review')).toBeHidden();
});

test('a reported comment is hidden from others and marked for its author', async ({
  page,
  server,
  newUser,
  phoneOf,
}) => {
  const spammer = await newUser('spammer');
  const comment = await commentOn(spammer, post, 'Cheap watches');
  const spammers = await phoneOf(spammer);
  await openPost(spammers);

  await choose(page, 'Report', rows(page));
  await expect(dialog(page, 'Report this comment')).toBeVisible();
  await submitReport(page, 'Spam');
  await expect(text(page, THANKS)).toBeVisible();
  await expect(rows(page)).toHaveCount(1);

  await gangUpOn(server, comment);
  await expect(rows(page)).toHaveCount(0);
  await expect(text(page, '0 comments')).toBeVisible();
  await expect(rows(spammers)).toContainText(['Under review']);

  await decideFirst(await createAdmin(server), 'dismiss');
  await expect(rows(page)).toContainText(['Cheap watches']);
  await expect(text(page, '1 comment')).toBeVisible();
});
