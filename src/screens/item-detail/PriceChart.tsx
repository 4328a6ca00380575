import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/design-system';
import type { PriceStep } from '@/domain/prices';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing, useTheme } from '@/theme';

import { listPriceSegments, type PriceSegment } from './priceChartLayout';

const LABEL_HEIGHT = 22;
const PLOT_HEIGHT = 56;
const BASELINE = LABEL_HEIGHT + PLOT_HEIGHT;

function getTop(segment: PriceSegment): number {
  return BASELINE - segment.level * PLOT_HEIGHT;
}

/** A step line of the latest prices. A future price is dashed. */
export function PriceChart({ steps, currency }: { steps: PriceStep[]; currency: string }): ReactElement {
  const { t, formatMoney, formatDate } = useLocalizer();
  const { colors, tints } = useTheme();
  const segments = listPriceSegments(steps, useToday());
  const [width, setWidth] = useState(0);

  function describeSegment({ date, amountMinor }: PriceSegment): string {
    const amount = formatMoney(amountMinor, currency);
    return date ? t('payments.price.amountFrom', { amount, date: formatDate(date, 'long') }) : amount;
  }

  function renderLabels(segment: PriceSegment): ReactElement {
    const labelProps = { numberOfLines: 1, allowFontScaling: false, adjustsFontSizeToFit: true };
    const box = { left: segment.left * width, width: (segment.right - segment.left) * width };
    return (
      <View key={segment.left} style={[styles.labels, box]}>
        <Text {...labelProps} variant="labelBold" style={[styles.amount, { top: getTop(segment) - LABEL_HEIGHT }]}>
          {formatMoney(segment.amountMinor, currency)}
        </Text>
        <Text {...labelProps} variant="label" color="muted">
          {segment.date ? formatDate(segment.date, 'monthYearShort') : t('payments.price.earlier')}
        </Text>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={segments.map(describeSegment).join(', ')} style={styles.frame}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
        <Svg width={width} height={BASELINE}>
          {segments
            .filter((segment) => !segment.isFuture)
            .map((segment) => (
              <Rect
                key={segment.left}
                x={segment.left * width}
                y={getTop(segment)}
                width={(segment.right - segment.left) * width + 0.5}
                height={BASELINE - getTop(segment)}
                fill={tints.coral.background}
              />
            ))}
          {segments.map((segment, index) => (
            <Path
              key={segment.left}
              d={`M${segment.left * width} ${getTop(segments[index - 1] ?? segment)}V${getTop(segment)}H${segment.right * width}`}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap={segment.isFuture ? 'butt' : 'round'}
              strokeDasharray={segment.isFuture ? [5, 4] : undefined}
            />
          ))}
        </Svg>
        {segments.map(renderLabels)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.lg, paddingBottom: spacing.md },
  chart: { height: BASELINE + LABEL_HEIGHT },
  labels: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'flex-end' },
  amount: { position: 'absolute', left: spacing.xs, right: 0 },
});
