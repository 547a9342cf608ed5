import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

/** Fetches all that My Page shows again. The own posts' key covers the removed ones. */
export function refreshMyPage(): Promise<unknown> {
  const keys = [queryKeys.profile, queryKeys.ownPosts, queryKeys.reportSummary];
  return Promise.all(keys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}
