import type { Caller } from '../accounts/sessions';
import { beginDeletion } from '../content/deletion';
import type { Tx } from '../db/database';
import { discardImages } from '../media/queries';
import { announce, POST_STATE } from './counts';
import { eraseThreads } from './threads';

/** Deletes the caller's post in any state. Returns the image whose files are now to be purged. */
export async function deletePost(tx: Tx, caller: Caller, id: string): Promise<string[]> {
  await beginDeletion(tx, caller, { target_type: 'post', target_id: id });
  return deletePostsWhere(tx, 'id', id);
}

export function deletePostsBy(tx: Tx, authorId: string): Promise<string[]> {
  return deletePostsWhere(tx, 'author_id', authorId);
}

/** The reports on a post and on its comments go with it, through their foreign key. */
async function deletePostsWhere(
  tx: Tx,
  column: 'id' | 'author_id',
  value: string,
): Promise<string[]> {
  await eraseThreads(tx.db, tx.db.selectFrom('posts').select('id').where(column, '=', value));
  const posts = await tx.db
    .deleteFrom('posts')
    .where(column, '=', value)
    .returning([...POST_STATE, 'image_public_id'])
    .execute();
  for (const post of posts) announce(tx, 'post.removed', post);
  const images = posts.map(post => post.image_public_id);
  await discardImages(tx, images);
  return images;
}
