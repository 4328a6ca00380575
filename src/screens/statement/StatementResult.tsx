import { type ReactElement, useMemo, useState } from 'react';

import { Banner, Button, EmptyState, Screen, Text, useSheets } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import type { Finding } from '@/domain/statements/reconciliation/types';
import {
  type FindingChoice,
  type FindingChoices,
  getChoice,
  getReviewOutcome,
  type ReviewOutcome,
  summarizeFindings,
} from '@/domain/statements/review';
import type { ResultStep, StatementFlow } from '@/hooks/statements/useStatementFlow';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FindingRow } from './FindingRow';
import { FindingSections } from './FindingSections';
import { type FindingCommand, FindingSheet } from './FindingSheet';
import { StatementErrorBanner } from './StatementErrorBanner';
import { StatementHeading } from './StatementHeading';
import { useSaveFindings } from './useSaveFindings';

function describeOutcome(t: Translate, { newCount, updateCount }: ReviewOutcome): string {
  if (newCount > 0 && updateCount > 0) return t('statements.result.addAndUpdate', { newCount, updateCount });
  if (newCount > 0) return t('statements.result.add', { count: newCount });
  return updateCount > 0 ? t('statements.result.update', { count: updateCount }) : t('common.done');
}

export function StatementResult({ flow, step }: { flow: StatementFlow; step: ResultStep }): ReactElement {
  const { t, formatDate, formatMoney } = useLocalizer();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  const { openSheet } = useSheets();
  const [choices, setChoices] = useState<FindingChoices>({});
  const { allowExit } = useDiscardConfirmation(Object.keys(choices).length > 0);
  const save = useSaveFindings(allowExit);

  const { findings, analysis } = step;
  const { transactionCount: count, period, unreadRows } = analysis;
  const { paymentCount, totals } = useMemo(
    () => summarizeFindings(findings, today, defaultCurrency),
    [findings, today, defaultCurrency],
  );
  const outcome = getReviewOutcome(findings, choices);
  const periodText = t('statements.result.period', { count, from: formatDate(period.from), to: formatDate(period.to) });
  const amount = totals.map((total) => formatMoney(total.monthlyMinor, total.currency)).join(' + ');
  const title =
    paymentCount > 0 ? t('statements.result.title', { count: paymentCount }) : t('statements.result.noneTitle');

  function setChoice(finding: Finding, choice: FindingChoice): void {
    setChoices((previous) => ({ ...previous, [finding.id]: choice }));
  }

  async function openFinding(finding: Finding): Promise<void> {
    const choice = getChoice(finding, choices);
    const command = await openSheet<FindingCommand>((close) => (
      <FindingSheet finding={finding} choice={choice} close={close} />
    ));
    if (command === undefined) return;
    if (command !== 'separate') setChoice(finding, command);
    else if (finding.type !== 'new') flow.separateItem(step, finding.item.id);
  }

  const unreadBanner = unreadRows[0] && (
    <Banner
      icon="alert-outline"
      tint="amber"
      message={t('statements.result.unreadRows', { count: unreadRows.length, ...unreadRows[0] })}
    />
  );
  const periodNote = (
    <Text variant="small" color="muted" align="center">
      {periodText}
    </Text>
  );

  if (findings.length === 0) {
    return (
      <Screen footer={<Button label={t('statements.start.action')} loading={flow.isBusy} onPress={flow.pickFiles} />}>
        {unreadBanner}
        <EmptyState
          icon="text-box-search-outline"
          title={t('statements.result.emptyTitle')}
          message={t('statements.result.emptyMessage')}
        />
        {periodNote}
      </Screen>
    );
  }

  return (
    <Screen
      scrollTitle={title}
      footer={
        <>
          <StatementErrorBanner error={save.error} />
          <Button
            label={describeOutcome(t, outcome)}
            loading={save.isPending || flow.isBusy}
            onPress={() => save.run(outcome)}
          />
        </>
      }
    >
      <StatementHeading
        title={title}
        message={amount ? t('statements.result.summary', { amount, count }) : periodText}
      />
      {unreadBanner}
      <FindingSections
        findings={findings.filter((finding) => choices[finding.id] !== 'dismissed')}
        renderRow={(finding) => (
          <FindingRow
            key={finding.id}
            finding={finding}
            choice={getChoice(finding, choices)}
            onChoose={(choice) => setChoice(finding, choice)}
            onOpen={() => openFinding(finding)}
          />
        )}
      />
      {!!amount && periodNote}
    </Screen>
  );
}
