import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import { deleteNotices, listNotices } from '@/database/queries/syncNotices';

import type { ItemService } from '../items/types';
import type { TodayService } from '../today/todayService';
import type { SyncDependencies } from './dependencies';
import { purgeDeletedItems } from './removeItems';
import { INITIAL_SYNC_STATUS } from './syncStatus';
import type { SyncEngine } from './types';

type Dependencies = Omit<SyncDependencies, 'api'> & {
  items: Pick<ItemService, 'listDeletedItems'>;
  today: Pick<TodayService, 'store'>;
};

/** The engine of the profile without an account. It makes no request, runs no task, and purges deleted items itself. */
export function createLocalSyncEngine(dependencies: Dependencies): SyncEngine {
  const { platform, database, items, today } = dependencies;
  const store = createStore(() => ({ ...INITIAL_SYNC_STATUS, hasAllItems: true }));
  let unsubscribe: (() => void) | undefined;

  async function refreshNotices(): Promise<void> {
    store.setState({ notices: await database.read(listNotices) });
  }

  async function runMaintenance(): Promise<void> {
    try {
      await purgeDeletedItems(dependencies, await items.listDeletedItems());
      // Reading the items sets corrupt ones aside, which leaves notices.
      await refreshNotices();
    } catch (error) {
      platform.logger.logError('sync.local_maintenance_failed', error);
    }
  }

  const ignoreTask = (): (() => void) => () => undefined;

  return {
    store,
    events: mitt(),
    synchronize: async () => 'synced',
    requestSync() {},
    addTask: ignoreTask,
    addRecoveryTask: ignoreTask,
    async dismissNotices(noticeIds) {
      await database.write((connection) => deleteNotices(connection, noticeIds));
      await refreshNotices();
    },
    async start() {
      unsubscribe = today.store.subscribe(runMaintenance);
      await runMaintenance();
    },
    stop: async () => unsubscribe?.(),
    async clearData() {},
  };
}
