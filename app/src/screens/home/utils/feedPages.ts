import type { Page, Post } from '@kochi/domain';
import type { GridPage } from '../../../posts/PostGrid';

const idsOf = (page: GridPage): string[] => page.releasedIds ?? page.items.map(post => post.id);

/** Lets go of a page's posts but keeps their places, so that the grid keeps its height. */
export function release(page: GridPage): GridPage {
  return { items: [], releasedIds: idsOf(page), next_cursor: page.next_cursor };
}

/** Brings a page up to date from a fresh read of it. Posts may leave, but none enters. */
export function refill(page: GridPage, fresh: Page<Post>): GridPage {
  const ids = new Set(idsOf(page));
  // So many newer posts may have come that the read ended before this page does.
  const readUntil = (fresh.next_cursor && fresh.items.at(-1)?.created_at) ?? '';
  return {
    items: [
      ...fresh.items.filter(post => ids.delete(post.id)),
      ...page.items.filter(post => ids.has(post.id) && post.created_at < readUntil),
    ],
    next_cursor: page.next_cursor,
  };
}

/** Whether a fresh read has posts that belong on or before the page, and are not on it. */
export function lacksPosts(page: GridPage, fresh: Page<Post>): boolean {
  const ids = new Set(idsOf(page));
  const oldest = page.items.at(-1)?.created_at ?? '';
  return fresh.items.some(post => !ids.has(post.id) && post.created_at > oldest);
}

/** The number of the page that holds the grid's nth tile. */
export function pageOfTile(pages: GridPage[], tile: number): number {
  let tiles = 0;
  const index = pages.findIndex(page => (tiles += idsOf(page).length) > tile);
  return Math.max(index, 0);
}
