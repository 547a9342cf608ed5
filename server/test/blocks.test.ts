import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, outcome, startServer } from './support';

test('a block hides a person from the blocker only, and keeps them off the blocker’s posts', async () => {
  const [blocker, pest, other] = await (await startServer()).crowd(3);
  const [own, pests] = [await blocker.share(), await pest.share()];
  const comment = await pest.comment(own);
  const [like, comments] = [`/posts/${own.id}/like`, `/posts/${own.id}/comments`];
  ok(await pest.put(like));

  expect(outcome(await blocker.put(`/me/blocks/${pest.id}`))).toBe('204');

  expect([await blocker.ids('/posts'), await blocker.ids(comments)]).toEqual([[own.id], []]);
  expect(outcome(await blocker.get(`/posts/${pests.id}`))).toBe('404 not_found');
  for (const user of [pest, other]) {
    expect(await user.ids('/posts')).toEqual([pests.id, own.id]);
    expect(await user.ids(comments)).toEqual([comment.id]);
  }
  expect(ok(await pest.delete(like)).like_count).toBe(0);
  expect(outcome(await pest.put(like))).toBe('403 interaction_refused');
  expect(outcome(await pest.post(comments, { body: 'Hey' }))).toBe('403 interaction_refused');

  ok(await blocker.delete(`/me/blocks/${pest.id}`));
  expect(await blocker.ids('/posts')).toEqual([pests.id, own.id]);
  expect(outcome(await pest.put(like))).toBe('200');
});

test('blocks are listed latest first, once each', async () => {
  const [blocker, first, second] = await (await startServer()).crowd(3);
  for (const { id } of [first, second, first]) ok(await blocker.put(`/me/blocks/${id}`));

  expect(await blocker.ids('/me/blocks', 1)).toEqual([second.id, first.id]);
  expect(await first.list('/me/blocks')).toEqual([]);
  expect(outcome(await blocker.put(`/me/blocks/${blocker.id}`))).toBe('422 own_content');
  expect(outcome(await blocker.put(`/me/blocks/${randomUUID()}`))).toBe('404 not_found');
});

test('a block stops no report, and never affects the queue', async () => {
  const server = await startServer();
  const [admin, pest] = [await server.signUpAdmin(), await server.signUp()];
  const post = await pest.share();
  ok(await admin.put(`/me/blocks/${pest.id}`));
  ok(await admin.report(post));
  expect(await admin.list('/admin/reports')).toMatchObject([{ target: { post: { id: post.id } } }]);
});
