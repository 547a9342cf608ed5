import { z } from 'zod';
import { id } from './common';
import { postCounts } from './posts';

/** The client's first message on `/ws`. */
export const socketAuth = z.object({ type: z.literal('auth'), token: z.string() });
export type SocketAuth = z.infer<typeof socketAuth>;

/** `removed` tells of a deletion, hiding or removal alike; `restored` of a dismissal or an undo. */
export const liveEvent = postCounts.extend({
  type: z.enum([
    'post.created',
    'post.removed',
    'post.restored',
    'like.changed',
    'comment.created',
    'comment.removed',
    'comment.restored',
  ]),
  post_id: id,
  comment_id: id.optional(),
});
export type LiveEvent = z.infer<typeof liveEvent>;

/** A client cannot see protocol pings, so it may send `ping` and is answered `pong`. */
export type ClientMessage = SocketAuth | { type: 'ping' };

export const serverMessage = z.discriminatedUnion('type', [
  liveEvent,
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerMessage = z.infer<typeof serverMessage>;

/** Close codes after which the client should check its account rather than just reconnect. */
export const SOCKET_CLOSE = { unauthenticated: 4401, suspended: 4403 } as const;
