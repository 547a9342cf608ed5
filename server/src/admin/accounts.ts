import type { Profile } from '@kochi/domain';
import { type Account, findAccountByEmail, updateAccount } from '../accounts/queries';
import { issueResetCode, RESET_CODE_MINUTES } from '../accounts/resetCodes';
import type { Database } from '../db/database';
import { OperatorError } from '../operatorError';

export async function setRole(
  database: Database,
  email: string,
  role: Profile['role'],
): Promise<string> {
  const { id, account_name } = await accountOf(database, email);
  await database.write(async tx => {
    await updateAccount(tx, id, { role });
    tx.publish({ type: 'access.changed', user_id: id });
  });
  return `${account_name} is now ${role === 'admin' ? 'an admin' : 'an ordinary user'}.`;
}

export async function describeResetCode(database: Database, email: string): Promise<string> {
  const { id, account_name } = await accountOf(database, email);
  const code = await issueResetCode(database, id);
  return `Reset code for ${account_name}: ${code}\nIt works once, within ${RESET_CODE_MINUTES} minutes.`;
}

async function accountOf(database: Database, email: string): Promise<Account> {
  const account = await findAccountByEmail(database.read, email);
  if (account) return account;
  throw new OperatorError(
    `No account has the address ${email}. Check it, and that DATA_DIR or DATABASE_URL is the server’s.`,
  );
}
