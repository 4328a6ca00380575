import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A surface for rows. Each row draws a divider above itself, and the card clips the first one. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.surface, styles.clipped, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, for a virtualized list whose rows have no common parent. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.clipped, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={isFirst && styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  segment: { backgroundColor: colors.card, borderColor: colors.divider, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
