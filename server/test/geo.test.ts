import { expect, test } from 'vitest';
import { KOCHI_CITY, ok, OSAKA, outcome, startServer } from './support';
import { expectGateGeocoderAndRecheckToAgree } from './support/agreement';

test('names a point in Kochi, and nothing outside it', async () => {
  const user = await (await startServer()).signUp();
  const reverse = point => user.post('/geo/reverse', point);

  expect(ok(await reverse(KOCHI_CITY))).toMatchObject({ prefecture: '高知県', city: '高知市' });
  for (const point of [OSAKA, { lat: -90, lng: 180 }]) {
    expect(Object.values(ok(await reverse(point)))).toEqual(Array(5).fill(null));
  }
  expect(outcome(await reverse({ lat: 133.5, lng: 33.5 }))).toBe('400 position_invalid lat');
});

test('gate, geocoder and recheck agree', expectGateGeocoderAndRecheckToAgree);
