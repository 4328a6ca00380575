import { buildCharge } from './chargePatches';
import { applyItemPatch } from './itemPatch';
import { getPrice } from './prices';
import { buildMarkRenewedPatch, canRestartCycle, listPayableDates, needsRenewal } from './renewal';
import { getOutstandingDate } from './schedule';
import { buildDocument, buildItem } from './testing/buildItem';

const TODAY = '2027-03-20';
const overdueItem = buildItem({ nextDate: '2027-01-05' });

function renewItem(item, overrides) {
  const input = { paidDate: TODAY, amountMinor: null, isNewPrice: false, restartsCycle: false, ...overrides };
  return applyItemPatch(item, buildMarkRenewedPatch(item, input, { today: TODAY, userId: 'user-1' }));
}

test('offers every charge that has fallen due', () => {
  expect(listPayableDates(overdueItem, TODAY)).toEqual(['2027-01-05', '2027-02-05', '2027-03-05']);
});

test('offers the next charge when none has fallen due', () => {
  expect(listPayableDates(buildItem({ nextDate: '2027-04-05' }), TODAY)).toEqual(['2027-04-05']);
});

test('paying leaves the anchor as it is', () => {
  expect(renewItem(overdueItem, { dueDates: ['2027-01-05'] }).nextDate).toBe('2027-01-05');
});

test('a different amount leaves the price as it is', () => {
  expect(getPrice(renewItem(overdueItem, { dueDates: ['2027-01-05'], amountMinor: 1100 }), TODAY).amountMinor).toBe(
    1000,
  );
});

test('a new price applies from the paid charge', () => {
  const item = renewItem(overdueItem, { dueDates: ['2027-01-05'], amountMinor: 1100, isNewPrice: true });

  expect(getPrice(item, '2027-02-05').amountMinor).toBe(1100);
});

test('a restarted cycle is next due one cycle after the payment', () => {
  const item = renewItem(overdueItem, { dueDates: listPayableDates(overdueItem, TODAY), restartsCycle: true });

  expect(getOutstandingDate(item, TODAY)).toBe('2027-04-20');
});

test('a cycle that restarts a whole month early is due again on the old date', () => {
  const item = renewItem(buildItem({ nextDate: '2027-04-20' }), { dueDates: ['2027-04-20'], restartsCycle: true });

  expect(getOutstandingDate(item, TODAY)).toBe('2027-04-20');
});

test.each([
  ['an overdue item', overdueItem, true],
  ['an automatic item', buildItem({ autoRenew: true, nextDate: '2027-03-21' }), false],
  ['a passport within its early reminder', buildDocument({ nextDate: '2027-09-01', extraReminderDays: [180] }), true],
  ['a passport before its early reminder', buildDocument({ nextDate: '2028-09-01', extraReminderDays: [180] }), false],
])('needsRenewal handles %s', (_name, item, expected) => {
  expect(needsRenewal(item, TODAY)).toBe(expected);
});

test('a cycle that restarts early records the price of the due date', () => {
  const priceChanges = { '2027-04-01': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };
  const item = buildItem({ nextDate: '2027-04-05', priceChanges });

  expect(renewItem(item, { dueDates: ['2027-04-05'], restartsCycle: true }).charges[TODAY].amountMinor).toBe(1200);
});

test('a restarted cycle is no estimate', () => {
  const item = buildItem({ nextDate: '2027-03-05', dateEstimated: true });

  expect(renewItem(item, { dueDates: ['2027-03-05'], restartsCycle: true }).dateEstimated).toBe(false);
});

test('a restarted weekly cycle has no billing day', () => {
  const item = buildItem({ cycle: 'weekly', nextDate: '2027-03-18' });

  expect(renewItem(item, { dueDates: ['2027-03-18'], restartsCycle: true }).billingDay).toBeNull();
});

describe('canRestartCycle', () => {
  const dueDates = listPayableDates(overdueItem, TODAY);
  const prepaidItem = buildItem({ nextDate: '2027-04-25', charges: { '2027-04-25': buildCharge({}) } });

  test.each([
    ['every open charge is paid today', true, overdueItem, { dueDates, paidDate: TODAY }],
    ['a charge stays open', false, overdueItem, { dueDates: dueDates.slice(1), paidDate: TODAY }],
    ['the new date would precede a ticked charge', false, overdueItem, { dueDates, paidDate: '2027-01-06' }],
    [
      'the new date would precede an advance payment',
      false,
      prepaidItem,
      { dueDates: ['2027-05-25'], paidDate: TODAY },
    ],
  ])('when %s returns %s', (_name, expected, item, payment) => {
    expect(canRestartCycle(item, payment, TODAY)).toBe(expected);
  });
});
