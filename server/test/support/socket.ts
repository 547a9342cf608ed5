import { EventEmitter, once } from 'node:events';
import type { LiveEvent, ServerMessage } from '@kochi/domain';
import { onTestFinished, vi } from 'vitest';
import WebSocket, { type ClientOptions } from 'ws';
import type { Client } from './client';

/** Waits until an assertion holds, with patience enough for a loaded machine. */
export function eventually<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}

/** A socket on `/ws` that has said nothing yet. It is closed when the test ends. */
export async function openSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  onTestFinished(() => socket.terminate());
  const messages: ServerMessage[] = [];
  const arrivals = new EventEmitter();
  socket.on('message', data => {
    const message = JSON.parse(String(data));
    messages.push(message);
    arrivals.emit(message.type);
  });
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const say = (message: unknown) => socket.send(JSON.stringify(message));
  const heard = (type: string) =>
    Promise.race([
      once(arrivals, type),
      closed.then(code => Promise.reject(new Error(`The socket closed with ${code}`))),
    ]);

  return {
    socket,
    messages,
    closed,
    say,
    heard,
    /** The events since the last call. The round trip makes sure that none is still on its way. */
    async events() {
      say({ type: 'ping' });
      await heard('pong');
      return messages.splice(0).filter((message): message is LiveEvent => 'post_id' in message);
    },
  };
}

/** A socket that is signed in and ready. */
export async function listen({ url, token }: Client, options?: ClientOptions) {
  const listener = await openSocket(url, options);
  listener.say({ type: 'auth', token });
  await listener.heard('ready');
  return listener;
}
