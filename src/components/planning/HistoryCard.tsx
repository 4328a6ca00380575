import { type ReactElement, useState } from 'react';

import { toIsoDate } from '@/domain/dates';
import type { IsoTimestamp, Item } from '@/domain/item';
import {
  type CyclePrice,
  getPriceTrend,
  type HistoryEvent,
  listHistoryEvents,
  type PriceTrend,
} from '@/domain/planning/history';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName } from '@/theme';

import { Column, DetailRow, IconTile, ListCard, RowFrame, Section, Text } from '../design-system';

const COLLAPSED_EVENT_COUNT = 3;

const EVENT_ICONS: Record<HistoryEvent['type'], IconName> = {
  price: 'tag-outline',
  renewal: 'autorenew',
  dateChange: 'calendar-edit-outline',
};

function formatTimestamp({ formatDate }: Localizer, timestamp: IsoTimestamp): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

function describePrice({ t, formatMoney }: Localizer, price: CyclePrice | null, showsCycle: boolean): string {
  if (price === null) return t('common.notSet');
  const amount = formatMoney(price.amountMinor, price.currency);
  return showsCycle && price.cycle ? `${amount} (${describeCycle(t, price.cycle, price.cycleInterval)})` : amount;
}

function describeChange(localizer: Localizer, event: HistoryEvent): string {
  if (event.type !== 'price') {
    // No-break spaces make a narrow row wrap at the arrow, not inside a date.
    return [event.previousDate, event.date]
      .map((date) => localizer.formatDate(date).replace(/ /g, '\u00a0'))
      .join(' → ');
  }
  const { previousPrice, price } = event;
  const showsCycle = previousPrice?.cycle !== price?.cycle || previousPrice?.cycleInterval !== price?.cycleInterval;
  return `${describePrice(localizer, previousPrice, showsCycle)} → ${describePrice(localizer, price, showsCycle)}`;
}

/** Renewals and price changes, with their authors. Renders nothing for an item that has never changed. */
export function HistoryCard({ item }: { item: Item }): ReactElement | null {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = listHistoryEvents(item);
  const trend = getPriceTrend(item);
  if (events.length === 0) return null;

  const toggleAction = {
    label: t(isExpanded ? 'planning.history.showLess' : 'planning.history.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('planning.history.title')}
      action={events.length > COLLAPSED_EVENT_COUNT ? toggleAction : undefined}
    >
      <ListCard>
        {trend && <TrendRow trend={trend} />}
        {(isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT)).map((event) => (
          <EventRow key={event.key} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}

function TrendRow({ trend }: { trend: PriceTrend }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMoney, formatPercent } = localizer;
  const direction = trend.differenceMinor > 0 ? 'up' : 'down';
  const change = t(`planning.history.${direction}.${trend.period}`, {
    amount: formatMoney(Math.abs(trend.differenceMinor), trend.currency),
  });
  return (
    <DetailRow
      icon={`trending-${direction}`}
      tint={direction === 'up' ? 'coral' : 'green'}
      label={t('planning.history.priceSince', { date: formatTimestamp(localizer, trend.since) })}
      value={trend.ratio === null ? change : `${change} (${formatPercent(Math.abs(trend.ratio))})`}
    />
  );
}

function useAuthorName(userId: string | null): string {
  const { t } = useLocalizer();
  const { getMemberName } = useFamily();
  const currentUser = useCurrentUser();
  if (userId === currentUser.id) return t('common.you');
  return (userId && getMemberName(userId)) ?? t('planning.history.formerMember');
}

function EventRow({ event }: { event: HistoryEvent }): ReactElement {
  const localizer = useLocalizer();
  const authorName = useAuthorName(event.userId);
  return (
    <RowFrame label="">
      <IconTile icon={EVENT_ICONS[event.type]} size={38} />
      <Column fill accessible>
        <Text variant="small" color="muted">
          {localizer.t(`planning.history.events.${event.type}`)}
        </Text>
        <Text variant="bodyMedium">{describeChange(localizer, event)}</Text>
        <Text variant="label" color="muted">
          {`${authorName} · ${formatTimestamp(localizer, event.changedAt)}`}
        </Text>
      </Column>
    </RowFrame>
  );
}
