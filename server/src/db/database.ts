import { type BusEvent, condense, type Listener } from '../events';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import type { Db } from './schema';
import { openSqlite, sqliteFile } from './sqlite';

export interface Tx {
  db: Db;
  /** Sends the event once this write is committed, and never if it is not. */
  publish(event: BusEvent): void;
}

export interface Database extends Pick<Engine, 'read' | 'scrub' | 'close'> {
  /**
   * Runs `work` in a transaction and resolves once that is durable. `work` may be run again after
   * a deadlock and holds up other writers, so it must do nothing but query.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

const takesAccessAway = ({ type }: BusEvent): boolean =>
  type === 'access.changed' || type === 'gap';

/**
 * Opens the configured database and brings its tables up to date. `publish` is given the events of
 * every process's writes.
 */
export async function openDatabase(settings: Settings, publish: Listener): Promise<Database> {
  const { read, transact, peers, scrub, close } = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, publish)
    : await openSqlite(sqliteFile(settings.DATA_DIR));

  return {
    read,
    scrub,
    close,
    async write(work) {
      const { result, events } = await transact(async db => {
        const made: BusEvent[] = [];
        const result = await work({ db, publish: event => made.push(event) });
        const events = condense(made);
        if (peers && events.some(takesAccessAway)) await peers.tellOnCommit(db, events);
        return { result, events };
      });
      if (!events.some(takesAccessAway)) peers?.tellSoon(events);
      if (events.length > 0) publish(events);
      return result;
    },
  };
}

/** Opens the database for one task of a process that serves nobody. */
export async function withDatabase<Result>(
  settings: Settings,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings, () => {});
  return task(database).finally(database.close);
}
