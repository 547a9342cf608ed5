import { randomUUID } from 'node:crypto';
import { identityKey, type Profile } from '@kochi/domain';
import type { Selectable } from 'kysely';
import type { Tx } from '../db/database';
import { isDuplicate } from '../db/engine';
import type { Db, Schema } from '../db/schema';
import { Refusal } from '../http/refusal';
import { now } from '../time';

export type Account = Selectable<Schema['profiles']>;

export function profileOf(account: Account): Profile {
  const { id, account_name, email, role, created_at } = account;
  return { id, account_name, email, role, suspended: account.suspended_at !== null, created_at };
}

export function findAccount(db: Db, id: string): Promise<Account | undefined> {
  return db.selectFrom('profiles').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findAccountByEmail(db: Db, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('profiles')
    .selectAll()
    .where('email_key', '=', identityKey(email))
    .executeTakeFirst();
}

/** Holds off other changes to the account, and its deletion, until this write ends. */
export function lockAccount(tx: Tx, id: string): Promise<Account | undefined> {
  return tx.db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertAccount(
  tx: Tx,
  fields: Pick<Account, 'account_name' | 'email' | 'password_hash'>,
): Promise<Account> {
  return tx.db
    .insertInto('profiles')
    .values({
      ...fields,
      id: randomUUID(),
      name_key: identityKey(fields.account_name),
      email_key: identityKey(fields.email),
      created_at: now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTaken);
}

export function renameAccount(tx: Tx, id: string, name: string): Promise<Account> {
  return updateAccount(tx, id, { account_name: name, name_key: identityKey(name) }).catch(
    refuseTaken,
  );
}

export function updateAccount(tx: Tx, id: string, changes: Partial<Account>): Promise<Account> {
  return tx.db
    .updateTable('profiles')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}

function refuseTaken(error: unknown): never {
  if (isDuplicate(error, 'name_key')) throw new Refusal('account_name_taken', 'account_name');
  if (isDuplicate(error, 'email_key')) throw new Refusal('email_taken', 'email');
  throw error;
}
