import type { FixWatcher } from './contracts';
import { SIMULATED_FIXES, simulator } from './simulator.web';
import { toFix } from './toFix';

export function watchFixes(watcher: FixWatcher): () => void {
  const { place } = simulator.getState();
  if (place === 'device') return watchDevice(watcher);
  const answer = setTimeout(() =>
    place === 'denied'
      ? watcher.onRefusal('denied')
      : watcher.onFix({ ...SIMULATED_FIXES[place], measuredAt: Date.now() }),
  );
  return () => clearTimeout(answer);
}

function watchDevice({ satellites, onFix, onRefusal }: FixWatcher): () => void {
  const watch = navigator.geolocation.watchPosition(
    position => onFix(toFix(position)),
    ({ code }) => {
      if (code === GeolocationPositionError.PERMISSION_DENIED) onRefusal('denied');
      if (code === GeolocationPositionError.POSITION_UNAVAILABLE) onRefusal('off');
    },
    { enableHighAccuracy: satellites, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
