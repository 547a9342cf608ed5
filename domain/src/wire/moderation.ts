import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, optionalText, person, reportReason, timestamp } from './common';
import { post } from './posts';

export const targetType = z.enum(['post', 'comment']);
export type TargetType = z.infer<typeof targetType>;

export const newReportBody = z.object({
  target_type: targetType,
  target_id: id,
  reason: reportReason,
  note: optionalText(LIMITS.reportNote, 'note_too_long'),
});
export type NewReportBody = z.infer<typeof newReportBody>;

/** The reply of `POST /reports`. */
export const filedReport = z.object({ id, created_at: timestamp });
export type FiledReport = z.infer<typeof filedReport>;

/** A reported post, or a reported comment with the post it is on. */
export const contentPreview = z.object({
  post: post.pick({
    id: true,
    author: true,
    image_url: true,
    thumbnail_url: true,
    caption: true,
    place_name: true,
  }),
  comment: z.object({ id, body: z.string() }).nullable(),
});
export type ContentPreview = z.infer<typeof contentPreview>;

const moderatedPerson = person.extend({ suspended: z.boolean() });

/** A row of `GET /admin/reports`: one reported item. `id` is one of its open reports. */
export const queueItem = z.object({
  id,
  target_type: targetType,
  target_id: id,
  count: z.int(),
  reasons: z.partialRecord(reportReason, z.int()),
  hidden: z.boolean(),
  oldest_at: timestamp,
  target: contentPreview.extend({ author: moderatedPerson.extend({ earlier_removals: z.int() }) }),
  /** The item's oldest open reports; `count` and `reasons` cover all of them. */
  reports: z.array(
    z.object({
      reason: reportReason,
      note: z.string().nullable(),
      created_at: timestamp,
      reporter: person.extend({ created_at: timestamp, dismissed_reports: z.int() }),
    }),
  ),
});
export type QueueItem = z.infer<typeof queueItem>;

/** `GET /admin/summary`: the number of items with open reports, and the oldest report's time. */
export const queueSummary = z.object({ open_count: z.int(), oldest_at: timestamp.nullable() });
export type QueueSummary = z.infer<typeof queueSummary>;

/** The reply of remove and dismiss: the history entry that was written. */
export const verdictReply = z.object({ action_id: id });
export type VerdictReply = z.infer<typeof verdictReply>;

/** A row of `GET /admin/actions`. People and content that were since deleted are null. */
export const moderationAction = z.object({
  id,
  kind: z.enum(['remove', 'dismiss', 'undo', 'suspend', 'reinstate', 'author_delete']),
  admin: person.nullable(),
  subject: moderatedPerson.nullable(),
  target_type: targetType.nullable(),
  target_id: id.nullable(),
  target: contentPreview.nullable(),
  reason: reportReason.nullable(),
  can_undo: z.boolean(),
  created_at: timestamp,
});
export type ModerationAction = z.infer<typeof moderationAction>;
