import { suggestLastPaymentDate } from './lastPayment';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-02-10';

test('suggests the next charge when there is no notice period', () => {
  expect(suggestLastPaymentDate(buildItem({ nextDate: '2027-02-15' }), TODAY)).toBe('2027-02-15');
});

test('suggests the last charge inside the notice period', () => {
  const item = buildItem({ nextDate: '2027-02-15', noticePeriodCount: 3, noticePeriodUnit: 'month' });

  expect(suggestLastPaymentDate(item, TODAY)).toBe('2027-04-15');
});

test('suggests today for an overdue item', () => {
  expect(suggestLastPaymentDate(buildItem({ nextDate: '2027-01-15' }), TODAY)).toBe(TODAY);
});

test('keeps a last payment that is already set', () => {
  expect(suggestLastPaymentDate(buildItem({ lastPaymentDate: '2027-06-15' }), TODAY)).toBe('2027-06-15');
});
