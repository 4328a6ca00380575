import { getPrice } from '../prices';
import { migrateReleasedItem, type ReleasedHistoryEntry, type ReleasedItem } from './migrateReleasedItem';

function buildReleasedItem(overrides: Partial<ReleasedItem>): ReleasedItem {
  return {
    kind: 'payment',
    category: 'gym',
    name: 'Gym',
    amountMinor: 1000,
    currency: 'EUR',
    cycle: 'monthly',
    nextDate: '2027-01-15',
    updatedAt: '2026-12-20T10:00:00Z',
    changeHistory: [],
    ...overrides,
  };
}

function buildPriceEntry(date: string, previousAmountMinor: number, previousCurrency = 'EUR'): ReleasedHistoryEntry {
  const previousPrice = { previousAmountMinor, previousCurrency, previousCycle: 'monthly' } as const;
  return { field: 'price', changedAt: `${date}T10:00:00Z`, ...previousPrice, amountMinor: 1000, currency: 'EUR' };
}

function buildDateEntry(previousNextDate: string, nextDate: string): ReleasedHistoryEntry {
  return { field: 'date', changedAt: '2026-12-20T10:00:00Z', userId: 'user-1', previousNextDate, nextDate };
}

const listChargeKeys = (overrides: Partial<ReleasedItem>): string[] =>
  Object.keys(migrateReleasedItem(buildReleasedItem(overrides)).charges);

test('a price entry becomes a step from its day', () => {
  const item = migrateReleasedItem(buildReleasedItem({ changeHistory: [buildPriceEntry('2026-12-01', 800)] }));

  expect([getPrice(item, '2026-11-30')?.amountMinor, getPrice(item, '2026-12-01')?.amountMinor]).toEqual([800, 1000]);
});

test('a price in a former currency stays as history only', () => {
  const changeHistory = [buildPriceEntry('2026-12-01', 25_000, 'CZK')];

  expect(migrateReleasedItem(buildReleasedItem({ changeHistory }))).toMatchObject({
    amountMinor: 1000,
    priceChanges: { '2026-11-30': { amountMinor: 25_000, currency: 'CZK' } },
  });
});

test('a renewal becomes paid charges at the price of their dates', () => {
  const changeHistory = [buildPriceEntry('2026-12-01', 800), buildDateEntry('2026-11-15', '2027-01-15')];

  expect(migrateReleasedItem(buildReleasedItem({ changeHistory })).charges).toMatchObject({
    '2026-11-15': { state: 'paid', amountMinor: 800, paidDate: '2026-12-20', recordedBy: 'user-1', source: 'user' },
    '2026-12-15': { amountMinor: 1000 },
  });
});

test('a yearly renewal stays one charge after a change to monthly', () => {
  const changeHistory = [
    buildDateEntry('2026-01-15', '2027-01-15'),
    { ...buildPriceEntry('2026-12-20', 12_000), previousCycle: 'yearly' } as const,
  ];

  expect(listChargeKeys({ changeHistory })).toEqual(['2026-01-15']);
});

test("an automatic item's renewal is assumed", () => {
  const item = buildReleasedItem({ autoRenew: true, changeHistory: [buildDateEntry('2026-12-15', '2027-01-15')] });

  expect(migrateReleasedItem(item).charges['2026-12-15']).toMatchObject({ source: 'assumed', recordedBy: null });
});

test('a date that was moved off the schedule gives no charge', () => {
  expect(listChargeKeys({ changeHistory: [buildDateEntry('2026-12-10', '2027-01-15')] })).toEqual([]);
});

test('a renewal that was undone gives no charge', () => {
  const changeHistory = [buildDateEntry('2027-01-15', '2027-02-15'), buildDateEntry('2027-02-15', '2027-01-15')];

  expect(listChargeKeys({ changeHistory })).toEqual([]);
});

test('a cancelled automatic item keeps its earlier charges', () => {
  const changeHistory = [buildDateEntry('2026-11-15', '2027-01-15')];

  expect(listChargeKeys({ autoRenew: true, cancelled: true, changeHistory })).toEqual(['2026-11-15', '2026-12-15']);
});

test("a document's renewal is an entry under the old expiry date", () => {
  const changeHistory = [buildDateEntry('2017-01-15', '2027-01-15')];

  expect(listChargeKeys({ kind: 'document', category: 'passport', changeHistory })).toEqual(['2017-01-15']);
});

test('a cancelled item gets the day of its last edit', () => {
  expect(migrateReleasedItem(buildReleasedItem({ cancelled: true })).cancellationDate).toBe('2026-12-20');
});

test.each([
  ['day', 58, 'week'],
  ['week', 94, 'month'],
  ['month', 365, 'month'],
] as const)('a notice period of 400 × %s becomes %i × %s', (unit, noticePeriodCount, noticePeriodUnit) => {
  const item = buildReleasedItem({ noticePeriodCount: 400, noticePeriodUnit: unit });

  expect(migrateReleasedItem(item)).toMatchObject({ noticePeriodCount, noticePeriodUnit });
});
