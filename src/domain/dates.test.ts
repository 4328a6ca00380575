import { TZDate } from '@date-fns/tz';

import {
  addDays,
  addMonths,
  getDayOfWeek,
  getDaysBetween,
  getMonthRange,
  isIsoDate,
  shiftMonth,
  toIsoDate,
  toLocalDate,
} from './dates';

describe('getDaysBetween', () => {
  test('leaves one day at 23:30 on the evening before', () => {
    const today = toIsoDate(new TZDate(2027, 2, 10, 23, 30, 'Europe/Prague'));

    expect(getDaysBetween(today, '2027-03-11')).toBe(1);
  });

  test('leaves zero days in Los Angeles when UTC has reached the next day', () => {
    const today = toIsoDate(new TZDate('2027-06-16T03:00:00Z', 'America/Los_Angeles'));

    expect(getDaysBetween(today, '2027-06-15')).toBe(0);
  });

  test('counts calendar days across a clock change', () => {
    const from = toIsoDate(new TZDate(2027, 9, 25, 'Europe/Prague'));
    const to = toIsoDate(new TZDate(2027, 10, 1, 'Europe/Prague'));

    expect(getDaysBetween(from, to)).toBe(7);
  });

  test('is negative for an earlier date', () => {
    expect(getDaysBetween('2027-01-10', '2027-01-07')).toBe(-3);
  });
});

describe('addDays', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('saturates at the last four-digit date', () => {
    expect(addDays('9999-12-30', 5)).toBe('9999-12-31');
  });
});

describe('addMonths', () => {
  test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2100-01-31', 1, '2100-02-28'],
    ['2027-11-15', 3, '2028-02-15'],
    ['2027-01-15', -2, '2026-11-15'],
  ])('moves %s by %i to %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });

  test('lands on the requested day of the month', () => {
    expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
  });

  test('saturates at the first date', () => {
    expect(addMonths('0001-03-01', -30)).toBe('0001-01-01');
  });
});

describe('isIsoDate', () => {
  test('accepts a leap day', () => {
    expect(isIsoDate('2028-02-29')).toBe(true);
  });

  test.each(['2027-02-29', '2027-13-01', '2027-04-31', '2027-01-00', '0000-01-01', '2027-1-5', ''])(
    'rejects "%s"',
    (text) => {
      expect(isIsoDate(text)).toBe(false);
    },
  );
});

test('a date survives conversion to a local Date and back', () => {
  expect(toIsoDate(toLocalDate('2027-03-28'))).toBe('2027-03-28');
});

test('a Sunday is day zero of the week', () => {
  expect(getDayOfWeek('2027-01-10')).toBe(0);
});

test('a month range ends on the last day of the month', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('shifting a month crosses the end of the year', () => {
  expect(shiftMonth('2027-12', 1)).toBe('2028-01');
});
