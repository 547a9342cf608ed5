import { createElement, useEffect, useState } from 'react';
import { NativeModules, PixelRatio, Platform } from 'react-native';
import { disk, readUri } from './fakeFileSystem';

// A picture's file holds its size, format and EXIF orientation. The camera, the resizer and the
// snapshot below treat those as the libraries' native code does.

export const sensor = { shot: {}, shots: 0, running: false, facing: null, broken: false };

beforeEach(() => {
  const shot = { width: 1920, height: 1440, orientation: 6 };
  Object.assign(sensor, { shot, shots: 0, running: false, broken: false });
});

let lastName = 0;

function write(picture) {
  const path = `/tmp/${++lastName}`;
  disk.files.set(path, JSON.stringify(picture));
  return path;
}

export function pictureAt(uri) {
  const picture = uri.startsWith('file://') && readUri(uri);
  if (!picture) throw new Error(`No file at ${uri}`);
  return JSON.parse(picture);
}

jest.doMock('react-native-vision-camera', () => ({
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  usePhotoOutput: ({ containerFormat }) =>
    useState({
      async capturePhotoToFile() {
        if (!sensor.running) throw new Error('The session is not running.');
        sensor.shots++;
        const format = containerFormat ?? (Platform.OS === 'ios' ? 'heic' : 'jpeg');
        return { filePath: write({ ...sensor.shot, format }) };
      },
    })[0],
  Camera({ device, isActive, onStarted, onStopped, onError }) {
    sensor.facing = device;
    useEffect(() => {
      sensor.running = isActive && !sensor.broken;
      if (sensor.broken) onError(new Error('The camera is in use.'));
      (sensor.running ? onStarted : onStopped)();
      return () => void (sensor.running = false);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the callbacks do not restart a session
    }, [isActive]);
    return createElement('Camera');
  },
}));

NativeModules.ImageResizer = {
  /** It turns the pixels as EXIF says, then by `rotation`, and never crops. */
  async createResizedImage(uri, width, height, format, _quality, mode, onlyScaleDown, rotation) {
    const source = pictureAt(uri);
    const [across, up] =
      source.orientation > 4 ? [source.height, source.width] : [source.width, source.height];
    const fit = (mode === 'cover' ? Math.max : Math.min)(width / across, height / up);
    const scale = onlyScaleDown ? Math.min(fit, 1) : fit;
    const size =
      mode === 'stretch'
        ? { width, height }
        : { width: Math.round(across * scale), height: Math.round(up * scale) };
    const path = write({ ...size, format: format.toLowerCase(), orientation: 1, rotation });
    return { path, uri: `file://${path}`, ...size };
  },
};

export const viewShot = {
  /** The size is in points on iOS, which returns a bare path, and in whole pixels on Android. */
  captureRef: jest.fn(async (_view, { width, height, format, quality }) => {
    const pixels = length =>
      Platform.OS === 'ios' ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);
    const path = write({ width: pixels(width), height: pixels(height), format, quality });
    return Platform.OS === 'ios' ? path : `file://${path}`;
  }),
};

jest.doMock('react-native-view-shot', () => viewShot);
