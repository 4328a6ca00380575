import { MAX_DATE } from '@/domain/dates';
import { ImportError } from '@/domain/import/errors';
import { listEncodingPreviews } from '@/domain/import/files/textDecoding';
import { getPrice } from '@/domain/prices';
import { analyzeAccounts, analyzeStatements, checkTransactionCount } from '@/domain/statements/analysis';
import { readStatementFile } from '@/domain/statements/readers/statementFile';
import type { StatementConventions, StatementQuestion, StatementSource } from '@/domain/statements/readers/types';
import { EMPTY_MEMORY } from '@/domain/statements/reconciliation/memory';
import { reconcileStatement } from '@/domain/statements/reconciliation/reconcile';

import { addFirstAnswer } from './firstAnswers';
import type { Inspector } from './types';

async function ignoreProgress(): Promise<void> {}

function addFirstStatementAnswer(answers: StatementConventions, question: StatementQuestion): StatementConventions {
  return question.type === 'positiveDirection'
    ? { ...answers, positiveDirection: 'out' }
    : addFirstAnswer(answers, question);
}

async function readSources(bytes: Uint8Array): Promise<StatementSource[]> {
  try {
    return await readStatementFile(bytes, undefined, ignoreProgress);
  } catch (error) {
    const isEncodingQuestion = error instanceof ImportError && error.code === 'wrongEncoding';
    const [preview] = isEncodingQuestion ? listEncodingPreviews(bytes) : [];
    if (!preview) throw error;
    return readStatementFile(bytes, preview.encoding, ignoreProgress);
  }
}

/** Prints the proposals that start selected. Questions and unread rows, which the screen shows, go to stderr. */
export const inspectStatement: Inspector = async (bytes, today) => {
  const sources = await readSources(bytes);
  checkTransactionCount(sources);
  const accounts = await analyzeAccounts(sources, ignoreProgress);
  const answers = accounts.map(({ questions }) => questions.reduce(addFirstStatementAnswer, {}));
  const analysis = await analyzeStatements(accounts, answers, ignoreProgress);
  for (const question of accounts.flatMap(({ questions }) => questions)) console.warn(`question: ${question.type}`);
  for (const { rowNumber, value } of analysis.unreadRows) console.warn(`unread row ${rowNumber}: ${value}`);

  const context = { today, userId: null, memory: EMPTY_MEMORY, separateItemIds: new Set<string>() };
  const findings = await reconcileStatement(analysis, [], context, ignoreProgress);
  return findings
    .filter((finding) => finding.type === 'new')
    .filter((finding) => finding.isPreselected)
    .map(({ debits, fields }) => ({
      descriptor: debits.at(-1)?.descriptor,
      name: fields.name,
      ...getPrice(fields, MAX_DATE),
      cycle: fields.cycle,
      cycleInterval: fields.cycleInterval,
      nextDate: fields.nextDate,
    }));
};
