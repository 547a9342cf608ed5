import type { LikeReply } from '@kochi/domain';
import { refuseIfBlocked } from '../blocks/queries';
import type { Tx } from '../db/database';
import {
  announce,
  changeCounts,
  countsOf,
  lockVisiblePost,
  POST_STATE,
  type PostState,
} from '../posts/counts';
import { now } from '../time';

export async function like(tx: Tx, user_id: string, post_id: string): Promise<LikeReply> {
  const post = await lockVisiblePost(tx, post_id);
  await refuseIfBlocked(tx, user_id, post.author_id);
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('likes')
    .values({ post_id, user_id, created_at: now() })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return { liked: true, ...countsOf(await recount(tx, post, Number(numInsertedOrUpdatedRows))) };
}

/** A block does not stop anyone taking a like back. */
export async function unlike(tx: Tx, userId: string, postId: string): Promise<LikeReply> {
  const post = await lockVisiblePost(tx, postId);
  const { numDeletedRows } = await tx.db
    .deleteFrom('likes')
    .where('post_id', '=', postId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return { liked: false, ...countsOf(await recount(tx, post, -Number(numDeletedRows))) };
}

async function recount(tx: Tx, post: PostState, by: number): Promise<PostState> {
  if (by === 0) return post;
  const changed = await changeCounts(tx, post.id, 'like_count', by);
  announce(tx, 'like.changed', changed);
  return changed;
}

export async function deleteLikesBy(tx: Tx, userId: string): Promise<void> {
  const liked = tx.db.selectFrom('likes').select('post_id').where('user_id', '=', userId);
  const posts = await tx.db
    .updateTable('posts')
    .set(eb => ({ like_count: eb('like_count', '-', 1), revision: eb('revision', '+', 1) }))
    .where('id', 'in', liked)
    .returning(POST_STATE)
    .execute();
  await tx.db.deleteFrom('likes').where('user_id', '=', userId).execute();
  for (const post of posts) announce(tx, 'like.changed', post);
}
