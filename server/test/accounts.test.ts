import { describe, expect, test } from 'vitest';
import { DAY } from '../src/time';
import {
  Client,
  eventually,
  ok,
  outcome,
  PASSWORD,
  signUpFields,
  startServer,
  travel,
} from './support';

describe('signing up', () => {
  test('gives a session and an ordinary profile, whatever role is asked for', async () => {
    const { nobody, url } = await startServer();
    const fields = signUpFields({ account_name: 'ラーメン', role: 'admin' });
    const reply = await nobody.post('/auth/signup', fields);

    expect(reply).toMatchObject({
      status: 201,
      body: { profile: { account_name: 'ラーメン', email: fields.email, role: 'user' } },
    });
    const user = new Client(url, reply.body.token);
    ok(await user.patch('/me', { account_name: 'ラーメン', role: 'admin' }));
    expect(ok(await user.get('/me'))).toEqual(reply.body.profile);
  });

  test('names the field that is wrong or taken', async () => {
    const server = await startServer();
    await server.signUp({ account_name: 'Ryoma', email: 'ryoma@example.com' });
    const cases = [
      [{ account_name: 'a' }, '422 account_name_length account_name'],
      [{ account_name: 'a'.repeat(21) }, '422 account_name_length account_name'],
      [{ account_name: 'two words' }, '422 account_name_characters account_name'],
      [{ account_name: ' ｒＹＯＭＡ ' }, '409 account_name_taken account_name'],
      [{ email: 'ryoma@' }, '422 email_invalid email'],
      [{ email: 'a@example.com\r\nBcc: b@example.com' }, '422 email_invalid email'],
      [{ email: ' RYOMA＠example.com' }, '409 email_taken email'],
      [{ password: '1234567' }, '422 password_too_short password'],
      [{ password: 'x'.repeat(257) }, '422 password_too_long password'],
      [{ accepted_terms: false }, '422 terms_required accepted_terms'],
      [{ accepted_terms: undefined }, '422 terms_required accepted_terms'],
    ];
    for (const [fields, expected] of cases) {
      expect(outcome(await server.nobody.post('/auth/signup', signUpFields(fields)))).toBe(
        expected,
      );
    }
  });

  test('gives a name to one of those who ask for it at once', async () => {
    const { nobody } = await startServer();
    const ask = account_name => nobody.post('/auth/signup', signUpFields({ account_name }));
    const replies = await Promise.all(['Tosa', 'tosa', 'TOSA'].map(ask));
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409]);
  });

  test('stores neither the password nor the token', async () => {
    const server = await startServer();
    const { token } = await server.signUp();
    const rows = await server.db
      .selectFrom('profiles')
      .innerJoin('sessions', 'user_id', 'id')
      .selectAll()
      .execute();
    expect(rows).toMatchObject([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
    for (const secret of [token, PASSWORD]) expect(JSON.stringify(rows)).not.toContain(secret);
  });
});

describe('sessions', () => {
  test('log-in takes the address as typed, and does not say which part was wrong', async () => {
    const server = await startServer();
    await server.signUp({ email: 'Ryoma@example.com' });
    const logIn = (email, password) => server.nobody.post('/auth/login', { email, password });

    expect(outcome(await logIn(' ｒｙｏｍａ@EXAMPLE.com ', PASSWORD))).toBe('200');
    expect(outcome(await logIn('ryoma@example.com', 'wrong'))).toBe('401 wrong_credentials');
    expect(outcome(await logIn('other@example.com', PASSWORD))).toBe('401 wrong_credentials');
  });

  test('log-out ends that session only', async () => {
    const phone = await (await startServer()).signUp();
    const tablet = await phone.logInAgain();
    expect(outcome(await phone.post('/auth/logout'))).toBe('204');
    expect(outcome(await phone.get('/me'))).toBe('401 unauthenticated');
    expect(outcome(await tablet.get('/me'))).toBe('200');
  });

  test('a session lasts while it is used, and ends after 180 idle days', async () => {
    const server = await startServer();
    const used = await server.signUp();
    const idle = await used.logInAgain();
    const expiries = () => server.db.selectFrom('sessions').select('expires_at').execute();
    const before = await expiries();

    travel(100 * DAY);
    ok(await used.get('/me'));
    await eventually(async () => expect(await expiries()).not.toEqual(before));
    travel(100 * DAY);

    expect(outcome(await used.get('/me'))).toBe('200');
    expect(outcome(await idle.get('/me'))).toBe('401 unauthenticated');
    await server.sweep();
    expect(await expiries()).toHaveLength(1);
  });
});

test('a new account name shows on old posts, and frees the old one', async () => {
  const server = await startServer();
  const user = await server.signUp({ account_name: 'Ryoma' });
  const other = await server.signUp();
  const post = await user.share();
  const rename = (who, account_name) => who.patch('/me', { account_name });

  expect(outcome(await rename(other, 'ryoma'))).toBe('409 account_name_taken account_name');
  expect(ok(await rename(user, 'RYOMA')).account_name).toBe('RYOMA');
  expect(ok(await rename(user, ' 竜馬 ')).account_name).toBe('竜馬');

  expect(ok(await other.get(`/posts/${post.id}`)).author.account_name).toBe('竜馬');
  expect(outcome(await rename(other, 'ryoma'))).toBe('200');
});
