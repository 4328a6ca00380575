import { buildDocument, buildItem } from '../testing/buildItem';
import { buildPaidCharge } from '../testing/buildPaidCharge';
import { buildCalendarMonth, listMonthWeeks } from './calendar';

const TODAY = '2027-02-10';

function listEntries(item, month = '2027-02') {
  return buildCalendarMonth([item], TODAY, month, 'EUR').entries.map(
    ({ event, state }) => `${event.date} ${event.type} ${state}`,
  );
}

describe('buildCalendarMonth', () => {
  test('lists every repeat in the month', () => {
    expect(listEntries(buildItem({ cycle: 'weekly' }))).toEqual([
      '2027-02-15 charge upcoming',
      '2027-02-22 charge upcoming',
    ]);
  });

  test.each([
    ['an expiry', buildDocument(), '2027-02-15 expiry upcoming'],
    ['an expiry that has passed', buildDocument({ nextDate: '2027-02-05' }), '2027-02-05 expiry overdue'],
    [
      'a cancellation deadline',
      buildItem({ nextDate: '2027-03-01', noticePeriodCount: 3, noticePeriodUnit: 'month', termEndDate: '2027-05-31' }),
      '2027-02-28 deadline upcoming',
    ],
    [
      'a term without a notice period',
      buildItem({ nextDate: '2027-03-01', termEndDate: '2027-02-28' }),
      '2027-02-28 termEnd upcoming',
    ],
    [
      'the end of a trial and no charge inside it',
      buildItem({ trialEndDate: '2027-02-20' }),
      '2027-02-20 trialEnd upcoming',
    ],
    ['a past manual payment', buildItem({ nextDate: '2027-02-05' }), '2027-02-05 charge overdue'],
    ['a past automatic charge', buildItem({ nextDate: '2027-02-05', autoRenew: true }), '2027-02-05 charge paid'],
    [
      'a payment made in advance',
      buildItem({ charges: { '2027-02-15': buildPaidCharge() } }),
      '2027-02-15 charge paid',
    ],
  ])('lists %s', (_title, item, expectedEntry) => {
    expect(listEntries(item)).toEqual([expectedEntry]);
  });

  test("starts the current month with last month's overdue charge", () => {
    expect(listEntries(buildItem({ nextDate: '2027-01-28' }))).toEqual([
      '2027-01-28 charge overdue',
      '2027-02-28 charge upcoming',
    ]);
  });

  test('carries no overdue charge into a later month', () => {
    expect(listEntries(buildItem({ nextDate: '2027-01-28' }), '2027-03')).toEqual(['2027-03-28 charge upcoming']);
  });

  test('puts what needs action first within a day', () => {
    const { entries } = buildCalendarMonth(
      [buildItem({ name: 'Automatic', autoRenew: true }), buildDocument()],
      TODAY,
      '2027-02',
      'EUR',
    );

    expect(entries.map(({ item }) => item.name)).toEqual(['Passport', 'Automatic']);
  });

  test('totals what is paid and what is to pay in each currency', () => {
    const items = [buildItem({ currency: 'CZK' }), buildItem(), buildItem({ nextDate: '2027-02-05', autoRenew: true })];

    expect(buildCalendarMonth(items, TODAY, '2027-02', 'EUR').totals).toEqual([
      { currency: 'EUR', paidMinor: 1000, toPayMinor: 1000 },
      { currency: 'CZK', paidMinor: 0, toPayMinor: 1000 },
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
