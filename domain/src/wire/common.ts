import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import { cleanText, countCharacters } from '../text';

/** Makes a failed check report an error code, which each side turns into words. */
export const refusal = (code: ErrorCode): { error: ErrorCode } => ({ error: code });

export const id = z.guid().toLowerCase();
export const timestamp = z.iso.datetime();

/** Free text that may be left out. Empty text becomes null. */
export function optionalText(
  limit: number,
  tooLong: ErrorCode,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .refine(text => countCharacters(text) <= limit, refusal(tooLong))
    .nullish()
    .transform(text => cleanText(text ?? '') || null);
}

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.preprocess(
    text => (text === '' ? undefined : text),
    z.coerce
      .number(refusal('limit_invalid'))
      .int()
      .min(1)
      .max(LIMITS.pageMax)
      .default(LIMITS.pageDefault),
  ),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** What anyone may know about a user. */
export const person = z.object({ id, account_name: z.string() });
export type Person = z.infer<typeof person>;

/** Only an item's author and admins ever receive a state other than `visible`. */
export const contentState = z.enum(['visible', 'under_review', 'removed']);
export type ContentState = z.infer<typeof contentState>;

export const REPORT_REASONS = ['abuse', 'inappropriate_image', 'spam', 'other'] as const;
export const reportReason = z.enum(REPORT_REASONS, refusal('reason_required'));
export type ReportReason = z.infer<typeof reportReason>;
