import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing, useTheme } from '@/theme';

/** A screen's one prominent card. Its text uses the `onGradient` colours. */
export function GradientCard({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { gradient } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={[styles.circle, styles.smallCircle]} />
      <View style={[styles.circle, styles.largeCircle]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.xl, gap: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.pill },
  smallCircle: { width: 120, height: 120, top: -80, right: 70, backgroundColor: colors.gradientPanel },
  largeCircle: { width: 160, height: 160, top: -64, right: -40, backgroundColor: colors.gradientGlow },
}));
