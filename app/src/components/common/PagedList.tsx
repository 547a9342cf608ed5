import type { Page } from '@kochi/domain';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, RefreshControl, StyleSheet } from 'react-native';
import { ApiError } from '../../api/ApiError';
import type { PagedResult } from '../../api/paging';
import { tryToReconnect } from '../../connectivity/serverCheck';
import { useTheme } from '../../styles/theme';
import { Button } from './Button';
import { LoadFailure, Loading } from './Placeholder';

export interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'onRefresh'> {
  query: PagedResult<Item>;
  /** What a page puts in the list. By default, its items. Keep it stable. */
  itemsOf?: (page: Page<Item>) => Item[];
  /** Shown when the list has loaded and holds nothing. */
  empty: ReactElement;
  /** What pulling down does. By default it refetches. */
  onRefresh?: () => Promise<unknown>;
  /** Stands below the pages not yet loaded. They then load on request, so that it stays put. */
  tail?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

const OFFLINE = new ApiError('unreachable');

const ownItems = <Item,>(page: Page<Item>): Item[] => page.items;

/** A list from the API, with paging, pull to refresh, and its loading, failed and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  itemsOf = ownItems,
  empty,
  tail,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...rest
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);
  const items = useMemo(() => query.data?.pages.flatMap(itemsOf) ?? [], [query.data, itemsOf]);
  const failure = query.isPaused ? OFFLINE : query.error;

  async function refresh(): Promise<void> {
    tryToReconnect();
    setPulled(true);
    await onRefresh().finally(() => setPulled(false));
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function footer(): ReactElement | null {
    if (!query.data) {
      return failure ? <LoadFailure error={failure} onRetry={query.refetch} /> : <Loading />;
    }
    if (!query.hasNextPage) return items.length === 0 ? empty : null;
    if (failure) return <LoadFailure error={failure} onRetry={query.fetchNextPage} />;
    if (!tail) return <Loading />;
    return (
      <Button
        kind="plain"
        label={t('common.showMore')}
        busy={query.isFetching}
        onPress={loadMore}
      />
    );
  }

  // The list reports its end once per content size. A refetch in flight would swallow that report,
  // so the handler is withheld meanwhile.
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      {...rest}
      data={items}
      onEndReached={query.isFetching || tail ? undefined : loadMore}
      ListFooterComponent={
        <>
          {footer()}
          {tail}
        </>
      }
      ListFooterComponentStyle={items.length === 0 && styles.fill}
      contentContainerStyle={[styles.fill, contentContainerStyle]}
      refreshControl={
        <RefreshControl
          refreshing={pulled && !query.isPaused}
          onRefresh={() => void refresh()}
          tintColor={colors.accentInk}
          colors={[colors.accentInk]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
