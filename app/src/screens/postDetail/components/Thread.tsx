import type { Comment, Post } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/common/PagedList';
import { Text } from '../../../components/common/Text';
import { space } from '../../../styles/theme';
import type { Comments } from '../hooks/useComments';
import { useScrollToEnd } from '../hooks/useScrollToEnd';
import type { Subject } from '../subject';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';

interface Props {
  post: Post;
  comments: Comments;
  onRefresh: () => Promise<unknown>;
  onMenu: (subject: Subject) => void;
}

/** A post with its comments beneath it. */
export function Thread({ post, comments, onRefresh, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const { query, beyondPages, sentCount } = comments;
  const scrolling = useScrollToEnd<Comment>(sentCount);

  const row = (comment: Comment): ReactElement => (
    <CommentRow key={comment.id} comment={comment} onMenu={onMenu} />
  );
  return (
    <PagedList
      {...scrolling}
      query={query}
      ListHeaderComponent={<PostBody post={post} interactive />}
      renderItem={({ item }) => row(item)}
      tail={<View>{beyondPages.map(row)}</View>}
      empty={
        <Text color="inkMuted" style={styles.empty}>
          {t('comments.empty')}
        </Text>
      }
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: space.gutter },
  empty: { paddingTop: space.md },
});
