import type { ReactElement } from 'react';

import { Badge, type BadgeProps, Column, FittedText, Row, Text } from '@/components/design-system';
import { listLinkedSubjects, SubjectBadge } from '@/components/household/SubjectLinks';
import { formatRowDate } from '@/components/items/describeItemRow';
import { ItemMark } from '@/components/items/ItemMark';
import { getDaysBetween, MAX_DATE } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { getPauseEndDate } from '@/domain/pauses';
import { getPrice } from '@/domain/prices';
import { isAutoRenewing, isOneTimePayment, isRecurring } from '@/domain/recurrence';
import { needsRenewal } from '@/domain/renewal';
import { getOutstandingDate } from '@/domain/schedule';
import { getEndReason } from '@/domain/status';
import { isInTrial } from '@/domain/trial';
import { useToday } from '@/hooks/useToday';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

const MARK_SIZE = 64;
const RESERVED_WIDTH = MARK_SIZE + spacing.xl;
/** A longer name is set smaller, so that it does not outweigh the price. */
const MAX_HEADING_LENGTH = 24;

/** Only what needs a person has a warning colour. */
function describeStatus(localizer: Localizer, item: Item, today: IsoDate): BadgeProps {
  const { t } = localizer;
  const endReason = getEndReason(item, today);
  if (endReason === 'cancelled') return { label: t('common.statuses.cancelled'), icon: 'cancel' };
  const dueDate = getOutstandingDate(item, today);
  if (dueDate !== null && dueDate < today) {
    const count = getDaysBetween(dueDate, today);
    return { label: t('payments.status.overdue', { count }), tint: 'red', icon: 'alert-circle-outline' };
  }
  const pauseEndDate = endReason === null ? getPauseEndDate(item, today) : null;
  if (pauseEndDate === MAX_DATE) return { label: t('payments.status.paused'), icon: 'pause' };
  if (pauseEndDate)
    return {
      label: t('payments.status.pausedUntil', { date: formatRowDate(localizer, pauseEndDate, today) }),
      icon: 'pause',
    };
  if (dueDate === null) {
    const isSkipped = isOneTimePayment(item) && item.charges[item.nextDate ?? '']?.state === 'skipped';
    if (isSkipped) return { label: t('payments.states.skipped'), icon: 'minus-circle-outline' };
    const label = t(isOneTimePayment(item) ? 'payments.states.paid' : 'payments.status.noMorePayments');
    return { label, tint: 'green', icon: 'check' };
  }
  const count = getDaysBetween(today, dueDate);
  const event = isAutoRenewing(item) ? 'renews' : 'due';
  return {
    label: count === 0 ? t(`items.detail.${event}.today`) : t(`items.detail.${event}.later`, { count }),
    icon: event === 'renews' ? 'autorenew' : 'clock-outline',
    tint:
      needsRenewal(item, today) && count <= Math.max(item.reminderDays, ...item.extraReminderDays)
        ? 'amber'
        : 'neutral',
  };
}

/** The top of a payment's or a vehicle item's screen: what it is, what it costs and when it is due. */
export function ItemHeader({ item }: { item: Item }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const today = useToday();
  const price = getPrice(item, today);
  const dueDate = getOutstandingDate(item, today);
  const isRunning = getEndReason(item, today) === null;
  const status = describeStatus(localizer, item, today);
  const dateText = dueDate && formatRowDate(localizer, dueDate, today);
  const dateLabel = isRecurring(item) && dueDate !== null && dueDate >= today ? 'next' : 'due';
  const schedule = [
    item.cycle && describeCycle(t, item.cycle, item.cycleInterval),
    dateText && t(`payments.header.${item.dateEstimated ? 'estimated' : dateLabel}`, { date: dateText }),
  ];

  return (
    <Column gap="md">
      <Row gap="lg" align="flex-start">
        <ItemMark item={item} size={MARK_SIZE} />
        <Column fill justify="center" style={{ minHeight: MARK_SIZE }}>
          <FittedText
            role="heading"
            variant={item.name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
            reservedWidth={RESERVED_WIDTH}
            selectable
          >
            {item.name}
          </FittedText>
          <Row wrap align="baseline" style={{ columnGap: spacing.sm }}>
            {price && (
              <FittedText variant="heading" reservedWidth={RESERVED_WIDTH}>
                {formatMoney(price.amountMinor, price.currency)}
              </FittedText>
            )}
            <Text variant="small" color="muted">
              {schedule.filter(Boolean).join(' · ')}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row wrap style={{ gap: 6 }}>
        <Badge {...status} />
        {isRunning && isInTrial(item, today) && (
          <Badge label={t('payments.status.trial')} tint="violet" icon="gift-outline" />
        )}
        {isRunning && isRecurring(item) && status.icon !== 'autorenew' && (
          <Badge
            label={t(item.autoRenew ? 'payments.header.automatic' : 'payments.header.manual')}
            icon={item.autoRenew ? 'autorenew' : 'hand-coin-outline'}
          />
        )}
        {item.amountVaries && <Badge label={t('payments.amountVaries')} icon="swap-vertical" />}
        {listLinkedSubjects(item).map((subject) => (
          <SubjectBadge key={subject.kind} subject={subject} />
        ))}
        <VisibilityBadge item={item} />
      </Row>
    </Column>
  );
}

function VisibilityBadge({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  return item.visibility === 'family' ? (
    <Badge label={t('common.visibility.family')} icon="account-multiple-outline" tint="blue" />
  ) : (
    <Badge label={t('common.visibility.private')} icon="lock-outline" />
  );
}
