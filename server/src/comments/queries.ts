import type { Comment, Page, PageQuery } from '@kochi/domain';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { refuseIfBlocked } from '../blocks/queries';
import { idTaken, isReplay } from '../content/replays';
import { openTo, stateOf } from '../content/standing';
import type { Tx } from '../db/database';
import type { Db, Schema } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { announce, changeCommentCount, lockVisiblePost } from '../posts/counts';
import { now } from '../time';

type CommentRow = Selectable<Schema['comments']> & { account_name: string };

interface NewComment {
  id: string;
  post_id: string;
  author_id: string;
  body: string;
}

export async function listComments(
  db: Db,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where(openTo('posts', viewerId))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const rows = await selectComments(db)
    .where('post_id', '=', postId)
    .where(openTo('comments', viewerId))
    .where('seq', '>', seqCursor(cursor, 'oldest'))
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, present);
}

/** The comment that its author has just made, or made before, on this post. */
export async function readBackComment(db: Db, postId: string, id: string): Promise<Comment> {
  const row = await selectComments(db)
    .innerJoin('posts', 'posts.id', 'comments.post_id')
    .where('comments.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('deleted'));
  if (row.post_id !== postId) throw idTaken();
  return present(row);
}

/** Returns false if a simultaneous copy of the request has made the comment already. */
export async function createComment(tx: Tx, comment: NewComment): Promise<boolean> {
  const post = await lockVisiblePost(tx, comment.post_id);
  if (await isReplay(tx.db, 'comment', comment.id, comment.author_id)) return false;
  await refuseIfBlocked(tx, comment.author_id, post.author_id);
  await tx.db
    .insertInto('comments')
    .values({ ...comment, created_at: now() })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  announce(tx, 'comment.created', await changeCommentCount(tx, post.id, 1), comment.id);
  return true;
}

function selectComments(db: Db): SelectQueryBuilder<Schema, 'comments' | 'profiles', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('profiles', 'profiles.id', 'comments.author_id')
    .selectAll('comments')
    .select('account_name');
}

function present(row: CommentRow): Comment {
  return {
    id: row.id,
    post_id: row.post_id,
    author: { id: row.author_id, account_name: row.account_name },
    body: row.body,
    state: stateOf(row),
    created_at: row.created_at,
  };
}
