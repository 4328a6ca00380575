import { buildItem } from '@/domain/testing/buildItem';

import { createSyncDevice, listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';

const HOUR_MS = 3_600_000;

test('an item made on one phone reaches the other', async () => {
  const { otherPhone, item } = await createSyncFixture();

  expect(await otherPhone.items.getItem(item.id)).toMatchObject({ name: 'Rent', syncState: 'synced' });
});

test('an edit made during a push is sent too', async () => {
  const { server, phone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { notes: 'first' });
  phone.platform.network.interceptNextRequest('/sync/push', async (send) => {
    await phone.items.updateItem(item.id, { notes: 'second' });
    return send();
  });

  await synchronizeInOrder(phone);

  expect(server.listItems()).toMatchObject([{ notes: 'second' }]);
});

test("another phone's edit that arrives between a pull and a push is reported as a conflict", async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await otherPhone.items.updateItem(item.id, { notes: 'Theirs' });
  setTime(fixture, '2027-01-10T13:00:00Z');
  await phone.items.updateItem(item.id, { notes: 'Mine' });
  phone.platform.network.interceptNextRequest('/sync/push', (send) => synchronizeInOrder(otherPhone).then(send));

  await synchronizeInOrder(phone);

  expect(phone.sync.store.getState().notices).toMatchObject([{ lostValues: { notes: 'Theirs' } }]);
});

test('an edit made during a pull stays on top of the pulled item', async () => {
  const { phone, otherPhone, item } = await createSyncFixture();
  await otherPhone.items.updateItem(item.id, { name: 'Flat' });
  await synchronizeInOrder(otherPhone);
  phone.platform.network.interceptNextRequest('/sync/pull', async (send) => {
    const response = await send();
    await phone.items.updateItem(item.id, { notes: 'typed meanwhile' });
    return response;
  });
  phone.platform.network.failNextRequest('/sync/push', 503);

  await phone.sync.synchronize();

  expect(await phone.items.getItem(item.id)).toMatchObject({
    name: 'Flat',
    notes: 'typed meanwhile',
    syncState: 'pending',
  });
});

test('a change whose push response was lost is no conflict with the next one', async () => {
  const { phone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { amountMinor: 1200 });
  phone.platform.network.loseNextResponse('/sync/push');
  await phone.sync.synchronize();
  await phone.items.updateItem(item.id, { amountMinor: 1300 });

  await synchronizeInOrder(phone);

  expect(await phone.items.getItem(item.id)).toMatchObject({ syncState: 'synced', amountMinor: 1300 });
  expect(phone.sync.store.getState().notices).toEqual([]);
});

test('the replay of a change does not undo a later edit from another phone', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await phone.items.updateItem(item.id, { name: 'Flat' });
  phone.platform.network.loseNextResponse('/sync/push');
  await phone.sync.synchronize();
  setTime(fixture, '2027-01-10T13:00:00Z');
  await otherPhone.items.updateItem(item.id, { name: 'House' });

  await synchronizeInOrder(otherPhone, phone);

  expect(await listItemNames(phone)).toEqual(['House']);
});

test('an acknowledged edit stays on screen when the pull after it fails', async () => {
  const { phone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { name: 'Flat' });
  phone.platform.network.interceptNextRequest('/sync/push', (send) => {
    phone.platform.network.failNextRequest('/sync/pull', 503);
    return send();
  });

  await phone.sync.synchronize();

  expect(await phone.items.getItem(item.id)).toMatchObject({ name: 'Flat', syncState: 'synced' });
});

test("an offline edit that is pushed after another phone's pull still reaches that phone", async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await phone.items.updateItem(item.id, { notes: 'written offline' });
  setTime(fixture, '2027-01-11T12:00:00Z');
  await otherPhone.items.createItem(buildItem({ name: 'Gym' }));

  await synchronizeInOrder(otherPhone, phone, otherPhone);

  expect(await otherPhone.items.getItem(item.id)).toMatchObject({ notes: 'written offline' });
});

test('two phones that edit different fields keep both edits', async () => {
  const { phone, otherPhone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { amountMinor: 1200 });
  await otherPhone.items.updateItem(item.id, { notes: 'landlord called' });

  await synchronizeInOrder(phone, otherPhone, phone);

  const expected = { amountMinor: 1200, notes: 'landlord called' };
  expect([await phone.items.getItem(item.id), await otherPhone.items.getItem(item.id)]).toMatchObject([
    expected,
    expected,
  ]);
});

test('the phone whose edit is older receives the winning value', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await phone.items.updateItem(item.id, { name: 'Older' });
  setTime(fixture, '2027-01-10T13:00:00Z');
  await otherPhone.items.updateItem(item.id, { name: 'Newer' });

  await synchronizeInOrder(otherPhone, phone);

  expect(await listItemNames(phone)).toEqual(['Newer']);
});

test('an edit does not restore an item that another phone deleted', async () => {
  const fixture = await createSyncFixture();
  const { phone, otherPhone, item } = fixture;
  await otherPhone.items.updateItem(item.id, { deleted: true });
  setTime(fixture, '2027-01-10T13:00:00Z');
  await phone.items.updateItem(item.id, { notes: 'later edit' });

  await synchronizeInOrder(otherPhone, phone);

  expect(await phone.items.listDeletedItems()).toMatchObject([{ name: 'Rent', notes: 'later edit' }]);
});

describe('on a phone whose clock is an hour slow', () => {
  async function createSlowClockFixture() {
    const fixture = await createSyncFixture();
    fixture.phone.platform.clock.advanceTime(-HOUR_MS);
    await synchronizeInOrder(fixture.phone);
    setTime(fixture, '2027-01-10T14:00:00Z');
    await fixture.otherPhone.items.updateItem(fixture.item.id, { name: 'Earlier' });
    await synchronizeInOrder(fixture.otherPhone);
    setTime(fixture, '2027-01-10T14:10:00Z');
    fixture.phone.platform.clock.advanceTime(-HOUR_MS);
    return fixture;
  }

  test('an edit wins over an earlier one that the phone has not seen', async () => {
    const { server, phone, item } = await createSlowClockFixture();

    await phone.items.updateItem(item.id, { name: 'Later' });
    await synchronizeInOrder(phone);

    expect(server.listItems()).toMatchObject([{ name: 'Later' }]);
  });

  test('the correction also applies after a restart without a connection', async () => {
    const { phone, item } = await createSlowClockFixture();
    const restartedPhone = await phone.restart();

    const editedItem = await restartedPhone.items.updateItem(item.id, { name: 'Later' });

    expect(editedItem.updatedAt).toBe('2027-01-10T14:10:00.000Z');
  });
});

test('an edit replaces the value that the user saw, even if the clock was just set back', async () => {
  const { server, phone, item } = await createSyncFixture();
  phone.platform.clock.advanceTime(-HOUR_MS);

  await phone.items.updateItem(item.id, { name: 'Flat' });
  await synchronizeInOrder(phone);

  expect(server.listItems()).toMatchObject([{ name: 'Flat' }]);
});

test('a long outbox is pushed in batches of 500', async () => {
  const { phone } = await createSyncFixture();
  await phone.items.createItems(Array.from({ length: 1001 }, () => buildItem()));
  phone.platform.network.requests.length = 0;

  await synchronizeInOrder(phone);

  expect(phone.platform.network.requests.filter((request) => request === 'POST /sync/push')).toHaveLength(3);
});

test('changes with long notes are pushed in smaller batches', async () => {
  const { phone } = await createSyncFixture();
  await phone.items.createItems(Array.from({ length: 100 }, () => buildItem({ notes: 'x'.repeat(5000) })));
  phone.platform.network.requests.length = 0;

  await synchronizeInOrder(phone);

  expect(phone.platform.network.requests.filter((request) => request === 'POST /sync/push')).toHaveLength(2);
});

test('a first sync reports its progress after each page, then clears it', async () => {
  const { server, phone } = await createSyncFixture({ pageSize: 2 });
  await phone.items.createItems(Array.from({ length: 4 }, () => buildItem()));
  await synchronizeInOrder(phone);
  const newPhone = await createSyncDevice(server, server.account);
  const reports: unknown[] = [];
  newPhone.sync.store.subscribe(({ progress }, previous) => progress !== previous.progress && reports.push(progress));

  await synchronizeInOrder(newPhone);

  expect(reports).toEqual([{ completedCount: 2, totalCount: 5 }, { completedCount: 4, totalCount: 5 }, null]);
});
