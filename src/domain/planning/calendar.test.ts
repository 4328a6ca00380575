import type { Item } from '../item';
import { buildCharge } from '../chargePatches';
import { buildDocument, buildItem } from '../testing/buildItem';
import { buildCalendarMonth, type CalendarEntry, listMonthWeeks } from './calendar';

const TODAY = '2027-02-10';

function listEntries(items: Item[], month = '2027-02'): CalendarEntry[] {
  return [...buildCalendarMonth(items, TODAY, month, 'EUR').entriesByDate.values()].flat();
}

describe('buildCalendarMonth', () => {
  test('lists every repeat in the month', () => {
    const entries = listEntries([buildItem({ cycle: 'weekly' })], '2027-04');

    expect(entries.map(({ date }) => date)).toEqual(['2027-04-05', '2027-04-12', '2027-04-19', '2027-04-26']);
  });

  test('lists an expiry without a price', () => {
    expect(listEntries([buildDocument()])).toMatchObject([{ date: '2027-02-15', reason: 'due', price: null }]);
  });

  test('lists a cancellation deadline', () => {
    const item = buildItem({
      nextDate: '2027-03-01',
      noticePeriodCount: 3,
      noticePeriodUnit: 'month',
      termEndDate: '2027-05-31',
    });

    expect(listEntries([item])).toMatchObject([{ date: '2027-02-28', reason: 'cancellationDeadline', price: null }]);
  });

  test('lists the end of a trial, and no charge inside it', () => {
    expect(listEntries([buildItem({ trialEndDate: '2027-02-20' })])).toMatchObject([
      { date: '2027-02-20', reason: 'trialEnd' },
    ]);
  });

  test('marks a past manual payment as overdue', () => {
    expect(listEntries([buildItem({ nextDate: '2027-02-05' })])).toMatchObject([{ state: 'overdue' }]);
  });

  test('marks a past automatic charge as settled', () => {
    expect(listEntries([buildItem({ nextDate: '2027-02-05', autoRenew: true })])).toMatchObject([{ state: 'settled' }]);
  });

  test('keeps a payment that was marked renewed, as settled', () => {
    const item = buildItem({ nextDate: '2027-03-15', changeHistory: [buildDateChange('2027-02-15', '2027-03-15')] });

    expect(listEntries([item])).toMatchObject([{ date: '2027-02-15', state: 'settled' }]);
  });

  test('lists a payment once after its renewal was undone', () => {
    const changeHistory = [buildDateChange('2027-02-15', '2027-03-15'), buildDateChange('2027-03-15', '2027-02-15')];

    expect(listEntries([buildItem({ changeHistory })])).toMatchObject([{ date: '2027-02-15', state: 'upcoming' }]);
  });

  test('shows a past charge at the price of its time', () => {
    const item = buildItem({ nextDate: '2026-11-15', autoRenew: true, changeHistory: [buildPriceChange(800, 1000)] });

    expect(listEntries([item], '2026-12')[0]?.price).toEqual({ amountMinor: 800, currency: 'EUR' });
  });

  test('puts what needs action first within a day', () => {
    const items = [buildItem({ name: 'Automatic', autoRenew: true }), buildDocument()];

    expect(listEntries(items).map(({ item }) => item.name)).toEqual(['Passport', 'Automatic']);
  });

  test('totals each currency, with what is still outstanding', () => {
    const items = [buildItem({ currency: 'CZK' }), buildItem(), buildItem({ nextDate: '2027-02-05', autoRenew: true })];

    expect(buildCalendarMonth(items, TODAY, '2027-02', 'EUR').totals).toEqual([
      { currency: 'EUR', totalMinor: 2000, outstandingMinor: 1000 },
      { currency: 'CZK', totalMinor: 1000, outstandingMinor: 1000 },
    ]);
  });
});

describe('listMonthWeeks', () => {
  test.each([
    [1, '2026-12-28', 5],
    [0, '2026-12-27', 6],
  ])('with first weekday %i starts January 2027 on %s and has %i rows', (firstWeekday, firstDate, rowCount) => {
    const weeks = listMonthWeeks('2027-01', firstWeekday);

    expect([weeks[0]?.[0], weeks.length]).toEqual([firstDate, rowCount]);
  });
});
