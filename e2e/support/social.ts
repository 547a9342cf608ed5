import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, openTab, tiles } from './app';
import type { Server } from './server';
import { createUser, type User } from './users';

export const GONE = 'This post is no longer available.';
export const THANKS = 'Thanks — our team will review.';

/** The comments on Post Detail, or the cards of Moderation and its History. */
export const rows = (page: Page) => page.getByRole('article');

export const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name });

export async function openPost(page: Page, position = 0) {
  await tiles(page).nth(position).click();
  await expect(button(page, 'Post options')).toBeVisible();
}

/** Chooses from the menu of a comment, or else of the post. */
export async function choose(page: Page, entry: string, comment?: Locator) {
  await (comment?.getByRole('button') ?? button(page, 'Post options')).click();
  await button(page, entry).click();
}

export const agree = (page: Page, action: string) =>
  dialog(page, /\?$/).getByRole('button', { name: action, exact: true }).click();

export async function submitReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await button(page, 'Submit').click();
}

export async function sendComment(page: Page, body: string) {
  await field(page, 'Add a comment').fill(body);
  await button(page, 'Send').click();
}

export async function openModeration(page: Page) {
  await openTab(page, 'My Page');
  await button(page, /^Moderation/).click();
}

export async function createAdmin(server: Server, name = 'admin') {
  const admin = await createUser(server, name);
  server.admin('promote', admin.email);
  return admin;
}

export const commentOn = (user: User, post: { id: string }, body: string) =>
  user.call('POST', `/posts/${post.id}/comments`, { body });

export const report = (user: User, item: { id: string }, fields: object = {}) =>
  user.call('POST', '/reports', {
    target_type: 'post_id' in item ? 'comment' : 'post',
    target_id: item.id,
    reason: 'spam',
    ...fields,
  });

/** Three new accounts report the item, which hides it. */
export async function gangUpOn(server: Server, item: { id: string }) {
  for (const name of ['gang1', 'gang2', 'gang3'])
    await report(await createUser(server, name), item);
}

/** Decides the item at the head of the queue, as another admin's phone would. */
export async function decideFirst(admin: User, verdict: 'remove' | 'dismiss') {
  const { items } = await admin.call('GET', '/admin/reports');
  return admin.call('POST', `/admin/reports/${items[0].id}/${verdict}`);
}
