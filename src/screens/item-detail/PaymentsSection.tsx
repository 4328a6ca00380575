import { type ReactElement, useMemo, useState } from 'react';

import { CompactRow, Icon, ListCard, ListRow, Section, useSheets } from '@/components/design-system';
import { NewDateSheet } from '@/components/items/NewDateSheet';
import {
  type ChargeEvent,
  type ChargeState,
  getChargeState,
  isDueDateKey,
  listOutstandingCharges,
  listSettledCharges,
  sumCharges,
} from '@/domain/charges';
import { compareDates, getLaterDate } from '@/domain/dates';
import type { Item } from '@/domain/item';
import { isRenewedWithNewDate } from '@/domain/recurrence';
import { getOutstandingDate } from '@/domain/schedule';
import { useFamily } from '@/hooks/family/useFamily';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

import { ChargeSheet } from './ChargeSheet';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 24;

const STATE_ICONS: Record<ChargeState, { name: IconName; tint: TintName }> = {
  paid: { name: 'check-circle', tint: 'green' },
  skipped: { name: 'minus-circle-outline', tint: 'neutral' },
  refunded: { name: 'arrow-u-left-top', tint: 'blue' },
  overdue: { name: 'alert-circle-outline', tint: 'red' },
  upcoming: { name: 'clock-outline', tint: 'neutral' },
};

/** The next charge and all earlier ones, newest first. Each row opens its charge. */
export function PaymentsSection({ item }: { item: Item }): ReactElement | null {
  const { t, formatDate, formatMoney } = useLocalizer();
  const { today, userId } = useRecordContext();
  const { getMemberName } = useFamily();
  const { openSheet } = useSheets();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { events, totals } = useMemo(() => {
    const settled = listSettledCharges(item, today);
    const outstanding = listOutstandingCharges(
      item,
      today,
      getLaterDate(today, getOutstandingDate(item, today) ?? today),
    );
    return {
      events: [...settled, ...outstanding].sort((first, second) => compareDates(second.date, first.date)),
      totals: sumCharges(settled),
    };
  }, [item, today]);
  if (events.length === 0 && item.kind === 'document') return null;

  function describeCharge({ charge, key }: ChargeEvent, state: ChargeState): string {
    if (charge?.source === 'statement') return t('payments.source.statement');
    if (state !== 'paid') return t(`payments.states.${state}`);
    if (!isDueDateKey(key)) return t('payments.states.extra');
    if (!charge?.paidDate || charge.source === 'assumed') return t('payments.source.assumed');
    const date = formatDate(charge.paidDate, 'dayMonth');
    const name = charge.recordedBy && charge.recordedBy !== userId && getMemberName(charge.recordedBy);
    return name ? t('payments.source.member', { date, name }) : t('payments.source.user', { date });
  }

  function openCharge(event: ChargeEvent | null): void {
    const needsNewDate = isRenewedWithNewDate(item) && event?.charge === null;
    void openSheet((close) =>
      needsNewDate ? (
        <NewDateSheet item={item} close={close} />
      ) : (
        <ChargeSheet item={item} event={event} close={close} />
      ),
    );
  }

  function renderRow(event: ChargeEvent): ReactElement {
    const state = getChargeState(item, event, today);
    return (
      <CompactRow
        key={event.key}
        leading={<Icon {...STATE_ICONS[state]} size={22} />}
        title={formatDate(event.date)}
        subtitle={describeCharge(event, state)}
        value={event.amount ? formatMoney(event.amount.amountMinor, event.amount.currency) : undefined}
        onPress={() => openCharge(event)}
      />
    );
  }

  const amount = totals.map((total) => formatMoney(total.amountMinor, total.currency)).join(' + ');
  return (
    <Section title={t('payments.title')} figure={amount && t('payments.soFar', { amount })}>
      <ListCard>
        {events.slice(0, rowCount).map(renderRow)}
        {events.length > rowCount && (
          <ListRow
            title={t('payments.showEarlier')}
            value={t('payments.count', { count: events.length - rowCount })}
            trailing={<Icon name="chevron-down" size={20} color="muted" />}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        <ListRow
          title={t('payments.addExtra')}
          trailing={<Icon name="plus" size={20} color="primary" />}
          onPress={() => openCharge(null)}
        />
      </ListCard>
    </Section>
  );
}
