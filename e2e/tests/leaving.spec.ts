import type { Page } from '@playwright/test';
import { button, field, logIn, openTab, submitLogIn, text, tiles } from '../support/app';
import { shoot } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { cutNetwork, restoreNetwork } from '../support/network';
import { keptFiles } from '../support/queue';

const DELETED = 'Your account has been deleted.';

/** All that the phone holds, as text: its storage, its files' names and its keychain. */
async function storedOnPhone(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}

/** Ends on My Page, with one photo that could not be uploaded. */
async function leavePhotoWaiting(page: Page) {
  await page.route('/media', route => route.abort());
  await shoot(page);
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await expect(button(page, /^1 photo waiting/)).toBeVisible();
  await openTab(page, 'My Page');
}

async function confirmDeletion(page: Page, typed = 'DELETE') {
  await field(page, 'Type DELETE to confirm').fill(typed);
  await button(page, 'Delete account').click();
}

async function expectNothingLeftOf(page: Page, user) {
  await expect(button(page, 'Log in')).toBeVisible();
  await expect.poll(() => keptFiles(page)).toEqual([]);
  await expect.poll(() => storedOnPhone(page)).not.toMatch(new RegExp(`${user.id}|kochi.session`));
}

test('acceptance check 12: a deleted account is logged out and cannot log in', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await user.post();
  await logIn(page, user);
  await leavePhotoWaiting(page);
  await button(page, 'Delete account').click();

  await confirmDeletion(page, 'yes');
  await expect(text(page, 'Type the word shown above to confirm.')).toBeVisible();
  await confirmDeletion(page, ' ｄｅｌｅｔｅ　');

  await expect(text(page, DELETED)).toBeVisible();
  await expectNothingLeftOf(page, user);
  await submitLogIn(page, user.email);
  await expect(text(page, 'The e-mail address or password is wrong.')).toBeVisible();
});

for (const fate of ['late', 'lost']) {
  test(`the phone is erased when the session ends first and the reply is ${fate}`, async ({
    page,
    newUser,
  }) => {
    const user = await newUser('visitor');
    await logIn(page, user);
    await leavePhotoWaiting(page);
    await page.route('/me', async route => {
      if (route.request().method() !== 'DELETE') return route.fallback();
      const response = await route.fetch();
      await expect(button(page, 'Log in')).toBeVisible();
      await (fate === 'late' ? route.fulfill({ response }) : route.abort());
    });

    await button(page, 'Delete account').click();
    await confirmDeletion(page);

    await expect(text(page, DELETED)).toBeVisible();
    await expectNothingLeftOf(page, user);
  });
}

test('an unanswered deletion erases the phone only once the server ends the session', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await logIn(page, user);
  await leavePhotoWaiting(page);
  await button(page, 'Delete account').click();
  await cutNetwork(page);

  await confirmDeletion(page);
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();
  expect(await keptFiles(page)).toHaveLength(1);

  await user.call('DELETE', '/me');
  await restoreNetwork(page);
  await expectNothingLeftOf(page, user);
});

test('logging out revokes the token and clears the cache', async ({ page, server, newUser }) => {
  const [user, other] = [await newUser('visitor'), await newUser('other')];
  const post = await other.post();
  await logIn(page, user);
  await expect(tiles(page)).toHaveCount(1);
  await expect.poll(() => storedOnPhone(page)).toContain(post.id);
  const token = await page.evaluate(() => localStorage.getItem('kochi.session'));

  await openTab(page, 'My Page');
  await button(page, 'Log out').click();

  await expectNothingLeftOf(page, user);
  await expect.poll(() => storedOnPhone(page)).not.toContain(post.id);
  const headers = { authorization: `Bearer ${token}` };
  await expect.poll(async () => (await fetch(`${server.url}/me`, { headers })).status).toBe(401);
});

test('logging out offline warns of a waiting photo, which is posted after the next log-in', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await logIn(page, user);
  await leavePhotoWaiting(page);
  await cutNetwork(page);

  await button(page, 'Log out').click();
  await expect(text(page, /^1 photo has not been posted yet/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Log out' }).click();
  await expect(button(page, 'Log in')).toBeVisible();

  await page.unroute('/media');
  await restoreNetwork(page);
  await submitLogIn(page, user.email);
  await expect(tiles(page)).toHaveCount(1);
});
