import type { ReactElement } from 'react';

import { Button, ListCard, ListRow, useDialogs, useSnackbar } from '@/components/design-system';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UnsentWork } from '@/services/account/accountService';

export function SignOutButton(): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const { confirm } = useDialogs();
  const showSnackbar = useSnackbar();

  function confirmSignOut(unsentWork: UnsentWork): Promise<boolean> {
    if (unsentWork.changeCount + unsentWork.pdfCount === 0) {
      return confirm({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      });
    }
    return confirm({
      title: t('account.signOut.unsentTitle'),
      message: t('account.signOut.unsentMessage'),
      content: <UnsentWorkList {...unsentWork} />,
      confirmLabel: t('account.signOut.confirmUnsent'),
      cancelLabel: t('account.signOut.stay'),
      destructive: true,
    });
  }

  const signOut = useAction(async () => {
    if (await confirmSignOut(await account.sendUnsentWork())) await account.signOut();
  }, showSnackbar);

  return (
    <Button
      variant="neutral"
      icon="logout"
      label={t('account.signOut.action')}
      loading={signOut.isPending}
      onPress={signOut.run}
    />
  );
}

function UnsentWorkList({ changeCount, pdfCount }: UnsentWork): ReactElement {
  const { t } = useLocalizer();
  return (
    <ListCard>
      {changeCount > 0 && (
        <ListRow
          icon="pencil-outline"
          tint="amber"
          title={t('account.signOut.unsentChanges', { count: changeCount })}
        />
      )}
      {pdfCount > 0 && (
        <ListRow icon="file-document-outline" tint="red" title={t('account.signOut.unsentPdfs', { count: pdfCount })} />
      )}
    </ListCard>
  );
}
