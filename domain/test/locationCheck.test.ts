import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceCheck, allowsShot, type LocationCheck, type LocationEvent } from '../src';

const NOW = Date.parse('2026-08-10T03:00:00Z');
const MINUTE = 60_000;

const addressIn = (prefecture: string | null) => ({
  prefecture,
  suburb: '本町',
  city: '高知市',
  suburb_romaji: null,
  city_romaji: null,
});

function located({
  accuracyM = 10,
  measuredAt = NOW,
  inPolygon = true,
  address = addressIn('高知県') as ReturnType<typeof addressIn> | null,
} = {}): LocationEvent {
  const fix = { lat: 33.559, lng: 133.531, accuracyM, measuredAt };
  return { type: 'located', fix, inPolygon, address };
}

const after = (event: LocationEvent) => advanceCheck({ state: 'checking' }, event, NOW);
const inside = after(located());

describe('a fix', () => {
  test.each([
    ['inside', true, addressIn('高知県')],
    ['inside', true, null],
    ['outside', true, addressIn('愛媛県')],
    ['outside', true, addressIn(null)],
    ['outside', false, addressIn('高知県')],
    ['outside', false, null],
  ])('is %s when the polygon says %s and the geocoder %j', (state, inPolygon, address) => {
    expect(after(located({ inPolygon, address })).state).toBe(state);
  });

  test('may be off by 1,000 m, and no more', () => {
    expect(after(located({ accuracyM: 1000 })).state).toBe('inside');
    for (const accuracyM of [1000.1, -1, NaN]) {
      expect(after(located({ accuracyM }))).toEqual({ state: 'error', problem: 'imprecise' });
    }
  });

  test('that is rough or old never says "outside"', () => {
    expect(after(located({ inPolygon: false, accuracyM: 5000 })).state).toBe('error');
    expect(after(located({ inPolygon: false, measuredAt: NOW - 6 * MINUTE })).state).toBe('error');
  });

  test('is valid for five minutes from its own stamp', () => {
    const check = after(located({ measuredAt: NOW - 4 * MINUTE }));
    expect(allowsShot(check, NOW + MINUTE)).toBe(true);
    expect(allowsShot(check, NOW + MINUTE + 1)).toBe(false);
  });

  test('stamped ahead of the phone’s clock lasts no longer', () => {
    const check = after(located({ measuredAt: NOW + 60 * MINUTE }));
    expect(allowsShot(check, NOW)).toBe(true);
    expect(allowsShot(check, NOW + 5 * MINUTE + 1)).toBe(false);
  });
});

describe('inside Kochi', () => {
  test.each<LocationEvent>([
    { type: 'refreshing' },
    { type: 'failed', problem: 'timeout' },
    located({ accuracyM: 5000 }),
  ])('outlasts $type only while its fix is valid', event => {
    expect(advanceCheck(inside, event, NOW + MINUTE)).toBe(inside);
    expect(advanceCheck(inside, event, NOW + 6 * MINUTE).state).not.toBe('inside');
  });

  test.each<[LocationEvent, string]>([
    [{ type: 'restarted' }, 'checking'],
    [{ type: 'denied' }, 'denied'],
    [{ type: 'failed', problem: 'off' }, 'error'],
    [{ type: 'failed', problem: 'approximate' }, 'error'],
    [located({ inPolygon: false }), 'outside'],
  ])('ends at once on %j', (event, state) => {
    expect(advanceCheck(inside, event, NOW).state).toBe(state);
  });
});

test('a refresh starts the first check, and leaves an explanation on screen', () => {
  const refreshed = (check: LocationCheck) => advanceCheck(check, { type: 'refreshing' }, NOW);
  expect(refreshed({ state: 'unknown' })).toEqual({ state: 'checking' });
  expect(refreshed({ state: 'outside' })).toEqual({ state: 'outside' });
  expect(refreshed({ state: 'error', problem: 'off' })).toEqual({ state: 'error', problem: 'off' });
});

test('whatever happens, a shot rests on a fix that passed every rule and was not overruled', () => {
  const step = fc.record({
    wait: fc.nat(3 * MINUTE),
    other: fc.option(fc.constantFrom('restarted', 'refreshing', 'denied'), { freq: 2 }),
    age: fc.constantFrom(0, 4 * MINUTE, 180 * MINUTE),
    accuracyM: fc.constantFrom(5, 1000, 3000),
    inPolygon: fc.boolean(),
    address: fc.constantFrom(null, addressIn('高知県'), addressIn('徳島県')),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 20 }), steps => {
      let check: LocationCheck = { state: 'unknown' };
      let now = NOW;
      let validUntil = 0;
      for (const { wait, other, age, ...reading } of steps) {
        now += wait;
        const event = other ? { type: other } : located({ ...reading, measuredAt: now - age });
        check = advanceCheck(check, event, now);

        if (other === 'restarted' || other === 'denied') validUntil = 0;
        if (!other && age < 5 * MINUTE && reading.accuracyM <= 1000) {
          const passes = reading.inPolygon && reading.address?.prefecture !== '徳島県';
          validUntil = passes ? now - age + 5 * MINUTE : 0;
        }
        expect(allowsShot(check, now)).toBe(now <= validUntil);
      }
    }),
    { seed: 1 },
  );
});
