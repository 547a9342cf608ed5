import type Sqlite from 'better-sqlite3';
import { type Insertable, sql } from 'kysely';
import type { Db, Schema } from '../db/schema';
import { showProgress } from './progress';

type Table = keyof Schema;
type Row = Insertable<Schema[Table]>;

const ROWS_PER_INSERT = 500;

/** Parents come before the rows that refer to them. The type keeps a new table from being forgotten. */
const TABLES = Object.keys({
  profiles: true,
  sessions: true,
  reset_codes: true,
  blocks: true,
  uploads: true,
  discarded_images: true,
  leftover_threads: true,
  posts: true,
  likes: true,
  comments: true,
  tombstones: true,
  reports: true,
  review_queue: true,
  moderation_actions: true,
  tallies: true,
  secrets: true,
} satisfies Record<Table, true>) as Table[];

/** Copies every row into a PostgreSQL database that has no accounts. */
export async function copyRows(from: Sqlite.Database, to: Db): Promise<void> {
  // Even a database that was never used has keys of its own.
  await to.deleteFrom('secrets').execute();
  await to.deleteFrom('tallies').execute();
  for (const table of TABLES) await copyTable(from, to, table);

  const counters = from.prepare<[], { name: string; seq: number }>('select * from sqlite_sequence');
  for (const { name, seq } of counters.all()) {
    await sql`select setval(pg_get_serial_sequence(${name}, 'seq'), ${seq + 1}, false)`.execute(to);
  }
  for (const table of TABLES) await sql`analyze ${sql.table(table)}`.execute(to);
}

async function copyTable(from: Sqlite.Database, to: Db, table: Table): Promise<void> {
  const total = from.prepare(`select count(*) from ${table}`).pluck().get();
  const advance = showProgress(`Rows of ${table}`, Number(total));
  const batch: Row[] = [];

  async function flush(): Promise<void> {
    await to.insertInto(table).values(batch).execute();
    advance(batch.splice(0).length);
  }

  for (const row of from.prepare<[], Row>(`select * from ${table}`).iterate()) {
    if (batch.push(row) === ROWS_PER_INSERT) await flush();
  }
  if (batch.length > 0) await flush();
}
