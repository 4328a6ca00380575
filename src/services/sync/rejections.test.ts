import { buildItem } from '@/domain/testing/buildItem';

import { settleResponse } from '../../../dev/fakes/network';
import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';

const INVALID_FIELDS = { reminderDays: 61 };

describe('a rejected edit', () => {
  async function createRejectedEditFixture() {
    const fixture = await createSyncFixture();
    await fixture.phone.items.updateItem(fixture.item.id, INVALID_FIELDS);
    await fixture.phone.items.updateItem(fixture.item.id, { notes: 'behind it' });
    await fixture.phone.items.createItem(buildItem({ name: 'Gym' }));
    await synchronizeInOrder(fixture.phone);
    return fixture;
  }

  test('does not block the changes behind it', async () => {
    const { server } = await createRejectedEditFixture();

    expect(server.listItems()).toMatchObject([{ name: 'Rent', notes: 'behind it' }, { name: 'Gym' }]);
  });

  test("gives way to the server's value", async () => {
    const { phone, item } = await createRejectedEditFixture();

    expect(await phone.items.getItem(item.id)).toMatchObject({ reminderDays: 7, syncState: 'synced' });
  });

  test('leaves a notice with the item and the reason, also after a restart', async () => {
    const { phone, item } = await createRejectedEditFixture();
    const restartedPhone = await phone.restart();

    await synchronizeInOrder(restartedPhone);

    expect(restartedPhone.sync.store.getState().notices).toEqual([
      {
        id: item.id,
        kind: 'changeRejected',
        itemId: item.id,
        itemName: 'Rent',
        code: 'invalid_change',
        lostValues: INVALID_FIELDS,
      },
    ]);
  });

  test('leaves no notice once the user dismisses it', async () => {
    const { phone, item } = await createRejectedEditFixture();

    await phone.sync.dismissNotices([item.id]);

    expect(phone.sync.store.getState().notices).toEqual([]);
  });
});

describe('a rejected new item', () => {
  async function createRejectedItemFixture() {
    const fixture = await createSyncFixture();
    const { id } = await fixture.phone.items.createItem(buildItem({ name: 'Gym', ...INVALID_FIELDS }));
    await fixture.phone.items.updateItem(id, { notes: 'edited before the push' });
    await synchronizeInOrder(fixture.phone);
    return { ...fixture, rejectedId: id };
  }

  test('stays on the phone with its later edits, marked as not synced', async () => {
    const { phone, rejectedId } = await createRejectedItemFixture();

    expect(await phone.items.getItem(rejectedId)).toMatchObject({
      notes: 'edited before the push',
      syncState: 'rejected',
    });
  });

  test('counts as unsent and has one notice', async () => {
    const { phone } = await createRejectedItemFixture();

    expect(phone.sync.store.getState()).toMatchObject({
      pendingChangeCount: 1,
      notices: [{ kind: 'itemRejected', itemName: 'Gym', code: 'invalid_change' }],
    });
  });

  test('is sent whole by its next save', async () => {
    const { phone, otherPhone, rejectedId } = await createRejectedItemFixture();

    await phone.items.updateItem(rejectedId, { reminderDays: 30 });
    await synchronizeInOrder(phone, otherPhone);

    expect(await otherPhone.items.getItem(rejectedId)).toMatchObject({
      name: 'Gym',
      notes: 'edited before the push',
      reminderDays: 30,
    });
  });

  test('needs no more attention once it is deleted', async () => {
    const { phone, rejectedId } = await createRejectedItemFixture();

    await phone.items.updateItem(rejectedId, { deleted: true });
    await synchronizeInOrder(phone);

    expect(phone.sync.store.getState()).toMatchObject({ pendingChangeCount: 0, notices: [] });
  });

  test.each([
    ['2027-02-09T11:59:00Z', 1],
    ['2027-02-09T12:00:00Z', 0],
  ])('is purged 30 days after its deletion (at %s, %i left)', async (time, expectedCount) => {
    const fixture = await createRejectedItemFixture();
    await fixture.phone.items.updateItem(fixture.rejectedId, { deleted: true });
    setTime(fixture, time);

    await fixture.phone.sync.start();
    await fixture.phone.sync.stop();

    expect(await fixture.phone.items.listDeletedItems()).toHaveLength(expectedCount);
  });
});

test('a rejected share leaves the item private and says so', async () => {
  const { phone, item } = await createSyncFixture();

  await phone.items.updateItem(item.id, { visibility: 'family', groupId: 'former-group' });
  await synchronizeInOrder(phone);

  expect(await phone.items.getItem(item.id)).toMatchObject({ visibility: 'private', groupId: null });
  expect(phone.sync.store.getState().notices).toMatchObject([{ itemName: 'Rent', code: 'share_outdated' }]);
});

describe('a removal', () => {
  async function createPurgedItemFixture() {
    const fixture = await createSyncFixture();
    await fixture.otherPhone.items.updateItem(fixture.item.id, { deleted: true });
    await synchronizeInOrder(fixture.otherPhone);
    fixture.server.purgeDeletedItems();
    return fixture;
  }

  test('deletes the item and announces it', async () => {
    const { phone } = await createPurgedItemFixture();
    const removedNames: string[] = [];
    phone.items.events.on('removed', ({ items }) => removedNames.push(...items.map((item) => item.name)));

    await synchronizeInOrder(phone);

    expect(removedNames).toEqual(['Rent']);
    expect(await listItemNames(phone)).toEqual([]);
  });

  test('leaves no notice without a pending edit', async () => {
    const { phone } = await createPurgedItemFixture();

    await synchronizeInOrder(phone);

    expect(phone.sync.store.getState().notices).toEqual([]);
  });

  test('drops a pending edit and tells the user', async () => {
    const { phone, item } = await createPurgedItemFixture();
    await phone.items.updateItem(item.id, { notes: 'too late' });

    await synchronizeInOrder(phone);

    expect(phone.sync.store.getState()).toMatchObject({
      pendingChangeCount: 0,
      notices: [{ kind: 'changeDropped', itemName: 'Rent' }],
    });
  });
});

test('a push response that answers no change keeps the outbox', async () => {
  const { phone, item } = await createSyncFixture();
  await phone.items.updateItem(item.id, { name: 'Flat' });
  phone.platform.network.interceptNextRequest('/sync/push', async (_send, request) =>
    settleResponse(request, 200, { results: [] }),
  );

  await phone.sync.synchronize();

  expect(phone.sync.store.getState()).toMatchObject({ phase: 'failed', pendingChangeCount: 1 });
});
