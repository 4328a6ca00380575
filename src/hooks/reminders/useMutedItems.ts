import { useSettings } from '@/hooks/useSettings';

interface MutedItems {
  isMuted: (itemId: string) => boolean;
  setMuted: (itemId: string, isMuted: boolean) => Promise<void>;
}

/** Muting is a setting of the user, not a field of the item, so the rest of the family is still reminded. */
export function useMutedItems(): MutedItems {
  const { mutedItemIds, updateSettings } = useSettings();
  return {
    isMuted: (itemId) => mutedItemIds.includes(itemId),
    setMuted(itemId, isMuted) {
      const otherIds = mutedItemIds.filter((id) => id !== itemId);
      return updateSettings({ mutedItemIds: isMuted ? [...otherIds, itemId] : otherIds });
    },
  };
}
