import type { Category, Cycle, IsoDate, ItemFields } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';
import type { Money } from '@/domain/money';

import type { NoticePeriod } from './reading/types';

/** A checked PDF in the temporary directory that belongs to no item yet. Serializable, for route parameters. */
export interface StagedPdf {
  path: `cache/${string}`;
  /** The display name, without an extension. */
  name: string;
  /** Null when a password hides the page tree. */
  pageCount: number | null;
  sizeBytes: number;
}

export interface ScanResult {
  /** Null for a payment card, whose picture is not stored. */
  pdf: StagedPdf | null;
  /** The recognized values that the user confirmed. */
  fields: Partial<ItemFields>;
}

export type ProposalName =
  | 'category'
  | 'provider'
  | 'expiryDate'
  | 'termEndDate'
  | 'dueDate'
  | 'amount'
  | 'priceChange'
  | 'payment'
  | 'documentNumber'
  | 'holderName'
  | 'contractNumber'
  | 'noticePeriod';

export type ProposalValue =
  | { type: 'text'; text: string }
  | { type: 'date'; date: IsoDate }
  | { type: 'category'; category: Category }
  | { type: 'money'; money: Money; cycle?: Cycle }
  | ({ type: 'noticePeriod' } & NoticePeriod);

/** A value read from a paper. Proposals with the same name are alternatives, of which the user chooses one. */
export interface Proposal {
  name: ProposalName;
  value: ProposalValue;
  /** The item's present value; null when it has none. */
  replacedValue: ProposalValue | null;
  /** The charge that a payment settles, or the day from which a price applies. */
  date?: IsoDate;
  patch: ItemPatch;
}
