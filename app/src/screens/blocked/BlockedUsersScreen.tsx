import type { BlockedUser } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pagedQuery } from '../../api/paging';
import { queryKeys } from '../../api/queryKeys';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { PagedList } from '../../components/common/PagedList';
import { Placeholder } from '../../components/common/Placeholder';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useSettled } from '../../hooks/useSettled';
import { space } from '../../styles/theme';
import { timeAgo } from '../../utils/time';
import { unblock } from './blocking';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useInfiniteQuery({
    queryKey: queryKeys.blocks,
    ...pagedQuery<BlockedUser>('/me/blocks'),
  });
  const ready = useSettled(blocks.data);
  return (
    <Screen title={t('blocks.title')}>
      <PagedList
        query={blocks}
        renderItem={({ item }) => <BlockedRow user={item} ready={ready} />}
        empty={<Placeholder icon="ban-outline" text={t('blocks.empty')} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function BlockedRow({ user, ready }: { user: BlockedUser; ready: boolean }): ReactElement {
  const { t } = useTranslation();
  const undo = useAction(unblock);
  return (
    <Card style={styles.row}>
      <Avatar name={user.account_name} />
      <View style={styles.words}>
        <Text variant="title">{user.account_name}</Text>
        <Text variant="meta" color="inkMuted">
          {t('blocks.since', { time: timeAgo(user.blocked_at) })}
        </Text>
      </View>
      <Button
        kind="plain"
        label={t('blocks.unblock')}
        aria-label={t('blocks.unblockName', { name: user.account_name })}
        busy={undo.busy}
        disabled={!ready}
        onPress={() => undo.run(user)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.gutter },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  // Where large text leaves the name less room than this, the button moves below it.
  words: { flexGrow: 1, flexBasis: 120 },
});
