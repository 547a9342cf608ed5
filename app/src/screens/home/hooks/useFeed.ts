import type { Post } from '@kochi/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PagedResult } from '../../../api/paging';
import { useFeedView } from '../../../posts/feedView';
import { REFETCH_GAP_MS } from '../../../realtime/refetchSoon';
import { feedQuery, fitFeedToView, refreshFeed } from '../utils/feed';
import { keepFeedStored, restoreFeed } from '../utils/storedFeed';

type FeedResult = PagedResult<Post>;

/** Home's posts: stored for the next launch, bounded in memory, and refreshed when there is news. */
export function useFeed(): FeedResult {
  const feed = useInfiniteQuery(feedQuery);
  const pageInView = useFeedView(view => view.pageInView);

  useEffect(() => void restoreFeed(), []);
  useEffect(keepFeedStored, []);
  useEffect(fitFeedToView, [feed.data, pageInView]);
  useNewPostsAtTop(feed);
  return feed;
}

function useNewPostsAtTop({ fetchStatus, dataUpdatedAt, errorUpdatedAt }: FeedResult): void {
  const focused = useIsFocused();
  const due = useFeedView(view => view.hasNewPosts && view.atTop);
  const lastFetch = Math.max(dataUpdatedAt, errorUpdatedAt);

  useEffect(() => {
    if (!due || !focused || fetchStatus !== 'idle') return undefined;
    const wait = Math.min(REFETCH_GAP_MS, lastFetch + REFETCH_GAP_MS - Date.now());
    const timer = setTimeout(refreshFeed, wait);
    return () => clearTimeout(timer);
  }, [due, focused, fetchStatus, lastFetch]);
}
