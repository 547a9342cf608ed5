import { SqliteAdapter } from 'kysely';
import type { BusEvent } from '../events';
import { hasCode } from '../hasCode';
import type { Db } from './schema';

export type EngineName = 'sqlite' | 'postgres';

export function engineOf(db: Db): EngineName {
  return db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';
}

/** What differs between SQLite and PostgreSQL. Queries do not. */
export interface Engine {
  /** Sees committed data only. */
  read: Db;
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Absent where one process has the database to itself. */
  peers?: Peers;
  /** Drops the copies of deleted rows that the engine keeps in its log. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

/** Tells the other server processes of this one's events. */
export interface Peers {
  /** As part of the transaction, so that not even a crash can come between the two. Costly. */
  tellOnCommit(db: Db, events: BusEvent[]): Promise<void>;
  /** Shortly, in one batch with other writes' events. */
  tellSoon(events: BusEvent[]): void;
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
