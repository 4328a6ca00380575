import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { useSheetControls } from '@/components/account/useSheetControls';
import { Sheet } from '@/components/design-system';
import { displayNameSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useLocalizer } from '@/i18n/useLocalizer';

export function DisplayNameSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();
  const account = useAccount();
  const { sheetProps, close } = useSheetControls(onClosed);
  const form = useServerForm({
    schema: displayNameSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: ({ displayName }) => account.updateDisplayName(displayName).then(close),
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('account.profile.editName')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FormField form={form} name="displayName" hint={t('account.fields.displayNameHint')} autoFocus />
    </Sheet>
  );
}
