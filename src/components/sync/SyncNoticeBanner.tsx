import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import type { SyncNotice } from '@/domain/sync/types';
import { useSyncNoticeActions } from '@/hooks/sync/useSyncNoticeActions';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeNotice } from './describeNotice';

/** Shows one notice at a time, because one refused import can leave hundreds. */
export function SyncNoticeBanner({ notices }: { notices: SyncNotice[] }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const navigation = useNavigation();
  const { dismissNotices, resendItem } = useSyncNoticeActions(useSnackbar());
  const [notice] = notices;
  if (!notice) return null;

  const isRestoreNotice = notice.kind === 'serverRestored';
  const isItemOnPhone = notice.itemName !== null && notice.kind !== 'changeDropped';
  // An item that was refused only because of the limit needs no edit.
  const itemAction =
    notice.kind === 'itemRejected' && notice.code === 'item_limit_reached'
      ? { label: t('common.retry'), onPress: () => resendItem(notice.id) }
      : { label: t('sync.notices.openItem'), onPress: () => navigation.navigate('ItemDetail', { itemId: notice.id }) };
  const actions = [
    isItemOnPhone && itemAction,
    notices.length > 1 && {
      label: t('sync.notices.dismissAll', { total: formatNumber(notices.length) }),
      onPress: () => dismissNotices(notices.map(({ id }) => id)),
    },
  ].filter((action) => action !== false);

  return (
    <Banner
      {...describeNotice(notice, localizer)}
      icon={isRestoreNotice ? 'backup-restore' : 'alert-circle-outline'}
      tint={isRestoreNotice ? 'amber' : 'red'}
      actions={actions}
      onDismiss={() => dismissNotices([notice.id])}
    />
  );
}
