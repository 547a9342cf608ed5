import { randomUUID } from 'node:crypto';
import type { FiledReport, NewReportBody } from '@kochi/domain';
import { changeStanding, type Item, lockItem, TABLE } from '../content/items';
import { isVisible } from '../content/standing';
import type { Tx } from '../db/database';
import { Refusal } from '../http/refusal';
import { now } from '../time';
import { recordAction } from './actions';
import { about } from './targets';

/** The queue has hidden items first. */
export const TIER = { hidden: 0, shown: 1 };

export async function fileReport(
  tx: Tx,
  reporter_id: string,
  body: NewReportBody,
): Promise<FiledReport> {
  const item = await lockItem(tx, body);
  if (!item) throw new Refusal('not_found');
  if (item.author_id === reporter_id) throw new Refusal('own_content');
  const report = await tx.db
    .insertInto('reports')
    .values({ ...body, id: randomUUID(), reporter_id, post_id: item.post.id, created_at: now() })
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'created_at'])
    .executeTakeFirstOrThrow(() => new Refusal('already_reported'));
  // A hidden item still takes reports: they may have been on their way when it was hidden.
  if (item.status === 'removed' || item.post.status === 'removed') throw new Refusal('not_found');
  await setOpenReports(tx, item, item.open_reports + 1);
  return report;
}

/** For an item that its author is deleting. If it awaited review, the history says where it went. */
export async function forgetReportsOn(tx: Tx, item: Item): Promise<void> {
  if (item.open_reports > 0) await recordAction(tx, 'author_delete', null, item);
  await tx.db.deleteFrom('reports').where(about(item)).execute();
  await leaveQueue(tx, item);
}

/** For an account that is being deleted: the reports on its posts and comments. */
export async function forgetReportsAbout(tx: Tx, authorId: string): Promise<void> {
  for (const target_type of ['post', 'comment'] as const) {
    const own = tx.db.selectFrom(TABLE[target_type]).select('id').where('author_id', '=', authorId);
    const targets = await tx.db
      .selectFrom('reports')
      .select(['target_type', 'target_id'])
      .distinct()
      .where('target_type', '=', target_type)
      .where('target_id', 'in', own)
      .execute();
    for (const target of targets) {
      const item = await lockItem(tx, target);
      if (item) await forgetReportsOn(tx, item);
    }
  }
}

/** For an account that is being deleted: its own reports stop counting. */
export async function withdrawReportsBy(tx: Tx, reporterId: string): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('reports')
    .where('reporter_id', '=', reporterId)
    .where('status', '=', 'open')
    .returning(['target_type', 'target_id'])
    .execute();
  for (const target of withdrawn) {
    const item = await lockItem(tx, target);
    if (item) await setOpenReports(tx, item, item.open_reports - 1);
  }
}

export async function leaveQueue(tx: Tx, item: Item): Promise<void> {
  await tx.db.deleteFrom('review_queue').where(about(item)).execute();
}

/** Keeps the item's count, its visibility and its place in the queue in step with its reports. */
async function setOpenReports(tx: Tx, item: Item, open_reports: number): Promise<void> {
  await changeStanding(tx, item, { open_reports });
  await leaveQueue(tx, item);
  const oldest = await tx.db
    .selectFrom('reports')
    .select(['target_type', 'target_id', 'post_id'])
    .select(['seq as report_seq', 'id as report_id', 'created_at as reported_at'])
    .where(about(item))
    .where('status', '=', 'open')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return;
  const tier = isVisible({ ...item, open_reports }) ? TIER.shown : TIER.hidden;
  await tx.db
    .insertInto('review_queue')
    .values({ ...oldest, tier })
    .execute();
}
