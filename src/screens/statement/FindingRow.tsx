import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompactRow, Icon, TickCircle, Touchable } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import type { Finding } from '@/domain/statements/reconciliation/types';
import { type FindingChoice, hasChanges, isAlert, isSelected } from '@/domain/statements/review';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes, spacing } from '@/theme';

import { describeFinding, getFindingItem } from './describeFinding';

interface FindingRowProps {
  finding: Finding;
  choice: FindingChoice;
  onChoose: (choice: FindingChoice) => void;
  onOpen: () => void;
}

/** The row opens the evidence and its tick selects. An alert gets its tick only from a decision in the sheet. */
export function FindingRow({ finding, choice, onChoose, onOpen }: FindingRowProps): ReactElement {
  const localizer = useLocalizer();
  const item = getFindingItem(finding);
  const isAccepted = isSelected(choice);
  const hasTick = hasChanges(finding) && (isAccepted || !isAlert(finding));
  const tick = (
    <Touchable
      role="checkbox"
      aria-checked={isAccepted}
      label={localizer.t('statements.result.select', { name: item.name })}
      onPress={() => onChoose(isAccepted ? 'skipped' : 'accepted')}
      style={styles.tick}
    >
      <TickCircle selected={isAccepted} />
    </Touchable>
  );
  return (
    <CompactRow
      {...describeFinding(finding, localizer)}
      leading={<ItemMark item={item} />}
      title={item.name}
      trailing={!hasTick && <Icon name="chevron-right" size={24} color="muted" />}
      accessory={hasTick && tick}
      onPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding, so that the tick stands where a row's own would.
  tick: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.lg,
    marginRight: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
