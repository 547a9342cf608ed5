import type { Post } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pagedQuery } from '../../../api/paging';
import { queryKeys } from '../../../api/queryKeys';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { corner, space, themedStyles } from '../../../styles/theme';
import { DeletePostButton } from './DeletePostButton';

/** Few enough that the notices never bury the page. */
const PAGE_SIZE = 2;

/** Tells an author of each removed post, however far down their grid it lies. */
export function RemovalNotices(): ReactElement {
  const { t } = useTranslation();
  const removed = useInfiniteQuery({
    queryKey: queryKeys.removedPosts,
    ...pagedQuery<Post>('/me/posts', { state: 'removed', limit: PAGE_SIZE }),
  });
  const posts = removed.data?.pages.flatMap(page => page.items) ?? [];
  return (
    <>
      {posts.map(post => (
        <Notice key={post.id} post={post} />
      ))}
      {removed.hasNextPage && (
        <Button
          kind="plain"
          label={t('myPage.moreRemoved')}
          busy={removed.isFetchingNextPage}
          onPress={() => void removed.fetchNextPage()}
        />
      )}
    </>
  );
}

function Notice({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = t(`common.reason_${post.removal_reason ?? 'other'}`);
  return (
    <View role="status" style={styles.notice}>
      <Text variant="label" color="danger" style={styles.words}>
        {t('myPage.removedNotice', { place: post.place_name, reason })}
      </Text>
      <DeletePostButton post={post} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    backgroundColor: colors.dangerWash,
  },
  words: { flex: 1 },
}));
