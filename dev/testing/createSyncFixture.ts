import type { Item } from '@/domain/item';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer, type InMemoryServer } from '../inMemoryServer/createInMemoryServer';
import { createSyncDevice, synchronizeInOrder, type SyncDevice } from './createSyncDevice';

export interface SyncFixture {
  server: InMemoryServer;
  phone: SyncDevice;
  otherPhone: SyncDevice;
  /** "Rent" for 10.00 EUR a month, synced to both phones. */
  item: Item;
}

/** One user's two phones on an in-memory server. All three clocks start at 2027-01-10 12:00 UTC and are stopped. */
export async function createSyncFixture(serverOptions?: { pageSize: number }): Promise<SyncFixture> {
  const server = createInMemoryServer(serverOptions);
  const phone = await createSyncDevice(server, server.account);
  const otherPhone = await createSyncDevice(server, server.account);
  const fixture = { server, phone, otherPhone };
  setTime(fixture, '2027-01-10T12:00:00Z');
  const item = await phone.items.createItem(buildItem({ name: 'Rent' }));
  await synchronizeInOrder(phone, otherPhone);
  return { ...fixture, item };
}

export function setTime({ server, phone, otherPhone }: Omit<SyncFixture, 'item'>, time: string): void {
  for (const clock of [server.clock, phone.platform.clock, otherPhone.platform.clock]) clock.setTime(time);
}
