import { diffContentFields, MAKE_PRIVATE } from './changedFields';
import type { ChangedFields, ItemSnapshot } from './types';

/**
 * Returns what a server that was restored from a backup has lost of the item that this phone remembers.
 * The changes are sent with the remembered `updatedAt`, so the server keeps any field that is in fact newer.
 * A share is never sent again: another phone may have made the item private since.
 */
export function listLostChanges(remembered: ItemSnapshot, restored: ItemSnapshot): ChangedFields[] {
  const content = diffContentFields(restored, remembered);
  const isSharedAgain = remembered.visibility === 'private' && restored.visibility === 'family';
  return [...(isSharedAgain ? [MAKE_PRIVATE] : []), ...(content ? [content] : [])];
}
