import { buildCharge, buildPaymentPatch } from './chargePatches';
import { buildPricePatch } from './itemChanges';
import { applyItemPatch, getUndoPatch } from './itemPatch';
import { getPrice } from './prices';
import { buildItem } from './testing/buildItem';

const TODAY = '2027-02-15';
const CONTEXT = { today: TODAY, userId: 'user-1' };

describe('applyItemPatch', () => {
  const item = buildItem({ charges: { '2027-01-15': buildCharge({ amountMinor: 1 }) } });

  test('keeps the keys that a map patch does not name', () => {
    const edited = applyItemPatch(item, { charges: { '2027-02-15': buildCharge({}) } });

    expect(Object.keys(edited.charges)).toEqual(['2027-01-15', '2027-02-15']);
  });

  test('removes a key whose value is null', () => {
    expect(applyItemPatch(item, { charges: { '2027-01-15': null } }).charges).toEqual({});
  });

  test('never replaces a charge with an assumed one', () => {
    const patch = { charges: { '2027-01-15': buildCharge({ source: 'assumed' }) } };

    expect(applyItemPatch(item, patch).charges).toEqual(item.charges);
  });
});

describe('getUndoPatch', () => {
  const item = buildItem();
  const payment = buildPaymentPatch(item, ['2027-02-15'], CONTEXT, { amountMinor: 1100 });
  const paidItem = applyItemPatch(item, payment);
  const undoPayment = (current) => applyItemPatch(current, getUndoPatch(item, payment, current));

  test('keeps a price that was edited after the payment', () => {
    const repricedItem = applyItemPatch(paidItem, buildPricePatch(paidItem, 1200, TODAY));

    expect(getPrice(undoPayment(repricedItem), TODAY)?.amountMinor).toBe(1200);
  });

  test("keeps another phone's payment of the next charge", () => {
    const current = applyItemPatch(paidItem, buildPaymentPatch(item, ['2027-03-15'], CONTEXT));

    expect(Object.keys(undoPayment(current).charges)).toEqual(['2027-03-15']);
  });

  test("keeps another member's record of the same charge", () => {
    const current = applyItemPatch(paidItem, buildPaymentPatch(item, ['2027-02-15'], { ...CONTEXT, userId: 'user-2' }));

    expect(undoPayment(current).charges).toEqual(current.charges);
  });

  test('restores the amount of an assumed charge', () => {
    const before = buildItem({ charges: { '2027-02-15': buildCharge({ amountMinor: 900, source: 'assumed' }) } });
    const current = applyItemPatch(before, payment);

    expect(applyItemPatch(current, getUndoPatch(before, payment, current)).charges['2027-02-15'].amountMinor).toBe(900);
  });

  test('is empty once a field of the patch has changed again', () => {
    expect(getUndoPatch(item, { name: 'Second', notes: 'Text' }, buildItem({ name: 'Third', notes: 'Text' }))).toEqual(
      {},
    );
  });
});
