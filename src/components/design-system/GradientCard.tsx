import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { type GradientName, radii, spacing, useTheme } from '@/theme';

import { Touchable } from './Touchable';

type GradientCardProps = ViewProps & {
  /** `hero` follows the theme; the wallet colours are the same in both. */
  gradient?: GradientName;
  /** A smaller radius and padding, for a grid of cards. */
  compact?: boolean;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** A prominent card. Its text uses the `onGradient` colours. */
export function GradientCard(props: GradientCardProps): ReactElement {
  const { gradient = 'hero', compact, style, onPress, label, ...viewProps } = props;
  const { gradients } = useTheme();
  const card = (
    <LinearGradient
      {...viewProps}
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, compact && styles.compact, style]}
    />
  );
  if (!onPress) return card;
  return (
    <Touchable label={label} onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
  compact: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.card },
});
