import type { Page } from '@playwright/test';

/** Opens My Page on a post that has no author, which no tile can draw. */
export async function crashMyPage(page: Page) {
  const json = { items: [{ id: 'broken', author: null }], next_cursor: null };
  await page.route('/me/posts*', route => route.fulfill({ json }));
  await page.getByRole('tab').last().click();
}
