import { expect, type Page } from '@playwright/test';
import { button } from './app';
import { shoot } from './camera';
import type { Server } from './server';
import type { User } from './users';

export const waitingBanner = (page: Page) => button(page, /^\d+ photos? waiting/);

/** With the network cut: shoots and posts, which ends on Home. */
export async function queuePhoto(page: Page, point?: Parameters<typeof shoot>[1]) {
  await shoot(page, point);
  await button(page, 'Post').click();
  await expect(waitingBanner(page)).toBeVisible();
}

export const postsOf = async (user: User) => (await user.call('GET', '/me/posts')).items;

export async function imageOf(server: Server, post: { image_url: string }) {
  return Buffer.from(await (await fetch(new URL(post.image_url, server.url))).arrayBuffer());
}

/** The names of the files that the queue holds. */
export function keptFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('kochi-waiting-photos');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );
}
