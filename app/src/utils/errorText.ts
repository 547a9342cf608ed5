import { isErrorCode } from '@kochi/domain';
import { ApiError } from '../api/ApiError';
import { t } from '../i18n';
import { isDiskFull } from './diskFull';

/** Words for a failure, or for the error code that a schema gave, in the user's language. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  if (isDiskFull(error)) return t('errors.disk_full');
  return t(isErrorCode(error) ? `errors.${error}` : 'errors.unexpected');
}
