import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@kochi/domain';
import { SECOND } from '../time';

export const HEARTBEAT = 30 * SECOND;
/** What may wait for a client that is not reading. Past it the client is dropped, and catches up. */
const BACKLOG_BYTES = 256 * 1024;
const AS_TEXT = { binary: false };

export interface Connection {
  socket: WebSocket;
  /** The TCP connection underneath. */
  transport: Socket;
}

export function encode(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function send(socket: WebSocket, encoded: Buffer): void {
  socket.send(encoded, AS_TEXT);
  dropIfBehind(socket);
}

/** In one write to the network, which is most of the cost of sending. */
export function sendTogether({ socket, transport }: Connection, messages: Buffer[]): void {
  transport.cork();
  for (const encoded of messages) socket.send(encoded, AS_TEXT);
  transport.uncork();
  dropIfBehind(socket);
}

/** Drops the socket once it misses a heartbeat, or stops reading the answers to its own pings. */
export function watchHealth(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT);
  socket.on('pong', () => (answered = true));
  socket.on('ping', () => dropIfBehind(socket));
  socket.on('close', () => clearInterval(heartbeat));
}

function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
}
