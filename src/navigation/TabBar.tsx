import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/design-system';
import type { TranslationKey } from '@/i18n/catalogues';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, type IconName, sizes, spacing, useTheme } from '@/theme';

import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { labelKey: TranslationKey; icon: IconName; selectedIcon: IconName }> = {
  Dashboard: { labelKey: 'common.tabs.dashboard', icon: 'view-dashboard-outline', selectedIcon: 'view-dashboard' },
  Items: { labelKey: 'common.tabs.items', icon: 'format-list-bulleted', selectedIcon: 'format-list-bulleted' },
  Calendar: { labelKey: 'common.tabs.calendar', icon: 'calendar-month-outline', selectedIcon: 'calendar-month' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
};

/** iOS has no trait for a tab, so VoiceOver would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const PLUS_BUTTON_OVERHANG = 14;
const NARROW_SCREEN_WIDTH = 360;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  const tabs = state.routes.map((route, index) => {
    const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'muted';
    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isSelected}
        label={t(labelKey)}
        style={styles.tab}
        onPress={() => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }}
      >
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        <Text
          variant="label"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          style={isNarrow && styles.narrowLabel}
        >
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });

  // The container includes the plus button's overhang, because Android ignores touches outside a parent's bounds.
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <LinearGradient colors={[`${colors.page}00`, colors.page]} locations={[0, 0.7]} style={styles.fade} />
      <View role="tablist" style={[styles.bar, isNarrow && styles.narrowBar]}>
        <View style={styles.half}>{tabs.slice(0, 2)}</View>
        <View style={styles.half}>{tabs.slice(2)}</View>
      </View>
      <Touchable
        label={t('common.addItem')}
        style={styles.plusButton}
        onPress={() => navigation.navigate('ItemEditor')}
      >
        <Icon name="plus" size={30} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: PLUS_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', top: PLUS_BUTTON_OVERHANG, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    gap: sizes.plusButton + spacing.xs,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.tabBar / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  narrowBar: { marginHorizontal: spacing.xs, gap: sizes.plusButton, paddingHorizontal: spacing.xs },
  half: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  narrowLabel: { fontSize: 11, letterSpacing: -0.3 },
  plusButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: sizes.plusButton,
    height: sizes.plusButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.plusButton / 2,
    backgroundColor: colors.plusButton,
    boxShadow: shadows.plusButton,
  },
}));
