import { memo, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable, useSheets } from '@/components/design-system';
import { ItemRow, type ItemRowProps } from '@/components/items/ItemRow';
import { RenewSheet } from '@/components/items/RenewSheet';
import { useItemCommands } from '@/components/items/useItemCommands';
import { isAutoRenewing, isRecurring } from '@/domain/recurrence';
import { getOutstandingDate } from '@/domain/schedule';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, type IconName, spacing, type TintName, useTheme } from '@/theme';

/** The swipe actions are shortcuts: Item detail offers both, and is where a screen reader finds them. */
export const SwipeableItemRow = memo(function SwipeableItemRow(props: ItemRowProps): ReactElement {
  const { item, today } = props;
  const styles = useStyles();
  const { t } = useLocalizer();
  const { markPaid, confirmDeletion, deleteItem } = useItemCommands();
  const { openSheet } = useSheets();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this row for another item, which must not inherit an open action.
  useEffect(() => swipeableRef.current?.reset(), [item.id]);

  function handleRenew(): void {
    swipeableRef.current?.close();
    const needsInput = !isRecurring(item) || isAutoRenewing(item) || item.amountVaries;
    if (needsInput) void openSheet((close) => <RenewSheet item={item} close={close} />);
    else markPaid(item);
  }

  async function handleDelete(): Promise<void> {
    swipeableRef.current?.close();
    if (await confirmDeletion(item)) deleteItem(item);
  }

  return (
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
        <ItemRow {...props} />
      </View>
    </Swipeable>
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
