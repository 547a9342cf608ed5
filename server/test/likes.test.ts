import { expect, test } from 'vitest';
import { listen, ok, startServer } from './support';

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
