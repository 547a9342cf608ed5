import { expect, test } from 'vitest';
import { MINUTE } from '../src/time';
import { eventually, ok, outcome, PASSWORD, startServer, startSmtp, travel } from './support';

const email = 'ryoma@example.com';
const NEW_PASSWORD = 'a new password';
const WRONG = '400 reset_code_wrong code';

async function setUp() {
  const smtp = await startSmtp();
  const server = await startServer({ SMTP_URL: smtp.url, MAIL_FROM: 'kochi@example.com' });
  const { nobody } = server;
  return {
    smtp,
    server,
    user: await server.signUp({ email }),
    async askForCode() {
      ok(await nobody.post('/auth/reset', { email }));
      return /\d{8}/.exec((await smtp.nextMail()).body)[0];
    },
    confirm: async (code, password = NEW_PASSWORD) =>
      outcome(await nobody.post('/auth/reset/confirm', { email, code, password })),
    logIn: async password => (await nobody.post('/auth/login', { email, password })).status,
  };
}

const otherThan = code => (code === '00000000' ? '11111111' : '00000000');

test('a mailed code sets a new password, once, and ends every session', async () => {
  const { server, user, askForCode, confirm, logIn } = await setUp();
  const code = await askForCode();
  const stored = await server.db.selectFrom('reset_codes').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(code);

  expect(await confirm(code, 'short')).toBe('422 password_too_short password');
  expect(await confirm(` ${code.slice(0, 4)} ${code.slice(4)}`)).toBe('204');

  expect(outcome(await user.get('/me'))).toBe('401 unauthenticated');
  expect([await logIn(PASSWORD), await logIn(NEW_PASSWORD)]).toEqual([401, 200]);
  expect(await confirm(code, 'yet another one')).toBe(WRONG);
});

test('a code used twice at once works once', async () => {
  const { askForCode, confirm } = await setUp();
  const code = await askForCode();
  expect((await Promise.all([confirm(code), confirm(code)])).sort()).toEqual(['204', WRONG]);
});

test('a code takes five tries, simultaneous ones included', async () => {
  const { askForCode, confirm } = await setUp();
  const guess = (code, times) =>
    Promise.all(Array.from({ length: times }, () => confirm(otherThan(code))));

  const first = await askForCode();
  expect(await guess(first, 5)).toEqual(Array(5).fill(WRONG));
  expect(await confirm(first)).toBe(WRONG);

  const second = await askForCode();
  await guess(second, 4);
  expect(await confirm(second)).toBe('204');
});

test('a code ends after 30 minutes, or when another is asked for', async () => {
  const { server, askForCode, confirm } = await setUp();
  const [replaced, latest] = [await askForCode(), await askForCode()];
  expect(await confirm(replaced)).toBe(WRONG);

  travel(31 * MINUTE);
  expect(await confirm(latest)).toBe(WRONG);
  await server.sweep();
  expect(await server.db.selectFrom('reset_codes').selectAll().execute()).toEqual([]);
});

test('an unknown address gets the same answers and no mail', async () => {
  const { server, smtp } = await setUp();
  const unknown = { email: 'nobody@example.com', code: '12345678', password: NEW_PASSWORD };
  expect(outcome(await server.nobody.post('/auth/reset', unknown))).toBe('202');
  expect(outcome(await server.nobody.post('/auth/reset/confirm', unknown))).toBe(WRONG);
  expect(outcome(await server.nobody.post('/auth/reset', { email }))).toBe('202');

  await server.api.close();
  expect(smtp.inbox).toMatchObject([{ from: 'kochi@example.com', to: [email] }]);
});

test('the mail is in the language of the request', async () => {
  const { server, smtp } = await setUp();
  ok(await server.nobody.send('POST', '/auth/reset', { email }, { 'accept-language': 'ja-JP' }));
  expect((await smtp.nextMail()).body).toMatch(/確認コード: \d{8}/);
});

test('a mail server that is down is logged for the operator', async () => {
  const { server, smtp } = await setUp();
  await smtp.stop();
  expect(outcome(await server.nobody.post('/auth/reset', { email }))).toBe('202');
  await eventually(() => expect(server.log.join()).toContain('could not be mailed'));
});

test('with no mail server, the reply points to the operator', async () => {
  const { nobody } = await startServer();
  expect(outcome(await nobody.post('/auth/reset', { email }))).toBe('503 mail_unavailable');
});
