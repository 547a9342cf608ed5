import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { Placeholder } from '../../components/common/Placeholder';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { QueueCard } from './components/QueueCard';
import { useReportQueue } from './hooks/useReportQueue';
import { refreshModeration } from './utils/refresh';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const { query, count, ready, decide } = useReportQueue();
  return (
    <Screen title={t('moderation.title')}>
      <View style={styles.summary}>
        <Text variant="title" style={styles.count}>
          {count !== undefined && t('moderation.open', { count })}
        </Text>
        <Button
          kind="plain"
          icon="time-outline"
          label={t('moderation.history')}
          onPress={() => navigation.navigate('ModerationHistory')}
        />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => <QueueCard item={item} ready={ready} onDecide={decide} />}
        empty={<Placeholder icon="checkmark-done-outline" text={t('moderation.empty')} />}
        onRefresh={refreshModeration}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  count: { flex: 1 },
  list: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
