import { randomUUID } from 'node:crypto';
import type { ModerationAction, ReportReason } from '@kochi/domain';
import type { Target } from '../content/items';
import type { Tx } from '../db/database';
import { now } from '../time';

/** Whom an action concerns, and which of their posts or comments, if any. */
type Subject = { author_id: string } & Partial<Target>;

/** Adds a line to the history and returns its id. The line holds none of the content. */
export async function recordAction(
  tx: Tx,
  kind: ModerationAction['kind'],
  admin_id: string | null,
  { author_id, target_type, target_id }: Subject,
  reason: ReportReason | null = null,
): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('moderation_actions')
    .values({
      id,
      kind,
      admin_id,
      subject_id: author_id,
      target_type,
      target_id,
      reason,
      created_at: now(),
    })
    .execute();
  return id;
}
