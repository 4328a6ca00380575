import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';

import { FirstItemState } from '@/components/items/FirstItemState';
import { calculateDashboardTotals } from '@/domain/dashboardTotals';
import { listExpiringSoon } from '@/domain/expiringSoon';
import type { IsoDate, Item } from '@/domain/item';
import type { ItemFilter } from '@/domain/itemFilter';
import { calculateCategoryTotals } from '@/domain/totals';
import { useSettings } from '@/hooks/useSettings';

import { CategoryChart } from './CategoryChart';
import { ExpiringSoonSection } from './ExpiringSoonSection';
import { TotalsCard } from './TotalsCard';

interface DashboardContentProps {
  items: Item[];
  today: IsoDate;
  /** False until the first sync has ended; until then, an empty "Expiring soon" is no all-clear. */
  hasAllItems: boolean;
}

/** Memoized, so that a change of the sync status does not recalculate the totals. */
export const DashboardContent = memo(function DashboardContent(props: DashboardContentProps): ReactElement {
  const { items, today, hasAllItems } = props;
  const navigation = useNavigation();
  const { defaultCurrency } = useSettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);

  const totals = calculateDashboardTotals(items, today, defaultCurrency);
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];
  const categoryTotals = calculateCategoryTotals(items, today, total.currency);
  const expiringEntries = listExpiringSoon(items, today);
  const openItems = (filter: Partial<ItemFilter>): void =>
    navigation.navigate('Tabs', { screen: 'Items', params: { filter } });

  return (
    <>
      <TotalsCard
        total={total}
        leftToPayMinor={items.length === 0 ? null : total.leftToPayMinor}
        otherTotals={totals.filter((entry) => entry !== total)}
        onSelectCurrency={setSelectedCurrency}
      />
      {items.length === 0 && <FirstItemState />}
      {items.length > 0 && (hasAllItems || expiringEntries.length > 0) && (
        <ExpiringSoonSection entries={expiringEntries} today={today} onSeeAll={() => openItems({ isDueSoon: true })} />
      )}
      {categoryTotals.length > 0 && (
        <CategoryChart
          totals={categoryTotals}
          currency={total.currency}
          onSelectCategory={(category) => openItems({ category })}
        />
      )}
    </>
  );
});
