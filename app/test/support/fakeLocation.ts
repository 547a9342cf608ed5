import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const KOCHI_CITY = { latitude: 33.559, longitude: 133.531 };
export const OSAKA = { latitude: 34.69, longitude: 135.5 };

/** Stands in for the geolocation library's native module, under its real JavaScript. */
export const gps = {
  /** The options of the watch that is running. */
  watching: null,
  switchedOn: true,

  report({ at = KOCHI_CITY, accuracy = 10, ageMs = 0 } = {}) {
    const position = { coords: { ...at, accuracy }, timestamp: Date.now() - ageMs };
    if (gps.watching) DeviceEventEmitter.emit('geolocationDidChange', position);
  },
  fail: code => DeviceEventEmitter.emit('geolocationError', { code }),
};

NativeModules.RNCGeolocation = {
  setConfiguration() {},
  addListener() {},
  removeListeners() {},
  startObserving(options) {
    gps.watching = { ...options };
    if (!gps.switchedOn) void Promise.resolve(Platform.OS === 'ios' ? 1 : 2).then(gps.fail);
  },
  stopObserving() {
    gps.watching = null;
  },
};

beforeEach(() => void Object.assign(gps, { watching: null, switchedOn: true }));
