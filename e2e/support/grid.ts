import type { Page } from '@playwright/test';
import { tiles } from './app';

interface Posted {
  thumbnail_url: string;
}

export const tileOf = (page: Page, post: Posted) =>
  tiles(page).filter({ has: page.locator(`img[src$="${post.thumbnail_url}"]`) });

/** Scrolls the grid by some points, and tells where it then stands. */
export function scrollGrid(page: Page, by: number) {
  return page.evaluate(points => {
    let list = document.querySelector('[aria-label^="Photo of"]')!;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    list.scrollTop += points;
    return { top: list.scrollTop, height: list.scrollHeight };
  }, by);
}
