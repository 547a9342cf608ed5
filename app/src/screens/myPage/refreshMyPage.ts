import type { QueryKey } from '@tanstack/react-query';
import { keepFirstPage } from '../../api/editCache';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

/** Fetches all that My Page shows again. The own posts' key covers the removed ones. */
export function refreshMyPage(): Promise<unknown> {
  keepFirstPage(queryKeys.ownPosts);
  return refresh(queryKeys.profile, queryKeys.ownPosts, queryKeys.reportSummary);
}

/** The few small things that are worth asking for whenever the page comes into view. */
export function refreshNotices(): void {
  void refresh(queryKeys.removedPosts, queryKeys.reportSummary);
}

function refresh(...keys: QueryKey[]): Promise<unknown> {
  return Promise.all(
    keys.map(queryKey => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })),
  );
}
