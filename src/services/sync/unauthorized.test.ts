import type { ErrorCode } from '@/api/generated';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let device: TestDevice;

afterEach(() => device.close());

/** Leaves the device signed out by a 401, with an edit of "Rent" and the new item "Gym" queued. */
async function refuseQueuedChanges(code: ErrorCode) {
  const server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
  const { items, sync } = device.userServices;
  const [rent] = await items.createItems([buildItem({ name: 'Rent' }), buildItem({ name: 'Passport' })]);
  await synchronizeInOrder({ sync });
  device.platform.network.setConnected(false);
  await items.updateItem(rent!.id, { notes: 'queued' });
  await items.createItem(buildItem({ name: 'Gym' }));
  server.refuseToken(code);
  device.platform.network.setConnected(true);
  await sync.synchronize();
  // Waits for the sign-out that the 401 started.
  await device.services.session.restore();
  server.refuseToken(null);
  return server;
}

test('a 401 signs the user out', async () => {
  await refuseQueuedChanges('session_expired');

  expect(device.services.session.store.getState().status).toBe('signedOut');
});

test.each<ErrorCode>(['session_expired', 'session_revoked'])(
  "after %s the same user's next sign-in sends the queued changes",
  async (code) => {
    const server = await refuseQueuedChanges(code);

    await device.signIn(server.account);

    expect(server.listItems()).toMatchObject([
      { name: 'Rent', notes: 'queued' },
      { name: 'Passport' },
      { name: 'Gym' },
    ]);
    expect(await listItemNames(device.userServices)).toEqual(['Gym', 'Passport', 'Rent']);
  },
);

test("after a 401 another user neither sees nor sends the first user's changes", async () => {
  await refuseQueuedChanges('session_expired');
  const otherUserServer = createInMemoryServer();
  device.platform.network.setTransport(otherUserServer.transport);

  await device.signIn(otherUserServer.account);

  expect([await listItemNames(device.userServices), otherUserServer.listItems()]).toEqual([[], []]);
});

test.each<[ErrorCode, string[]]>([
  ['session_expired', ['Gym', 'Passport', 'Rent']],
  ['session_revoked', ['Gym']],
])('after %s the phone still holds %j', async (code, expectedNames) => {
  const server = await refuseQueuedChanges(code);
  device.platform.network.interceptNextRequest('/users/me', async (send) => {
    const response = await send();
    device.platform.network.setConnected(false);
    return response;
  });

  await device.signIn(server.account);

  expect(await listItemNames(device.userServices)).toEqual(expectedNames);
});
