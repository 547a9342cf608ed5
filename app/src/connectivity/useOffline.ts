import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toast } from '../components/common/toast';
import { t } from '../i18n';
import { tryToReconnect } from './serverCheck';

/** True while the device has no link, or the server is slow or cannot be reached. */
export function useOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** For actions that need the server now. Offline it says so, looks again, and returns false. */
export function requireOnline(): boolean {
  if (onlineManager.isOnline()) return true;
  toast(t('common.offline'));
  tryToReconnect();
  return false;
}
