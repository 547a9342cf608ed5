import type { Profile } from '@kochi/domain';
import { type Account, findAccountByEmail, updateAccount } from '../accounts/queries';
import { issueResetCode, RESET_CODE_MINUTES } from '../accounts/resetCodes';
import type { Database } from '../db/database';
import { summariseQueue } from '../moderation/queue';
import { OperatorError } from '../operatorError';
import { HOUR, MINUTE } from '../time';

export interface Task {
  /** The names of its arguments, all of them required. */
  takes: string[];
  does: string;
  /** Returns what to tell the operator. */
  run(database: Database, ...args: string[]): Promise<string>;
}

export const TASKS: Record<string, Task> = {
  promote: {
    takes: ['EMAIL'],
    does: 'Make an account an admin',
    run: (database, email) => setRole(database, email, 'admin'),
  },
  demote: {
    takes: ['EMAIL'],
    does: 'Make an admin an ordinary user',
    run: (database, email) => setRole(database, email, 'user'),
  },
  queue: {
    takes: [],
    does: 'Show how many reported items await review, and the oldest one’s age',
    run: describeQueue,
  },
  'reset-code': {
    takes: ['EMAIL'],
    does: 'Issue a password reset code for you to pass on',
    run: describeResetCode,
  },
};

async function setRole(database: Database, email: string, role: Profile['role']): Promise<string> {
  const { id, account_name } = await accountOf(database, email);
  await database.write(async tx => {
    await updateAccount(tx, id, { role });
    tx.publish({ type: 'access.changed', user_id: id });
  });
  return `${account_name} is now ${role === 'admin' ? 'an admin' : 'an ordinary user'}.`;
}

async function describeQueue(database: Database): Promise<string> {
  const { open_count, oldest_at } = await summariseQueue(database.read);
  const size = `Items awaiting review: ${open_count}`;
  if (!oldest_at) return size;
  const age = Date.now() - Date.parse(oldest_at);
  return `${size}\nOldest report: ${Math.floor(age / HOUR)} h ${Math.floor((age % HOUR) / MINUTE)} min ago`;
}

async function describeResetCode(database: Database, email: string): Promise<string> {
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
