import { useNavigationState, useScrollToTop } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { keepFirstPage } from '../../api/editCache';
import { queryKeys } from '../../api/queryKeys';
import type { Cell } from '../../posts/PostGrid';
import { refreshMyPage } from './refreshMyPage';

/**
 * Each visit to the tab starts from a fresh first page, since another phone may have posted. The
 * further pages are let go on leaving it, or every reconnection would fetch them all again.
 */
export function useOwnGrid(): RefObject<FlatList<Cell> | null> {
  const grid = useRef<FlatList<Cell>>(null);
  // Not focus, which is also lost to a post that is opened from the grid.
  const left = useNavigationState(({ routes, index }) => routes[index]?.name === 'Home');
  useScrollToTop(grid);

  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
    if (left) keepFirstPage(queryKeys.ownPosts);
    else void refreshMyPage();
  }, [left]);

  return grid;
}
