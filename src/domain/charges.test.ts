import { buildCharge, buildPaymentPatch, buildRenewalPatch, getAnchorAfterPayment } from './chargePatches';
import { listAvoidedCharges, listChargeEvents, listOutstandingCharges, listSettledCharges } from './charges';
import { applyItemPatch } from './itemPatch';
import { getOwnShareMinor } from './reimbursements';
import { buildDocument, buildItem } from './testing/buildItem';

const TODAY = '2027-01-11';
const CONTEXT = { today: TODAY, userId: 'user-1' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const EXTRA_KEY = '00000000-0000-4000-8000-0000000000e1';

function sumAmounts(events) {
  return events.reduce((sum, { amount }) => sum + (amount?.amountMinor ?? 0), 0);
}

describe('a paid one-time payment', () => {
  const bill = buildItem({ cycle: 'one_time', amountMinor: 12000, nextDate: '2027-01-08' });
  const paidBill = applyItemPatch(bill, buildPaymentPatch(bill, ['2027-01-08'], CONTEXT));

  test('stays in its month', () => {
    expect(sumAmounts(listChargeEvents(paidBill, JANUARY))).toBe(12000);
  });

  test('is no longer outstanding', () => {
    expect(listOutstandingCharges(paidBill, TODAY, JANUARY.to)).toEqual([]);
  });
});

test("the outstanding charges include last month's overdue one", () => {
  const item = buildItem({ cycle: 'yearly', amountMinor: 40000, nextDate: '2026-12-30' });

  expect(sumAmounts(listOutstandingCharges(item, TODAY, JANUARY.to))).toBe(40000);
});

test('a refund is negative in the month of its payment date', () => {
  const refund = buildCharge({ state: 'refunded', amountMinor: 500, currency: 'EUR', paidDate: '2027-01-09' });

  expect(sumAmounts(listChargeEvents(buildItem({ charges: { [EXTRA_KEY]: refund } }), JANUARY))).toBe(-500);
});

test('the settled charges include one that was paid in advance', () => {
  const item = buildItem({ charges: { '2027-02-15': buildCharge({}) } });

  expect(listSettledCharges(item, TODAY).map((event) => event.date)).toEqual(['2027-02-15']);
});

test('the own share is the charge minus what others pay back', () => {
  const item = buildItem({ amountMinor: 1799, reimbursementMinor: 600, nextDate: '2027-01-20' });

  expect(getOwnShareMinor(item, listChargeEvents(item, JANUARY)[0])).toBe(1199);
});

describe('listAvoidedCharges', () => {
  const item = buildItem({ amountMinor: 2490, autoRenew: true, nextDate: '2026-01-02' });
  const range = { from: '2026-02-01', to: TODAY };

  test('counts each charge since the cancellation', () => {
    expect(sumAmounts(listAvoidedCharges({ ...item, cancelled: true, cancellationDate: '2026-01-20' }, range))).toBe(
      29880,
    );
  });

  test('counts nothing for a loan that ran out', () => {
    expect(listAvoidedCharges({ ...item, lastPaymentDate: '2026-01-02' }, range)).toEqual([]);
  });
});

test('renewing a document keeps its old date and number', () => {
  const passport = buildDocument({ documentNumber: 'OLD1' });
  const patch = buildRenewalPatch(passport, { nextDate: '2037-02-15', documentNumber: 'NEW2' }, CONTEXT);

  expect(applyItemPatch(passport, patch)).toMatchObject({
    documentNumber: 'NEW2',
    charges: { '2027-02-15': { documentNumber: 'OLD1' } },
  });
});

test('a cycle that is counted from the payment continues one cycle after it', () => {
  expect(getAnchorAfterPayment(buildItem(), '2027-03-20')).toEqual({ nextDate: '2027-04-20', billingDay: 20 });
});
