import type { ModerationAction, Page, PageQuery, Person } from '@kochi/domain';
import type { Db } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import type { ImageLinks } from '../media/links';
import { loadPreviews } from './previews';

export async function listHistory(
  db: Db,
  links: ImageLinks,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationAction>> {
  const rows = await db
    .selectFrom('moderation_actions as action')
    .leftJoin('profiles as admin', 'admin.id', 'action.admin_id')
    .leftJoin('profiles as subject', 'subject.id', 'action.subject_id')
    .selectAll('action')
    .select(['admin.account_name as admin_name', 'subject.account_name as subject_name'])
    .select('subject.suspended_at')
    .where('seq', '<', seqCursor(cursor, 'newest'))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const previewOf = await loadPreviews(db, links, rows);

  return toPage(rows, limit, row => {
    const found = previewOf(row);
    // The id of a deleted account's post can be taken again by someone else.
    const item = found?.author_id === row.subject_id ? found : undefined;
    const subject = personOf(row.subject_id, row.subject_name);
    return {
      id: row.id,
      kind: row.kind,
      admin: personOf(row.admin_id, row.admin_name),
      subject: subject && { ...subject, suspended: row.suspended_at !== null },
      target_type: row.target_type,
      target_id: row.target_id,
      target: item?.preview ?? null,
      reason: row.reason,
      can_undo: row.kind === 'remove' && row.undone_at === null && item?.status === 'removed',
      created_at: row.created_at,
    };
  });
}

function personOf(id: string | null, account_name: string | null): Person | null {
  return id && account_name ? { id, account_name } : null;
}
