import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE } from '../src/time';
import { listen, ok, outcome, reportedBy, startScene, travel } from './support';

test('an item is reported once per person, and never by its author', async () => {
  const { admin, author, viewer, post } = await startScene();

  expect(outcome(await viewer.report(post, 'rude'))).toBe('422 reason_required reason');
  expect(outcome(await viewer.report(post, 'other', 'あ'.repeat(501)))).toBe(
    '422 note_too_long note',
  );
  expect(outcome(await viewer.report({ id: randomUUID() }))).toBe('404 not_found');
  expect(outcome(await author.report(post))).toBe('422 own_content');

  const replies = await Promise.all([1, 2, 3].map(() => viewer.report(post)));
  expect(replies.map(outcome).sort()).toEqual([
    '201',
    '409 already_reported',
    '409 already_reported',
  ]);
  expect(await admin.list('/admin/reports')).toMatchObject([{ count: 1, hidden: false }]);
});

test('the third open report hides a post everywhere at once', async () => {
  const { server, author, viewer, reporters, post } = await startScene();
  const listener = await listen(viewer);
  const path = `/posts/${post.id}`;
  await reportedBy(reporters.slice(0, 2), post);
  expect(await viewer.list('/posts')).toEqual([post]);
  expect(await listener.events()).toEqual([]);

  ok(await reporters[2].report(post));

  expect(await listener.events()).toMatchObject([{ type: 'post.removed', post_id: post.id }]);
  expect([await viewer.list('/posts'), await author.list('/posts')]).toEqual([[], []]);
  const attempts = await Promise.all([
    viewer.get(path),
    viewer.get(`${path}/comments`),
    ...[viewer, author].map(user => user.put(`${path}/like`)),
    ...[viewer, author].map(user => user.post(`${path}/comments`, { body: 'Hello' })),
    ...[post.image_url, post.thumbnail_url].map(server.nobody.get),
  ]);
  expect(attempts.map(outcome)).toEqual(Array(8).fill('404 not_found'));
});

test('its author sees it under review, with a short-lived image address and no reporter', async () => {
  const { server, author, reporters, post } = await startScene();
  const other = await author.share();
  await reportedBy(reporters, post);
  await reportedBy(reporters, other);

  const own = ok(await author.get(`/posts/${post.id}`));
  expect(own.state).toBe('under_review');
  const everythingSeen = JSON.stringify([own, await author.list('/me/posts')]);
  for (const { id } of reporters) expect(everythingSeen).not.toContain(id);

  const image = await server.nobody.get(own.thumbnail_url);
  expect([image.status, image.headers.get('cache-control')]).toEqual([200, 'private, no-store']);
  const pass = own.image_url.slice(post.image_url.length);
  for (const address of [other.image_url + pass, `${own.image_url}x`, `${post.image_url}?pass=é`]) {
    expect(outcome(await server.nobody.get(address))).toBe('404 not_found');
  }
  travel(21 * MINUTE);
  expect(outcome(await server.nobody.get(own.image_url))).toBe('404 not_found');
});

test('a hidden comment leaves the list and the count, but its author sees it marked', async () => {
  const { author, viewer, reporters, post } = await startScene();
  const comment = await viewer.comment(post);
  const listener = await listen(author);

  (await Promise.all([author, ...reporters].map(user => user.report(comment)))).forEach(ok);

  expect(await listener.events()).toMatchObject([
    { type: 'comment.removed', comment_id: comment.id, comment_count: 0 },
  ]);
  expect(await author.list(`/posts/${post.id}/comments`)).toEqual([]);
  expect(await viewer.list(`/posts/${post.id}/comments`)).toMatchObject([
    { state: 'under_review' },
  ]);
  ok(await viewer.delete(`/comments/${comment.id}`));
  expect(await author.list('/posts')).toMatchObject([{ comment_count: 0 }]);
});

test('a comment that borrows its post’s id is a different item', async () => {
  const { admin, viewer, reporters, post } = await startScene();
  const twin = ok(await viewer.post(`/posts/${post.id}/comments`, { id: post.id, body: 'Twin' }));
  await reportedBy(reporters, twin);
  ok(await reporters[0].report(post));

  expect(await admin.list('/admin/reports')).toMatchObject([
    { target_type: 'comment', reasons: { spam: 3 } },
    { target_type: 'post', reasons: { spam: 1 }, target: { comment: null } },
  ]);
  ok(await viewer.delete(`/comments/${twin.id}`));
  expect(await admin.list('/admin/reports')).toMatchObject([{ target_type: 'post', count: 1 }]);
});
