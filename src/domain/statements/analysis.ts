// The two steps from read files to recurring payments. The user's answers come between them.
import { groupBy } from '@/domain/groupBy';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';

import { collectDebits, type DebitSummary } from './debits';
import { detectSeries } from './detection/detectSeries';
import { MAX_TRANSACTION_COUNT, StatementError } from './errors';
import { type AccountAnalysis, analyzeAccount } from './readers/conventions';
import { convertRecords } from './readers/transactions';
import type { StatementConventions, StatementSource, UnreadRow } from './readers/types';
import type { Series, Statement } from './types';

export interface StatementAnalysis extends DebitSummary {
  series: Series[];
  unreadRows: UnreadRow[];
}

/** Throws `StatementError` when `sources` together exceed the limit. */
export function checkTransactionCount(sources: StatementSource[]): void {
  const recordCount = sources.reduce((sum, source) => sum + source.records.length, 0);
  if (recordCount > MAX_TRANSACTION_COUNT) throw new StatementError('tooManyTransactions');
}

export async function analyzeAccounts(
  sources: StatementSource[],
  onProgress: ProgressCallback,
): Promise<AccountAnalysis[]> {
  const accounts: AccountAnalysis[] = [];
  for (const accountSources of groupBy(sources, (source) => source.accountKey).values()) {
    accounts.push(await analyzeAccount(accountSources, onProgress));
  }
  return accounts;
}

/** `answers` has one entry per account. Rejects with `StatementError`. */
export async function readTransactions(
  accounts: AccountAnalysis[],
  answers: StatementConventions[],
  onProgress: ProgressCallback,
): Promise<{ statements: Statement[]; unreadRows: UnreadRow[] }> {
  const tasks = accounts.flatMap(({ sources, conventions }, index) =>
    sources.map((source) => ({ source, conventions: { ...conventions, ...answers[index] } })),
  );
  const results = [];
  for (const [index, { source, conventions }] of tasks.entries()) {
    const onSourceProgress = scaleProgress(onProgress, index / tasks.length, (index + 1) / tasks.length);
    results.push(await convertRecords(source, conventions, onSourceProgress));
  }
  const statements = results.map((result) => result.statement).filter(({ transactions }) => transactions.length > 0);
  if (statements.length === 0) throw new StatementError('noTransactions');
  return { statements, unreadRows: results.flatMap((result) => result.unreadRows) };
}

export async function analyzeStatements(
  accounts: AccountAnalysis[],
  answers: StatementConventions[],
  onProgress: ProgressCallback,
): Promise<StatementAnalysis> {
  const { statements, unreadRows } = await readTransactions(accounts, answers, scaleProgress(onProgress, 0, 0.2));
  const summary = await collectDebits(statements, scaleProgress(onProgress, 0.2, 0.7));
  const series = await detectSeries(summary.groups, scaleProgress(onProgress, 0.7, 1));
  return { ...summary, series, unreadRows };
}
