import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Category, Item } from '@/domain/item';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, type GradientName, sizes, spacing } from '@/theme';

import { Badge, Column, GradientCard, Icon, Row, Text, Touchable } from '../design-system';
import { describeItemRow } from '../items/describeItemRow';
import { useCopyText } from '../useCopyText';
import { CardFigure } from './CardFigure';
import { findCardSubject, useOpenSubject } from './SubjectLinks';

const GRADIENTS_BY_CATEGORY: Partial<Record<Category, GradientName>> = {
  passport: 'burgundy',
  id_card: 'blue',
  driving_licence: 'plum',
  visa: 'plum',
  health_card: 'green',
  vaccination_card: 'green',
  warranty: 'bronze',
  vehicle_registration: 'blue',
  payment_card: 'navy',
};

function getGradient(item: Item): GradientName {
  return item.cancelled ? 'slate' : (GRADIENTS_BY_CATEGORY[item.category] ?? 'slate');
}

/** A document as a card, with its holder, its number to copy and its expiry. */
export function WalletCard({ item }: { item: Item }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const copyText = useCopyText();
  const openSubject = useOpenSubject();
  const { badge } = describeItemRow(localizer, item, useToday());
  const { category, documentNumber, nextDate } = item;
  const subject = findCardSubject(item);
  const numberLabel = t(category === 'warranty' ? 'common.fields.serialNumber' : 'household.wallet.number');
  const expiryText = nextDate === null ? t('household.row.neverExpires') : formatDate(nextDate);

  return (
    <GradientCard gradient={getGradient(item)} style={styles.largeCard}>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm" style={styles.title}>
          <Icon name={CATEGORY_STYLES[category].icon} size={28} color="onGradient" />
          <Text role={subject ? 'heading' : undefined} variant="subheading" color="onGradient">
            {subject ? item.name : t(`common.categories.${category}`)}
          </Text>
        </Row>
        {badge && <Badge {...badge} />}
      </Row>
      <Column gap={subject ? 'xs' : 'md'}>
        {subject ? (
          <Touchable label={subject.name} onPress={() => openSubject(subject)} style={styles.subject}>
            <Text variant="heading" color="onGradient" style={styles.title}>
              {subject.name}
            </Text>
            <Icon name="chevron-right" color="onGradientMuted" />
          </Touchable>
        ) : (
          <Text role="heading" variant="heading" color="onGradient">
            {item.name}
          </Text>
        )}
        <Row wrap align="flex-end" style={styles.figures}>
          {!!documentNumber && (
            <Touchable
              label={t('household.copy.label', { name: `${numberLabel} ${documentNumber}` })}
              onPress={() => copyText(documentNumber)}
              style={styles.number}
            >
              <CardFigure
                label={numberLabel}
                value={documentNumber}
                trailing={<Icon name="content-copy" size={16} color="onGradient" />}
              />
            </Touchable>
          )}
          <CardFigure
            label={nextDate === null ? null : t('household.wallet.expires')}
            value={item.dateEstimated ? t('household.row.estimated', { date: expiryText }) : expiryText}
          />
        </Row>
      </Column>
    </GradientCard>
  );
}

interface SmallWalletCardProps {
  item: Item;
  /** Makes the card a checkbox. */
  checked?: boolean;
  onPress: (item: Item) => void;
  onLongPress: (item: Item) => void;
}

/** A document in a grid under its holder's name. */
export function SmallWalletCard({ item, checked, onPress, onLongPress }: SmallWalletCardProps): ReactElement {
  const localizer = useLocalizer();
  const { dateText, badge } = describeItemRow(localizer, item, useToday());
  const caption = [item.vehiclePlate, dateText].filter(Boolean).join(' · ');
  const familyText = item.visibility === 'family' && localizer.t('common.visibility.family');

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      label={[item.name, caption, badge?.label, item.holderName, familyText].filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      onLongPress={() => onLongPress(item)}
      style={styles.fill}
    >
      <GradientCard compact gradient={getGradient(item)} style={styles.smallCard}>
        <Column>
          <Text variant="bodyBold" color="onGradient" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="label" color="onGradientMuted">
            {caption}
          </Text>
        </Column>
        <Row wrap gap="xs" justify="space-between">
          <Icon name={CATEGORY_STYLES[item.category].icon} color="onGradient" />
          {checked === undefined ? (
            badge && <Badge {...badge} />
          ) : (
            <Icon name={checked ? 'check-circle' : 'circle-outline'} color="onGradient" />
          )}
        </Row>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  largeCard: { minHeight: 196, justifyContent: 'space-between' },
  // Reversed, so that the name comes first in reading order.
  smallCard: { flexDirection: 'column-reverse', flexGrow: 1, minHeight: 102, justifyContent: 'space-between' },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
  figures: { columnGap: spacing.xxl, rowGap: spacing.sm },
  number: { minHeight: sizes.touchTarget, justifyContent: 'flex-end', maxWidth: '100%' },
});
