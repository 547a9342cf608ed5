import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listen, ok, outcome, startServer } from './support';

async function setUp() {
  const [author, visitor] = await (await startServer()).crowd(2);
  const post = await author.share();
  const count = async () => ok(await author.get(`/posts/${post.id}`)).comment_count;
  return { author, visitor, post, count, path: `/posts/${post.id}/comments` };
}

test('comments are listed oldest first, paged and counted', async () => {
  const { author, visitor, post, path, count } = await setUp();
  const made = [];
  for (const body of ['Great view', "'); drop table posts; --", '<b>太字</b>', '四', '五']) {
    made.push(await visitor.comment(post, body));
    expect(made.at(-1)).toMatchObject({ body, post_id: post.id, author: { id: visitor.id } });
  }
  expect(await author.list(path, 2)).toEqual(made);
  expect(await count()).toBe(5);
});

test('a comment has 1 to 300 characters of cleaned text', async () => {
  const { visitor, path } = await setUp();
  const say = body => visitor.post(path, { body });

  for (const empty of ['', ' \n　', '\u200b\u3164', undefined]) {
    expect(outcome(await say(empty))).toBe('422 comment_empty body');
  }
  expect(outcome(await say('🐟'.repeat(301)))).toBe('422 comment_too_long body');
  expect(ok(await say(` ${'か\u3099'.repeat(300)} `)).body).toBe('が'.repeat(300));
  expect(ok(await say('a\0b\ud800')).body).toBe('ab');
});

test('a resent comment is made once, and stays deleted', async () => {
  const { author, visitor, post, path, count } = await setUp();
  const elsewhere = `/posts/${(await author.share()).id}/comments`;
  const listener = await listen(author);
  const body = { id: randomUUID(), body: 'Great view' };

  const replies = await Promise.all([1, 2, 3].map(() => visitor.post(path, body)));
  expect(replies.map(outcome).sort()).toEqual(['200', '200', '201']);
  expect(ok(await visitor.post(path, { id: body.id }))).toEqual(replies[0].body);
  expect(outcome(await author.post(path, body))).toBe('409 id_taken id');
  expect(outcome(await visitor.post(elsewhere, body))).toBe('409 id_taken id');

  expect(outcome(await visitor.delete(`/comments/${body.id}`))).toBe('204');
  expect(outcome(await visitor.post(path, body))).toBe('410 deleted');
  expect([await count(), await author.list(path)]).toEqual([0, []]);
  expect(await listener.events()).toMatchObject([
    { type: 'comment.created', post_id: post.id, comment_id: body.id, comment_count: 1 },
    { type: 'comment.removed', post_id: post.id, comment_id: body.id, comment_count: 0 },
  ]);
});
