import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Warns that the family can still read an item that was made private here: `itemId`, or without it any item. */
export function PendingPrivacyBanner({ itemId }: { itemId?: string }): ReactElement | null {
  const { t } = useLocalizer();
  const { pendingPrivateItemIds, isOffline, errorCode } = useSyncStatus();
  const count = pendingPrivateItemIds.filter((id) => itemId === undefined || id === itemId).length;
  // While sync works, the change is sent at once and the banner would only flash.
  if (count === 0 || (!isOffline && errorCode === null)) return null;
  return (
    <Banner
      icon="eye-outline"
      tint="amber"
      message={itemId ? t('sync.stillShared.item') : t('sync.stillShared.items', { count })}
    />
  );
}
