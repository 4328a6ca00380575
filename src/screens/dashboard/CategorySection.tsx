import { type ReactElement, useMemo, useState } from 'react';

import { Section } from '@/components/design-system';
import { CategoryChart } from '@/components/spending/CategoryChart';
import { useBreakdown } from '@/components/spending/useBreakdown';
import { calculateCategoryCosts, type CategoryAmount } from '@/domain/categoryCosts';
import type { IsoDate, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import type { CurrencyTotal } from '@/domain/totals';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';

interface CategorySectionProps {
  items: Item[];
  today: IsoDate;
  total: CurrencyTotal;
}

export function CategorySection({ items, today, total }: CategorySectionProps): ReactElement | null {
  const { t, formatMoney } = useLocalizer();
  const showBreakdown = useBreakdown();
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  const categories = useMemo(() => calculateCategoryCosts(items, today, total, unit), [items, today, total, unit]);
  if (categories.length === 0) return null;

  function describePrice(item: Item): string | undefined {
    const price = getPrice(item, today);
    if (!price || !item.cycle) return undefined;
    return `${describeCycle(t, item.cycle, item.cycleInterval)} · ${formatMoney(price.amountMinor, price.currency)}`;
  }

  function showCategory({ category, rows }: CategoryAmount): void {
    void showBreakdown({
      title: t(`common.categories.${category}`),
      subtitle: t(`dashboard.averagePer.${unit}`),
      currency: total.currency,
      rows,
      describeRow: ({ item }) => describePrice(item),
    });
  }

  return (
    <Section
      title={t('dashboard.costByCategory')}
      action={{ label: t(`dashboard.averagePer.${unit}`), onPress: () => setUnit(unit === 'month' ? 'year' : 'month') }}
    >
      <CategoryChart categories={categories} currency={total.currency} onSelect={showCategory} />
    </Section>
  );
}
