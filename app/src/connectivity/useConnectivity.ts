import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '../native/network';
import { goOffline, keepReconnecting, tryToReconnect } from './serverCheck';
import { useOffline } from './useOffline';

onlineManager.setEventListener(() =>
  watchNetwork(connected => (connected ? tryToReconnect() : goOffline())),
);

focusManager.setEventListener(setFocused => {
  // iOS is `inactive` under a permission prompt or the control centre, which is no absence.
  const changes = AppState.addEventListener('change', state => {
    setFocused(state !== 'background');
    if (state === 'active') tryToReconnect();
  });
  return () => changes.remove();
});

/** Ties react-query's online and focus states to the device, and ends an outage when it can. */
export function useConnectivity(): void {
  const offline = useOffline();
  useEffect(() => (offline ? keepReconnecting() : undefined), [offline]);
}
