import { placeName } from '@kochi/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { phoneGate } from '../../../map/test/phoneGate';
import { ok, outcome } from './client';
import { map, startServer } from './server';

/** The phone's gate, `/geo/reverse` and `POST /posts` must judge every point alike. */
export async function expectGateGeocoderAndRecheckToAgree() {
  const { inKochi, points } = phoneGate(map);
  const author = await (await startServer()).signUp();
  const verdicts = new Set<string>();
  let draft = await author.draft();

  await fc.assert(
    fc.asyncProperty(points, async point => {
      const address = ok(await author.post('/geo/reverse', point));
      const place_name = placeName(address);
      const reply = await author.post('/posts', { ...draft, ...point, place_name });
      if (reply.status === 201) draft = await author.draft();

      verdicts.add(outcome(reply));
      expect([address.prefecture, outcome(reply), reply.body.place_name]).toEqual(
        inKochi(point) ? ['高知県', '201', place_name] : [null, '422 outside_kochi', undefined],
      );
    }),
    { seed: 1, numRuns: 120 },
  );
  expect(verdicts.size).toBe(2);
}
