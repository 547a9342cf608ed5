import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { hasCode } from '../hasCode';
import type { Engine } from './engine';
import { migrate } from './migrate';
import type { Schema } from './schema';

const DEADLOCK = ['40P01'];
const ATTEMPTS = 5;

export function openPostgres(url: string): Engine {
  const pool = new pg.Pool({ connectionString: url, types: columnParsers() });
  // A lost connection fails the query that meets it, and the pool makes a new one.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const db = new Kysely<Schema>({ dialect: new PostgresDialect({ pool: preparing(pool) }) });

  return {
    read: db,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          if (attempt === ATTEMPTS || !hasCode(error, DEADLOCK)) throw error;
        }
      }
    },
    migrate: () => migrate(db, 'postgres'),
    // PostgreSQL's own vacuum does this.
    scrub: async () => {},
    close: () => db.destroy(),
  };
}

/** Reads columns as SQLite gives them: numbers as numbers, times as ISO text. */
function columnParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, 'text', text => new Date(text).toISOString());
  return parsers;
}

/** Names each distinct statement, so that a connection prepares it once. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string): string => {
    const name = names.get(text) ?? `kochi_${names.size}`;
    names.set(text, name);
    return name;
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query(values.length > 0 ? { name: nameOf(text), text, values } : { text });
      // Kysely's type also has a form for cursors, which are not used.
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
  };
}
