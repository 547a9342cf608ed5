import { createHash, randomBytes } from 'node:crypto';
import type { Profile, Session } from '@kochi/domain';
import type { Database, Tx } from '../db/database';
import type { Db } from '../db/schema';
import { DAY, fromNow, now } from '../time';
import { type Account, profileOf } from './queries';

/** A session ends after this long without use. */
export const IDLE_LIFETIME = 180 * DAY;
const RENEWAL_STEP = DAY;

/** Who is making a request, and with which session. */
export interface Caller extends Pick<Profile, 'id' | 'role' | 'suspended'> {
  tokenHash: string;
  expiresAt: string;
}

/** Tokens are random and long, so a fast hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSession(tx: Tx, account: Account): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: account.id,
      expires_at: fromNow(IDLE_LIFETIME),
    })
    .execute();
  return { token, profile: profileOf(account) };
}

export async function findCaller(db: Db, tokenHash: string): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
    .select(['id', 'role', 'suspended_at', 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || row.expires_at <= now()) return undefined;
  const suspended = row.suspended_at !== null;
  return { id: row.id, role: row.role, suspended, tokenHash, expiresAt: row.expires_at };
}

export async function renewSession(database: Database, caller: Caller): Promise<void> {
  if (caller.expiresAt > fromNow(IDLE_LIFETIME - RENEWAL_STEP)) return;
  await database.write(tx =>
    tx.db
      .updateTable('sessions')
      .set({ expires_at: fromNow(IDLE_LIFETIME) })
      .where('token_hash', '=', caller.tokenHash)
      .execute(),
  );
}

export function endSession(tx: Tx, caller: Caller): Promise<void> {
  return endSessionsWhere(tx, 'token_hash', '=', caller.tokenHash);
}

export function endAllSessions(tx: Tx, userId: string): Promise<void> {
  return endSessionsWhere(tx, 'user_id', '=', userId);
}

export function endExpiredSessions(tx: Tx): Promise<void> {
  return endSessionsWhere(tx, 'expires_at', '<=', now());
}

async function endSessionsWhere(
  tx: Tx,
  column: 'token_hash' | 'user_id' | 'expires_at',
  operator: '=' | '<=',
  value: string,
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where(column, operator, value)
    .returning('user_id')
    .execute();
  for (const user_id of new Set(ended.map(session => session.user_id))) {
    tx.publish({ type: 'access.changed', user_id });
  }
}
