import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { FixWatcher } from './contracts';
import { toFix } from './toFix';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  // The Play services provider can crash when requests overlap.
  locationProvider: 'android',
});

/**
 * Reports fixes until the returned function is called. The library holds one watch at a time.
 * It is a watch because a single request takes iOS's first update, which is often old or rough.
 */
export function watchFixes({ satellites, onFix, onRefusal }: FixWatcher): () => void {
  const watch = Geolocation.watchPosition(
    position => onFix(toFix(position)),
    ({ code }) => {
      if (code === PERMISSION_DENIED) onRefusal('denied');
      // From iOS this code means only "no fix yet". It reports location being off as a denial.
      if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') onRefusal('off');
    },
    { enableHighAccuracy: satellites, maximumAge: 0, distanceFilter: 0 },
  );
  return () => Geolocation.clearWatch(watch);
}
