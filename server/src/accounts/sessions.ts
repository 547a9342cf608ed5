import { hash, randomBytes } from 'node:crypto';
import type { Profile, Session } from '@kochi/domain';
import { gathered } from '../batches';
import type { Database, Tx } from '../db/database';
import { jsonTable } from '../db/jsonTable';
import { prepared } from '../db/prepared';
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
  return hash('sha256', token, 'base64url');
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

export type FindCaller = (tokenHash: string) => Promise<Caller | undefined>;

/** Nothing is remembered between look-ups, but those that arrive together share one query. */
export function callerFinder(db: Db): FindCaller {
  const findWithOthers = gathered(async (hashes: string[]) => {
    const given = JSON.stringify([...new Set(hashes)].map(token_hash => ({ token_hash })));
    const rows = await selectSessions(db, given, now());
    return new Map(rows.map(row => [row.token_hash, row]));
  });

  return async tokenHash => {
    const row = (await findWithOthers(tokenHash)).get(tokenHash);
    if (!row) return undefined;
    const suspended = row.suspended_at !== null;
    return { id: row.id, role: row.role, suspended, tokenHash, expiresAt: row.expires_at };
  };
}

const selectSessions = prepared((db, given: string, time: string) =>
  db
    .selectFrom(jsonTable(db, given, { token_hash: 'text' }).as('given'))
    .innerJoin('sessions', 'sessions.token_hash', 'given.token_hash')
    .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
    .select(['sessions.token_hash', 'id', 'role', 'suspended_at', 'expires_at'])
    .where('expires_at', '>', time),
);

export async function renewSession(database: Database, caller: Caller): Promise<void> {
  if (Date.parse(caller.expiresAt) > Date.now() + IDLE_LIFETIME - RENEWAL_STEP) return;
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
