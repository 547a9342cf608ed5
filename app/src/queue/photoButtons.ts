import { confirm } from '../components/common/confirm';
import { toast } from '../components/common/toast';
import { requireOnline } from '../connectivity/useOffline';
import { t } from '../i18n';
import { errorText } from '../utils/errorText';
import { discard, queueAgain } from './actions';
import { sender, store } from './appQueue';
import type { Photo } from './record';

// The buttons that Preview and the waiting list share. Each tells the user if it fails.

export async function retryPhoto({ id }: Photo): Promise<void> {
  await queueAgain(store, id).catch(showFailure);
  if (requireOnline()) sender.hurry(id);
}

export function confirmDiscard({ stage }: Photo): Promise<boolean> {
  return confirm({
    title: t('queue.discardTitle'),
    message: t(stage === 'draft' ? 'queue.discardDraft' : 'queue.discardQueued'),
    action: t('queue.discard'),
  });
}

/** Resolves true once the photo is gone. */
export function discardPhoto({ id }: Photo): Promise<boolean> {
  return discard(store, id).then(() => true, showFailure);
}

function showFailure(error: unknown): false {
  toast(errorText(error));
  return false;
}
