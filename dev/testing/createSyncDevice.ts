import { createApiClient, type ApiClient } from '@/api/client';
import { openDatabase, type Database } from '@/database/database';
import { createLoggerAdapter } from '@/platform/logger/adapter';
import { createItemService, type ItemService } from '@/services/items/itemService';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';

import { createFakeAppState } from '../fakes/appState';
import { createFakeClock } from '../fakes/clock';
import { createFakeIds } from '../fakes/ids';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeNetwork } from '../fakes/network';
import { createFakeSqlite } from '../fakes/sqlite';
import { getTransport, type ReachableServer, type TestAccount } from './transport';

export type SyncPlatform = ReturnType<typeof createSyncPlatform>;

/** The data layer alone. The engine is not started, so nothing syncs until the test says so. */
export interface SyncDevice {
  userId: string;
  hasAccount: true;
  platform: SyncPlatform;
  api: ApiClient;
  database: Database;
  items: ItemService;
  sync: SyncEngine;
  /** Kills the process and starts a new one on the same storage. */
  restart(): Promise<SyncDevice>;
}

// The inferred type keeps each fake's controls.
export function createSyncPlatform(server: ReachableServer) {
  const clock = createFakeClock();
  return {
    apiUrl: server.apiUrl,
    appState: createFakeAppState(),
    clock,
    ids: createFakeIds(),
    logger: createLoggerAdapter({ clock, keyValueStore: createFakeKeyValueStore() }),
    network: createFakeNetwork(getTransport(server)),
    sqlite: createFakeSqlite(),
  };
}

export async function createSyncDevice(
  server: ReachableServer,
  account: TestAccount,
  platform = createSyncPlatform(server),
): Promise<SyncDevice> {
  const { userId, token } = account;
  const api = createApiClient({ platform });
  api.setToken(token);
  const database = await openDatabase({ userId, platform });
  const items = createItemService({ userId, hasAccount: true, platform, database });
  const sync = createSyncEngine({ userId, platform, api, database, items });

  async function restart(): Promise<SyncDevice> {
    platform.sqlite.killConnections();
    await sync.stop();
    return createSyncDevice(server, account, platform);
  }

  return { userId, hasAccount: true, platform, api, database, items, sync, restart };
}

/** Syncs the devices one after another, and fails unless each run succeeds. */
export async function synchronizeInOrder(
  ...devices: { sync: Pick<SyncEngine, 'synchronize' | 'store'> }[]
): Promise<void> {
  for (const { sync } of devices) {
    const outcome = await sync.synchronize();
    if (outcome !== 'synced') {
      throw new Error(`outcome must be synced, got ${outcome} with errorCode=${sync.store.getState().errorCode}`);
    }
  }
}

/** Returns the names of the items that are not deleted, sorted. */
export async function listItemNames({ items }: { items: Pick<ItemService, 'listItems'> }): Promise<string[]> {
  return (await items.listItems()).map((item) => item.name).sort();
}
