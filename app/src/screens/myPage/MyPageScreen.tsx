import type { Post } from '@kochi/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pagedQuery } from '../../api/paging';
import { queryKeys } from '../../api/queryKeys';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import { PostGrid } from '../../posts/PostGrid';
import { DeletePostButton } from './components/DeletePostButton';
import { PageTop } from './components/PageTop';
import { refreshMyPage, refreshNotices } from './refreshMyPage';
import { useOwnGrid } from './useOwnGrid';

const renderDelete = (post: Post): ReactElement => <DeletePostButton post={post} />;

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation();
  const posts = useInfiniteQuery({
    queryKey: queryKeys.ownPosts,
    ...pagedQuery<Post>('/me/posts'),
  });
  const grid = useOwnGrid();
  useFocusEffect(refreshNotices);

  return (
    <Screen title={t('common.myPage')} tab>
      <PostGrid
        ref={grid}
        query={posts}
        onRefresh={refreshMyPage}
        ListHeaderComponent={PageTop}
        renderAction={renderDelete}
        empty={<Placeholder icon="images-outline" text={t('myPage.empty')} />}
      />
    </Screen>
  );
}
