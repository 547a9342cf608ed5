import { currentSession } from '../auth/session';
import { photoFiles } from '../native/files';
import { storage } from '../native/storage';
import { keepDraft, type Shot } from './drafts';
import { PhotoStore } from './photoStore';

export type { Shot };

const store = new PhotoStore(storage, photoFiles);

/**
 * Keeps a shot as a draft, which is not sent until the user posts it, and resolves with its id. It
 * takes over both temporary files. On a full disk it rejects with an error that `isDiskFull` knows.
 */
export async function keepShot(shot: Shot): Promise<string> {
  const session = currentSession();
  if (!session) throw new Error('A shot needs an account to belong to.');
  return keepDraft(store, session.profile.id, shot);
}

export function eraseQueueOf(accountId: string): Promise<void> {
  return store.eraseAccount(accountId);
}
