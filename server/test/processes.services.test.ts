import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE } from '@kochi/domain';
import { describe, expect, test } from 'vitest';
import { DAY } from '../src/time';
import {
  emptyData,
  eventually,
  kochi,
  listen,
  ok,
  outcome,
  PASSWORD,
  reportedBy,
  scratchBucket,
  startProcess,
  startServer,
  travel,
} from './support';

/** Two processes that start at once on an empty database, each with a disk of its own. */
async function startPair(env = {}) {
  const [{ DATABASE_URL }, bucket] = [await emptyData(), await scratchBucket()];
  const shared = { DATABASE_URL, ...bucket.env, ...env };
  const start = async () => startProcess({ ...(await emptyData()), ...shared });
  const [east, west] = await Promise.all([start(), start()]);
  const [author, viewer, admin] = await Promise.all([1, 2, 3].map(() => east.nobody.signUp()));
  await kochi(['admin', 'promote', admin.profile.email], shared).ended;
  return { east, west, author, viewer, admin, shared, bucket };
}

const typesHeard = ({ messages }) => messages.slice(1).map(message => message.type);

describe('two processes', () => {
  test('share posts, images and events, and a removal holds on both', async () => {
    const { west, author, viewer, admin, bucket } = await startPair();
    const listeners = [await listen(viewer), await listen(viewer.at(west))];
    const expectHeard = (...types) =>
      eventually(() => expect(listeners.map(typesHeard)).toEqual([types, types]));

    const post = ok(await author.at(west).post('/posts', await author.draft()));
    await expectHeard('post.created');
    ok(await viewer.put(`/posts/${post.id}/like`));
    await expectHeard('post.created', 'like.changed');
    expect(await viewer.at(west).list('/posts')).toMatchObject([{ like_count: 1, liked: true }]);
    expect(outcome(await west.nobody.get(post.image_url))).toBe('200');

    const [report] = await reportedBy([viewer], post);
    const [{ target }] = await admin.list('/admin/reports');
    ok(await admin.post(`/admin/reports/${report}/remove`));
    expect(await viewer.at(west).list('/posts')).toEqual([]);
    expect(outcome(await west.nobody.get(target.post.image_url))).toBe('404 not_found');
    await expectHeard('post.created', 'like.changed', 'post.removed');

    ok(await author.at(west).delete(`/posts/${post.id}`));
    expect(await bucket.files()).toEqual([]);
  });

  test('honour each other’s signed addresses, suspensions, log-outs and demotions', async () => {
    const { east, west, author, viewer, admin, shared } = await startPair();
    const post = await author.share();
    await reportedBy([viewer, admin, await east.nobody.signUp()], post);
    const [{ target }] = await admin.at(west).list('/admin/reports');
    expect(outcome(await east.nobody.get(target.post.image_url))).toBe('200');
    const sockets = [await listen(author.at(west)), await listen(viewer.at(west))];
    for (const user of [author, viewer]) ok(await user.at(west).get('/posts'));

    ok(await admin.put(`/admin/users/${author.id}/suspension`));
    expect(outcome(await author.at(west).get('/posts'))).toBe('403 suspended');
    ok(await viewer.post('/auth/logout'));
    expect(outcome(await viewer.at(west).get('/posts'))).toBe('401 unauthenticated');
    await kochi(['admin', 'demote', admin.profile.email], shared).ended;
    expect(outcome(await admin.at(west).get('/admin/reports'))).toBe('403 forbidden');

    expect(await Promise.all(sockets.map(socket => socket.closed))).toEqual([
      SOCKET_CLOSE.suspended,
      SOCKET_CLOSE.unauthenticated,
    ]);
  });

  test('allow ten wrong passwords between them, even sent at once', async () => {
    const { east, west, author } = await startPair({ RATE_LIMITS: 'on' });
    const logIn = ({ nobody }, password) =>
      nobody.post('/auth/login', { email: author.profile.email, password });

    const guesses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => logIn(index % 2 ? east : west, 'guess')),
    );
    expect(guesses.map(guess => guess.status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(20).fill(429),
    ]);
    expect(outcome(await logIn(west, PASSWORD))).toBe('429 rate_limited');
  });

  test('cannot each keep images in a folder of their own', async () => {
    const [first, second] = [await emptyData(), await emptyData()];
    const runs = [first, second].map(({ DATA_DIR }) => kochi(['start'], { ...first, DATA_DIR }));

    const loser = await Promise.race(runs.map(run => run.ended.then(() => run)));
    expect((await loser.ended).output).toContain('give each the same S3 settings');
    expect(await runs.find(run => run !== loser).address()).toMatch(/^http/);
  });
});

describe('two servers on one database', () => {
  async function setUp() {
    const east = await startServer();
    return { east, west: await startServer(east.env) };
  }

  test('pass on more events than one notification holds, in order and once', async () => {
    const { east, west } = await setUp();
    const listener = await listen((await east.signUp()).at(west));
    const counts = { like_count: 1e9, comment_count: 1e9, post_id: randomUUID() };
    const events = Array.from({ length: 400 }, (_, revision) => ({
      type: 'comment.removed',
      ...counts,
      comment_id: randomUUID(),
      revision,
    }));

    await east.services.database.write(async tx => events.forEach(tx.publish));
    await eventually(() => expect(listener.messages.slice(1)).toEqual(events));
  });

  test('can sweep at once', async () => {
    const { east, west } = await setUp();
    const user = await east.signUp();
    const [post] = await Promise.all([
      user.share(),
      ...Array.from({ length: 20 }, () => user.upload()),
    ]);
    travel(2 * DAY);

    await Promise.all([east.sweep(), west.sweep(), east.sweep(), west.sweep()]);
    expect(east.files()).toHaveLength(2);
    expect(outcome(await west.nobody.get(post.image_url))).toBe('200');
  });
});
