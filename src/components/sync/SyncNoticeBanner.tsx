import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import type { SyncNotice } from '@/domain/sync/types';
import { useSyncNoticeActions } from '@/hooks/sync/useSyncNoticeActions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeNotice } from './describeNotice';

/** Shows one notice at a time, because one refused import can leave hundreds. */
export function SyncNoticeBanner({ notices }: { notices: SyncNotice[] }): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { dismissNotices, resendItem } = useSyncNoticeActions((error) =>
    showSnackbar({ message: getErrorMessage(error) }),
  );
  const [notice] = notices;
  if (!notice) return null;

  const isRestoreNotice = notice.kind === 'serverRestored';
  const isItemOnPhone = notice.itemName !== null && notice.kind !== 'changeDropped';
  const actions = [
    isItemOnPhone && {
      label: t('sync.notices.openItem'),
      onPress: () => navigation.navigate('ItemDetail', { itemId: notice.id }),
    },
    notice.kind === 'itemRejected' && { label: t('common.retry'), onPress: () => resendItem(notice.id) },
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
