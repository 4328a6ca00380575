import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { GrowingView, Row, Text, Touchable } from '@/components/design-system';
import { getMonthRange } from '@/domain/dates';
import type { MonthSpending } from '@/domain/insights/months';
import { listScaleTicks } from '@/domain/insights/scale';
import { getCurrencyDigits } from '@/domain/money';
import { formatMonthTitle } from '@/i18n/formatMonthTitle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing, type TintName, typography, useTheme } from '@/theme';

interface MonthChartProps {
  months: readonly MonthSpending[];
  currency: string;
  onSelectMonth: (month: MonthSpending) => void;
}

export const REGULAR_TINT: TintName = 'coral';
export const IRREGULAR_TINT: TintName = 'amber';

const PLOT_HEIGHT = 126;
const AXIS_HEIGHT = 22;
const BAR_RADIUS = 3;
/** The share of a month's column that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;

/** One bar for each month, with its irregular costs on top, and a scale. */
export function MonthChart({ months, currency, onSelectMonth }: MonthChartProps): ReactElement {
  const localizer = useLocalizer();
  const { formatDate, formatMoney, formatNumber } = localizer;
  const { colors, tints } = useTheme();
  const ticks = listScaleTicks(Math.max(...months.map(({ amountMinor }) => amountMinor)));
  const getHeight = (amountMinor: number): number => (PLOT_HEIGHT * Math.max(0, amountMinor)) / Math.max(...ticks);

  function renderSegment(index: number, bottom: number, top: number, tint: TintName): ReactElement | false {
    return (
      top > bottom && (
        <Rect
          x={`${(100 * (index + (1 - BAR_WIDTH_RATIO) / 2)) / months.length}%`}
          y={PLOT_HEIGHT - top}
          width={`${(100 * BAR_WIDTH_RATIO) / months.length}%`}
          height={top - bottom}
          rx={Math.min(BAR_RADIUS, (top - bottom) / 2)}
          fill={tints[tint].accent}
          stroke={colors.card}
        />
      )
    );
  }

  return (
    <Row gap="sm" align="flex-start" style={styles.chart}>
      <View style={styles.fill}>
        <View aria-hidden style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {[0, ...ticks].map((tick) => {
              const y = PLOT_HEIGHT - getHeight(tick);
              return <Line key={tick} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} />;
            })}
          </Svg>
        </View>
        <GrowingView from="bottom" style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {months.map(({ month, amountMinor, irregularMinor }, index) => {
              const regularHeight = getHeight(amountMinor - Math.max(0, irregularMinor));
              return (
                <G key={month}>
                  {renderSegment(index, 0, regularHeight, REGULAR_TINT)}
                  {renderSegment(index, regularHeight, getHeight(amountMinor), IRREGULAR_TINT)}
                </G>
              );
            })}
          </Svg>
        </GrowingView>
        <Row>
          {months.map((entry) => (
            <Touchable
              key={entry.month}
              label={`${formatMonthTitle(localizer, entry.month)}, ${formatMoney(entry.amountMinor, currency)}`}
              onPress={() => onSelectMonth(entry)}
              style={styles.column}
            >
              <Text variant="label" color="muted" allowFontScaling={false} numberOfLines={1} style={styles.monthLabel}>
                {formatDate(getMonthRange(entry.month).from, 'monthNarrow')}
              </Text>
            </Touchable>
          ))}
        </Row>
      </View>
      <View aria-hidden style={styles.scale}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="label"
            color="muted"
            align="right"
            allowFontScaling={false}
            style={{ height: PLOT_HEIGHT / ticks.length }}
          >
            {formatNumber(tick / 10 ** getCurrencyDigits(currency))}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, height: PLOT_HEIGHT },
  column: { flex: 1, height: PLOT_HEIGHT + AXIS_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  monthLabel: { fontSize: 11 },
  scale: { flexDirection: 'column-reverse', marginTop: -typography.label.lineHeight / 2 },
});
