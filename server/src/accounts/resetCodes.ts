import { randomInt } from 'node:crypto';
import { LIMITS, type ResetConfirmBody } from '@kochi/domain';
import type { Database, Tx } from '../db/database';
import type { Schema } from '../db/schema';
import { Refusal } from '../http/refusal';
import { fromNow, MINUTE, now } from '../time';
import { hashSecret, matchesSecret } from './passwords';
import { findAccountByEmail, lockAccount, updateAccount } from './queries';
import { endAllSessions } from './sessions';

export const RESET_CODE_MINUTES = 30;
const MAX_TRIES = 5;

/** Makes a new code for the account, in place of any earlier one. */
export async function issueResetCode(database: Database, userId: string): Promise<string> {
  const digits = LIMITS.resetCodeDigits;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = {
    code_hash: await hashSecret(code),
    tries: 0,
    expires_at: fromNow(RESET_CODE_MINUTES * MINUTE),
  };
  await database.write(tx =>
    tx.db
      .insertInto('reset_codes')
      .values({ user_id: userId, ...fresh })
      .onConflict(conflict => conflict.column('user_id').doUpdateSet(fresh))
      .execute(),
  );
  return code;
}

/** Sets the new password, uses the code up and ends every session of the account. */
export async function resetPassword(database: Database, body: ResetConfirmBody): Promise<void> {
  const wrongCode = (): Refusal => new Refusal('reset_code_wrong', 'code');
  const account = await findAccountByEmail(database.read, body.email);
  // The try is counted before it is judged, so that simultaneous guesses cannot share one.
  const stored = account && (await database.write(tx => spendTry(tx, account.id)));
  if (!(await matchesSecret(stored?.code_hash, body.code)) || !stored) throw wrongCode();

  const password_hash = await hashSecret(body.password);
  await database.write(async tx => {
    await lockAccount(tx, stored.user_id);
    await tx.db
      .deleteFrom('reset_codes')
      .where('user_id', '=', stored.user_id)
      .where('code_hash', '=', stored.code_hash)
      .returning('user_id')
      .executeTakeFirstOrThrow(wrongCode);
    await updateAccount(tx, stored.user_id, { password_hash });
    await endAllSessions(tx, stored.user_id);
  });
}

export async function deleteExpiredResetCodes(tx: Tx): Promise<void> {
  await tx.db.deleteFrom('reset_codes').where('expires_at', '<=', now()).execute();
}

function spendTry(
  tx: Tx,
  userId: string,
): Promise<Pick<Schema['reset_codes'], 'user_id' | 'code_hash'> | undefined> {
  return tx.db
    .updateTable('reset_codes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('user_id', '=', userId)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', now())
    .returning(['user_id', 'code_hash'])
    .executeTakeFirst();
}
