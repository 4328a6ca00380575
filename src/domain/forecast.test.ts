import { calculateForecasts, calculateLeftToPay } from './forecast';
import type { Item } from './item';
import { buildItem } from './testing/buildItem';

function listMonthlyAmounts(item: Item): number[] | undefined {
  return calculateForecasts([item], '2027-01-10', 'EUR')[0]?.months.map(({ amountMinor }) => amountMinor);
}

describe('calculateLeftToPay', () => {
  test('counts each weekly charge from today to the end of the month', () => {
    const item = buildItem({ cycle: 'weekly', nextDate: '2027-02-01', autoRenew: true });

    expect(calculateLeftToPay([item], '2027-02-15', 'EUR')).toBe(2000);
  });

  test('leaves out an automatic charge earlier in the month', () => {
    expect(calculateLeftToPay([buildItem({ autoRenew: true })], '2027-02-16', 'EUR')).toBe(0);
  });

  test('counts a manual payment that became overdue this month', () => {
    expect(calculateLeftToPay([buildItem()], '2027-02-16', 'EUR')).toBe(1000);
  });

  test('counts a one-time payment', () => {
    expect(calculateLeftToPay([buildItem({ cycle: 'one_time' })], '2027-02-01', 'EUR')).toBe(1000);
  });

  test('leaves out other currencies', () => {
    expect(calculateLeftToPay([buildItem({ currency: 'CZK' })], '2027-02-01', 'EUR')).toBe(0);
  });

  test('leaves out an unpaid item whose last payment has passed', () => {
    expect(calculateLeftToPay([buildItem({ lastPaymentDate: '2027-02-15' })], '2027-02-16', 'EUR')).toBe(0);
  });
});

describe('calculateForecasts', () => {
  test('puts a quarterly charge in its own months', () => {
    const item = buildItem({ cycle: 'quarterly', amountMinor: 9 });

    expect(listMonthlyAmounts(item)).toEqual([0, 9, 0, 0, 9, 0, 0, 9, 0, 0, 9, 0]);
  });

  test('charges nothing during a trial or after the last payment', () => {
    const item = buildItem({ amountMinor: 9, trialEndDate: '2027-03-31', lastPaymentDate: '2027-06-15' });

    expect(listMonthlyAmounts(item)).toEqual([0, 0, 0, 9, 9, 9, 0, 0, 0, 0, 0, 0]);
  });

  test('names the most expensive month', () => {
    const items = [buildItem(), buildItem({ cycle: 'yearly', nextDate: '2027-06-01', amountMinor: 50_000 })];

    expect(calculateForecasts(items, '2027-01-10', 'EUR')[0]?.highestMonth).toEqual({
      month: '2027-06',
      amountMinor: 51_000,
    });
  });

  test('gives each currency a forecast, the default one first', () => {
    const items = [buildItem({ currency: 'CZK' }), buildItem()];

    expect(calculateForecasts(items, '2027-01-10', 'EUR').map(({ currency }) => currency)).toEqual(['EUR', 'CZK']);
  });

  test('has no forecast for a currency without a charge in twelve months', () => {
    expect(calculateForecasts([buildItem({ nextDate: '2028-01-01' })], '2027-01-10', 'EUR')).toEqual([]);
  });
});
