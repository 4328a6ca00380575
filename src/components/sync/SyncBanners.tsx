import type { ReactElement } from 'react';

import { Banner, ProgressBar } from '@/components/design-system';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

import { SyncNoticeBanner } from './SyncNoticeBanner';

/** Renders nothing while sync needs no attention. */
export function SyncBanners(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { phase, isOffline, errorCode, progress, notices, synchronize } = useSyncStatus();
  const hasFailed = errorCode !== null && errorCode !== 'offline' && !isOffline;

  return (
    <>
      {isOffline && <Banner icon="cloud-off-outline" tint="amber" message={t('sync.offline')} />}
      {hasFailed && (
        <Banner
          icon="cloud-alert-outline"
          tint="amber"
          title={t('sync.failure.title')}
          message={t(errorCode === 'storage_full' ? 'sync.failure.storageFull' : 'sync.failure.server')}
          actions={[{ label: t('common.retry'), onPress: synchronize, disabled: phase === 'syncing' }]}
        />
      )}
      {progress && (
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
