import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { useShareItem } from '@/components/attachments/useShareItem';
import { type SheetProps, useSheets } from '@/components/design-system';
import { RenewSheet } from '@/components/items/RenewSheet';
import { useItemCommands } from '@/components/items/useItemCommands';
import { isScannable } from '@/domain/cardNumbers';
import type { Item } from '@/domain/item';
import { buildReactivationPatch, buildResumePatch } from '@/domain/itemChanges';
import { findPauseFrom } from '@/domain/pauses';
import { TRAVEL_CATEGORIES } from '@/domain/planning/tripCheck';
import { getPrice } from '@/domain/prices';
import { isOneTimePayment, isRecurring } from '@/domain/recurrence';
import { needsRenewal } from '@/domain/renewal';
import { getOutstandingDate } from '@/domain/schedule';
import { getEndReason } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName } from '@/theme';

import { CancelSheet } from './CancelSheet';
import { PauseSheet } from './PauseSheet';
import { PriceSheet } from './PriceSheet';
import { ReactivateSheet } from './ReactivateSheet';

export interface ItemAction {
  icon: IconName;
  label: string;
  destructive?: boolean;
  onPress: () => void;
}

interface ItemActions {
  /** Undefined unless the item needs a person now. */
  mainAction: ItemAction | undefined;
  tileActions: ItemAction[];
  menuActions: ItemAction[];
}

const TILE_COUNT = 4;

export function useItemActions(item: Item): ItemActions {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const today = useToday();
  const { applyChanges, confirmDeletion, deleteItem } = useItemCommands();
  const shareItem = useShareItem();
  const { openSheet } = useSheets();
  const endReason = getEndReason(item, today);
  const isRunningCycle = endReason === null && isRecurring(item);

  const openItemSheet = (ItemSheet: ComponentType<SheetProps & { item: Item }>): void =>
    void openSheet((close) => <ItemSheet item={item} close={close} />);

  function reactivateItem(): void {
    if (isRecurring(item)) return openItemSheet(ReactivateSheet);
    applyChanges(item, buildReactivationPatch(item, item.nextDate, today), t('items.cancel.reactivated'));
  }

  async function handleDelete(): Promise<void> {
    if (!(await confirmDeletion(item))) return;
    navigation.goBack();
    deleteItem(item);
  }

  const renew: ItemAction = {
    icon: 'check',
    label: t(isOneTimePayment(item) ? 'payments.markPaid' : 'items.detail.markRenewed'),
    onPress: () => openItemSheet(RenewSheet),
  };
  const pause: ItemAction = findPauseFrom(item, today)
    ? {
        icon: 'play-outline',
        label: t('payments.pause.resume'),
        onPress: () => applyChanges(item, (current) => buildResumePatch(current, today), t('payments.pause.resumed')),
      }
    : { icon: 'pause', label: t('payments.pause.action'), onPress: () => openItemSheet(PauseSheet) };
  const cancel: ItemAction = {
    icon: 'cancel',
    label: t('items.detail.markCancelled'),
    onPress: () => openItemSheet(CancelSheet),
  };
  const mainAction = needsRenewal(item, today) ? renew : undefined;

  const candidates: (ItemAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ItemEditor', { itemId: item.id }),
    },
    isScannable(item) && {
      icon: 'line-scan',
      label: t('items.detail.scan'),
      onPress: () => navigation.navigate('Scanner', { itemId: item.id }),
    },
    isRunningCycle && pause,
    isRunningCycle && cancel,
    { icon: 'share-variant-outline', label: t('common.share'), onPress: () => shareItem(item) },
    endReason === null &&
      TRAVEL_CATEGORIES.includes(item.category) && {
        icon: 'airplane',
        label: t('items.detail.tripCheck'),
        onPress: () => navigation.navigate('TripCheck'),
      },
    endReason !== null &&
      (endReason === 'cancelled' || isRecurring(item)) && {
        icon: 'restore',
        label: t('items.detail.reactivate'),
        onPress: reactivateItem,
      },
    !mainAction && getOutstandingDate(item, today) !== null && renew,
    isRunningCycle &&
      getPrice(item, today) !== null && {
        icon: 'trending-up',
        label: t('payments.price.add'),
        onPress: () => void openSheet((close) => <PriceSheet item={item} changeDate={null} close={close} />),
      },
  ];
  const actions = candidates.filter((action) => action !== false);
  return {
    mainAction,
    tileActions: actions.slice(0, TILE_COUNT),
    menuActions: [
      ...actions.slice(TILE_COUNT),
      ...(endReason === null && !isRunningCycle ? [cancel] : []),
      { icon: 'trash-can-outline', label: t('common.delete'), destructive: true, onPress: handleDelete },
    ],
  };
}
