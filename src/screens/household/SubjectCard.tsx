import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Column, GradientCard, Icon, Row, Text } from '@/components/design-system';
import { CardFigure } from '@/components/household/CardFigure';
import { PersonAvatar } from '@/components/household/PersonAvatar';
import { describeItemRow } from '@/components/items/describeItemRow';
import { findPaymentCard, listPaidItems } from '@/domain/household/subjectPage';
import type { Item } from '@/domain/item';
import type { Subject } from '@/domain/subjects';
import { calculateTotals, type CurrencyTotal } from '@/domain/totals';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, LIGHT_THEME, spacing } from '@/theme';

import { describeMonthlyCosts } from './describeCosts';

/** The top of a subject's page: its name and what it costs. */
export function SubjectCard({ subject }: { subject: Subject<Item> }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const totals = calculateTotals(subject.items, useToday(), useSettings().defaultCurrency);
  if (subject.kind === 'paymentMethod') return <PaymentMethodCard subject={subject} totals={totals} />;

  return (
    <GradientCard gradient="navy">
      {subject.kind === 'vehicle' ? (
        <Row gap="md" justify="space-between">
          <Row align="stretch" style={styles.plate}>
            <View style={styles.plateBand} />
            <Text role="heading" variant="heading" style={styles.plateText}>
              {subject.name}
            </Text>
          </Row>
          <Icon name="car-outline" size={34} color="onGradient" />
        </Row>
      ) : (
        <Row gap="md">
          <PersonAvatar name={subject.name} size={52} />
          <Column fill>
            <Text role="heading" variant="heading" color="onGradient">
              {subject.name}
            </Text>
            <Text variant="small" color="onGradientMuted">
              {t('common.itemCount', { count: subject.items.length })}
            </Text>
          </Column>
        </Row>
      )}
      {totals.map((total) => (
        <CostFigures key={total.currency} total={total} />
      ))}
    </GradientCard>
  );
}

function CostFigures({ total: { monthlyMinor, yearlyMinor, currency } }: { total: CurrencyTotal }): ReactElement {
  const { t, formatMoney } = useLocalizer();
  return (
    <Row wrap style={{ columnGap: spacing.xxl, rowGap: spacing.sm }}>
      <CardFigure
        variant="heading"
        label={t('household.subjects.perMonth')}
        value={formatMoney(monthlyMinor, currency)}
      />
      <CardFigure
        variant="heading"
        label={t('household.subjects.perYear')}
        value={formatMoney(yearlyMinor, currency)}
      />
    </Row>
  );
}

function PaymentMethodCard({ subject, totals }: { subject: Subject<Item>; totals: CurrencyTotal[] }): ReactElement {
  const localizer = useLocalizer();
  const styles = useStyles();
  const today = useToday();
  const card = findPaymentCard(subject.items, today);
  const expiry = card && describeItemRow(localizer, card, today);
  const countText = localizer.t('household.subjects.paysItems', { count: listPaidItems(subject.items, today).length });
  return (
    <GradientCard gradient="navy" style={styles.paymentCard}>
      <Row wrap gap="sm" justify="space-between">
        <Icon name="credit-card-outline" size={28} color="onGradient" />
        {!!expiry?.dateText && <Badge {...expiry.badge} label={expiry.dateText} />}
      </Row>
      <Column>
        <Text role="heading" variant="heading" color="onGradient">
          {subject.name}
        </Text>
        <Text variant="small" color="onGradientMuted">
          {[countText, describeMonthlyCosts(localizer, totals)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A plate is dark on white in both themes.
  plate: { flexShrink: 1, borderRadius: spacing.sm, overflow: 'hidden', backgroundColor: colors.paper },
  plateBand: { width: 14, backgroundColor: LIGHT_THEME.tints.blue.foreground },
  plateText: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, color: LIGHT_THEME.colors.heading },
  paymentCard: { minHeight: 150, justifyContent: 'space-between' },
}));
