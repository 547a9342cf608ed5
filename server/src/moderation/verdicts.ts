import { REPORT_REASONS, type ReportReason, type VerdictReply } from '@kochi/domain';
import { lockAccount, updateAccount } from '../accounts/queries';
import { changeStanding, type Item, lockItem, type Target } from '../content/items';
import type { Tx } from '../db/database';
import { Refusal } from '../http/refusal';
import { now } from '../time';
import { recordAction } from './actions';
import { leaveQueue } from './reports';
import { about } from './targets';

export async function remove(tx: Tx, adminId: string, reportId: string): Promise<VerdictReply> {
  const item = await lockReportedItem(tx, reportId);
  const reason = commonest(await closeReports(tx, adminId, item, 'open', 'actioned'));
  await changeStanding(tx, item, { status: 'removed', open_reports: 0, removal_reason: reason });
  return { action_id: await recordAction(tx, 'remove', adminId, item, reason) };
}

export async function dismiss(tx: Tx, adminId: string, reportId: string): Promise<VerdictReply> {
  const item = await lockReportedItem(tx, reportId);
  const reason = commonest(await closeReports(tx, adminId, item, 'open', 'dismissed'));
  await changeStanding(tx, item, { open_reports: 0 });
  return { action_id: await recordAction(tx, 'dismiss', adminId, item, reason) };
}

/** Brings a removed item back. The reports that led to its removal then count as dismissed. */
export async function undoRemoval(
  tx: Tx,
  adminId: string,
  actionId: string,
): Promise<VerdictReply> {
  const { target_type, target_id, subject_id } = await tx.db
    .selectFrom('moderation_actions')
    .selectAll()
    .where('id', '=', actionId)
    .where('kind', '=', 'remove')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const item = target_type && target_id && (await lockItem(tx, { target_type, target_id }));
  if (!item || item.author_id !== subject_id) throw new Refusal('already_gone');

  await tx.db
    .updateTable('moderation_actions')
    .set({ undone_at: now() })
    .where('id', '=', actionId)
    .where('undone_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('already_handled'));
  await closeReports(tx, adminId, item, 'actioned', 'dismissed');
  await changeStanding(tx, item, { status: 'visible', removal_reason: null });
  return { action_id: await recordAction(tx, 'undo', adminId, item) };
}

export async function setSuspended(
  tx: Tx,
  adminId: string,
  userId: string,
  suspended: boolean,
): Promise<void> {
  if (userId === adminId) throw new Refusal('own_content');
  const account = await lockAccount(tx, userId);
  if (!account) throw new Refusal('already_gone');
  if ((account.suspended_at !== null) === suspended) return;
  await updateAccount(tx, userId, { suspended_at: suspended ? now() : null });
  await recordAction(tx, suspended ? 'suspend' : 'reinstate', adminId, { author_id: userId });
  tx.publish({ type: 'access.changed', user_id: userId });
}

async function lockReportedItem(tx: Tx, reportId: string): Promise<Item> {
  const findReport = (): Promise<Target & { status: string }> =>
    tx.db
      .selectFrom('reports')
      .select(['target_type', 'target_id', 'status'])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(() => new Refusal('already_gone'));

  const item = await lockItem(tx, await findReport());
  if (!item) throw new Refusal('already_gone');
  // Another admin may have decided while this write waited for the lock.
  if ((await findReport()).status !== 'open') throw new Refusal('already_handled');
  return item;
}

/** Returns the reasons that the closed reports gave. */
async function closeReports(
  tx: Tx,
  reviewed_by: string,
  item: Item,
  from: 'open' | 'actioned',
  to: 'actioned' | 'dismissed',
): Promise<ReportReason[]> {
  await leaveQueue(tx, item);
  const closed = await tx.db
    .updateTable('reports')
    .set({ status: to, reviewed_by, reviewed_at: now() })
    .where(about(item))
    .where('status', '=', from)
    .returning('reason')
    .execute();
  return closed.map(report => report.reason);
}

/** A tie goes to the graver reason, which the list has first. */
function commonest(reasons: ReportReason[]): ReportReason {
  const votes = (reason: ReportReason): number => reasons.filter(given => given === reason).length;
  return REPORT_REASONS.reduce((best, reason) => (votes(reason) > votes(best) ? reason : best));
}
