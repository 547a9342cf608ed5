import type { Localised } from './language';
import { LIMITS, PRINT } from './limits';

type ErrorEntry = { status: number } & Localised;

const entry = (status: number, en: string, ja: string): ErrorEntry => ({ status, en, ja });

const UPLOAD_MB = LIMITS.uploadBytes / 1024 ** 2;

/** Every refusal the API can give. Schemas name these codes, so forms show the same words. */
// prettier-ignore
export const ERRORS = {
  // Any request
  invalid_request: entry(400, 'The request is not valid.', 'リクエストの内容が正しくありません。'),
  json_invalid: entry(400, 'The request body is not valid JSON.', 'リクエストの本文が正しいJSONではありません。'),
  limit_invalid: entry(400, `The limit must be a whole number from 1 to ${LIMITS.pageMax}.`, `件数は1〜${LIMITS.pageMax}の整数で指定してください。`),
  unauthenticated: entry(401, 'Please log in again.', 'もう一度ログインしてください。'),
  forbidden: entry(403, 'You are not allowed to do that.', 'この操作は許可されていません。'),
  suspended: entry(403, 'Your account is suspended.', 'アカウントは利用停止中です。'),
  not_found: entry(404, 'This is no longer available.', 'この内容は表示できません。'),
  request_timeout: entry(408, 'The connection was too slow. Please try again.', '通信に時間がかかりすぎました。もう一度お試しください。'),
  body_too_large: entry(413, 'The request is too large.', 'リクエストが大きすぎます。'),
  unsupported_type: entry(415, 'The request has the wrong content type.', 'リクエストの形式が正しくありません。'),
  rate_limited: entry(429, 'Too many tries. Please wait a while.', '操作が多すぎます。しばらく待ってからお試しください。'),
  internal: entry(500, 'Something went wrong on our side. Please try again.', 'サーバーで問題が発生しました。もう一度お試しください。'),
  unavailable: entry(503, 'The service is briefly unavailable. Please try again.', '一時的に利用できません。もう一度お試しください。'),

  // Accounts
  account_name_length: entry(422, `Account name must be ${LIMITS.accountNameMin}–${LIMITS.accountNameMax} characters.`, `アカウント名は${LIMITS.accountNameMin}〜${LIMITS.accountNameMax}文字で入力してください。`),
  account_name_characters: entry(422, 'Account name can have only letters, digits, Japanese script and _.', 'アカウント名に使えるのは英数字、日本語の文字、_ です。'),
  account_name_taken: entry(409, 'That account name is taken.', 'このアカウント名はすでに使われています。'),
  email_invalid: entry(422, 'Enter a valid e-mail address.', '正しいメールアドレスを入力してください。'),
  email_taken: entry(409, 'That e-mail address already has an account.', 'このメールアドレスはすでに登録されています。'),
  password_required: entry(422, 'Enter your password.', 'パスワードを入力してください。'),
  password_too_short: entry(422, `Password must be ${LIMITS.passwordMin} or more characters.`, `パスワードは${LIMITS.passwordMin}文字以上で入力してください。`),
  password_too_long: entry(422, `Password can be up to ${LIMITS.passwordMax} characters.`, `パスワードは${LIMITS.passwordMax}文字以内で入力してください。`),
  terms_required: entry(422, 'Accept the terms of use to continue.', '続けるには利用規約に同意してください。'),
  wrong_credentials: entry(401, 'The e-mail address or password is wrong.', 'メールアドレスまたはパスワードが違います。'),
  reset_code_format: entry(422, `The code has ${LIMITS.resetCodeDigits} digits.`, `確認コードは${LIMITS.resetCodeDigits}桁の数字です。`),
  reset_code_wrong: entry(400, 'The code is wrong or has expired.', '確認コードが違うか、有効期限が切れています。'),
  confirmation_wrong: entry(422, 'Type the word shown above to confirm.', '確認のため、上に表示された言葉を入力してください。'),
  mail_unavailable: entry(503, 'We cannot send e-mail. Ask the operator for a reset code.', 'メールを送信できません。運営者に確認コードを依頼してください。'),

  // Images and posts
  image_missing: entry(400, 'Send the photo in the field "file".', '写真は「file」フィールドで送信してください。'),
  image_too_large: entry(413, `The photo is larger than ${UPLOAD_MB} MB.`, `写真が${UPLOAD_MB}MBを超えています。`),
  image_not_jpeg: entry(415, 'The photo is not a JPEG.', '写真がJPEG形式ではありません。'),
  image_damaged: entry(422, 'The photo is empty, damaged or cut short.', '写真が空か、壊れているか、途中で切れています。'),
  image_wrong_size: entry(422, `The photo must be ${PRINT.width}×${PRINT.height} pixels.`, `写真は${PRINT.width}×${PRINT.height}ピクセルである必要があります。`),
  upload_unknown: entry(422, 'The uploaded photo was not found. Upload it again.', 'アップロードした写真が見つかりません。もう一度アップロードしてください。'),
  upload_used: entry(409, 'That photo has already been posted.', 'この写真はすでに投稿されています。'),
  position_invalid: entry(400, 'Latitude and longitude must be numbers, within ±90 and ±180.', '緯度は±90、経度は±180の範囲の数値で指定してください。'),
  outside_kochi: entry(422, 'The photo was taken outside Kochi.', '高知県の外で撮影された写真です。'),
  caption_too_long: entry(422, `Caption can be up to ${LIMITS.caption} characters.`, `キャプションは${LIMITS.caption}文字以内で入力してください。`),
  place_name_invalid: entry(422, `Place name must be 1–${LIMITS.placeName} characters.`, `地名は1〜${LIMITS.placeName}文字にしてください。`),
  taken_at_format: entry(400, 'The time must be ISO 8601 with a zone, such as 2026-08-09T15:30:00Z.', '日時は 2026-08-09T15:30:00Z のように、タイムゾーン付きのISO 8601形式で指定してください。'),
  taken_at_invalid: entry(422, 'The photo has an impossible date. Check the phone’s clock.', '写真の日付が正しくありません。端末の時計を確認してください。'),
  id_taken: entry(409, 'That id is already in use.', 'このIDはすでに使われています。'),
  deleted: entry(410, 'This has been deleted.', 'すでに削除されています。'),

  // Comments, reports and moderation
  comment_empty: entry(422, 'Write a comment first.', 'コメントを入力してください。'),
  comment_too_long: entry(422, `Comment can be up to ${LIMITS.comment} characters.`, `コメントは${LIMITS.comment}文字以内で入力してください。`),
  interaction_refused: entry(403, 'You cannot like or comment on this post.', 'この投稿にはいいねやコメントができません。'),
  reason_required: entry(422, 'Choose a reason.', '理由を選んでください。'),
  note_too_long: entry(422, `Note can be up to ${LIMITS.reportNote} characters.`, `補足は${LIMITS.reportNote}文字以内で入力してください。`),
  already_reported: entry(409, 'You have already reported this.', 'すでに報告済みです。'),
  own_content: entry(422, 'You cannot do that to yourself or your own content.', '自分自身や自分の投稿には行えません。'),
  already_handled: entry(409, 'This was already handled by another admin.', 'ほかの管理者が対応済みです。'),
  already_gone: entry(404, 'This is already gone: it was deleted.', 'すでに削除されています。'),
} as const satisfies Record<string, ErrorEntry>;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.keys(ERRORS).includes(value);
}
