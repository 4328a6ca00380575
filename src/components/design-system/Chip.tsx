import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createStyles, type IconName, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `radio` when `selected` is given, else to `button`. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Makes the chip grow from this width, with less padding. */
  flexBasis?: DimensionValue;
}

/** Its touch target is taller than the pill, so wrapped rows of chips need only a column gap. */
export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected, role, icon, accessibilityLabel, disabled, flexBasis } = props;
  const isStretched = flexBasis !== undefined;
  const styles = useStyles();
  const resolvedRole = role ?? (selected === undefined ? 'button' : 'radio');
  const color = selected ? 'onInverse' : 'body';
  return (
    <Touchable
      role={resolvedRole}
      aria-checked={resolvedRole === 'button' ? undefined : selected}
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, isStretched && { flexBasis, flexGrow: 1 }]}
    >
      <View style={[styles.pill, isStretched && styles.stretchedPill, selected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="smallMedium" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  stretchedPill: { paddingHorizontal: spacing.xs },
  selectedPill: { backgroundColor: colors.inverse, borderColor: colors.inverse },
}));
