import type { ReportReason, TargetType } from '@kochi/domain';
import type { Tx } from '../db/database';
import { announce, changeCommentCount, lockPost, type PostState } from '../posts/counts';
import { isVisible, type Standing } from './standing';

export interface Target {
  target_type: TargetType;
  target_id: string;
}

/** A post or a comment, under the lock of its post. */
export interface Item extends Target, Standing {
  author_id: string;
  post: PostState;
}

export const TABLE = { post: 'posts', comment: 'comments' } as const;

export async function lockItem(tx: Tx, target: Target): Promise<Item | undefined> {
  const { target_type, target_id } = target;
  const findComment = (): Promise<
    (Standing & { post_id: string; author_id: string }) | undefined
  > =>
    tx.db
      .selectFrom('comments')
      .select(['post_id', 'author_id', 'status', 'open_reports'])
      .where('id', '=', target_id)
      .executeTakeFirst();

  const postId = target_type === 'post' ? target_id : (await findComment())?.post_id;
  const post = postId && (await lockPost(tx, postId));
  if (!post) return undefined;
  // The comment may have changed while this write waited for the lock.
  const row = target_type === 'post' ? post : await findComment();
  if (!row) return undefined;
  const { author_id, status, open_reports } = row;
  return { target_type, target_id, author_id, status, open_reports, post };
}

/** Changes an item's standing. If that hides it or brings it back, counts and screens follow. */
export async function changeStanding(
  tx: Tx,
  item: Item,
  changes: Partial<Standing> & { removal_reason?: ReportReason | null },
): Promise<void> {
  await tx.db
    .updateTable(TABLE[item.target_type])
    .set(changes)
    .where('id', '=', item.target_id)
    .execute();
  const visible = isVisible({ ...item, ...changes });
  if (visible !== isVisible(item)) await announceChange(tx, item, visible ? 'restored' : 'removed');
}

/** Tells of an item that has just left view or come back, and keeps its post's count right. */
export async function announceChange(
  tx: Tx,
  item: Item,
  change: 'removed' | 'restored',
): Promise<void> {
  if (item.target_type === 'post') return announce(tx, `post.${change}`, item.post);
  const post = await changeCommentCount(tx, item.post.id, change === 'removed' ? -1 : 1);
  announce(tx, `comment.${change}`, post, item.target_id);
}
