import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, Column, Icon, ListCard, RowFrame, Text } from '@/components/design-system';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';

const AVATAR_SIZE = 56;

export function ProfileCard(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { displayName, email } = useCurrentUser();
  const emailText = email ?? t('account.email.none');

  return (
    <ListCard>
      <RowFrame
        label={`${t('settings.account')}, ${displayName}, ${emailText}`}
        onPress={() => navigation.navigate('Account')}
      >
        <Avatar name={displayName} size={AVATAR_SIZE} />
        <Column fill>
          <Text variant="subheading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {emailText}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="muted" />
      </RowFrame>
      <SyncStatusRow />
    </ListCard>
  );
}
