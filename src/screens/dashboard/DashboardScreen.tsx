import type { ReactElement } from 'react';

import { AccountBanners } from '@/components/account/AccountBanners';
import { Avatar, LoadErrorState, LoadingState, TabScreen, Touchable } from '@/components/design-system';
import { FamilyBanners } from '@/components/family/FamilyBanners';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ReminderFailureBanner } from '@/components/reminders/ReminderFailureBanner';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { useOptionalUser } from '@/hooks/account/useCurrentUser';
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

export function DashboardScreen({ navigation, route }: TabScreenProps<'Dashboard'>): ReactElement {
  const { t, formatDate } = useLocalizer();
  const user = useOptionalUser();
  const { synchronize, hasAllItems } = useSyncStatus();
  const { data: items, isError, refetch } = useItems();
  const today = useToday();
  const hour = useLocalHour();
  const date = formatDate(today, 'weekdayDayMonth');
  const [firstName] = user?.displayName.trim().split(/\s+/) ?? [];

  function renderContent(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!items) return <LoadingState heroHeight={132} />;
    return (
      <>
        <IncompleteItemsNotice isEmpty={items.length === 0} />
        {(hasAllItems || items.length > 0) && (
          <DashboardContent
            items={items}
            today={today}
            hasAllItems={hasAllItems}
            expandsExpiringSoon={route.params?.expandsExpiringSoon ?? false}
          />
        )}
      </>
    );
  }

  return (
    <TabScreen
      title={t(`dashboard.${firstName ? 'greeting' : 'anonymousGreeting'}.${getDayPeriod(hour)}`, {
        name: firstName ?? '',
      })}
      subtitle={user ? date : `${date} · ${t('sync.local.title')}`}
      scrollResetKey={route.params?.scrollResetKey}
      onRefresh={synchronize}
      trailing={
        user && (
          <Touchable label={t('dashboard.account')} onPress={() => navigation.navigate('Account')}>
            <Avatar name={user.displayName} />
          </Touchable>
        )
      }
    >
      <SyncBanners />
      {user && <AccountBanners />}
      <FamilyBanners />
      <NotificationPermissionBanner />
      <ReminderFailureBanner />
      {renderContent()}
    </TabScreen>
  );
}
