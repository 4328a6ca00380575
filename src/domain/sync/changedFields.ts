import type { ItemFields } from '../item';
import type { ChangedFields, ContentFields, ItemSnapshot } from './types';

type FieldName = keyof ContentFields;

/** The fields of a group only make sense together, so a change carries all of them or none. */
const FIELD_GROUPS = [
  ['kind', 'category'],
  ['name'],
  ['amountMinor', 'currency', 'cycle', 'cycleInterval'],
  ['nextDate', 'billingDay'],
  ['startDate'],
  ['autoRenew'],
  ['reminderDays'],
  ['extraReminderDays'],
  ['noticePeriodCount', 'noticePeriodUnit'],
  ['termEndDate'],
  ['trialEndDate'],
  ['lastPaymentDate'],
  ['cancelled'],
  ['deleted'],
  ['vehiclePlate'],
  ['documentNumber'],
  ['holderName'],
  ['notes'],
  ['billingMonths'],
  ['dateEstimated'],
  ['amountVaries'],
  ['cancellationDate'],
  ['reimbursementMinor'],
  ['serviceId'],
  ['mark'],
  ['providerName'],
  ['contractNumber'],
  ['providerPhone'],
  ['providerEmail'],
  ['providerWebsite'],
  ['providerAddress'],
  ['paymentMethod'],
  ['responsibleUserId'],
  ['statementDescriptors'],
  ['warrantyMonths'],
  ['charges'],
  ['priceChanges'],
  ['pauses'],
  ['tasks'],
] as const satisfies FieldName[][];

const FIELD_NAMES = FIELD_GROUPS.flat();

export const MAKE_PRIVATE: ChangedFields = { visibility: 'private' };

/** The return type stops compiling if `FIELD_GROUPS` misses a field. */
export function pickContentFields(fields: ContentFields): ContentFields {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, fields[name]])) as Pick<
    ContentFields,
    (typeof FIELD_NAMES)[number]
  >;
}

/** Returns the groups in which `after` differs from `before`, or null if there is none. */
export function diffContentFields(before: ContentFields, after: ContentFields): Partial<ContentFields> | null {
  const isChanged = (name: FieldName): boolean => JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  const changedNames = FIELD_GROUPS.filter((group) => group.some(isChanged)).flat();
  return changedNames.length === 0 ? null : Object.fromEntries(changedNames.map((name) => [name, after[name]]));
}

/** Returns `fields` with `changes`; a change of `undefined` keeps the value. */
export function mergeFields<T extends ItemFields>(fields: T, changes: Partial<ItemFields>): T {
  return { ...fields, ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)) };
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
