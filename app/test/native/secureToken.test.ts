import { keychain } from '../support/fakeKeychain';
import { Platform } from 'react-native';
import { clearToken, readToken, saveToken } from '../../src/native/secureToken';

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test('the token is absent, kept, replaced and cleared', async () => {
    expect(await readToken()).toBeNull();
    await saveToken('first');
    await saveToken('second');
    expect(await readToken()).toBe('second');
    await clearToken();
    expect(await readToken()).toBeNull();
  });

  test('it stays on this device, and reading it asks for no fingerprint', async () => {
    await saveToken('token');
    const [entry] = keychain.entries.values();
    expect(entry).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(entry.accessControl ?? entry.cloudSync).toBeUndefined();
  });
});
