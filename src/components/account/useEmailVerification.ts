import { useSnackbar } from '@/components/design-system';
import { useAccount } from '@/hooks/account/useAccount';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useCodeSheet } from './useCodeSheet';

export function useEmailVerification(): ReturnType<typeof useCodeSheet> {
  const { t } = useLocalizer();
  const account = useAccount();
  const { synchronize } = useSyncStatus();
  const showSnackbar = useSnackbar();

  return useCodeSheet({
    title: t('account.verification.title'),
    requestCode: account.requestEmailVerification,
    async onSubmit(confirmation) {
      await account.confirmEmailVerification(confirmation);
      showSnackbar({ message: t('account.verification.done') });
      // Fetches the names of those who have invited this address.
      void synchronize();
    },
  });
}
