import {
  getCancellationDeadline,
  getCancellationOption,
  getEarliestEndDate,
  listCancellationOptions,
} from './cancellation';
import type { Item } from './item';
import { buildItem } from './testing/buildItem';

function buildContract(overrides: Partial<Item> = {}): Item {
  return buildItem({
    autoRenew: true,
    nextDate: '2027-02-01',
    noticePeriodCount: 3,
    noticePeriodUnit: 'month',
    termEndDate: '2027-06-01',
    ...overrides,
  });
}

function listDeadlines(item, range) {
  return listCancellationOptions(item, range).map((option) => option.deadline);
}

function listBindingDeadlines(item, range) {
  return listCancellationOptions(item, range).flatMap((option) => (option.isBinding ? [option.deadline] : []));
}

describe('getCancellationDeadline', () => {
  test('counts calendar months back from the end of the term', () => {
    expect(getCancellationDeadline(buildContract(), '2027-01-10')).toBe('2027-03-01');
  });

  test('still applies on its own day', () => {
    expect(getCancellationDeadline(buildContract(), '2027-03-01')).toBe('2027-03-01');
  });

  test.each([
    ['2027-05-31', '2027-02-28'],
    ['2028-05-31', '2028-02-29'],
    ['2027-07-31', '2027-04-30'],
  ])('for a term that ends on %s is the last day of a shorter month, %s', (termEndDate, expected) => {
    expect(getCancellationDeadline(buildContract({ termEndDate }), '2027-01-10')).toBe(expected);
  });

  test.each([
    [30, 'day', '2027-05-02'],
    [6, 'week', '2027-04-20'],
  ] as const)('with notice of %i × %s is %s', (noticePeriodCount, noticePeriodUnit, expected) => {
    const item = buildContract({ noticePeriodCount, noticePeriodUnit });

    expect(getCancellationDeadline(item, '2027-01-10')).toBe(expected);
  });

  test('moves to the first renewal after the term once its deadline has passed', () => {
    expect(getCancellationOption(buildContract(), '2027-03-02')).toEqual({
      deadline: '2027-03-31',
      endDate: '2027-06-30',
      isBinding: false,
    });
  });

  test('without a term belongs to the first renewal that still allows notice', () => {
    const item = buildContract({ termEndDate: null, cycle: 'yearly', nextDate: '2027-03-01' });

    expect(getCancellationDeadline(item, '2027-01-10')).toBe('2027-11-30');
  });

  test('skips a month-end renewal whose deadline has just passed', () => {
    const item = buildContract({ termEndDate: null, nextDate: '2027-01-31', noticePeriodCount: 1 });

    expect(getCancellationDeadline(item, '2027-01-30')).toBe('2027-02-27');
  });

  test.each<[string, Partial<Item>]>([
    ['without a notice period', { noticePeriodCount: null, noticePeriodUnit: null }],
    ['for a cancelled item', { cancelled: true }],
    ['once a last payment is set', { lastPaymentDate: '2027-06-01' }],
    ['for a document', { kind: 'document' }],
    ['when no renewal follows a missed term', { cycle: null, termEndDate: '2027-02-01' }],
  ])('is null %s', (_, overrides) => {
    expect(getCancellationDeadline(buildContract(overrides), '2027-01-10')).toBeNull();
  });
});

describe('binding deadlines', () => {
  const range = { from: '2027-01-10', to: '2028-12-31' };

  test('lists only the end of the term for a monthly contract', () => {
    expect(listBindingDeadlines(buildContract(), range)).toEqual(['2027-03-01']);
  });

  test('lists each later renewal of a yearly contract', () => {
    const item = buildContract({ cycle: 'yearly', nextDate: '2027-06-01' });

    expect(listBindingDeadlines(item, range)).toEqual(['2027-03-01', '2028-02-29']);
  });

  test('lists one deadline for a term that ends on the day before its renewal', () => {
    const item = buildContract({ cycle: 'yearly', nextDate: '2028-01-01', termEndDate: '2027-12-31' });

    expect(listBindingDeadlines(item, range)).toEqual(['2027-09-30', '2028-09-30']);
  });

  test('lists nothing for a four-weekly contract without a term', () => {
    expect(
      listBindingDeadlines(buildContract({ cycle: 'weekly', cycleInterval: 4, termEndDate: null }), range),
    ).toEqual([]);
  });
});

test('every later deadline of a monthly contract follows that of its term', () => {
  expect(listDeadlines(buildContract(), { from: '2027-01-10', to: '2027-05-01' })).toEqual([
    '2027-03-01',
    '2027-03-31',
    '2027-04-30',
  ]);
});

describe('getEarliestEndDate', () => {
  test('is the end of the term after the last payment was recorded', () => {
    expect(getEarliestEndDate(buildContract({ lastPaymentDate: '2027-05-01' }), '2027-01-10')).toBe('2027-06-01');
  });

  test('is the end of a term that has no notice period', () => {
    expect(getEarliestEndDate(buildContract({ noticePeriodCount: null }), '2027-05-20')).toBe('2027-06-01');
  });

  test('is null when it is too late for the term and no renewal follows', () => {
    expect(getEarliestEndDate(buildContract({ cycle: null }), '2027-05-20')).toBeNull();
  });
});
