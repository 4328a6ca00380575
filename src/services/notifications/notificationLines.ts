import type { Localizer } from '@/i18n/localizer';

const MAX_LISTED_LINE_COUNT = 4;

/** Returns a line for each of the first entries, and then the number of the others. */
export function formatLines<Entry>(entries: Entry[], formatLine: (entry: Entry) => string, { t }: Localizer): string {
  const lines = entries.slice(0, MAX_LISTED_LINE_COUNT).map(formatLine);
  const omittedCount = entries.length - lines.length;
  if (omittedCount > 0) lines.push(t('reminders.notification.more', { count: omittedCount }));
  return lines.join('\n');
}

/** Returns the data by which a notification is found again when one of the items that it lists is gone. */
export function buildListedItemsData(itemIds: string[]): Record<string, string> {
  return { itemIds: itemIds.slice(0, MAX_LISTED_LINE_COUNT).join(' ') };
}

/** Reads the ids of the items that a notification names from its data. */
export function listNamedItemIds(data: Record<string, unknown>): string[] {
  const itemIds = data.itemIds ?? data.itemId;
  return typeof itemIds === 'string' ? itemIds.split(' ') : [];
}
