import { MAX_OWNED_ITEM_COUNT } from '@/domain/limits';
import type { SyncNotice } from '@/domain/sync/types';
import type { Localizer } from '@/i18n/localizer';

function getTitle({ kind, itemName: name, code }: SyncNotice, { t }: Localizer): string {
  if (kind === 'serverRestored') return t('sync.notices.serverRestored');
  if (name === null) return t('sync.notices.unnamedChangeRejected');
  if (kind === 'itemRejected') return t('sync.notices.itemRejected', { name });
  return t(code === 'share_outdated' ? 'sync.notices.shareRejected' : 'sync.notices.changeRejected', { name });
}

function getReason({ kind, code }: SyncNotice, { t, formatNumber }: Localizer): string {
  if (kind === 'serverRestored') return t('sync.reasons.serverRestored');
  if (kind === 'changeDropped') return t('sync.reasons.unavailable');
  switch (code) {
    case 'item_limit_reached':
      return t('sync.reasons.limitReached', { limit: formatNumber(MAX_OWNED_ITEM_COUNT) });
    case 'not_item_owner':
      return t('sync.reasons.notOwner');
    case 'share_outdated':
      return t('sync.reasons.shareOutdated');
    default:
      return t('sync.reasons.invalid');
  }
}

/** Says which item is affected, and why. */
export function describeNotice(notice: SyncNotice, localizer: Localizer): { title: string; message: string } {
  return { title: getTitle(notice, localizer), message: getReason(notice, localizer) };
}
