import { type DateRange, getDaysBetween, getEarlierDate, getLaterDate, MAX_DATE, MIN_DATE } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';
import type { IsoDate } from '@/domain/item';

import { createPayeeParser } from './payees';
import { forEachWithProgress } from './progress';
import type { Account, Debit, Statement } from './types';

/** A credit of the same amount from the same payee within this time reverses a debit. */
const MAX_REVERSAL_DAYS = 14;

export interface DebitSummary {
  /** Each payee's debits in one currency, oldest first. */
  groups: Debit[][];
  /** Credits included, and a transaction that several files list counted once. */
  transactionCount: number;
  period: DateRange;
  accounts: Account[];
}

function createEmptyPeriod(): DateRange {
  return { from: MAX_DATE, to: MIN_DATE };
}

function extendPeriod(period: DateRange, date: IsoDate): void {
  period.from = getEarlierDate(period.from, date);
  period.to = getLaterDate(period.to, date);
}

/** `entries` are one payee's transactions, oldest first, with credits as negative amounts. */
function removeReversedDebits(entries: Debit[]): Debit[] {
  const debits = entries.filter((entry) => entry.amountMinor > 0);
  if (debits.length === entries.length) return debits;
  const credits = groupBy(entries.filter((entry) => entry.amountMinor < 0).reverse(), (credit) => -credit.amountMinor);
  // Newest first, so that a credit reverses the last debit before it.
  const isKept = (debit: Debit): boolean => {
    const candidates = credits.get(debit.amountMinor) ?? [];
    while (candidates[0] && candidates[0].day > debit.day + MAX_REVERSAL_DAYS) candidates.shift();
    return !(candidates[0] && candidates[0].day >= debit.day && candidates.shift());
  };
  return debits.reverse().filter(isKept).reverse();
}

/** Moves the entries whose text was cut before the catalogue could match it to the service with the uncut text. */
function moveCutTextsToServices(entriesByGroup: Map<string, Debit[]>): void {
  for (const serviceEntries of [...entriesByGroup.values()].filter(([entry]) => entry?.payee.service)) {
    const { payee, currency } = serviceEntries.at(-1)!;
    const wordGroupKey = `${currency} ${payee.key.split(' ', 1)[0]}`;
    const isCutText = ({ payee: { key } }: Debit): boolean => key.includes(' ') && payee.key.startsWith(key);
    const entries = groupBy(entriesByGroup.get(wordGroupKey) ?? [], isCutText);
    if (!entries.has(true)) continue;
    for (const entry of entries.get(true)!) serviceEntries.push({ ...entry, payee });
    entriesByGroup.set(wordGroupKey, entries.get(false) ?? []);
  }
}

/** Merges `statements`, which each hold at least one transaction, and groups their debits by payee. */
export async function collectDebits(statements: Statement[], onProgress: ProgressCallback): Promise<DebitSummary> {
  const parsePayee = createPayeeParser();
  const period = createEmptyPeriod();
  const accountsByKey = new Map<string, Account>();
  const daysByDate = new Map<IsoDate, number>();
  const entriesByGroup = new Map<string, Debit[]>();
  const keptCounts = new Map<string, number>();
  let transactionCount = 0;

  for (const [index, { accountKey, transactions }] of statements.entries()) {
    const account = accountsByKey.get(accountKey) ?? { key: accountKey, period: createEmptyPeriod() };
    accountsByKey.set(accountKey, account);
    const fileCounts = new Map<string, number>();
    const onFileProgress = scaleProgress(onProgress, index / statements.length, (index + 1) / statements.length);

    await forEachWithProgress(transactions, onFileProgress, (transaction) => {
      const { date, amountMinor, currency, descriptor } = transaction;
      const payee = parsePayee(transaction);
      const groupKey = `${currency} ${payee.groupKey}`;
      // Equal transactions within one file are separate payments; in a later file they repeat those already kept.
      const identity = `${groupKey} ${date} ${amountMinor}`;
      const fileCount = (fileCounts.get(identity) ?? 0) + 1;
      fileCounts.set(identity, fileCount);
      extendPeriod(account.period, date);
      if (fileCount <= (keptCounts.get(identity) ?? 0)) return;
      keptCounts.set(identity, fileCount);
      transactionCount += 1;

      const day = daysByDate.get(date) ?? getDaysBetween('1970-01-01', date);
      daysByDate.set(date, day);
      const entries = entriesByGroup.get(groupKey) ?? [];
      entries.push({ date, day, amountMinor: -amountMinor, currency, descriptor, payee, account });
      entriesByGroup.set(groupKey, entries);
    });
    extendPeriod(period, account.period.from);
    extendPeriod(period, account.period.to);
  }

  moveCutTextsToServices(entriesByGroup);
  const groups: Debit[][] = [];
  await forEachWithProgress([...entriesByGroup.values()], scaleProgress(onProgress, 1, 1), (entries) => {
    const debits = removeReversedDebits(entries.sort((first, second) => first.day - second.day));
    if (debits.length > 0 && debits[0]!.payee.key !== '') groups.push(debits);
  });
  return { groups, transactionCount, period, accounts: [...accountsByKey.values()] };
}
