import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Database, Tx } from '../db/database';
import { fromNow, now, SECOND } from '../time';
import type { Api } from './api';
import { Refusal } from './refusal';

const KEYS_KEPT = 50_000;

export interface Rule {
  keyGenerator(request: FastifyRequest): string;
  max: number;
  timeWindow: number;
}

/** Counts one kind of request against its rules. */
export interface Tally {
  /** Refuses a request that is past a limit. */
  add(request: FastifyRequest): Promise<void>;
  refund(request: FastifyRequest): Promise<void>;
}

/** Holds for this process alone, until it ends. */
export function memoryTally(api: Api, rules: Rule[]): Tally {
  const counters = rules.map(rule => ({ ...rule, cache: KEYS_KEPT })).map(api.createRateLimit);
  return {
    async add(request) {
      for (const counter of counters) {
        const result = await counter(request);
        if (!result.isAllowed && result.isExceeded) throw new TooMany(result.ttl);
      }
    },
    async refund(request) {
      for (const counter of counters) await counter(request, { refund: true });
    },
  };
}

/** Holds across processes and restarts. A refused request is undone, and so counts for no rule. */
export function databaseTally(database: Database, name: string, rules: Rule[]): Tally {
  const forEachRule = (request: FastifyRequest, change: typeof countOne): Promise<void> =>
    database.write(async tx => {
      for (const [index, rule] of rules.entries()) {
        // Keys are e-mail and network addresses, which the table has no need to know.
        const key = `${name} ${index} ${rule.keyGenerator(request)}`;
        await change(tx, createHash('sha256').update(key).digest('base64url'), rule);
      }
    });
  return {
    add: request => forEachRule(request, countOne),
    refund: request => forEachRule(request, uncountOne),
  };
}

export async function deleteExpiredTallies(tx: Tx): Promise<void> {
  await tx.db.deleteFrom('tallies').where('resets_at', '<=', now()).execute();
}

async function countOne({ db }: Tx, id: string, { max, timeWindow }: Rule): Promise<void> {
  await db.deleteFrom('tallies').where('id', '=', id).where('resets_at', '<=', now()).execute();
  const { count, resets_at } = await db
    .insertInto('tallies')
    .values({ id, count: 1, resets_at: fromNow(timeWindow) })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({ count: eb('tallies.count', '+', 1) })),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count > max) throw new TooMany(Date.parse(resets_at) - Date.now());
}

async function uncountOne({ db }: Tx, id: string): Promise<void> {
  await db
    .updateTable('tallies')
    .set(eb => ({ count: eb('count', '-', 1) }))
    .where('id', '=', id)
    .where('count', '>', 0)
    .execute();
}

export class TooMany extends Refusal {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    super('rate_limited');
    this.waitSeconds = Math.max(1, Math.ceil(waitMs / SECOND));
  }
}
