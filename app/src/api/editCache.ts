import { onlineManager, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';
import { mapPages, type Pages } from './paging';
import { queryClient } from './queryClient';

/**
 * Edits the data of every query under a key, without making it look freshly fetched. A fetch under
 * way may bring back what was there before, so its result is edited too: `edit` must be repeatable.
 */
export function editCache<Data>(
  queryKey: QueryKey,
  edit: (data: Data) => Data | undefined,
  { exact = false } = {},
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, exact })) {
    const apply = (): void => {
      const before = query.state.data as Data | undefined;
      if (before === undefined) return;
      const data = replaceEqualDeep(before, edit(before));
      if (data !== before) query.setState({ data });
    };
    apply();
    query.promise?.then(apply, apply);
  }
}

/** Takes the matching items out of every cached list under a key. */
export function dropFromLists<Item>(lists: QueryKey, matches: (item: Item) => boolean): void {
  editCache<Pages<Item>>(lists, data => mapPages(data, items => items.filter(it => !matches(it))));
}

/** Makes a list's next refetch one request, however far it was read. Offline, it is kept whole. */
export function keepFirstPage(list: QueryKey): void {
  if (!onlineManager.isOnline()) return;
  queryClient.setQueryData<Pages<unknown>>(
    list,
    data => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
  );
}
