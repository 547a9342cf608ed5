import type { Page } from '@kochi/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { http } from './http';

export type Cursor = string | null;
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;
export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedQuery<Item> {
  queryFn: (context: { pageParam: Cursor; signal: AbortSignal }) => Promise<Page<Item>>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page<Item>) => Cursor;
}

export async function fetchPage<Item>(
  path: string,
  params: object,
  signal: AbortSignal,
): Promise<Page<Item>> {
  return (await http.get<Page<Item>>(path, { params, signal })).data;
}

/** The options with which `useInfiniteQuery` walks any list of the API. */
export function pagedQuery<Item>(path: string, params: object = {}): PagedQuery<Item> {
  return {
    queryFn: ({ pageParam: cursor, signal }) => fetchPage(path, { ...params, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
  };
}

/** Rewrites the items of every cached page. */
export function mapPages<Item>(
  data: Pages<Item> | undefined,
  rewrite: (items: Item[]) => Item[],
): Pages<Item> | undefined {
  return (
    data && { ...data, pages: data.pages.map(page => ({ ...page, items: rewrite(page.items) })) }
  );
}
