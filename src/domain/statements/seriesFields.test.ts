import { listChargeEvents } from '@/domain/charges';
import type { ItemFields } from '@/domain/item';
import { listPriceSteps } from '@/domain/prices';
import { getEndReason } from '@/domain/status';

import { buildSeriesFields } from './seriesFields';
import { buildStatement, listMonthlyPayments, type Payment, repeatAmount } from './testing/buildStatement';
import { analyzeFiles } from './testing/readStatements';

async function buildFields(payments: Payment[]): Promise<ItemFields> {
  return buildSeriesFields((await analyzeFiles(buildStatement(payments))).series[0]!, null);
}

function listDebits(dates: string[]): Payment[] {
  return dates.map((date) => [date, 'Linden Homes', 850, 'DD']);
}

test('takes the name, category and id of a catalogue service', async () => {
  const fields = await buildFields(listMonthlyPayments('Spotify P1A2B3', '2027-01-03', [11, 11]));

  expect(fields).toMatchObject({ name: 'Spotify', category: 'music', serviceId: 'spotify', autoRenew: true });
});

test('takes the category from a word of the text', async () => {
  const fields = await buildFields(listMonthlyPayments('Nordlicht Hausratversicherung', '2027-01-03', [9, 9]));

  expect(fields.category).toBe('insurance');
});

test('gives each month one charge when weekends and holidays moved the debits', async () => {
  const fields = await buildFields(listDebits(['2026-09-01', '2026-10-01', '2026-11-02', '2026-12-01', '2027-01-04']));

  const dates = listChargeEvents(fields, { from: '2026-01-01', to: '2027-02-28' }).map(({ date }) => date);
  expect(dates).toEqual(['2026-09-01', '2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01', '2027-02-01']);
});

test('counts a debit that slipped into the next month in the month in which it fell due', async () => {
  const fields = await buildFields(listDebits(['2026-08-31', '2026-09-30', '2026-11-02', '2026-11-30', '2026-12-31']));

  expect(fields.charges['2026-10-31']).toMatchObject({
    paidDate: '2026-11-02',
    amountMinor: 85_000,
    source: 'statement',
  });
  expect(fields).toMatchObject({ billingDay: 31, nextDate: '2027-01-31' });
});

test('records a price step on the due date of the first charge at the new price', async () => {
  const fields = await buildFields(listMonthlyPayments('NETFLIX', '2027-01-03', [11.99, 11.99, 11.99, 13.99, 13.99]));

  expect(listPriceSteps(fields)).toEqual([
    { date: '2026-12-03', amountMinor: 1399, previousAmountMinor: 1199, currency: 'EUR' },
  ]);
});

test('records no price step for a single higher bill', async () => {
  const fields = await buildFields(listMonthlyPayments('O2', '2027-01-03', [20, 20, 35, 20, 20, 20], 'DD'));

  expect(fields).toMatchObject({ amountMinor: 2000, amountVaries: false, priceChanges: {} });
});

test('finds the months of ten instalments a year', async () => {
  const payments = listMonthlyPayments('ELMBURY COUNCIL TAX', '2027-01-01', repeatAmount(120, 12), 'DD');

  const fields = await buildFields(payments.filter(([date]) => !/-0[78]-/.test(date)));

  expect(fields.billingMonths).toEqual([1, 2, 3, 4, 5, 6, 9, 10, 11, 12]);
});

test('does not take one gap in a bill for instalments', async () => {
  const payments = listMonthlyPayments('HILL BROADBAND', '2027-01-01', repeatAmount(27, 12), 'DD');

  const fields = await buildFields(payments.filter(([date]) => !/-0[78]-/.test(date)));

  expect(fields.billingMonths).toEqual([]);
});

test('imports an ended series as finished', async () => {
  const fields = await buildFields(listMonthlyPayments('NETFLIX', '2026-09-03', repeatAmount(13.99, 4)));

  expect([fields.lastPaymentDate, getEndReason(fields, '2027-01-11')]).toEqual(['2026-09-03', 'finished']);
});
