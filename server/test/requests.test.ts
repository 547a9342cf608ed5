import { randomUUID } from 'node:crypto';
import { ERRORS } from '@kochi/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  KOCHI_CITY,
  listen,
  ok,
  OSAKA,
  outcome,
  PASSWORD,
  signUpFields,
  startScene,
  startServer,
} from './support';

const JSON_TYPE = { 'content-type': 'application/json' };

describe('bad input', () => {
  test('is refused in the one error form', async () => {
    const user = await (await startServer()).signUp();
    const send = async (text, headers = JSON_TYPE) =>
      outcome(await user.send('POST', '/posts', Buffer.from(text), headers));

    expect(await send('{')).toBe('400 json_invalid');
    expect(await send('null')).toBe('400 invalid_request');
    expect(await send('')).toBe('400 invalid_request');
    expect(await send('{}', { 'content-type': 'text/plain' })).toBe('415 unsupported_type');
    expect(await send(JSON.stringify('x'.repeat(100_000)))).toBe('413 body_too_large');
    for (const path of ['/nowhere', '/posts/1', '/images/..%2F..%2Fkochi.sqlite/full.jpg']) {
      expect(outcome(await user.get(path))).toBe('404 not_found');
    }
    expect(outcome(await user.get('/posts/%zz'))).toBe('400 invalid_request');
  });

  test('does not include a content type on a request with no body', async () => {
    const user = await (await startServer()).signUp();
    const path = `/posts/${(await user.share()).id}`;
    ok(await user.send('PUT', `${path}/like`, undefined, JSON_TYPE));
    expect(outcome(await user.send('DELETE', path, undefined, JSON_TYPE))).toBe('204');
  });

  test('in any field of any body never gives a 5xx', async () => {
    const { viewer, post } = await startScene();
    const credentials = { email: 'someone@example.com', password: PASSWORD };
    const requests = [
      ['POST', '/auth/signup', signUpFields()],
      ['POST', '/auth/login', credentials],
      ['POST', '/auth/reset/confirm', { ...credentials, code: '12345678' }],
      ['PATCH', '/me', { account_name: 'name' }],
      ['POST', '/geo/reverse', KOCHI_CITY],
      ['POST', '/posts', await viewer.draft({ id: undefined, caption: '' })],
      ['POST', `/posts/${post.id}/comments`, { id: undefined, body: 'Hi' }],
      ['POST', '/reports', { target_type: 'post', target_id: post.id, reason: 'spam', note: '' }],
    ];
    const fields = requests.flatMap(request =>
      Object.keys(request[2]).map(key => [...request, key]),
    );
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(undefined, '\0', 'a\0b', '\udc00', 1e308, -0, randomUUID(), 'x'.repeat(9999)),
    );

    const property = fc.asyncProperty(fc.constantFrom(...fields), odd, async (field, value) => {
      const [method, path, body, key] = field;
      const reply = await viewer.send(method, path, { ...body, [key]: value });
      expect(reply.status).toBeLessThan(500);
      if (reply.status >= 400) expect(reply.status).toBe(ERRORS[reply.body.error.code].status);
    });
    await fc.assert(property, { seed: 39, numRuns: 600 });
  });
});

test.each([
  ['ja', 'ja'],
  ['JA-jp,en;q=0.8', 'ja'],
  ['en;q=0.5, ja; q=0.9', 'ja'],
  ['fr, ja;q=0.1', 'ja'],
  ['en-US,ja;q=0.9', 'en'],
  ['ja;q=0', 'en'],
  ['fr', 'en'],
  [';;q=x,', 'en'],
])('Accept-Language "%s" gets errors in %s', async (header, language) => {
  const { nobody } = await startServer();
  const { body } = await nobody.send('GET', '/me', undefined, { 'accept-language': header });
  expect(body.error.message).toBe(ERRORS.unauthenticated[language]);
});

test('no reply, event or log line has a position, a secret or another’s address', async () => {
  const { server, admin, author, viewer, post } = await startScene();
  const listener = await listen(viewer);
  const [draft, doomed] = [await author.draft(), await author.draft()];
  const replies = [
    await author.post('/geo/reverse', KOCHI_CITY),
    await author.post('/posts', { ...draft, ...OSAKA }),
    await author.post('/posts', { ...draft, lat: [KOCHI_CITY.lat] }),
    await author.send('POST', '/posts', Buffer.from(`{"lat":${KOCHI_CITY.lat},}`), JSON_TYPE),
    await author.post('/posts', draft),
    await author.get(`/me/posts?lat=${KOCHI_CITY.lat}`),
    await viewer.get('/posts'),
    await viewer.report(post),
    await admin.get('/admin/reports'),
  ];
  // PostgreSQL quotes the whole row when it refuses one.
  const refuseNewPosts = sql`alter table posts add column spoiler integer
    check (spoiler is not null or caption is not null or id = ${sql.lit(draft.id)})`;
  await server.services.database.write(tx => refuseNewPosts.execute(tx.db));
  replies.push(await author.post('/posts', doomed));

  expect(outcome(replies.at(-1))).toBe('500 internal');
  expect(server.log.join()).toContain('Request failed');
  const told = JSON.stringify([
    replies.map(({ body }) => body),
    await listener.events(),
    server.log,
  ]);
  const secrets = ['33.559', '133.531', author.profile.email, author.token, viewer.token, PASSWORD];
  for (const secret of secrets) expect(told).not.toContain(secret);
});

test('simultaneous requests are each taken as their own sender’s', async () => {
  const [leaver, ...users] = await (await startServer()).crowd(6);
  ok(await leaver.post('/auth/logout'));
  const callers = [...users, leaver, ...users];
  const replies = await Promise.all(callers.map(user => user.get('/me')));
  expect(replies.map(({ body }) => body.id ?? body.error.code)).toEqual(
    callers.map(user => (user === leaver ? 'unauthenticated' : user.id)),
  );
});

test('no reply can be sniffed, and no page can be framed', async () => {
  const { nobody } = await startServer();
  const pages = ['/legal/terms', '/legal/delete-account'];
  for (const path of ['/health', '/posts', '/nowhere', ...pages]) {
    const { headers } = await nobody.get(path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    if (pages.includes(path)) {
      expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
    }
  }
});
