import { KOCHI_BOX, KOCHI_PREFECTURE, placeName, type Point } from '@kochi/domain';
import { loadGate } from '@kochi/map';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ok, outcome } from './client';
import { KOCHI_CITY } from './prints';
import { map, startServer } from './server';

const inGate = loadGate(map);

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1e9 })).map(step => min + ((max - min) * step) / 1e9);

const aroundKochi = fc.record({
  lat: between(KOCHI_BOX.south - 0.1, KOCHI_BOX.north + 0.1),
  lng: between(KOCHI_BOX.west - 0.1, KOCHI_BOX.east + 0.1),
});

/** Two points a hair apart, one on each side of the border, where rounding would show. */
function astrideBorder(outside: Point): Point[] {
  let inside: Point = KOCHI_CITY;
  for (let step = 0; step < 30; step++) {
    const middle = { lat: (inside.lat + outside.lat) / 2, lng: (inside.lng + outside.lng) / 2 };
    if (inGate(middle)) inside = middle;
    else outside = middle;
  }
  return [inside, outside];
}

/** The phone's gate, `/geo/reverse` and `POST /posts` must judge every point alike. */
export async function expectGateGeocoderAndRecheckToAgree(numRuns: number) {
  const user = await (await startServer()).signUp();
  let draft = await user.draft();

  async function expectAgreement(point: Point) {
    const address = ok(await user.post('/geo/reverse', point));
    expect(address.prefecture === KOCHI_PREFECTURE).toBe(inGate(point));
    const place_name = placeName(address);
    const reply = await user.post('/posts', { ...draft, ...point, place_name });
    expect(outcome(reply)).toBe(inGate(point) ? '201' : '422 outside_kochi');
    if (!inGate(point)) return;
    expect(reply.body.place_name).toBe(place_name);
    draft = await user.draft();
  }

  const property = fc.asyncProperty(aroundKochi, async point => {
    for (const each of inGate(point) ? [point] : [point, ...astrideBorder(point)]) {
      await expectAgreement(each);
    }
  });
  await fc.assert(property, { seed: 39, numRuns, endOnFailure: true });
}
