import { createStore } from 'zustand/vanilla';

import { openDatabase } from '@/database/database';
import type { Item } from '@/domain/item';
import { buildItem } from '@/domain/testing/buildItem';

import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import type { FamilyState } from '../family/familyService';
import { createSettingsService } from '../settings/settingsService';
import { createFamilyNotifier } from './familyNotifier';

const SHARED_ITEM = buildItem({ id: 'rent', name: 'Rent', ownerId: 'tomas', visibility: 'family' });
const INVITE = { id: 'invite', inviterName: 'Tomas', inviterEmail: null, expiresAt: '2027-02-01T00:00:00Z' };

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
  platform.appState.setStatus('background');
});

/** Launches the notifier as Eva, after a sync that left `items` and `receivedInvites` on the phone. */
async function notifyOfChanges(items: Item[], receivedInvites: FamilyState['receivedInvites'] = []): Promise<void> {
  await createFamilyNotifier({
    userId: 'eva',
    platform,
    database: await openDatabase({ userId: 'eva', platform }),
    items: { listItems: async () => items },
    family: { store: createStore<FamilyState>(() => ({ group: null, receivedInvites, isLoaded: true, notices: [] })) },
    settings: await createSettingsService({ platform }),
  }).notifyOfChanges();
}

test("announces another member's newly shared item", async () => {
  await notifyOfChanges([SHARED_ITEM]);

  expect(platform.push.listSent()).toEqual([{ userId: 'eva', title: '1 item shared with you', body: 'Rent' }]);
});

test("does not announce the user's own item", async () => {
  await notifyOfChanges([{ ...SHARED_ITEM, ownerId: 'eva' }]);

  expect(platform.push.listSent()).toEqual([]);
});

test.each([
  ['Tomas', 'Tomas invited you to share items.'],
  [null, "You've been invited to share items. Open Foredue to answer."],
])('announces an invite whose inviter is %s', async (inviterName, expectedBody) => {
  await notifyOfChanges([], [{ ...INVITE, inviterName }]);

  expect(platform.push.listSent()).toEqual([{ userId: 'eva', title: 'Family invitation', body: expectedBody }]);
});

test('announces each change once across launches', async () => {
  await notifyOfChanges([SHARED_ITEM], [INVITE]);
  await notifyOfChanges([SHARED_ITEM], [INVITE]);

  expect(platform.push.listSent()).toHaveLength(2);
});

test('never announces what arrived while the app was on screen', async () => {
  platform.appState.setStatus('active');
  await notifyOfChanges([SHARED_ITEM], [INVITE]);

  platform.appState.setStatus('background');
  await notifyOfChanges([SHARED_ITEM], [INVITE]);

  expect(platform.push.listSent()).toEqual([]);
});
