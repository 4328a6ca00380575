import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps, Card, Column, FittedFigure, ProgressBar, Row, Text } from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import { describeExceptionalStatus, describeTrial } from '@/components/items/describeItem';
import { getDaysBetween } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { isAutoRenewing } from '@/domain/recurrence';
import { getNextDueDate } from '@/domain/schedule';
import { getItemStatus } from '@/domain/status';
import { describeCycle } from '@/i18n/describeCycle';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

interface SummaryCardProps {
  item: Item;
  today: IsoDate;
}

function describeDaysLeft(t: Translate, item: Item, today: IsoDate): BadgeProps {
  const count = getDaysBetween(today, getNextDueDate(item, today));
  const manualEvent = item.kind === 'document' ? 'expires' : 'due';
  const event = isAutoRenewing(item) ? 'renews' : manualEvent;
  return {
    label: count === 0 ? t(`items.detail.${event}.today`) : t(`items.detail.${event}.later`, { count }),
    icon: event === 'renews' ? 'autorenew' : 'clock-outline',
    tint: getItemStatus(item, today) === 'expiring' ? 'amber' : 'neutral',
  };
}

export function SummaryCard({ item, today }: SummaryCardProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const price = getPrice(item, today);
  const qualifier = item.vehiclePlate ?? item.holderName;
  const isActive = getItemStatus(item, today) !== 'cancelled';
  const trialBadge = isActive && describeTrial(t, item, today);

  return (
    <Card style={styles.card}>
      <CategoryTile category={item.category} size={60} />
      <Column gap="xs" style={styles.stretched}>
        <Text role="heading" variant="heading" align="center" selectable>
          {item.name}
        </Text>
        {!!qualifier && (
          <Text color="muted" align="center">
            {qualifier}
          </Text>
        )}
        {price && (
          <Row wrap align="baseline" justify="center" style={styles.price}>
            <FittedFigure variant="title">{formatMoney(price.amountMinor, price.currency)}</FittedFigure>
            {item.cycle && <Text color="muted">{describeCycle(t, item.cycle, item.cycleInterval)}</Text>}
          </Row>
        )}
      </Column>
      <Row wrap gap="xs" justify="center" style={styles.stretched}>
        <Badge {...(describeExceptionalStatus(t, item, today) ?? describeDaysLeft(t, item, today))} />
        {trialBadge && <Badge {...trialBadge} />}
        {item.visibility === 'family' ? (
          <Badge label={t('common.visibility.family')} icon="account-multiple-outline" tint="blue" />
        ) : (
          <Badge label={t('common.visibility.private')} icon="lock-outline" />
        )}
      </Row>
      {isActive && <Timeline item={item} today={today} />}
    </Card>
  );
}

/** The period that ends on the due date, or only that date when its start is unknown. */
function Timeline({ item, today }: SummaryCardProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const dueDate = getNextDueDate(item, today);
  const startDate = item.startDate;
  if (startDate === null) {
    return (
      <Text variant="bodyMedium" color="body" align="center">
        {formatDate(dueDate, 'long')}
      </Text>
    );
  }
  return (
    <Column gap="sm" style={styles.stretched}>
      <ProgressBar
        label={t('items.detail.progress', { date: formatDate(dueDate, 'long') })}
        progress={getDaysBetween(startDate, today) / getDaysBetween(startDate, dueDate)}
        tint={dueDate < today ? 'red' : 'coral'}
      />
      <Row gap="md" justify="space-between">
        <Text variant="small" color="muted">
          {formatDate(startDate)}
        </Text>
        <Text variant="smallBold" align="right">
          {formatDate(dueDate)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  stretched: { alignSelf: 'stretch' },
  price: { columnGap: spacing.sm },
});
