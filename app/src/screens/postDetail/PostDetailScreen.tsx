import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../auth/session';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { LoadFailure, Loading, Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import { SheetHost } from '../../components/layout/Sheet';
import type { ScreenProps } from '../../navigation/routes';
import { CommentForm } from './components/CommentForm';
import { ContentMenu } from './components/ContentMenu';
import { PostBody } from './components/PostBody';
import { Thread } from './components/Thread';
import { useComments } from './hooks/useComments';
import { usePost } from './hooks/usePost';
import { useSubjectActions } from './hooks/useSubjectActions';
import type { Subject } from './subject';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { postId } = route.params;
  const suspended = useProfile()?.suspended;
  const { data: post, error, refetch } = usePost(postId, !suspended);
  // A hidden or removed post takes no likes or comments, and a suspended user gives none.
  const interactive = post?.state === 'visible' && !suspended;
  const comments = useComments(postId, interactive);
  const actions = useSubjectActions(post, comments);
  const [subject, setSubject] = useState<Subject | null>(null);

  function content(): ReactElement {
    if (interactive) {
      return <Thread post={post} comments={comments} onRefresh={refetch} onMenu={setSubject} />;
    }
    if (post) return <PostBody post={post} />;
    if (post === undefined) {
      return error ? <LoadFailure error={error} onRetry={refetch} /> : <Loading />;
    }
    return (
      <Placeholder icon="eye-off-outline" text={t('post.gone')}>
        <Button kind="outlined" label={t('post.backToPhotos')} onPress={navigation.goBack} />
      </Placeholder>
    );
  }

  const menu = subject && (
    <ContentMenu subject={subject} actions={actions} onClose={() => setSubject(null)} />
  );
  const menuButton = post && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('post.menu')}
      onPress={() => setSubject({ type: 'post', id: post.id, author: post.author })}
    />
  );
  return (
    <SheetHost sheet={menu}>
      <Screen
        title={t('post.title')}
        action={menuButton}
        scroll={!interactive}
        footer={interactive && <CommentForm send={comments.send} />}
      >
        {content()}
      </Screen>
    </SheetHost>
  );
}
