import type { CatalogueService } from '@/domain/catalogue/catalogue';
import type { DateOrder } from '@/domain/dateText/dateText';
import type { Category, Cycle, IsoDate, ItemKind, NoticePeriodUnit } from '@/domain/item';
import type { Money } from '@/domain/money';

/** The user's conventions, which decide only what a page leaves open. */
export interface ReadingContext {
  today: IsoDate;
  dateOrder: DateOrder;
  defaultCurrency: string;
}

export interface IdentityFields {
  category?: Category;
  expiryDate?: IsoDate;
  documentNumber?: string;
  holderName?: string;
}

export interface NoticePeriod {
  count: number;
  unit: NoticePeriodUnit;
}

/** What a paper says. A list of dates holds the possible readings, the likeliest first. */
export interface DocumentReading extends Omit<IdentityFields, 'expiryDate'> {
  kind?: ItemKind;
  /** The expiry of a document, or the end of a contract's term. */
  expiryDates: IsoDate[];
  dueDates: IsoDate[];
  issueDates: IsoDate[];
  service?: CatalogueService;
  amount?: Money;
  /** Present when the paper states `amount` as a recurring price. */
  cycle?: Cycle;
  contractNumber?: string;
  noticePeriod?: NoticePeriod;
}
