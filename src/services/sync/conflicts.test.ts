import type { Charge } from '@/domain/item';
import { buildEditPatch, buildPricePatch } from '@/domain/itemChanges';
import type { ItemPatch } from '@/domain/itemPatch';
import { getPrice } from '@/domain/prices';
import type { SyncNotice } from '@/domain/sync/types';
import { buildItem } from '@/domain/testing/buildItem';

import { synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';

const TODAY = '2027-01-10';
const PRICE_PATCH = buildPricePatch(buildItem(), 1200, TODAY);
const PAID: Charge = {
  state: 'paid',
  amountMinor: 1000,
  currency: 'EUR',
  paidDate: TODAY,
  recordedBy: null,
  source: 'user',
  documentNumber: null,
};

/** Both phones edit offline, and `phone` syncs second. `laterSide` says whose edit was made later. */
async function createConflict(localPatch: ItemPatch, remotePatch: ItemPatch, laterSide: 'local' | 'remote' = 'local') {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  setTime(fixture, laterSide === 'local' ? '2027-01-10T14:00:00Z' : '2027-01-10T13:00:00Z');
  await phone.items.updateItem(item.id, localPatch);
  setTime(fixture, laterSide === 'local' ? '2027-01-10T13:00:00Z' : '2027-01-10T14:00:00Z');
  await otherPhone.items.updateItem(item.id, remotePatch);
  setTime(fixture, '2027-01-10T15:00:00Z');
  await synchronizeInOrder(otherPhone, phone);
  return { ...fixture, notices: phone.sync.store.getState().notices };
}

const summarizeNotices = (notices: SyncNotice[]) => notices.map(({ kind, lostValues }) => ({ kind, lostValues }));

test("the notice holds the other phone's note when this phone's wins", async () => {
  const { notices } = await createConflict({ notes: 'Mine' }, { notes: 'Theirs' });

  expect(summarizeNotices(notices)).toEqual([{ kind: 'otherValueLost', lostValues: { notes: 'Theirs' } }]);
});

test("the notice holds this phone's note when the other's wins", async () => {
  const { notices } = await createConflict({ notes: 'Mine' }, { notes: 'Theirs' }, 'remote');

  expect(summarizeNotices(notices)).toEqual([{ kind: 'ownValueLost', lostValues: { notes: 'Mine' } }]);
});

test('two prices from the same day conflict', async () => {
  const { notices } = await createConflict(buildPricePatch(buildItem(), 1500, TODAY), PRICE_PATCH);

  expect(summarizeNotices(notices)).toEqual([{ kind: 'otherValueLost', lostValues: PRICE_PATCH }]);
});

test('a corrected amount conflicts with a changed cycle', async () => {
  const { notices } = await createConflict({ cycle: 'yearly' }, { amountMinor: 1200 });

  expect(notices).toMatchObject([{ lostValues: { amountMinor: 1200, cycle: 'monthly' } }]);
});

test.each([
  ['ownValueLost', PRICE_PATCH, { cycle: 'yearly' }],
  ['otherValueLost', { cycle: 'yearly' }, PRICE_PATCH],
] as const)('a price step that a changed cycle disables gives %s', async (kind, localPatch, remotePatch) => {
  const { notices } = await createConflict(localPatch, remotePatch);

  expect(notices).toMatchObject([{ kind, lostValues: { ...PRICE_PATCH, cycle: 'monthly' } }]);
});

test('restoring a disabled price step makes it the price again', async () => {
  const { phone, item, notices } = await createConflict(PRICE_PATCH, { cycle: 'yearly' });

  const restored = await phone.items.updateItem(item.id, (current) =>
    buildEditPatch(current, notices[0]!.lostValues!, TODAY),
  );

  expect([restored.cycle, getPrice(restored, TODAY)?.amountMinor]).toEqual(['monthly', 1200]);
});

test.each([
  [{ notes: 'Keys' }, { deleted: true }],
  [{ deleted: true }, { notes: 'Keys' }],
])('%j against %j offers to restore the item', async (localPatch, remotePatch) => {
  const { notices } = await createConflict(localPatch, remotePatch);

  expect(summarizeNotices(notices)).toEqual([{ kind: 'deletionConflict', lostValues: { deleted: false } }]);
});

test.each(['phone', 'otherPhone'] as const)('the offer to restore ends when %s restores the item', async (name) => {
  const fixture = await createConflict({ deleted: true }, { notes: 'Keys' });
  const { phone, otherPhone, item } = fixture;
  await synchronizeInOrder(otherPhone);

  await fixture[name].items.updateItem(item.id, { deleted: false });
  await synchronizeInOrder(otherPhone, phone);

  expect(phone.sync.store.getState().notices).toEqual([]);
});

test('a charge that one phone paid and the other skipped conflicts', async () => {
  const skipped = { charges: { '2027-02-15': { ...PAID, state: 'skipped' } } } as const;

  const { notices } = await createConflict({ charges: { '2027-02-15': PAID } }, skipped);

  expect(summarizeNotices(notices)).toEqual([{ kind: 'otherValueLost', lostValues: skipped }]);
});

test.each<[string, ItemPatch, ItemPatch]>([
  ['different fields', { notes: 'Keys' }, { name: 'Flat' }],
  ['the same value', { notes: 'Keys' }, { notes: 'Keys' }],
  ['two deletions', { deleted: true }, { deleted: true }],
  ['different keys of a map', { charges: { '2027-02-15': PAID } }, { charges: { '2027-03-15': PAID } }],
  [
    'the same payment on different days',
    { charges: { '2027-02-15': PAID } },
    { charges: { '2027-02-15': { ...PAID, paidDate: '2027-01-09' } } },
  ],
  [
    'an assumed charge and a recorded one',
    { charges: { '2027-02-15': { ...PAID, source: 'assumed' } } },
    { charges: { '2027-02-15': { ...PAID, amountMinor: 900 } } },
  ],
])('%s leave no notice', async (_title, localPatch, remotePatch) => {
  expect((await createConflict(localPatch, remotePatch)).notices).toEqual([]);
});

test("a conflict's notice leaves the phone with its item", async () => {
  const { server, phone, otherPhone, item } = await createConflict({ notes: 'Mine' }, { notes: 'Theirs' });
  await otherPhone.items.updateItem(item.id, { deleted: true });
  await synchronizeInOrder(otherPhone);
  server.purgeDeletedItems();

  await synchronizeInOrder(phone);

  expect(phone.sync.store.getState().notices).toEqual([]);
});

test('a write that arrives between two batches of a push gives a notice', async () => {
  const { phone, otherPhone, item } = await createSyncFixture();
  await phone.items.createItems(Array.from({ length: 500 }, () => buildItem()));
  await phone.items.updateItem(item.id, { notes: 'Mine' });
  await otherPhone.items.updateItem(item.id, { notes: 'Theirs' });
  const pushChanges = phone.api.sdk.pushChanges.bind(phone.api.sdk);
  jest
    .spyOn(phone.api.sdk, 'pushChanges')
    .mockImplementationOnce(pushChanges)
    .mockImplementationOnce((options) => synchronizeInOrder(otherPhone).then(() => pushChanges(options)));

  await synchronizeInOrder(phone);

  expect(phone.sync.store.getState().notices).toMatchObject([{ lostValues: { notes: 'Theirs' } }]);
});
