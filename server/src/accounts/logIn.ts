import type { LogInBody, Session } from '@kochi/domain';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { matchesSecret } from './passwords';
import { findAccountByEmail, lockAccount } from './queries';
import { startSession } from './sessions';

export async function logIn(database: Database, { email, password }: LogInBody): Promise<Session> {
  const account = await findAccountByEmail(database.read, email);
  if (!(await matchesSecret(account?.password_hash, password)) || !account) {
    throw new Refusal('wrong_credentials');
  }
  return database.write(async tx => {
    // A reset may have finished while the old password was being checked.
    const current = await lockAccount(tx, account.id);
    if (current?.password_hash !== account.password_hash) throw new Refusal('wrong_credentials');
    return startSession(tx, current);
  });
}
