import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Db } from '../db/schema';
import { queriesOn } from '../db/sqlite';
import { hasCode } from '../hasCode';
import { OperatorError } from '../operatorError';

export interface DatabaseFile {
  connection: Sqlite.Database;
  db: Db;
}

export function requireDatabaseFile(file: string): void {
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}.`);
}

/** Works on an embedded database as it is, without creating or migrating it. */
export async function withDatabaseFile<Result>(
  file: string,
  options: Sqlite.Options,
  work: (opened: DatabaseFile) => Promise<Result>,
): Promise<Result> {
  requireDatabaseFile(file);
  const connection = new Sqlite(file, options);
  try {
    return await work({ connection, db: queriesOn(connection) });
  } catch (error) {
    if (!hasCode(error, ['SQLITE_CORRUPT', 'SQLITE_NOTADB'])) throw error;
    throw new OperatorError(`The database at ${file} is damaged.`);
  } finally {
    connection.close();
  }
}
