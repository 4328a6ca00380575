import { buildCharge, buildPaymentPatch } from '../chargePatches';
import { getChargeState, listChargeEvents } from '../charges';
import { listComingCharges } from '../comingCharges';
import { calculateDashboardTotals } from '../dashboardTotals';
import { calculateInsights } from '../insights/insights';
import { buildCancellationPatch, buildReactivationPatch } from '../itemChanges';
import { applyItemPatch } from '../itemPatch';
import { listPayableDates } from '../renewal';
import { getItemStatus } from '../status';
import { buildItem } from '../testing/buildItem';
import { buildFormPatch, countDisplacedOverdueCharges } from './formPatch';
import { createItemFormSchema } from './schema';
import { createItemForm } from './values';

const TODAY = '2027-03-20';
const CONTEXT = { today: TODAY, userId: null };

function buildEdit(item, changes, today = TODAY) {
  const initialValues = createItemForm(item, { today, defaultCurrency: 'EUR', locale: 'en' });
  return { initialValues, values: { ...initialValues, ...changes }, locale: 'en' };
}

function editItem(item, changes, { today = TODAY, replacesOverdueCharges = false } = {}) {
  return applyItemPatch(
    item,
    buildFormPatch(item, { ...buildEdit(item, changes, today), replacesOverdueCharges }, today),
  );
}

function describeCharges(item, to = '2027-04-30') {
  return listChargeEvents(item, { from: '2026-01-01', to }).map(
    (event) =>
      `${event.date} ${event.amount?.amountMinor} ${event.amount?.currency} ${getChargeState(item, event, TODAY)}`,
  );
}

describe('overdue charges', () => {
  const overdueItem = buildItem({ nextDate: '2027-02-05' });
  const OVERDUE_CHARGES = ['2027-02-05 1000 EUR overdue', '2027-03-05 1000 EUR overdue'];
  const NEW_DATE = { nextDate: '2027-04-15', billingDay: 15 };

  test.each([
    ['date', NEW_DATE, '2027-04-15 1000 EUR upcoming'],
    ['cycle', { cycle: 'yearly', amountText: '99' }, '2027-04-05 9900 EUR upcoming'],
    ['currency', { currency: 'CZK', amountText: '250' }, '2027-04-05 25000 CZK upcoming'],
    ['list of months', { billingMonths: [1, 4] }, '2027-04-05 1000 EUR upcoming'],
    ['auto-renew switch', { autoRenew: true }, '2027-04-05 1000 EUR upcoming'],
  ])('stay owed after a new %s', (_name, changes, nextCharge) => {
    expect(describeCharges(editItem(overdueItem, changes))).toEqual([...OVERDUE_CHARGES, nextCharge]);
  });

  test('stay owed after a second edit', () => {
    const item = editItem(editItem(overdueItem, { autoRenew: true }), { nextDate: '2027-05-01', billingDay: 1 });

    expect(describeCharges(item)).toEqual(OVERDUE_CHARGES);
  });

  test('disappear when the old date was a mistake', () => {
    const item = editItem(overdueItem, NEW_DATE, { replacesOverdueCharges: true });

    expect(describeCharges(item)).toEqual(['2027-04-15 1000 EUR upcoming']);
  });

  test('move when their day is corrected', () => {
    expect(describeCharges(editItem(overdueItem, { nextDate: '2027-02-25', billingDay: 25 }), '2027-03-31')).toEqual([
      '2027-02-25 1000 EUR overdue',
      '2027-03-25 1000 EUR upcoming',
    ]);
  });

  test.each([
    ['a later date', overdueItem, NEW_DATE, 2],
    ["a date that replaces this month's", overdueItem, { nextDate: '2027-03-25', billingDay: 25 }, 1],
    ['a new price', overdueItem, { amountText: '12' }, 0],
    ['a last payment', overdueItem, { lastPaymentDate: '2027-12-05' }, 0],
    ['the real date of an estimate', { ...overdueItem, dateEstimated: true }, NEW_DATE, 0],
  ])('are counted for the question after %s', (_name, item, changes, expectedCount) => {
    expect(countDisplacedOverdueCharges(item, buildEdit(item, changes), TODAY)).toBe(expectedCount);
  });

  test('follow a corrected amount', () => {
    const item = editItem(editItem(overdueItem, NEW_DATE), { amountText: '40', priceDate: null });

    expect(describeCharges(item, '2027-02-28')).toEqual(['2027-02-05 4000 EUR overdue']);
  });

  test('are paid at the price of their schedule', () => {
    const item = editItem(overdueItem, { cycle: 'yearly', amountText: '99' });
    const paidItem = applyItemPatch(item, buildPaymentPatch(item, listPayableDates(item, TODAY), CONTEXT));

    expect(describeCharges(paidItem, TODAY)).toEqual(['2027-02-05 1000 EUR paid', '2027-03-05 1000 EUR paid']);
  });

  describe('of an item that became automatic', () => {
    const item = editItem(overdueItem, { autoRenew: true });

    test('are all that is left to pay after later charges have passed', () => {
      expect(calculateDashboardTotals([item], '2027-06-10', 'EUR')[0].leftToPayMinor).toBe(2000);
    });

    test('are not coming charges', () => {
      expect(listComingCharges([item], TODAY)).toMatchObject([{ date: '2027-04-05' }]);
    });

    test('outlast a cancellation that leaves them owed', () => {
      expect(getItemStatus(applyItemPatch(item, buildCancellationPatch(item, CONTEXT, true)), TODAY)).toBe('overdue');
    });
  });
});

describe('what others pay back', () => {
  const sharedItem = buildItem({ autoRenew: true, nextDate: '2027-02-05', reimbursementMinor: 300 });

  function sumOwnShare(item, today = '2027-04-10') {
    const insights = calculateInsights([item], today, { period: 'past', currency: 'EUR', defaultCurrency: 'EUR' });
    return insights.ownShareRows?.[0].amountMinor;
  }

  test.each([
    ['changed', { reimbursementText: '5' }, 700 + 700 + 500],
    ['removed', { reimbursementText: '' }, 700 + 700 + 1000],
    ['left behind by a new currency', { currency: 'CZK' }, 700 + 700],
  ])('stays for earlier charges when it is %s', (_name, changes, expectedMinor) => {
    expect(sumOwnShare(editItem(sharedItem, changes))).toBe(expectedMinor);
  });

  test('starts today when it is first entered', () => {
    const item = editItem({ ...sharedItem, reimbursementMinor: null }, { reimbursementText: '5' });

    expect(sumOwnShare(item)).toBe(1000 + 1000 + 500);
  });

  test('keeps the amount of each period', () => {
    const item = editItem(sharedItem, { reimbursementText: '4' }, { today: '2027-02-20' });

    expect(sumOwnShare(editItem(item, { reimbursementText: '5' }))).toBe(700 + 600 + 500);
  });

  test('keeps the earlier amount after two edits on one day', () => {
    const item = editItem(editItem(sharedItem, { reimbursementText: '9' }), { reimbursementText: '5' });

    expect(sumOwnShare(item)).toBe(700 + 700 + 500);
  });

  test('applies to earlier charges as a correction', () => {
    const item = editItem(editItem(sharedItem, { reimbursementText: '5' }), { correctsReimbursement: true });

    expect(sumOwnShare(item)).toBe(500 + 500 + 500);
  });

  test('applies to a one-time payment after it was paid', () => {
    const charges = { '2027-02-05': buildCharge({ amountMinor: 1000, currency: 'EUR' }) };

    expect(sumOwnShare(editItem({ ...sharedItem, cycle: 'one_time', charges }, { reimbursementText: '5' }))).toBe(500);
  });
});

test('a month that is added before the next due date is charged', () => {
  const item = buildItem({ autoRenew: true, nextDate: '2026-12-05', billingMonths: [12] });

  expect(describeCharges(editItem(item, { billingMonths: [2, 6, 12] }), '2027-11-30')).toEqual([
    '2026-12-05 1000 EUR paid',
    '2027-06-05 1000 EUR upcoming',
  ]);
});

test('reactivating does not revive a charge that another phone assumed after the cancellation', () => {
  const charges = { '2027-02-05': buildCharge({ amountMinor: 1000, currency: 'EUR', source: 'assumed' }) };
  const item = buildItem({
    nextDate: '2027-03-15',
    autoRenew: true,
    cancelled: true,
    cancellationDate: '2027-01-20',
    charges,
  });

  expect(describeCharges(applyItemPatch(item, buildReactivationPatch(item, '2027-04-15', TODAY)), TODAY)).toEqual([]);
});

test('a paid one-time bill needs a later date to become a vehicle obligation', () => {
  const item = buildItem({ cycle: 'one_time', nextDate: '2027-02-05', charges: { '2027-02-05': buildCharge({}) } });
  const { initialValues, values } = buildEdit(item, { kind: 'vehicle', category: 'other' });

  expect(
    createItemFormSchema({ locale: 'en', today: TODAY, initialValues, item }).safeParse(values).error?.issues,
  ).toMatchObject([{ path: ['nextDate'], message: 'dateBeforePayment' }]);
});
