import { type ErrorCode, errorReply, isErrorCode } from '@kochi/domain';
import type { AxiosError } from 'axios';

/** A failed request. It holds nothing of the request, so it is safe to log. */
export class ApiError extends Error {
  constructor(
    /** `unreachable` also covers replies that are not our API's, such as a Wi-Fi portal's. */
    readonly code: ErrorCode | 'unreachable' | 'unexpected',
    readonly status?: number,
    readonly field?: string,
    readonly retryAfterMs?: number,
  ) {
    super(code);
    this.name = 'ApiError';
  }

  static from({ response }: AxiosError): ApiError {
    const error = errorReply.safeParse(response?.data).data?.error;
    if (!response || !error) return new ApiError('unreachable');
    return new ApiError(
      isErrorCode(error.code) ? error.code : 'unexpected',
      response.status,
      error.field,
      Number(response.headers['retry-after']) * 1000 || undefined,
    );
  }

  /** Whether the same request could succeed later. */
  get isTemporary(): boolean {
    return this.status === undefined || this.status >= 500 || [408, 429].includes(this.status);
  }
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** For a `catch` where what no longer exists is an answer, not a failure. */
export function nullIfGone(error: unknown): null {
  if (hasCode(error, 'not_found', 'deleted')) return null;
  throw error;
}
