import fc from 'fast-check';
import { expect, test } from 'vitest';
import { printDate } from '../src';

test.each([
  ['2026-08-09T14:59:59.999Z', '2026.08.09'],
  ['2026-08-09T15:00:00Z', '2026.08.10'],
  ['2026-08-09T08:30:00-07:00', '2026.08.10'],
  ['2026-12-31T15:00:00Z', '2027.01.01'],
])('a shot at %s is dated %s', (takenAt, date) => {
  expect(printDate(takenAt)).toBe(date);
});

test('the date is always the one in Tokyo’s zone', () => {
  const tokyo = new Intl.DateTimeFormat('ja-JP', { timeZone: 'Asia/Tokyo', dateStyle: 'short' });
  const times = fc.date({ min: new Date('2020'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(times, time => {
      expect(printDate(time.toISOString())).toBe(tokyo.format(time).replaceAll('/', '.'));
    }),
    { seed: 1 },
  );
});
