import { nullIfGone } from '../api/ApiError';
import { deletePost } from '../api/posts';
import { confirm } from '../components/common/confirm';
import { toast } from '../components/common/toast';
import { t } from '../i18n';
import { errorText } from '../utils/errorText';
import { dropPost } from './postCache';

/** Asks, deletes one's own post, and says how it went. Resolves true once the post is gone. */
export async function askToDeletePost(postId: string): Promise<boolean> {
  const agreed = await confirm({
    title: t('post.deleteTitle'),
    message: t('post.deleteMessage'),
    action: t('common.delete'),
  });
  if (!agreed) return false;
  try {
    // An earlier try may have succeeded and lost its reply.
    await deletePost(postId).catch(nullIfGone);
  } catch (error) {
    toast(t('post.deleteFailed', { reason: errorText(error) }));
    return false;
  }
  dropPost(postId);
  toast(t('post.deleted'));
  return true;
}
