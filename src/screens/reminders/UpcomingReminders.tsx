import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, ListCard, ListRow, LoadingState, Section, Text } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { useOpenItem } from '@/components/items/useOpenItem';
import { describeDay } from '@/components/reminders/describeDay';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { useUpcomingReminders } from '@/hooks/reminders/useUpcomingReminders';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

export function UpcomingReminders(): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const today = useToday();
  const { days, hasMore, hasFailed } = useUpcomingReminders();
  const { hasAllItems } = useSyncStatus();

  if (days === null || days.length === 0) {
    // An empty list would be misleading beside the screen's failure banner.
    if (hasFailed) return null;
    if (days === null) return <LoadingState />;
    if (!hasAllItems) return <IncompleteItemsNotice isEmpty />;
    return (
      <Card>
        <EmptyState
          icon="bell-sleep-outline"
          title={t('reminders.screen.emptyTitle')}
          message={t('reminders.screen.emptyMessage')}
        >
          <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <>
      <Text role="heading" variant="subheading" style={styles.heading}>
        {t('reminders.screen.upcoming')}
      </Text>
      {days.map(({ date, reminders }, index) => (
        <Section
          key={date}
          title={describeDay(date, today, 'weekdayDayMonth', localizer)}
          footer={hasMore && index === days.length - 1 ? t('reminders.screen.laterReminders') : undefined}
        >
          <ListCard>
            {reminders.map(({ key, item, title, description }) => (
              <ListRow
                key={key}
                leading={<ItemMark item={item} size={38} />}
                title={title}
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

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
});
