import type { ErrorCode } from '@kochi/domain';

/** Thrown to answer with one of the catalogue's errors. Inside a write, it also undoes that. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly field?: string,
  ) {
    super(code);
  }
}
