import { CYCLE_OPTIONS } from '@/domain/import/questions';
import type { ImportConventions, ImportQuestion } from '@/domain/import/types';

import { INSPECTION_CURRENCY } from './types';

/** Answers `question` with the option that its card shows first. */
export function addFirstAnswer(answers: ImportConventions, question: ImportQuestion): ImportConventions {
  switch (question.type) {
    case 'dateOrder':
      return { ...answers, dateOrder: question.options.includes('monthFirst') ? 'monthFirst' : question.options[0] };
    case 'decimalSeparator':
      return { ...answers, decimalSeparator: question.example.includes('.') ? ',' : '.' };
    case 'currency': {
      const currency = question.options[0] ?? INSPECTION_CURRENCY;
      return { ...answers, currenciesBySymbol: { ...answers.currenciesBySymbol, [question.symbol]: currency } };
    }
    case 'cycle':
      return { ...answers, defaultCycle: CYCLE_OPTIONS[0] };
  }
}
