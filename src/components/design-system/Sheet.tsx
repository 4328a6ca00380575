import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { usePresentedSheet } from './presentedSheets';
import { Text } from './Text';

/** True while the app is locked. A sheet is a window of its own, which the lock screen would not cover. */
export const SheetsHiddenContext = createContext(false);

/** Tells the enclosing sheet, if there is one, whether a sheet is presented on top of it. */
const NestedSheetContext = createContext<((isPresented: boolean) => void) | null>(null);

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The user asked to close the sheet. */
  onClose: () => void;
  /** The sheet is gone. iOS presents no other sheet, picker or share sheet before then. */
  onClosed?: () => void;
  footer?: ReactNode;
  /** False when the content scrolls by itself; the sheet then takes the full height and has no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const SPRING = { damping: 28, stiffness: 300, mass: 1, overshootClamping: true };

/** Children mount when the sheet opens, so state declared in a child component resets on each opening. */
export function Sheet({ visible, onClosed, ...props }: SheetProps): ReactElement {
  const isHidden = useContext(SheetsHiddenContext);
  const isMotionReduced = useReducedMotion();
  const [hasNestedSheet, setHasNestedSheet] = useState(false);
  const isShown = visible && !isHidden;
  const wasVisible = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    // Android's Modal has no onDismiss event.
    if (Platform.OS === 'android' && wasVisible.current && !visible) notifyClosed();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      // iOS leaves a sheet on screen, blocking the app, when it is dismissed together with one on top of it.
      visible={isShown || hasNestedSheet}
      onRequestClose={props.onClose}
      onDismiss={visible ? undefined : onClosed}
    >
      <SheetsHiddenContext value={!isShown}>
        <SheetPanel {...props} isHidden={isHidden} onNestedSheetChange={setHasNestedSheet} />
      </SheetsHiddenContext>
    </Modal>
  );
}

interface SheetPanelProps extends Omit<SheetProps, 'visible' | 'onClosed'> {
  isHidden: boolean;
  onNestedSheetChange: (isPresented: boolean) => void;
}

function SheetPanel(props: SheetPanelProps): ReactElement {
  const { title, message, onClose, footer, scroll = true, children, isHidden, onNestedSheetChange } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  usePresentedSheet();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const notifyEnclosingSheet = useContext(NestedSheetContext);
  useEffect(() => {
    notifyEnclosingSheet?.(true);
    return () => notifyEnclosingSheet?.(false);
  }, [notifyEnclosingSheet]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      offset.set(withSpring(0, SPRING));
    });

  return (
    <NestedSheetContext value={onNestedSheetChange}>
      <GestureHandlerRootView style={[styles.scrim, isHidden && styles.hidden]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.positioner, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, !scroll && styles.fill, { paddingBottom: insets.bottom }, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View>
                <View style={styles.handle} />
                <Row gap="sm" justify="space-between" style={styles.header}>
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
                    {title}
                  </Text>
                  <IconButton variant="plain" icon="close" color="muted" label={t('common.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {scroll ? (
              <ScrollView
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
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </NestedSheetContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  hidden: { opacity: 0 },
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
    backgroundColor: colors.divider,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xl, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.sm },
}));
