import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGate, KOCHI_BOX } from '../../src';

const box = (west: number, south: number, east: number, north: number) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const gateOf = (...rings: number[][][]) => createGate({ kind: 'full', rings });

describe('the gate', () => {
  const gate = gateOf(
    box(133, 33, 134, 33.8),
    box(133.4, 33.4, 133.6, 33.6),
    box(132.5, 32.72, 132.6, 32.8),
  );

  test.each([
    ['the mainland', 33.2, 133.2, true],
    ['an island', 32.75, 132.55, true],
    ['a hole', 33.5, 133.5, false],
    ['the sea between', 32.9, 132.8, false],
    ['level with a corner, inside', 33.4, 133.2, true],
    ['level with a corner, outside', 33.4, 132.9, false],
    ['latitude and longitude swapped', 133.2, 33.2, false],
    ['no number', NaN, NaN, false],
  ])('judges %s', (_, lat, lng, expected) => {
    expect(gate({ lat, lng })).toBe(expected);
  });

  test('follows a slanting edge', () => {
    const triangle = gateOf([
      [133, 33],
      [134, 33],
      [134, 34],
      [133, 33],
    ]);
    expect(triangle({ lat: 33.4999, lng: 133.5 })).toBe(true);
    expect(triangle({ lat: 33.5001, lng: 133.5 })).toBe(false);
  });

  test('passes nothing outside the bounding box, however large the map', () => {
    const everywhere = gateOf(box(120, 20, 150, 50));
    const { south, north, west, east } = KOCHI_BOX;
    const between = (min: number, max: number) =>
      fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => hundredths / 100);
    fc.assert(
      fc.property(between(32, 35), between(132, 135), (lat, lng) => {
        const inBox = lat >= south && lat <= north && lng >= west && lng <= east;
        expect(everywhere({ lat, lng })).toBe(inBox);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
