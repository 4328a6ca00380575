import type { ReactElement } from 'react';

import { PagedListCard, Section } from '@/components/design-system';
import type { Finding } from '@/domain/statements/reconciliation/types';
import { groupFindings, isUnexpectedCharge } from '@/domain/statements/review';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FoldedFindings } from './FoldedFindings';

interface FindingSectionsProps {
  findings: Finding[];
  renderRow: (finding: Finding) => ReactElement;
}

export function FindingSections({ findings, renderRow }: FindingSectionsProps): ReactElement {
  const { t } = useLocalizer();
  const { confident, differences, confirmations, uncertain } = groupFindings(findings);
  const chargeCount = confirmations.reduce((sum, row) => sum + (row.type === 'confirmed' ? row.chargeCount : 0), 0);
  const hasOpenSection = confident.length + differences.length > 0;
  const renderList = (rows: Finding[]): ReactElement => <PagedListCard rows={rows} renderRow={renderRow} />;

  const newSection = confident.length > 0 && (
    <Section title={t('statements.result.new', { count: confident.length })}>{renderList(confident)}</Section>
  );
  // A long list of new payments must not push an unexpected charge off the screen.
  const isUrgent = differences.some(isUnexpectedCharge);
  return (
    <>
      {!isUrgent && newSection}
      {differences.length > 0 && (
        <Section title={t('statements.result.differences', { count: differences.length })}>
          {renderList(differences)}
        </Section>
      )}
      {isUrgent && newSection}
      {confirmations.length > 0 && (
        <FoldedFindings
          title={t('statements.result.confirmations', { count: confirmations.length })}
          subtitle={
            chargeCount > 0
              ? t('statements.result.chargesToConfirm', { count: chargeCount })
              : t('statements.result.upToDate')
          }
          isInitiallyOpen={!hasOpenSection}
        >
          {renderList(confirmations)}
        </FoldedFindings>
      )}
      {uncertain.length > 0 && (
        <FoldedFindings
          title={t('statements.result.uncertain', { count: uncertain.length })}
          subtitle={t('statements.result.uncertainHint')}
          isInitiallyOpen={!hasOpenSection && confirmations.length === 0}
        >
          {renderList(uncertain)}
        </FoldedFindings>
      )}
    </>
  );
}
