import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/account/Logo';
import { Banner, Button, Column, Row, Text, useSnackbar } from '@/components/design-system';
import { useSignOutReason } from '@/hooks/account/useAuth';
import { useLocalProfile } from '@/hooks/sync/useLocalProfile';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { createStyles, spacing } from '@/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

const MIN_HEIGHT_FOR_LARGE_TITLE = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { t } = useLocalizer();
  const signOutReason = useSignOutReason();
  const localStart = useAction(useLocalProfile().openLocalProfile, useSnackbar());
  const resetAction = { label: t('account.reset.title'), onPress: () => navigation.navigate('ForgotPassword') };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row gap="sm">
          <Logo size={36} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        {signOutReason && signOutReason !== 'signedOut' && (
          <Banner
            icon="information-outline"
            tint="amber"
            message={t(`account.signOutReasons.${signOutReason}`)}
            actions={signOutReason === 'serverRestored' ? [resetAction] : []}
          />
        )}
        <WelcomeIllustration />
        <Column gap="sm" style={styles.pitch}>
          <Text role="heading" variant={height < MIN_HEIGHT_FOR_LARGE_TITLE ? 'heading' : 'title'}>
            {t('account.welcome.title')}
          </Text>
          <Text color="body">{t('account.welcome.message')}</Text>
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        <Button label={t('account.signUp.action')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" label={t('account.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
        <Button variant="text" label={t('sync.local.start')} loading={localStart.isPending} onPress={localStart.run} />
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  pitch: { paddingTop: spacing.xs },
  actions: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
