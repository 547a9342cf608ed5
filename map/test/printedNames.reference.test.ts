import { expect, test } from 'vitest';
import { mapFromSettings } from '../src';
import { addressesOf, misprints } from './typesetting';

test('the bundled font has every character of every name, and every line fits', async () => {
  const addresses = addressesOf(await mapFromSettings());
  expect(addresses.length).toBeGreaterThan(1000);
  expect(addresses.flatMap(address => misprints(address))).toEqual([]);
});
