import { buildItem } from '@/domain/testing/buildItem';

import { listItemNames, synchronizeInOrder, type SyncDevice } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime, type SyncFixture } from '../../../dev/testing/createSyncFixture';

/** Ten of them need a new database page. */
const LONG_NOTES = 'x'.repeat(5000);

/**
 * Runs `operation` once per SQL statement that it executes, each time on a new fixture, killing the phone at that
 * statement. Returns what `getResult` finds after each restart.
 */
async function killAtEachStatement<Result>(
  createFixture: () => Promise<SyncFixture>,
  operation: (phone: SyncDevice) => Promise<unknown>,
  getResult: (fixture: SyncFixture) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let killIndex = 0; ; killIndex += 1) {
    const fixture = await createFixture();
    const { sqlite } = fixture.phone.platform;
    let statementCount = 0;
    sqlite.setStatementListener(() => statementCount++ === killIndex && sqlite.killConnections());
    await operation(fixture.phone).catch(() => undefined);
    if (statementCount <= killIndex) return results;
    sqlite.setStatementListener(null);
    results.push(await getResult({ ...fixture, phone: await fixture.phone.restart() }));
  }
}

function listDistinct(values: unknown[]): unknown[] {
  return [...new Map(values.map((value) => [JSON.stringify(value), value])).values()];
}

describe('an app that is killed at any SQL statement', () => {
  test('of a pull has every item after the next sync', async () => {
    const results = await killAtEachStatement(
      async () => {
        const fixture = await createSyncFixture({ pageSize: 2 });
        await fixture.otherPhone.items.createItems(['A', 'B', 'C'].map((name) => buildItem({ name })));
        await synchronizeInOrder(fixture.otherPhone);
        return fixture;
      },
      (phone) => phone.sync.synchronize(),
      async ({ phone }) => {
        await synchronizeInOrder(phone);
        return listItemNames(phone);
      },
    );

    expect(listDistinct(results)).toEqual([['A', 'B', 'C', 'Rent']]);
  });

  test('of a push loses no change and doubles none', async () => {
    const results = await killAtEachStatement(
      async () => {
        const fixture = await createSyncFixture();
        await fixture.phone.items.createItem(buildItem({ name: 'Gym' }));
        await fixture.phone.items.updateItem(fixture.item.id, { amountMinor: 1200 });
        return fixture;
      },
      (phone) => phone.sync.synchronize(),
      async ({ phone, otherPhone, item }) => {
        await synchronizeInOrder(phone, otherPhone);
        const amountMinor = (await otherPhone.items.getItem(item.id))?.amountMinor;
        return { names: await listItemNames(otherPhone), amountMinor, notices: phone.sync.store.getState().notices };
      },
    );

    expect(listDistinct(results)).toEqual([{ names: ['Gym', 'Rent'], amountMinor: 1200, notices: [] }]);
  });

  test('of a save has either no new item or one that syncs', async () => {
    const results = await killAtEachStatement(
      createSyncFixture,
      (phone) => phone.items.createItem(buildItem({ name: 'Gym' })),
      async ({ phone, otherPhone }) => {
        await synchronizeInOrder(phone, otherPhone);
        return [await listItemNames(phone), await listItemNames(otherPhone)];
      },
    );

    expect(listDistinct(results)).toEqual([
      [['Rent'], ['Rent']],
      [
        ['Gym', 'Rent'],
        ['Gym', 'Rent'],
      ],
    ]);
  });

  test('of the recovery from a restored server still sends its newer items and edits', async () => {
    const results = await killAtEachStatement(
      async () => {
        const fixture = await createSyncFixture({ pageSize: 1 });
        await fixture.phone.items.createItem(buildItem({ name: 'Car' }));
        await synchronizeInOrder(fixture.phone);
        const backup = fixture.server.createBackup();
        setTime(fixture, '2027-01-11T12:00:00Z');
        await fixture.phone.items.createItem(buildItem({ name: 'Gym' }));
        await fixture.phone.items.updateItem(fixture.item.id, { name: 'Flat' });
        await synchronizeInOrder(fixture.phone);
        fixture.server.restoreBackup(backup);
        return fixture;
      },
      (phone) => phone.sync.synchronize(),
      async ({ phone, otherPhone }) => {
        await synchronizeInOrder(phone, otherPhone);
        return listItemNames(otherPhone);
      },
    );

    expect(listDistinct(results)).toEqual([['Car', 'Flat', 'Gym']]);
  });
});

describe('with full storage', () => {
  test('a save fails with storage_full and changes nothing', async () => {
    const { phone, item } = await createSyncFixture();
    phone.platform.sqlite.setStorageFull(true);

    await expect(phone.items.updateItem(item.id, { notes: LONG_NOTES.repeat(10) })).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(await phone.items.getItem(item.id)).toMatchObject({ notes: '', syncState: 'synced' });
  });

  async function createFailedPullFixture(): Promise<SyncFixture> {
    const fixture = await createSyncFixture();
    await fixture.otherPhone.items.createItems(Array(10).fill(buildItem({ name: 'Gym', notes: LONG_NOTES })));
    await synchronizeInOrder(fixture.otherPhone);
    fixture.phone.platform.sqlite.setStorageFull(true);
    await fixture.phone.sync.synchronize();
    return fixture;
  }

  test('a pull fails with storage_full', async () => {
    const { phone } = await createFailedPullFixture();

    expect(phone.sync.store.getState()).toMatchObject({ phase: 'failed', errorCode: 'storage_full' });
  });

  test('the page that could not be stored arrives once there is space', async () => {
    const { phone } = await createFailedPullFixture();
    phone.platform.sqlite.setStorageFull(false);

    await synchronizeInOrder(phone);

    expect(await listItemNames(phone)).toHaveLength(11);
  });
});
