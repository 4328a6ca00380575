import type { ReactElement } from 'react';

import { Banner, Button, Card, EmptyState, LoadingState, ProgressBar } from '@/components/design-system';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useLocalizer } from '@/i18n/useLocalizer';

/**
 * Says that the account's items have not all been downloaded, and renders nothing once they have. With `isEmpty` it
 * takes the place of the screen's empty state; otherwise it is a banner above the items.
 */
export function IncompleteItemsNotice({ isEmpty }: { isEmpty: boolean }): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const { hasAllItems, phase, errorCode, isOffline, progress, synchronize } = useSyncStatus();
  if (hasAllItems) return null;

  if (progress && !isOffline) {
    const { completedCount, totalCount } = progress;
    const title = t('sync.progress.title');
    const counts = { completed: formatNumber(completedCount), total: formatNumber(totalCount) };
    return (
      <Banner icon="cloud-download-outline" tint="blue" title={title} message={t('sync.progress.message', counts)}>
        <ProgressBar label={title} progress={completedCount / totalCount} tint="blue" />
      </Banner>
    );
  }

  const isFirstAttempt = errorCode === null && !isOffline;
  if (!isEmpty) {
    const retry = { label: t('common.retry'), onPress: synchronize, disabled: phase === 'syncing' };
    return (
      <Banner
        icon="cloud-download-outline"
        tint={isFirstAttempt ? 'blue' : 'amber'}
        message={t('sync.incomplete.partial')}
        actions={isFirstAttempt ? [] : [retry]}
      />
    );
  }
  if (isFirstAttempt) return <LoadingState rowCount={4} />;
  return (
    <Card>
      <EmptyState
        icon="cloud-download-outline"
        tint="amber"
        title={t('sync.incomplete.title')}
        message={t(isOffline ? 'sync.incomplete.offline' : 'sync.incomplete.failed')}
      >
        <Button label={t('common.retry')} loading={phase === 'syncing'} onPress={synchronize} />
      </EmptyState>
    </Card>
  );
}
