// Converts the changes that release 1.0 queued. There, a new price or date replaced the old one and added history.
import { diffContentFields, pickContentFields } from './changedFields';
import { migrateReleasedItem, type ReleasedHistoryEntry, type ReleasedItem } from './migrateReleasedItem';
import type { ChangedFields, ItemChange } from './types';

const PRICE_FIELD_NAMES = ['amountMinor', 'currency', 'cycle', 'cycleInterval'] as const;
const CONVERTED_FIELD_NAMES = ['amountMinor', 'nextDate', 'cancelled', 'noticePeriodCount'] as const;

function applyReleasedChange(before: ReleasedItem, change: ItemChange, userId: string): ReleasedItem {
  const after = { ...before, ...change.changedFields } as ReleasedItem;
  // After a lost response, a pull can bring a change's history while the change is still in the outbox.
  if (before.changeHistory.some((entry) => entry.changeId === change.id)) return after;

  const common = { changedAt: change.updatedAt, userId };
  const entries: ReleasedHistoryEntry[] = [];
  if (PRICE_FIELD_NAMES.some((name) => before[name] !== after[name])) {
    entries.push({
      ...common,
      ...Object.fromEntries(PRICE_FIELD_NAMES.map((name) => [name, after[name]])),
      field: 'price',
      previousAmountMinor: before.amountMinor,
      previousCurrency: before.currency,
      previousCycle: before.cycle,
      previousCycleInterval: before.cycleInterval,
    });
  }
  if (before.nextDate !== after.nextDate) {
    entries.push({ ...common, field: 'date', previousNextDate: before.nextDate, nextDate: after.nextDate });
  }
  return { ...after, changeHistory: [...before.changeHistory, ...entries] };
}

/** Returns the changes that take the migrated `item` to the state that the user saw. Ids and timestamps are kept, and a change that has no effect becomes empty. */
export function migrateReleasedChanges(item: ReleasedItem, changes: ItemChange[], userId: string): ItemChange[] {
  let before = item;
  let cancelledAt = item.updatedAt;
  return changes.map((change) => {
    const previous = { item: before, cancelledAt };
    before = applyReleasedChange(before, change, userId);
    if (change.changedFields.cancelled !== undefined) cancelledAt = change.updatedAt;
    if (!CONVERTED_FIELD_NAMES.some((name) => name in change.changedFields)) return change;

    const after = migrateReleasedItem(before, cancelledAt);
    // The editor never changed `deleted`, so only a creation carries both.
    const isCreation = 'deleted' in change.changedFields && 'kind' in change.changedFields;
    const changedFields: ChangedFields = isCreation
      ? pickContentFields(after)
      : (diffContentFields(migrateReleasedItem(previous.item, previous.cancelledAt), after) ?? {});
    return { ...change, changedFields };
  });
}
