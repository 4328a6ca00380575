import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TintName, useTheme } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tint?: TintName;
}

export function ProgressBar({ label, progress, tint = 'coral' }: ProgressBarProps): ReactElement {
  const { colors, tints } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: tints[tint].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
  track: { alignSelf: 'stretch', overflow: 'hidden' },
});
