import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { CategoryAmount } from '@/domain/categoryCosts';
import { sumAmounts } from '@/domain/spending';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, radii, sizes, spacing, useTheme } from '@/theme';

import { Card, GrowingView, Icon, Row, Text, Touchable } from '../design-system';

interface CategoryChartProps<Entry extends CategoryAmount> {
  /** Highest first. */
  categories: Entry[];
  currency: string;
  onSelect: (entry: Entry) => void;
}

const COLLAPSED_ROW_COUNT = 4;
const BAR_HEIGHT = 16;
const SEGMENT_GAP = 2;
/** A smaller share would be hidden by the gaps around it, so such categories share one grey segment. */
const MIN_SEGMENT_SHARE = 0.015;
const SMALL_SEGMENTS_OPACITY = 0.45;
/** Tells apart the first, second and later categories of one tint. */
const TINT_OPACITIES = [1, 0.6, 0.35];

/** One stacked bar above its text equivalent. A collapsed list ends with the sum of the remaining categories. */
export function CategoryChart<Entry extends CategoryAmount>(props: CategoryChartProps<Entry>): ReactElement {
  const { categories, currency, onSelect } = props;
  const { t, formatMoney, formatPercent } = useLocalizer();
  const { colors, tints } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount =
    isExpanded || categories.length <= COLLAPSED_ROW_COUNT + 1 ? categories.length : COLLAPSED_ROW_COUNT;
  const hiddenCategories = categories.slice(visibleCount);

  // Refunds can make a category negative, which a bar cannot show.
  const sumPositive = (entries: Entry[]): number => sumAmounts(entries.filter(({ amountMinor }) => amountMinor > 0));
  const getShare = (entries: Entry[]): number => sumPositive(entries) / (sumPositive(categories) || 1);
  const segments = categories.map((entry, index) => {
    const { tint } = CATEGORY_STYLES[entry.category];
    const previousEntries = categories.slice(0, index);
    const tintIndex = previousEntries.filter(({ category }) => CATEGORY_STYLES[category].tint === tint).length;
    const opacity = TINT_OPACITIES[tintIndex % TINT_OPACITIES.length];
    return { entry, color: tints[tint].accent, opacity, start: getShare(previousEntries), share: getShare([entry]) };
  });

  const smallSegmentsStart = segments.find(({ share }) => share < MIN_SEGMENT_SHARE)?.start;

  return (
    <Card style={styles.card}>
      <GrowingView from="left" style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {smallSegmentsStart !== undefined && (
            <Rect
              x={`${100 * smallSegmentsStart}%`}
              width="100%"
              height={BAR_HEIGHT}
              fill={colors.inputBorder}
              fillOpacity={SMALL_SEGMENTS_OPACITY}
            />
          )}
          {segments
            .filter(({ share }) => share >= MIN_SEGMENT_SHARE)
            .map(({ entry, color, opacity, start, share }) => (
              <Rect
                key={entry.category}
                x={`${100 * start}%`}
                y={-SEGMENT_GAP}
                width={`${100 * share}%`}
                height={BAR_HEIGHT + 2 * SEGMENT_GAP}
                fill={color}
                fillOpacity={opacity}
                stroke={colors.card}
                strokeWidth={SEGMENT_GAP}
              />
            ))}
        </Svg>
      </GrowingView>
      {segments.slice(0, visibleCount).map(({ entry, color, opacity, share }) => (
        <LegendRow
          key={entry.category}
          leading={<View style={[styles.swatch, { backgroundColor: color, opacity }]} />}
          name={t(`common.categories.${entry.category}`)}
          share={formatPercent(share)}
          amount={formatMoney(entry.amountMinor, currency)}
          onPress={() => onSelect(entry)}
        />
      ))}
      {hiddenCategories.length > 0 && (
        <LegendRow
          leading={<Icon name="chevron-down" size={16} color="muted" />}
          name={t('insights.moreCategories', { count: hiddenCategories.length })}
          share={formatPercent(getShare(hiddenCategories))}
          amount={formatMoney(sumAmounts(hiddenCategories), currency)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

interface LegendRowProps {
  leading: ReactElement;
  name: string;
  share: string;
  amount: string;
  onPress: () => void;
}

function LegendRow({ leading, name, share, amount, onPress }: LegendRowProps): ReactElement {
  return (
    <Touchable label={`${name}, ${share}, ${amount}`} onPress={onPress} style={styles.row}>
      {leading}
      <Row fill wrap style={styles.labels}>
        <Text variant="smallMedium">{name}</Text>
        <Text variant="small" color="muted">
          {share}
        </Text>
        <Text variant="smallBold" align="right" style={styles.amount}>
          {amount}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  bar: { height: BAR_HEIGHT, marginBottom: spacing.xs, borderRadius: radii.pill, overflow: 'hidden' },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, margin: 3, borderRadius: 5 },
  labels: { columnGap: spacing.sm },
  amount: { flexGrow: 1 },
});
