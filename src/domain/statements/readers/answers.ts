import type { StatementConventions, StatementQuestion } from './types';

/** Answers each question as a user in the United States would who accepts what is offered first. */
export function getDefaultAnswers(questions: StatementQuestion[], currency: string): StatementConventions {
  const answers: StatementConventions = { currenciesBySymbol: {} };
  for (const question of questions) {
    if (question.type === 'dateOrder') {
      answers.dateOrder = question.options.includes('monthFirst') ? 'monthFirst' : question.options[0];
    } else if (question.type === 'decimalSeparator') answers.decimalSeparator = '.';
    else if (question.type === 'positiveDirection') answers.positiveDirection = 'out';
    else
      answers.currenciesBySymbol = {
        ...answers.currenciesBySymbol,
        [question.symbol]: question.options[0] ?? currency,
      };
  }
  return answers;
}
