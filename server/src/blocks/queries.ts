import type { BlockedUser, Page, PageQuery } from '@kochi/domain';
import type { Tx } from '../db/database';
import type { Db } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { now } from '../time';

export async function listBlocks(
  db: Db,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blocked_id')
    .select(['seq', 'id', 'account_name', 'blocks.created_at as blocked_at'])
    .where('blocker_id', '=', blockerId)
    .where('seq', '<', seqCursor(cursor, 'newest'))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq, ...user }) => user);
}

export async function block(tx: Tx, blocker_id: string, blocked_id: string): Promise<void> {
  if (blocker_id === blocked_id) throw new Refusal('own_content');
  const exists = await tx.db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', blocked_id)
    .forKeyShare()
    .executeTakeFirst();
  if (!exists) throw new Refusal('not_found');
  await tx.db
    .insertInto('blocks')
    .values({ blocker_id, blocked_id, created_at: now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblock(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
}

/** Refuses a like or comment where either of the user and the post's author blocks the other. */
export async function refuseIfBlocked(tx: Tx, userId: string, authorId: string): Promise<void> {
  const found = await tx.db
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocker_id', 'in', [userId, authorId])
    .where('blocked_id', 'in', [userId, authorId])
    .execute();
  if (found.some(row => row.blocker_id === userId)) throw new Refusal('not_found');
  if (found.length > 0) throw new Refusal('interaction_refused');
}
