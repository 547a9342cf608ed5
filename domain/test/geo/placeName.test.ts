import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { acceptedPlaceName, newPostBody, placeName, romanisedLine } from '../../src';

const hommachi = {
  prefecture: '高知県',
  suburb: '本町',
  city: '高知市',
  suburb_romaji: 'Hommachi',
  city_romaji: 'Kochi-shi',
};
const townOnly = { ...hommachi, suburb: null, suburb_romaji: null };
const nameless = { ...townOnly, city: null, city_romaji: null };

describe('placeName', () => {
  test.each([
    [hommachi, '本町'],
    [townOnly, '高知市'],
    [{ ...hommachi, suburb: '　' }, '高知市'],
    [nameless, 'Kochi Prefecture'],
    [null, 'Kochi Prefecture'],
  ])('takes the finest name of %j', (address, expected) => {
    expect(placeName(address)).toBe(expected);
  });

  test('cuts at 24 characters, never inside one', () => {
    expect(placeName({ ...hommachi, suburb: '𠮷'.repeat(30) })).toBe('𠮷'.repeat(24));
  });

  test('always gives a name that the server takes and stores unchanged', () => {
    const name = fc.option(fc.string({ unit: 'binary', maxLength: 40, size: 'max' }));
    fc.assert(
      fc.property(name, name, (suburb, city) => {
        const address = { ...hommachi, suburb, city };
        const printed = placeName(address);
        const received = newPostBody.shape.place_name.parse(printed);
        expect(acceptedPlaceName(received, address)).toBe(printed);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  [hommachi, 'Hommachi, Kochi-shi'],
  [townOnly, 'Kochi-shi'],
  [nameless, null],
  [null, null],
])('romanisedLine of %j', (address, expected) => {
  expect(romanisedLine(address)).toBe(expected);
});

describe('acceptedPlaceName', () => {
  test.each(['本町', '高知市', 'Kochi Prefecture'])('keeps the true claim %s', claim => {
    expect(acceptedPlaceName(claim, hommachi)).toBe(claim);
  });

  test.each(['桂浜', '本', 'Buy cheap watches', ''])('replaces the claim "%s"', claim => {
    expect(acceptedPlaceName(claim, hommachi)).toBe('本町');
    expect(acceptedPlaceName(claim, nameless)).toBe('Kochi Prefecture');
  });
});
