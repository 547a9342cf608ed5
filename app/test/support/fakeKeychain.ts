/** Stands in for react-native-keychain's native module, under the library's real JavaScript. */
export const keychain = {
  entries: new Map(),
  /** Android's keystore throws when its key is lost, as after a restore to a new phone. */
  readable: true,

  async setGenericPasswordForOptions(options, username, password) {
    keychain.entries.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
  async getGenericPasswordForOptions({ service }) {
    if (!keychain.readable) throw new Error('Could not decrypt data with alias');
    return keychain.entries.get(service) ?? false;
  },
  async resetGenericPasswordForOptions({ service }) {
    keychain.entries.delete(service);
    return true;
  },
};

require('react-native').NativeModules.RNKeychainManager = keychain;

beforeEach(() => {
  keychain.entries.clear();
  keychain.readable = true;
});
