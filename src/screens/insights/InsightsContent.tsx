import type { ReactElement } from 'react';

import { Button, Card, EmptyState, Row, Section } from '@/components/design-system';
import { CategoryChart } from '@/components/spending/CategoryChart';
import type { InsightPeriod, Insights } from '@/domain/insights/insights';
import type { IsoDate } from '@/domain/item';
import { sumAmounts } from '@/domain/spending';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CancellableSection, PriceRiseSection } from './ContractSections';
import { FigureTile } from './FigureTile';
import { MonthsCard } from './MonthsCard';
import { PeriodTotal } from './PeriodTotal';
import { useInsightBreakdowns } from './useInsightBreakdowns';

interface InsightsContentProps {
  insights: Insights;
  period: InsightPeriod;
  today: IsoDate;
  onSelectPeriod: (period: InsightPeriod) => void;
}

export function InsightsContent({ insights, period, today, onSelectPeriod }: InsightsContentProps): ReactElement {
  const { t, formatMoney, formatMoneyChange } = useLocalizer();
  const breakdowns = useInsightBreakdowns(insights, period);
  const { currency, rows, categories, savings, priceRises, ownShareRows } = insights;
  const otherPeriod = period === 'past' ? 'future' : 'past';

  return (
    <>
      {rows.length > 0 ? (
        <>
          <PeriodTotal insights={insights} period={period} breakdowns={breakdowns} />
          <MonthsCard insights={insights} onSelectMonth={breakdowns.showMonth} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="chart-bar"
            title={t(`insights.${period}.emptyTitle`)}
            message={t(`insights.${period}.emptyMessage`)}
          >
            <Button
              variant="secondary"
              label={t(`insights.${otherPeriod}.title`)}
              onPress={() => onSelectPeriod(otherPeriod)}
            />
          </EmptyState>
        </Card>
      )}
      {rows.length + savings.length + priceRises.length > 0 && (
        <Row wrap gap="sm" align="stretch">
          <FigureTile
            label={t('insights.savings.title')}
            value={formatMoney(sumAmounts(savings), currency)}
            tint={savings.length > 0 ? 'green' : undefined}
            onPress={breakdowns.showSavings}
          />
          <FigureTile
            label={t('insights.priceRises.title')}
            value={formatMoneyChange(sumAmounts(priceRises), currency)}
            tint={priceRises.length > 0 ? 'amber' : undefined}
            onPress={breakdowns.showPriceRises}
          />
          {ownShareRows && (
            <FigureTile
              label={t('insights.ownShare.title')}
              value={formatMoney(sumAmounts(ownShareRows), currency)}
              onPress={() => breakdowns.showOwnShare(ownShareRows)}
            />
          )}
        </Row>
      )}
      <PriceRiseSection insights={insights} period={period} />
      <CancellableSection insights={insights} today={today} />
      {categories.length > 0 && (
        <Section title={t('insights.byCategory')} note={t(`insights.${period}.amountKind`)}>
          <CategoryChart categories={categories} currency={currency} onSelect={breakdowns.showCategory} />
        </Section>
      )}
    </>
  );
}
