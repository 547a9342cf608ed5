import sampleSceneUrl from '../../web/sample-scene.jpg';
import type { Facing } from './contracts';

// Loaded with the app, so that it is at hand offline.
const scene = Object.assign(new Image(), { src: sampleSceneUrl });

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

export const isDenial = (error: unknown): boolean => isNamed(error, 'NotAllowedError');

/** A computer without a webcam gets the sample scene. */
export async function openWebcam(facing: Facing): Promise<MediaStream> {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  try {
    // Chromium would otherwise crop the picture to the shape that was asked for.
    const video = { facingMode, height: 1440, resizeMode: 'none' };
    return await navigator.mediaDevices.getUserMedia({ video });
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return openSampleScene();
    throw error;
  }
}

export async function openSampleScene(): Promise<MediaStream> {
  await scene.decode();
  const { naturalWidth: width, naturalHeight: height } = scene;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  const stream = canvas.captureStream();
  context.drawImage(scene, 0, 0);
  return stream;
}
