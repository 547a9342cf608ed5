import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { identityKey, type ResetBody } from '@kochi/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { DAY, HOUR, MINUTE } from '../time';
import type { Api } from './api';
import { Refusal } from './refusal';

const KEYS_KEPT = 50_000;

type KeyOf = (request: FastifyRequest) => string;

const address: KeyOf = request => normalizeIP(request.ip);
const account: KeyOf = request => request.caller.id;
const email: KeyOf = request => identityKey((request.body as ResetBody).email);
const emailAtAddress: KeyOf = request => `${email(request)} ${address(request)}`;

const per = (keyGenerator: KeyOf, max: number, timeWindow: number) => ({
  keyGenerator,
  max,
  timeWindow,
  cache: KEYS_KEPT,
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

export interface RateLimits {
  /** Route hooks that count the request and refuse it past a limit: `{ preHandler: count(…) }`. */
  count(action: Action): ((request: FastifyRequest, reply: FastifyReply) => Promise<void>)[];
  /** Takes a counted request off the tally again. */
  refund(action: Action, request: FastifyRequest): Promise<void>;
}

export async function createRateLimits(api: Api, settings: Settings): Promise<RateLimits> {
  await api.register(rateLimit, { global: false });
  const inForce = settings.RATE_LIMITS === 'on' ? Object.entries(RULES) : [];
  const tallies = new Map(
    inForce.map(([action, rules]) => [action, rules.map(rule => api.createRateLimit(rule))]),
  );

  return {
    count: action =>
      (tallies.get(action) ?? []).map(tally => async (request, reply) => {
        const result = await tally(request);
        if (result.isAllowed || !result.isExceeded) return;
        reply.header('retry-after', result.ttlInSeconds);
        throw new Refusal('rate_limited');
      }),
    async refund(action, request) {
      for (const tally of tallies.get(action) ?? []) await tally(request, { refund: true });
    },
  };
}
