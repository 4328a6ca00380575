import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { describeItemSummary } from './describeItemSummary';
import { createLocalizer } from './localizer';

const localizer = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });

test('summarizes a payment without its notes', () => {
  const item = buildItem({ name: 'AT&T', category: 'phone', notes: 'PIN 1234' });

  expect(describeItemSummary(localizer, item, '2027-02-01')).toBe(
    'AT&T\nCategory: Phone\nAmount: €10.00\nBilling cycle: Monthly\nNext due date: 15 February 2027',
  );
});

test('summarizes a document by its expiry, holder and number', () => {
  const item = buildDocument({
    name: 'Passport',
    category: 'passport',
    nextDate: '2032-02-02',
    holderName: 'Eva',
    documentNumber: '47120593',
  });

  expect(describeItemSummary(localizer, item, '2027-02-01')).toBe(
    'Passport\nCategory: Passport\nExpiry date: 2 February 2032\nHolder: Eva\nDocument number: 47120593',
  );
});

test('gives a cancelled item its status instead of a due date', () => {
  expect(describeItemSummary(localizer, buildItem({ cancelled: true }), '2027-02-01')).toMatch(/\nStatus: Cancelled$/);
});
