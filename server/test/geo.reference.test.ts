import { expect, test } from 'vitest';
import { ok, startServer } from './support';
import { expectGateGeocoderAndRecheckToAgree } from './support/agreement';

test('a point 40 m inside the border can be posted, under the town it is in', async () => {
  const user = await (await startServer()).signUp();
  const karst = { lat: 33.472161, lng: 132.9807 };
  const address = ok(await user.post('/geo/reverse', karst));
  expect(address).toMatchObject({
    prefecture: '高知県',
    city: expect.stringMatching(/[檮梼]原町/),
  });
  expect(await user.share({ ...karst, place_name: address.city })).toMatchObject({
    place_name: address.city,
  });
});

test('gate, geocoder and recheck agree on the full map', expectGateGeocoderAndRecheckToAgree);
