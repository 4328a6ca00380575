import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Column, GradientCard, Icon, Row, Text } from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import { getCurrencyDigits } from '@/domain/money';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, type IconName, radii, spacing, type TintName, useTheme } from '@/theme';

/** The drawing has a fixed size, and is scaled to the space that the screen's text leaves. */
const CANVAS = { width: 340, height: 360 };
const ROW_HEIGHT = 80;
/** Rows are left out before their text becomes smaller than this. */
const MIN_LEGIBLE_SCALE = 0.7;
const MAX_SCALE = 1.2;
const BAR_HEIGHTS = [18, 26, 20, 44, 22, 30];
const MAX_BAR_HEIGHT = Math.max(...BAR_HEIGHTS);
const SAMPLE_TOTAL = 1284;

const SAMPLE_ROWS: SampleRowProps[] = [
  { category: 'streaming', dayCount: 2, icon: 'autorenew', tint: 'neutral', offset: -8, angle: -2.5 },
  {
    category: 'vehicle_inspection',
    dayCount: 7,
    icon: 'account-multiple-outline',
    tint: 'blue',
    offset: 10,
    angle: 1.5,
  },
  { category: 'passport', dayCount: 180, icon: 'bell-ring-outline', tint: 'coral', offset: -4, angle: -1 },
];

function fitCanvas({ width, height }: LayoutRectangle): { rowCount: number; scale: number } {
  const missingHeight = Math.max(0, CANVAS.height - height / MIN_LEGIBLE_SCALE);
  const hiddenRowCount = Math.min(SAMPLE_ROWS.length - 1, Math.ceil(missingHeight / ROW_HEIGHT));
  return {
    rowCount: SAMPLE_ROWS.length - hiddenRowCount,
    scale: Math.min(MAX_SCALE, width / CANVAS.width, height / (CANVAS.height - hiddenRowCount * ROW_HEIGHT)),
  };
}

/** A picture of the app: a monthly total, and a subscription, a car and a passport that are coming due. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const [layout, setLayout] = useState<{ rowCount: number; scale: number } | null>(null);

  return (
    <GradientCard aria-hidden style={styles.card} onLayout={(event) => setLayout(fitCanvas(event.nativeEvent.layout))}>
      {layout && (
        <Column gap="md" justify="center" style={[styles.canvas, { transform: [{ scale: layout.scale }] }]}>
          <SampleTotal />
          {SAMPLE_ROWS.slice(0, layout.rowCount).map((row, index) => (
            <Animated.View key={row.category} entering={FadeInDown.delay(120 * (index + 1)).duration(400)}>
              <SampleRow {...row} />
            </Animated.View>
          ))}
        </Column>
      )}
    </GradientCard>
  );
}

function SampleTotal(): ReactElement {
  const styles = useStyles();
  const { t, formatMoney } = useLocalizer();
  const { defaultCurrency } = useSettings();

  return (
    <Row gap="md" align="flex-end" style={styles.total}>
      <Column fill>
        <Text variant="overline" color="onGradientMuted" allowFontScaling={false}>
          {t('account.welcome.sampleTotal')}
        </Text>
        <Text variant="title" color="onGradient" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
          {formatMoney(SAMPLE_TOTAL * 10 ** getCurrencyDigits(defaultCurrency), defaultCurrency)}
        </Text>
      </Column>
      <Row gap="xs" align="flex-end" style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }, height < MAX_BAR_HEIGHT && styles.lowBar]} />
        ))}
      </Row>
    </Row>
  );
}

interface SampleRowProps {
  category: 'streaming' | 'vehicle_inspection' | 'passport';
  dayCount: number;
  icon: IconName;
  tint: TintName;
  offset: number;
  angle: number;
}

function SampleRow({ category, dayCount, icon, tint, offset, angle }: SampleRowProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const { t } = useLocalizer();

  return (
    <Row gap="md" style={[styles.row, { transform: [{ translateX: offset }, { rotate: `${angle}deg` }] }]}>
      <CategoryTile category={category} />
      <Column fill>
        <Text variant="bodyBold" allowFontScaling={false}>
          {t(`account.welcome.sampleNames.${category}`)}
        </Text>
        <Text variant="small" color="muted" allowFontScaling={false}>
          {t('account.welcome.sampleDue', { count: dayCount })}
        </Text>
      </Column>
      <View style={[styles.rowMark, { backgroundColor: tints[tint].background }]}>
        <Icon name={icon} tint={tint} size={18} />
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flex: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { ...CANVAS, position: 'absolute', paddingHorizontal: spacing.xxl + spacing.xs },
  total: { marginBottom: spacing.sm },
  bars: { paddingBottom: spacing.sm },
  bar: { width: 8, borderRadius: 4, backgroundColor: colors.onGradient },
  lowBar: { opacity: 0.4 },
  row: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.floating },
  rowMark: { padding: 7, borderRadius: radii.pill },
}));
