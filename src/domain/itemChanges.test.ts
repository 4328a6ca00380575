import { buildCharge } from './chargePatches';
import { getChargeState, listChargeEvents } from './charges';
import { MAX_DATE } from './dates';
import {
  buildCancellationPatch,
  buildEditPatch,
  buildPriceCorrectionPatch,
  buildPricePatch,
  buildReactivationPatch,
  buildResumePatch,
} from './itemChanges';
import { applyItemPatch } from './itemPatch';
import { getPrice, listPriceSteps } from './prices';
import { getOutstandingDate } from './schedule';
import { getItemStatus } from './status';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-01-11';
const CONTEXT = { today: TODAY, userId: 'user-1' };
const automaticItem = buildItem({ amountMinor: 4000, autoRenew: true, nextDate: '2026-12-05' });

function editItem(item, changes) {
  return applyItemPatch(item, buildEditPatch(item, changes, TODAY));
}

function describeCharges(item, to, today = TODAY) {
  return listChargeEvents(item, { from: '2026-01-01', to }).map(
    (event) =>
      `${event.date} ${event.amount?.amountMinor} ${event.amount?.currency} ${getChargeState(item, event, today)}`,
  );
}

describe('buildEditPatch', () => {
  test('a new date keeps the past charges and adds none in between', () => {
    expect(describeCharges(editItem(automaticItem, { nextDate: '2027-02-15', billingDay: 15 }), '2027-02-28')).toEqual([
      '2026-12-05 4000 EUR paid',
      '2027-01-05 4000 EUR paid',
      '2027-02-15 4000 EUR upcoming',
    ]);
  });

  test.each([
    ['cycle', { cycle: 'weekly', amountMinor: 900 }],
    ['currency', { currency: 'CZK', amountMinor: 99900 }],
    ['auto-renew switch', { autoRenew: false }],
    ['list of billing months', { billingMonths: [6] }],
    ['trial', { trialEndDate: '2027-02-01' }],
    ['kind', { kind: 'document', category: 'other', cycle: null }],
  ])('a new %s keeps the past charges', (_name, changes) => {
    expect(describeCharges(editItem(automaticItem, changes), TODAY)).toEqual(describeCharges(automaticItem, TODAY));
  });

  test('a longer cycle continues from the due date', () => {
    expect(getOutstandingDate(editItem(automaticItem, { cycle: 'yearly' }), TODAY)).toBe('2027-02-05');
  });

  test('removing the billing months adds no charge in the past', () => {
    const item = { ...automaticItem, billingMonths: [12] };

    expect(describeCharges(editItem(item, { billingMonths: [] }), TODAY)).toEqual(['2026-12-05 4000 EUR paid']);
  });

  test('the auto-renew switch does not write the date', () => {
    expect(buildEditPatch(automaticItem, { autoRenew: false }, TODAY)).not.toHaveProperty('nextDate');
  });

  test('an edit outside the schedule records nothing', () => {
    expect(buildEditPatch(automaticItem, { notes: 'Text' }, TODAY)).toEqual({ notes: 'Text' });
  });

  test('a new currency starts from the current price, not the first', () => {
    const item = applyItemPatch(automaticItem, buildPricePatch(automaticItem, 4500, '2027-01-01'));

    expect(getPrice(editItem(item, { currency: 'CHF' }), TODAY)).toEqual({ amountMinor: 4500, currency: 'CHF' });
  });

  test('returning to an earlier cycle does not revive its prices', () => {
    const item = applyItemPatch(automaticItem, buildPricePatch(automaticItem, 4500, '2027-01-01'));
    const yearlyItem = editItem(item, { cycle: 'yearly', amountMinor: 40000 });

    expect(getPrice(editItem(yearlyItem, { cycle: 'monthly', amountMinor: 5000 }), TODAY)?.amountMinor).toBe(5000);
  });
});

describe('prices', () => {
  test('a future price applies from its date', () => {
    const item = buildItem({ amountMinor: 1999, autoRenew: true, nextDate: '2027-01-20' });
    const edited = applyItemPatch(item, buildPricePatch(item, 3999, '2027-07-01'));
    const charges = listChargeEvents(edited, { from: '2027-01-01', to: '2027-12-31' });

    expect(charges.reduce((sum, { amount }) => sum + amount.amountMinor, 0)).toBe(35988);
  });

  test('a correction leaves no step', () => {
    const edited = applyItemPatch(automaticItem, buildPriceCorrectionPatch(automaticItem, 400, TODAY));

    expect([getPrice(edited, TODAY)?.amountMinor, listPriceSteps(edited)]).toEqual([400, []]);
  });

  test('a correction after a step replaces that step', () => {
    const item = applyItemPatch(automaticItem, buildPricePatch(automaticItem, 45000, '2027-01-01'));

    expect(listPriceSteps(applyItemPatch(item, buildPriceCorrectionPatch(item, 4500, TODAY)))).toEqual([
      { date: '2027-01-01', amountMinor: 4500, currency: 'EUR', previousAmountMinor: 4000 },
    ]);
  });
});

describe('buildResumePatch', () => {
  test('ends a running pause yesterday', () => {
    expect(buildResumePatch(buildItem({ pauses: { '2026-11-01': MAX_DATE } }), TODAY)).toEqual({
      pauses: { '2026-11-01': '2027-01-10' },
    });
  });

  test('removes a pause that has not begun', () => {
    expect(buildResumePatch(buildItem({ pauses: { [TODAY]: MAX_DATE } }), TODAY)).toEqual({
      pauses: { [TODAY]: null },
    });
  });
});

describe('buildCancellationPatch', () => {
  const overdueItem = buildItem({ nextDate: '2027-01-05' });

  test('skips the open charges that are not owed', () => {
    const item = applyItemPatch(overdueItem, buildCancellationPatch(overdueItem, CONTEXT, false));

    expect([getItemStatus(item, TODAY), item.charges['2027-01-05'].state]).toEqual(['cancelled', 'skipped']);
  });

  test('keeps an owed charge overdue', () => {
    const item = applyItemPatch(overdueItem, buildCancellationPatch(overdueItem, CONTEXT, true));

    expect(getItemStatus(item, TODAY)).toBe('overdue');
  });

  test('is cancelled once the owed charge is paid', () => {
    const item = applyItemPatch(overdueItem, buildCancellationPatch(overdueItem, CONTEXT, true));

    expect(getItemStatus({ ...item, charges: { '2027-01-05': buildCharge({}) } }, TODAY)).toBe('cancelled');
  });
});

describe('buildReactivationPatch', () => {
  test.each([true, false])('leaves no charge between January and May with autoRenew %s', (autoRenew) => {
    const item = buildItem({ autoRenew, nextDate: '2027-01-20' });
    const cancelledItem = applyItemPatch(item, buildCancellationPatch(item, CONTEXT, false));
    const reactivatedItem = applyItemPatch(
      cancelledItem,
      buildReactivationPatch(cancelledItem, '2027-05-20', '2027-05-10'),
    );

    expect(describeCharges(reactivatedItem, '2027-05-31', '2027-05-10')).toEqual(['2027-05-20 1000 EUR upcoming']);
  });

  test('ends the pause during which the item was cancelled', () => {
    const item = buildItem({ cancelled: true, cancellationDate: '2026-12-01', pauses: { '2026-11-01': MAX_DATE } });
    const reactivatedItem = applyItemPatch(item, buildReactivationPatch(item, '2027-02-20', TODAY));

    expect(getOutstandingDate(reactivatedItem, TODAY)).toBe('2027-02-20');
  });

  test('removes a scheduled cancellation', () => {
    const item = buildItem({ cancelled: true, cancellationDate: '2027-06-15' });

    expect(buildReactivationPatch(item, '2027-02-15', TODAY).cancellationDate).toBeNull();
  });

  test('removes a last payment that has passed', () => {
    const item = buildItem({ autoRenew: true, lastPaymentDate: '2027-06-15' });

    expect(buildReactivationPatch(item, '2027-07-15', '2027-06-16').lastPaymentDate).toBeNull();
  });

  test('keeps a last payment that is still ahead', () => {
    const loan = buildItem({ cancelled: true, lastPaymentDate: '2030-06-15' });

    expect(buildReactivationPatch(loan, '2027-07-15', '2027-06-16')).not.toHaveProperty('lastPaymentDate');
  });
});

test('a charge that another phone assumed after a cancellation or in a pause does not count', () => {
  const movedItem = editItem(automaticItem, { nextDate: '2027-02-15' });

  expect([
    describeCharges({ ...movedItem, cancelled: true, cancellationDate: '2026-12-20' }, TODAY),
    describeCharges({ ...movedItem, pauses: { '2026-12-20': '2027-01-31' } }, TODAY),
  ]).toEqual([['2026-12-05 4000 EUR paid'], ['2026-12-05 4000 EUR paid']]);
});
