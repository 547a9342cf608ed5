// Bugsnag's real JavaScript runs here, over a stand-in for its native side.

const KEY = '0123456789abcdef0123456789abcdef';
const TOKEN = 'q7Zr-0pXk_3mVb9TtLw2YcHn5sJd8AeUf1GiOo4KxNz';
const PRIVATE = `${TOKEN} visitor@example.com {"lat":33.559,"lng":133.531}`;
const originalConsole = { ...console };

function launch(os, { key = KEY, nativeStarted = true } = {}) {
  jest.resetModules();
  globalThis.RN$Bridgeless = true;
  ErrorUtils.setGlobalHandler(() => {});
  const breadcrumbs = [];
  const native = {
    configure: jest.fn(() => {
      if (!nativeStarted) throw new Error('Bugsnag was not started');
      return { apiKey: key };
    }),
    leaveBreadcrumb: crumb => breadcrumbs.push(crumb),
    getPayloadInfo: () => ({ breadcrumbs, threads: [] }),
    resumeSessionOnStartup() {},
    dispatch: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, { BugsnagReactNative: native, BugsnagReactNativeEmitter: native });
  jest.doMock('react-native-config', () => ({ BUGSNAG_API_KEY: key }));
  Object.assign(console, { debug: jest.fn(), warn: jest.fn(), error: jest.fn() });

  const { startCrashReports, reportCrash } = require('../../src/native/crashReports');
  startCrashReports();
  const sentReports = () => native.dispatch.mock.calls.map(([report]) => report);
  return { native, reportCrash, sentReports };
}

afterEach(() => Object.assign(console, originalConsole));

describe.each(['ios', 'android'])('on %s', os => {
  test('without a key, nothing starts and nothing is sent', () => {
    const { native, reportCrash, sentReports } = launch(os, { key: '' });
    reportCrash(new Error('broken'));

    expect(native.configure).not.toHaveBeenCalled();
    expect(sentReports()).toEqual([]);
  });

  test('the app carries on when Bugsnag cannot start', () => {
    const { reportCrash, sentReports } = launch(os, { nativeStarted: false });
    reportCrash(new Error('broken'));

    expect(console.warn).toHaveBeenCalledWith('Crash reports are off.', expect.any(Error));
    expect(sentReports()).toEqual([]);
  });

  test('a report says what broke, without token, address or position', () => {
    const { reportCrash, sentReports } = launch(os);
    console.warn('About to post', PRIVATE);
    require('@bugsnag/react-native').leaveBreadcrumb('GET', { url: `/x?${PRIVATE}` }, 'request');

    reportCrash(new TypeError(`Cannot post ${PRIVATE}`, { cause: new Error(PRIVATE) }));
    reportCrash(new Error('Wrapped', { cause: { sent: PRIVATE } }));

    expect(sentReports()).toHaveLength(2);
    expect(sentReports()[0].errors[0]).toMatchObject({
      errorClass: 'TypeError',
      errorMessage: 'Cannot post [secret] [address] {"lat":[number],"lng":[number]}',
    });
    expect(JSON.stringify(sentReports())).not.toMatch(/q7Zr|visitor@|33\.559|133\.531/);
  });

  test('an uncaught value that is no Error is reported without its content', () => {
    const { sentReports } = launch(os);
    ErrorUtils.getGlobalHandler()({ sent: PRIVATE }, false);

    expect(sentReports()).toHaveLength(1);
    expect(JSON.stringify(sentReports())).not.toContain(TOKEN);
  });
});
