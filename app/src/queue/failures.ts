import { ApiError, hasCode } from '../api/ApiError';

/** No fault of the photo's. It goes once its owner has logged in again, or been reinstated. */
const ACCOUNT_TROUBLE: ApiError['code'][] = ['unauthenticated', 'suspended'];

/** The print's file is no longer on the phone. */
export class MissingPrint extends Error {
  static readonly code = 'print_missing';
}

/** The code of a refusal that sending again by itself would not change, or else null. */
export function refusalOf(error: unknown): string | null {
  if (error instanceof MissingPrint) return MissingPrint.code;
  if (!(error instanceof ApiError) || error.isTemporary) return null;
  return ACCOUNT_TROUBLE.includes(error.code) || isUploadGone(error) ? null : error.code;
}

/** The server sweeps uploads that never became posts. Uploading again mends that. */
export const isUploadGone = (error: unknown): boolean =>
  hasCode(error, 'upload_unknown', 'upload_used');

/** How long the server asked to be left alone, if it did. */
export const retryAfterMs = (error: unknown): number =>
  (error instanceof ApiError && error.retryAfterMs) || 0;
