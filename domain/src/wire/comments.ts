import { z } from 'zod';
import { LIMITS } from '../limits';
import { cleanText, countCharacters } from '../text';
import { contentState, id, person, refusal, timestamp } from './common';

export const newCommentBody = z.object({
  id: id.nullish(),
  body: z
    .string(refusal('comment_empty'))
    .overwrite(cleanText)
    .min(1, refusal('comment_empty'))
    .refine(text => countCharacters(text) <= LIMITS.comment, refusal('comment_too_long')),
});
export type NewCommentBody = z.infer<typeof newCommentBody>;

export const comment = z.object({
  id,
  post_id: id,
  author: person,
  body: z.string(),
  state: contentState,
  created_at: timestamp,
});
export type Comment = z.infer<typeof comment>;
