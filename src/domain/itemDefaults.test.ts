import { buildCategoryPatch, buildItemFields } from './itemDefaults';
import { buildDocument } from './testing/buildItem';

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

describe('a change of category', () => {
  test('brings the reminder of the new category', () => {
    const item = buildDocument({ category: 'other', extraReminderDays: [] });

    expect(buildCategoryPatch(item, 'passport')).toEqual({ category: 'passport', extraReminderDays: [180] });
  });

  test('keeps reminders that the user chose', () => {
    const item = buildDocument({ category: 'other', extraReminderDays: [60] });

    expect(buildCategoryPatch(item, 'passport')).toEqual({ category: 'passport' });
  });

  test('to a payment card removes the number', () => {
    const item = buildDocument({ category: 'other', documentNumber: '4000123456789010' });

    expect(buildCategoryPatch(item, 'payment_card').documentNumber).toBeNull();
  });
});
