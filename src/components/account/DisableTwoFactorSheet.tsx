import type { ReactElement } from 'react';

import { Sheet, useSnackbar } from '@/components/design-system';
import { passwordSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FormField } from './FormField';
import { SubmitButton } from './SubmitButton';
import { useSheetControls } from './useSheetControls';

export function DisableTwoFactorSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { sheetProps, close } = useSheetControls(onClosed);
  const form = useServerForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    async onSubmit({ password }) {
      await account.disableTwoFactor(password);
      close();
      showSnackbar({ message: t('account.twoFactor.disabled') });
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('account.twoFactor.disableTitle')}
      message={t('account.twoFactor.disableMessage')}
      footer={<SubmitButton form={form} label={t('account.twoFactor.disable')} />}
    >
      <FormField form={form} name="password" autoFocus />
    </Sheet>
  );
}
