import { deleteCommentsBy } from '../comments/deletion';
import type { Tx } from '../db/database';
import { deleteLikesBy } from '../likes/queries';
import { discardUploadsOf } from '../media/queries';
import { forgetReportsAbout, withdrawReportsBy } from '../moderation/reports';
import { deletePostsBy } from '../posts/deletion';
import { endAllSessions } from './sessions';

/** The next sweep takes the rest of a large account's files, so that its owner need not wait. */
const IMAGES_PURGED_AT_ONCE = 200;

/**
 * Erases a user and all that they made, and corrects the counts on what others made.
 * Returns the images whose files are now to be purged.
 */
export async function deleteAccount(tx: Tx, userId: string): Promise<string[]> {
  // The strongest lock: it waits for the user's writes in flight, and keeps later ones out.
  await tx.db.selectFrom('profiles').select('id').where('id', '=', userId).forUpdate().execute();
  await lockPostsTouchedBy(tx, userId);

  await forgetReportsAbout(tx, userId);
  const images = [...(await deletePostsBy(tx, userId)), ...(await discardUploadsOf(tx, userId))];
  await deleteLikesBy(tx, userId);
  await deleteCommentsBy(tx, userId);
  await withdrawReportsBy(tx, userId);
  await endAllSessions(tx, userId);
  await tx.db.deleteFrom('profiles').where('id', '=', userId).execute();
  return images.slice(0, IMAGES_PURGED_AT_ONCE);
}

/** In one order, so that two deletions do not each hold a post that the other needs. */
async function lockPostsTouchedBy({ db }: Tx, userId: string): Promise<void> {
  const touched = db
    .selectFrom('posts')
    .select('id as post_id')
    .where('author_id', '=', userId)
    .union(db.selectFrom('likes').select('post_id').where('user_id', '=', userId))
    .union(db.selectFrom('comments').select('post_id').where('author_id', '=', userId))
    .union(db.selectFrom('reports').select('post_id').where('reporter_id', '=', userId));
  await db
    .selectFrom('posts')
    .select('seq')
    .where('id', 'in', touched)
    .orderBy('seq')
    .forUpdate()
    .execute();
}
