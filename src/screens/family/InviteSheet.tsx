import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { FormSheet, type SheetProps, useSnackbar } from '@/components/design-system';
import { emailSchema } from '@/domain/account/forms';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useFamilyActions } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';

export function InviteSheet({ close }: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const { inviteMember } = useFamilyActions();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema: emailSchema,
    defaultValues: { email: '' },
    errorFields: { already_invited: 'email', already_member: 'email', invalid_request: 'email' },
    async onSubmit({ email }) {
      await inviteMember(email);
      close();
      showSnackbar({ message: t('family.invite.sent', { email }) });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('family.invite.title')}
      message={t('family.invite.message')}
      submitLabel={t('family.invite.send')}
    >
      <FormField form={form} name="email" kind="otherEmail" autoFocus />
    </FormSheet>
  );
}
