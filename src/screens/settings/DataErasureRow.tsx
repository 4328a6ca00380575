import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, useSnackbar } from '@/components/design-system';
import { useErasureConfirmation } from '@/components/sync/useErasureConfirmation';
import { useHasAccount } from '@/hooks/account/useCurrentUser';
import { useLocalProfile } from '@/hooks/sync/useLocalProfile';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Leads to the deletion of the account, or without one erases the local profile. */
export function DataErasureRow(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  const hasAccount = useHasAccount();
  const { eraseLocalProfile } = useLocalProfile();
  const confirmErasure = useErasureConfirmation();
  const erasure = useAction(async () => {
    if (await confirmErasure()) await eraseLocalProfile();
  }, useSnackbar());

  if (!hasAccount) {
    return <ListRow destructive icon="delete-outline" title={t('sync.local.erase')} onPress={erasure.run} />;
  }
  return (
    <ListRow
      destructive
      icon="account-remove-outline"
      title={t('settings.deleteAccount')}
      onPress={() => navigate('DeleteAccount')}
    />
  );
}
