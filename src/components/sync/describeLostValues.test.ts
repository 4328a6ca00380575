import type { ContentPatch } from '@/domain/sync/types';
import { buildPaidCharge } from '@/domain/testing/buildPaidCharge';
import { createLocalizer } from '@/i18n/localizer';

import { describeLostValues } from './describeLostValues';

const localizer = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });
const group = { id: 'group', ownerId: 'eva', members: [{ userId: 'eva', displayName: 'Eva' }], invites: [] };
const PRICE = { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } as const;

test.each<[ContentPatch, string[]]>([
  [{ notes: '' }, ['Notes: Not set']],
  [{ kind: 'payment', category: 'gym' }, ['Category: Gym']],
  [{ nextDate: '2027-03-01', billingDay: 1, dateEstimated: false }, ['Next due date: 1 Mar 2027']],
  [PRICE, ['Amount: €12.00 · Monthly']],
  [{ ...PRICE, amountMinor: 1000, priceChanges: { '2027-03-01': PRICE } }, ['Price from 1 Mar 2027: €12.00 · Monthly']],
  [{ noticePeriodCount: 3, noticePeriodUnit: 'month' }, ['Notice period: 3 months']],
  [{ charges: { '2027-03-01': buildPaidCharge() } }, ['Payment for 1 Mar 2027: €10.00']],
  [{ pauses: { '2027-03-01': '2027-03-31' } }, ['Pause from 1 Mar 2027: until 31 Mar 2027']],
  [{ reimbursementMinor: 300 }, ['Others pay back: €3.00']],
  [{ responsibleUserId: 'eva' }, ['Responsible: Eva']],
  [{ warrantyMonths: 18 }, ['Warranty length: 18 months']],
  [{ billingMonths: [2, 5] }, ['Paid in: Feb, May']],
  [{ mark: 'netflix' }, ['Icon: Netflix']],
  [{ deleted: false }, []],
])('describes %j', (values, expectedLines) => {
  expect(describeLostValues(localizer, values, { currency: 'EUR', group })).toEqual(expectedLines);
});
