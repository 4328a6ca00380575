import type { HistoryEntry, IsoDate } from '../item';
import { EMPTY_HISTORY_VALUES } from '../sync/applyChanges';

const EMPTY_ENTRY: Omit<HistoryEntry, 'field'> = {
  changeId: 'change',
  changedAt: '2027-01-05T10:00:00.000Z',
  userId: 'user',
  ...EMPTY_HISTORY_VALUES,
};

/** Builds a change of a monthly price in EUR, made on 2027-01-05. */
export function buildPriceChange(
  previousAmountMinor: number | null,
  amountMinor: number | null,
  overrides: Partial<HistoryEntry> = {},
): HistoryEntry {
  return {
    ...EMPTY_ENTRY,
    field: 'price',
    previousAmountMinor,
    amountMinor,
    previousCurrency: 'EUR',
    currency: 'EUR',
    previousCycle: 'monthly',
    cycle: 'monthly',
    previousCycleInterval: 1,
    cycleInterval: 1,
    ...overrides,
  };
}

export function buildDateChange(previousNextDate: IsoDate, nextDate: IsoDate): HistoryEntry {
  return { ...EMPTY_ENTRY, field: 'date', previousNextDate, nextDate };
}
