import { id, type TargetType } from '@kochi/domain';
import { z } from 'zod';
import type { Tx } from '../db/database';
import type { Db } from '../db/schema';
import { Refusal } from '../http/refusal';
import { type Item, TABLE } from './items';

const withId = z.object({ id });

/** The id in a body that has not been validated. A replay is answered whatever else it holds. */
export function claimedId(body: unknown): string | undefined {
  return withId.safeParse(body).data?.id;
}

/** Whether the author already made this item. Refuses an id that is another's, or was deleted. */
export async function isReplay(
  db: Db,
  type: TargetType,
  itemId: string,
  authorId: string,
): Promise<boolean> {
  const earlier = await db
    .selectFrom(TABLE[type])
    .select(eb => ['author_id', eb.lit<number>(0).as('deleted')])
    .where('id', '=', itemId)
    .unionAll(
      db
        .selectFrom('tombstones')
        .select(eb => ['author_id', eb.lit<number>(1).as('deleted')])
        .where('type', '=', type)
        .where('id', '=', itemId),
    )
    .executeTakeFirst();
  if (!earlier) return false;
  if (earlier.author_id !== authorId) throw idTaken();
  if (earlier.deleted) throw new Refusal('deleted');
  return true;
}

export function idTaken(): Refusal {
  return new Refusal('id_taken', 'id');
}

export async function leaveTombstone(tx: Tx, item: Item): Promise<void> {
  await tx.db
    .insertInto('tombstones')
    .values({ type: item.target_type, id: item.target_id, author_id: item.author_id })
    .execute();
}
