import type { Post } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pagedQuery } from '../../api/paging';
import { queryKeys } from '../../api/queryKeys';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import { PostGrid } from '../../posts/PostGrid';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const feed = useInfiniteQuery({ queryKey: queryKeys.feed, ...pagedQuery<Post>('/posts') });
  return (
    <Screen title={t('common.appName')} tab>
      <PostGrid query={feed} empty={<Placeholder icon="camera-outline" text={t('home.empty')} />} />
    </Screen>
  );
}
