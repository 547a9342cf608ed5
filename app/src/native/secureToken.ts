import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'kochi.session';

export async function readToken(): Promise<string | null> {
  const stored = await getGenericPassword({ service });
  return stored ? stored.password : null;
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function clearToken(): Promise<void> {
  await resetGenericPassword({ service });
}
