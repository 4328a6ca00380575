import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { Badge, type BadgeProps, Column, Icon, Row, RowFrame, Text } from '../design-system';
import { ItemMark } from './ItemMark';

interface ItemRowLayoutProps {
  item: Item;
  subtitle: string;
  badge?: BadgeProps | null;
  hidesAmount?: boolean;
  onPress: () => void;
}

/** The look of an item in any list: its name and amount, above a subtitle and a badge. */
export function ItemRowLayout({ item, subtitle, badge, hidesAmount, onPress }: ItemRowLayoutProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const today = useToday();
  const price = hidesAmount ? null : getPrice(item, today);
  const amount = price && formatMoney(price.amountMinor, price.currency);
  const isShared = item.visibility === 'family';
  const isRejected = item.syncState === 'rejected';
  const label = [
    item.name,
    amount,
    subtitle,
    badge?.label,
    isShared && t('common.visibility.family'),
    isRejected && t('items.badge.notSynced'),
  ];

  return (
    <RowFrame label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <ItemMark item={item} />
      <Column fill style={styles.lines}>
        <Row wrap align="flex-start" style={styles.details}>
          <Text variant="bodyBold" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          {!!amount && <Text variant="bodyBold">{amount}</Text>}
        </Row>
        <Row wrap justify="space-between" style={styles.details}>
          <Row gap="xs" style={styles.subtitle}>
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
            {isShared && <Icon name="account-multiple-outline" size={15} color="muted" />}
            {item.attachments.length > 0 && <Icon name="paperclip" size={14} color="muted" />}
            {isRejected && <Icon name="cloud-alert-outline" size={15} color="danger" />}
          </Row>
          {badge && <Badge {...badge} />}
        </Row>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  // An amount that leaves the name less than this moves to a line of its own.
  name: { flexGrow: 1, flexBasis: 104 },
  details: { columnGap: spacing.xs, rowGap: 2 },
  subtitle: { maxWidth: '100%' },
});
