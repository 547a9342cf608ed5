import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { runStatement } from '../../../scripts/scratch/postgres';

/** The `services` project runs the tests on PostgreSQL, and the others on SQLite. */
const POSTGRES = inject('postgres');

/** An empty data folder and database, as the settings that name them. */
export async function scratchData() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'kochi-test-'));
  const name = `kochi_test_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES) await runStatement(POSTGRES, `create database ${name}`);
  const DATABASE_URL = POSTGRES && Object.assign(new URL(POSTGRES), { pathname: name }).href;

  return {
    env: { DATA_DIR, DATABASE_URL },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (POSTGRES) await runStatement(POSTGRES, `drop database ${name} with (force)`);
    },
  };
}

/** The same, until the current test ends. */
export async function emptyData() {
  const data = await scratchData();
  onTestFinished(data.remove);
  return data.env;
}
