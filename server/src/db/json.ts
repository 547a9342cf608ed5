// The engines read and write JSON with different words. Queries that use these are the same for both.
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { engineOf, type EngineName } from './engine';
import { WORDS } from './migrations/0001-tables';
import type { Db } from './schema';

/** For each field, the name of a column or an expression. */
type Fields<Shape> = Record<keyof Shape, string | Expression<unknown>>;
type Pair = [name: string, value: Expression<unknown>];

interface JsonWords {
  object(pairs: Pair[]): RawBuilder<string>;
  boolean(test: Expression<SqlBool>): Expression<unknown>;
  time(column: string): Expression<unknown>;
  /** JSON as the driver can pass it on with least work. */
  verbatim(json: Expression<unknown>): RawBuilder<Buffer | string | null>;
  elements(array: string): Expression<unknown>;
}

const JSON_WORDS: Record<EngineName, JsonWords> = {
  sqlite: {
    object: pairs =>
      sql`json_object(${sql.join(pairs.map(([name, value]) => sql`${sql.lit(name)}, ${value}`))})`,
    boolean: test => sql`json(iif(${test}, 'true', 'false'))`,
    time: column => sql.ref(column),
    verbatim: json => sql`cast(${json} as blob)`,
    elements: array => sql`json_each(${array})`,
  },
  postgres: {
    // json_build_object takes longer, and pads its output with spaces.
    object(pairs) {
      const columns = pairs.map(([name, value]) => sql`${value} as ${sql.id(name)}`);
      return sql`(select row_to_json(fields) from (select ${sql.join(columns)}) as fields)`;
    },
    boolean: test => sql`(${test})`,
    time: column =>
      sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    verbatim: json => sql`${json}`,
    // The condition makes the planner expect few rows, and so use indexes rather than scan tables.
    elements: array => sql`json_array_elements(${array}) where json_typeof(value) = 'object'`,
  },
};

export function jsonWords(db: Db): JsonWords {
  return JSON_WORDS[engineOf(db)];
}

export function jsonObject<Shape>(db: Db, fields: Fields<Shape>): RawBuilder<string> {
  const pairs = Object.entries<Fields<Shape>[keyof Shape]>(fields).map(([name, value]): Pair => [
    name,
    typeof value === 'string' ? sql.ref(value) : value,
  ]);
  return jsonWords(db).object(pairs);
}

/** Reads a JSON array of objects as a table, so that one statement serves any number of rows. */
export function jsonTable<Column extends string>(
  db: Db,
  array: string,
  types: Record<Column, 'uuid' | 'text'>,
): RawBuilder<Record<Column, string>> {
  const names = { uuid: WORDS[engineOf(db)].uuid, text: 'text' };
  const columns = Object.entries<'uuid' | 'text'>(types).map(
    ([name, type]) =>
      sql`cast(value ->> ${sql.lit(name)} as ${sql.raw(names[type])}) as ${sql.id(name)}`,
  );
  return sql`(select ${sql.join(columns)} from ${jsonWords(db).elements(array)})`;
}
