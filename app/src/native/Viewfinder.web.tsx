import { PRINT } from '@kochi/domain';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { useStore } from 'zustand';
import type { Facing, ViewfinderProps } from './contracts';
import { simulator } from './simulator.web';
import { isDenial, openSampleScene, openWebcam } from './webcam.web';

export function Viewfinder({ ref, facing, active, onStatus }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const sampleScene = useStore(simulator, simulation => simulation.sampleScene);

  useImperativeHandle(ref, () => ({ takePhoto: () => grab(video.current!, facing) }));

  useEffect(() => {
    if (!active) return;
    const player = video.current!;
    let wanted = true;
    const opening = sampleScene ? openSampleScene() : openWebcam(facing);
    opening.then(
      stream => wanted && (player.srcObject = stream),
      error => wanted && onStatus(isDenial(error) ? 'denied' : 'failed'),
    );
    return () => {
      wanted = false;
      onStatus('waiting');
      // Paused first, it keeps its last picture when the camera stops.
      player.pause();
      opening.then(stop, () => {});
    };
  }, [active, facing, sampleScene, onStatus]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={() => onStatus('live')}
      style={{ ...FILL, scale: `${mirror(facing)} 1` }}
    />
  );
}

const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

/** As on a phone, the front camera is a mirror, in the viewfinder and in the photo. */
const mirror = (facing: Facing): number => (facing === 'front' ? -1 : 1);

const stop = (stream: MediaStream): void => stream.getTracks().forEach(track => track.stop());

/** The whole picture, as a phone takes it: the frame does the cropping. */
async function grab(video: HTMLVideoElement, facing: Facing): Promise<string> {
  const zoom = PRINT.photoSide / Math.min(video.videoWidth, video.videoHeight);
  const width = Math.round(video.videoWidth * zoom);
  const height = Math.round(video.videoHeight * zoom);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.setTransform(mirror(facing), 0, 0, 1, width / 2, 0);
  context.drawImage(video, -width / 2, 0, width, height);
  // Not `toBlob`, which waits for idle time. A short address is far quicker to lay out than data.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.95));
  return URL.createObjectURL(await jpeg.blob());
}
