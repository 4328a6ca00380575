import { isAnswered } from './questions';
import { importText } from './testing/importText';
import type { ImportQuestion } from './types';

const HEADER = 'Name;Amount;Cycle;Due\n';

test('asks nothing when the file settles everything', async () => {
  expect(
    (await importText(`${HEADER}Rent;1.150 €;monthly;01/02/2027\nGym;39,90 €;monthly;15/02/2027`)).questions,
  ).toEqual([]);
});

test('asks whether the day or the month comes first', async () => {
  expect((await importText(`${HEADER}Rent;850 €;monthly;01/02/2027`)).questions).toEqual([
    { type: 'dateOrder', example: '01/02/2027', options: ['dayFirst', 'monthFirst'] },
  ]);
});

test('asks what a separator before three digits means', async () => {
  expect((await importText(`${HEADER}Rent;1.150 €;monthly;2027-02-01`)).questions).toEqual([
    { type: 'decimalSeparator', example: '1.150' },
  ]);
});

test.each([
  ['$', ['USD', 'CAD', 'AUD', 'MXN']],
  ['¥', ['JPY', 'CNY']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
])('asks once which currency %s is', async (symbol, options) => {
  const { questions } = await importText(
    `${HEADER}TV;${symbol}9;monthly;2027-02-01\nGym;39 ${symbol};monthly;2027-02-01`,
  );

  expect(questions).toEqual([{ type: 'currency', symbol, options, example: 'TV' }]);
});

test('asks for a missing currency', async () => {
  expect((await importText(`${HEADER}TV;9;monthly;2027-02-01`)).questions).toEqual([
    { type: 'currency', symbol: '', options: [], example: 'TV' },
  ]);
});

test('does not ask about a symbol that the currency column explains', async () => {
  expect((await importText('Name,Amount,Currency,Cycle,Due\nTV,$9,NZD,monthly,2027-02-01')).questions).toEqual([]);
});

test('asks how often an amount without a cycle is paid', async () => {
  expect((await importText(`${HEADER}TV;9 €;;2027-02-01`)).questions).toEqual([{ type: 'cycle', example: 'TV' }]);
});

test('asks nothing about a total row', async () => {
  expect((await importText(`${HEADER}TV;9 €;monthly;2027-02-01\nTotal;9;;`)).questions).toEqual([]);
});

test('applies every answer to the rows', async () => {
  const { items } = await importText(`${HEADER}Rent;$1,150;;01/02/2027`, {
    dateOrder: 'monthFirst',
    decimalSeparator: '.',
    currenciesBySymbol: { $: 'FJD' },
    defaultCycle: 'quarterly',
  });

  expect(items).toMatchObject([{ amountMinor: 115000, currency: 'FJD', cycle: 'quarterly', nextDate: '2027-01-02' }]);
});

test('counts only the questions that have an answer as answered', async () => {
  const { questions } = await importText(`${HEADER}Rent;$1,150;;01/02/2027\nTV;9;;01/02/2027`);
  const isOpen = (question: ImportQuestion): boolean =>
    !isAnswered(question, { dateOrder: 'dayFirst', decimalSeparator: '.', currenciesBySymbol: { $: 'USD' } });

  expect(questions.filter(isOpen)).toMatchObject([{ type: 'currency', symbol: '' }, { type: 'cycle' }]);
});
