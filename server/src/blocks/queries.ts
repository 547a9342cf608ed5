import type { BlockedUser, ErrorCode, Page, PageQuery } from '@kochi/domain';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Tx } from '../db/database';
import type { Db } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { now } from '../time';

type UserId = string | Expression<string>;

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

/** Why a like or comment is refused, where either of the user and the post's author blocks the other. */
export function refusalByBlock(user: UserId, author: UserId): RawBuilder<ErrorCode | null> {
  const blocks = (blocker: UserId, blocked: UserId): RawBuilder<SqlBool> =>
    sql`exists (select 1 from blocks where blocker_id = ${blocker} and blocked_id = ${blocked})`;
  return sql`case when ${blocks(user, author)} then 'not_found'
    when ${blocks(author, user)} then 'interaction_refused' end`;
}

export async function refuseIfBlocked(tx: Tx, userId: string, authorId: string): Promise<void> {
  const { refusal } = await tx.db
    .selectNoFrom(refusalByBlock(userId, authorId).as('refusal'))
    .executeTakeFirstOrThrow();
  if (refusal) throw new Refusal(refusal);
}
