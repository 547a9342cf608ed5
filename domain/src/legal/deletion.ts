import { z } from 'zod';
import type { Localised } from '../language';
import { identityKey } from '../text';
import { refusal } from '../wire/common';

/** What a user types to show that they mean to delete their account. */
const DELETION_WORD: Localised = { en: 'DELETE', ja: '削除' };

/** What deleting an account says, in the app and on the web alike. */
export const DELETION_TEXT = {
  deleteAccount: { en: 'Delete account', ja: 'アカウントを削除' },
  cannotBeUndone: { en: 'This cannot be undone', ja: '削除すると元に戻せません' },
  whatIsErased: {
    en: 'Your profile, e-mail address, posts, photos, likes and comments are erased for good.',
    ja: 'プロフィール、メールアドレス、投稿、写真、いいね、コメントが完全に削除されます。',
  },
  typeToConfirm: {
    en: `Type ${DELETION_WORD.en} to confirm`,
    ja: `確認のため「${DELETION_WORD.ja}」と入力`,
  },
  accountDeleted: { en: 'Your account has been deleted.', ja: 'アカウントを削除しました。' },
} satisfies Record<string, Localised>;

const comparable = (text: string): string => identityKey(text).replace(/\s/g, '');

/** Either language's word will do, since the keyboard at hand may be the other one. */
export const deletionConfirmation = z.object({
  confirmation: z
    .string(refusal('confirmation_wrong'))
    .refine(
      typed => Object.values(DELETION_WORD).map(comparable).includes(comparable(typed)),
      refusal('confirmation_wrong'),
    ),
});
