import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface ChipGroupProps {
  /** `scroll` is one line that runs to the screen's edges. */
  layout?: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipGroup({ layout = 'wrap', children }: ChipGroupProps): ReactElement {
  if (layout === 'wrap') return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
