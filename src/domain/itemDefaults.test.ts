import { buildItemFields } from './itemDefaults';

const REQUIRED_FIELDS = { name: 'Item', nextDate: '2027-02-15' };

test('a passport gets its 180-day reminder', () => {
  expect(buildItemFields({ ...REQUIRED_FIELDS, category: 'passport' })).toMatchObject({
    kind: 'document',
    extraReminderDays: [180],
  });
});

test.each([
  ['rent', 'monthly', true],
  ['rent', 'one_time', false],
  ['vehicle_inspection', 'yearly', false],
  ['vignette', 'yearly', false],
  ['passport', null, false],
])('autoRenew of category %s with cycle %s is %s', (category, cycle, expected) => {
  expect(buildItemFields({ ...REQUIRED_FIELDS, category, cycle }).autoRenew).toBe(expected);
});

test('a given value replaces the default', () => {
  expect(buildItemFields({ ...REQUIRED_FIELDS, cycle: 'monthly', autoRenew: false }).autoRenew).toBe(false);
});
