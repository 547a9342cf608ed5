import { keychain } from '../support/fakeKeychain';
import {
  beginSession,
  endSession,
  restoreSession,
  updateProfile,
  useSession,
} from '../../src/auth/session';
import { storage } from '../../src/native/storage';

const profile = {
  id: '6f1f3c52-5d0b-4a53-9a55-0c5d3f0f7a11',
  account_name: 'visitor',
  email: 'visitor@example.com',
  role: 'user',
  suspended: false,
  created_at: '2026-08-09T15:30:00.000Z',
};
const session = { token: 'secret-token', profile };
const LOGGED_OUT = { restored: true, session: null };

async function relaunch() {
  useSession.setState({ restored: false, session: null });
  await restoreSession();
  return useSession.getState();
}

beforeEach(async () => {
  await storage.clear();
  await beginSession(session);
});

test('a session outlives a relaunch, and its token is in the keychain alone', async () => {
  await updateProfile({ ...profile, account_name: 'ラーメン' });

  expect((await relaunch()).session).toMatchObject({
    token: session.token,
    profile: { account_name: 'ラーメン' },
  });
  const stored = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(session.token);
});

test('a token left in the keychain by an earlier install is cleared', async () => {
  await storage.clear();

  expect(await relaunch()).toEqual(LOGGED_OUT);
  expect(keychain.entries.size).toBe(0);
});

test('a keychain that throws leads to Log-in, and erases nothing', async () => {
  await storage.setItem('a waiting photo', 'kept');
  keychain.readable = false;

  expect(await relaunch()).toEqual(LOGGED_OUT);
  expect(await storage.getItem('a waiting photo')).toBe('kept');

  keychain.readable = true;
  expect((await relaunch()).session).toEqual(session);
});

test('logging out holds even if the keychain cannot be cleared', async () => {
  jest.spyOn(keychain, 'resetGenericPasswordForOptions').mockRejectedValueOnce(new Error('locked'));
  await endSession();

  expect(await relaunch()).toEqual(LOGGED_OUT);
  expect(keychain.entries.size).toBe(0);
});

test('a profile that arrives after logging out is not stored', async () => {
  await endSession();
  await updateProfile(profile);

  expect(await storage.getAllKeys()).toEqual([]);
});
