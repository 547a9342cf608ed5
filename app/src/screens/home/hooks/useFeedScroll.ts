import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useFeedView } from '../../../posts/feedView';
import type { Cell } from '../../../posts/PostGrid';
import { cachedFeed } from '../utils/feed';
import { pageOfTile } from '../utils/feedPages';

/** A grid that has come to rest this close to its top counts as being there. */
const TOP_MARGIN = 4;

const viewReports = {
  scrollEventThrottle: 50,
  onScroll: ({ nativeEvent }) =>
    useFeedView.setState({ atTop: nativeEvent.contentOffset.y <= TOP_MARGIN }),
  onViewableItemsChanged: ({ viewableItems: [first] }) => {
    if (first?.index == null) return;
    useFeedView.setState({ pageInView: pageOfTile(cachedFeed()?.pages ?? [], first.index) });
  },
} satisfies Partial<FlatListProps<Cell>>;

interface FeedScroll {
  gridProps: typeof viewReports & { ref: RefObject<FlatList<Cell> | null> };
  goToTop: () => void;
}

/** Follows where in the grid the user is. */
export function useFeedScroll(): FeedScroll {
  const ref = useRef<FlatList<Cell>>(null);
  const goToTop = useCallback(() => {
    // An animation would pass over every released page, and load each.
    ref.current?.scrollToOffset({ offset: 0, animated: false });
    useFeedView.setState({ atTop: true, pageInView: 0 });
  }, []);
  // The store outlives the grid, and a new grid starts at its top.
  useEffect(goToTop, [goToTop]);
  return { gridProps: { ...viewReports, ref }, goToTop };
}
