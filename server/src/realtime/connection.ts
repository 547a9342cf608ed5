import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@kochi/domain';
import { SECOND } from '../time';

export const HEARTBEAT = 30 * SECOND;
/** What may wait for a client that is not reading. Past it the client is dropped, and catches up. */
const BACKLOG_BYTES = 256 * 1024;
const FINAL_TEXT_FRAME = 0x81;
const TWO_BYTE_LENGTH = 126;

export interface Connection {
  socket: WebSocket;
  /** The TCP connection underneath. */
  transport: Socket;
}

export function encode(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function send(socket: WebSocket, encoded: Buffer): void {
  socket.send(encoded, { binary: false });
  dropIfBehind(socket);
}

/** Frames messages once for any number of sockets. The library would do so for each socket anew. */
export function frameAll(messages: ServerMessage[]): Buffer {
  return Buffer.concat(messages.map(encode).flatMap(text => [frameHead(text.length), text]));
}

export function sendFramed({ socket, transport }: Connection, frames: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  transport.write(frames);
  dropIfBehind(socket);
}

/** RFC 6455, section 5.2, for a whole text message of under 64 KB. */
function frameHead(length: number): Buffer {
  const size = length < TWO_BYTE_LENGTH ? [length] : [TWO_BYTE_LENGTH, length >> 8, length & 0xff];
  return Buffer.from([FINAL_TEXT_FRAME, ...size]);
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
