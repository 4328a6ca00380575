/** A calendar date as `YYYY-MM-DD`. Such strings sort in chronological order. */
export type IsoDate = string;
/** An instant as an ISO 8601 string. */
export type IsoTimestamp = string;

export const ITEM_KINDS = ['payment', 'vehicle', 'document'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const CATEGORIES_BY_KIND = {
  payment: ['streaming', 'software', 'phone', 'internet', 'utilities', 'rent', 'insurance', 'loan', 'gym', 'other'],
  vehicle: ['vehicle_inspection', 'vehicle_insurance', 'vignette', 'leasing', 'other'],
  document: [
    'id_card',
    'driving_licence',
    'passport',
    'vehicle_registration',
    'health_card',
    'vaccination_card',
    'other',
  ],
} as const;
export type Category = (typeof CATEGORIES_BY_KIND)[ItemKind][number];

/** Every category once, with `other` last. */
export const CATEGORIES: readonly Category[] = [
  ...ITEM_KINDS.flatMap((kind) => CATEGORIES_BY_KIND[kind].filter((category) => category !== 'other')),
  'other',
];

export const CYCLES = ['daily', 'weekly', 'monthly', 'quarterly', 'yearly', 'one_time'] as const;
export type Cycle = (typeof CYCLES)[number];

export const NOTICE_PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type NoticePeriodUnit = (typeof NOTICE_PERIOD_UNITS)[number];

export type Visibility = 'private' | 'family';

export const ITEM_STATUSES = ['active', 'expiring', 'overdue', 'cancelled'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** The fields that a phone writes. */
export interface ItemFields {
  kind: ItemKind;
  category: Category;
  name: string;
  amountMinor: number | null;
  currency: string | null;
  cycle: Cycle | null;
  /** Multiplier of `cycle`: half-yearly is `monthly` × 6. */
  cycleInterval: number;
  /** The day of month that the user chose; null means the day of `nextDate`. */
  billingDay: number | null;
  startDate: IsoDate | null;
  /** The stored date. `getNextDueDate` derives the date to show. */
  nextDate: IsoDate;
  autoRenew: boolean;
  reminderDays: number;
  extraReminderDays: number[];
  noticePeriodCount: number | null;
  noticePeriodUnit: NoticePeriodUnit | null;
  termEndDate: IsoDate | null;
  /** The last day of a free trial. */
  trialEndDate: IsoDate | null;
  /** Nothing falls due after this date, and once it has passed the item counts as cancelled. */
  lastPaymentDate: IsoDate | null;
  cancelled: boolean;
  deleted: boolean;
  visibility: Visibility;
  /** The group that a family item is shared with; null for a private item. */
  groupId: string | null;
  vehiclePlate: string | null;
  documentNumber: string | null;
  holderName: string | null;
  notes: string;
}

/** A PDF that the server has stored. */
export interface StoredAttachment {
  key: string;
  name: string;
  /** Null for a password-protected PDF whose pages cannot be counted. */
  pageCount: number | null;
  sizeBytes: number;
  createdAt: IsoTimestamp;
}

export interface HistoryEntry {
  changeId: string;
  changedAt: IsoTimestamp;
  /** Null once the author's account is erased. */
  userId: string | null;
  field: 'price' | 'date';
  previousAmountMinor: number | null;
  amountMinor: number | null;
  previousCurrency: string | null;
  currency: string | null;
  previousCycle: Cycle | null;
  cycle: Cycle | null;
  previousCycleInterval: number | null;
  cycleInterval: number | null;
  previousNextDate: IsoDate | null;
  nextDate: IsoDate | null;
}

export interface Item extends ItemFields {
  id: string;
  ownerId: string;
  visibilityChangeId: string | null;
  updatedAt: IsoTimestamp;
  deletedAt: IsoTimestamp | null;
  attachments: StoredAttachment[];
  /** Oldest first, this phone's pending changes included. */
  changeHistory: HistoryEntry[];
  /** `rejected` marks a new item that the server refused; its next save sends it whole. */
  syncState: 'synced' | 'pending' | 'rejected';
}

export const DEFAULT_REMINDER_DAYS = 7;

/** The value of each optional field in a new item. */
export const DEFAULT_ITEM_FIELDS: Omit<ItemFields, 'kind' | 'category' | 'name' | 'nextDate'> = {
  amountMinor: null,
  currency: null,
  cycle: null,
  cycleInterval: 1,
  billingDay: null,
  startDate: null,
  autoRenew: false,
  reminderDays: DEFAULT_REMINDER_DAYS,
  extraReminderDays: [],
  noticePeriodCount: null,
  noticePeriodUnit: null,
  termEndDate: null,
  trialEndDate: null,
  lastPaymentDate: null,
  cancelled: false,
  deleted: false,
  visibility: 'private',
  groupId: null,
  vehiclePlate: null,
  documentNumber: null,
  holderName: null,
  notes: '',
};

/** Returns the first kind that lists `category`; `other` gives `payment`. */
export function getCategoryKind(category: Category): ItemKind {
  return ITEM_KINDS.find((kind) => CATEGORIES_BY_KIND[kind].some((entry) => entry === category)) ?? 'payment';
}
