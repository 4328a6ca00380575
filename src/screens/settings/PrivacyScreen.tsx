import type { ReactElement } from 'react';

import { ListCard, ListRow, Screen } from '@/components/design-system';
import { useHasAccount } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { DataErasureRow } from './DataErasureRow';
import { TopicCard } from './TopicCard';

const TOPICS = [
  { key: 'server', icon: 'server-outline', tint: 'blue' },
  { key: 'family', icon: 'account-group-outline', tint: 'green' },
  { key: 'phone', icon: 'cellphone-lock', tint: 'violet' },
  { key: 'backups', icon: 'cloud-upload-outline', tint: 'amber' },
  { key: 'erasure', icon: 'delete-clock-outline', tint: 'coral' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useLocalizer();
  const hasAccount = useHasAccount();
  return (
    <Screen title={t('settings.privacy.title')}>
      {!hasAccount && (
        <TopicCard icon="cellphone-lock" tint="blue" title={t('sync.local.title')} text={t('sync.local.privacy')} />
      )}
      {TOPICS.map(({ key, icon, tint }) => (
        <TopicCard
          key={key}
          icon={icon}
          tint={tint}
          title={t(`settings.privacy.${key}.title`)}
          text={t(`settings.privacy.${key}.text`)}
        />
      ))}
      <ListCard>
        <ListRow
          icon="tray-arrow-up"
          tint="blue"
          title={t('settings.privacy.exportData')}
          onPress={() => navigation.navigate('Export')}
        />
        <DataErasureRow />
      </ListCard>
    </Screen>
  );
}
