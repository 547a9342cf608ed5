import type { Point } from '../wire/geo';
import { readRings, type RingData, ringsContain } from './rings';

export const KOCHI_PREFECTURE = '高知県';

/** Nothing outside this box is in Kochi, whatever the map says. */
export const KOCHI_BOX = { south: 32.7, north: 34, west: 132.4, east: 134.35 } as const;

/** The content of `gate.json`. `kind` is `full` or `starter`. */
export interface GateData {
  kind: string;
  rings: RingData;
}

/** The one test of "in Kochi" that the phone, the geocoder and the server's recheck share. */
export function createGate(data: GateData): (point: Point) => boolean {
  const rings = readRings(data.rings);
  return point => inBox(point) && ringsContain(rings, point);
}

function inBox({ lat, lng }: Point): boolean {
  const { south, north, west, east } = KOCHI_BOX;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
