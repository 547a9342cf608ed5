import { button, logIn, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { logInWithoutSocket } from '../support/live';
import {
  agree,
  commentOn,
  createAdmin,
  decideFirst,
  gangUpOn,
  openModeration,
  report,
  rows,
} from '../support/social';

const ALL_CLEAR = 'No open reports. All clear.';

let admin, author, reader, post;

test.beforeEach(async ({ server, newUser }) => {
  admin = await createAdmin(server);
  [author, reader] = [await newUser('author'), await newUser('reader')];
  post = await author.post({ caption: 'The castle at dusk' });
});

async function review(page, enter = logIn) {
  await enter(page, admin);
  await openModeration(page);
}

async function reportComments(count) {
  for (let n = 1; n <= count; n++) await report(reader, await commentOn(author, post, `Ad ${n}.`));
}

const loadedImage = (card, file) =>
  expect.poll(() => card.locator(`img[src*="${file}"]`).evaluateAll(all => all[0]?.naturalWidth));

test('acceptance check 10: a removed post vanishes from all feeds', async ({ page, phoneOf }) => {
  await report(reader, post);
  const [readers, authors] = [await phoneOf(reader), await phoneOf(author)];
  for (const phone of [readers, authors]) await expect(tiles(phone)).toHaveCount(1);

  // The admin's own grid follows even without live events.
  await review(page, logInWithoutSocket);
  await expect(text(page, '1 item to review')).toBeVisible();
  await button(page, 'Remove content').click();
  await expect(text(page, ALL_CLEAR)).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Home');
  for (const phone of [page, readers, authors]) {
    await expect(text(phone, /^No photos yet/)).toBeVisible();
  }
});

test('only admins have Moderation, and a demoted one loses it', async ({
  page,
  server,
  phoneOf,
}) => {
  await report(reader, post);
  const readers = await phoneOf(reader);
  await openTab(readers, 'My Page');
  await expect(button(readers, 'Blocked users')).toBeVisible();
  await expect(button(readers, /^Moderation/)).toBeHidden();

  await review(page, logInWithoutSocket);
  await expect(rows(page)).toHaveCount(1);
  server.admin('demote', admin.email);
  await button(page, 'Remove content').click();
  await expect(button(page, 'Blocked users')).toBeVisible();
  await expect(button(page, /^Moderation/)).toBeHidden();
  expect((await reader.call('GET', '/posts')).items).toHaveLength(1);
});

test('cards show what is needed to judge, hidden items first', async ({ page, server }) => {
  await report(reader, await commentOn(author, post, 'Removed earlier'));
  await decideFirst(admin, 'remove');
  await report(reader, await commentOn(author, post, 'Dismissed earlier'));
  await decideFirst(admin, 'dismiss');
  const rude = await commentOn(author, post, 'You are all fools');
  await report(reader, rude, { reason: 'abuse', note: 'He means me' });
  await gangUpOn(server, post);
  await review(page);

  const [hidden, shown] = [rows(page).first(), rows(page).last()];
  for (const fact of [
    'Hidden',
    /3 reports · first .* ago/,
    'The castle at dusk',
    '1 earlier removal',
    'Spam × 3',
    '3 of these 3 reports came from accounts under 7 days old.',
    /gang1 · SpamJoined .* ago · 0 dismissed reports/,
  ]) {
    await expect(hidden).toContainText(fact);
  }
  for (const fact of [
    'Still visible',
    'You are all fools',
    'On a post by author',
    'Abuse or defamation × 1',
    'He means me',
    '1 dismissed report',
  ]) {
    await expect(shown).toContainText(fact);
  }

  await hidden.getByRole('button', { name: 'View the photo large' }).click();
  await loadedImage(hidden, 'full.jpg').toBe(1080);
});

test('an image address that has stopped working is renewed', async ({ page, server }) => {
  await report(reader, post);
  await review(page);
  await loadedImage(rows(page), 'thumb.jpg').toBeGreaterThan(0);

  // Hiding ends the address that the list holds, as its expiry would.
  await gangUpOn(server, post);
  await button(page, 'View the photo large').click();
  await loadedImage(rows(page), 'full.jpg?pass=').toBe(1080);
});

test('Remove on a post that its author has deleted says "already gone"', async ({ page }) => {
  await report(reader, post);
  await review(page);
  await loadedImage(rows(page), 'thumb.jpg').toBeGreaterThan(0);
  await author.call('DELETE', `/posts/${post.id}`);

  await button(page, 'Remove content').click();
  await expect(text(page, /already gone/)).toBeVisible();
  await expect(text(page, ALL_CLEAR)).toBeVisible();
  await button(page, 'History').click();
  await expect(rows(page)).toContainText(['Deleted by its author']);
});

test('the second of two admins gets "already handled"', async ({ page, server, phoneOf }) => {
  await report(reader, post);
  await review(page);
  const second = await phoneOf(await createAdmin(server, 'second'));
  await openModeration(second);
  await loadedImage(rows(second), 'thumb.jpg').toBeGreaterThan(0);

  await button(page, 'Dismiss').click();
  await expect(text(page, ALL_CLEAR)).toBeVisible();
  await button(second, 'Remove content').click();
  await expect(text(second, /already handled/)).toBeVisible();
  await expect(text(second, ALL_CLEAR)).toBeVisible();
  expect((await reader.call('GET', '/posts')).items).toHaveLength(1);
});

test('a failed verdict keeps its card', async ({ page }) => {
  await report(reader, post);
  await review(page);
  await page.route('/admin/reports/*/remove', route => route.abort(), { times: 1 });
  await button(page, 'Remove content').click();
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();

  await button(page, 'Remove content').click();
  await expect(text(page, ALL_CLEAR)).toBeVisible();
});

test('a second tap does not judge the card that slides under the finger', async ({ page }) => {
  await reportComments(2);
  await review(page);
  await expect(rows(page)).toHaveCount(2);

  // From inside the page, since the test runner could be slower than any finger.
  const secondTap = page.evaluate(
    () =>
      new Promise(resolve => {
        const observer = new MutationObserver(() => {
          if (document.body.innerText.includes('Ad 1.')) return;
          observer.disconnect();
          const remove = document.querySelector('[aria-label="Remove content"]') as HTMLElement;
          remove.click();
          resolve(remove.ariaDisabled);
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
  );
  await button(page, 'Remove content').first().click();
  expect(await secondTap).toBe('true');

  await expect(button(page, 'Remove content')).toBeEnabled();
  expect(await admin.call('GET', '/admin/summary')).toMatchObject({ open_count: 1 });
});

test('a queue of 200 is cleared at one tap each', async ({ page }) => {
  test.slow();
  await reportComments(200);
  await page.clock.install();
  await review(page);
  await expect(text(page, '200 items to review')).toBeVisible();

  for (let n = 1; n <= 200; n++) {
    const card = rows(page).filter({ hasText: `Ad ${n}.` });
    await card.getByRole('button', { name: n % 2 ? 'Remove content' : 'Dismiss' }).click();
    await card.waitFor({ state: 'detached' });
    await page.clock.fastForward(500);
  }
  await expect(text(page, ALL_CLEAR)).toBeVisible();
  expect((await reader.call('GET', `/posts/${post.id}`)).comment_count).toBe(100);
});

test('History undoes a removal, once', async ({ page, phoneOf }) => {
  await report(reader, post);
  await decideFirst(admin, 'remove');
  const readers = await phoneOf(reader);
  await expect(text(readers, /^No photos yet/)).toBeVisible();
  await review(page);
  await button(page, 'History').click();
  await expect(rows(page)).toHaveText([/Content removedBy admin.*The castle at dusk.*Spam/]);

  await button(page, 'Undo removal').click();
  await expect(rows(page)).toContainText(['Removal undone', 'Content removed']);
  await expect(button(page, 'Undo removal')).toBeHidden();
  await expect(tiles(readers)).toHaveCount(1);
});

test('an author is suspended after a question, and reinstated from History', async ({ page }) => {
  const isSuspended = async () => (await author.call('GET', '/me')).suspended;
  await report(reader, post);
  await review(page);
  await button(page, 'Suspend author').click();
  await agree(page, 'Cancel');
  expect(await isSuspended()).toBe(false);

  await button(page, 'Suspend author').click();
  await agree(page, 'Suspend');
  await expect(button(page, 'Reinstate author')).toBeVisible();
  expect(await isSuspended()).toBe(true);

  await button(page, 'History').click();
  await expect(rows(page)).toContainText(['Account suspended']);
  await button(page, 'Reinstate author').click();
  await expect(rows(page)).toContainText(['Account reinstated', 'Account suspended']);
  expect(await isSuspended()).toBe(false);
});

test('a report that comes in while the queue is all clear gets its card', async ({ page }) => {
  await page.clock.install();
  await review(page);
  await expect(text(page, ALL_CLEAR)).toBeVisible();

  await report(reader, post);
  await page.clock.fastForward('01:00');
  await expect(text(page, '1 item to review')).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
});
