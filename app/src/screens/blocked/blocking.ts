import type { BlockedUser, Comment, Person, Post } from '@kochi/domain';
import { blockUser, unblockUser } from '../../api/blocks';
import { dropFromLists } from '../../api/editCache';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { confirm } from '../../components/common/confirm';
import { toast } from '../../components/common/toast';
import { t } from '../../i18n';

/** Asks, blocks, and takes the person out of every grid and thread. Resolves true if it did. */
export async function block({ id, account_name: name }: Person): Promise<boolean> {
  const agreed = await confirm({
    title: t('blocks.blockTitle', { name }),
    message: t('blocks.blockMessage'),
    action: t('blocks.block'),
  });
  if (!agreed) return false;
  await blockUser(id);
  const isTheirs = ({ author }: Post | Comment): boolean => author.id === id;
  dropFromLists(queryKeys.postLists, isTheirs);
  dropFromLists(queryKeys.allComments, isTheirs);
  void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
  toast(t('blocks.blocked', { name }));
  return true;
}

export async function unblock({ id, account_name: name }: Person): Promise<void> {
  await unblockUser(id);
  dropFromLists<BlockedUser>(queryKeys.blocks, user => user.id === id);
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
  toast(t('blocks.unblocked', { name }));
}
