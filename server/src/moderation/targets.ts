import { type Expression, sql, type SqlBool } from 'kysely';
import type { Target } from '../content/items';

/** Rows about this item. Clients choose ids, so a post and a comment may have the same one. */
export function about({ target_type, target_id }: Target): Expression<SqlBool> {
  return sql<SqlBool>`(target_id = ${target_id} and target_type = ${target_type})`;
}

export function keyOf(target: { target_type: string | null; target_id: string | null }): string {
  return `${target.target_type} ${target.target_id}`;
}
