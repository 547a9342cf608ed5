import path from 'node:path';
import type { BusEvent, Listener } from '../events';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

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

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(settings: Settings, publish: Listener): Promise<Database> {
  const engine = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openSqlite(path.join(settings.DATA_DIR, 'kochi.sqlite'));
  await engine.migrate();

  return {
    read: engine.read,
    scrub: engine.scrub,
    close: engine.close,
    async write(work) {
      let events: BusEvent[] = [];
      const result = await engine.transact(db => {
        events = [];
        return work({ db, publish: event => events.push(event) });
      });
      if (events.length > 0) publish(events);
      return result;
    },
  };
}
