import { isFromNewAccount, type Report } from '../../src/screens/moderation/utils/newAccounts';

test.each([
  ['2026-01-01T00:05:00Z', true],
  ['2026-01-07T23:59:00Z', true],
  ['2026-01-08T00:00:00Z', false],
])('a report at %s from an account made on 1 January: new is %s', (created_at, expected) => {
  const report = { created_at, reporter: { created_at: '2026-01-01T00:00:00Z' } } as Report;
  expect(isFromNewAccount(report)).toBe(expected);
});
