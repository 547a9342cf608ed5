import { type Kysely, sql } from 'kysely';

const STATEMENTS = [
  'drop index likes_by_user',
  'alter table likes add column post_seq bigint not null default 0',
  'update likes set post_seq = (select seq from posts where id = post_id)',
  'create index likes_by_user on likes (user_id, post_seq)',
];

/** A viewer's likes on one feed page then lie side by side, however many others they have given. */
export async function orderLikesByPost(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
