import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { Screen, SubmitButton, Text, useSnackbar } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { passwordChangeSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const { emailVerified } = useCurrentUser();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrong_password: 'currentPassword' },
    async onSubmit(values): Promise<void> {
      await account.changePassword(values);
      showSnackbar({ message: t('account.password.changed') });
      allowExit();
      navigation.goBack();
    },
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty);

  return (
    <Screen
      title={t('account.password.title')}
      footer={<SubmitButton form={form} label={t('account.password.title')} />}
    >
      <Text color="body">{t('account.password.message')}</Text>
      <FormField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        hint={t(emailVerified ? 'account.password.forgotten' : 'account.password.forgottenUnverified')}
      />
      <FormField form={form} name="newPassword" />
    </Screen>
  );
}
