import { type Database, withDatabase } from '../db/database';
import { sqliteFile } from '../db/sqlite';
import { summariseQueue } from '../moderation/queue';
import type { Settings } from '../settings';
import { configuredStore } from '../storage/openStore';
import { markStore } from '../storage/pairing';
import { HOUR, MINUTE } from '../time';
import { describeResetCode, setRole } from './accounts';
import { backUp, restore } from './backup';
import { requireDatabaseFile } from './databaseFile';
import { move } from './move';

export interface Task {
  /** The names of its arguments, all of them required. */
  takes: string[];
  does: string;
  /** Returns what to tell the operator. */
  run(settings: Settings, ...args: string[]): Promise<string>;
}

export const TASKS: Record<string, Task> = {
  promote: {
    takes: ['EMAIL'],
    does: 'Make an account an admin',
    run: (settings, email) =>
      withServersDatabase(settings, database => setRole(database, email, 'admin')),
  },
  demote: {
    takes: ['EMAIL'],
    does: 'Make an admin an ordinary user',
    run: (settings, email) =>
      withServersDatabase(settings, database => setRole(database, email, 'user')),
  },
  queue: {
    takes: [],
    does: 'Show how many reported items await review, and the oldest one’s age',
    run: settings => withServersDatabase(settings, describeQueue),
  },
  'reset-code': {
    takes: ['EMAIL'],
    does: 'Issue a password reset code for you to pass on',
    run: (settings, email) =>
      withServersDatabase(settings, database => describeResetCode(database, email)),
  },
  backup: {
    takes: ['FOLDER'],
    does: 'Copy the embedded database and its images, even while the server runs',
    run: backUp,
  },
  restore: {
    takes: ['FOLDER'],
    does: 'Copy a backup into a DATA_DIR that has no database',
    run: restore,
  },
  move: {
    takes: [],
    does: 'Copy a stopped server’s DATA_DIR to DATABASE_URL and the S3 store',
    run: move,
  },
  'adopt-store': {
    takes: [],
    does: 'Accept the configured image store, after losing the one this database had',
    run: adoptStore,
  },
};

/** A mistyped DATA_DIR must not get a new database, whose queue would look empty. */
function withServersDatabase<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (!settings.DATABASE_URL) requireDatabaseFile(sqliteFile(settings.DATA_DIR));
  return withDatabase(settings, work);
}

async function describeQueue(database: Database): Promise<string> {
  const { open_count, oldest_at } = await summariseQueue(database.read);
  const size = `Items awaiting review: ${open_count}`;
  if (!oldest_at) return size;
  const age = Date.now() - Date.parse(oldest_at);
  return `${size}\nOldest report: ${Math.floor(age / HOUR)} h ${Math.floor((age % HOUR) / MINUTE)} min ago`;
}

async function adoptStore(settings: Settings): Promise<string> {
  await withServersDatabase(settings, ({ read }) => markStore(read, configuredStore(settings)));
  return 'The server will now start with this store. Images that are not in it answer 404.';
}
