import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

const SnackbarContext = createContext<((snackbar: SnackbarMessage) => void) | null>(null);

/** Returns `showSnackbar`. An open sheet covers the snackbar, so a sheet shows its errors inline. */
export function useSnackbar(): (snackbar: SnackbarMessage) => void {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A screen's footer button, which the snackbar stays above, grows with the text size.
  const footerHeight = sizes.tabBar * Math.max(1, useWindowDimensions().fontScale);
  const [snackbar, setSnackbar] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <Animated.View
          role="status"
          entering={FadeInDown.duration(180)}
          style={[styles.snackbar, { bottom: insets.bottom + footerHeight + spacing.xxxl }]}
        >
          <Text variant="smallMedium" color="onInverse" style={styles.message}>
            {snackbar.message}
          </Text>
          {snackbar.action && (
            <Touchable
              label={snackbar.action.label}
              style={styles.action}
              onPress={() => {
                setSnackbar(null);
                snackbar.action?.onPress();
              }}
            >
              <Text variant="smallBold" color="onInverseAccent">
                {snackbar.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </SnackbarContext>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget, maxWidth: '45%', paddingRight: spacing.lg, justifyContent: 'center' },
}));
