import { memo, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, ListCardSegment, Text, Touchable } from '@/components/design-system';
import { ItemRow } from '@/components/items/ItemRow';
import { useItemCommands } from '@/components/items/useItemCommands';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { IsoDate, Item } from '@/domain/item';
import { isAutoRenewing, isRecurring } from '@/domain/recurrence';
import { getOutstandingDate } from '@/domain/schedule';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, type IconName, spacing, type TintName, useTheme } from '@/theme';

interface SwipeableItemRowProps {
  item: Item;
  today: IsoDate;
  isFirst: boolean;
  isLast: boolean;
  onOpenRenewSheet: (item: Item) => void;
}

/** The swipe actions are shortcuts: Item detail offers both, and is where a screen reader finds them. */
export const SwipeableItemRow = memo(function SwipeableItemRow(props: SwipeableItemRowProps): ReactElement {
  const { item, today, isFirst, isLast, onOpenRenewSheet } = props;
  const styles = useStyles();
  const { t } = useLocalizer();
  const { markPaid, confirmDeletion, deleteItem } = useItemCommands();
  const openItem = useOpenItem();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this row for another item, which must not inherit an open action.
  useEffect(() => swipeableRef.current?.reset(), [item.id]);

  function handleRenew(): void {
    swipeableRef.current?.close();
    if (!isRecurring(item) || isAutoRenewing(item)) return onOpenRenewSheet(item);
    void markPaid(item);
  }

  async function handleDelete(): Promise<void> {
    swipeableRef.current?.close();
    if (await confirmDeletion(item)) await deleteItem(item);
  }

  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        // Both are on one side: Swipeable's invisible right panel takes the taps meant for a left action on Android.
        renderRightActions={() => (
          <>
            <SwipeAction icon="trash-can-outline" tint="red" label={t('common.delete')} onPress={handleDelete} />
            {getOutstandingDate(item, today) !== null && (
              <SwipeAction icon="check" tint="green" label={t('items.list.renew')} onPress={handleRenew} />
            )}
          </>
        )}
      >
        <View style={styles.row}>
          <ItemRow item={item} today={today} onPress={openItem} />
        </View>
      </Swipeable>
    </ListCardSegment>
  );
});

interface SwipeActionProps {
  icon: IconName;
  tint: TintName;
  label: string;
  onPress: () => void;
}

function SwipeAction({ icon, tint, label, onPress }: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: tints[tint].background }]}
    >
      <Icon name={icon} tint={tint} />
      <Text variant="labelBold" tint={tint}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  action: { minWidth: 88, paddingHorizontal: spacing.md, gap: 2, alignItems: 'center', justifyContent: 'center' },
}));
