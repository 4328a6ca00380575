import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { FormSheet, type SheetProps } from '@/components/design-system';
import { displayNameSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';

export function DisplayNameSheet({ close }: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const account = useAccount();
  const form = useAccountForm({
    schema: displayNameSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: ({ displayName }) => account.updateDisplayName(displayName).then(() => close()),
  });

  return (
    <FormSheet form={form} title={t('account.profile.editName')} submitLabel={t('common.save')}>
      <FormField form={form} name="displayName" hint={t('account.fields.displayNameHint')} autoFocus />
    </FormSheet>
  );
}
