import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { useSheetControls } from '@/components/account/useSheetControls';
import { Sheet, useSnackbar } from '@/components/design-system';
import { emailSchema } from '@/domain/account/forms';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useFamilyActions } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';

export function InviteSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { inviteMember } = useFamilyActions();
  const showSnackbar = useSnackbar();
  const { sheetProps, close } = useSheetControls(onClosed);
  const form = useServerForm({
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
    <Sheet
      {...sheetProps}
      title={t('family.invite.title')}
      message={t('family.invite.message')}
      footer={<SubmitButton form={form} label={t('family.invite.send')} />}
    >
      <FormField form={form} name="email" kind="otherEmail" autoFocus />
    </Sheet>
  );
}
