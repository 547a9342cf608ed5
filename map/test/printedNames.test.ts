import { KOCHI_PREFECTURE } from '@kochi/domain';
import { expect, test } from 'vitest';
import { PRINT_FONTS, WORD } from '../../app/src/print/lettering';
import { ensureMap } from '../src';
import { addressesOf, bundledFont, lacking, misprints } from './typesetting';

const addressOf = (suburb: string, suburb_romaji: string | null = null) => ({
  prefecture: KOCHI_PREFECTURE,
  suburb,
  suburb_romaji,
  city: '土佐清水市',
  city_romaji: 'Tosashimizu-shi',
});

test.each(Object.values(PRINT_FONTS))('%s is the name by which a phone finds it', name => {
  expect(bundledFont(name).postscriptName).toBe(name);
});

test('the word, the fallback name and every digit of a date can be printed', () => {
  expect(lacking(bundledFont(PRINT_FONTS.word), WORD)).toEqual([]);
  for (const day of ['2034-05-06', '2078-09-11']) expect(misprints(null, day)).toEqual([]);
});

test('a name of 24 characters or more fits, and so does its romanised line', () => {
  for (const length of [11, 24, 40]) {
    expect(misprints(addressOf('龍'.repeat(length), 'Hommachi'.repeat(6)))).toEqual([]);
  }
});

test('a character that the font lacks is noticed', () => {
  expect(misprints(addressOf('🐟'))).toEqual(['🐟 lacks 🐟']);
});

test('every name of the starter map can be printed', async () => {
  const map = await ensureMap({ sources: 'starter', allowStarter: true, log: () => {} });
  const addresses = addressesOf(map);
  expect(addresses.flatMap(address => misprints(address))).toEqual([]);
});
