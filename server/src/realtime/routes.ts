import websocket from '@fastify/websocket';
import { SOCKET_CLOSE, socketAuth } from '@kochi/domain';
import { z } from 'zod';
import { hashToken } from '../accounts/sessions';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { SECOND } from '../time';
import { type Connection, encode, send, watchHealth } from './connection';
import { createHub, type Hub } from './hub';

export const AUTH_DEADLINE = 15 * SECOND;
const MESSAGE_BYTES = 1024;
const POLICY_VIOLATION = 1008;
const PONG = encode({ type: 'pong' });
const ping = z.object({ type: z.literal('ping') });

export async function realtimeRoutes(api: Api, services: Services): Promise<void> {
  const hub = createHub(services, api.log);
  await api.register(websocket, {
    options: { maxPayload: MESSAGE_BYTES },
    // The library has already sent the close code, and a client's bad frame is no fault of ours.
    errorHandler: (_error, socket) => socket.terminate(),
  });

  // The token comes in the first message, which keeps it out of addresses and logs.
  api.get(
    '/ws',
    { config: PUBLIC, websocket: true, onRequest: services.limits.count('socket') },
    (socket, request) => greet({ socket, transport: request.socket }, hub),
  );
}

function greet(connection: Connection, hub: Hub): void {
  const { socket } = connection;
  watchHealth(socket);
  // Not `unauthenticated`: on a weak signal the token may be good, and only late.
  const deadline = setTimeout(() => socket.close(POLICY_VIOLATION), AUTH_DEADLINE);
  socket.on('close', () => clearTimeout(deadline));

  socket.once('message', first => {
    clearTimeout(deadline);
    const auth = read(socketAuth, first);
    if (!auth) return socket.close(SOCKET_CLOSE.unauthenticated);
    void hub.join(connection, hashToken(auth.token));
    socket.on('message', data => read(ping, data) && send(socket, PONG));
  });
}

function read<Message>(schema: z.ZodType<Message>, data: unknown): Message | undefined {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}
