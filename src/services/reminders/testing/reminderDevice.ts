import type { Item, ItemFields } from '@/domain/item';
import { DEFAULT_ITEM_FIELDS } from '@/domain/item';

import type { FakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createInMemoryServer, type InMemoryServer } from '../../../../dev/inMemoryServer/createInMemoryServer';
import { createTestDevice, type TestDevice } from '../../../../dev/testing/createTestDevice';

export interface ReminderDevice {
  device: TestDevice;
  server: InMemoryServer;
  notifications: FakePlatform['notifications'];
  /** Saves a manually renewed gym membership of 39.00 EUR a month, due on 2027-01-20, unless overridden. */
  addItem(overrides?: Partial<ItemFields>): Promise<Item>;
  editItem(itemId: string, changes: Partial<ItemFields>): Promise<void>;
  /** Waits until the running sync and reconciliation have ended. */
  waitUntilIdle(): Promise<void>;
  /** Moves the clock while the app is in the background, then brings the app to the foreground. */
  openAt(time: string | number): Promise<void>;
  listPendingTimes(): string[];
}

export function buildGymFields(overrides: Partial<ItemFields> = {}): ItemFields {
  return {
    ...DEFAULT_ITEM_FIELDS,
    kind: 'payment',
    category: 'gym',
    name: 'City Gym',
    amountMinor: 3900,
    currency: 'EUR',
    cycle: 'monthly',
    nextDate: '2027-01-20',
    ...overrides,
  };
}

/** Returns a signed-in phone in UTC whose clock stands at noon on 2027-01-10. Its notify hour is 9. */
export async function createReminderDevice(): Promise<ReminderDevice> {
  const server = createInMemoryServer();
  const device = await createTestDevice({
    server,
    account: server.account,
    configurePlatform(platform) {
      platform.clock.setTime('2027-01-10T12:00:00Z');
      platform.locale.setPreferences({ languageTags: ['en-GB'] });
    },
  });
  const { appState, clock, notifications } = device.platform;

  async function waitUntilIdle(): Promise<void> {
    await device.userServices.sync.synchronize();
    await device.userServices.reminders.reconcile();
  }

  await waitUntilIdle();
  return {
    device,
    server,
    notifications,
    waitUntilIdle,
    async addItem(overrides) {
      const item = await device.userServices.items.createItem(buildGymFields(overrides));
      await waitUntilIdle();
      return item;
    },
    async editItem(itemId, changes) {
      await device.userServices.items.updateItem(itemId, changes);
      await waitUntilIdle();
    },
    async openAt(time) {
      appState.setStatus('background');
      clock.setTime(time);
      appState.setStatus('active');
      await waitUntilIdle();
    },
    listPendingTimes: () =>
      notifications.listPending().map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16)),
  };
}
