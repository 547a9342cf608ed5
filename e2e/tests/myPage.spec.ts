import { button, field, logIn, openTab, text, tiles } from '../support/app';
import { expect, test } from '../support/fixtures';
import { tileOf } from '../support/grid';
import { logInWithoutSocket } from '../support/live';
import { postMany } from '../support/users';

const deleteButtons = page => button(page, /^Delete your photo of /);

async function openMyPage(page, user) {
  await logIn(page, user);
  await openTab(page, 'My Page');
}

async function newAdmin(server, newUser) {
  const admin = await newUser('moderator');
  server.admin('promote', admin.email);
  return admin;
}

async function remove(admin, post, reason) {
  const report = await admin.call('POST', '/reports', {
    target_type: 'post',
    target_id: post.id,
    reason,
  });
  await admin.call('POST', `/admin/reports/${report.id}/remove`);
}

test('acceptance check 11: a post deleted on My Page is gone from there and from Home', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await user.post();
  await logIn(page, user);
  await expect(tiles(page)).toHaveCount(1);
  await openTab(page, 'My Page');

  await deleteButtons(page).click();
  await button(page, 'Cancel').click();
  expect((await user.call('GET', '/me/posts')).items).toHaveLength(1);

  await deleteButtons(page).click();
  await button(page, 'Delete').click();
  await expect(text(page, "You haven't posted yet.")).toBeVisible();
  await openTab(page, 'Home');
  await expect(text(page, 'No photos yet — be the first in Kochi.')).toBeVisible();
  expect((await user.call('GET', '/posts')).items).toEqual([]);
});

test('a double tap on the bin does not also agree to the question', async ({ page, newUser }) => {
  const user = await newUser('visitor');
  await user.post();
  await openMyPage(page, user);

  // From inside the page, since the test runner could be slower than any finger.
  await page.evaluate(() => {
    new MutationObserver((_changes, observer) => {
      const agree = document.querySelector<HTMLElement>('[aria-label="Delete"]');
      if (!agree) return;
      observer.disconnect();
      agree.click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await deleteButtons(page).click();

  await expect(button(page, 'Delete')).toBeEnabled();
  expect((await user.call('GET', '/me/posts')).items).toHaveLength(1);
});

test('each visit asks for one page, and shows what another phone changed', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await postMany(user, 31);
  await logInWithoutSocket(page, user);
  await openTab(page, 'My Page');
  await expect(async () => {
    await tiles(page).last().scrollIntoViewIfNeeded();
    expect(await deleteButtons(page).count()).toBe(31);
  }).toPass();
  await openTab(page, 'Home');

  const newest = await user.post();
  await user.call('PATCH', '/me', { account_name: 'renamed' });
  const laterPages = [];
  await page.route('/me/posts?cursor=*', route => void laterPages.push(route));
  await openTab(page, 'My Page');

  await expect(text(page, 'renamed')).toBeInViewport();
  await expect(tileOf(page, newest)).toBeInViewport();
  expect(laterPages).toEqual([]);
});

test('own posts are paged, and start on the first screen under every row', async ({
  page,
  newUser,
}) => {
  const [user, other] = [await newUser('visitor'), await newUser('other')];
  await Promise.all([other.post(), ...Array.from({ length: 32 }, () => user.post())]);
  await openMyPage(page, user);

  await expect(button(page, 'Delete account')).toBeInViewport();
  await expect(tiles(page).first()).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Moderation/)).toHaveCount(0);
  await expect(async () => {
    await tiles(page).last().scrollIntoViewIfNeeded();
    expect(await deleteButtons(page).count()).toBe(32);
  }).toPass();
  await expect(button(page, /by other$/)).toHaveCount(0);
});

test('the account name changes everywhere, and a taken one is refused', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await Promise.all([user.post(), newUser('taken')]);
  await openMyPage(page, user);
  await button(page, 'Edit account name').click();
  await expect(field(page, 'Account name')).toHaveValue('visitor');

  await field(page, 'Account name').fill('ＴＡＫＥＮ');
  await button(page, 'Save').click();
  await expect(text(page, 'That account name is taken.')).toBeVisible();

  await field(page, 'Account name').fill('ラーメン');
  await button(page, 'Save').click();
  await expect(text(page, 'ラーメン')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /by ラーメン$/)).toBeVisible();
});

test('an author is told why a post was removed, and can delete it from the notice', async ({
  page,
  server,
  newUser,
}) => {
  const [user, admin] = [await newUser('visitor'), await newAdmin(server, newUser)];
  const post = await user.post();
  await openMyPage(page, user);
  await expect(tiles(page)).toHaveCount(1);

  await remove(admin, post, 'spam');

  const notice = page.getByRole('status').filter({ hasText: /was removed .* Reason: Spam/ });
  await expect(button(page, /^Photo of .*, Removed$/)).toContainText('Removed');
  await notice.getByRole('button').click();
  await button(page, 'Delete').click();
  await expect(text(page, "You haven't posted yet.")).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('an admin’s row counts the open reports', async ({ page, server, newUser }) => {
  const [user, admin] = [await newUser('visitor'), await newAdmin(server, newUser)];
  const { id } = await user.post();
  await openMyPage(page, admin);
  await expect(button(page, 'Moderation')).toBeVisible();

  await openTab(page, 'Home');
  await admin.call('POST', '/reports', { target_type: 'post', target_id: id, reason: 'spam' });
  await openTab(page, 'My Page');
  await expect(button(page, 'Moderation, 1 open')).toBeVisible();
});

test('a suspended user is told so and keeps only their own things, until reinstated', async ({
  page,
  server,
  newUser,
}) => {
  const [user, admin] = [await newUser('visitor'), await newAdmin(server, newUser)];
  await Promise.all([user.post({ caption: 'Mine' }), user.post({ caption: 'Mine' })]);
  await page.clock.install();
  await logIn(page, user);
  await expect(tiles(page)).toHaveCount(2);

  await admin.call('PUT', `/admin/users/${user.id}/suspension`);

  const notice = button(page, /^Your account is suspended/);
  await expect(notice).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(button(page, /Open camera|Edit account name|Blocked users/)).toHaveCount(0);
  await expect(button(page, /^(Log out|Delete account|Terms and contact)$/)).toHaveCount(3);

  await tiles(page).first().click();
  await expect(text(page, 'Mine')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await button(page, 'Back').click();
  await deleteButtons(page).first().click();
  await button(page, 'Delete').click();
  await expect(tiles(page)).toHaveCount(1);

  await page.reload();
  await notice.click();
  await expect(text(page, 'Operator')).toBeVisible();

  await admin.call('DELETE', `/admin/users/${user.id}/suspension`);
  await page.clock.fastForward('01:05');
  await expect(button(page, 'Open camera')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
});
