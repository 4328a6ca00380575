import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Card, Icon, Row, Section, Text, Touchable } from '@/components/design-system';
import type { Category } from '@/domain/item';
import type { CategoryTotal } from '@/domain/totals';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, sizes, spacing, useTheme } from '@/theme';

interface CategoryChartProps {
  /** Highest first. */
  totals: CategoryTotal[];
  currency: string;
  onSelectCategory: (category: Category) => void;
}

const BAR_HEIGHT = 8;
/** Keeps the smallest cost visible as a dot. */
const MIN_BAR_PERCENTAGE = 3;

export function CategoryChart({ totals, currency, onSelectCategory }: CategoryChartProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const { tints } = useTheme();
  const [isYearly, setIsYearly] = useState(false);
  const highestMinor = totals[0]?.yearlyMinor || 1;

  return (
    <Section
      title={t('items.dashboard.costByCategory')}
      action={{
        label: t(isYearly ? 'items.dashboard.perYear' : 'items.dashboard.perMonth'),
        onPress: () => setIsYearly(!isYearly),
      }}
    >
      <Card style={styles.card}>
        {totals.map(({ category, monthlyMinor, yearlyMinor }) => {
          const { icon, tint } = CATEGORY_STYLES[category];
          const name = t(`common.categories.${category}`);
          const amount = formatMoney(isYearly ? yearlyMinor : monthlyMinor, currency);
          return (
            <Touchable
              key={category}
              label={`${name}, ${amount}`}
              onPress={() => onSelectCategory(category)}
              style={styles.row}
            >
              <Row wrap justify="space-between" style={styles.labels}>
                <Row gap="sm" style={styles.name}>
                  <Icon name={icon} tint={tint} size={16} />
                  <Text variant="smallMedium">{name}</Text>
                </Row>
                <Text variant="smallBold">{amount}</Text>
              </Row>
              <Bar percentage={(100 * yearlyMinor) / highestMinor} color={tints[tint].accent} />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

function Bar({ percentage, color }: { percentage: number; color: string }): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: 500 })), [scale]);
  const width = `${Math.max(MIN_BAR_PERCENTAGE, percentage)}%`;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.inset }]}>
      <Animated.View style={[styles.growth, growthStyle]}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { minHeight: sizes.touchTarget, gap: 6, paddingVertical: spacing.sm },
  labels: { columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  track: { borderRadius: BAR_HEIGHT / 2 },
  growth: { transformOrigin: 'left' },
});
