import type { LikeReply } from '@kochi/domain';
import { gathered } from '../batches';
import type { Database } from '../db/database';
import { isMissingParent } from '../db/engine';
import { type Like, type Outcomes, setLikes } from './queries';

/** Likes that arrive together are written together. */
export function inSharedWrites(
  database: Database,
  liked: boolean,
): (like: Like) => Promise<LikeReply> {
  const write = (likes: Like[]): Promise<Outcomes> =>
    database.write(tx => setLikes(tx, liked, likes));
  const writeWithOthers = gathered(write);

  return async like => {
    const outcomeOf = await writeWithOthers(like).catch((error: unknown) => {
      // One account was deleted a moment ago, and the others must not be logged out for it.
      if (isMissingParent(error)) return write([like]);
      throw error;
    });
    return outcomeOf(like);
  };
}
