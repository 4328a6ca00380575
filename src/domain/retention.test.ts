import { getDaysUntilPurge } from './retention';

test('counts 30 days from the day of deletion', () => {
  expect(getDaysUntilPurge({ deletedAt: '2027-01-10T12:00:00' }, '2027-01-22')).toBe(18);
});

test('stays at zero while the purge is late', () => {
  expect(getDaysUntilPurge({ deletedAt: '2027-01-10T12:00:00' }, '2027-03-01')).toBe(0);
});

test("never exceeds 30 days when the phone's clock is behind", () => {
  expect(getDaysUntilPurge({ deletedAt: '2027-01-10T12:00:00' }, '2027-01-08')).toBe(30);
});
