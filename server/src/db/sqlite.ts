import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, type KyselyPlugin, SelectQueryNode, SqliteDialect } from 'kysely';
import { memoize } from '../memoize';
import type { Engine } from './engine';
import { createGroupCommit } from './groupCommit';
import { migrate } from './migrate';
import type { Db, Schema } from './schema';

const BUSY_TIMEOUT_MS = 5000;

/** SQLite has one writer at a time, so it neither needs nor parses `for update`. */
const withoutRowLocks: KyselyPlugin = {
  transformQuery: ({ node }) =>
    SelectQueryNode.is(node) ? { ...node, endModifiers: undefined } : node,
  transformResult: async ({ result }) => result,
};

export function sqliteFile(dataFolder: string): string {
  return path.join(dataFolder, 'kochi.sqlite');
}

export async function openSqlite(file: string): Promise<Engine> {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const writer = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  // Savepoints would otherwise copy each page they change to a temporary file.
  writer.pragma('temp_store = MEMORY');
  // Sweeps empty the log every minute, so a large deletion need not wait for that as well.
  writer.pragma('wal_autocheckpoint = 10000');
  // A connection of their own keeps readers from seeing a group that is not yet committed.
  const reader = new Sqlite(file, { readonly: true, timeout: BUSY_TIMEOUT_MS });

  const read = queriesOn(reader);
  const writes = queriesOn(writer).withPlugin(withoutRowLocks);
  const commits = createGroupCommit(writer);
  const transact: Engine['transact'] = work => commits.add(() => work(writes));
  await transact(db => migrate(db, 'sqlite'));

  return {
    read,
    transact,
    scrub: () => commits.between(() => truncateLog(writer)),
    close: () =>
      commits.between(() => {
        reader.close();
        writer.close();
      }),
  };
}

/** Prepares each distinct statement once. */
export function queriesOn(connection: Sqlite.Database): Db {
  const prepare = memoize((sql: string) => connection.prepare(sql));
  return new Kysely<Schema>({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
}

/** Gives way at once to another process's reader, such as a backup. The next sweep tries again. */
function truncateLog(writer: Sqlite.Database): void {
  writer.pragma('busy_timeout = 0');
  try {
    writer.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    writer.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}
