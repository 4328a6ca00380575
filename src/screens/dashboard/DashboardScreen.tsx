import type { ReactElement } from 'react';

import { AccountBanners } from '@/components/account/AccountBanners';
import { OrphanedScanBanner } from '@/components/attachments/OrphanedScanBanner';
import { Avatar, LoadErrorState, LoadingState, TabScreen, Touchable } from '@/components/design-system';
import { FamilyBanners } from '@/components/family/FamilyBanners';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderFailureBanner } from '@/components/reminders/ReminderFailureBanner';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalHour } from '@/hooks/useLocalHour';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { TabScreenProps } from '@/navigation/routes';

import { DashboardContent } from './DashboardContent';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { displayName } = useCurrentUser();
  const { synchronize, isFirstSyncRunning, lastSyncedAt } = useSyncStatus();
  const { data: items, isError, refetch } = useItems();
  const today = useToday();
  const hour = useLocalHour();
  const [firstName = ''] = displayName.trim().split(/\s+/);

  function renderContent(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!items || (items.length === 0 && isFirstSyncRunning)) return <LoadingState heroHeight={176} />;
    return <DashboardContent items={items} today={today} hasAllItems={lastSyncedAt !== null} />;
  }

  return (
    <TabScreen
      title={t(`items.dashboard.greeting.${getDayPeriod(hour)}`, { name: firstName })}
      subtitle={formatDate(today, 'weekdayDayMonth')}
      onRefresh={synchronize}
      trailing={
        <Touchable label={t('items.dashboard.account')} onPress={() => navigation.navigate('Account')}>
          <Avatar name={displayName} />
        </Touchable>
      }
    >
      <SyncBanners />
      <AccountBanners />
      <FamilyBanners />
      <OrphanedScanBanner />
      <NotificationPermissionBanner />
      <ReminderFailureBanner />
      {renderContent()}
    </TabScreen>
  );
}
