import type { Post } from '@kochi/domain';
import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../../components/common/confirm';
import { toast } from '../../../components/common/toast';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { askToDeletePost } from '../../../posts/askToDeletePost';
import { block } from '../../blocked/blocking';
import type { Subject } from '../subject';
import type { Comments } from './useComments';

export interface SubjectActions {
  remove: (subject: Subject) => void;
  blockAuthor: (subject: Subject) => void;
}

/** What the menu does besides reporting. The screen closes if its post goes with the action. */
export function useSubjectActions(
  post: Post | null | undefined,
  comments: Comments,
): SubjectActions {
  const navigation = useNavigation();

  function leave(): void {
    // The user may have gone elsewhere while the server answered.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function deleteComment(commentId: string): Promise<void> {
    const agreed = await confirm({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    await comments.remove(commentId);
    toast(t('comments.deleted'));
  }

  const remove = useAction(async ({ type, id }: Subject) => {
    if (type === 'comment') await deleteComment(id);
    else if (await askToDeletePost(id)) leave();
  });

  const blockAuthor = useAction(async ({ author }: Subject) => {
    if ((await block(author)) && author.id === post?.author.id) leave();
  });

  return { remove: remove.run, blockAuthor: blockAuthor.run };
}
