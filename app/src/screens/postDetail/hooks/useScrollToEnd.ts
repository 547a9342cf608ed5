import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

interface ListProps<Item> {
  ref: RefObject<FlatList<Item> | null>;
  onContentSizeChange: (width: number, height: number) => void;
}

const FOLLOW_MS = 1500;

/**
 * Takes a list to its very end, footer included, each time `count` rises. Rows are measured only
 * as they come into view, so it follows the end for a moment while the list grows.
 */
export function useScrollToEnd<Item>(count: number): ListProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const state = useRef({ count, height: 0, followUntil: 0 }).current;

  useEffect(() => {
    if (count > state.count) {
      state.followUntil = Date.now() + FOLLOW_MS;
      ref.current?.scrollToOffset({ offset: state.height, animated: false });
    }
    state.count = count;
  }, [count, state]);

  function onContentSizeChange(_width: number, height: number): void {
    state.height = height;
    if (Date.now() < state.followUntil) {
      ref.current?.scrollToOffset({ offset: height, animated: false });
    }
  }

  return { ref, onContentSizeChange };
}
