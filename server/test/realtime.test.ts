import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_CLOSE } from '@kochi/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { issueResetCode } from '../src/accounts/resetCodes';
import { HEARTBEAT } from '../src/realtime/connection';
import { AUTH_DEADLINE } from '../src/realtime/routes';
import { DAY } from '../src/time';
import { listen, ok, openSocket, PASSWORD, startServer, travel } from './support';

function fakeTimers(...toFake) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => void vi.useRealTimers());
}

const likeEvents = length =>
  Array.from({ length }, (_, revision) => ({
    type: 'like.changed',
    post_id: randomUUID(),
    like_count: 1,
    comment_count: 0,
    revision,
  }));

describe('joining', () => {
  test('only a socket that has shown a token hears events', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const [stranger, member] = [await openSocket(server.url), await listen(user)];

    const { id } = await user.share();

    expect(await member.events()).toEqual([
      { type: 'post.created', post_id: id, like_count: 0, comment_count: 0, revision: 0 },
    ]);
    stranger.say({ type: 'ping' });
    expect(await stranger.closed).toBe(SOCKET_CLOSE.unauthenticated);
    expect(stranger.messages).toEqual([]);
  });

  test.each([
    ['a wrong token', '{"type":"auth","token":"x"}', SOCKET_CLOSE.unauthenticated],
    ['no token', '{"type":"auth"}', SOCKET_CLOSE.unauthenticated],
    ['not JSON', '{', SOCKET_CLOSE.unauthenticated],
    ['oversized', 'x'.repeat(2000), 1009],
  ])('a first message that is %s closes the socket', async (_, message, code) => {
    const { socket, closed } = await openSocket((await startServer()).url);
    socket.send(message);
    expect(await closed).toBe(code);
  });

  test('a socket that says nothing is closed, without its token being blamed', async () => {
    const server = await startServer();
    fakeTimers('setTimeout', 'clearTimeout');
    const { closed } = await openSocket(server.url);
    vi.advanceTimersByTime(AUTH_DEADLINE);
    expect(await closed).toBe(1008);
  });

  test('an account’s 21st socket displaces its oldest', async () => {
    const user = await (await startServer({ RATE_LIMITS: 'on' })).signUp();
    const listeners = [];
    for (let i = 0; i < 21; i++) listeners.push(await listen(user));
    await listeners[0].closed;
    expect(await listeners[1].events()).toEqual([]);
  });
});

describe('a socket closes when its token ends', () => {
  test('by log-out, which spares the account’s other sessions', async () => {
    const phone = await (await startServer()).signUp();
    const tablet = await phone.logInAgain();
    const [onPhone, onTablet] = [await listen(phone), await listen(tablet)];
    ok(await phone.post('/auth/logout'));

    expect(await onPhone.closed).toBe(SOCKET_CLOSE.unauthenticated);
    await tablet.share();
    expect(await onTablet.events()).toHaveLength(1);
  });

  test.each(
    Object.entries({
      'account deletion': (_, user) => user.delete('/me'),
      expiry: server => (travel(181 * DAY), server.sweep()),
      'a password reset': async (server, { id, profile }) =>
        server.nobody.post('/auth/reset/confirm', {
          email: profile.email,
          code: await issueResetCode(server.services.database, id),
          password: PASSWORD,
        }),
    }),
  )('by %s', async (_, end) => {
    const server = await startServer();
    const user = await server.signUp();
    const { closed } = await listen(user);
    await end(server, user);
    expect(await closed).toBe(SOCKET_CLOSE.unauthenticated);
  });

  test('by suspension, and cannot be opened again', async () => {
    const server = await startServer();
    const [admin, user] = [await server.signUpAdmin(), await server.signUp()];
    const { closed } = await listen(user);
    ok(await admin.put(`/admin/users/${user.id}/suspension`));

    expect(await closed).toBe(SOCKET_CLOSE.suspended);
    await expect(listen(user)).rejects.toThrow(String(SOCKET_CLOSE.suspended));
  });
});

describe('a socket cannot hold the server’s memory', () => {
  test('one that misses a heartbeat is dropped', async () => {
    const user = await (await startServer()).signUp();
    fakeTimers('setInterval', 'clearInterval');
    const [alive, dead] = [await listen(user), await listen(user, { autoPong: false })];

    vi.advanceTimersByTime(HEARTBEAT);
    await once(alive.socket, 'ping');
    await alive.events();
    vi.advanceTimersByTime(HEARTBEAT);

    expect(await dead.closed).toBe(1006);
    expect(await alive.events()).toEqual([]);
  });

  test('one that stops reading is dropped, while the others hear everything', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const [quick, slow] = [await listen(user), await listen(user)];
    slow.socket.pause();

    // Some 13 MB, which is more than the two ends' kernel buffers take.
    const [rounds, batch] = [200, likeEvents(500)];
    for (let round = 0; round < rounds; round++) {
      server.services.bus.publish(batch);
      expect(await quick.events()).toHaveLength(batch.length);
    }

    slow.socket.resume();
    expect(await slow.closed).toBe(1006);
    expect(slow.messages.length).toBeLessThan(rounds * batch.length);
  });

  test('a flood of events from one write sends clients to catch up instead', async () => {
    const server = await startServer();
    const { closed } = await listen(await server.signUp());
    await server.services.database.write(async tx => likeEvents(501).forEach(tx.publish));
    expect(await closed).toBe(1013);
  });
});
