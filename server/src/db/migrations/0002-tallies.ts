import { type Kysely, sql } from 'kysely';
import type { EngineName } from '../engine';
import { WORDS } from './0001-tables';

export async function createTallies(db: Kysely<unknown>, engine: EngineName): Promise<void> {
  const { time, clustered } = WORDS[engine];
  await sql
    .raw(
      `create table tallies (
        id text not null primary key,
        count integer not null,
        resets_at ${time} not null
      ) ${clustered}`,
    )
    .execute(db);
}
