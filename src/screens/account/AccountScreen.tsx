import type { ReactElement } from 'react';

import { AccountBanners } from '@/components/account/AccountBanners';
import { SecuritySettingsRows } from '@/components/account/SecuritySettingsRows';
import { SignOutButton } from '@/components/account/SignOutButton';
import { useEmailChange } from '@/components/account/useEmailChange';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
  useSheets,
} from '@/components/design-system';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const { openSheet } = useSheets();
  const changeEmail = useEmailChange();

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
              {user.email ?? t('account.email.none')}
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
      <Section title={t('account.profile.security')}>
        <ListCard>
          <ListRow icon="email-outline" tint="coral" title={t('account.email.change')} onPress={changeEmail} />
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
