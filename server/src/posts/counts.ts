import type { LiveEvent, PostCounts } from '@kochi/domain';
import { isVisible, type Standing } from '../content/standing';
import type { Tx } from '../db/database';
import { Refusal } from '../http/refusal';

export const POST_STATE = [
  'id',
  'author_id',
  'status',
  'open_reports',
  'like_count',
  'comment_count',
  'revision',
] as const;

export interface PostState extends PostCounts, Standing {
  id: string;
  author_id: string;
}

/** Every write to a post, its likes, its comments or their reports takes this lock first. */
export function lockPost(tx: Tx, id: string): Promise<PostState | undefined> {
  return tx.db
    .selectFrom('posts')
    .select(POST_STATE)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Locks a post for a comment, which a hidden or removed post does not take. */
export async function lockVisiblePost(tx: Tx, id: string): Promise<PostState> {
  const post = await lockPost(tx, id);
  if (!post || !isVisible(post)) throw new Refusal('not_found');
  return post;
}

export function changeCommentCount(tx: Tx, id: string, by: number): Promise<PostState> {
  return tx.db
    .updateTable('posts')
    .set('comment_count', eb => eb('comment_count', '+', by))
    .set('revision', eb => eb('revision', '+', 1))
    .where('id', '=', id)
    .returning(POST_STATE)
    .executeTakeFirstOrThrow();
}

export function countsOf({ like_count, comment_count, revision }: PostCounts): PostCounts {
  return { like_count, comment_count, revision };
}

/** Publishes an event about a post. Of one that is out of view, only its going or return is told. */
export function announce(
  tx: Tx,
  type: LiveEvent['type'],
  post: PostState,
  comment_id?: string,
): void {
  if (!isVisible(post) && !type.startsWith('post.')) return;
  tx.publish({ type, post_id: post.id, comment_id, ...countsOf(post) });
}
