// In turn: Android's files, iOS's files (by code, as its messages are translated), SQLite, browsers.
const SIGNS =
  /ENOSPC|No space left|NSCocoaErrorDomain\W+(Code=)?640|NSPOSIXErrorDomain:28|disk is full|QuotaExceeded/i;

/** Whether a write failed because the phone has no room. */
export function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return SIGNS.test([error.name, error.message, 'code' in error && error.code].join(' '));
}
