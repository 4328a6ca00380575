import type { ChangeResult } from '@/api/generated';
import type { ItemChange } from '@/domain/sync/types';

interface ModelItem {
  ownerId: string;
  isShared: boolean;
  /** By `field`, or by `field.key` in a map. */
  writesByPath: Map<string, { value: unknown; time: number }>;
  deletedBy: string | null;
}

const MAP_NAMES = ['charges', 'priceChanges', 'earlierDueDates', 'earlierReimbursements', 'pauses', 'tasks'];

const isAssumed = (value: unknown): boolean => (value as { source?: string } | null)?.source === 'assumed';

function recordWrite({ writesByPath }: ModelItem, path: string, value: unknown, time: number): void {
  const previous = writesByPath.get(path) ?? { value: null, time: 0 };
  if (isAssumed(value) && previous.value !== null) return;
  if (time >= previous.time || (value !== null && isAssumed(previous.value))) writesByPath.set(path, { value, time });
}

function getValues({ writesByPath }: ModelItem): object {
  const values: Record<string, unknown> = Object.fromEntries(MAP_NAMES.map((name) => [name, {}]));
  for (const [path, { value }] of writesByPath) {
    const [name = '', key] = path.split('.');
    if (key === undefined) values[name] = value;
    else if (value !== null) Object.assign(values[name] as object, { [key]: value });
  }
  return values;
}

/** What the protocol promises, written without any of the app's or the server's sync code. */
export interface HouseholdModel {
  /** Returns the group that the user belongs to. */
  getGroupId(userId: string): string | null;
  addMember(userId: string, groupId: string): void;
  removeMember(userId: string): void;
  /** `time` is the change's timestamp after the server's clamp. Throws if the server was wrong to apply it. */
  recordResult(userId: string, change: ItemChange, result: ChangeResult, time: number): void;
  /** Returns the items that the user may read, by id, each field holding its latest accepted write. */
  getReadableItems(userId: string): Record<string, object>;
}

export function createHouseholdModel(): HouseholdModel {
  const items = new Map<string, ModelItem>();
  const groupIds = new Map<string, string>();
  const appliedChangeIds = new Set<string>();

  function canRead(userId: string, item: ModelItem): boolean {
    return item.ownerId === userId || (item.isShared && groupIds.get(item.ownerId) === groupIds.get(userId));
  }

  return {
    getGroupId: (userId) => groupIds.get(userId) ?? null,
    addMember: (userId, groupId) => void groupIds.set(userId, groupId),
    removeMember(userId) {
      groupIds.delete(userId);
      for (const item of items.values()) if (item.ownerId === userId) item.isShared = false;
    },
    recordResult(userId, { id, itemId, changedFields }, result, time) {
      if (result.status === 'rejected' || appliedChangeIds.has(id)) return;
      appliedChangeIds.add(id);
      const item = items.get(itemId) ?? { ownerId: userId, isShared: false, writesByPath: new Map(), deletedBy: null };
      items.set(itemId, item);
      if (!canRead(userId, item)) throw new Error(`userId=${userId} wrote the unreadable itemId=${itemId}`);

      if (changedFields.visibility) {
        // Making an item private undoes a member's deletion.
        if (item.isShared && changedFields.visibility === 'private' && ![null, userId].includes(item.deletedBy)) {
          item.writesByPath.set('deleted', { value: false, time });
          item.deletedBy = null;
        }
        item.isShared = changedFields.visibility === 'family';
        if (item.ownerId !== userId || (item.isShared && changedFields.groupId !== groupIds.get(userId))) {
          throw new Error(`userId=${userId} must not apply ${JSON.stringify(changedFields)} to itemId=${itemId}`);
        }
        return;
      }
      for (const [name, value] of Object.entries(changedFields)) {
        if (!MAP_NAMES.includes(name)) recordWrite(item, name, value, time);
        else for (const [key, entry] of Object.entries(value)) recordWrite(item, `${name}.${key}`, entry, time);
      }
      item.deletedBy = item.writesByPath.get('deleted')?.value ? (item.deletedBy ?? userId) : null;
    },
    getReadableItems: (userId) =>
      Object.fromEntries(
        [...items]
          .filter(([, item]) => canRead(userId, item))
          .map(([itemId, item]) => [
            itemId,
            { ...getValues(item), ownerId: item.ownerId, visibility: item.isShared ? 'family' : 'private' },
          ]),
      ),
  };
}
