import { LANGUAGES, LEGAL_PAGE_NAMES, LEGAL_PAGES, MAP_CREDITS } from '@kochi/domain';
import { describe, expect, test } from 'vitest';
import { type Client, ok, outcome, PASSWORD, startServer } from './support';

const FORM = '/legal/delete-account';

async function read(client: Client, path: string, headers = {}) {
  const reply = await client.send('GET', path, undefined, headers);
  expect(reply.status).toBe(200);
  expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
  return reply.bytes.toString();
}

async function submit(client: Client, fields: Record<string, string>, path = FORM) {
  const body = new URLSearchParams({ password: PASSWORD, confirmation: 'DELETE', ...fields });
  const reply = await client.send('POST', path, Buffer.from(body.toString()), {
    'content-type': 'application/x-www-form-urlencoded',
  });
  return { ...reply, page: reply.bytes.toString() };
}

describe('legal pages', () => {
  test('each page holds all of its text, in each language', async () => {
    const { nobody } = await startServer();
    for (const name of LEGAL_PAGE_NAMES) {
      for (const language of LANGUAGES) {
        const page = await read(nobody, `/legal/${name}?lang=${language}`);
        expect(page).toContain(`<html lang="${language}">`);
        for (const paragraph of LEGAL_PAGES[name].sections.flatMap(part => part.paragraphs)) {
          expect(page).toContain(paragraph[language]);
        }
      }
    }
    expect(await read(nobody, '/legal/credits')).toContain(MAP_CREDITS[0]);
  });

  test.each([
    ['', 'ja-JP,en;q=0.5', '利用規約'],
    ['?lang=en', 'ja', 'Terms of use'],
    ['?lang=JA-jp', 'en', '利用規約'],
    ['?lang=fr', 'ja', '利用規約'],
    ['?lang=fr&lang=de', 'fr', 'Terms of use'],
  ])('"%s" with Accept-Language %s is titled %s', async (query, accepted, title) => {
    const { nobody } = await startServer();
    const page = await read(nobody, `/legal/terms${query}`, { 'accept-language': accepted });
    expect(page).toContain(`<h1>${title}</h1>`);
  });

  test('the operator’s settings are shown as text', async () => {
    const name = 'Tosa <b>Photo</b> & Co';
    const { nobody } = await startServer({ OPERATOR_NAME: name, OPERATOR_CONTACT: 'a@b.example' });

    expect(ok(await nobody.get('/legal/operator'))).toEqual({ name, contact: 'a@b.example' });
    const page = await read(nobody, '/legal/contact');
    expect(page).toContain('Name: Tosa &lt;b&gt;Photo&lt;/b&gt; &amp; Co');
    expect(page).toContain('Contact: a@b.example');
  });

  test('an unnamed operator is null, and an unknown page is not found', async () => {
    const { nobody } = await startServer();
    expect(ok(await nobody.get('/legal/operator'))).toEqual({ name: null, contact: null });
    expect(outcome(await nobody.get('/legal/constructor'))).toBe('404 not_found');
  });
});

describe('deleting an account on the web', () => {
  test('erases what the API would, however the address and the word are typed', async () => {
    const server = await startServer();
    const leaver = await server.signUp({ email: 'leaver@example.com' });
    const other = await server.signUp();
    const kept = await other.share();
    const keptFiles = server.files();
    await leaver.share();
    await leaver.put(`/posts/${kept.id}/like`);

    const typed = { email: ' Ｌｅａｖｅｒ＠example.com', confirmation: '　ｄｅｌｅｔｅ ' };
    const { status, page } = await submit(server.nobody, typed, `${FORM}?lang=ja`);

    expect(status).toBe(200);
    expect(page).toContain('アカウントを削除しました。');
    expect(outcome(await leaver.get('/me'))).toBe('401 unauthenticated');
    expect(await other.list('/posts')).toMatchObject([{ id: kept.id, like_count: 0 }]);
    expect(server.files()).toEqual(keptFiles);
  });

  test.each([
    [{ password: 'not the password' }, 401, 'The e-mail address or password is wrong.'],
    [{ confirmation: 'yes' }, 422, 'Type the word shown above to confirm.'],
    [{ password: '' }, 422, 'Enter your password.'],
  ])('%o deletes nothing, and gives the form back filled in', async (fault, status, message) => {
    const server = await startServer();
    const user = await server.signUp();

    const reply = await submit(server.nobody, { email: user.profile.email, ...fault });

    expect(reply.status).toBe(status);
    expect(reply.page).toContain(message);
    expect(reply.page).toContain(`value="${user.profile.email}"`);
    expect(reply.page).not.toContain(PASSWORD);
    ok(await user.get('/me'));
  });

  test('what was typed comes back as text', async () => {
    const { nobody } = await startServer();
    const { page } = await submit(nobody, { email: '"><b>me</b>' });
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;me&lt;/b&gt;"');
  });

  test('wrong passwords count toward the same limit as logging in', async () => {
    const server = await startServer({ RATE_LIMITS: 'on' });
    const user = await server.signUp();
    const wrong = { email: user.profile.email, password: 'not the password' };
    for (let round = 0; round < 5; round++) {
      expect((await server.nobody.post('/auth/login', wrong)).status).toBe(401);
      expect((await submit(server.nobody, wrong)).status).toBe(401);
    }

    const reply = await submit(server.nobody, { email: user.profile.email });

    expect(reply.status).toBe(429);
    expect(reply.headers.has('retry-after')).toBe(true);
    expect(reply.page).toContain('Too many tries.');
    ok(await user.get('/me'));
  });
});
