import type { HistoryEntry, IsoTimestamp, ItemFields } from '../item';
import { applyItemPatch } from '../itemPatch';
import { pickContentFields } from './changedFields';
import type { ItemChange, ItemSnapshot } from './types';

const PRICE_FIELD_NAMES = ['amountMinor', 'currency', 'cycle', 'cycleInterval'] as const;

export const EMPTY_HISTORY_VALUES = {
  previousAmountMinor: null,
  amountMinor: null,
  previousCurrency: null,
  currency: null,
  previousCycle: null,
  cycle: null,
  previousCycleInterval: null,
  cycleInterval: null,
  previousNextDate: null,
  nextDate: null,
};

function listHistoryEntries(before: ItemFields, after: ItemFields, change: ItemChange, userId: string): HistoryEntry[] {
  const common = { ...EMPTY_HISTORY_VALUES, changeId: change.id, changedAt: change.updatedAt, userId };
  const entries: HistoryEntry[] = [];
  if (PRICE_FIELD_NAMES.some((name) => before[name] !== after[name])) {
    entries.push({
      ...common,
      field: 'price',
      previousAmountMinor: before.amountMinor,
      amountMinor: after.amountMinor,
      previousCurrency: before.currency,
      currency: after.currency,
      previousCycle: before.cycle,
      cycle: after.cycle,
      previousCycleInterval: before.cycleInterval,
      cycleInterval: after.cycleInterval,
    });
  }
  if (before.nextDate !== after.nextDate) {
    entries.push({ ...common, field: 'date', previousNextDate: before.nextDate, nextDate: after.nextDate });
  }
  return entries;
}

function applyChange(item: ItemSnapshot, change: ItemChange, userId: string): ItemSnapshot {
  const { visibility, groupId, previousVisibilityChangeId, ...content } = change.changedFields;
  if (visibility) return { ...item, visibility, groupId: groupId ?? null, visibilityChangeId: change.id };

  const edited = applyItemPatch(item, content);
  // After a lost response, a pull can bring a change's history while the change is still in the outbox.
  const isRecorded = item.changeHistory.some((entry) => entry.changeId === change.id);
  return {
    ...edited,
    updatedAt: Date.parse(change.updatedAt) > Date.parse(item.updatedAt) ? change.updatedAt : item.updatedAt,
    deletedAt: edited.deleted ? (item.deletedAt ?? change.updatedAt) : null,
    changeHistory: [...item.changeHistory, ...(isRecorded ? [] : listHistoryEntries(item, edited, change, userId))],
  };
}

/** Returns `item` as it will be if every one of `userId`'s changes wins on the server. */
export function applyChanges(item: ItemSnapshot, changes: readonly ItemChange[], userId: string): ItemSnapshot {
  return changes.reduce((result, change) => applyChange(result, change, userId), item);
}

/** Returns an item as the server creates it: private, with no attachments and no history. */
export function buildNewSnapshot(
  identity: { id: string; ownerId: string; updatedAt: IsoTimestamp },
  fields: ItemFields,
): ItemSnapshot {
  return {
    ...pickContentFields(fields),
    id: identity.id,
    ownerId: identity.ownerId,
    updatedAt: identity.updatedAt,
    visibility: 'private',
    groupId: null,
    visibilityChangeId: null,
    deletedAt: fields.deleted ? identity.updatedAt : null,
    attachments: [],
    changeHistory: [],
  };
}

/** Returns the timestamp of an edit: later than the values that the user saw, even on a slow clock. */
export function getEditTimestamp(item: Pick<ItemSnapshot, 'updatedAt'>, serverTime: number): IsoTimestamp {
  return new Date(Math.max(serverTime, Date.parse(item.updatedAt) + 1)).toISOString();
}
