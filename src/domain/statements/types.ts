import type { CatalogueService } from '@/domain/catalogue/catalogue';
import type { DateRange } from '@/domain/dates';
import type { Category, Cycle, IsoDate } from '@/domain/item';

export interface Transaction {
  date: IsoDate;
  /** Negative for money that left the account. */
  amountMinor: number;
  currency: string;
  /** The text that names the other party, as the file has it. */
  descriptor: string;
  /** The remaining free text, such as a reference or a memo, with a line per field. */
  details: string;
  /** The bank's code or name for the type of transaction. */
  typeText: string;
}

/** The transactions of one file. */
export interface Statement {
  /** Equal for files of one account: the account number, or the header of a table. */
  accountKey: string;
  transactions: Transaction[];
}

/** What a transaction's words say about it. */
export type Trait =
  'mandate' | 'sepaDebit' | 'card' | 'cash' | 'incidental' | 'savings' | 'retail' | 'processor' | 'contract' | 'annual';

export interface Payee {
  /** The significant words of the descriptor, normalized. Items store it in `statementDescriptors`. */
  key: string;
  /** Shared by the spellings of one payee: the catalogue id, or the first word of `key`. */
  groupKey: string;
  name: string;
  service: CatalogueService | null;
  category: Category | null;
  traits: ReadonlySet<Trait>;
}

export interface Account {
  key: string;
  /** From the first to the last transaction in the account's files. */
  period: DateRange;
}

/** Money that left an account and did not come back. */
export interface Debit {
  date: IsoDate;
  /** Days since 1970-01-01. */
  day: number;
  /** Positive. */
  amountMinor: number;
  currency: string;
  descriptor: string;
  payee: Payee;
  account: Account;
}

export interface Cadence {
  cycle: Exclude<Cycle, 'daily' | 'one_time'>;
  cycleInterval: number;
  /** Zero for a cadence in weeks. */
  monthCount: number;
  meanDays: number;
  /** How far the gap between two charges may differ from a multiple of `meanDays`. */
  toleranceDays: number;
  /** The most cycles that one gap may span. */
  maxCyclesPerGap: number;
  minChargeCount: number;
}

/** Debits of one payee that follow a cadence, oldest first. */
export interface Chain {
  cadence: Cadence;
  debits: Debit[];
  /** Whether the payee has few debits outside its chains. */
  isIsolated: boolean;
}

export type SeriesStatus = 'confident' | 'doubtful' | 'ended';

export interface Series extends Chain {
  status: SeriesStatus;
}
