import { findMemberName } from '@/domain/family/group';
import type { Item } from '@/domain/item';
import { isOthersResponsibility } from '@/domain/reminders/responsibility';
import { useUserId } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { useSettings } from '@/hooks/useSettings';

interface ItemFollowing {
  /** The other member whose reminders the item's are; null when they are the user's too. */
  responsibleName: string | null;
  isFollowed: boolean;
  setFollowed(isFollowed: boolean): Promise<void>;
}

export function useItemFollowing(item: Item): ItemFollowing {
  const userId = useUserId();
  const { group } = useFamily();
  const { followedItemIds, updateSettings } = useSettings();
  const isOthers = isOthersResponsibility(item, { userId, group });
  return {
    responsibleName: isOthers ? findMemberName(group, item.responsibleUserId ?? '') : null,
    isFollowed: followedItemIds.includes(item.id),
    setFollowed(isFollowed) {
      const otherIds = followedItemIds.filter((id) => id !== item.id);
      return updateSettings({ followedItemIds: isFollowed ? [...otherIds, item.id] : otherIds });
    },
  };
}
