import type { ChangeResult } from '@/api/generated';
import type { ItemChange } from '@/domain/sync/types';

interface ModelItem {
  ownerId: string;
  isShared: boolean;
  writesByField: Map<string, { value: unknown; time: number }>;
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
      const item = items.get(itemId) ?? { ownerId: userId, isShared: false, writesByField: new Map() };
      items.set(itemId, item);
      if (!canRead(userId, item)) throw new Error(`userId=${userId} wrote the unreadable itemId=${itemId}`);

      if (changedFields.visibility) {
        item.isShared = changedFields.visibility === 'family';
        if (item.ownerId !== userId || (item.isShared && changedFields.groupId !== groupIds.get(userId))) {
          throw new Error(`userId=${userId} must not apply ${JSON.stringify(changedFields)} to itemId=${itemId}`);
        }
        return;
      }
      for (const [name, value] of Object.entries(changedFields)) {
        if (time >= (item.writesByField.get(name)?.time ?? 0)) item.writesByField.set(name, { value, time });
      }
    },
    getReadableItems: (userId) =>
      Object.fromEntries(
        [...items]
          .filter(([, item]) => canRead(userId, item))
          .map(([itemId, { ownerId, isShared, writesByField }]) => {
            const values = Object.fromEntries([...writesByField].map(([name, { value }]) => [name, value]));
            return [itemId, { ...values, ownerId, visibility: isShared ? 'family' : 'private' }];
          }),
      ),
  };
}
