// Has a query write JSON, as one `concat` of fixed text and columns. That takes half the time of
// either engine's own JSON objects, and a third of the time of making rows into objects here.
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { engineOf, type EngineName } from './engine';
import type { Db } from './schema';

type Value = Expression<unknown>;
/** A JSON value in pieces: fixed text, and what the query fills in. */
export type Json = (string | Value)[];

export interface JsonWriter {
  /** Any text, or null. */
  text(value: Value): Json;
  /** Text that is never null and needs no escaping, such as an id. Never what a user wrote. */
  plain(...pieces: Json): Json;
  time(value: Value): Json;
  number(value: Value): Json;
  boolean(test: Expression<SqlBool>): Json;
  object<Shape>(fields: Record<keyof Shape, Json>): Json;
  /** Aggregates a column of JSON, in the order of the sorted subquery that gives it. */
  list(item: Value): Json;
  asText(json: Json): RawBuilder<string>;
  /** In the form that the driver passes on with least work. */
  asReply(json: Json): RawBuilder<Buffer | string>;
}

type Words = Record<'quote' | 'isoTime' | 'reply', (value: Value) => Value>;

const WORDS: Record<EngineName, Words> = {
  sqlite: {
    quote: text => sql`json_quote(${text})`,
    isoTime: time => time,
    reply: text => sql`cast(${text} as blob)`,
  },
  postgres: {
    quote: text => sql`coalesce(cast(to_json(${text}) as text), 'null')`,
    isoTime: time => sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    reply: text => text,
  },
};

export function jsonWriter(db: Db): JsonWriter {
  const { quote, isoTime, reply } = WORDS[engineOf(db)];
  return {
    text: value => [quote(value)],
    plain: (...pieces) => ['"', ...pieces, '"'],
    time: value => ['"', isoTime(value), '"'],
    number: value => [value],
    boolean: test => [sql`case when ${test} then 'true' else 'false' end`],
    object(fields) {
      const members = Object.entries<Json>(fields).flatMap(([name, value], index) => [
        `${index > 0 ? ',' : ''}"${name}":`,
        ...value,
      ]);
      return ['{', ...members, '}'];
    },
    list: item => ['[', sql`string_agg(${item}, ',')`, ']'],
    asText: concat,
    asReply: json => sql`${reply(concat(json))}`,
  };
}

function concat(json: Json): RawBuilder<string> {
  const merged: Json = [];
  for (const piece of json) {
    const isRun = typeof piece === 'string' && typeof merged.at(-1) === 'string';
    merged.push(isRun ? `${merged.pop()}${piece}` : piece);
  }
  const pieces = merged.map(piece => (typeof piece === 'string' ? sql.lit(piece) : piece));
  return sql`concat(${sql.join(pieces)})`;
}
