import { hasCode } from '../hasCode';
import type { Db } from './schema';

/** What differs between SQLite and PostgreSQL. Queries do not. */
export interface Engine {
  /** Sees committed data only. */
  read: Db;
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  migrate(): Promise<void>;
  /** Drops the copies of deleted rows that the engine keeps in its log. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

const MISSING_PARENT = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];
const DUPLICATE = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

export function isMissingParent(error: unknown): boolean {
  return hasCode(error, MISSING_PARENT);
}

/** Both engines name the column in their message. */
export function isDuplicate(error: unknown, column: string): boolean {
  return hasCode(error, DUPLICATE) && String(error).includes(column);
}
