import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { memoize } from '../memoize';
import { Outage } from '../outage';
import type { Db, Schema } from './schema';

/** SQLSTATE classes: connection, resources, operator intervention, system; and a read-only standby. */
const OUT_OF_SERVICE = /^(08|53|57|58|25006)/;

/** Queries on a pool of connections. A database that is away fails them with an `Outage`. */
export function openPool(config: pg.PoolConfig): Db {
  const pool = new pg.Pool({ ...config, types: columnParsers() });
  // A lost connection fails the query that meets it, and the pool makes a new one.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const nameOf = statementNames();
  const connect = async (): Promise<PostgresPoolClient> =>
    lend(await pool.connect().catch(failAsOutage), nameOf);
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
  });
}

export function failAsOutage(cause: unknown): never {
  throw new Outage('The database', cause);
}

function lend(client: pg.PoolClient, nameOf: (text: string) => string): PostgresPoolClient {
  function fail(error: unknown): never {
    if (error instanceof pg.DatabaseError && !OUT_OF_SERVICE.test(error.code ?? '')) throw error;
    // After a timeout the query is still running, and whatever followed would wait behind it.
    void client.end();
    failAsOutage(error);
  }
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query(values.length > 0 ? { name: nameOf(text), text, values } : { text }).catch(fail);
  // Kysely's type also has a form for cursors, which are not used.
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: destroy => client.release(destroy),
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
function statementNames(): (text: string) => string {
  let count = 0;
  return memoize(() => `kochi_${count++}`);
}
