import type { HandoverOffer } from '@/domain/family/handovers';
import type { Translate } from '@/i18n/translator';

export function describeOffer({ itemIds, includesGroup }: HandoverOffer, t: Translate): string {
  const count = itemIds.length;
  if (!includesGroup) return t('common.itemCount', { count });
  return count === 0 ? t('family.handover.group') : t('family.handover.groupAndItems', { count });
}
