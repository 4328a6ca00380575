import type { ReactElement } from 'react';

import { Button, CompactRow, PagedListCard, Section, Sheet, type SheetProps } from '@/components/design-system';
import type { Finding } from '@/domain/statements/reconciliation/types';
import { type FindingChoice, hasChanges, isAlert, isUnexpectedCharge } from '@/domain/statements/review';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeFinding, getFindingItem } from './describeFinding';

export type FindingCommand = FindingChoice | 'separate';

interface FindingSheetProps extends SheetProps<FindingCommand> {
  finding: Finding;
  choice: FindingChoice;
}

const INITIAL_CHARGE_COUNT = 3;

function SeparateButton({ close }: SheetProps<FindingCommand>): ReactElement {
  const { t } = useLocalizer();
  return <Button variant="text" label={t('statements.sheet.separate')} onPress={() => close('separate')} />;
}

function FindingButtons({ finding, choice, close }: FindingSheetProps): ReactElement {
  const { t } = useLocalizer();
  if (isAlert(finding)) {
    const isStopped = finding.type === 'stopped';
    return (
      <>
        {!isStopped && <Button label={t('statements.sheet.dispute')} onPress={() => close('disputed')} />}
        <Button
          variant={isStopped ? 'primary' : 'secondary'}
          label={t(`statements.sheet.${isStopped ? 'markCancelled' : 'reactivate'}`)}
          onPress={() => close('accepted')}
        />
        <Button variant="text" label={t('statements.sheet.dismiss')} onPress={() => close('dismissed')} />
      </>
    );
  }
  return (
    <>
      {hasChanges(finding) &&
        (choice === 'accepted' ? (
          <Button variant="secondary" label={t('statements.sheet.exclude')} onPress={() => close('skipped')} />
        ) : (
          <Button label={t('statements.sheet.include')} onPress={() => close('accepted')} />
        ))}
      {finding.type !== 'new' && <SeparateButton close={close} />}
    </>
  );
}

/** Shows the charges behind a finding, newest first. */
export function FindingSheet(props: FindingSheetProps): ReactElement {
  const { finding } = props;
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const { subtitle, value, badge } = describeFinding(finding, localizer);
  const charges = finding.debits.map((debit, index) => ({ ...debit, index })).reverse();
  return (
    <Sheet
      title={getFindingItem(finding).name}
      subtitle={[value, subtitle, badge?.label].filter(Boolean).join(' · ')}
      message={t(`statements.sheet.messages.${finding.type === 'new' ? finding.status : finding.type}`)}
      footer={<FindingButtons {...props} />}
    >
      {charges.length > 0 && (
        <Section title={t('statements.sheet.evidence')}>
          <PagedListCard
            rows={charges}
            initialCount={INITIAL_CHARGE_COUNT}
            renderRow={({ index, date, descriptor, amountMinor, currency }) => (
              <CompactRow
                key={index}
                title={formatDate(date)}
                subtitle={descriptor}
                value={formatMoney(amountMinor, currency)}
              />
            )}
          />
        </Section>
      )}
      {isUnexpectedCharge(finding) && <SeparateButton close={props.close} />}
    </Sheet>
  );
}
