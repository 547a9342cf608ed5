import { type Kysely, sql } from 'kysely';
import type { EngineName } from '../engine';

/** Keeps what a feed page looks up in a few pages of index. SQLite's clustered tables already do. */
export async function createFeedIndexes(db: Kysely<unknown>, engine: EngineName): Promise<void> {
  if (engine === 'sqlite') return;
  await sql`
    create index profile_names on profiles (id) include (account_name);
    drop index likes_by_user;
    create index likes_by_user on likes (user_id, post_id)`.execute(db);
}
