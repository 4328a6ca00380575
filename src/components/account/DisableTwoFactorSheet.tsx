import type { ReactElement } from 'react';

import { FormSheet, type SheetProps, useSnackbar } from '@/components/design-system';
import { passwordSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FormField } from './FormField';

export function DisableTwoFactorSheet({ close }: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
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
    <FormSheet
      form={form}
      title={t('account.twoFactor.disableTitle')}
      message={t('account.twoFactor.disableMessage')}
      submitLabel={t('account.twoFactor.disable')}
    >
      <FormField form={form} name="password" autoFocus />
    </FormSheet>
  );
}
