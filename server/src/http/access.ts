import type { FastifyRequest } from 'fastify';
import { type Caller, callerFinder, hashToken, renewSession } from '../accounts/sessions';
import type { Database } from '../db/database';
import type { Api } from './api';
import { Refusal } from './refusal';

/** `active` is any signed-in user who is not suspended. */
type Access = 'public' | 'even_suspended' | 'active' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is for `active` users. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Route options: `{ config: PUBLIC }`. */
export const PUBLIC = { access: 'public' } as const;
export const EVEN_SUSPENDED = { access: 'even_suspended' } as const;
export const ADMIN = { access: 'admin' } as const;

/** Checks the session, suspension and role on every call, before its body is read. */
export function guardRoutes(api: Api, database: Database): void {
  const findCaller = callerFinder(database.read);
  api.decorateRequest('caller');
  api.addHook('onRequest', async request => {
    const { access = 'active' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = bearerToken(request);
    const caller = token && (await findCaller(hashToken(token)));
    if (!caller) throw new Refusal('unauthenticated');
    if (caller.suspended && access !== 'even_suspended') throw new Refusal('suspended');
    if (access === 'admin' && caller.role !== 'admin') throw new Refusal('forbidden');
    request.caller = caller;
    renewSession(database, caller).catch((err: unknown) =>
      request.log.warn({ err }, 'A session could not be renewed'),
    );
  });
}

function bearerToken(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
