import { placeName, romanisedLine } from '@kochi/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { ensureMap, loadGeocoder } from '../src';
import { phoneGate } from './phoneGate';
import { SAMPLE_FILES, samplePins, scratchFolders } from './sampleSources';

const scratch = scratchFolders();
afterAll(scratch.remove);

const mapOf = (sources: string) =>
  ensureMap({
    sources,
    allowStarter: true,
    log: () => {},
    pins: samplePins(),
    buildFolder: scratch.create(),
  });
const sample = await mapOf(scratch.create(SAMPLE_FILES));
const starter = await mapOf('starter');

describe('a map built from sources', () => {
  const geocoder = loadGeocoder(sample);

  test.each([
    ['an area, less its 丁目', 33.52, 133.52, '本町', 'Hommachi, Kochi-shi'],
    ['the smaller of two overlapping areas', 33.555, 133.525, '丸ノ内', 'Marunouchi, Kochi-shi'],
    ['a town that is filed as a hamlet', 33.55, 133.58, '浦戸', 'Urado, Kochi-shi'],
    ['an area with no real name', 33.47, 133.52, '高知市', 'Kochi-shi'],
    ['an island with only a kana reading', 33.305, 133.405, '沖の島', 'Okinoshima, Kochi-shi'],
    ['a boat 400 m out', 33.55, 133.6043, '浦戸', 'Urado, Kochi-shi'],
    ['the middle of an enclosed bay', 33.48, 133.567, '種崎', 'Tanezaki, Kochi-shi'],
  ])('names %s', (_, lat, lng, name, line) => {
    const address = geocoder.reverse({ lat, lng });
    expect([placeName(address), romanisedLine(address)]).toEqual([name, line]);
  });

  test.each([
    ['the sea 600 m out', 33.55, 133.6065],
    ["a neighbour's land, 50 m over the border", 33.58, 133.4995],
    ["a neighbour's beach", 33.5497, 133.497],
    ["a hole in a neighbour's areas", 33.602, 133.55],
  ])('knows nothing of %s', (_, lat, lng) => {
    expect(Object.values(geocoder.reverse({ lat, lng }))).toEqual([null, null, null, null, null]);
  });

  test('lists what a frame can carry, the coarser names too', () => {
    expect(geocoder.printableTexts()).toEqual(
      expect.arrayContaining([
        '種崎',
        'Tanezaki, Kochi-shi',
        '高知市',
        'Kochi-shi',
        'Kochi Prefecture',
      ]),
    );
  });
});

describe('the starter map', () => {
  const geocoder = loadGeocoder(starter);

  test.each([
    ['Kōchi City', 33.559, 133.531, '高知県', '高知市'],
    ['900 m from the hall', 33.5671, 133.531, '高知県', '高知市'],
    ['1,100 m from the hall', 33.5689, 133.531, '高知県', 'Kochi Prefecture'],
    ['Katsurahama', 33.497283, 133.573889, '高知県', 'Kochi Prefecture'],
    ['Matsuyama', 33.839, 132.766, null, 'Kochi Prefecture'],
    ['Osaka', 34.69, 135.5, null, 'Kochi Prefecture'],
  ])('places %s', (_, lat, lng, prefecture, name) => {
    const address = geocoder.reverse({ lat, lng });
    expect([address.prefecture, placeName(address)]).toEqual([prefecture, name]);
  });
});

test.each([sample, starter])("the $kind map's geocoder never disagrees with its gate", map => {
  const { inKochi, points } = phoneGate(map);
  const geocoder = loadGeocoder(map);
  fc.assert(
    fc.property(
      points,
      point => inKochi(point) === (geocoder.reverse(point).prefecture === '高知県'),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
