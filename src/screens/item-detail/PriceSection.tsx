import type { ReactElement } from 'react';

import { ListCard, ListRow, Section, useSheets } from '@/components/design-system';
import type { IsoDate, Item } from '@/domain/item';
import { getPrice, getPriceTrend, listPriceChanges, listPriceSteps } from '@/domain/prices';
import { useToday } from '@/hooks/useToday';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PriceChart } from './PriceChart';
import { PriceSheet } from './PriceSheet';

/** Renders nothing until the price has changed. */
export function PriceSection({ item }: { item: Item }): ReactElement | null {
  const { t, formatPercent, formatMoney, formatDate } = useLocalizer();
  const today = useToday();
  const { choose, openSheet } = useSheets();
  const changes = listPriceChanges(item);
  if (changes.length === 0) return null;
  const steps = listPriceSteps(item);
  const trend = getPriceTrend(item, today);
  const price = getPrice(item, today);

  async function editPriceChange(): Promise<void> {
    const changeDate = await choose<IsoDate | null>({
      title: t('payments.price.history'),
      subtitle: item.name,
      options: [
        ...(price ? [{ value: null, title: t('payments.price.add'), icon: 'plus', tint: 'coral' } as const] : []),
        ...[...changes].reverse().map(([date, { amountMinor, currency, cycle, cycleInterval }]) => ({
          value: date,
          icon: date > today ? ('clock-outline' as const) : ('pencil-outline' as const),
          title: t('payments.price.amountFrom', { amount: formatMoney(amountMinor, currency), date: formatDate(date) }),
          subtitle: cycle ? describeCycle(t, cycle, cycleInterval) : undefined,
        })),
      ],
    });
    if (changeDate !== undefined)
      void openSheet((close) => <PriceSheet item={item} changeDate={changeDate} close={close} />);
  }

  const percent = trend === null ? '' : formatPercent(Math.abs(trend));
  return (
    <Section
      title={t('payments.price.title')}
      figure={trend === null ? undefined : t(trend > 0 ? 'payments.price.up' : 'payments.price.down', { percent })}
    >
      <ListCard>
        {price && steps.length > 0 && <PriceChart steps={steps} currency={price.currency} />}
        <ListRow title={t('payments.price.history')} onPress={editPriceChange} />
      </ListCard>
    </Section>
  );
}
