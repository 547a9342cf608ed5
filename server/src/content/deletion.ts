import type { Caller } from '../accounts/sessions';
import type { Tx } from '../db/database';
import { Refusal } from '../http/refusal';
import { forgetReportsOn } from '../moderation/reports';
import { type Item, lockItem, type Target } from './items';
import { leaveTombstone } from './replays';

/** What deleting a post and deleting a comment share: all but dropping the row itself. */
export async function beginDeletion(tx: Tx, caller: Caller, target: Target): Promise<Item> {
  const item = await lockItem(tx, target);
  if (!item) throw new Refusal('not_found');
  if (item.author_id !== caller.id) throw new Refusal(caller.suspended ? 'suspended' : 'forbidden');
  await forgetReportsOn(tx, item);
  await leaveTombstone(tx, item);
  return item;
}
