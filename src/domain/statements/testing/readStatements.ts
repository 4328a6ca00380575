import { analyzeAccounts, analyzeStatements, readTransactions, type StatementAnalysis } from '../analysis';
import type { AccountAnalysis } from '../readers/conventions';
import { readStatementFile } from '../readers/statementFile';
import type { StatementConventions } from '../readers/types';
import type { Transaction } from '../types';

type FileContent = string | Uint8Array;

export async function ignoreProgress(): Promise<void> {}

export async function readAccounts(...files: FileContent[]): Promise<AccountAnalysis[]> {
  const sources = [];
  for (const file of files) {
    const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
    sources.push(...(await readStatementFile(bytes, undefined, ignoreProgress)));
  }
  return analyzeAccounts(sources, ignoreProgress);
}

/** Where a file leaves it open, amounts are charges in EUR. */
export function listDefaultAnswers(accounts: AccountAnalysis[]): StatementConventions[] {
  return accounts.map(({ conventions }) => ({
    currenciesBySymbol: { '': 'EUR' },
    positiveDirection: conventions.positiveDirection ?? 'out',
  }));
}

export async function listTransactions(file: FileContent): Promise<Transaction[]> {
  const accounts = await readAccounts(file);
  const { statements } = await readTransactions(accounts, listDefaultAnswers(accounts), ignoreProgress);
  return statements.flatMap(({ transactions }) => transactions);
}

export async function analyzeFiles(...files: FileContent[]): Promise<StatementAnalysis> {
  const accounts = await readAccounts(...files);
  return analyzeStatements(accounts, listDefaultAnswers(accounts), ignoreProgress);
}
