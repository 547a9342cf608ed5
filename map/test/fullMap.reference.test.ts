import { statSync } from 'node:fs';
import { countCharacters, placeName, romanisedLine } from '@kochi/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { ensureMap, loadGeocoder } from '../src';
import { readChecks } from '../src/checkFiles';
import { scoreMap, shareRight } from '../src/score';
import { phoneGate } from './phoneGate';

const folder = z.string().min(1);
const settings = z.object({ MAP_SOURCES: folder, MAP_CHECKS: folder }).parse(process.env);
const map = await ensureMap({ sources: settings.MAP_SOURCES, allowStarter: false, log: () => {} });
const geocoder = loadGeocoder(map);

test.each(scoreMap(geocoder, readChecks(settings.MAP_CHECKS)))('$title meets its floor', score => {
  expect(score.total).toBeGreaterThan(0);
  expect(shareRight(score)).toBeGreaterThanOrEqual(score.floor);
});

test('the gate is at most 120 KB', () => {
  expect(statSync(map.gateFile).size).toBeLessThanOrEqual(120_000);
});

test.each([
  ['Kōchi City', 33.559, 133.531, '本町', 'Hommachi, Kochi-shi'],
  ['Katsurahama', 33.497283, 133.573889, '浦戸', 'Urado, Kochi-shi'],
  ['a boat off Katsurahama', 33.4945, 133.577, '浦戸', 'Urado, Kochi-shi'],
  ['Cape Ashizuri', 32.725234, 133.018161, '足摺岬', 'Ashizurimisaki, Tosashimizu-shi'],
  ['Kashiwajima', 32.771886, 132.628086, '柏島', 'Kashiwajima, Otsuki-cho'],
  ['Okinoshima', 32.737836, 132.548886, '沖の島町母島', 'Okinoshimacho Moshima, Sukumo-shi'],
  ['Ugurushima', 32.799412, 132.493733, '沖の島町鵜来島', 'Okinoshimacho Ugurushima, Sukumo-shi'],
  ['Nahari, whose addresses have only 乙', 33.423955, 134.020065, '奈半利町', 'Nahari-cho'],
])('%s is named', (_, lat, lng, name, line) => {
  const address = geocoder.reverse({ lat, lng });
  expect([placeName(address), romanisedLine(address)]).toEqual([name, line]);
});

test('40 m inside the border is Kochi, and the town it is in, spelt as on signs', () => {
  expect(geocoder.reverse({ lat: 33.472161, lng: 132.9807 })).toMatchObject({
    prefecture: '高知県',
    city: '梼原町',
  });
});

test('the middle of Urado Bay is in Kōchi City', () => {
  expect(geocoder.reverse({ lat: 33.525, lng: 133.56 }).city).toBe('高知市');
});

test("a hole in Tokushima's areas, 250 m over the border, is not sea", () => {
  expect(geocoder.reverse({ lat: 33.839065, lng: 133.797188 }).prefecture).toBeNull();
});

test('wherever the gate passes, and nowhere else, the geocoder gives Kochi and a town', () => {
  const { inKochi, points } = phoneGate(map);
  fc.assert(
    fc.property(points, point => {
      const { prefecture, city } = geocoder.reverse(point);
      return inKochi(point) ? prefecture === '高知県' && city !== null : prefecture === null;
    }),
    { seed: 1, numRuns: 30_000 },
  );
});

test('every name and romanised line is fit to print', () => {
  const texts = geocoder.printableTexts().filter(text => text !== 'Kochi Prefecture');
  const lines = texts.filter(text => /[a-z]/i.test(text));
  const names = texts.filter(text => !lines.includes(text));
  expect(names.length).toBeGreaterThan(1000);

  const line = /^([A-Z][a-z]*( [A-Z][a-z]*)*, )?[A-Z][a-z]+-(shi|cho|mura)$/;
  expect(lines.filter(text => !line.test(text) || /chome|oaza/i.test(text))).toEqual([]);
  expect(names.filter(name => /丁目|^大字|[甲乙丙]$|無人|[\d０-９（(\s]/.test(name))).toEqual([]);
  expect(names.filter(name => countCharacters(name) >= 24)).toEqual([]);
});
