import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cleanText } from '@kochi/domain';
import { describe, expect, test } from 'vitest';
import { KOCHI_CITY, listen, MATSUYAMA, ok, OSAKA, outcome, startServer } from './support';

describe('posting', () => {
  test('an uploaded print becomes the first post of the feed', async () => {
    const server = await startServer();
    const [author, viewer] = await server.crowd(2);
    await author.share();
    const draft = await author.draft({
      caption: '  かつお\r\n美味しい ',
      taken_at: '2025-08-10T00:30:00+09:00',
      width: 1,
      image_url: 'https://example.com/other.jpg',
    });

    const reply = await author.post('/posts', draft);

    expect(reply.status).toBe(201);
    expect(reply.body).toMatchObject({
      id: draft.id,
      author: { id: author.id, account_name: author.profile.account_name },
      image_url: `/images/${draft.image_public_id}/full.jpg`,
      width: 1080,
      height: 1320,
      caption: 'かつお\n美味しい',
      taken_at: '2025-08-09T15:30:00.000Z',
      like_count: 0,
      comment_count: 0,
      liked: false,
      state: 'visible',
    });
    expect((await viewer.list('/posts'))[0]).toEqual(reply.body);
    expect(ok(await viewer.get(`/posts/${draft.id.toUpperCase()}`))).toEqual(reply.body);
    expect(await viewer.list('/me/posts')).toEqual([]);
    const stored = await server.db.selectFrom('posts').select(['lat', 'lng']).executeTakeFirst();
    expect(stored).toEqual(KOCHI_CITY);
  });

  test.each(['"a\\b"\n</script> {image} $1 🐟', '{"a":[1]}', 'null', '12'])(
    'the caption %j stays text in the feed',
    async caption => {
      const author = await (await startServer()).signUp();
      const post = await author.share({ caption });
      expect(post.caption).toBe(caption);
      expect(await author.list('/posts')).toEqual([post]);
    },
  );

  test('a time is read however a date library writes ISO 8601', async () => {
    const author = await (await startServer()).signUp();
    for (const taken_at of [
      '2025-08-09T15:30Z',
      '2025-08-10T00:30+09:00',
      '2025-08-10T00:30:00.000+0900',
      '2025-08-09 15:30:00.000400+00:00',
      ' 2025-08-09t15:30:00z',
    ]) {
      expect((await author.share({ taken_at })).taken_at).toBe('2025-08-09T15:30:00.000Z');
    }
  });

  test('a null id and a blank cursor or limit count as left out', async () => {
    const author = await (await startServer()).signUp();
    const post = await author.share({ id: null });
    const comment = ok(await author.post(`/posts/${post.id}/comments`, { id: null, body: 'Hi' }));
    expect(ok(await author.get(`/posts/${post.id}/comments?cursor=&limit=`)).items).toEqual([
      comment,
    ]);
  });

  test('image addresses are absolute when PUBLIC_URL is set', async () => {
    const server = await startServer({ PUBLIC_URL: 'https://kochi.example.com/api/' });
    const post = await (await server.signUp()).share();
    expect(post.thumbnail_url).toMatch(/^https:\/\/kochi\.example\.com\/api\/images\/\w+\/thumb/);
  });

  test('a place name that is not the point’s is replaced', async () => {
    const author = await (await startServer()).signUp();
    const { suburb, city } = ok(await author.post('/geo/reverse', KOCHI_CITY));
    expect(city).toBe('高知市');
    const stored = async place_name => (await author.share({ place_name })).place_name;

    expect(await stored('Visit my shop')).toBe(suburb ?? city);
    expect(await stored(city)).toBe(city);
    expect(await stored('Kochi Prefecture')).toBe('Kochi Prefecture');
  });

  test('a refused post leaves nothing behind, and its upload can still be posted', async () => {
    const server = await startServer();
    const [author, other] = await server.crowd(2);
    const [draft, othersDraft] = [await author.draft(), await other.draft()];
    const cases = [
      [OSAKA, '422 outside_kochi'],
      [MATSUYAMA, '422 outside_kochi'],
      [{ lat: '33.5' }, '400 position_invalid lat'],
      [{ lng: 1e308 }, '400 position_invalid lng'],
      [{ caption: '🐟'.repeat(141) }, '422 caption_too_long caption'],
      [{ place_name: ' ' }, '422 place_name_invalid place_name'],
      [{ place_name: '町'.repeat(25) }, '422 place_name_invalid place_name'],
      [{ taken_at: 'yesterday' }, '400 taken_at_format taken_at'],
      [{ taken_at: '2025-08-09T15:30:00' }, '400 taken_at_format taken_at'],
      [{ taken_at: '2025-02-30T15:30Z' }, '400 taken_at_format taken_at'],
      [{ taken_at: '0000-01-01T00:00:00+09:00' }, '422 taken_at_invalid taken_at'],
      [{ taken_at: '9999-12-31T23:59:59-09:00' }, '422 taken_at_invalid taken_at'],
      [{ id: 'first' }, '400 invalid_request id'],
      [{ image_public_id: othersDraft.image_public_id }, '422 upload_unknown image_public_id'],
      [{ image_public_id: 'a\0b' }, '422 upload_unknown image_public_id'],
    ];
    for (const [fields, expected] of cases) {
      expect(outcome(await author.post('/posts', { ...draft, ...fields }))).toBe(expected);
    }

    expect(await author.list('/posts')).toEqual([]);
    ok(await author.post('/posts', { ...draft, caption: '🐟'.repeat(140) }));
    const again = await author.post('/posts', { ...draft, id: randomUUID() });
    expect(outcome(again)).toBe('409 upload_used image_public_id');
  });
});

describe('replays', () => {
  test('a resend after a lost reply gets the first post, whatever its body', async () => {
    const author = await (await startServer()).signUp();
    const draft = await author.draft({ caption: 'First' });
    const first = ok(await author.post('/posts', draft));

    for (const body of [draft, { ...draft, ...OSAKA, caption: 'Second' }, { id: draft.id }]) {
      expect(await author.post('/posts', body)).toMatchObject({ status: 200, body: first });
    }
    expect(await author.ids('/posts')).toEqual([draft.id]);
  });

  test('simultaneous copies make one post and one event', async () => {
    const author = await (await startServer()).signUp();
    const listener = await listen(author);
    const draft = await author.draft();
    const reuploaded = await author.draft({ id: draft.id });

    const copies = [draft, reuploaded, draft, reuploaded, draft, draft];
    const replies = await Promise.all(copies.map(body => author.post('/posts', body)));

    expect(replies.map(outcome).sort()).toEqual(['200', '200', '200', '200', '200', '201']);
    expect(new Set(replies.map(reply => reply.body.image_url)).size).toBe(1);
    expect(await listener.events()).toMatchObject([{ type: 'post.created', post_id: draft.id }]);
  });

  test('no late retry brings a deleted post back, and nobody else gets its id', async () => {
    const [author, other] = await (await startServer()).crowd(2);
    const { id } = await author.share();
    const othersDraft = await other.draft({ id });
    expect(outcome(await other.post('/posts', othersDraft))).toBe('409 id_taken id');

    ok(await author.delete(`/posts/${id}`));

    expect(outcome(await author.post('/posts', await author.draft({ id })))).toBe('410 deleted');
    expect(outcome(await other.post('/posts', othersDraft))).toBe('409 id_taken id');
    expect(await author.list('/posts')).toEqual([]);
  });

  test('of two people who race for one id, one gets it and the other keeps the upload', async () => {
    const users = await (await startServer()).crowd(2);
    const id = randomUUID();
    const drafts = await Promise.all(users.map(user => user.draft({ id })));

    const replies = await Promise.all(users.map((user, i) => user.post('/posts', drafts[i])));

    expect(replies.map(outcome).sort()).toEqual(['201', '409 id_taken id']);
    const loser = replies.findIndex(reply => reply.status === 409);
    ok(await users[loser].post('/posts', { ...drafts[loser], id: undefined }));
  });
});

test('any caption comes back from the feed as the text that it is', async () => {
  const author = await (await startServer()).signUp();
  const tricky = fc.constantFrom('"', '\\', "'", '\t', '\n', '\u2028', '}', ',', '$1', '?', '🐋');
  const unit = fc.oneof(tricky, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  const roundTrip = fc.asyncProperty(
    fc.string({ unit, size: 'medium', maxLength: 40 }),
    async caption => {
      await author.share({ caption });
      const { items } = ok(await author.get('/posts?limit=1'));
      expect(items[0].caption).toBe(cleanText(caption) || null);
    },
  );
  await fc.assert(roundTrip, { seed: 39, numRuns: 25 });
});

describe('paging', () => {
  test('one post, or exactly a page of them, has no next cursor', async () => {
    const author = await (await startServer()).signUp();
    const feed = async () => ok(await author.get('/posts'));
    expect(await feed()).toEqual({ items: [], next_cursor: null });

    const oldest = await author.share();
    expect(await feed()).toEqual({ items: [oldest], next_cursor: null });

    await Promise.all(Array.from({ length: 29 }, () => author.share()));
    expect(await feed()).toMatchObject({ items: { length: 30 }, next_cursor: null });

    await author.share();
    const { items, next_cursor } = await feed();
    expect(items).toHaveLength(30);
    const rest = ok(await author.get(`/posts?cursor=${next_cursor}`));
    expect(rest).toEqual({ items: [oldest], next_cursor: null });
  });

  test('posts made or deleted between pages are neither repeated nor skipped', async () => {
    const author = await (await startServer()).signUp();
    const posts = [];
    for (let i = 0; i < 4; i++) posts.unshift(await author.share());
    const first = ok(await author.get('/posts?cursor=&limit=2'));

    await author.share();
    ok(await author.delete(`/posts/${posts[1].id}`));

    const second = ok(await author.get(`/posts?cursor=${first.next_cursor}&limit=2`));
    expect([...first.items, ...second.items]).toEqual(posts);
  });

  test('a bad cursor or limit is refused by name', async () => {
    const user = await (await startServer()).signUp();
    for (const query of ['cursor=x', 'cursor=1.2', `cursor=${'9'.repeat(30)}`, 'cursor=%00']) {
      expect(outcome(await user.get(`/posts?${query}`))).toBe('400 invalid_request cursor');
    }
    for (const query of ['limit=0', 'limit=101', 'limit=1.5', 'limit=x', 'limit=1&limit=2']) {
      expect(outcome(await user.get(`/posts?${query}`))).toBe('400 limit_invalid limit');
    }
  });
});
