import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, useSnackbar } from '@/components/design-system';
import type { SyncNotice, SyncNoticeKind } from '@/domain/sync/types';
import { useFamily } from '@/hooks/family/useFamily';
import { useItem } from '@/hooks/items/useItems';
import { useSyncNoticeActions } from '@/hooks/sync/useSyncNoticeActions';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName, TintName } from '@/theme';

import { describeNotice } from './describeNotice';

const CONFLICT_KINDS: SyncNoticeKind[] = ['ownValueLost', 'otherValueLost', 'deletionConflict'];
/** An item that was refused for one of these reasons needs no edit. */
const RETRYABLE_CODES = ['item_limit_reached', 'storage_quota_exceeded', 'corrupt_change'];

function getAppearance({ kind }: SyncNotice): { icon: IconName; tint: TintName } {
  if (CONFLICT_KINDS.includes(kind)) return { icon: 'call-merge', tint: 'amber' };
  if (kind === 'serverRestored') return { icon: 'backup-restore', tint: 'amber' };
  return { icon: 'alert-circle-outline', tint: 'red' };
}

/** Shows one notice at a time, because one refused import can leave hundreds. */
export function SyncNoticeBanner({ notices }: { notices: SyncNotice[] }): ReactElement | null {
  const [notice] = notices;
  return notice ? <NoticeBanner notice={notice} notices={notices} /> : null;
}

function NoticeBanner({ notice, notices }: { notice: SyncNotice; notices: SyncNotice[] }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const navigation = useNavigation();
  const { dismissNotices, resendItem, restoreLostValues } = useSyncNoticeActions(useSnackbar());
  const { group } = useFamily();
  const { data: item } = useItem(notice.itemId ?? '');

  const { kind, itemId, code } = notice;
  const actions = [
    CONFLICT_KINDS.includes(kind) && { label: t('sync.notices.restore'), onPress: () => restoreLostValues(notice) },
    kind === 'itemRejected' &&
      RETRYABLE_CODES.includes(code ?? '') && { label: t('common.retry'), onPress: () => resendItem(notice.id) },
    itemId !== null &&
      kind !== 'deletionConflict' && {
        label: t('sync.notices.openItem'),
        onPress: () => navigation.navigate('ItemDetail', { itemId }),
      },
    notices.length > 1 && {
      label: t('sync.notices.dismissAll', { total: formatNumber(notices.length) }),
      onPress: () => dismissNotices(notices.map(({ id }) => id)),
    },
  ].filter((action) => action !== false);

  return (
    <Banner
      {...describeNotice(notice, localizer, { currency: item?.currency ?? null, group })}
      {...getAppearance(notice)}
      actions={actions}
      onDismiss={() => dismissNotices([notice.id])}
    />
  );
}
