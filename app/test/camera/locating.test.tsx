import { after, button, draw, pass, press } from '../support/phone';
import { moveApp, openCamera } from './cameraScreen';
import { screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { sensor } from '../support/fakeCamera';
import { gps, OSAKA } from '../support/fakeLocation';
import { user } from '../support/fakePermissions';

const MINUTE = 60_000;
const shutter = () => button('Take photo');

async function expectOpensOnNextFix() {
  await after(gps.report);
  await draw();
  expect(screen.getByText('In Kochi ✓')).toBeVisible();
  expect(shutter()).toBeEnabled();
}

async function returnFromSettings(changes) {
  await moveApp('background');
  Object.assign(user, changes);
  await moveApp('active');
}

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test('the shutter waits for a fix, and the phone stops looking once it has one', async () => {
    await openCamera();
    await draw();
    expect(screen.getByText('Checking location…')).toBeVisible();
    expect(shutter()).toBeDisabled();
    await expectOpensOnNextFix();
    expect(gps.watching).toBeNull();
  });

  test('a Kochi fix stamped three hours ago keeps the shutter off', async () => {
    await openCamera();
    await draw();
    await after(() => gps.report({ ageMs: 180 * MINUTE }));
    expect(shutter()).toBeDisabled();
    await after(() => gps.report({ at: OSAKA }));
    expect(screen.getByText('Outside Kochi')).toBeVisible();
    expect(sensor.running).toBe(false);
  });

  test('a rough first fix is passed over for the one that follows', async () => {
    await openCamera();
    await after(() => gps.report({ accuracy: 1414 }), 1000);
    expect(screen.getByText('Checking location…')).toBeVisible();
    await expectOpensOnNextFix();
  });

  test('indoors, cell towers are asked after the satellites', async () => {
    await openCamera();
    expect(gps.watching).toMatchObject({ enableHighAccuracy: true, maximumAge: 0 });
    await pass(10_000);
    expect(gps.watching).toMatchObject({ enableHighAccuracy: false, maximumAge: 0 });
    await expectOpensOnNextFix();
  });

  test('a timeout is an error with Retry, not "Outside Kochi"', async () => {
    await openCamera();
    await pass(15_000);
    expect(screen.getByText('Location not found')).toBeVisible();
    expect(shutter()).toBeDisabled();
    await press('Retry');
    expect(screen.getByText('Checking location…')).toBeVisible();
    await expectOpensOnNextFix();
  });

  test('after a timeout the satellites get long enough for a start without a signal', async () => {
    await openCamera();
    await pass(20_000);
    const watch = gps.watching;
    await pass(40_000);
    expect(watch).toMatchObject({ enableHighAccuracy: true });
    expect(gps.watching).toBe(watch);
    await expectOpensOnNextFix();
  });

  test('approximate permission is too imprecise, until Precise Location is turned on', async () => {
    user.location = 'approximate';
    await openCamera();
    expect(screen.getByText('Location too imprecise, try outdoors')).toBeVisible();
    await press('Turn on Precise Location');
    expect(user.settingsOpened).toBe(1);
    await returnFromSettings({ location: 'precise' });
    await expectOpensOnNextFix();
  });

  test.each([
    ['location', { location: 'denied' }, /needs your location/],
    ['camera', { camera: false }, /needs your camera/],
  ])('a denied %s leaves no shutter, until allowed in Settings', async (_, answers, reason) => {
    Object.assign(user, answers);
    await openCamera();
    expect(screen.getByText(reason)).toBeVisible();
    expect(shutter()).toBeNull();
    await press('Open settings');
    expect(user.settingsOpened).toBe(1);

    const questions = user.asked.length;
    await returnFromSettings({ location: 'precise', camera: true });
    await expectOpensOnNextFix();
    expect(user.asked).toHaveLength(questions);
  });

  test('location switched off leads to the settings that turn it on', async () => {
    const intent = jest.spyOn(Linking, 'sendIntent').mockClear();
    gps.switchedOn = false;
    await openCamera();
    await press('Open settings');
    expect([user.settingsOpened, intent.mock.calls]).toEqual(
      os === 'ios' ? [1, []] : [0, [['android.settings.LOCATION_SOURCE_SETTINGS']]],
    );
    gps.switchedOn = true;
    await returnFromSettings({});
    await expectOpensOnNextFix();
  });

  test('an open Camera notices that the phone has left Kochi', async () => {
    await openCamera();
    await expectOpensOnNextFix();
    await pass(MINUTE);
    expect(shutter()).toBeEnabled();
    await after(() => gps.report({ at: OSAKA }));
    expect(screen.getByText('Outside Kochi')).toBeVisible();
  });

  test('a fix outlasts a lost signal for five minutes, and no longer', async () => {
    await openCamera();
    await expectOpensOnNextFix();
    await pass(4.9 * MINUTE);
    expect(shutter()).toBeEnabled();
    await pass(1.5 * MINUTE);
    expect(shutter()).toBeDisabled();
  });

  test('in the background the camera and the search stop, and on return both resume', async () => {
    await openCamera();
    await draw();
    await moveApp('background');
    await pass(2 * MINUTE);
    expect([sensor.running, gps.watching]).toEqual([false, null]);
    await moveApp('active');
    expect(sensor.running).toBe(true);
    await expectOpensOnNextFix();
  });
});

test('"no fix yet" from iOS is not taken for location being off', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await openCamera();
  await after(() => gps.fail(2));
  await expectOpensOnNextFix();
});

test('a location module that throws leads to Retry, not to an endless check', async () => {
  jest.spyOn(NativeModules.RNCGeolocation, 'startObserving').mockImplementationOnce(() => {
    throw new Error('The location service died.');
  });
  await openCamera();
  await press('Retry');
  await expectOpensOnNextFix();
});

test('after a timeout, the satellites get an unbroken 45 s without being asked', async () => {
  await openCamera();
  await pass(20_000);
  const watch = gps.watching;
  expect(watch).toMatchObject({ enableHighAccuracy: true });
  await pass(40_000);
  expect(gps.watching).toBe(watch);
  await expectOpensOnNextFix();
});
