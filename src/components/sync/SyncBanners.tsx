import type { ReactElement } from 'react';

import { Banner, ProgressBar } from '@/components/design-system';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

import { SyncNoticeBanner } from './SyncNoticeBanner';

/** Renders nothing while sync needs no attention. */
export function SyncBanners(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { phase, isOffline, errorCode, lastSyncedAt, progress, notices, synchronize } = useSyncStatus();
  const hasFailed = errorCode !== null && errorCode !== 'offline' && !isOffline;
  // Without this, the empty Dashboard of a new phone would look like an empty account.
  const incompleteMessage = lastSyncedAt === null ? t('sync.incomplete.partial') : null;
  const failureMessage =
    errorCode === 'storage_full' ? t('sync.failure.storageFull') : (incompleteMessage ?? t('sync.failure.server'));

  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          tint="amber"
          title={incompleteMessage ? t('sync.status.offline') : undefined}
          message={incompleteMessage ?? t('sync.offline')}
        />
      )}
      {hasFailed && (
        <Banner
          icon="cloud-alert-outline"
          tint="amber"
          title={t('sync.failure.title')}
          message={failureMessage}
          actions={[{ label: t('common.retry'), onPress: synchronize, disabled: phase === 'syncing' }]}
        />
      )}
      {progress && !isOffline && (
        <Banner
          icon="cloud-download-outline"
          tint="blue"
          title={t('sync.progress.title')}
          message={t('sync.progress.message', {
            completed: formatNumber(progress.completedCount),
            total: formatNumber(progress.totalCount),
          })}
        >
          <ProgressBar
            label={t('sync.progress.title')}
            progress={progress.completedCount / progress.totalCount}
            tint="blue"
          />
        </Banner>
      )}
      <SyncNoticeBanner notices={notices} />
    </>
  );
}
