import type { Post } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { useDeletePost } from '../../../posts/useDeletePost';

export function DeletePostButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const deletePost = useDeletePost();
  return (
    <IconButton
      icon="trash-outline"
      size={18}
      color="inkMuted"
      label={t('myPage.deletePost', { place: post.place_name })}
      onPress={() => void deletePost(post.id)}
    />
  );
}
