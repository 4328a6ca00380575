import { type ReactElement, useMemo, useState } from 'react';

import {
  Button,
  Card,
  EmptyState,
  LoadErrorState,
  LoadingState,
  Screen,
  SegmentedControl,
} from '@/components/design-system';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { calculateInsights, type InsightPeriod } from '@/domain/insights/insights';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { CurrencyButton } from './CurrencyButton';
import { InsightsContent } from './InsightsContent';

const PERIODS = ['past', 'future'] as const;

export function InsightsScreen({ navigation, route }: ScreenProps<'Insights'>): ReactElement {
  const { t } = useLocalizer();
  const { defaultCurrency } = useSettings();
  const { hasAllItems } = useSyncStatus();
  const { data: items, isError, refetch } = useItems();
  const today = useToday();
  const [period, setPeriod] = useState<InsightPeriod>('past');
  const [currency, setCurrency] = useState(route.params.currency);
  const insights = useMemo(
    () => items && calculateInsights(items, today, { period, currency, defaultCurrency }),
    [items, today, period, currency, defaultCurrency],
  );

  function renderContent(): ReactElement | null {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!insights) return <LoadingState heroHeight={260} rowCount={2} />;
    if (insights.currencies.length === 0) {
      if (!hasAllItems) return null;
      return (
        <Card>
          <EmptyState icon="chart-bar" title={t('insights.empty.title')} message={t('insights.empty.message')}>
            <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
          </EmptyState>
        </Card>
      );
    }
    return (
      <>
        <SegmentedControl
          label={t('insights.period')}
          options={PERIODS.map((value) => ({ value, label: t(`insights.${value}.title`) }))}
          value={period}
          onChange={setPeriod}
        />
        <InsightsContent
          key={`${period}:${insights.currency}`}
          insights={insights}
          period={period}
          today={today}
          onSelectPeriod={setPeriod}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('insights.title')}
      trailing={
        insights &&
        insights.currencies.length > 1 && (
          <CurrencyButton currency={insights.currency} currencies={insights.currencies} onSelect={setCurrency} />
        )
      }
    >
      {items && <IncompleteItemsNotice isEmpty={insights?.currencies.length === 0} />}
      {renderContent()}
    </Screen>
  );
}
