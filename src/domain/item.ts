// The fields, their defaults and their limits are declared in the server's `ItemContent`, and generated from there.
import type { z } from 'zod/v3';

import { CATEGORIES_BY_KIND, CONTENT_DEFAULTS, CONTENT_LIMITS, type ItemContent } from '@/api/generated/constants.gen';
import {
  type zAttachmentResponse,
  zBillingCycle,
  type zCharge,
  type zItemCategory,
  zItemKind,
  zNoticePeriodUnit,
  type zPriceChange,
  type zTask,
  type zVisibility,
} from '@/api/generated/zod.gen';

export { CATEGORIES_BY_KIND };

/** A calendar date as `YYYY-MM-DD`. Such strings sort in chronological order. */
export type IsoDate = string;
/** An instant as an ISO 8601 string. */
export type IsoTimestamp = string;

export const ITEM_KINDS = zItemKind.options;
export type ItemKind = z.output<typeof zItemKind>;

export type Category = z.output<typeof zItemCategory>;

/** Every category once, with `other` last. */
export const CATEGORIES: readonly Category[] = [
  ...ITEM_KINDS.flatMap((kind) => CATEGORIES_BY_KIND[kind].filter((category) => category !== 'other')),
  'other',
];

export const CYCLES = zBillingCycle.options;
export type Cycle = z.output<typeof zBillingCycle>;

export const NOTICE_PERIOD_UNITS = zNoticePeriodUnit.options;
export type NoticePeriodUnit = z.output<typeof zNoticePeriodUnit>;

export type Visibility = z.output<typeof zVisibility>;

export const ITEM_STATUSES = ['active', 'expiring', 'overdue', 'cancelled'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** A recorded payment. Its key in `charges` is the due date, or an id for an extra charge or a refund. */
export type Charge = z.output<typeof zCharge>;

/** A price from the date of its key. It applies only while its currency and cycle are the item's. */
export type PriceChange = z.output<typeof zPriceChange>;

export type ItemTask = z.output<typeof zTask>;

/** The fields that a phone writes. `nextDate` is the schedule's anchor; `schedule.ts` derives the date to show. */
export interface ItemFields extends ItemContent {
  visibility: Visibility;
  /** The group that a family item is shared with; null for a private item. */
  groupId: string | null;
}

/** A PDF that the server has stored. `pageCount` is null when a password hides the page tree. */
export type StoredAttachment = z.output<typeof zAttachmentResponse>;

export interface Item extends ItemFields {
  id: string;
  ownerId: string;
  visibilityChangeId: string | null;
  updatedAt: IsoTimestamp;
  deletedAt: IsoTimestamp | null;
  attachments: StoredAttachment[];
  /** `rejected` marks a new item that the server refused; its next save sends it whole. */
  syncState: 'synced' | 'pending' | 'rejected';
}

type Limits = typeof CONTENT_LIMITS;

/** The fields that hold free text or null. */
export type OptionalTextFieldName = Exclude<
  { [Name in keyof Limits]: Limits[Name] extends { maxLength: number } ? Name : never }[keyof Limits],
  'name' | 'notes'
>;

export const OPTIONAL_TEXT_FIELD_NAMES = Object.entries(CONTENT_LIMITS)
  .filter(([name, limits]) => 'maxLength' in limits && name !== 'name' && name !== 'notes')
  .map(([name]) => name as OptionalTextFieldName);

export const PROVIDER_FIELD_NAMES = [
  'providerName',
  'contractNumber',
  'providerPhone',
  'providerEmail',
  'providerWebsite',
  'providerAddress',
] as const satisfies OptionalTextFieldName[];

export const DEFAULT_REMINDER_DAYS = CONTENT_DEFAULTS.reminderDays;

/** The value of each optional field in a new item. */
export const DEFAULT_ITEM_FIELDS: Omit<ItemFields, 'kind' | 'category' | 'name' | 'nextDate'> = {
  ...CONTENT_DEFAULTS,
  visibility: 'private',
  groupId: null,
};

/** Returns the first kind that lists `category`; `other` gives `payment`. */
export function getCategoryKind(category: Category): ItemKind {
  return ITEM_KINDS.find((kind) => CATEGORIES_BY_KIND[kind].some((entry) => entry === category)) ?? 'payment';
}
