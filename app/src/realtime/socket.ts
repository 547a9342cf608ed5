import { type ClientMessage, type LiveEvent, serverMessage } from '@kochi/domain';
import { backoffMs } from '../utils/backoff';

/** A socket that died with the signal raises nothing, so after this much silence it is pinged. */
export const QUIET_MS = 25_000;
/** How long the server gets to answer a new socket or a ping. */
export const ANSWER_MS = 15_000;
/** A socket that lasted this long starts the backoff afresh. */
const STEADY_MS = 10_000;
const LONGEST_WAIT_MS = 30_000;

interface Options {
  url: string;
  token: string;
  /** From now on no event is missed. */
  onReady: () => void;
  onEvent: (event: LiveEvent) => void;
  /** The socket ended, with the server's close code if it gave one. */
  onLost: (code?: number) => void;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function stayConnected(options: Options): () => void {
  let failures = 0;
  let stop: () => void;

  function attempt(): void {
    let readyAt = Infinity;
    stop = connect({
      ...options,
      onReady: () => {
        readyAt = Date.now();
        options.onReady();
      },
      onLost: code => {
        if (Date.now() - readyAt >= STEADY_MS) failures = 0;
        const retry = setTimeout(attempt, backoffMs(failures++, LONGEST_WAIT_MS));
        stop = () => clearTimeout(retry);
        options.onLost(code);
      },
    });
  }

  attempt();
  return () => stop();
}

function connect({ url, token, onReady, onEvent, onLost }: Options): () => void {
  const socket = new WebSocket(url);
  const send = (message: ClientMessage): void => socket.send(JSON.stringify(message));
  let timer = setTimeout(lose, ANSWER_MS);

  function ping(): void {
    send({ type: 'ping' });
    timer = setTimeout(lose, ANSWER_MS);
  }

  function close(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose(code?: number): void {
    close();
    onLost(code);
  }

  socket.onopen = () => send({ type: 'auth', token });
  socket.onclose = ({ code }) => lose(code);
  socket.onmessage = ({ data }) => {
    clearTimeout(timer);
    timer = setTimeout(ping, QUIET_MS);
    // A newer server may send kinds that this app does not know.
    const message = serverMessage.safeParse(JSON.parse(data)).data;
    if (message?.type === 'ready') onReady();
    else if (message && message.type !== 'pong') onEvent(message);
  };
  return close;
}
