import { buildCharge } from '@/domain/chargePatches';
import { getUndoPatch, type ItemPatch } from '@/domain/itemPatch';

import { synchronizeInOrder, type SyncDevice } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';

const DUE_DATE = '2027-02-15';

function buildPayment(amountMinor: number): ItemPatch {
  return { charges: { [DUE_DATE]: buildCharge({ amountMinor, currency: 'EUR', paidDate: '2027-01-10' }) } };
}

async function applyAndUndo({ items }: SyncDevice, itemId: string, patch: ItemPatch): Promise<void> {
  const before = await items.getItem(itemId);
  await items.updateItem(itemId, patch);
  await items.updateItem(itemId, (current) => getUndoPatch(before, patch, current));
}

/** `otherPhone` applies `keptPatch` offline. An hour later `phone` applies `undonePatch` and taps Undo. */
async function createUndoneEdit(keptPatch: ItemPatch, undonePatch: ItemPatch) {
  const fixture = await createSyncFixture();
  setTime(fixture, '2027-01-10T13:00:00Z');
  await fixture.otherPhone.items.updateItem(fixture.item.id, keptPatch);
  setTime(fixture, '2027-01-10T14:00:00Z');
  await applyAndUndo(fixture.phone, fixture.item.id, undonePatch);
  setTime(fixture, '2027-01-10T15:00:00Z');
  return fixture;
}

test("an offline Undo keeps the other phone's payment", async () => {
  const { phone, otherPhone, item } = await createUndoneEdit(buildPayment(1100), buildPayment(1000));

  await synchronizeInOrder(otherPhone, phone, otherPhone);

  expect(await otherPhone.items.getItem(item.id)).toMatchObject(buildPayment(1100));
});

test("an offline Undo keeps the other phone's new date", async () => {
  const renewal = { ...buildPayment(1100), nextDate: '2028-02-15' };
  const { phone, otherPhone, item } = await createUndoneEdit(renewal, {
    ...buildPayment(1000),
    nextDate: '2029-01-01',
  });

  await synchronizeInOrder(otherPhone, phone, otherPhone);

  expect(await phone.items.getItem(item.id)).toMatchObject(renewal);
});

describe('an Undo that reaches the server first', () => {
  test("keeps the other phone's payment, without a notice", async () => {
    const { phone, otherPhone, item } = await createUndoneEdit(buildPayment(1100), buildPayment(1000));

    await synchronizeInOrder(phone, otherPhone, phone);

    expect(await phone.items.getItem(item.id)).toMatchObject(buildPayment(1100));
    expect(otherPhone.sync.store.getState().notices).toEqual([]);
  });

  test("keeps the other phone's new date", async () => {
    const renewal = { ...buildPayment(1100), nextDate: '2028-02-15' };
    const { phone, otherPhone, item } = await createUndoneEdit(renewal, {
      ...buildPayment(1000),
      nextDate: '2029-01-01',
    });

    await synchronizeInOrder(phone, otherPhone, phone);

    expect(await phone.items.getItem(item.id)).toMatchObject(renewal);
  });

  test('does not bring back a payment that the other phone has undone too', async () => {
    const { phone, otherPhone, item } = await createUndoneEdit(buildPayment(1100), buildPayment(1000));
    await otherPhone.items.updateItem(item.id, { charges: { [DUE_DATE]: null } });

    await synchronizeInOrder(phone, otherPhone, phone);

    expect((await phone.items.getItem(item.id))?.charges).toEqual({});
  });
});
