import { LIMITS, type Post } from '@kochi/domain';
import { type InfiniteData, infiniteQueryOptions } from '@tanstack/react-query';
import { editCache, keepFirstPage } from '../../../api/editCache';
import { type Cursor, fetchPage, pagedQuery } from '../../../api/paging';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { announceNewPosts, useFeedView } from '../../../posts/feedView';
import type { GridPage } from '../../../posts/PostGrid';
import { lacksPosts, refill, release } from './feedPages';

type Feed = InfiniteData<GridPage, Cursor>;

const PATH = '/posts';
/** Pages this close to the one in view are loaded and kept up to date. */
const NEAR_PAGES = 1;
/** Pages further than this from the one in view are released. The first one never is. */
const KEPT_PAGES = 4;

export const feedQuery = infiniteQueryOptions({
  ...pagedQuery<Post>(PATH),
  queryKey: queryKeys.feed,
  queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
});

export const cachedFeed = (): Feed | undefined => queryClient.getQueryData<Feed>(queryKeys.feed);

/** Starts the grid again from the newest posts, with one request. The grid must be at its top. */
export async function refreshFeed(): Promise<void> {
  keepFirstPage(queryKeys.feed);
  await queryClient.refetchQueries({ queryKey: queryKeys.feed, exact: true });
}

/** Releases the pages that are far from view, and loads again those that have come near. */
export function fitFeedToView(): void {
  const feed = cachedFeed();
  feed?.pageParams.forEach((cursor, index) => {
    const released = !!feed.pages[index]?.releasedIds;
    if (cursor === null) return;
    if (!released && distanceTo(index) > KEPT_PAGES) editPage(cursor, release);
    if (released && distanceTo(index) <= NEAR_PAGES) void reloadPage(cursor);
  });
}

/** A refetch asks for every page in turn. Those far from view cost no request, and nothing moves. */
async function loadPage(cursor: Cursor, signal: AbortSignal): Promise<GridPage> {
  if (cursor === null) return loadFirstPage(signal);
  const index = cachedFeed()?.pageParams.indexOf(cursor) ?? -1;
  const known = cachedFeed()?.pages[index];
  if (known && distanceTo(index) > NEAR_PAGES) return release(known);
  const fresh = await fetchPage<Post>(PATH, { cursor }, signal);
  return known ? refill(known, fresh) : fresh;
}

async function loadFirstPage(signal: AbortSignal): Promise<GridPage> {
  // While the user is further down, the page falls behind newer posts, so the read goes further.
  const limit = useFeedView.getState().atTop ? LIMITS.pageDefault : LIMITS.pageMax;
  if (!pinnedFirstPage()) useFeedView.setState({ hasNewPosts: false });
  const fresh = await fetchPage<Post>(PATH, { limit }, signal);
  const pinned = pinnedFirstPage();
  if (!pinned) return fresh;
  if (lacksPosts(pinned, fresh)) announceNewPosts();
  return refill(pinned, fresh);
}

/** The first page, if replacing it would move the grid or part it from the pages that follow. */
function pinnedFirstPage(): GridPage | undefined {
  const [first, second] = cachedFeed()?.pages ?? [];
  return second || !useFeedView.getState().atTop ? first : undefined;
}

/** The page is a query of its own for a moment, so that events reach it while it is on its way. */
async function reloadPage(cursor: string): Promise<void> {
  const queryKey = queryKeys.feedPage(cursor);
  await queryClient.prefetchInfiniteQuery({
    ...pagedQuery<Post>(PATH),
    queryKey,
    initialPageParam: cursor,
    gcTime: 0,
  });
  const fresh = queryClient.getQueryData<Feed>(queryKey)?.pages[0];
  if (fresh) editPage(cursor, page => (page.releasedIds ? refill(page, fresh) : page));
}

function editPage(cursor: Cursor, edit: (page: GridPage) => GridPage): void {
  editCache<Feed>(
    queryKeys.feed,
    ({ pages, pageParams }) => ({
      pages: pages.map((page, index) => (pageParams[index] === cursor ? edit(page) : page)),
      pageParams,
    }),
    { exact: true },
  );
}

function distanceTo(pageIndex: number): number {
  return Math.abs(pageIndex - useFeedView.getState().pageInView);
}
