import { readDocument } from '../readDocument';
import type { DocumentReading, ReadingContext } from '../types';

export const TODAY = '2027-01-11';

/** Reads one page whose lines are separated by "|". */
export function readText(text: string, context: Partial<ReadingContext> = {}): DocumentReading {
  return readDocument([text.split('|')], { today: TODAY, dateOrder: 'dayFirst', defaultCurrency: 'EUR', ...context });
}
