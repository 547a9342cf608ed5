import type { Caller } from '../accounts/sessions';
import { beginDeletion } from '../content/deletion';
import { announceChange } from '../content/items';
import { isVisible, visibleIn } from '../content/standing';
import type { Tx } from '../db/database';
import { announce, POST_STATE } from '../posts/counts';

export async function deleteComment(tx: Tx, caller: Caller, id: string): Promise<void> {
  const item = await beginDeletion(tx, caller, { target_type: 'comment', target_id: id });
  await tx.db.deleteFrom('comments').where('id', '=', id).execute();
  if (isVisible(item)) await announceChange(tx, item, 'removed');
}

export async function deleteCommentsBy(tx: Tx, authorId: string): Promise<void> {
  const counted = tx.db
    .selectFrom('comments')
    .select(eb => ['post_id', eb.fn.countAll<number>().as('lost')])
    .where('author_id', '=', authorId)
    .where(visibleIn('comments'))
    .groupBy('post_id');
  const posts = await tx.db
    .updateTable('posts')
    .from(counted.as('counted'))
    .set(eb => ({
      comment_count: eb('comment_count', '-', eb.ref('counted.lost')),
      revision: eb('revision', '+', 1),
    }))
    .whereRef('posts.id', '=', 'counted.post_id')
    .returning(POST_STATE)
    .execute();
  const comments = await tx.db
    .deleteFrom('comments')
    .where('author_id', '=', authorId)
    .returning(['id', 'post_id', 'status', 'open_reports'])
    .execute();

  const postsById = new Map(posts.map(post => [post.id, post]));
  for (const comment of comments.filter(isVisible)) {
    const post = postsById.get(comment.post_id);
    if (post) announce(tx, 'comment.removed', post, comment.id);
  }
}
