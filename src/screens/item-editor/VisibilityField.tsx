import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FieldRow, useSheets } from '@/components/design-system';
import { useHasAccount, useUserId } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

/** Only the item's owner changes its visibility; `ownerId` is null for a new item. */
export function VisibilityField({
  values,
  onChange,
  ownerId,
}: ItemFormProps & { ownerId: string | null }): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { choose, confirm } = useSheets();
  const { groupId } = useFamily();
  const hasAccount = useHasAccount();
  const userId = useUserId();
  const isOwner = ownerId === null || ownerId === userId;

  async function offerInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('items.editor.noFamilyTitle'),
      message: t('items.editor.noFamilyMessage'),
      confirmLabel: t('items.editor.openFamily'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) navigation.navigate('Family');
  }

  async function chooseVisibility(): Promise<void> {
    const visibility = await choose({
      title: t('common.fields.visibility'),
      selectedValue: values.visibility,
      options: [
        {
          value: 'private',
          title: t('common.visibility.private'),
          subtitle: t('items.editor.onlyYou'),
          icon: 'lock-outline',
        },
        {
          value: 'family',
          title: t('common.visibility.family'),
          subtitle: t('items.editor.wholeFamily'),
          icon: 'account-multiple-outline',
          tint: 'blue',
        },
      ],
    });
    if (visibility === 'private') onChange({ visibility, groupId: null });
    if (visibility !== 'family') return;
    if (groupId === null) await offerInvitation();
    else onChange({ visibility, groupId });
  }

  if (!hasAccount) return null;
  return (
    <FieldRow
      label={t('common.fields.visibility')}
      value={t(`common.visibility.${values.visibility}`)}
      onPress={isOwner ? chooseVisibility : undefined}
    />
  );
}
