import type { Page } from '@kochi/domain';
import { Refusal } from './refusal';

/** Where a list sorted by `seq` starts when no cursor is given. */
const START = { newest: Number.MAX_SAFE_INTEGER, oldest: 0 };

/** A cursor is the sort key of the last row seen: whole numbers, joined by dots. */
export function readCursor<Key extends number[]>(cursor: string | undefined, start: Key): Key {
  if (!cursor) return start;
  const parts = cursor.split('.');
  if (parts.length !== start.length || !parts.every(part => /^\d{1,15}$/.test(part))) {
    throw new Refusal('invalid_request', 'cursor');
  }
  return parts.map(Number) as Key;
}

/** The `seq` after which a page begins, in a list that has its newest or oldest rows first. */
export function seqCursor(cursor: string | undefined, first: keyof typeof START): number {
  return readCursor<[number]>(cursor, [START[first]])[0];
}

/** Queries fetch one row more than `limit`, to learn whether another page follows. */
export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  limit: number,
  present: (row: Row) => Item,
  keyOf: (row: Row) => number[] = row => [row.seq],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    next_cursor: last ? keyOf(last).join('.') : null,
  };
}
