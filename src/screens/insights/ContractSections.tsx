import type { ReactElement } from 'react';

import { PagedListCard, Section } from '@/components/design-system';
import { formatRowDate } from '@/components/items/describeItemRow';
import { useOpenItem } from '@/components/items/useOpenItem';
import { AmountRow } from '@/components/spending/AmountRow';
import type { InsightPeriod, Insights } from '@/domain/insights/insights';
import type { IsoDate } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeAmountChange } from './describeAmountChange';

const INITIAL_ROW_COUNT = 3;

export function PriceRiseSection({
  insights,
  period,
}: {
  insights: Insights;
  period: InsightPeriod;
}): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatMoneyChange } = localizer;
  const openItem = useOpenItem();
  const { currency, priceRises } = insights;
  if (priceRises.length === 0) return null;
  return (
    <Section title={t(`insights.${period}.priceRises`)}>
      <PagedListCard
        rows={priceRises}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={({ item, previousPriceMinor, priceMinor, amountMinor }) => (
          <AmountRow
            key={item.id}
            item={item}
            subtitle={describeAmountChange(localizer, previousPriceMinor, priceMinor, currency)}
            value={formatMoneyChange(amountMinor, currency)}
            caption={t('insights.perYear')}
            onPress={openItem}
          />
        )}
      />
    </Section>
  );
}

export function CancellableSection({ insights, today }: { insights: Insights; today: IsoDate }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const openItem = useOpenItem();
  const { currency, cancellableItems } = insights;
  if (cancellableItems.length === 0) return null;
  return (
    <Section title={t('insights.cancellable.title')}>
      <PagedListCard
        rows={cancellableItems}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={({ item, type, date, amountMinor }) => (
          <AmountRow
            key={item.id}
            item={item}
            subtitle={t(`insights.cancellable.${type}`, { date: formatRowDate(localizer, date, today) })}
            value={formatMoney(amountMinor, currency)}
            caption={t('insights.perYear')}
            onPress={openItem}
          />
        )}
      />
    </Section>
  );
}
