import type { IsoDate, ItemFields } from './item';

type TrialFields = Pick<ItemFields, 'kind' | 'trialEndDate'>;

/** Returns the last day of the free trial. A document has none, even if an edit on another phone left one behind. */
export function getTrialEndDate(item: TrialFields): IsoDate | null {
  return item.kind === 'document' ? null : item.trialEndDate;
}

export function isInTrial(item: TrialFields, today: IsoDate): boolean {
  const trialEndDate = getTrialEndDate(item);
  return trialEndDate !== null && today <= trialEndDate;
}

/** Returns the trial's last day while it is ahead and a charge follows it, so that the user has a decision to make. */
export function getPendingTrialEndDate(
  item: TrialFields & Pick<ItemFields, 'cancelled' | 'deleted' | 'lastPaymentDate' | 'cancellationDate'>,
  today: IsoDate,
): IsoDate | null {
  const trialEndDate = getTrialEndDate(item);
  if (trialEndDate === null || trialEndDate < today || item.cancelled || item.deleted) return null;
  const endsWithTrial = [item.lastPaymentDate, item.cancellationDate].some(
    (date) => date !== null && date <= trialEndDate,
  );
  return endsWithTrial ? null : trialEndDate;
}
