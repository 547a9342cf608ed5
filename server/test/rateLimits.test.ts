import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../src/time';
import { ok, outcome, PASSWORD, startServer, travel } from './support';

const LIMITED = '429 rate_limited';

async function setUp(env = {}) {
  const server = await startServer({ RATE_LIMITS: 'on', ...env });
  const [user, neighbour] = await server.crowd(2);
  const logIn = (email, password, from = '198.51.100.1') =>
    server.nobody.send('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });
  return { user, neighbour, email: user.profile.email, logIn };
}

async function repeat(times, call) {
  const outcomes = new Set();
  for (let i = 0; i < times; i++) outcomes.add(outcome(await call(i)));
  return [...outcomes];
}

test('ten wrong passwords pause log-in for that account, not for the whole address', async () => {
  const { email, neighbour, logIn } = await setUp();
  expect(await repeat(12, () => logIn(email, PASSWORD))).toEqual(['200']);
  expect(await repeat(10, () => logIn(email, 'guess'))).toEqual(['401 wrong_credentials']);

  // With no TRUST_PROXY, a claim to be elsewhere changes nothing; nor does the spelling.
  const refused = await logIn(` ${email.toUpperCase()}`, PASSWORD, '198.51.100.2');
  expect(outcome(refused)).toBe(LIMITED);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(outcome(await logIn(neighbour.profile.email, PASSWORD))).toBe('200');

  travel(HOUR);
  expect(outcome(await logIn(email, PASSWORD))).toBe('200');
});

test('guesses from one address do not lock the owner out, but guesses from many are capped', async () => {
  const { email, logIn } = await setUp({ TRUST_PROXY: '127.0.0.1' });
  expect(await repeat(60, () => logIn(email, 'guess'))).toContain(LIMITED);
  expect(outcome(await logIn(email, PASSWORD, '198.51.100.2'))).toBe('200');

  const spread = await repeat(41, i => logIn(email, 'guess', `203.0.113.${i}`));
  expect(spread).toEqual(['401 wrong_credentials', LIMITED]);
});

test('reports are limited per account, across its sessions', async () => {
  const { user, neighbour } = await setUp();
  const post = await neighbour.share();
  expect(await repeat(30, () => user.report({ id: randomUUID() }))).toEqual(['404 not_found']);

  expect(outcome(await (await user.logInAgain()).report(post))).toBe(LIMITED);
  expect(outcome(await neighbour.report(await user.share()))).toBe('201');
});

test('uploads are capped, and a resent comment is answered past its limit', async () => {
  const { user } = await setUp();
  const post = await user.share();
  const { id } = await user.comment(post);
  const path = `/posts/${post.id}/comments`;

  expect(await repeat(120, () => user.upload(Buffer.alloc(0)))).toContain(LIMITED);
  expect(await repeat(60, () => user.post(path, { body: 'Again' }))).toContain(LIMITED);
  expect(ok(await user.post(path, { id })).id).toBe(id);
});
