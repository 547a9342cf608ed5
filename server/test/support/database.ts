import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Names a PostgreSQL server on which the tests may create databases. Unset, they use SQLite. */
const POSTGRES = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(POSTGRES);

/** An empty data folder and database, as the settings that name them. */
export async function scratchData() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'kochi-test-'));
  const name = `kochi_test_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES) await administer(`create database ${name}`);
  const DATABASE_URL = POSTGRES && Object.assign(new URL(POSTGRES), { pathname: name }).href;

  return {
    env: { DATA_DIR, DATABASE_URL },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (POSTGRES) await administer(`drop database ${name} with (force)`);
    },
  };
}

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
