import type { ReactElement } from 'react';

import { AccountBanners } from '@/components/account/AccountBanners';
import { SecuritySettingsRows } from '@/components/account/SecuritySettingsRows';
import { SignOutButton } from '@/components/account/SignOutButton';
import { useCodeSheet } from '@/components/account/useCodeSheet';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { openSheet } = useSheets();
  const verification = useCodeSheet({
    title: t('account.verification.title'),
    requestCode: account.requestEmailVerification,
    async onSubmit(confirmation) {
      await account.confirmEmailVerification(confirmation);
      showSnackbar({ message: t('account.verification.done') });
    },
  });

  return (
    <Screen title={t('account.profile.title')}>
      <AccountBanners />
      <Card>
        <Column gap="md" align="center">
          <Avatar name={user.displayName} size={72} />
          <Column style={{ alignSelf: 'stretch' }}>
            <Text variant="heading" align="center">
              {user.displayName}
            </Text>
            <Text selectable color="muted" align="center">
              {user.email}
            </Text>
          </Column>
          {user.emailVerified && (
            <Badge icon="check-decagram-outline" tint="green" label={t('account.profile.verified')} />
          )}
        </Column>
        <Button
          compact
          variant="neutral"
          icon="pencil-outline"
          label={t('account.profile.editName')}
          onPress={() => openSheet((close) => <DisplayNameSheet close={close} />)}
        />
      </Card>
      {!user.emailVerified && (
        <Banner
          icon="email-alert-outline"
          tint="amber"
          title={t('account.verification.title')}
          message={t('account.verification.message')}
          actions={[
            { label: t('account.reset.sendCode'), onPress: verification.open, disabled: verification.isSending },
          ]}
        />
      )}
      <Section title={t('account.profile.security')}>
        <ListCard>
          <SecuritySettingsRows />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          destructive
          icon="account-remove-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
