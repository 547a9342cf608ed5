// A post's thread is its likes and comments. Erasing one rewrites an index page for almost every
// row, so a very long thread goes in slices, with other requests served in between.
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Db, Schema } from '../db/schema';

export const THREAD_SLICE = 500;

type PostIds = SelectQueryBuilder<Schema, 'posts' | 'leftover_threads', { id: string }>;

/**
 * Call it just before the posts are deleted. What does not fit one slice is out of everyone's reach
 * once its post is gone, and is noted for the next sweep.
 */
export async function eraseThreads(db: Db, posts: PostIds): Promise<void> {
  await eraseSlice(db, posts);
  await db
    .insertInto('leftover_threads')
    .columns(['id'])
    .expression(posts.where(hasThread('posts')))
    .execute();
}

export async function eraseLeftoverThreads(database: Database): Promise<void> {
  const leftovers = (db: Db): PostIds => db.selectFrom('leftover_threads').select('id');
  while (await leftovers(database.read).limit(1).executeTakeFirst()) {
    await database.write(async ({ db }) => {
      await eraseSlice(db, leftovers(db));
      await db
        .deleteFrom('leftover_threads')
        .where(eb => eb.not(hasThread('leftover_threads')))
        .execute();
    });
  }
}

/** A new post with this id would inherit what is left of the old one's thread. */
export async function hasLeftoverThread(db: Db, postId: string): Promise<boolean> {
  const found = db.selectFrom('leftover_threads').select('id').where('id', '=', postId);
  return (await found.executeTakeFirst()) !== undefined;
}

async function eraseSlice(db: Db, posts: PostIds): Promise<void> {
  const likes = db.selectFrom('likes').select(['post_id', 'user_id']).where('post_id', 'in', posts);
  await db
    .deleteFrom('likes')
    .where(sql`(post_id, user_id)`, 'in', likes.limit(THREAD_SLICE))
    .execute();
  const comments = db.selectFrom('comments').select('seq').where('post_id', 'in', posts);
  await db.deleteFrom('comments').where('seq', 'in', comments.limit(THREAD_SLICE)).execute();
}

function hasThread(table: 'posts' | 'leftover_threads'): Expression<SqlBool> {
  const id = sql.ref(`${table}.id`);
  return sql<SqlBool>`(exists (select 1 from likes where post_id = ${id})
    or exists (select 1 from comments where post_id = ${id}))`;
}
