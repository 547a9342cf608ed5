import type pg from 'pg';
import type { Listener } from '../events';
import { hasCode } from '../hasCode';
import { MINUTE, SECOND } from '../time';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openPool } from './postgresPool';
import { openRelay } from './relay';

const DEADLOCK = ['40P01'];
const ATTEMPTS = 5;
const QUERY_TIMEOUT = 20 * SECOND;

export async function openPostgres(url: string, publish: Listener): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    fallback_application_name: 'kochi',
    connectionTimeoutMillis: 10 * SECOND,
    // A machine that vanishes in mid-write must not keep its locks.
    idle_in_transaction_session_timeout: MINUTE,
  };
  // A pool of its own, since a migration may take longer than any request's query.
  const patient = openPool(config);
  await migrate(patient, 'postgres').finally(() => patient.destroy());

  const db = openPool({ ...config, query_timeout: QUERY_TIMEOUT });
  const relay = await openRelay(config, db, publish);

  return {
    read: db,
    peers: relay,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          if (attempt === ATTEMPTS || !hasCode(error, DEADLOCK)) throw error;
        }
      }
    },
    // PostgreSQL's own vacuum does this.
    scrub: async () => {},
    async close() {
      await relay.close();
      await db.destroy();
    },
  };
}
