import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IsoDate, Item } from '@/domain/item';
import type { SubjectKind } from '@/domain/subjects';
import { useFamily } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles } from '@/theme';

import { type BadgeProps, CompactRow, Icon } from '../design-system';
import { describeItemRow, describeOpenTask } from './describeItemRow';
import { ItemMark } from './ItemMark';

export interface ItemRowProps {
  item: Item;
  today: IsoDate;
  /** The kind of subject that the enclosing page or group already names. */
  subjectKind?: SubjectKind;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress: (item: Item) => void;
  onLongPress?: (item: Item) => void;
}

/** An item with its date, price and state. It is memoized, so an edit renders only the edited item's row again. */
export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const { item, today, subjectKind, checked, onPress, onLongPress } = props;
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { getMemberName } = useFamily();
  const {
    attention,
    dateText,
    contractText,
    chargeDateText,
    badge: stateBadge,
    amount,
    cycle,
  } = describeItemRow(localizer, item, today);
  const isShared = item.visibility === 'family';
  const rejectionBadge: BadgeProps = { label: t('items.badge.notSynced'), tint: 'red', icon: 'cloud-alert-outline' };
  const badge = item.syncState === 'rejected' ? rejectionBadge : stateBadge;
  const plate = subjectKind !== 'vehicle' && item.vehiclePlate;
  const holder = subjectKind !== 'person' && item.holderName;
  const responsibleName = attention && isShared && item.responsibleUserId && getMemberName(item.responsibleUserId);
  const stateText = attention?.reason === 'task' ? describeOpenTask(t, item) : dateText;

  /** Returns at most two facts, so that the subtitle stays on one line. Two names side by side would be ambiguous. */
  function listDetails(): (string | null | false)[] {
    if (plate) return [plate, (attention?.reason !== 'task' && responsibleName) || (chargeDateText ?? stateText)];
    return holder ? [holder, chargeDateText ?? stateText] : [contractText ?? stateText, responsibleName];
  }

  return (
    <CompactRow
      leading={
        <View>
          <ItemMark item={item} />
          {isShared && (
            <View style={styles.familyIcon}>
              <Icon name="account-multiple" size={12} color="muted" />
            </View>
          )}
        </View>
      }
      title={item.name}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      value={amount}
      caption={amount && !badge ? cycle : undefined}
      badge={badge}
      trailing={!amount && !badge && item.attachments.length > 0 && <Icon name="paperclip" size={18} color="muted" />}
      labelSuffix={isShared ? t('common.visibility.family') : undefined}
      checked={checked}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  familyIcon: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 3,
    borderRadius: 9,
    backgroundColor: colors.card,
  },
}));
