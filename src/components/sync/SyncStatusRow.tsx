import type { ReactElement } from 'react';

import { IconButton, ListRow } from '@/components/design-system';
import { useLastSyncTime } from '@/hooks/sync/useLastSyncTime';
import { useSyncStatus, type SyncStatusView } from '@/hooks/sync/useSyncStatus';
import { useUnsentSettingCount, useUploadStatus } from '@/hooks/sync/useUploadStatus';
import { useToday } from '@/hooks/useToday';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { UploadStatus } from '@/services/attachments/types';
import type { IconName, TintName } from '@/theme';

import { describeSyncFailure } from './describeSyncFailure';

interface RowState {
  title: string;
  icon: IconName;
  tint: TintName;
}

/** "Up to date" means that items, PDFs and settings are all on the server. */
function describeState(status: SyncStatusView, uploads: UploadStatus, unsentCount: number, t: Translate): RowState {
  const icon = 'cloud-alert-outline';
  if (status.phase === 'syncing' || uploads.isUploading) {
    return { title: t('sync.status.syncing'), icon: 'cloud-sync-outline', tint: 'blue' };
  }
  if (status.isOffline) return { title: t('sync.status.offline'), icon: 'cloud-off-outline', tint: 'amber' };
  if (status.errorCode !== null) return { title: describeSyncFailure(status.errorCode, t).title, icon, tint: 'red' };
  if (uploads.failedUpload) {
    return { title: t('sync.status.pdfFailed', { name: uploads.failedUpload.name }), icon, tint: 'amber' };
  }
  if (unsentCount > 0 || status.lastSyncedAt === null) {
    return { title: t('sync.status.notSynced'), icon: 'cloud-upload-outline', tint: 'amber' };
  }
  return { title: t('sync.status.synced'), icon: 'cloud-check-outline', tint: 'green' };
}

/** A row for a `ListCard`. */
export function SyncStatusRow(): ReactElement {
  const { t, formatDate, formatTime } = useLocalizer();
  const status = useSyncStatus();
  const uploads = useUploadStatus();
  const unsentCount = status.pendingChangeCount + uploads.unsentCount + useUnsentSettingCount();
  const today = useToday();
  const lastSync = useLastSyncTime();

  const details = [
    unsentCount > 0 && t('sync.status.pending', { count: unsentCount }),
    lastSync &&
      t(lastSync.date === today ? 'sync.status.lastSyncedToday' : 'sync.status.lastSynced', {
        date: formatDate(lastSync.date),
        time: formatTime(lastSync.hour, lastSync.minute),
      }),
  ];

  return (
    <ListRow
      {...describeState(status, uploads, unsentCount, t)}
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
