import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Column, ListCard, Row, RowFrame, Section, Text, TickCircle } from '@/components/design-system';
import { hasAlternatives } from '@/domain/scanning/proposals';
import type { Proposal } from '@/domain/scanning/types';
import type { ProposalSelection } from '@/hooks/scanner/useProposals';
import type { ScanDraftState } from '@/hooks/scanner/useScanDraft';
import { useAction } from '@/hooks/useAction';
import { describeProposalName, describeProposalValue } from '@/i18n/describeProposal';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useTheme } from '@/theme';

interface ProposalRowProps {
  proposal: Proposal;
  isAccepted: boolean;
  onToggle: () => void;
}

function ProposalRow({ proposal, isAccepted, onToggle }: ProposalRowProps): ReactElement {
  const localizer = useLocalizer();
  const title = describeProposalName(localizer, proposal);
  const valueText = describeProposalValue(localizer, proposal.value);
  const replacedText =
    proposal.replacedValue &&
    localizer.t('scanner.proposal.replaces', { value: describeProposalValue(localizer, proposal.replacedValue) });
  return (
    <RowFrame
      label={[title, valueText, replacedText].filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={isAccepted}
      onPress={() => onToggle()}
    >
      <Column fill>
        <Text variant="small" color="muted">
          {title}
        </Text>
        <Text variant="bodyBold">{valueText}</Text>
        {replacedText && (
          <Text variant="small" tint="amber">
            {replacedText}
          </Text>
        )}
      </Column>
      <TickCircle selected={isAccepted} />
    </RowFrame>
  );
}

interface ProposalSectionProps {
  scan: ScanDraftState;
  selection: ProposalSelection;
}

/** The values that were read from the paper, and the state of reading. */
export function ProposalSection({ scan, selection }: ProposalSectionProps): ReactElement {
  const { proposals, acceptedProposals, toggleProposal } = selection;
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const reading = useAction(scan.draft.readText);
  const hasQuestion = proposals.some(({ name }) => hasAlternatives(proposals, name));

  return (
    <>
      {proposals.length > 0 && (
        <Section title={t('scanner.proposal.title')} footer={t('scanner.proposal.hint')}>
          <Column gap="md">
            {hasQuestion && <Banner icon="help-circle-outline" tint="blue" message={t('scanner.proposal.question')} />}
            <ListCard>
              {proposals.map((proposal, index) => (
                <ProposalRow
                  key={`${proposal.name}/${index}`}
                  proposal={proposal}
                  isAccepted={acceptedProposals.includes(proposal)}
                  onToggle={() => toggleProposal(proposal)}
                />
              ))}
            </ListCard>
          </Column>
        </Section>
      )}
      {scan.readingStatus === 'reading' && (
        <Row role="status" gap="sm">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="small" color="muted">
            {t('scanner.proposal.reading')}
          </Text>
        </Row>
      )}
      {scan.readingStatus === 'failed' && (
        <Banner
          icon="text-recognition"
          tint="amber"
          message={t('scanner.proposal.failed')}
          actions={[{ label: t('common.retry'), onPress: reading.run }]}
        />
      )}
    </>
  );
}
