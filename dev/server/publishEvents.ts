import type { PullResponse, StaleItemsResponse } from '@/api/generated/types.gen';
import { zItemResponse } from '@/api/generated/zod.gen';
import { listPublishedEvents } from '@/domain/reminders/publishedEvents';

import type { Account } from './seeder';

/** Publishes the events of a small account, as its phone would after a sync. */
export async function publishEvents({ http }: Account): Promise<void> {
  const { data: page } = await http.get<PullResponse>('/sync/pull');
  const { fromDate } = (await http.get<StaleItemsResponse>('/item-events/stale')).data;
  const items = page.items.map((item) => ({
    itemId: item.id,
    events: listPublishedEvents(zItemResponse.parse(item), fromDate),
  }));
  await http.put('/item-events', { cursor: page.cursor, items });
}
