import { ANSWER_MS, QUIET_MS, stayConnected } from '../../src/realtime/socket';

const EVENT = {
  type: 'like.changed',
  post_id: '6f1f3c52-5d0b-4a53-9a55-0c5d3f0f7a11',
  like_count: 1,
  comment_count: 0,
  revision: 1,
};

let sockets;
let options;
let stop;

class FakeSocket {
  sent = [];
  closed = false;
  openedAt = Date.now();
  constructor() {
    sockets.push(this);
  }
  send = text => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  receive = message => this.onmessage({ data: JSON.stringify(message) });
  accept() {
    this.onopen();
    this.receive({ type: 'ready' });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeSocket;
  sockets = [];
  options = { token: 'secret', onReady: jest.fn(), onEvent: jest.fn(), onLost: jest.fn() };
  stop = stayConnected({ url: 'ws://127.0.0.1/ws', ...options });
});

afterEach(() => stop());

/** Closes the last socket from the server's side, and tells how long the next one took to come. */
function dropAndWait() {
  const droppedAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).openedAt - droppedAt;
}

test('it sends the token first, and passes on the events that it knows', () => {
  sockets[0].accept();
  sockets[0].receive({ ...EVENT, type: 'sticker.added' });
  sockets[0].receive(EVENT);

  expect(sockets[0].sent).toEqual([{ type: 'auth', token: 'secret' }]);
  expect(options.onReady).toHaveBeenCalledTimes(1);
  expect(options.onEvent.mock.calls).toEqual([[EVENT]]);
});

test('the wait doubles up to a limit while sockets do not last, and is short after one did', () => {
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    sockets.at(-1).accept();
    const wait = dropAndWait();
    expect(wait).toBeGreaterThanOrEqual(seconds * 500);
    expect(wait).toBeLessThanOrEqual(seconds * 1000);
  }

  sockets.at(-1).accept();
  jest.advanceTimersByTime(QUIET_MS);
  expect(dropAndWait()).toBeLessThanOrEqual(1000);
});

test('a quiet socket is pinged, and replaced when no answer comes', () => {
  sockets[0].accept();
  jest.advanceTimersByTime(QUIET_MS);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'ping' });
  sockets[0].receive({ type: 'pong' });
  jest.advanceTimersByTime(QUIET_MS);
  expect(sockets[0].closed).toBe(false);

  jest.advanceTimersByTime(ANSWER_MS + 1000);
  expect(sockets.map(socket => socket.closed)).toEqual([true, false]);
});

test('a socket that never opens is replaced', () => {
  jest.advanceTimersByTime(ANSWER_MS + 1000);
  expect(sockets.map(socket => socket.closed)).toEqual([true, false]);
});

test('it reports the close code, and once stopped it stays so', () => {
  sockets[0].onclose({ code: 4401 });
  stop();
  jest.advanceTimersByTime(600_000);

  expect(options.onLost.mock.calls).toEqual([[4401]]);
  expect(sockets).toHaveLength(1);
});
