import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { identityKey, type ResetBody } from '@kochi/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import type { Settings } from '../settings';
import { DAY, HOUR, MINUTE } from '../time';
import type { Api } from './api';
import { databaseTally, memoryTally, type Rule, type Tally, TooMany } from './tallies';

type KeyOf = Rule['keyGenerator'];

const address: KeyOf = request => normalizeIP(request.ip);
const account: KeyOf = request => request.caller.id;
const email: KeyOf = request => identityKey((request.body as ResetBody).email);
const emailAtAddress: KeyOf = request => `${email(request)} ${address(request)}`;

const per = (keyGenerator: KeyOf, max: number, timeWindow: number): Rule => ({
  keyGenerator,
  max,
  timeWindow,
});

/** A mobile carrier puts thousands of people behind one address, so those limits are wide. */
const RULES = {
  signUp: [per(address, 300, HOUR)],
  // The tight limit is per address too, so that a stranger's few guesses do not lock the owner out.
  logIn: [
    per(emailAtAddress, 10, 15 * MINUTE),
    per(address, 600, 15 * MINUTE),
    per(email, 50, HOUR),
  ],
  reset: [per(email, 5, HOUR), per(address, 100, HOUR)],
  resetConfirm: [per(email, 20, HOUR), per(address, 300, HOUR)],
  rename: [per(account, 20, HOUR)],
  geocode: [per(account, 120, MINUTE)],
  upload: [per(account, 120, HOUR), per(account, 500, DAY)],
  like: [per(account, 240, MINUTE)],
  comment: [per(account, 30, MINUTE), per(account, 1000, DAY)],
  block: [per(account, 120, HOUR)],
  report: [per(account, 30, HOUR)],
  socket: [per(address, 3000, MINUTE)],
};

export type Action = keyof typeof RULES;

/** These are too frequent to cost a write, so each process counts them for itself. */
const COUNTED_IN_MEMORY: string[] = ['geocode', 'like', 'comment', 'socket'] satisfies Action[];

export interface RateLimits {
  /** Route hooks that count the request and refuse it past a limit: `{ preHandler: count(…) }`. */
  count(action: Action): ((request: FastifyRequest, reply: FastifyReply) => Promise<void>)[];
  /** Takes a counted request off the tally again. */
  refund(action: Action, request: FastifyRequest): Promise<void>;
}

export async function createRateLimits(
  api: Api,
  settings: Settings,
  database: Database,
): Promise<RateLimits> {
  await api.register(rateLimit, { global: false });
  const tallyOf = (action: string, rules: Rule[]): Tally =>
    COUNTED_IN_MEMORY.includes(action)
      ? memoryTally(api, rules)
      : databaseTally(database, action, rules);
  const inForce = settings.RATE_LIMITS === 'on' ? Object.entries(RULES) : [];
  const tallies = new Map(inForce.map(([action, rules]) => [action, tallyOf(action, rules)]));

  return {
    count(action) {
      const tally = tallies.get(action);
      return tally ? [(request, reply) => countOrRefuse(tally, request, reply)] : [];
    },
    refund: async (action, request) => tallies.get(action)?.refund(request),
  };
}

function countOrRefuse(tally: Tally, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  return tally.add(request).catch((error: unknown) => {
    if (error instanceof TooMany) reply.header('retry-after', error.waitSeconds);
    throw error;
  });
}
