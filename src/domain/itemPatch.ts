import isEqual from 'fast-deep-equal';

import type { Charge, ItemFields } from './item';

export const MAP_FIELD_NAMES = [
  'charges',
  'priceChanges',
  'earlierDueDates',
  'earlierReimbursements',
  'pauses',
  'tasks',
] as const;
export type MapFieldName = (typeof MAP_FIELD_NAMES)[number];

/** An edit. A map field lists only the keys that change, and null removes a key. */
export type ItemPatch = Partial<Omit<ItemFields, MapFieldName>> & {
  [Name in MapFieldName]?: Record<string, ItemFields[Name][string] | null>;
};

type UntypedMap = Record<string, unknown>;

export function isMapFieldName(name: string): name is MapFieldName {
  return (MAP_FIELD_NAMES as readonly string[]).includes(name);
}

function isAssumedCharge(name: MapFieldName, value: unknown): boolean {
  return name === 'charges' && (value as Charge | null)?.source === 'assumed';
}

function applyMapPatch(name: MapFieldName, map: UntypedMap, mapPatch: UntypedMap): UntypedMap {
  const result = { ...map };
  for (const [key, value] of Object.entries(mapPatch)) {
    if (value === null) delete result[key];
    else if (!(key in result && isAssumedCharge(name, value))) result[key] = value;
  }
  return result;
}

/** A value of `undefined` keeps the field, and an assumed charge never replaces an existing one. */
export function applyItemPatch<Fields extends ItemFields>(item: Fields, patch: ItemPatch): Fields {
  const entries = Object.entries(patch)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      isMapFieldName(name) ? applyMapPatch(name, item[name], value as UntypedMap) : value,
    ]);
  return { ...item, ...Object.fromEntries(entries) };
}

/** Returns one patch with the keys of all `patches`; a later value wins. */
export function combinePatches(...patches: ItemPatch[]): ItemPatch {
  const result: UntypedMap = {};
  for (const [name, value] of patches.flatMap((patch) => Object.entries(patch))) {
    result[name] = isMapFieldName(name) ? { ...(result[name] as UntypedMap), ...(value as UntypedMap) } : value;
  }
  return result;
}

function getUndoMapPatch(name: MapFieldName, before: ItemFields, patch: ItemPatch, current: ItemFields): UntypedMap {
  const entries = Object.entries(patch[name] ?? {})
    .filter(([key, value]) => isEqual(current[name][key] ?? null, value))
    .map(([key, value]) => {
      const previousValue = before[name][key] ?? null;
      // An assumed charge could not replace the entry that is being undone.
      const needsUserSource = value !== null && isAssumedCharge(name, previousValue);
      return [key, needsUserSource ? { ...(previousValue as Charge), source: 'user' } : previousValue];
    });
  return Object.fromEntries(entries);
}

/**
 * Returns the patch that takes back `patch`, which was applied to `before`. It leaves each map key that has changed
 * since, and is empty if one of the plain fields has, because those belong together.
 */
export function getUndoPatch(before: ItemFields, patch: ItemPatch, current: ItemFields): ItemPatch {
  const names = (Object.keys(patch) as (keyof ItemFields)[]).filter((name) => patch[name] !== undefined);
  if (names.some((name) => !isMapFieldName(name) && !isEqual(current[name], patch[name]))) return {};
  return Object.fromEntries(
    names.map((name) => [name, isMapFieldName(name) ? getUndoMapPatch(name, before, patch, current) : before[name]]),
  );
}
