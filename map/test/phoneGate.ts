import { readFileSync } from 'node:fs';
import { createGate, type GateData, type Point, readRings } from '@kochi/domain';
import fc from 'fast-check';
import type { BuiltMap } from '../src';

/** The gate as the phone makes it, and points on and about its edge, where sides could disagree. */
export function phoneGate(map: BuiltMap) {
  const data: GateData = JSON.parse(readFileSync(map.gateFile, 'utf8'));
  const corners = readRings(data.rings).flat();
  const offset = fc
    .tuple(fc.integer({ min: -1000, max: 1000 }), fc.constantFrom(0, 1e-8, 1e-6, 1e-5, 2e-4))
    .map(([steps, degrees]) => steps * degrees);
  const points = fc
    .tuple(fc.noBias(fc.nat(corners.length - 1)), offset, offset)
    .map(([index, north, east]): Point => {
      const { lat, lng } = corners[index]!;
      return { lat: lat + north, lng: lng + east };
    });
  return { inKochi: createGate(data), points };
}
