import { z } from 'zod';
import { LIMITS } from '../limits';
import { cleanText, countCharacters } from '../text';
import {
  contentState,
  id,
  optionalText,
  pageQuery,
  person,
  refusal,
  reportReason,
  timestamp,
} from './common';
import { point } from './geo';

export const upload = z.object({
  image_public_id: z.string(),
  image_url: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Upload = z.infer<typeof upload>;

/** ISO 8601 as date libraries write it: Java's leave out zero seconds, and strftime the zone's colon. */
const zonedTime = z
  .string(refusal('taken_at_format'))
  .overwrite(time =>
    time
      .trim()
      .toUpperCase()
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
      .replace(/[T ](\d\d:\d\d)(:\d\d)?/, (_, minute, second = ':00') => `T${minute}${second}`),
  )
  .check(z.iso.datetime({ offset: true, ...refusal('taken_at_format') }));

export const newPostBody = point.extend({
  id: id.nullish(),
  image_public_id: z.string().min(1).max(100),
  caption: optionalText(LIMITS.caption, 'caption_too_long'),
  place_name: z
    .string(refusal('place_name_invalid'))
    .overwrite(cleanText)
    .refine(
      name => name !== '' && countCharacters(name) <= LIMITS.placeName,
      refusal('place_name_invalid'),
    ),
  taken_at: zonedTime,
});
export type NewPostBody = z.infer<typeof newPostBody>;

/** `revision` rises with every change to a count, so a late reply or event can be told apart. */
export const postCounts = z.object({
  like_count: z.int(),
  comment_count: z.int(),
  revision: z.int(),
});
export type PostCounts = z.infer<typeof postCounts>;

export const post = postCounts.extend({
  id,
  author: person,
  image_url: z.string(),
  thumbnail_url: z.string(),
  width: z.int(),
  height: z.int(),
  caption: z.string().nullable(),
  place_name: z.string(),
  taken_at: timestamp,
  created_at: timestamp,
  liked: z.boolean(),
  state: contentState,
  removal_reason: reportReason.nullable(),
});
export type Post = z.infer<typeof post>;

/** `state=removed` narrows My Page's list to the posts that need a notice. */
export const ownPostsQuery = pageQuery.extend({ state: z.literal('removed').optional() });
export type OwnPostsQuery = z.infer<typeof ownPostsQuery>;

export const likeReply = postCounts.extend({ liked: z.boolean() });
export type LikeReply = z.infer<typeof likeReply>;
