import { buildCharge } from './chargePatches';
import { applyItemPatch, type ItemPatch } from './itemPatch';
import { isStaleEdit } from './staleEdits';
import { buildItem } from './testing/buildItem';

const SHOWN_ITEM = buildItem();

function buildPayment(date: string, amountMinor: number): ItemPatch {
  return { charges: { [date]: buildCharge({ amountMinor, currency: 'EUR' }) } };
}

test.each<[string, ItemPatch, ItemPatch]>([
  ['another value of its field', { nextDate: '2038-03-15' }, { nextDate: '2037-03-15' }],
  ['another record of its charge', buildPayment('2027-01-31', 6500), buildPayment('2027-01-31', 6000)],
  ['another cycle', { cycle: 'yearly' }, buildPayment('2027-01-31', 6000)],
])('an edit is stale after %s has arrived', (_, otherPatch, patch) => {
  expect(isStaleEdit(SHOWN_ITEM, applyItemPatch(SHOWN_ITEM, otherPatch), patch)).toBe(true);
});

test.each<[string, ItemPatch, ItemPatch]>([
  ['another field', { name: 'Gym' }, { nextDate: '2037-03-15' }],
  ['another charge', buildPayment('2026-12-31', 6500), buildPayment('2027-01-31', 6000)],
  ['the same value', { cancelled: true }, { cancelled: true }],
])('an edit is not stale after %s has arrived', (_, otherPatch, patch) => {
  expect(isStaleEdit(SHOWN_ITEM, applyItemPatch(SHOWN_ITEM, otherPatch), patch)).toBe(false);
});
