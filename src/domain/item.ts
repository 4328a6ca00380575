/** A calendar date as `YYYY-MM-DD`. Such strings sort in chronological order. */
export type IsoDate = string;
/** An instant as an ISO 8601 string. */
export type IsoTimestamp = string;

export const ITEM_KINDS = ['payment', 'vehicle', 'document'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const CATEGORIES_BY_KIND = {
  payment: [
    'streaming',
    'music',
    'news',
    'gaming',
    'software',
    'phone',
    'internet',
    'utilities',
    'rent',
    'insurance',
    'loan',
    'gym',
    'health',
    'education',
    'transport',
    'taxes',
    'membership',
    'donation',
    'other',
  ],
  vehicle: [
    'vehicle_inspection',
    'vehicle_insurance',
    'vignette',
    'leasing',
    'vehicle_service',
    'vehicle_tax',
    'other',
  ],
  document: [
    'id_card',
    'driving_licence',
    'passport',
    'vehicle_registration',
    'health_card',
    'vaccination_card',
    'visa',
    'certificate',
    'payment_card',
    'warranty',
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

/** A recorded payment. Its key in `charges` is the due date, or an id for an extra charge or a refund. */
export interface Charge {
  state: 'paid' | 'skipped' | 'refunded';
  amountMinor: number | null;
  currency: string | null;
  paidDate: IsoDate | null;
  recordedBy: string | null;
  source: 'user' | 'statement' | 'assumed';
  /** The number that a document had before the renewal that this entry records. */
  documentNumber: string | null;
}

/** A price from the date of its key. It applies only while its currency and cycle are the item's. */
export interface PriceChange {
  amountMinor: number;
  currency: string;
  cycle: Cycle | null;
  cycleInterval: number;
}

export interface ItemTask {
  title: string;
  kind: 'custom' | 'new_card' | 'moving' | 'cancellation_confirmation';
  createdDate: IsoDate;
  completedBy: string | null;
  completedAt: IsoTimestamp | null;
}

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
  /** The schedule's anchor, or null for a document that never expires. `getNextDueDate` derives the date to show. */
  nextDate: IsoDate | null;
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
  billingMonths: number[];
  dateEstimated: boolean;
  amountVaries: boolean;
  cancellationDate: IsoDate | null;
  reimbursementMinor: number | null;
  serviceId: string | null;
  mark: string | null;
  providerName: string | null;
  contractNumber: string | null;
  providerPhone: string | null;
  providerEmail: string | null;
  providerWebsite: string | null;
  providerAddress: string | null;
  paymentMethod: string | null;
  responsibleUserId: string | null;
  statementDescriptors: string[];
  warrantyMonths: number | null;
  charges: Record<string, Charge>;
  priceChanges: Record<IsoDate, PriceChange>;
  pauses: Record<IsoDate, IsoDate>;
  tasks: Record<string, ItemTask>;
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
  billingMonths: [],
  dateEstimated: false,
  amountVaries: false,
  cancellationDate: null,
  reimbursementMinor: null,
  serviceId: null,
  mark: null,
  providerName: null,
  contractNumber: null,
  providerPhone: null,
  providerEmail: null,
  providerWebsite: null,
  providerAddress: null,
  paymentMethod: null,
  responsibleUserId: null,
  statementDescriptors: [],
  warrantyMonths: null,
  charges: {},
  priceChanges: {},
  pauses: {},
  tasks: {},
};

/** Returns the first kind that lists `category`; `other` gives `payment`. */
export function getCategoryKind(category: Category): ItemKind {
  return ITEM_KINDS.find((kind) => CATEGORIES_BY_KIND[kind].some((entry) => entry === category)) ?? 'payment';
}
