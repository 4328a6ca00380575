import { getPrice } from '@/domain/prices';

import { buildSeriesFields } from '../seriesFields';
import {
  buildStatement,
  listMonthlyPayments,
  listSpacedPayments,
  type Payment,
  repeatAmount,
  STATEMENT_END_DATE,
} from '../testing/buildStatement';
import { analyzeFiles } from '../testing/readStatements';

/** Returns a line such as `Netflix 1399 monthly×1 confident 12` for each series. */
async function describeSeries(payments: Payment[], endDate?: string): Promise<string[]> {
  const { series } = await analyzeFiles(buildStatement(payments, endDate));
  const lines = series.map((entry) => {
    const fields = buildSeriesFields(entry, null);
    const amountMinor = getPrice(fields, STATEMENT_END_DATE)?.amountMinor;
    return `${fields.name} ${amountMinor} ${fields.cycle}×${fields.cycleInterval} ${entry.status} ${entry.debits.length}`;
  });
  return lines.sort();
}

describe('contracts', () => {
  test('finds an unknown payee from three equal monthly charges', async () => {
    const payments = listMonthlyPayments('INKWELL NOTES', '2027-01-04', [8, 8, 8]);

    expect(await describeSeries(payments)).toEqual(['Inkwell Notes 800 monthly×1 confident 3']);
  });

  test('finds a contract with two charges so far', async () => {
    const payments = listMonthlyPayments('INKWELL NOTES', '2027-01-04', [8, 8]);

    expect(await describeSeries(payments)).toEqual(['Inkwell Notes 800 monthly×1 confident 2']);
  });

  test('finds a direct debit whose first collection fell between two billing days', async () => {
    const payments: Payment[] = [
      ['2026-12-18', 'ELM MUTUAL', 19.36, 'DD'],
      ['2027-01-04', 'ELM MUTUAL', 19.36, 'DD'],
    ];

    expect(await describeSeries(payments)).toEqual(['ELM Mutual 1936 monthly×1 confident 2']);
  });

  test('includes the latest payment of a transfer that was made late', async () => {
    const payments: Payment[] = [
      ...listMonthlyPayments('INKWELL NOTES', '2026-11-28', repeatAmount(8, 8)),
      ['2027-01-07', 'INKWELL NOTES', 8],
    ];

    expect(await describeSeries(payments)).toEqual(['Inkwell Notes 800 monthly×1 confident 9']);
  });

  test('doubts SEPA direct debits whose days and amounts both vary', async () => {
    const payments: Payment[] = [
      ['2026-10-06', 'MODEHAUS LINDE', 112.4, 'Lastschrift'],
      ['2026-11-11', 'MODEHAUS LINDE', 33.1, 'Lastschrift'],
      ['2026-12-16', 'MODEHAUS LINDE', 74.9, 'Lastschrift'],
    ];

    expect(await describeSeries(payments)).toEqual(['Modehaus Linde 7490 monthly×1 doubtful 3']);
  });

  test('prices a yearly premium that rises each year at its last charge', async () => {
    const payments = listSpacedPayments('HERITAGE TRUST', '2026-05-09', 365, [84, 91, 98]);

    expect(await describeSeries(payments.map(([date, text, amount]) => [date, text, amount, 'DD']))).toEqual([
      'Heritage Trust 9800 yearly×1 confident 3',
    ]);
  });

  test("finds a rising yearly premium beside the provider's monthly one", async () => {
    const payments: Payment[] = [
      ...listMonthlyPayments('ELM MUTUAL', '2027-01-04', repeatAmount(52, 24), 'DD'),
      ['2025-03-04', 'ELM MUTUAL', 168.9, 'DD'],
      ['2026-03-04', 'ELM MUTUAL', 172.15, 'DD'],
    ];

    expect(await describeSeries(payments)).toContain('ELM Mutual 17215 yearly×1 confident 2');
  });

  test('finds a switch from a monthly to a yearly plan', async () => {
    const payments = listMonthlyPayments('DISNEY PLUS', '2026-09-04', [9, 9, 9, 9, 90]);

    expect(await describeSeries(payments)).toEqual([
      'Disney+ 900 monthly×1 ended 4',
      'Disney+ 9000 yearly×1 confident 1',
    ]);
  });

  test("finds a new direct debit for a supermarket's insurance", async () => {
    const payments = listMonthlyPayments('ASDA PET INSURANCE', '2027-01-04', [21, 19], 'DD');

    expect(await describeSeries(payments)).toEqual(['Asda Pet Insurance 1900 monthly×1 confident 2']);
  });

  test('finds a price in another currency that is booked up to three days late', async () => {
    const days = ['08-12', '09-09', '10-12', '11-09', '12-11'];
    const payments = days.map((day, index): Payment => [`2026-${day}`, 'CLOUDNOOK', 8 + index / 10]);

    expect(await describeSeries(payments)).toEqual(['Cloudnook 830 monthly×1 confident 5']);
  });

  test("joins a known service's text to the same text cut short", async () => {
    const payments = listMonthlyPayments('GOOGLE STORAGE', '2027-01-04', repeatAmount(2, 8)).map(
      ([date, text, amount], index): Payment => [date, index % 3 === 0 ? text : 'GOOGLE STOR', amount],
    );

    expect(await describeSeries(payments)).toEqual(['Google One 200 monthly×1 confident 8']);
  });

  test('is not sure of visits every five weeks', async () => {
    const payments = listSpacedPayments('TONYS BARBERS', '2027-01-02', 35, repeatAmount(14, 10));

    expect(await describeSeries(payments)).toEqual(['Tonys Barbers 1400 monthly×1 doubtful 10']);
  });

  test('prices a varying bill at the median of its last three charges', async () => {
    const payments = listMonthlyPayments('HILL TELECOM', '2026-12-16', [18, 31, 17, 40, 22, 19], 'DD');

    expect(await describeSeries(payments)).toEqual(['Hill Telecom 2200 monthly×1 confident 6']);
  });

  test.each([
    [7, 12, 'weekly×1'],
    [14, 10, 'weekly×2'],
    [28, 8, 'weekly×4'],
    [61, 5, 'monthly×2'],
    [91, 4, 'quarterly×1'],
    [182, 2, 'monthly×6'],
    [365, 2, 'yearly×1'],
  ])('names the cycle of charges %i days apart', async (gapDays, count, cycle) => {
    const payments = listSpacedPayments('Peak Gym', '2027-01-08', gapDays, repeatAmount(20, count));

    expect(await describeSeries(payments)).toEqual([`Peak Gym 2000 ${cycle} confident ${count}`]);
  });

  test('joins texts that carry a reference or are cut short', async () => {
    const payments: Payment[] = [
      ['2026-10-05', 'BRIGHTWATER SERVICES 8812733', 30],
      ['2026-11-05', 'Brightwater Serv', 30],
      ['2026-12-05', 'WWW.BRIGHTWATER.COM*A81K2', 30],
      ['2027-01-05', 'BRIGHTWATER SERVICES 9917204', 30],
    ];

    expect(await describeSeries(payments)).toEqual(['Brightwater Services 3000 monthly×1 confident 4']);
  });

  test('joins a payee that changed its name and kept its amount and day', async () => {
    const payments = [
      ...listMonthlyPayments('TEACHERS GUILD', '2026-10-28', repeatAmount(22.37, 4), 'DD'),
      ...listMonthlyPayments('EDUCATORS FUND', '2026-12-28', repeatAmount(22.37, 2), 'DD'),
    ];

    expect(await describeSeries(payments)).toEqual(['Educators Fund 2237 monthly×1 confident 6']);
  });

  test('leaves extra purchases out of a subscription', async () => {
    const extras: Payment[] = [
      ['2026-07-20', 'AUDIBLE', 14.6],
      ['2026-11-02', 'AUDIBLE', 3],
      ['2027-01-08', 'AUDIBLE', 21.5],
    ];
    const payments = [...listMonthlyPayments('AUDIBLE', '2026-12-24', repeatAmount(7.99, 4)), ...extras];

    expect(await describeSeries(payments)).toEqual(['Audible 799 monthly×1 confident 4']);
  });

  test('separates two contracts with one provider on one day', async () => {
    const payments = [
      ...listMonthlyPayments('VODAFONE', '2027-01-04', repeatAmount(39.99, 5), 'DD'),
      ...listMonthlyPayments('VODAFONE', '2027-01-04', repeatAmount(14.99, 5), 'DD'),
    ];

    expect(await describeSeries(payments)).toEqual([
      'Vodafone 1499 monthly×1 confident 5',
      'Vodafone 3999 monthly×1 confident 5',
    ]);
  });

  test('names the merchants behind PayPal', async () => {
    const payments = [
      ...listMonthlyPayments('PAYPAL *SPOTIFY 35314369001', '2027-01-02', repeatAmount(10.99, 3)),
      ...listMonthlyPayments('PAYPAL *INKWELL', '2027-01-02', repeatAmount(8, 3)),
    ];

    expect(await describeSeries(payments)).toEqual([
      'Inkwell 800 monthly×1 confident 3',
      'Spotify 1099 monthly×1 confident 3',
    ]);
  });

  test('continues a direct debit that resumes after five months', async () => {
    const payments: Payment[] = [
      ...listMonthlyPayments('BRIGHT ENERGY', '2026-07-01', repeatAmount(85, 4), 'DD'),
      ['2027-01-04', 'BRIGHT ENERGY', 85, 'DD'],
    ];

    expect(await describeSeries(payments)).toEqual(['Bright Energy 8500 monthly×1 confident 5']);
  });

  test('reports a contract without a charge for two months as ended', async () => {
    const payments = listMonthlyPayments('NETFLIX.COM', '2026-11-03', repeatAmount(13.99, 6));

    expect(await describeSeries(payments)).toEqual(['Netflix 1399 monthly×1 ended 6']);
  });

  test('is unsure about a tax when the statement ends in the break between instalments', async () => {
    const payments = listMonthlyPayments('ELMBURY COUNCIL TAX', '2026-11-01', repeatAmount(120, 10), 'DD');

    expect(await describeSeries(payments)).toEqual(['Council Tax 12000 monthly×1 doubtful 10']);
  });
});

describe('a charge seen once', () => {
  test('is yearly when it is large and from a subscription service', async () => {
    expect(await describeSeries([['2026-03-09', 'DISNEY PLUS', 89.9]])).toEqual(['Disney+ 8990 yearly×1 confident 1']);
  });

  test('is yearly when its text says so', async () => {
    const payments: Payment[] = [['2027-01-04', 'Oak Insurance annual premium', 24, 'DD']];

    expect(await describeSeries(payments)).toEqual(['Oak Insurance annual premium 2400 yearly×1 confident 1']);
  });

  test('is doubtful when it is small and recent', async () => {
    expect(await describeSeries([['2027-01-03', 'NETFLIX.COM', 13.99]])).toEqual(['Netflix 1399 monthly×1 doubtful 1']);
  });

  test('is doubtful when it is the first collection of a costly mandate', async () => {
    expect(await describeSeries([['2027-01-03', 'SKY DIGITAL', 85, 'DD']])).toMatchObject([
      expect.stringContaining('monthly×1 doubtful'),
    ]);
  });

  test('is left out when it is small and old', async () => {
    expect(await describeSeries([['2026-04-03', 'NETFLIX.COM', 13.99]])).toEqual([]);
  });
});

describe('regular transactions that are no contract', () => {
  const groceryAmounts = [61, 74, 58, 80, 66, 71, 90, 55, 63, 77, 69, 84, 59, 72, 68, 81];

  test.each<[string, Payment[]]>([
    ['income', listMonthlyPayments('NORTHWIND SALARY', '2026-12-25', repeatAmount(-3200, 6))],
    ['cash', listMonthlyPayments('HIGH STREET', '2027-01-02', repeatAmount(100, 6), 'CPT')],
    ['weekly groceries', listSpacedPayments('GREENLEAF', '2027-01-09', 7, groceryAmounts)],
    ['a daily lunch', listSpacedPayments('SOUP SPOT', '2027-01-09', 1, repeatAmount(6.5, 120))],
    ['a lunch every five days', listSpacedPayments('SOUP SPOT', '2027-01-09', 5, repeatAmount(6.5, 3))],
    ['round-ups', listMonthlyPayments('ROUND UP', '2027-01-02', repeatAmount(0.5, 6))],
    ['fees for paying abroad', listMonthlyPayments('FOREIGN TRANSACTION FEE', '2027-01-02', repeatAmount(0.3, 6))],
  ])('leaves out %s', async (_, payments) => {
    expect(await describeSeries(payments)).toEqual([]);
  });

  test('does not select a transfer to savings', async () => {
    const payments = listMonthlyPayments('Savings account', '2027-01-02', repeatAmount(300, 6), 'SO');

    expect(await describeSeries(payments)).toEqual(['Savings account 30000 monthly×1 doubtful 6']);
  });

  test('leaves out a fee that is refunded each month', async () => {
    const payments = [
      ...listMonthlyPayments('CLUB FEE', '2027-01-02', repeatAmount(3, 4)),
      ...listMonthlyPayments('CLUB FEE WAIVED', '2027-01-02', repeatAmount(-3, 4)),
    ];

    expect(await describeSeries(payments)).toEqual([]);
  });
});

describe('several files', () => {
  const payments = listMonthlyPayments('NETFLIX.COM', '2027-01-03', repeatAmount(13.99, 6));

  test('counts an overlap once', async () => {
    const analysis = await analyzeFiles(buildStatement(payments.slice(0, 4)), buildStatement(payments.slice(2)));

    expect([analysis.transactionCount, analysis.series[0]?.debits.length]).toEqual([9, 6]);
  });

  test('keeps two equal transactions of one file', async () => {
    const file = buildStatement([payments[0]!, payments[0]!]);

    expect((await analyzeFiles(file, file)).transactionCount).toBe(5);
  });

  test("judges a series by its own account's last day", async () => {
    const cardFile = buildStatement(payments.slice(0, 3), '2026-10-20').replace('Description', 'Merchant');

    const { series } = await analyzeFiles(cardFile, buildStatement([]));

    expect(series.map(({ status }) => status)).toEqual(['confident']);
  });
});
