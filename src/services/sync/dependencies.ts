import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import type { Platform } from '@/platform/types';

import type { ItemService } from '../items/types';

export interface SyncDependencies {
  userId: string;
  platform: Pick<Platform, 'apiUrl' | 'appState' | 'clock' | 'ids' | 'logger' | 'network'>;
  api: Pick<ApiClient, 'sdk' | 'getToken' | 'getClockOffset'>;
  database: Database;
  items: Pick<ItemService, 'events' | 'publishSyncedItems'>;
}
