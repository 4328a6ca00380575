import { combinePatches } from '../itemPatch';
import { getWriteTime } from './applyChanges';
import { diffContentFields, listPatchPaths, MAKE_PRIVATE, pickContentFields, readPath } from './changedFields';
import type { ContentPatch, ItemChange, VersionedSnapshot } from './types';

export type RecoveryChange = Pick<ItemChange, 'updatedAt' | 'changedFields'>;

/** Returns one change per distinct timestamp of `paths`, oldest first. */
function groupPathsByTimestamp({ snapshot, timestamps }: VersionedSnapshot, paths: string[]): RecoveryChange[] {
  const patchesByTime = new Map<number, ContentPatch[]>();
  for (const path of paths) {
    const time = getWriteTime(timestamps, path);
    const patches = patchesByTime.get(time) ?? [];
    patches.push(readPath(snapshot, path));
    patchesByTime.set(time, patches);
  }
  return [...patchesByTime]
    .sort(([first], [second]) => first - second)
    .map(([time, patches]) => ({ updatedAt: new Date(time).toISOString(), changedFields: combinePatches(...patches) }));
}

/**
 * Returns what a server that was restored from a backup lacks of `local`. Each value keeps its own timestamp, so the
 * server keeps any that is newer. A share is never sent again: another phone may have made the item private since.
 */
export function listLostChanges(local: VersionedSnapshot, restored: VersionedSnapshot): RecoveryChange[] {
  const paths = listPatchPaths(diffContentFields(restored.snapshot, local.snapshot)).filter(
    (path) => getWriteTime(local.timestamps, path) !== getWriteTime(restored.timestamps, path),
  );
  const changes = groupPathsByTimestamp(local, paths);
  // Groups survive a restore only if the epoch was not rotated. The newer values must not reach them.
  const isSharedAgain = local.snapshot.visibility === 'private' && restored.snapshot.visibility === 'family';
  return isSharedAgain ? [{ updatedAt: local.snapshot.updatedAt, changedFields: MAKE_PRIVATE }, ...changes] : changes;
}

/** Returns the changes that create `local` again, as private, with the timestamp of each of its values. */
export function listRecreationChanges(local: VersionedSnapshot): RecoveryChange[] {
  const { initial, byPath } = local.timestamps;
  return [
    { updatedAt: new Date(initial).toISOString(), changedFields: pickContentFields(local.snapshot) },
    ...groupPathsByTimestamp(local, Object.keys(byPath)).filter(
      ({ changedFields }) =>
        // A newer release can have written a field that this one lacks.
        listPatchPaths(changedFields).length > 0,
    ),
  ];
}
