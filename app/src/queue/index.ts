import { currentSession } from '../auth/session';
import * as actions from './actions';
import { sender, store } from './appQueue';

export type { Photo } from './record';
export { KeptPrint } from './KeptPrint';
export { showAdFor } from './owedAds';
export { confirmDiscard, discardPhoto, retryPhoto } from './photoButtons';
export { StatusLine } from './StatusLine';
export { usePhoto, useWaitingCount, useWaitingPhotos } from './usePhotos';
export { useQueue } from './useQueue';
export { type PhotoStatus, useStatus } from './useStatus';
export { WaitingBanner } from './WaitingBanner';

/**
 * Keeps a shot as a draft, which is not sent until the user posts it, and resolves with its id. It
 * takes over both temporary files. On a full disk it rejects with an error that `isDiskFull` knows.
 */
export async function keepShot(shot: actions.Shot): Promise<string> {
  const session = currentSession();
  if (!session) throw new Error('A shot needs an account to belong to.');
  return actions.keepDraft(store, session.profile.id, shot);
}

export const isDraft = (photoId: string): boolean => store.find(photoId)?.stage === 'draft';

/** A failure is passed over: Post stores the caption again, and reports its own. */
export function saveCaption(photoId: string, caption: string): void {
  actions.saveCaption(store, photoId, caption).catch(() => {});
}

export async function postPhoto(photoId: string, caption: string): Promise<void> {
  await actions.queueDraft(store, photoId, caption);
  sender.hurry(photoId);
}

export function eraseQueueOf(accountId: string): Promise<void> {
  return store.eraseAccount(accountId);
}
