import { type RawBuilder, sql } from 'kysely';
import { engineOf } from './engine';
import type { Db } from './schema';

/** Reads a JSON array of objects as a table, so that one statement serves any number of rows. */
export function jsonTable<Column extends string>(
  db: Db,
  array: string,
  types: Record<Column, 'uuid' | 'text'>,
): RawBuilder<Record<Column, string>> {
  const isSqlite = engineOf(db) === 'sqlite';
  const columns = Object.entries<string>(types).map(([name, type]) => {
    const stored = sql.raw(isSqlite ? 'text' : type);
    return sql`cast(value ->> ${sql.lit(name)} as ${stored}) as ${sql.id(name)}`;
  });
  // The condition makes PostgreSQL expect few rows, and so use indexes rather than scan tables.
  const elements = isSqlite
    ? sql`json_each(${array})`
    : sql`json_array_elements(${array}) where json_typeof(value) = 'object'`;
  return sql`(select ${sql.join(columns)} from ${elements})`;
}
