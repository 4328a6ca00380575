import type { ReactElement } from 'react';

import { Column, Icon, IconTile, ListCard, RowFrame, Text } from '@/components/design-system';
import type { Proposal } from '@/domain/scanning/proposals';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

const ICONS = { nextDate: 'calendar-check-outline', documentNumber: 'pound', holderName: 'account-outline' } as const;

interface ProposalCardProps {
  proposals: Proposal[];
  confirmedProposals: Proposal[];
  onToggle: (proposal: Proposal) => void;
}

/** The values that text recognition found. Each is applied only if the user confirms it. */
export function ProposalCard({ proposals, confirmedProposals, onToggle }: ProposalCardProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const styles = useStyles();

  return (
    <ListCard>
      {proposals.map((proposal) => {
        const { fieldName, value } = proposal;
        const title = t(`scanner.proposal.${fieldName}`);
        const valueText = fieldName === 'nextDate' ? formatDate(value, 'long') : value;
        const isConfirmed = confirmedProposals.includes(proposal);
        return (
          <RowFrame
            key={fieldName}
            label={`${title}, ${valueText}`}
            role="checkbox"
            aria-checked={isConfirmed}
            onPress={() => onToggle(proposal)}
          >
            <IconTile icon={ICONS[fieldName]} tint="violet" size={38} />
            <Column fill>
              <Text variant="small" color="muted">
                {title}
              </Text>
              <Text variant="bodyBold">{valueText}</Text>
            </Column>
            <Column align="center" justify="center" style={[styles.pill, isConfirmed && styles.confirmedPill]}>
              {isConfirmed ? (
                <Icon name="check-bold" size={18} tint="green" />
              ) : (
                <Text variant="smallBold" tint="coral" maxFontSizeMultiplier={1.3}>
                  {t('scanner.proposal.use')}
                </Text>
              )}
            </Column>
          </RowFrame>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyles(({ tints }) => ({
  pill: {
    minWidth: 56,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tints.coral.background,
  },
  confirmedPill: { backgroundColor: tints.green.background },
}));
