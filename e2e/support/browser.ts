import { copyFileSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inRoot } from '../../scripts/project.mjs';

export const SAMPLE_SCENE = inRoot('app/web/sample-scene.jpg');

/** Launch options for a Chromium whose camera sees the given JPEG. */
export function chromiumSeeing(photo: string) {
  const video = path.join(mkdtempSync(path.join(tmpdir(), 'kochi-camera-')), 'scene.mjpeg');
  copyFileSync(photo, video);
  return {
    executablePath: process.env.CHROME_BIN,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  };
}
