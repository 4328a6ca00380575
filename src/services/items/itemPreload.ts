import type { Platform } from '@/platform/types';

import type { SessionService } from '../types';
import type { ItemService } from './types';

interface Dependencies {
  platform: Pick<Platform, 'logger'>;
  items: Pick<ItemService, 'listItems'>;
}

/** Reads the items before the session opens, so that the first frame is the Dashboard and not its skeleton. */
export function createItemPreload({ platform, items }: Dependencies): SessionService {
  return {
    async start() {
      // The screens repeat a failed read, and show its error with a retry.
      await items.listItems().catch((error: unknown) => platform.logger.logError('items.preload_failed', error));
    },
    async stop() {},
    async clearData() {},
  };
}
