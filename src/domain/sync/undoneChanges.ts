import isEqual from 'fast-deep-equal';

import { combinePatches } from '../itemPatch';
import { applyChanges, getWriteTime } from './applyChanges';
import { diffContentFields, listPatchPaths, readPath } from './changedFields';
import type { ItemChange, ItemSnapshot, VersionedSnapshot } from './types';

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

/**
 * Returns the change that repeats the queued payments which would lose to another phone's Undo, or null. That Undo left
 * the values of `base` in `remote`, with later timestamps.
 */
export function buildRepeatedPayments(
  base: ItemSnapshot,
  changes: ItemChange[],
  remote: VersionedSnapshot,
): Omit<ItemChange, 'id'> | null {
  const lastChangesByPath = new Map(
    changes.flatMap((change) => listPatchPaths(change.changedFields).map((path) => [path, change] as const)),
  );
  const local = applyChanges(base, changes);
  const paths = changes.filter(recordsPayment).flatMap((change) => {
    const lostPaths = listPatchPaths(change.changedFields).filter(
      (path) => Date.parse(lastChangesByPath.get(path)!.updatedAt) < getWriteTime(remote.timestamps, path),
    );
    const isUndone = lostPaths.every((path) => isEqual(readPath(base, path), readPath(remote.snapshot, path)));
    return isUndone && lostPaths.some((path) => path.startsWith('charges.')) ? lostPaths : [];
  });
  if (paths.length === 0) return null;
  // A tie goes to the later arrival.
  const time = Math.max(...paths.map((path) => getWriteTime(remote.timestamps, path)));
  const changedFields = combinePatches(...paths.map((path) => readPath(local, path)));
  return { itemId: base.id, updatedAt: new Date(time).toISOString(), changedFields };
}

function recordsPayment({ changedFields }: ItemChange): boolean {
  return Object.values(changedFields.charges ?? {}).some((charge) => charge !== null && charge.source !== 'assumed');
}
