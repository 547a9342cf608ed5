import type { LocationAccess } from './contracts';
import { SETTINGS_WANTED, simulator } from './simulator.web';

// A browser asks when a device is first used, so a refusal comes from the watch or the viewfinder.
export const askForAccess = async (): Promise<void> => {};
export const hasCameraAccess = async (): Promise<boolean> => true;
export const locationAccess = async (): Promise<LocationAccess> => 'precise';

export function watchSettings(listener: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  for (const name of ['geolocation', 'camera'] as const) {
    void navigator.permissions
      .query({ name })
      .then(permission => permission.addEventListener('change', listener, { signal }));
  }
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  signal.addEventListener('abort', simulator.subscribe(listener));
  return () => watching.abort();
}

export async function openAppSettings(): Promise<void> {
  window.dispatchEvent(new Event(SETTINGS_WANTED));
}

export const openLocationSettings = openAppSettings;
