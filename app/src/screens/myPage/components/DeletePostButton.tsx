import type { Post } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { askToDeletePost } from '../../../posts/askToDeletePost';

export function DeletePostButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      size={18}
      color="inkMuted"
      label={t('myPage.deletePost', { place: post.place_name })}
      onPress={() => void askToDeletePost(post.id)}
    />
  );
}
