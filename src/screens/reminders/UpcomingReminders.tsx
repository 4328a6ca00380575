import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button, Card, EmptyState, ListCard, ListRow, LoadingState, Section } from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import { useOpenItem } from '@/components/items/useOpenItem';
import { describeDay } from '@/components/reminders/describeDay';
import { useUpcomingReminders } from '@/hooks/reminders/useUpcomingReminders';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

export function UpcomingReminders(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const today = useToday();
  const { days, hasMore, hasFailed, retry } = useUpcomingReminders();

  return (
    <>
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tint="red"
          title={t('reminders.screen.failedTitle')}
          message={t('reminders.screen.failedMessage')}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      )}
      {days === null && !hasFailed && <LoadingState />}
      {days?.length === 0 && (
        <Card>
          <EmptyState
            icon="bell-sleep-outline"
            title={t('reminders.screen.emptyTitle')}
            message={t('reminders.screen.emptyMessage')}
          >
            <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
          </EmptyState>
        </Card>
      )}
      {days?.map(({ date, reminders }, index) => (
        <Section
          key={date}
          title={describeDay(date, today, 'weekdayDayMonth', localizer)}
          footer={hasMore && index === days.length - 1 ? t('reminders.screen.laterReminders') : undefined}
        >
          <ListCard>
            {reminders.map(({ key, item, description }) => (
              <ListRow
                key={key}
                leading={<CategoryTile category={item.category} size={38} />}
                title={item.name}
                subtitle={description}
                onPress={() => openItem(item)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
