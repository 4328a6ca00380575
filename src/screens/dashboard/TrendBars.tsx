import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { GrowingView } from '@/components/design-system';
import { calculateMonthlyTrend, type DashboardTotal } from '@/domain/dashboardTotals';
import type { IsoDate, Item } from '@/domain/item';
import { useTheme } from '@/theme';

interface TrendBarsProps {
  items: Item[];
  today: IsoDate;
  total: DashboardTotal;
  width: number;
}

const HEIGHT = 42;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.66;
const PAST_MONTH_OPACITY = 0.38;

/** The last twelve months at a glance. Insights, which the card opens, has their amounts as text. */
export function TrendBars({ items, today, total, width }: TrendBarsProps): ReactElement {
  const { colors } = useTheme();
  // This reads a year of every item's charges, so the first frame is drawn without it.
  const isReady = useDeferredValue(true, false);
  const amounts = useMemo(
    () => (isReady ? calculateMonthlyTrend(items, today, total) : null),
    [isReady, items, today, total],
  );
  if (!amounts) return <View style={{ width, height: HEIGHT }} />;

  const highestMinor = Math.max(1, ...amounts);
  const columnWidth = width / amounts.length;
  return (
    <GrowingView from="bottom">
      <Svg width={width} height={HEIGHT}>
        {amounts.map((amountMinor, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (HEIGHT * amountMinor) / highestMinor);
          return (
            <Rect
              key={index}
              x={(index + 1 - BAR_WIDTH_RATIO) * columnWidth}
              y={HEIGHT - height}
              width={BAR_WIDTH_RATIO * columnWidth}
              height={height}
              rx={MIN_BAR_HEIGHT / 2}
              fill={colors.onGradient}
              opacity={index === amounts.length - 1 ? 1 : PAST_MONTH_OPACITY}
            />
          );
        })}
      </Svg>
    </GrowingView>
  );
}
