// An item is pulled and stored without its default values, so a new field needs no migration of stored items.
import isEqual from 'fast-deep-equal';
import { z } from 'zod/v3';

import { API_VERSION, CONTENT_FIELD_NAMES } from '@/api/generated/constants.gen';
import { zCharge, zItemResponse, zPriceChange, zTask } from '@/api/generated/zod.gen';

import type { ItemSnapshot, VersionedSnapshot } from './types';

type JsonObject = Record<string, unknown>;

/** Changes with every release that can read more of an item than the previous one. */
export const ITEM_SCHEMA_KEY = [API_VERSION, ...CONTENT_FIELD_NAMES].join();

/** Replaces an unknown value of a required enum. In a map, the path omits the entry's key. */
const FALLBACK_VALUES: JsonObject = { kind: 'payment', category: 'other', 'charges.state': 'skipped' };

function getSchemaDefaults({ shape }: z.AnyZodObject): JsonObject {
  const entries = Object.entries<z.ZodTypeAny>(shape).filter(([, schema]) => schema instanceof z.ZodDefault);
  return Object.fromEntries(entries.map(([name, schema]) => [name, schema.parse(undefined)]));
}

const SNAPSHOT_DEFAULTS = getSchemaDefaults(zItemResponse.omit({ fieldTimestamps: true }));
const MAP_VALUE_DEFAULTS = Object.entries({
  charges: getSchemaDefaults(zCharge),
  priceChanges: getSchemaDefaults(zPriceChange),
  tasks: getSchemaDefaults(zTask),
});

function replaceUnreadableValue(item: JsonObject, { path }: z.ZodIssue): void {
  const parent = path.slice(0, -1).reduce((value, key) => value[key] as JsonObject, item);
  parent[path.at(-1)!] = FALLBACK_VALUES[path.filter((_, index) => index !== 1).join('.')];
}

/** Parses one item of a pull. A value that this release cannot read, such as a newer category, gets a default. */
export function parsePulledItem(item: JsonObject): VersionedSnapshot {
  const result = zItemResponse.safeParse(item);
  result.error?.issues.forEach((issue) => replaceUnreadableValue(item, issue));
  const { initialTimestamp, fieldTimestamps, ...snapshot } = result.data ?? zItemResponse.parse(item);
  return { snapshot, timestamps: { initial: initialTimestamp, byPath: fieldTimestamps } };
}

function omitEqualValues(values: JsonObject, base: JsonObject): JsonObject {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => !isEqual(value, base[name])));
}

/**
 * Returns the stored form: without default values, and with each map entry reduced to what differs from the entry
 * before it. Consecutive charges are nearly equal, and launch time depends on the stored size.
 */
export function compactSnapshot(snapshot: ItemSnapshot): JsonObject {
  const compact = omitEqualValues({ ...snapshot }, SNAPSHOT_DEFAULTS);
  for (const [name, defaults] of MAP_VALUE_DEFAULTS) {
    const entries = Object.entries((compact[name] ?? {}) as Record<string, JsonObject>);
    if (entries.length === 0) continue;
    compact[name] = Object.fromEntries(
      entries.map(([key, value], index) => [key, omitEqualValues(value, entries[index - 1]?.[1] ?? defaults)]),
    );
  }
  return compact;
}

/** The inverse of `compactSnapshot`. It reuses the maps of `compact`, and does not validate: it runs at launch. */
export function expandSnapshot(compact: JsonObject): ItemSnapshot {
  for (const [name, defaults] of MAP_VALUE_DEFAULTS) {
    const map = compact[name] as Record<string, JsonObject> | undefined;
    let previousValue = defaults;
    for (const key in map) previousValue = map[key] = { ...previousValue, ...map[key] };
  }
  return { ...SNAPSHOT_DEFAULTS, ...compact } as ItemSnapshot;
}
