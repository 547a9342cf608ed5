import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../src/settings';
import { Client, emptyData, kochi, map, ok, outcome, startScene, startServer } from './support';

describe('settings', () => {
  test('blank ones are unset, and stray spaces and case are forgiven', () => {
    expect(readSettings({ PORT: '', SMTP_URL: ' ', RATE_LIMITS: ' OFF ' })).toMatchObject({
      PORT: 3000,
      HOST: '127.0.0.1',
      SMTP_URL: undefined,
      RATE_LIMITS: 'off',
    });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://kochi:secret@127.0.0.1/kochi'],
    ['S3_ENDPOINT', 's3.example.com'],
    ['S3_ENDPOINT', 'https://key:secret@s3.example.com'],
    ['S3_BUCKET', 's3://kochi'],
    ['PUBLIC_URL', 'kochi.example.com'],
    ['SMTP_URL', 'kochi:secret@127.0.0.1'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMITS', 'no'],
  ])('a bad %s is named, and its value is not printed', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must(?!.*secret)`));
  });

  test('half of the S3 settings are refused, naming the rest', () => {
    expect(() => readSettings({ S3_BUCKET: 'kochi', S3_ACCESS_KEY_ID: 'key' })).toThrow(
      /^S3_ENDPOINT must be set.*\nS3_SECRET_ACCESS_KEY must be set/,
    );
  });
});

describe('start and serve', () => {
  test('start stays on loopback, serves the gate, prints mail, and stops on a signal', async () => {
    const run = kochi(['start'], { ...(await emptyData()), HOST: 'ignored.invalid' });
    const nobody = new Client(await run.address());
    expect(outcome(await nobody.get('/health'))).toBe('200');
    expect((await nobody.get('/preview/gate.json')).bytes).toEqual(readFileSync(map.gateFile));
    expect(outcome(await nobody.get('/preview/missing.js'))).toBe('404 not_found');

    const { email } = (await nobody.signUp()).profile;
    ok(await nobody.post('/auth/reset', { email }));
    await run.printed(/Your code is \d{8}/);

    run.child.kill('SIGTERM');
    expect((await run.ended).code).toBe(0);
  });

  test('serve refuses the starter map', async () => {
    const { code, output } = await kochi(['serve'], await emptyData()).ended;
    expect([code, output]).toEqual([1, expect.stringContaining('needs the full map')]);
  });

  test('a port that is taken is named', async () => {
    const PORT = new URL((await startServer()).url).port;
    const { code, output } = await kochi(['start'], { ...(await emptyData()), PORT }).ended;
    expect([code, output]).toEqual([1, expect.stringContaining(`PORT ${PORT} is in use`)]);
  });
});

describe('admin, while the server runs', () => {
  const admin = (server, ...args) => kochi(['admin', ...args], server.env).ended;

  test('promote and demote hold from the very next call', async () => {
    const server = await startServer();
    const user = await server.signUp();

    await admin(server, 'promote', ` ${user.profile.email.toUpperCase()} `);
    expect(outcome(await user.get('/admin/reports'))).toBe('200');
    await admin(server, 'demote', user.profile.email);
    expect(outcome(await user.get('/admin/reports'))).toBe('403 forbidden');
  });

  test('queue shows its size and oldest age', async () => {
    const { server, viewer, post } = await startScene();
    ok(await viewer.report(post));
    expect((await admin(server, 'queue')).output).toMatch(/review: 1\nOldest report: 0 h \d+ min/);
  });

  test('reset-code issues a code that works with no mail server', async () => {
    const server = await startServer();
    const { email } = (await server.signUp()).profile;
    const [, code] = /: (\d{8})/.exec((await admin(server, 'reset-code', email)).output);
    const body = { email, code, password: 'a new password' };
    expect(outcome(await server.nobody.post('/auth/reset/confirm', body))).toBe('204');
  });

  test('a mistake fails with what to do', async () => {
    const server = await startServer();
    const mistakes = [
      admin(server, 'promote', 'typo@example.com'),
      admin(server, 'promote'),
      admin({ env: { DATA_DIR: `${server.env.DATA_DIR}/typo` } }, 'queue'),
    ];
    expect(await Promise.all(mistakes)).toEqual([
      { code: 1, output: expect.stringContaining('No account has the address typo@example.com') },
      { code: 1, output: expect.stringContaining('promote EMAIL') },
      { code: 1, output: expect.stringContaining('There is no database at') },
    ]);
  });
});
