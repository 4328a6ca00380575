import { buildDateChange, buildPriceChange } from '../testing/buildHistoryEntry';
import { buildDocument, buildItem } from '../testing/buildItem';
import { getPriceTrend, listHistoryEvents } from './history';

describe('listHistoryEvents', () => {
  test('lists the newest event first', () => {
    const item = buildItem({
      changeHistory: [buildDateChange('2027-01-15', '2027-02-15'), buildPriceChange(900, 1000)],
    });

    expect(listHistoryEvents(item).map(({ type }) => type)).toEqual(['price', 'renewal']);
  });

  test.each([
    ['off the schedule', '2027-02-12'],
    ['backwards', '2027-03-15'],
  ])('treats a move %s as a date change', (_, previousDate) => {
    const item = buildItem({ changeHistory: [buildDateChange(previousDate, '2027-02-15')] });

    expect(listHistoryEvents(item)[0]?.type).toBe('dateChange');
  });

  test('treats any later expiry date of a document as a renewal', () => {
    const item = buildDocument({ changeHistory: [buildDateChange('2017-03-02', '2027-02-15')] });

    expect(listHistoryEvents(item)[0]?.type).toBe('renewal');
  });

  test('still recognizes the renewals of a cancelled item', () => {
    const item = buildItem({ cancelled: true, changeHistory: [buildDateChange('2027-01-15', '2027-02-15')] });

    expect(listHistoryEvents(item)[0]?.type).toBe('renewal');
  });

  test('leaves out a change of cycle on an item without an amount', () => {
    const item = buildItem({ changeHistory: [buildPriceChange(null, null, { previousCycle: 'yearly' })] });

    expect(listHistoryEvents(item)).toEqual([]);
  });
});

describe('getPriceTrend', () => {
  test('compares the current price with the oldest one', () => {
    const changeHistory = [
      buildPriceChange(800, 900, { changedAt: '2025-01-20T10:00:00.000Z' }),
      buildPriceChange(900, 1000),
    ];

    expect(getPriceTrend(buildItem({ changeHistory }))).toEqual({
      differenceMinor: 200,
      currency: 'EUR',
      ratio: 0.25,
      period: 'charge',
      since: '2025-01-20T10:00:00.000Z',
    });
  });

  test('compares yearly costs when the cycle changed', () => {
    const item = buildItem({
      cycle: 'yearly',
      amountMinor: 10_000,
      changeHistory: [buildPriceChange(1000, 10_000, { cycle: 'yearly' })],
    });

    expect(getPriceTrend(item)).toMatchObject({ differenceMinor: -2000, period: 'year' });
  });

  test('never compares two currencies', () => {
    const item = buildItem({ changeHistory: [buildPriceChange(25_000, 1000, { previousCurrency: 'CZK' })] });

    expect(getPriceTrend(item)).toBeNull();
  });

  test('has no ratio for a price that was zero', () => {
    expect(getPriceTrend(buildItem({ changeHistory: [buildPriceChange(0, 1000)] }))?.ratio).toBeNull();
  });

  test('is null when the price is back where it started', () => {
    const item = buildItem({ changeHistory: [buildPriceChange(1000, 1200), buildPriceChange(1200, 1000)] });

    expect(getPriceTrend(item)).toBeNull();
  });
});
