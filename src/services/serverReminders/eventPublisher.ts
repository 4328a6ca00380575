import type { ApiClient } from '@/api/client';
import type { ItemEvents } from '@/api/generated';
import { listPublishedEvents } from '@/domain/reminders/publishedEvents';

import { createProgressCallback } from '../import/progress';
import type { ItemService } from '../items/types';

/** An event takes up to about 200 bytes, and the server accepts a body of 1 MiB. */
const MAX_EVENTS_PER_REQUEST = 3000;

export interface EventPublisherDependencies {
  api: { sdk: Pick<ApiClient['sdk'], 'listStaleItems' | 'publishEvents'> };
  items: Pick<ItemService, 'getItem'>;
}

/**
 * Sends the events of the items whose copy on the server is outdated. This phone's items must be at least as new as
 * `cursor`; the server skips any that have changed since.
 */
export async function publishStaleEvents(
  { api, items }: EventPublisherDependencies,
  cursor: string,
  signal: AbortSignal,
): Promise<void> {
  const reportProgress = createProgressCallback({ signal });
  const attemptedIds = new Set<string>();
  let batch: ItemEvents[] = [];
  let eventCount = 0;

  async function sendBatch(): Promise<void> {
    if (batch.length > 0) await api.sdk.publishEvents({ body: { cursor, items: batch }, signal });
    batch = [];
    eventCount = 0;
  }

  /** Resolves with whether anything was sent. The server lists one page of stale items at a time. */
  async function publishPage(): Promise<boolean> {
    const { itemIds, fromDate } = (await api.sdk.listStaleItems({ signal })).data;
    let hasPublished = false;
    for (const itemId of itemIds.filter((id) => !attemptedIds.has(id))) {
      attemptedIds.add(itemId);
      const item = await items.getItem(itemId);
      // An edit that the server has not seen must not be published as that item's state.
      if (item?.syncState !== 'synced') continue;
      const events = listPublishedEvents(item, fromDate);
      batch.push({ itemId, events });
      hasPublished = true;
      eventCount += events.length;
      if (eventCount >= MAX_EVENTS_PER_REQUEST) await sendBatch();
      await reportProgress(0);
    }
    await sendBatch();
    return hasPublished;
  }

  while (await publishPage());
}
