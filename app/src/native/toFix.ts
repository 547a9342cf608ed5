import type { Fix } from '@kochi/domain';

/** The phone's library and the browser both report in this shape. */
interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

export function toFix({ coords, timestamp }: Position): Fix {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, measuredAt: timestamp };
}
