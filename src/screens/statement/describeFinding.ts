import type { CompactRowProps } from '@/components/design-system';
import { MAX_DATE } from '@/domain/dates';
import type { ItemFields } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import type { Finding, NewFinding } from '@/domain/statements/reconciliation/types';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';

type RowText = Pick<CompactRowProps, 'subtitle' | 'value' | 'badge'>;

export function getFindingItem(finding: Finding): ItemFields {
  return finding.type === 'new' ? finding.fields : finding.item;
}

function describeSeries({ fields, status, debits }: NewFinding, { t, formatDate }: Localizer): string {
  if (status === 'dismissed') return t('statements.row.dismissed');
  if (fields.lastPaymentDate) return t('statements.row.ended', { date: formatDate(fields.lastPaymentDate) });
  const cycle = describeCycle(t, fields.cycle ?? 'one_time', fields.cycleInterval);
  return fields.amountVaries
    ? t('statements.row.varies', { cycle })
    : t('statements.row.charges', { cycle, count: debits.length });
}

export function describeFinding(finding: Finding, localizer: Localizer): RowText {
  const { t, formatDate, formatMoney } = localizer;
  switch (finding.type) {
    case 'new': {
      const price = getPrice(finding.fields, MAX_DATE);
      const value = price ? formatMoney(price.amountMinor, price.currency) : undefined;
      return { subtitle: describeSeries(finding, localizer), value };
    }
    case 'confirmed': {
      const count = finding.chargeCount;
      return {
        subtitle: count > 0 ? t('statements.result.chargesToConfirm', { count }) : t('statements.result.upToDate'),
      };
    }
    case 'priceChanged': {
      const { previousAmountMinor, amountMinor, currency } = finding;
      const label = t('statements.row.newPrice', { amount: formatMoney(amountMinor, currency) });
      if (previousAmountMinor === null)
        return { subtitle: t('statements.row.noPrice'), badge: { label, tint: 'blue' } };
      const isRise = amountMinor > previousAmountMinor;
      return {
        subtitle: t('statements.row.previousPrice', { amount: formatMoney(previousAmountMinor, currency) }),
        badge: { label, tint: isRise ? 'amber' : 'green', icon: isRise ? 'trending-up' : 'trending-down' },
      };
    }
    case 'scheduleChanged': {
      const { cycle, cycleInterval, nextDate } = finding.schedule;
      const values = {
        cycle: describeCycle(t, cycle ?? 'one_time', cycleInterval),
        date: formatDate(nextDate, 'dayMonth'),
      };
      return {
        subtitle: t('statements.row.schedule', values),
        badge: { label: t('statements.row.newSchedule'), tint: 'blue', icon: 'calendar-outline' },
      };
    }
    case 'stopped':
      return {
        subtitle: t('statements.row.ended', { date: formatDate(finding.lastPaidDate, 'dayMonth') }),
        badge: { label: t('statements.row.stopped'), tint: 'amber', icon: 'pause-circle-outline' },
      };
    case 'chargedInPause':
      return {
        subtitle: t('statements.row.paused', { date: formatDate(finding.pauseStartDate, 'dayMonth') }),
        badge: { label: t('statements.row.stillCharged'), tint: 'red', icon: 'alert-circle-outline' },
      };
    case 'stillCharged': {
      const key = finding.item.cancellationDate === finding.endDate ? 'cancelled' : 'finished';
      return {
        subtitle: t(`statements.row.${key}`, { date: formatDate(finding.endDate, 'dayMonth') }),
        badge: { label: t('statements.row.stillCharged'), tint: 'red', icon: 'alert-circle-outline' },
      };
    }
  }
}
