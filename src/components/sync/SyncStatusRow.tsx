import type { ReactElement } from 'react';

import { IconButton, ListRow } from '@/components/design-system';
import { useLastSyncTime } from '@/hooks/sync/useLastSyncTime';
import { useSyncStatus, type SyncStatusView } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

function describeState(status: SyncStatusView, t: Translate): { title: string; icon: IconName; tint: TintName } {
  if (status.phase === 'syncing') return { title: t('sync.status.syncing'), icon: 'cloud-sync-outline', tint: 'blue' };
  if (status.isOffline) return { title: t('sync.status.offline'), icon: 'cloud-off-outline', tint: 'amber' };
  if (status.phase === 'failed') return { title: t('sync.failure.title'), icon: 'cloud-alert-outline', tint: 'red' };
  if (status.pendingChangeCount > 0 || status.lastSyncedAt === null) {
    return { title: t('sync.status.notSynced'), icon: 'cloud-upload-outline', tint: 'amber' };
  }
  return { title: t('sync.status.synced'), icon: 'cloud-check-outline', tint: 'green' };
}

/** A row for a `ListCard`. */
export function SyncStatusRow(): ReactElement {
  const { t, formatDate, formatTime } = useLocalizer();
  const status = useSyncStatus();
  const today = useToday();
  const lastSync = useLastSyncTime();

  const details = [
    status.pendingChangeCount > 0 && t('sync.status.pending', { count: status.pendingChangeCount }),
    lastSync &&
      t(lastSync.date === today ? 'sync.status.lastSyncedToday' : 'sync.status.lastSynced', {
        date: formatDate(lastSync.date),
        time: formatTime(lastSync.hour, lastSync.minute),
      }),
  ];

  return (
    <ListRow
      {...describeState(status, t)}
      subtitle={details.filter(Boolean).join('\n')}
      accessory={
        <IconButton
          variant="plain"
          icon="refresh"
          color="primary"
          label={t('sync.status.syncNow')}
          onPress={status.synchronize}
          disabled={status.phase === 'syncing'}
        />
      }
    />
  );
}
