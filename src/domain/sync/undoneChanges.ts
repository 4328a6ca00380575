import isEqual from 'fast-deep-equal';

import { applyChanges } from './applyChanges';
import { diffContentFields } from './changedFields';
import type { ItemChange, ItemSnapshot } from './types';

/**
 * Lists each queued payment that the next change undoes, with that change, if `remote` has another record of the same
 * charge. Pushed, the pair would remove that record. `changes` were made on `base`.
 */
export function listUndoneChanges(base: ItemSnapshot, changes: ItemChange[], remote: ItemSnapshot): ItemChange[] {
  const undoneChanges: ItemChange[] = [];
  let before = base;
  for (const [index, change] of changes.entries()) {
    // After a lost push response `remote` has this change's own record, which the undo must still remove.
    const isRecordedElsewhere = Object.entries(change.changedFields.charges ?? {}).some(
      ([key, charge]) => !isEqual(remote.charges[key], base.charges[key]) && !isEqual(remote.charges[key], charge),
    );
    const pair = changes.slice(index, index + 2);
    const isUndone =
      isRecordedElsewhere &&
      pair[1]?.changedFields.charges !== undefined &&
      diffContentFields(before, applyChanges(before, pair)) === null;
    if (isUndone && !undoneChanges.includes(change)) undoneChanges.push(...pair);
    before = applyChanges(before, [change]);
  }
  return undoneChanges;
}
