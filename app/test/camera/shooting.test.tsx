import { after, button, draw, pass, press } from '../support/phone';
import { openCamera } from './cameraScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image, PixelRatio, Platform, StyleSheet } from 'react-native';
import { currentSession } from '../../src/auth/session';
import { t } from '../../src/i18n';
import { composePrint } from '../../src/print';
import { store } from '../../src/queue/appQueue';
import { pictureAt, sensor, viewShot } from '../support/fakeCamera';
import { disk } from '../support/fakeFileSystem';
import { gps, KOCHI_CITY, OSAKA } from '../support/fakeLocation';

const MINUTE = 60_000;

const kept = () =>
  store.state.getState().photos.filter(photo => photo.accountId === currentSession().profile.id);

const stagedPhoto = () => screen.UNSAFE_getByType(Image);

async function aim(fix = {}) {
  await openCamera();
  await after(() => gps.report(fix));
  await draw();
}

async function shoot() {
  await press('Take photo');
  await draw();
}

describe.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 2.75],
  ['android', 3],
])('on %s at density %d', (os, density) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  });

  test('a shot leaves one file: a 1080×1320 JPEG, drawn pixel for pixel', async () => {
    await aim();
    await press('Take photo');
    const square = StyleSheet.flatten(stagedPhoto().parent.props.style);
    expect(square.width * density).toBeCloseTo(1000);
    expect(square.height * density).toBeCloseTo(1000);
    for (const words of screen.getAllByText(/^(Kochi|本町)$/, { includeHiddenElements: true })) {
      expect(words.props.allowFontScaling).toBe(false);
    }

    await draw();
    expect([...disk.files.keys()]).toEqual([expect.stringContaining(disk.documents)]);
    const print = pictureAt(await store.files.uri(kept()[0].printFile));
    expect(print).toEqual({ width: 1080, height: 1320, format: 'jpg', quality: 0.85 });
    expect(button('Retake')).toBeVisible();
  });

  test('the word’s shade is equally wide in the print’s pixels', async () => {
    await aim();
    await press('Take photo');
    const [staged] = screen.getAllByText('Kochi', { includeHiddenElements: true });
    const { textShadowRadius } = StyleSheet.flatten(staged.props.style);
    // Android reads this one length as pixels.
    expect(textShadowRadius * (os === 'android' ? 1 : density)).toBeCloseTo(56);
    await draw();
  });
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'a 16 MP shot with orientation %d reaches the frame upright, small and whole',
    async orientation => {
      const [width, height] = orientation > 4 ? [3456, 4608] : [4608, 3456];
      sensor.shot = { width, height, orientation };
      await aim();
      await press('Take photo');
      expect(stagedPhoto().props.resizeMode).toBe('cover');
      expect(pictureAt(stagedPhoto().props.source.uri)).toEqual({
        width: 2000,
        height: 1500,
        format: 'jpeg',
        orientation: 1,
        rotation: 0,
      });
      await draw();
    },
  );

  test('the camera rests from the shot on, and is ready at once after Retake', async () => {
    await aim();
    await press('Take photo');
    expect(sensor.running).toBe(false);
    await draw();
    expect(sensor.running).toBe(false);
    await press('Retake');
    expect(sensor.running).toBe(true);
    expect(button('Take photo')).toBeEnabled();
  });

  test('the camera switches sides', async () => {
    await aim();
    await press('Switch camera');
    expect(sensor.facing).toBe('front');
  });

  test('a camera that will not start says so, and can be tried again', async () => {
    sensor.broken = true;
    await aim();
    expect(screen.getByText(/^The camera could not start/)).toBeVisible();
    sensor.broken = false;
    await press('Retry');
    await draw();
    expect(button('Take photo')).toBeEnabled();
  });
});

test('a double tap makes one photo', async () => {
  await aim();
  const shutter = button('Take photo');
  await after(() => [fireEvent.press(shutter), fireEvent.press(shutter)]);
  await draw();
  expect([sensor.shots, kept().length]).toEqual([1, 1]);
});

test('place and time are those of the tap, however long the frame takes', async () => {
  await aim();
  const takenAt = new Date().toISOString();
  await press('Take photo');
  viewShot.captureRef.mockClear();
  await pass(10_000);
  expect(viewShot.captureRef).not.toHaveBeenCalled();

  await draw();
  const { latitude: lat, longitude: lng } = KOCHI_CITY;
  expect(kept()).toMatchObject([{ lat, lng, takenAt, placeName: '本町' }]);
});

test.each([
  ['Kōchi City', KOCHI_CITY, 1],
  ['Osaka', OSAKA, 0],
])('a shot on a lapsed fix is checked first, and finds %s', async (_, at, shots) => {
  await aim({ ageMs: 4.9 * MINUTE });
  await pass(0.2 * MINUTE);
  await press('Take photo');
  expect(screen.getByText('Checking location…')).toBeVisible();
  expect(sensor.shots).toBe(0);

  await after(() => gps.report({ at }));
  await draw();
  expect(kept()).toHaveLength(shots);
});

describe('a shot that fails says why, leaves no file, and can be taken again', () => {
  const FAULTS = {
    async 'a full disk'() {
      disk.full = true;
      await draw();
      disk.full = false;
    },
    async 'a failed snapshot'() {
      viewShot.captureRef.mockRejectedValueOnce(new Error('Failed to snapshot view tag 1'));
      await draw();
    },
    'an unreadable photo': () => after(() => fireEvent(stagedPhoto(), 'error')),
    'a photo that never loads': () => pass(21_000),
  };

  test.each(Object.entries(FAULTS))('%s', async (name, strike) => {
    await aim();
    await press('Take photo');
    await strike();
    const reason = t(name === 'a full disk' ? 'errors.disk_full' : 'errors.unexpected');
    expect(screen.getByText(reason)).toBeVisible();
    expect(disk.files.size).toBe(0);

    await shoot();
    expect(kept()).toHaveLength(1);
  });
});

test('a print that is stuck does not hold up the shutter’s, and is hidden meanwhile', async () => {
  await aim();
  const order = { photoUri: 'file:///stuck', address: null, takenAt: new Date().toISOString() };
  let outcome;
  await after(() => composePrint(order).catch(error => (outcome = error.message)));
  expect(screen.queryByText('Kochi Prefecture')).toBeNull();

  await press('Take photo');
  await after(() => fireEvent(screen.UNSAFE_getAllByType(Image)[1], 'load'), 200);
  expect(kept()).toHaveLength(1);

  await pass(20_000);
  expect(outcome).toBe('The print was not drawn in time.');
});
