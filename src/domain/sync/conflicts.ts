// A pull arrives before the push, so the phone that syncs second holds both values of a conflict and knows the winner.
import isEqual from 'fast-deep-equal';

import type { Charge, ItemTask } from '../item';
import { combinePatches } from '../itemPatch';
import { hasSameBasis } from '../prices';
import { applyChanges, getWriteTime } from './applyChanges';
import { diffContentFields, type FieldName, getFieldGroup, listPatchPaths, readPath } from './changedFields';
import {
  buildNotice,
  type ContentPatch,
  type ItemChange,
  type ItemSnapshot,
  type SyncNotice,
  type VersionedSnapshot,
} from './types';

/** The first field of the group that holds the amount, the currency and the cycle. */
const PRICE_PATH = 'amountMinor';

const DERIVED_FIELD_NAMES: FieldName[] = [
  'statementDescriptors',
  'dismissedFindings',
  'earlierDueDates',
  'earlierReimbursements',
];

interface Conflict {
  path: string;
  isLocalLost: boolean;
  lostValues: ContentPatch;
}

/** The fields of a group conflict as one, under the first field's name. */
const getGroupPaths = (path: string): string[] => getFieldGroup(path as FieldName);

function listChangedPaths(patch: ContentPatch | null): string[] {
  return [...new Set(listPatchPaths(patch).map((path) => getGroupPaths(path)[0]!))];
}

function readGroup(item: ItemSnapshot, path: string): ContentPatch {
  return combinePatches(...getGroupPaths(path).map((groupPath) => readPath(item, groupPath)));
}

const getOnlyValue = <Value>(map: Record<string, Value | null> = {}): Value | null => Object.values(map)[0] ?? null;

/** Two members who record the same payment or complete the same task agree, although they name different users. */
function getComparableValue({ charges, tasks, ...otherValues }: ContentPatch): unknown[] {
  const charge = getOnlyValue<Charge>(charges);
  const task = getOnlyValue<ItemTask>(tasks);
  return [otherValues, charge?.state, charge?.amountMinor, charge?.currency, task?.title, Boolean(task?.completedAt)];
}

/** The app derives these values, so no user's input is lost with them. */
function isDerivedValue(values: ContentPatch): boolean {
  return (
    DERIVED_FIELD_NAMES.some((name) => name in values) || getOnlyValue<Charge>(values.charges)?.source === 'assumed'
  );
}

/** A price step applies only to its own currency and cycle, so it is lost when the other side changes either. */
function findLostPriceStep(stepSide: ItemSnapshot, paths: string[], basisSide: ItemSnapshot): ContentPatch | null {
  const stepPaths = paths.filter((path) => {
    const step = getOnlyValue(readPath(stepSide, path).priceChanges);
    return step !== null && hasSameBasis(step, stepSide) && !hasSameBasis(step, basisSide);
  });
  if (stepPaths.length === 0) return null;
  return combinePatches(readGroup(stepSide, PRICE_PATH), ...stepPaths.map((path) => readPath(stepSide, path)));
}

/** Returns a notice for each value that `changes`, made on `base`, and the pulled `remote` item both replace. */
export function listConflictNotices(
  base: ItemSnapshot,
  changes: ItemChange[],
  remote: VersionedSnapshot,
): SyncNotice[] {
  const changesByPath = new Map<string, ItemChange>();
  const echoedPaths = new Set<string>();
  for (const change of changes) {
    for (const path of listChangedPaths(change.changedFields)) {
      changesByPath.set(path, change);
      // After a lost push response, the pull returns this phone's own write.
      if (isEqual(readGroup(applyChanges(base, [change]), path), readGroup(remote.snapshot, path))) {
        echoedPaths.add(path);
      }
    }
  }
  const local = applyChanges(base, changes);
  const localPaths = listChangedPaths(diffContentFields(base, local));
  const remotePaths = listChangedPaths(diffContentFields(base, remote.snapshot)).filter(
    (path) => !echoedPaths.has(path),
  );

  const conflicts = localPaths.flatMap((path): Conflict[] => {
    const change = changesByPath.get(path);
    if (!change) return [];
    // A remote write that was undone leaves the value of `base`, but its timestamp still wins.
    const isLocalLost = Date.parse(change.updatedAt) < getWriteTime(remote.timestamps, path);
    if (!isLocalLost && !remotePaths.includes(path)) return [];
    const values = [readGroup(local, path), readGroup(remote.snapshot, path)] as const;
    if (values.some(isDerivedValue) || isEqual(getComparableValue(values[0]), getComparableValue(values[1]))) return [];
    return [{ path, isLocalLost, lostValues: isLocalLost ? values[0] : values[1] }];
  });

  const isLocalBasisChanged = localPaths.includes(PRICE_PATH);
  if (isLocalBasisChanged !== remotePaths.includes(PRICE_PATH)) {
    const lostValues = isLocalBasisChanged
      ? findLostPriceStep(remote.snapshot, remotePaths, local)
      : findLostPriceStep(local, localPaths, remote.snapshot);
    if (lostValues) conflicts.push({ path: PRICE_PATH, isLocalLost: !isLocalBasisChanged, lostValues });
  }

  const item = { itemId: base.id, itemName: base.name };
  const notices = conflicts.map(({ path, isLocalLost, lostValues }) =>
    buildNotice({
      ...item,
      id: `${base.id}/${path}`,
      kind: isLocalLost ? 'ownValueLost' : 'otherValueLost',
      lostValues,
    }),
  );
  const editedPaths = local.deleted ? remotePaths : localPaths;
  // The server undoes a member's deletion when it receives the switch to private.
  const isDeletionUndone = remote.snapshot.visibility === 'family' && local.visibility === 'private' && !local.deleted;
  if (!base.deleted && !isDeletionUndone && local.deleted !== remote.snapshot.deleted && editedPaths.length > 0) {
    const lostValues = { deleted: false };
    notices.push(buildNotice({ ...item, id: `${base.id}/deleted`, kind: 'deletionConflict', lostValues }));
  }
  return notices;
}
