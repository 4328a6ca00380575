import { createDateParser, findDates, inferDateOrder, normalizeDateText, parseDate } from './dateText';

describe('parseDate', () => {
  test.each([
    '2027-02-01',
    '2027/2/1',
    '20270201',
    '2027-02-01T09:30:00Z',
    '2027-02-01 00:00:00',
    '2027年2月1日',
    '01.02.2027',
    '1. 2. 2027',
    '01.02.27',
    '01.02.2027 r.',
    '1 Feb 2027',
    '01-Feb-27',
    'February 1st, 2027',
    'Monday, 1 February 2027',
    '1. února 2027',
    '1. Februar 2027',
    'lundi 1 février 2027',
    '1 de febrero de 2027',
    '1 lutego 2027',
    '1 फ़रवरी 2027',
    '०१/०२/२०२७',
    '01022027',
    '01FEB2027',
    '2027 Feb 01',
    '01 FEB/FÉV 27',
    'mar 1 feb 2027',
    'Feb 1, 2027 at 9:30 AM',
  ])('reads %s as 1 February 2027', (text) => {
    expect(parseDate(text)).toBe('2027-02-01');
  });

  test.each(['2027-02-30', '31.04.2027', '0001-01-01', '46419', 'February 2027', '02/2027', 'soon'])(
    'refuses %s',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );

  test('puts the month first when told to', () => {
    expect(parseDate('01/02/2027', 'monthFirst')).toBe('2027-01-02');
  });

  test('reads the two-digit year 98 as 1998', () => {
    expect(parseDate('01.02.98')).toBe('1998-02-01');
  });
});

describe('inferDateOrder', () => {
  test('settles on day first when one day is above 12', () => {
    expect(inferDateOrder(['01/02/2027', '15/06/2027'])).toEqual({ order: 'dayFirst' });
  });

  test('settles on month first when one second number is above 12', () => {
    expect(inferDateOrder(['01/02/2027', '6/15/2027'])).toEqual({ order: 'monthFirst' });
  });

  test('reads dates with points day first', () => {
    expect(inferDateOrder(['01.02.2027'])).toEqual({ order: 'dayFirst' });
  });

  test('leaves the choice open when both orders fit every date', () => {
    expect(inferDateOrder(['03/03/2027', '01/02/2027'])).toEqual({
      example: '01/02/2027',
      options: ['dayFirst', 'monthFirst'],
    });
  });

  test('leaves the choice open when the dates contradict each other', () => {
    expect(inferDateOrder(['15/06/2027', '06/15/2027'])).toMatchObject({ options: ['dayFirst', 'monthFirst'] });
  });

  test('offers year first for two-digit years', () => {
    expect(inferDateOrder(['27-06-15'])).toMatchObject({ options: ['dayFirst', 'yearFirst'] });
  });

  test('needs no choice when both orders give the same dates', () => {
    expect(inferDateOrder(['03/03/2027'])).toEqual({ order: 'dayFirst' });
  });
});

describe('createDateParser', () => {
  test('gives the same result for a repeated text', () => {
    expect(['01/02/2027', 'x', '01/02/2027'].map(createDateParser('monthFirst'))).toEqual([
      '2027-01-02',
      null,
      '2027-01-02',
    ]);
  });
});

describe('findDates', () => {
  test.each([
    ['Gültig vom 01.04.2027 bis 31.03.2028', ['2027-04-01', '2028-03-31']],
    ['12.02.2027-11.02.2028', ['2027-02-12', '2028-02-11']],
    ['2020.03.09-2030.03.08', ['2020-03-09', '2030-03-08']],
    ['2020年3月9日至2030年3月8日', ['2020-03-09', '2030-03-08']],
    ['from March 1, 2027 to February 29, 2028', ['2027-03-01', '2028-02-29']],
    ['12-02-2027 - 11-02-2028', ['2027-02-12', '2028-02-11']],
    ['1 January 2027 - December 31, 2027', ['2027-01-01', '2027-12-31']],
    ['3. 02-02-1981', ['1981-02-02']],
    ['03 2月/FEB 2027', ['2027-02-03']],
    ['antes de 09/2028', ['2028-09-30']],
    ['Februar 2028', ['2028-02-29']],
    ['VALID THRU 04/29', ['2029-04-30']],
    ['le 31 mars 2027, tel 01 02 34 56 78', ['2027-03-31']],
    ['31.02.2027', []],
    ['version 10.1.2.2027, account 20270201', []],
  ])('reads "%s" as %j', (text, expectedDates) => {
    expect(findDates(normalizeDateText(text)).map((match) => match.toDate('dayFirst'))).toEqual(expectedDates);
  });
});
