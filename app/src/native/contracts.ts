import type { Fix } from '@kochi/domain';
import type { Ref } from 'react';

// What the phone's camera and location modules have in common with their browser twins.

export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface FixWatcher {
  /** False settles for Wi-Fi and cell towers, which work indoors. */
  satellites: boolean;
  onFix: (fix: Fix) => void;
  onRefusal: (refusal: 'denied' | 'off') => void;
}

export type Facing = 'back' | 'front';

export type CameraStatus = 'waiting' | 'live' | 'denied' | 'failed';

export interface Lens {
  /** Resolves with a temporary JPEG that is upright, and not much larger than a print needs. */
  takePhoto: () => Promise<string>;
}

/** A viewfinder fills its parent, and shows the centre of what a photo will hold. */
export interface ViewfinderProps {
  ref: Ref<Lens>;
  facing: Facing;
  /** The camera is on only while this is true. */
  active: boolean;
  onStatus: (status: CameraStatus) => void;
}
