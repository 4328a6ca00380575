import { inferDecimalSeparator, splitAmount } from './amountText';
import { inferDateOrder } from '@/domain/dateText/dateText';
import { classifyRow, createRowReader, getCurrencySymbol, type RowValues } from './rowReader';
import type { ColumnMapping, ImportConventions, ImportQuestion, ImportTable } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';

const MAX_CURRENCY_OPTION_COUNT = 4;

export interface TableAnalysis {
  /** What the file settles by itself. */
  conventions: ImportConventions;
  questions: ImportQuestion[];
}

function listCurrencyQuestions(pricedRows: RowValues[]): ImportQuestion[] {
  const questionsBySymbol = new Map<string, ImportQuestion>();
  for (const values of pricedRows) {
    const symbol = getCurrencySymbol(values);
    if (symbol === null || questionsBySymbol.has(symbol)) continue;
    const options = listSymbolCurrencies(symbol);
    if (options.length !== 1)
      questionsBySymbol.set(symbol, {
        type: 'currency',
        symbol,
        options: options.slice(0, MAX_CURRENCY_OPTION_COUNT),
        example: values.name,
      });
  }
  return [...questionsBySymbol.values()];
}

/** Lists what must be asked, once each, before the rows can be read without a guess. */
export function analyzeTable(table: ImportTable, mapping: ColumnMapping): TableAnalysis {
  // A row without a name or a date, such as a total, is unusable whatever the answers are.
  const rows = table.rows.map(createRowReader(table, mapping)).filter((values) => values.name && values.nextDate);
  const pricedRows = rows.filter((values) => splitAmount(values.amount) && classifyRow(values).kind !== 'document');
  const conventions: ImportConventions = {};
  const questions: ImportQuestion[] = [];

  const dates = inferDateOrder(rows.flatMap((values) => [values.nextDate, values.startDate, values.termEndDate]));
  if ('order' in dates) conventions.dateOrder = dates.order;
  else questions.push({ type: 'dateOrder', ...dates });

  const decimals = inferDecimalSeparator(pricedRows.map((values) => splitAmount(values.amount)?.number ?? ''));
  if ('separator' in decimals) conventions.decimalSeparator = decimals.separator;
  else if (table.format !== 'spreadsheet' && decimals.example.includes('.')) conventions.decimalSeparator = '.';
  else questions.push({ type: 'decimalSeparator', ...decimals });

  questions.push(...listCurrencyQuestions(pricedRows));

  // An amount without a cycle would be left out of the totals. Foredue's own export means exactly that.
  const rowWithoutCycle = pricedRows.find((values) => values.cycle === '');
  if (rowWithoutCycle && table.format !== 'foredue') questions.push({ type: 'cycle', example: rowWithoutCycle.name });

  return { conventions, questions };
}

export function isAnswered(question: ImportQuestion, answers: ImportConventions): boolean {
  switch (question.type) {
    case 'dateOrder':
      return answers.dateOrder !== undefined;
    case 'decimalSeparator':
      return answers.decimalSeparator !== undefined;
    case 'currency':
      return answers.currenciesBySymbol?.[question.symbol] !== undefined;
    case 'cycle':
      return answers.defaultCycle !== undefined;
  }
}
