import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { FirstItemState } from '@/components/items/FirstItemState';
import { listAttentionItems } from '@/domain/attention';
import { listComingCharges } from '@/domain/comingCharges';
import { calculateDashboardTotals } from '@/domain/dashboardTotals';
import type { IsoDate, Item } from '@/domain/item';
import { useSettings } from '@/hooks/useSettings';

import { CategorySection } from './CategorySection';
import { ComingChargesSection } from './ComingChargesSection';
import { ExpiringSoonSection } from './ExpiringSoonSection';
import { TotalsCard } from './TotalsCard';

interface DashboardContentProps {
  items: Item[];
  today: IsoDate;
  /** While false, an empty "Expiring soon" is hidden, because a missing item may be due. */
  hasAllItems: boolean;
  expandsExpiringSoon: boolean;
}

/** Memoized, so that a change of the sync status does not render it again. */
export const DashboardContent = memo(function DashboardContent(props: DashboardContentProps): ReactElement {
  // The Dashboard stays mounted under every screen. Its totals must not delay the paint of a save made there.
  const { items, today, hasAllItems, expandsExpiringSoon } = useDeferredValue(props);
  const navigation = useNavigation();
  const { defaultCurrency } = useSettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);

  const totals = useMemo(
    () => calculateDashboardTotals(items, today, defaultCurrency),
    [items, today, defaultCurrency],
  );
  const attentionItems = useMemo(() => listAttentionItems(items, today), [items, today]);
  const comingCharges = useMemo(() => listComingCharges(items, today), [items, today]);
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];
  const openDueItems = (): void =>
    navigation.navigate('Tabs', { screen: 'Items', params: { filter: { isDueSoon: true } } });

  return (
    <>
      <TotalsCard
        items={items}
        today={today}
        total={total}
        otherTotals={totals.filter((entry) => entry !== total)}
        onSelectCurrency={setSelectedCurrency}
      />
      {items.length === 0 && <FirstItemState />}
      {items.length > 0 && (hasAllItems || attentionItems.length > 0) && (
        <ExpiringSoonSection
          items={attentionItems}
          isExpanded={expandsExpiringSoon}
          today={today}
          onSeeAll={attentionItems.length + comingCharges.length > 0 ? openDueItems : undefined}
        />
      )}
      <ComingChargesSection charges={comingCharges} total={total} today={today} onSeeAll={openDueItems} />
      <CategorySection items={items} today={today} total={total} />
    </>
  );
});
