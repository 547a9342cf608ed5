import { z } from 'zod';
import { LIMITS } from '../limits';
import { countCharacters, foldWidth } from '../text';
import { id, person, refusal, timestamp } from './common';

// ー (ラーメン) and 〆 belong to no single script, so they are listed by hand.
const NAME_CHARACTERS =
  /^[\p{Script=Latin}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}0-9_ー〆]*$/u;

const accountName = z
  .string(refusal('account_name_length'))
  .overwrite(foldWidth)
  .regex(NAME_CHARACTERS, refusal('account_name_characters'))
  .refine(name => {
    const length = countCharacters(name);
    return length >= LIMITS.accountNameMin && length <= LIMITS.accountNameMax;
  }, refusal('account_name_length'));

const email = z
  .string(refusal('email_invalid'))
  .overwrite(foldWidth)
  .max(LIMITS.email, { ...refusal('email_invalid'), abort: true })
  .regex(z.regexes.html5Email, refusal('email_invalid'))
  .regex(/@.+\./, refusal('email_invalid'));

// A password typed full-width is the same password, but its spaces are kept.
const password = z
  .string(refusal('password_required'))
  .normalize('NFKC')
  .refine(text => Array.from(text).length <= LIMITS.passwordMax, refusal('password_too_long'));

const newPassword = password.refine(
  text => Array.from(text).length >= LIMITS.passwordMin,
  refusal('password_too_short'),
);

export const signUpBody = z.object({
  account_name: accountName,
  email,
  password: newPassword,
  accepted_terms: z.boolean(refusal('terms_required')).refine(Boolean, refusal('terms_required')),
});
export type SignUpBody = z.infer<typeof signUpBody>;

export const logInBody = z.object({
  email,
  password: password.min(1, refusal('password_required')),
});
export type LogInBody = z.infer<typeof logInBody>;

export const resetBody = z.object({ email });
export type ResetBody = z.infer<typeof resetBody>;

export const resetConfirmBody = z.object({
  email,
  code: z
    .string(refusal('reset_code_format'))
    // A Japanese keyboard's hyphen key gives ー or −.
    .overwrite(code => foldWidth(code).replace(/[\s\p{Pd}ー−]/gu, ''))
    .regex(new RegExp(`^\\d{${LIMITS.resetCodeDigits}}$`), refusal('reset_code_format')),
  password: newPassword,
});
export type ResetConfirmBody = z.infer<typeof resetConfirmBody>;

export const renameBody = z.object({ account_name: accountName });
export type RenameBody = z.infer<typeof renameBody>;

export const profile = z.object({
  id,
  account_name: z.string(),
  email: z.string(),
  role: z.enum(['user', 'admin']),
  suspended: z.boolean(),
  created_at: timestamp,
});
export type Profile = z.infer<typeof profile>;

export const session = z.object({ token: z.string(), profile });
export type Session = z.infer<typeof session>;

/** A row of `GET /me/blocks`: the blocked user, and since when. */
export const blockedUser = person.extend({ blocked_at: timestamp });
export type BlockedUser = z.infer<typeof blockedUser>;

/** `GET /legal/operator`: who runs this server. Null where the setting is missing. */
export const operator = z.object({ name: z.string().nullable(), contact: z.string().nullable() });
export type Operator = z.infer<typeof operator>;
