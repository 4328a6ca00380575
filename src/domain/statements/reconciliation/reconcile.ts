import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';
import type { Item } from '@/domain/item';
import { getYearlyCost } from '@/domain/totals';

import type { StatementAnalysis } from '../analysis';
import { getLatestDebit } from '../detection/chainMeasures';
import { buildSeriesFields } from '../seriesFields';
import type { Series } from '../types';
import { listItemFindings } from './itemFindings';
import { matchItems } from './matching';
import { getAccountPayeeKey, toMemoryKey } from './memory';
import type { Finding, NewFinding, ReconciliationContext } from './types';

function buildNewFinding(series: Series, index: number, context: ReconciliationContext): NewFinding {
  const { payee } = getLatestDebit(series);
  const dismissalKey = toMemoryKey(`${payee.service?.id ?? payee.key} ${series.cadence.meanDays}`);
  const status = context.memory.dismissalKeys.includes(dismissalKey) ? 'dismissed' : series.status;
  return {
    type: 'new',
    id: `new ${index}`,
    dismissalKey,
    status,
    debits: series.debits,
    isPreselected: status === 'confident',
    fields: buildSeriesFields(series, context.userId),
  };
}

/** Compares a statement with the user's items. New payments come last, the most expensive first. */
export async function reconcileStatement(
  analysis: StatementAnalysis,
  items: readonly Item[],
  context: ReconciliationContext,
  onProgress: ProgressCallback,
): Promise<Finding[]> {
  const paymentItems = items.filter(
    (item) => !item.deleted && item.kind !== 'document' && !context.separateItemIds.has(item.id),
  );
  const matches = await matchItems(paymentItems, analysis.series, analysis.groups, scaleProgress(onProgress, 0, 0.5));
  const accountPayeeKeys = new Set(context.memory.accountPayeeKeys);
  const itemFindings: Finding[] = [];
  for (const match of matches) {
    await onProgress(0.5);
    const knownAccount = analysis.accounts.find((account) =>
      match.item.statementDescriptors.some((key) => accountPayeeKeys.has(getAccountPayeeKey(account, key))),
    );
    itemFindings.push(...listItemFindings(match, match.debits.at(-1)?.account ?? knownAccount, context));
  }

  const matchedDebits = new Set(matches.flatMap((match) => match.series?.debits ?? match.debits));
  const newFindings: { finding: NewFinding; yearlyCost: number }[] = [];
  for (const [index, series] of analysis.series.entries()) {
    await onProgress(0.5 + (0.5 * index) / analysis.series.length);
    if (matchedDebits.has(getLatestDebit(series))) continue;
    const finding = buildNewFinding(series, index, context);
    newFindings.push({ finding, yearlyCost: getYearlyCost(finding.fields, context.today) ?? 0 });
  }
  newFindings.sort((first, second) => second.yearlyCost - first.yearlyCost);
  return [...itemFindings, ...newFindings.map(({ finding }) => finding)];
}
