import isEqual from 'fast-deep-equal';

import { CONTENT_FIELD_NAMES } from '@/api/generated/constants.gen';

import type { ItemFields } from '../item';
import { isMapFieldName } from '../itemPatch';
import type { ChangedFields, ContentFields, ContentPatch, ItemSnapshot } from './types';

export type FieldName = keyof ContentFields;

/** The fields of a group are only valid together, so a change carries all of them or none. */
const LINKED_FIELD_GROUPS: FieldName[][] = [
  ['kind', 'category'],
  ['amountMinor', 'currency', 'cycle', 'cycleInterval'],
  ['nextDate', 'billingDay', 'dateEstimated'],
  ['noticePeriodCount', 'noticePeriodUnit'],
  ['cancelled', 'cancellationDate'],
];

export const MAKE_PRIVATE: ChangedFields = { visibility: 'private' };

/** Returns the names of the fields that a change of `name` carries, `name` included. */
export function getFieldGroup(name: FieldName): FieldName[] {
  return LINKED_FIELD_GROUPS.find((group) => group.includes(name)) ?? [name];
}

export function pickContentFields(fields: ContentFields): ContentFields {
  return Object.fromEntries(CONTENT_FIELD_NAMES.map((name) => [name, fields[name]])) as unknown as ContentFields;
}

/** Returns the keys whose value differs, with null for a key that `after` lacks. */
function diffMaps(before: Record<string, unknown>, after: Record<string, unknown>): Record<string, unknown> {
  const changedKeys = Object.keys({ ...before, ...after }).filter((key) => !isEqual(before[key], after[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, after[key] ?? null]));
}

/** Returns the field groups and map keys in which `after` differs from `before`, or null if there is none. */
export function diffContentFields(before: ContentFields, after: ContentFields): ContentPatch | null {
  const changedNames = CONTENT_FIELD_NAMES.filter((name) => !isEqual(before[name], after[name])).flatMap(getFieldGroup);
  if (changedNames.length === 0) return null;
  return Object.fromEntries(
    changedNames.map((name) => [name, isMapFieldName(name) ? diffMaps(before[name], after[name]) : after[name]]),
  );
}

/** Lists the content values that `patch` writes. A path is `field`, or `field.key` in a map. */
export function listPatchPaths(patch: ContentPatch | null): string[] {
  return CONTENT_FIELD_NAMES.filter((name) => patch?.[name] !== undefined).flatMap((name) =>
    isMapFieldName(name) ? Object.keys(patch?.[name] ?? {}).map((key) => `${name}.${key}`) : name,
  );
}

/** Returns the patch that writes the value which `fields` has at `path`. */
export function readPath(fields: ContentFields, path: string): ContentPatch {
  const [name, key = ''] = path.split('.') as [FieldName, string?];
  return { [name]: isMapFieldName(name) ? { [key]: fields[name][key] ?? null } : fields[name] };
}

function buildShare(groupId: string | null, previousVisibilityChangeId: string | null): ChangedFields {
  if (groupId === null) throw new Error('groupId must be set when visibility is family, got null');
  return { visibility: 'family', groupId, previousVisibilityChangeId };
}

/** Returns the changes that create an item, in order. The server creates it as private. */
export function listCreationChanges(fields: ItemFields): ChangedFields[] {
  const content = pickContentFields(fields);
  return fields.visibility === 'family' ? [content, buildShare(fields.groupId, null)] : [content];
}

/** Returns the changes that turn `item` into `edited`, ordered so that the family sees nothing meant to be private. */
export function listEditChanges(item: ItemSnapshot, edited: ItemFields): ChangedFields[] {
  const content = diffContentFields(item, edited);
  const contentChanges = content ? [content] : [];
  if (edited.visibility === item.visibility) return contentChanges;
  return edited.visibility === 'private'
    ? [MAKE_PRIVATE, ...contentChanges]
    : [...contentChanges, buildShare(edited.groupId, item.visibilityChangeId)];
}
