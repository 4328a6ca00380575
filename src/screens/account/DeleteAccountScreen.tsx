import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { UnsentWorkList } from '@/components/account/UnsentWorkList';
import { Button, ListCard, ListRow, Screen, Section, SubmitButton, Text, useSheets } from '@/components/design-system';
import { HandoverSection } from '@/components/family/HandoverSection';
import { passwordSchema } from '@/domain/account/forms';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useFamily } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useLocalizer();
  const account = useAccount();
  const { group, isOwner } = useFamily();
  const { confirm } = useSheets();
  const form = useAccountForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    async onSubmit({ password }) {
      const unsentWork = await account.sendUnsentWork();
      const isConfirmed = await confirm({
        title: t('account.deletion.confirmTitle'),
        message: t('account.deletion.confirmMessage'),
        content: unsentWork && (
          <>
            <Text color="body">{t('account.deletion.unsentMessage')}</Text>
            <UnsentWorkList {...unsentWork} />
          </>
        ),
        confirmLabel: t('account.deletion.title'),
        destructive: true,
      });
      if (isConfirmed) await account.requestDeletion(password);
    },
  });

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={<SubmitButton form={form} variant="danger" label={t('account.deletion.action')} />}
    >
      <Section title={t('account.deletion.section')}>
        <ListCard>
          <ListRow
            icon="logout"
            tint="amber"
            title={t('account.deletion.nowTitle')}
            subtitle={t('account.deletion.nowMessage')}
          />
          {group && (
            <ListRow
              icon="account-multiple-outline"
              tint="blue"
              title={t('family.summary.title')}
              subtitle={t(isOwner ? 'account.deletion.familyOwnerMessage' : 'account.deletion.familyMemberMessage')}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            tint="red"
            title={t('account.deletion.laterTitle')}
            subtitle={t('account.deletion.laterMessage')}
          />
        </ListCard>
      </Section>
      <HandoverSection isLeaving />
      <Button
        variant="secondary"
        icon="tray-arrow-up"
        label={t('account.deletion.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
      <FormField form={form} name="password" hint={t('account.deletion.passwordHint')} />
    </Screen>
  );
}
