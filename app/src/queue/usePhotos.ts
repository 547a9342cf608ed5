import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useProfile } from '../auth/session';
import { store } from './appQueue';
import { isWaiting, type Photo } from './record';

/** The signed-in account's photos that pass a test, oldest first. */
export function useOwnPhotos(wanted: (photo: Photo) => boolean): Photo[] {
  const accountId = useProfile()?.id;
  return useStore(
    store.state,
    useShallow(({ photos }) => photos.filter(it => it.accountId === accountId && wanted(it))),
  );
}

/** Drafts too: every photo that is on this phone only. */
export const useWaitingPhotos = (): Photo[] => useOwnPhotos(isWaiting);

/** Right even where the queue is not running, as for a suspended account. */
export function useWaitingCount(): number {
  useEffect(() => void store.open().catch(() => {}), []);
  return useWaitingPhotos().length;
}

export const usePhoto = (photoId: string): Photo | undefined =>
  useOwnPhotos(photo => photo.id === photoId)[0];
