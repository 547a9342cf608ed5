import { isErrorCode } from '@kochi/domain';
import { ApiError } from '../api/ApiError';
import { t } from '../i18n';

/** Words for a failure, or for the error code that a schema gave, in the user's language. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  return t(isErrorCode(error) ? `errors.${error}` : 'errors.unexpected');
}
