/** The settings over the library's real JavaScript, given what the native side compiled in. */
function settingsWith(config) {
  jest.resetModules();
  require('react-native').NativeModules.RNCConfigModule = { getConfig: () => ({ config }) };
  return require('../../src/native/settings').settings;
}

// Android hands over all of BuildConfig, not only the fields from .env.
describe.each([
  ['ios', {}],
  ['android', { DEBUG: true, VERSION_CODE: 1, CRASH_REPORT_KEY: '' }],
])('on %s', (_os, others) => {
  test('the server and the crash report key come from .env', () => {
    expect(
      settingsWith({ ...others, API_URL: 'https://kochi.example', BUGSNAG_API_KEY: 'key' }),
    ).toEqual({ apiUrl: 'https://kochi.example', bugsnagKey: 'key' });
  });

  test.each([{}, { API_URL: '', BUGSNAG_API_KEY: '' }])(
    '%j means the local server and no key',
    env => {
      expect(settingsWith({ ...others, ...env })).toEqual({
        apiUrl: 'http://localhost:3000',
        bugsnagKey: '',
      });
    },
  );
});
