import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  type GestureResponderEvent,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

import { isSecondTap, recordTap } from './doubleTap';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useCurrentSheet } from './SheetStack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useOverflow } from './useOverflow';

/** What a component that `openSheet` renders receives. */
export interface SheetProps<Result = void> {
  close: (result?: Result) => void;
}

export interface SheetFrameProps {
  title: string;
  /** The name of the item that the sheet acts on. */
  subtitle?: string;
  message?: string;
  footer?: ReactNode;
  /** False when the content scrolls by itself; the sheet then takes the full height and has no padding. */
  scroll?: boolean;
  /** Runs when the user dismisses the sheet, which stays open if it resolves to false. */
  confirmDismissal?: () => Promise<boolean>;
  children?: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const SPRING = { damping: 28, stiffness: 300, mass: 1, overshootClamping: true };

/** The frame that every component opened with `openSheet` returns. */
export function Sheet(props: SheetFrameProps): ReactElement {
  const { title, subtitle, message, footer, scroll = true, confirmDismissal, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  const { dismiss } = useCurrentSheet();
  const { isOverflowing, scrollViewProps } = useOverflow();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);
  useAnnouncement(title);

  async function requestDismissal(): Promise<void> {
    if (!confirmDismissal || (await confirmDismissal())) dismiss();
  }

  function handleScrimPress(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    recordTap(event);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else void requestDismissal();
  }

  const handleBackPress = useEffectEvent(() => {
    void requestDismissal();
    return true;
  });
  useEffect(() => {
    // Android calls the newest listener first, which is that of the topmost sheet.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) void requestDismissal();
      offset.set(withSpring(0, SPRING));
    });

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={requestDismissal} style={styles.fill}>
      <Animated.View entering={FadeIn.duration(180)} style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={handleScrimPress} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.positioner, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View style={[styles.panel, !scroll && styles.fill, { paddingBottom: insets.bottom }, offsetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View>
              <View style={styles.handle} />
              <Row gap="sm" align="flex-start" style={styles.header}>
                <Column fill style={styles.titles}>
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text variant="smallMedium" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <IconButton
                  variant="plain"
                  icon="close"
                  color="muted"
                  label={t('common.close')}
                  onPress={requestDismissal}
                />
              </Row>
            </View>
          </GestureDetector>
          {scroll ? (
            <ScrollView
              {...scrollViewProps}
              tabIndex={0}
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {!!message && <Text color="body">{message}</Text>}
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  titles: { paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.divider}` },
}));
