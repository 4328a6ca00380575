import type { ReactElement } from 'react';

import type { ChallengeResponse, CodeConfirmation } from '@/api/generated';
import { FormSheet, type SheetProps, useSheets, useSnackbar } from '@/components/design-system';
import { emailChangeSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CodeSheet } from './CodeSheet';
import { FormField } from './FormField';

interface PendingChange {
  challenge: ChallengeResponse;
  email: string;
}

/** Returns a function that asks for the new address and the password, then for the code mailed to that address. */
export function useEmailChange(): () => Promise<void> {
  const { t } = useLocalizer();
  const account = useAccount();
  const { openSheet } = useSheets();
  const showSnackbar = useSnackbar();

  return async () => {
    const change = await openSheet<PendingChange>((close) => <NewEmailSheet close={close} />);
    if (!change) return;
    const submitCode = async (confirmation: CodeConfirmation): Promise<void> => {
      await account.confirmEmailChange(confirmation, change.email);
      showSnackbar({ message: t('account.email.changed') });
    };
    await openSheet((close) => (
      <CodeSheet title={t('account.code.title')} {...change} onSubmit={submitCode} close={close} />
    ));
  };
}

function NewEmailSheet({ close }: SheetProps<PendingChange>): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const form = useAccountForm({
    schema: emailChangeSchema,
    defaultValues: { newEmail: '', password: '' },
    errorFields: { wrong_password: 'password', email_taken: 'newEmail', invalid_request: 'newEmail' },
    onSubmit: async ({ newEmail: email, password }) =>
      close({ email, challenge: await account.requestEmailChange({ email, password }) }),
  });

  return (
    <FormSheet
      form={form}
      title={t('account.email.change')}
      message={t('account.email.changeMessage')}
      submitLabel={t('account.reset.sendCode')}
    >
      <FormField form={form} name="newEmail" nextName="password" autoFocus />
      <FormField form={form} name="password" />
    </FormSheet>
  );
}
