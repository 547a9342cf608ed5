import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { THREAD_SLICE } from '../src/posts/threads';
import { listen, ok, outcome, PASSWORD, reportedBy, startScene, startServer } from './support';

const rowsOf = (server, table) => server.db.selectFrom(table).selectAll().execute();

describe('deleting a post', () => {
  test.each(['visible', 'under_review', 'removed'])(
    'takes all that is on a %s one',
    async state => {
      const { server, admin, author, viewer, reporters, post } = await startScene();
      ok(await viewer.put(`/posts/${post.id}/like`));
      ok(await author.report(await viewer.comment(post)));
      const [report] = await reportedBy(state === 'visible' ? [viewer] : reporters, post);
      if (state === 'removed') ok(await admin.post(`/admin/reports/${report}/remove`));
      expect(await author.list('/me/posts')).toMatchObject([{ state }]);
      const listener = await listen(viewer);

      expect(outcome(await author.delete(`/posts/${post.id}`))).toBe('204');

      expect(server.files()).toEqual([]);
      for (const table of ['posts', 'likes', 'comments', 'reports', 'review_queue']) {
        expect(await rowsOf(server, table)).toEqual([]);
      }
      for (const address of [post.image_url, post.thumbnail_url, `/posts/${post.id}`]) {
        expect(outcome(await author.get(address))).toBe('404 not_found');
      }
      expect(await listener.events()).toMatchObject([{ type: 'post.removed', post_id: post.id }]);
      expect(outcome(await author.delete(`/posts/${post.id}`))).toBe('404 not_found');
    },
  );
});

describe('a thread too long to erase at once', () => {
  async function sceneWithLongThread() {
    const scene = await startScene();
    const { server, viewer, post } = scene;
    const [{ seq: post_seq, created_at }] = await rowsOf(server, 'posts');
    const fans = Array.from({ length: 2 * THREAD_SLICE + 1 }, () => randomUUID());
    const insert = (db, table, rowOf) =>
      db
        .insertInto(table)
        .values(fans.map(id => ({ ...rowOf(id), created_at })))
        .execute();
    await server.services.database.write(async ({ db }) => {
      await insert(db, 'profiles', id => {
        return { id, account_name: id, name_key: id, email: id, email_key: id, password_hash: '' };
      });
      await insert(db, 'likes', user_id => ({ post_id: post.id, post_seq, user_id }));
      await insert(db, 'comments', id => ({ id, post_id: post.id, author_id: id, body: 'Wow' }));
    });
    return { ...scene, last: await viewer.comment(post) };
  }

  test('is out of reach at once, and the sweep erases it and no other', async () => {
    const { server, author, viewer, post, last } = await sceneWithLongThread();
    const other = await author.share();
    const kept = await viewer.comment(other);
    ok(await viewer.put(`/posts/${other.id}/like`));

    expect(outcome(await author.delete(`/posts/${post.id}`))).toBe('204');

    const comments = `/posts/${post.id}/comments`;
    expect(outcome(await viewer.get(comments))).toBe('404 not_found');
    expect(outcome(await viewer.post(comments, { id: last.id, body: 'Hi' }))).toBe('410 deleted');
    expect(outcome(await author.report(last))).toBe('404 not_found');

    await server.sweep();
    expect(await rowsOf(server, 'comments')).toMatchObject([{ id: kept.id }]);
    expect(await rowsOf(server, 'likes')).toMatchObject([{ post_id: other.id }]);
    expect(await rowsOf(server, 'leftover_threads')).toEqual([]);
  });

  test('cannot be inherited by a new post with the same id', async () => {
    const { author, viewer, post } = await sceneWithLongThread();
    ok(await author.delete('/me'));

    const reply = await viewer.post('/posts', await viewer.draft({ id: post.id }));
    expect(outcome(reply)).toBe('409 id_taken id');
  });
});

describe('deleting an account', () => {
  test('erases all that it made, corrects others’ counts, and frees its name', async () => {
    const { server, admin, author, viewer: leaver, reporters, post } = await startScene();
    const own = await leaver.share();
    await leaver.upload();
    const tablet = await leaver.logInAgain();
    for (const user of [leaver, author]) ok(await user.put(`/posts/${post.id}/like`));
    const [shown, hidden] = [await leaver.comment(post), await leaver.comment(post)];
    const kept = await author.comment(post);
    await reportedBy(reporters, hidden);
    ok(await author.put(`/me/blocks/${leaver.id}`));
    const listener = await listen(reporters[0]);

    expect(outcome(await leaver.delete('/me'))).toBe('204');

    const { email, account_name } = leaver.profile;
    expect(outcome(await tablet.get('/me'))).toBe('401 unauthenticated');
    expect((await server.nobody.post('/auth/login', { email, password: PASSWORD })).status).toBe(
      401,
    );
    expect(await admin.list('/posts')).toMatchObject([{ like_count: 1, comment_count: 1 }]);
    expect(await admin.ids(`/posts/${post.id}/comments`)).toEqual([kept.id]);
    expect(await admin.list('/admin/reports')).toEqual([]);
    expect(await admin.list('/admin/actions')).toMatchObject([{ subject: null, target: null }]);
    expect(await author.list('/me/blocks')).toEqual([]);
    expect(server.files()).toHaveLength(2);
    expect(await listener.events()).toMatchObject([
      { type: 'post.removed', post_id: own.id },
      { type: 'like.changed', post_id: post.id, like_count: 1 },
      { type: 'comment.removed', comment_id: shown.id, comment_count: 1 },
    ]);
    expect((await server.signUp({ email, account_name })).id).not.toBe(leaver.id);
  });

  test('withdraws its open reports', async () => {
    const { admin, viewer, reporters, post } = await startScene();
    const reports = await reportedBy(reporters, post);
    ok(await reporters[0].delete('/me'));

    expect(await viewer.ids('/posts')).toEqual([post.id]);
    expect(await admin.list('/admin/reports')).toMatchObject([
      { id: reports[1], count: 2, hidden: false },
    ]);
  });

  test('leaves nothing of the requests that were under way', async () => {
    const { server, admin, viewer: leaver, post } = await startScene();
    const draft = await leaver.draft();

    const replies = await Promise.all([
      leaver.upload(),
      leaver.post('/posts', draft),
      leaver.put(`/posts/${post.id}/like`),
      leaver.delete('/me'),
      leaver.post(`/posts/${post.id}/comments`, { body: 'Bye' }),
      leaver.report(post),
    ]);

    expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
    expect(await admin.list('/posts')).toMatchObject([{ like_count: 0, comment_count: 0 }]);
    expect(await admin.list('/admin/reports')).toEqual([]);
    expect(server.files()).toHaveLength(2);
  });

  test('leaves no trace in the embedded database’s files after a sweep', async () => {
    const server = await startServer({ DATABASE_URL: undefined });
    const user = await server.signUp({ account_name: 'erase_me', email: 'erase_me@example.com' });
    await user.comment(await user.share({ caption: 'erase_me' }), 'erase_me');
    const holdsTrace = () =>
      readdirSync(server.env.DATA_DIR)
        .filter(name => /\.sqlite(-wal)?$/.test(name))
        .some(name => readFileSync(path.join(server.env.DATA_DIR, name)).includes('erase_me'));
    expect(holdsTrace()).toBe(true);

    ok(await user.delete('/me'));
    await server.sweep();

    expect(holdsTrace()).toBe(false);
  });
});
