import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChipGroup, IconTile, ListCard, ListRow, Row, Section, Text, Touchable } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { useOpenItem } from '@/components/items/useOpenItem';
import { describeCharges } from '@/components/spending/describeCharges';
import { useBreakdown } from '@/components/spending/useBreakdown';
import type { ComingCharge } from '@/domain/comingCharges';
import type { DashboardTotal } from '@/domain/dashboardTotals';
import { getMonth } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { sumByItem } from '@/domain/spending';
import { formatMonthTitle } from '@/i18n/formatMonthTitle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

interface ComingChargesSectionProps {
  charges: ComingCharge[];
  total: DashboardTotal;
  today: IsoDate;
  onSeeAll: () => void;
}

const MAX_CARD_COUNT = 10;
const MARK_SIZE = 24;
const MAX_NAME_WIDTH = 104;

export function ComingChargesSection({
  charges,
  total,
  today,
  onSeeAll,
}: ComingChargesSectionProps): ReactElement | null {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const showBreakdown = useBreakdown();
  const { currency, chargesToPay, leftToPayMinor } = total;
  if (charges.length === 0 && leftToPayMinor === 0) return null;

  const leftToPayAction = {
    label: t('dashboard.leftThisMonth', { amount: formatMoney(leftToPayMinor, currency) }),
    onPress: () =>
      showBreakdown({
        title: t('dashboard.leftToPay'),
        subtitle: formatMonthTitle(localizer, getMonth(today)),
        currency,
        rows: sumByItem(chargesToPay),
        describeRow: (row) => describeCharges(localizer, row),
      }),
  };
  const moreLabel = t('dashboard.moreItems', { count: charges.length - MAX_CARD_COUNT });

  if (charges.length === 0) {
    return (
      <ListCard>
        <ListRow icon="wallet-outline" tint="coral" title={leftToPayAction.label} onPress={leftToPayAction.onPress} />
      </ListCard>
    );
  }
  return (
    <Section title={t('dashboard.comingCharges')} action={leftToPayMinor > 0 ? leftToPayAction : undefined}>
      <ChipGroup layout="scroll">
        {charges.slice(0, MAX_CARD_COUNT).map((charge) => (
          <ChargeCard key={charge.item.id} charge={charge} today={today} />
        ))}
        {charges.length > MAX_CARD_COUNT && (
          <Touchable label={moreLabel} onPress={onSeeAll} style={styles.card}>
            <IconTile icon="arrow-right" size={MARK_SIZE} />
            <Text variant="smallBold">{moreLabel}</Text>
          </Touchable>
        )}
      </ChipGroup>
    </Section>
  );
}

function ChargeCard({ charge: { item, date, price }, today }: { charge: ComingCharge; today: IsoDate }): ReactElement {
  const styles = useStyles();
  const { t, formatDate, formatMoney } = useLocalizer();
  const openItem = useOpenItem();
  const { fontScale } = useWindowDimensions();
  const amount = price && formatMoney(price.amountMinor, price.currency);
  const day = date === today ? t('common.today') : formatDate(date, 'dayMonth');
  return (
    <Touchable
      label={[item.name, amount, day].filter(Boolean).join(', ')}
      onPress={() => openItem(item)}
      style={styles.card}
    >
      <Row style={styles.line}>
        <ItemMark item={item} size={MARK_SIZE} />
        <Text variant="label" numberOfLines={1} style={{ maxWidth: MAX_NAME_WIDTH * fontScale }}>
          {item.name}
        </Text>
      </Row>
      <Row align="baseline" style={styles.line}>
        <Text variant="bodyBold">{amount ?? '–'}</Text>
        <Text variant="label" color="muted">
          {day}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { gap: 6 },
  card: {
    minWidth: 104,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
