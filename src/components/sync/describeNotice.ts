import { MAX_OWNED_ITEM_COUNT } from '@/domain/limits';
import type { SyncNotice } from '@/domain/sync/types';
import type { Localizer } from '@/i18n/localizer';

import { describeLostValues, type ValueContext } from './describeLostValues';

function getTitle({ kind, itemName: name, code }: SyncNotice, { t }: Localizer): string {
  if (kind === 'serverRestored') return t('sync.notices.serverRestored');
  if (kind === 'itemCorrupt') {
    return name === null ? t('sync.notices.unnamedItemCorrupt') : t('sync.notices.itemCorrupt', { name });
  }
  if (name === null) return t('sync.notices.unnamedChangeRejected');
  if (kind === 'itemRejected' || kind === 'deletionConflict') return t(`sync.notices.${kind}`, { name });
  if (kind === 'ownValueLost' || kind === 'otherValueLost') return t('sync.notices.conflict', { name });
  return t(code === 'share_outdated' ? 'sync.notices.shareRejected' : 'sync.notices.changeRejected', { name });
}

function getRejectionReason(code: string | null, { t, formatNumber }: Localizer): string {
  switch (code) {
    case 'item_limit_reached':
      return t('sync.reasons.limitReached', { limit: formatNumber(MAX_OWNED_ITEM_COUNT) });
    case 'storage_quota_exceeded':
      return t('sync.reasons.accountFull');
    case 'not_item_owner':
      return t('sync.reasons.notOwner');
    case 'share_outdated':
      return t('sync.reasons.shareOutdated');
    case 'corrupt_change':
      return t('sync.reasons.changeCorrupt');
    default:
      return t('sync.reasons.invalid');
  }
}

function getReason({ kind, code }: SyncNotice, localizer: Localizer): string {
  const { t } = localizer;
  if (kind === 'itemRejected' || kind === 'changeRejected') return getRejectionReason(code, localizer);
  if (kind === 'changeDropped') return t('sync.reasons.unavailable');
  return t(code === 'unrecoverable' ? 'sync.reasons.itemUnrecoverable' : `sync.reasons.${kind}`);
}

/** Says which item is affected and why, followed by the values that were lost. */
export function describeNotice(
  notice: SyncNotice,
  localizer: Localizer,
  context: ValueContext,
): { title: string; message: string } {
  const lines = [getReason(notice, localizer), ...describeLostValues(localizer, notice.lostValues ?? {}, context)];
  return { title: getTitle(notice, localizer), message: lines.join('\n') };
}
