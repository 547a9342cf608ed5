/** Something that the server relies on is away or full. Callers get a 503, and may try again. */
export class Outage extends Error {
  constructor(what: string, cause: unknown) {
    super(`${what} is unavailable: ${reasonOf(cause)}`, { cause });
  }
}

const SQLITE_OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)/;

export function isOutage(error: unknown): boolean {
  if (error instanceof Outage) return true;
  return error instanceof Error && 'code' in error && SQLITE_OUTAGE.test(String(error.code));
}

/** Network errors keep the telling part innermost. */
function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${reasonOf(error.cause)})` : error.message;
}
