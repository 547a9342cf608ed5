import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

NativeModules.RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
};

// Only Android's native side judges whether the internet can be reached.
describe.each([
  ['ios', {}],
  ['android', { isInternetReachable: false }],
])('on %s', (os, reachability) => {
  test('any link counts, whatever is known of its reach, and nobody is polled', async () => {
    jest.replaceProperty(Platform, 'OS', os);
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No polling'));
    const { watchNetwork } = require('../../src/native/network');
    const listener = jest.fn();
    const stop = watchNetwork(listener);
    await new Promise(setImmediate);
    expect(listener).toHaveBeenLastCalledWith(true);

    for (const [type, isConnected, expected] of [
      ['none', false, false],
      ['wifi', true, true],
      ['none', false, false],
      ['unknown', false, true],
    ]) {
      const state = { type, isConnected, ...reachability };
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
      expect(listener).toHaveBeenLastCalledWith(expected);
    }

    stop();
    expect(fetch).not.toHaveBeenCalled();
  });
});
