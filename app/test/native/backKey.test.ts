describe('captureBackKey', () => {
  /** React Native's own BackHandler for the platform, with the native side faked. */
  function load(platform: 'android' | 'ios') {
    jest.resetModules();
    const exitApp = jest.fn();
    jest.doMock('react-native/Libraries/NativeModules/specs/NativeDeviceEventManager', () => ({
      __esModule: true,
      default: { invokeDefaultBackPressHandler: exitApp },
    }));
    jest.doMock('react-native/Libraries/Utilities/BackHandler', () =>
      jest.requireActual(`react-native/Libraries/Utilities/BackHandler.${platform}.js`),
    );
    const { BackHandler, DeviceEventEmitter } = require('react-native');
    return {
      BackHandler,
      exitApp,
      captureBackKey: require('../../src/native/backKey').captureBackKey,
      pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
    };
  }

  test('on Android it takes the key from the navigator, then gives it back', () => {
    const { BackHandler, captureBackKey, exitApp, pressBack } = load('android');
    const [closeSheet, leaveScreen] = [jest.fn(), jest.fn(() => true)];
    BackHandler.addEventListener('hardwareBackPress', leaveScreen);

    const release = captureBackKey(closeSheet);
    pressBack();
    expect(closeSheet).toHaveBeenCalledTimes(1);
    expect(leaveScreen).not.toHaveBeenCalled();

    release();
    pressBack();
    expect(closeSheet).toHaveBeenCalledTimes(1);
    expect(leaveScreen).toHaveBeenCalledTimes(1);
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('on iOS, which has no such key, it does nothing', () => {
    const { captureBackKey, pressBack } = load('ios');
    const closeSheet = jest.fn();
    const release = captureBackKey(closeSheet);
    pressBack();
    release();
    expect(closeSheet).not.toHaveBeenCalled();
  });
});
