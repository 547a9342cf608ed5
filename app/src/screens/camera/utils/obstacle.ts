import type { LocationCheck, LocationProblem } from '@kochi/domain';
import type { CameraStatus } from '../../../native/contracts';

export type Obstacle =
  LocationProblem | 'outside' | 'locationDenied' | 'cameraDenied' | 'cameraFailed';

/** What stands between the user and a photo. Of several, the one to deal with first. */
export function obstacleOf(check: LocationCheck, camera: CameraStatus): Obstacle | null {
  if (check.state === 'denied') return 'locationDenied';
  if (check.state === 'outside') return 'outside';
  if (camera === 'denied') return 'cameraDenied';
  if (check.state === 'error') return check.problem;
  return camera === 'failed' ? 'cameraFailed' : null;
}
