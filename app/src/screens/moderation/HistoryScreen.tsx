import type { ModerationAction } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pagedQuery } from '../../api/paging';
import { queryKeys } from '../../api/queryKeys';
import { PagedList } from '../../components/common/PagedList';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import { useSettled } from '../../hooks/useSettled';
import { space } from '../../styles/theme';
import { HistoryCard } from './components/HistoryCard';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useInfiniteQuery({
    queryKey: queryKeys.moderationHistory,
    ...pagedQuery<ModerationAction>('/admin/actions'),
    gcTime: 0,
  });
  const ready = useSettled(history.data);
  return (
    <Screen title={t('moderation.history')}>
      <PagedList
        query={history}
        renderItem={({ item }) => <HistoryCard action={item} ready={ready} />}
        empty={<Placeholder icon="time-outline" text={t('moderation.historyEmpty')} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.lg, padding: space.gutter } });
