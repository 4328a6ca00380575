import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, SwitchRow, useSheets, useSnackbar } from '@/components/design-system';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppLockSetting } from '@/hooks/account/useAppLock';
import { useCurrentUser, useHasAccount } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DisableTwoFactorSheet } from './DisableTwoFactorSheet';
import { useCodeSheet } from './useCodeSheet';

/** Rows for a `ListCard`. */
export function SecuritySettingsRows(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  if (!useHasAccount()) return <AppLockRow />;

  return (
    <>
      <TwoFactorRow />
      <AppLockRow />
      <ListRow
        icon="key-outline"
        tint="amber"
        title={t('account.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon="cellphone-link"
        tint="blue"
        title={t('account.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </>
  );
}

function TwoFactorRow(): ReactElement {
  const { t } = useLocalizer();
  const { twoFactorEnabled } = useCurrentUser();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { openSheet } = useSheets();
  const enabling = useCodeSheet({
    title: t('account.twoFactor.enableTitle'),
    requestCode: account.requestTwoFactor,
    async onSubmit(confirmation) {
      await account.confirmTwoFactor(confirmation);
      showSnackbar({ message: t('account.twoFactor.enabled') });
    },
  });

  return (
    <SwitchRow
      icon="shield-check-outline"
      tint="green"
      title={t('account.twoFactor.title')}
      subtitle={t(enabling.isSending ? 'account.code.sending' : 'account.twoFactor.subtitle')}
      value={twoFactorEnabled}
      onValueChange={(isEnabled) =>
        isEnabled ? enabling.open() : openSheet((close) => <DisableTwoFactorSheet close={close} />)
      }
    />
  );
}

function AppLockRow(): ReactElement {
  const { t } = useLocalizer();
  const { isEnabled, setEnabled } = useAppLockSetting();
  const showSnackbar = useSnackbar();
  const change = useAction(async (shouldEnable: boolean) => {
    if ((await setEnabled(shouldEnable)) === 'unavailable') showSnackbar({ message: t('account.lock.unavailable') });
  }, showSnackbar);

  return (
    <SwitchRow
      icon="lock-outline"
      tint="violet"
      title={t('account.lock.title')}
      subtitle={t('account.lock.subtitle')}
      value={isEnabled}
      onValueChange={change.run}
    />
  );
}
