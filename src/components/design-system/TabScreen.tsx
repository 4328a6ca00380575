import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing, useTheme } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

/** The bottom padding that lets content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + sizes.tabBar + sizes.plusButton;
}

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

interface TabScreenProps {
  title: string;
  /** Makes the title smaller, as in the Dashboard's greeting. */
  subtitle?: string;
  trailing?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when the content scrolls by itself; it then has no padding and uses `useTabBarClearance`. */
  scroll?: boolean;
  /** The content returns to its top when this changes. */
  scrollResetKey?: number;
  children: ReactNode;
}

/** The frame of a tab: a large title above scrolling content with gaps between its children. */
export function TabScreen({
  title,
  subtitle,
  trailing,
  onRefresh,
  scroll = true,
  scrollResetKey,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row wrap={!subtitle} gap="sm" justify="space-between" style={styles.header}>
        <Column style={styles.titles}>
          <Text role="heading" variant={subtitle ? 'heading' : 'title'} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 68, paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titles: { flexShrink: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingTop: 2, gap: spacing.lg },
}));
