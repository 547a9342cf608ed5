import { AppState, Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { LocationAccess } from './contracts';

const { IOS, ANDROID } = PERMISSIONS;

const isIos = (): boolean => Platform.OS === 'ios';
const camera = (): Permission => (isIos() ? IOS.CAMERA : ANDROID.CAMERA);

const isGranted = async (permission: Permission): Promise<boolean> =>
  (await check(permission)) === RESULTS.GRANTED;

/** Shows the system's questions, for whatever has not been decided. */
export async function askForAccess(): Promise<void> {
  // Android ignores a request for the fine location that comes without the coarse one.
  await requestMultiple(
    isIos()
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  );
  await request(camera());
}

export const hasCameraAccess = (): Promise<boolean> => isGranted(camera());

export async function locationAccess(): Promise<LocationAccess> {
  if (isIos()) {
    // The accuracy check rejects unless the location is granted.
    if (!(await isGranted(IOS.LOCATION_WHEN_IN_USE))) return 'denied';
    return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
  }
  if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) return 'precise';
  return (await isGranted(ANDROID.ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
}

/** Calls back whenever the user may have changed a setting: on each return to the app. */
export function watchSettings(listener: () => void): () => void {
  const changes = AppState.addEventListener('change', state => state === 'active' && listener());
  return () => changes.remove();
}

export const openAppSettings = (): Promise<void> => openSettings('application');

/** iOS lets an app open no settings but its own. */
export const openLocationSettings = (): Promise<void> =>
  isIos() ? openAppSettings() : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
