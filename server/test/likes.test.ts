import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { isMissingParent } from '../src/db/engine';
import { inSharedWrites } from '../src/likes/sharedWrites';
import { listen, ok, reportedBy, startScene, startServer } from './support';

test('a like counts once, and taking it back restores the count', async () => {
  const [author, fan] = await (await startServer()).crowd(2);
  const post = await author.share();
  const listener = await listen(author);
  const path = `/posts/${post.id}/like`;

  const liked = ok(await fan.put(path));
  expect(liked).toMatchObject({ liked: true, like_count: 1 });
  expect(ok(await fan.put(path))).toEqual(liked);
  expect(await fan.list('/posts')).toMatchObject([liked]);
  expect(await author.list('/posts')).toMatchObject([{ liked: false, like_count: 1 }]);

  const unliked = ok(await fan.delete(path));
  expect(unliked).toMatchObject({ liked: false, like_count: 0 });
  expect(ok(await fan.delete(path))).toEqual(unliked);

  // The revision is what lets a phone ignore the first reply or event when it arrives late.
  expect(unliked.revision).toBeGreaterThan(liked.revision);
  expect(await listener.events()).toMatchObject([
    { type: 'like.changed', post_id: post.id, like_count: 1, revision: liked.revision },
    { type: 'like.changed', post_id: post.id, like_count: 0, revision: unliked.revision },
  ]);
});

test('simultaneous taps by many people leave an exact count', async () => {
  const server = await startServer();
  const fans = await server.crowd(8);
  const post = await fans[0].share();
  const path = `/posts/${post.id}/like`;

  const taps = fans.flatMap(fan => [fan.put(path), fan.delete(path), fan.put(path), fan.put(path)]);
  (await Promise.all(taps)).forEach(ok);

  const likes = await server.db.selectFrom('likes').selectAll().execute();
  expect(ok(await fans[0].get(`/posts/${post.id}`)).like_count).toBe(likes.length);
});

test('likes that share a write each get their own answer', async () => {
  const { server, author, viewer, reporters, post } = await startScene();
  const [blocked, blocker, fan] = reporters;
  const [other, hidden] = [await viewer.share(), await viewer.share()];
  await reportedBy(reporters, hidden);
  ok(await author.put(`/me/blocks/${blocked.id}`));
  ok(await blocker.put(`/me/blocks/${author.id}`));
  const listener = await listen(viewer);
  const like = inSharedWrites(server.services.database, true);

  const taps = [
    [viewer, post],
    [viewer, post],
    [fan, post],
    [blocked, post],
    [blocker, post],
    [blocked, other],
    [fan, hidden],
    [fan, { id: randomUUID() }],
  ].map(([user, { id }]) => like({ user_id: user.id, post_id: id }));
  const answers = taps.map(tap => tap.then(reply => reply.like_count).catch(error => error.code));

  expect(await Promise.all(answers)).toEqual([
    2,
    2,
    2,
    'interaction_refused',
    'not_found',
    1,
    'not_found',
    'not_found',
  ]);
  expect(await server.db.selectFrom('likes').selectAll().execute()).toHaveLength(3);
  const counts = (await listener.events()).map(event => [event.post_id, event.like_count]);
  expect(counts.sort()).toEqual(
    [
      [post.id, 2],
      [other.id, 1],
    ].sort(),
  );
});

test('a like by an account that has just gone fails alone', async () => {
  const { server, viewer, post } = await startScene();
  const like = inSharedWrites(server.services.database, true);

  const [failure, reply] = await Promise.all([
    like({ user_id: randomUUID(), post_id: post.id }).catch(error => error),
    like({ user_id: viewer.id, post_id: post.id }),
  ]);
  expect(isMissingParent(failure)).toBe(true);
  expect(reply).toMatchObject({ liked: true, like_count: 1 });
});
