import { describe, expect, test } from 'vitest';
import { listen, ok, outcome, reportedBy, startScene } from './support';

const decide = (admin, report, verdict) => admin.post(`/admin/reports/${report}/${verdict}`);

describe('the queue', () => {
  test('has one card per item, with all that an admin needs to judge it', async () => {
    const { admin, author, viewer, reporters, post } = await startScene();
    const [grudge, second, third] = reporters;
    ok(await decide(admin, ok(await grudge.report(post)).id, 'dismiss'));
    ok(await decide(admin, ok(await author.report(await viewer.comment(post))).id, 'remove'));
    const comment = await viewer.comment(post, 'Buy my pills');
    const first = ok(await grudge.report(comment, 'spam', ' An advert '));
    ok(await second.report(comment, 'abuse'));
    ok(await third.report(comment, 'spam'));

    const { id, account_name, created_at } = grudge.profile;
    expect(await admin.list('/admin/reports')).toMatchObject([
      {
        id: first.id,
        target_type: 'comment',
        target_id: comment.id,
        count: 3,
        reasons: { spam: 2, abuse: 1 },
        hidden: true,
        oldest_at: first.created_at,
        target: {
          post: { id: post.id, caption: 'Katsurahama', author: { id: author.id } },
          comment: { body: 'Buy my pills' },
          author: { id: viewer.id, suspended: false, earlier_removals: 1 },
        },
        reports: [
          { note: 'An advert', reporter: { id, account_name, created_at, dismissed_reports: 1 } },
          { reason: 'abuse', note: null, reporter: { dismissed_reports: 0 } },
          { reason: 'spam' },
        ],
      },
    ]);
    expect(ok(await admin.get('/admin/summary'))).toEqual({
      open_count: 1,
      oldest_at: first.created_at,
    });
  });

  test('puts hidden items first, then the oldest, across pages', async () => {
    const { admin, viewer, reporters, post } = await startScene();
    expect(ok(await admin.get('/admin/summary'))).toEqual({ open_count: 0, oldest_at: null });
    const items = [post];
    for (let i = 0; i < 4; i++) items.push(await viewer.comment(post));
    for (const item of items) ok(await reporters[0].report(item));
    for (const item of [items[3], items[1]]) await reportedBy(reporters.slice(1), item);

    for (const limit of [1, 2, 30]) {
      const order = (await admin.list('/admin/reports', limit)).map(card => card.target_id);
      expect(order).toEqual([1, 3, 0, 2, 4].map(index => items[index].id));
    }
  });
});

describe('verdicts', () => {
  test('a removed post leaves every feed, and its author is told why', async () => {
    const { server, admin, author, viewer, reporters, post } = await startScene();
    const kept = await author.share();
    const listener = await listen(viewer);
    const [report] = await reportedBy(reporters.slice(0, 1), post);
    for (const user of reporters.slice(1)) ok(await user.report(post, 'inappropriate_image'));
    const underReview = ok(await author.get(`/posts/${post.id}`));

    ok(await decide(admin, report, 'remove'));

    for (const user of [admin, author, viewer]) expect(await user.ids('/posts')).toEqual([kept.id]);
    expect(await listener.events()).toMatchObject([{ type: 'post.removed' }]);
    const notices = await author.list('/me/posts?state=removed');
    expect(notices).toMatchObject([{ state: 'removed', removal_reason: 'inappropriate_image' }]);
    for (const { image_url } of [post, underReview, notices[0]]) {
      expect(outcome(await server.nobody.get(image_url))).toBe('404 not_found');
    }
    expect(outcome(await viewer.report(post))).toBe('404 not_found');
    expect(await server.db.selectFrom('reports').selectAll().execute()).toMatchObject(
      Array(3).fill({ status: 'actioned', reviewed_by: admin.id, reviewed_at: expect.any(String) }),
    );
    const [entry] = await admin.list('/admin/actions');
    expect(outcome(await server.nobody.get(entry.target.post.image_url))).toBe('200');
  });

  test('dismissal restores a hidden post, and those reports stop counting', async () => {
    const { server, admin, viewer, reporters, post } = await startScene();
    const reports = await reportedBy(reporters, post);
    const listener = await listen(viewer);
    const [card] = await admin.list('/admin/reports');
    expect(outcome(await server.nobody.get(card.target.post.thumbnail_url))).toBe('200');

    ok(await decide(admin, reports[1], 'dismiss'));

    expect(await listener.events()).toMatchObject([{ type: 'post.restored', post_id: post.id }]);
    expect(await admin.list('/admin/reports')).toEqual([]);
    expect(outcome(await reporters[0].report(post))).toBe('409 already_reported');
    ok(await viewer.report(post));
    expect(await viewer.list('/posts')).toEqual([post]);
    expect(await admin.list('/admin/reports')).toMatchObject([
      { count: 1, reports: { length: 1 } },
    ]);
  });

  test('of two admins one is told "already handled", and a dismissal revives nothing', async () => {
    const { server, admin, viewer, reporters, post } = await startScene();
    const second = await server.signUpAdmin();
    const reports = await reportedBy(reporters, post);

    const replies = await Promise.all(
      [admin, second].map((who, i) => decide(who, reports[i], 'remove')),
    );

    expect(replies.map(outcome).sort()).toEqual(['200', '409 already_handled']);
    expect(outcome(await decide(second, reports[2], 'dismiss'))).toBe('409 already_handled');
    expect(await viewer.list('/posts')).toEqual([]);
    expect(await admin.list('/admin/actions')).toHaveLength(1);
  });

  test('an item that its author deleted is "already gone", and the history has no content', async () => {
    const { admin, author, viewer, post } = await startScene();
    const report = ok(await viewer.report(post));
    ok(await author.delete(`/posts/${post.id}`));

    expect(outcome(await decide(admin, report.id, 'remove'))).toBe('404 already_gone');
    expect(await admin.list('/admin/reports')).toEqual([]);
    expect(await admin.list('/admin/actions')).toMatchObject([
      { kind: 'author_delete', admin: null, subject: { id: author.id }, target: null },
    ]);
  });
});

describe('history', () => {
  test('a removal can be undone, once', async () => {
    const { admin, author, viewer, post } = await startScene();
    const comment = await viewer.comment(post);
    const { action_id } = ok(await decide(admin, ok(await author.report(comment)).id, 'remove'));
    expect(await admin.list('/admin/actions')).toMatchObject([
      { id: action_id, kind: 'remove', admin: { id: admin.id }, reason: 'spam', can_undo: true },
    ]);
    const listener = await listen(author);

    const replies = await Promise.all(
      [1, 2].map(() => admin.post(`/admin/actions/${action_id}/undo`)),
    );

    expect(replies.map(outcome).sort()).toEqual(['200', '409 already_handled']);
    expect(await author.list(`/posts/${post.id}/comments`)).toEqual([comment]);
    expect(await listener.events()).toMatchObject([{ type: 'comment.restored', comment_count: 1 }]);
    expect(await admin.list('/admin/actions', 1)).toMatchObject([
      { kind: 'undo', can_undo: false },
      { kind: 'remove', can_undo: false },
    ]);
  });

  test('an undo cannot bring back what its author has since deleted', async () => {
    const { admin, author, viewer, post } = await startScene();
    const { action_id } = ok(await decide(admin, ok(await viewer.report(post)).id, 'remove'));
    ok(await author.delete(`/posts/${post.id}`));

    expect(outcome(await admin.post(`/admin/actions/${action_id}/undo`))).toBe('404 already_gone');
    expect(await admin.list('/admin/actions')).toMatchObject([{ target: null, can_undo: false }]);
  });

  test('a suspended user is told so until they are reinstated', async () => {
    const { admin, author } = await startScene();
    const suspension = ({ id }) => `/admin/users/${id}/suspension`;
    expect(outcome(await admin.put(suspension(admin)))).toBe('422 own_content');

    for (let i = 0; i < 2; i++) ok(await admin.put(suspension(author)));
    expect((await author.logInAgain()).profile.suspended).toBe(true);
    expect(outcome(await author.get('/posts'))).toBe('403 suspended');

    ok(await admin.delete(suspension(author)));
    expect(outcome(await author.get('/posts'))).toBe('200');
    expect(await admin.list('/admin/actions')).toMatchObject([
      { kind: 'reinstate', subject: { id: author.id, suspended: false } },
      { kind: 'suspend' },
    ]);
  });
});
