import type { Socket } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { SECOND } from '../time';
import type { Api } from './api';
import { Refusal } from './refusal';

/** How long requests in flight may take once the server is closing. */
export const SHUTDOWN_GRACE = 25 * SECOND;
const DRAIN_STEP_MS = 200;
/** Hanging up on a client that is still sending would lose it the reply. */
const LINGER = 3 * SECOND;

/** Tells a client whose body has stopped coming, where Node would only hang up. */
export function answerStalledBodies(api: Api): void {
  api.addHook('onRequest', (request, reply, done) => {
    request.raw.once('timeout', () => {
      if (reply.sent) request.socket.destroy();
      else reply.header('connection', 'close').send(new Refusal('request_timeout'));
    });
    done();
  });
}

/** Node would otherwise read a refused body to its end, however far off that is. */
export function cutOffSoon({ raw, socket }: FastifyRequest): void {
  setTimeout(() => raw.complete || socket.destroy(), LINGER).unref();
}

/** On closing, ends each connection as soon as it has no request, and all of them after the grace. */
export function drainOnClose(api: Api): void {
  const sockets = new Set<Socket>();
  api.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  api.addHook('preClose', async () => {
    const deadline = performance.now() + SHUTDOWN_GRACE;
    const drain = setInterval(() => {
      api.server.closeIdleConnections();
      for (const socket of sockets) {
        // Browsers and proxies open connections ahead of need, which Node does not count as idle.
        if (socket.bytesRead === 0 || performance.now() > deadline) socket.destroy();
      }
    }, DRAIN_STEP_MS).unref();
    api.server.once('close', () => clearInterval(drain));
  });
}
