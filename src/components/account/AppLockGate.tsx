import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, EmptyState, ErrorBanner } from '@/components/design-system';
import { useAppLockGate } from '@/hooks/account/useAppLock';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, spacing } from '@/theme';

import { Logo } from './Logo';

/** Covers its children while the app is locked. They stay mounted, so that a half-filled form survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isLocked, requestUnlock } = useAppLockGate();

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </View>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => Promise<void> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocalizer();
  const unlocking = useAction(onUnlock);

  useEffect(() => {
    // The keyboard and Android's back button would still reach the covered screen.
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Column
      gap="md"
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Column fill justify="center">
        <EmptyState
          illustration={<Logo size={88} />}
          title={t('account.lock.lockedTitle')}
          message={t('account.lock.lockedMessage')}
        />
      </Column>
      <ErrorBanner message={unlocking.errorMessage} />
      <Button icon="lock-open-outline" label={t('account.lock.unlock')} onPress={unlocking.run} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  // `display: 'none'` would unmount the native views and lose their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
  screen: { paddingHorizontal: spacing.xl, backgroundColor: colors.page },
}));
