import type { ErrorCode, LikeReply } from '@kochi/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { refusalByBlock } from '../blocks/queries';
import { isVisible } from '../content/standing';
import type { Tx } from '../db/database';
import { jsonTable } from '../db/jsonTable';
import { prepared } from '../db/prepared';
import type { Db, Schema } from '../db/schema';
import { Refusal } from '../http/refusal';
import { announce, countsOf, POST_STATE } from '../posts/counts';
import { now } from '../time';

export interface Like {
  post_id: string;
  user_id: string;
}

/** Gives the reply for one like of a batch, or throws its refusal. */
export type Outcomes = (like: Like) => LikeReply;

/** Gives likes or takes them back. Any number of them take the same three statements. */
export async function setLikes(tx: Tx, liked: boolean, likes: Like[]): Promise<Outcomes> {
  const found = await lockPostsOf(tx.db, JSON.stringify(likes));
  const posts = new Map(found.filter(isVisible).map(post => [post.id, countsOf(post)]));
  // A block does not stop anyone taking a like back.
  const blocked = liked ? found.filter(row => row.refusal) : [];

  function refusalOf({ post_id, user_id }: Like): ErrorCode | null | undefined {
    if (!posts.has(post_id)) return 'not_found';
    return blocked.find(row => row.id === post_id && row.user_id === user_id)?.refusal;
  }

  const allowed = JSON.stringify(likes.filter(like => !refusalOf(like)));
  const changed = await (liked ? insertLikes(tx.db, allowed, now()) : deleteLikes(tx.db, allowed));
  for (const post of await recount(tx.db, JSON.stringify(changed), liked ? 1 : -1)) {
    posts.set(post.id, countsOf(post));
    announce(tx, 'like.changed', post);
  }

  return like => {
    const [refusal, counts] = [refusalOf(like), posts.get(like.post_id)];
    if (refusal || !counts) throw new Refusal(refusal ?? 'not_found');
    return { liked, ...counts };
  };
}

export async function deleteLikesBy(tx: Tx, userId: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('likes')
    .where('user_id', '=', userId)
    .returning(['post_id', 'user_id'])
    .execute();
  const posts = await recount(tx.db, JSON.stringify(deleted), -1);
  for (const post of posts) announce(tx, 'like.changed', post);
}

function given(
  db: Db,
  likes: string,
): SelectQueryBuilder<Schema & { given: Record<'post_id' | 'user_id', string> }, 'given', object> {
  return db.selectFrom(jsonTable(db, likes, { post_id: 'uuid', user_id: 'uuid' }).as('given'));
}

/** In one order, so that two batches do not each hold a post that the other needs. */
const lockPostsOf = prepared((db, likes: string) =>
  given(db, likes)
    .innerJoin('posts', 'posts.id', 'given.post_id')
    .select([...POST_STATE, 'user_id'])
    .select(eb => refusalByBlock(eb.ref('user_id'), eb.ref('author_id')).as('refusal'))
    .orderBy('seq')
    .forUpdate('posts'),
);

const insertLikes = prepared((db, likes: string, time: string) =>
  db
    .insertInto('likes')
    .columns(['post_id', 'post_seq', 'user_id', 'created_at'])
    .expression(
      given(db, likes)
        .innerJoin('posts', 'posts.id', 'given.post_id')
        .select(['post_id', 'seq', 'user_id', sql.val(time).as('created_at')]),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning(['post_id', 'user_id']),
);

const deleteLikes = prepared((db, likes: string) =>
  db
    .deleteFrom('likes')
    .where(sql`(post_id, user_id)`, 'in', given(db, likes).selectAll())
    .returning(['post_id', 'user_id']),
);

const recount = prepared((db, likes: string, each: number) => {
  const changes = given(db, likes)
    .select(eb => ['post_id', eb.fn.countAll<number>().as('likes')])
    .groupBy('post_id');
  return db
    .updateTable('posts')
    .from(changes.as('changes'))
    .set({ like_count: sql`like_count + likes * ${each}`, revision: sql`revision + likes` })
    .whereRef('posts.id', '=', 'changes.post_id')
    .returning(POST_STATE);
});
