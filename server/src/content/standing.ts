import { type ContentState, LIMITS } from '@kochi/domain';
import { type Expression, sql, type SqlBool } from 'kysely';

/** The two columns from which a post's or comment's state follows. */
export interface Standing {
  status: 'visible' | 'removed';
  open_reports: number;
}

export function stateOf({ status, open_reports }: Standing): ContentState {
  if (status === 'removed') return 'removed';
  return open_reports >= LIMITS.reportsToHide ? 'under_review' : 'visible';
}

export function isVisible(standing: Standing): boolean {
  return stateOf(standing) === 'visible';
}

/** `isVisible`, in SQL. */
export function visibleIn(table: 'posts' | 'comments'): Expression<SqlBool> {
  return sql.raw<SqlBool>(
    `(${table}.status = 'visible' and ${table}.open_reports < ${LIMITS.reportsToHide})`,
  );
}

/** `stateOf`, in SQL. */
export function stateIn(table: 'posts' | 'comments'): Expression<ContentState> {
  return sql`case when ${visibleIn(table)} then 'visible'
    when ${sql.ref(`${table}.status`)} = 'removed' then 'removed' else 'under_review' end`;
}

/** Rows that everyone sees, less those of people whom the viewer has blocked. */
export function shownTo(table: 'posts' | 'comments', viewerId: string): Expression<SqlBool> {
  return sql<SqlBool>`(${visibleIn(table)} and ${sql.ref(`${table}.author_id`)} not in
    (select blocked_id from blocks where blocker_id = ${viewerId}))`;
}

/** What is shown to the viewer, and their own rows in any state. */
export function openTo(table: 'posts' | 'comments', viewerId: string): Expression<SqlBool> {
  return sql<SqlBool>`(${sql.ref(`${table}.author_id`)} = ${viewerId} or ${shownTo(table, viewerId)})`;
}
