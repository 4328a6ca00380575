import type { IsoDate, Item, ItemFields } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';

import type { Debit, Series, SeriesStatus } from '../types';

export interface ItemMatch {
  item: Item;
  /** Oldest first; empty for an item that the statement does not mention. */
  debits: Debit[];
  /** Null when the statement is too short to show a cadence. */
  series: Series | null;
}

interface BaseFinding {
  /** Unique within one result. */
  id: string;
  /** Equal for the same finding in a later statement. */
  dismissalKey: string;
  /** The evidence, oldest first. */
  debits: Debit[];
  isPreselected: boolean;
}

export interface NewFinding extends BaseFinding {
  type: 'new';
  status: SeriesStatus | 'dismissed';
  fields: ItemFields;
}

export type ItemDifference =
  | { type: 'confirmed'; chargeCount: number }
  | { type: 'priceChanged'; previousAmountMinor: number | null; amountMinor: number; currency: string }
  | { type: 'scheduleChanged'; schedule: Pick<ItemFields, 'cycle' | 'cycleInterval'> & { nextDate: IsoDate } }
  | { type: 'stopped'; lastPaidDate: IsoDate }
  /** `chargesPatch` records the charges and leaves the item cancelled. */
  | { type: 'stillCharged'; endDate: IsoDate; chargesPatch: ItemPatch }
  /** `chargesPatch` records the charges and leaves the item paused. */
  | { type: 'chargedInPause'; pauseStartDate: IsoDate; chargesPatch: ItemPatch };

export type ItemFinding = BaseFinding & ItemDifference & { item: Item; patch: ItemPatch };

export type Finding = NewFinding | ItemFinding;

/** What the phone keeps of earlier statements. It is not synced, because it describes payees that are no items. */
export interface StatementMemory {
  /** Of new payments. An item holds its own in `dismissedFindings`. */
  dismissalKeys: string[];
  /** Which account paid which imported payee, so that another account's statement reports nothing as stopped. */
  accountPayeeKeys: string[];
}

export interface ReconciliationContext {
  today: IsoDate;
  userId: string | null;
  memory: StatementMemory;
  /** Items that the user said are not the payment that was matched to them. */
  separateItemIds: ReadonlySet<string>;
}
