import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Row, Text, Touchable } from '@/components/design-system';
import type { IsoMonth } from '@/domain/dates';
import { useTheme } from '@/theme';

export interface ChartBar {
  month: IsoMonth;
  title: string;
  axisLabel: string;
  amount: string;
  /** The height relative to the tallest bar, from 0 to 1. */
  ratio: number;
}

interface ForecastChartProps {
  bars: readonly ChartBar[];
  selectedMonth: IsoMonth;
  onSelectMonth: (month: IsoMonth) => void;
}

const PLOT_HEIGHT = 104;
const AXIS_HEIGHT = 24;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
/** The share of a month's column that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;
const UNSELECTED_OPACITY = 0.36;
const GROWTH_DURATION_MS = 450;

export function ForecastChart({ bars, selectedMonth, onSelectMonth }: ForecastChartProps): ReactElement {
  const { colors, tints } = useTheme();
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withTiming(1, { duration: GROWTH_DURATION_MS })), [scale]);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  const columnPercent = 100 / bars.length;

  return (
    <View>
      <Animated.View aria-hidden style={[styles.plot, growthStyle]}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(({ month, ratio }, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, ratio * PLOT_HEIGHT);
            return (
              <Rect
                key={month}
                x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
                y={PLOT_HEIGHT - height}
                width={`${BAR_WIDTH_RATIO * columnPercent}%`}
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={ratio === 0 ? colors.inputBorder : tints.coral.accent}
                opacity={month === selectedMonth ? 1 : UNSELECTED_OPACITY}
              />
            );
          })}
        </Svg>
      </Animated.View>
      <Row>
        {bars.map(({ month, title, axisLabel, amount }) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            label={`${title}, ${amount}`}
            onPress={() => onSelectMonth(month)}
            style={styles.column}
          >
            <Text
              variant={month === selectedMonth ? 'labelBold' : 'label'}
              color={month === selectedMonth ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {axisLabel}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, right: 0, transformOrigin: 'bottom' },
  column: { flex: 1, height: PLOT_HEIGHT + AXIS_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
});
