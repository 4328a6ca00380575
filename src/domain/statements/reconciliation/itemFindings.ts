// Compares one item with its debits.
import { addDays, getLaterDate } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { buildPausePatch, buildReactivationPatch } from '@/domain/itemChanges';
import { applyItemPatch, combinePatches, type ItemPatch } from '@/domain/itemPatch';
import { findPauseFrom, isPaused } from '@/domain/pauses';
import { isAutoRenewing, isOneTimePayment, isRecurring } from '@/domain/recurrence';
import { getContinuationDate, getEndDate, listUnrecordedOccurrences } from '@/domain/schedule';

import { isNearAmount } from '../detection/chainMeasures';
import { getGraceDays } from '../detection/confidence';
import { MAX_SHIFT_DAYS } from '../detection/dueDates';
import { isAlert } from '../review';
import { buildStatementCharge, listDescriptors } from '../seriesFields';
import type { Account } from '../types';
import { assignChargeKeys, type KeyedDebit } from './chargeKeys';
import { findPriceCorrection, findScheduleCorrection, isCurrentEvidence } from './corrections';
import { findScheduledDate, getCycleDays, getLastConfirmedDate, listSettledDates } from './itemSchedule';
import type { ItemDifference, ItemFinding, ItemMatch, ReconciliationContext } from './types';

function getDismissalKey(difference: ItemDifference, debits: KeyedDebit[]): string {
  switch (difference.type) {
    case 'priceChanged':
      return `price ${difference.amountMinor}`;
    case 'scheduleChanged':
      return `schedule ${difference.schedule.cycle} ${difference.schedule.cycleInterval}`;
    case 'stopped':
      return `stopped ${difference.lastPaidDate}`;
    default:
      return `${difference.type} ${debits.at(-1)?.debit.date}`;
  }
}

function buildFinding(item: Item, difference: ItemDifference, debits: KeyedDebit[], patch: ItemPatch): ItemFinding {
  const isLargeChange =
    difference.type === 'priceChanged' &&
    item.statementDescriptors.length === 0 &&
    !isNearAmount(difference.previousAmountMinor ?? difference.amountMinor, difference.amountMinor);
  return {
    ...difference,
    id: `${difference.type} ${item.id}`,
    dismissalKey: getDismissalKey(difference, debits),
    // A very different price at a first match may be another contract with the same provider.
    isPreselected: !isAlert(difference) && !isLargeChange,
    debits: debits.map(({ debit }) => debit),
    item,
    patch,
  };
}

function buildChargesPatch(item: Item, keyedDebits: KeyedDebit[], userId: string | null): ItemPatch {
  const newDebits = keyedDebits.filter(({ isRecorded }) => !isRecorded);
  if (newDebits.length === 0) return {};
  const debits = newDebits.map(({ debit }) => debit);
  const statementDescriptors = listDescriptors(debits, item.statementDescriptors);
  return {
    charges: Object.fromEntries(newDebits.map(({ key, debit }) => [key, buildStatementCharge(debit, userId)])),
    ...(statementDescriptors.join() !== item.statementDescriptors.join() && { statementDescriptors }),
  };
}

function buildConfirmation(
  item: Item,
  debits: KeyedDebit[],
  userId: string | null,
  extra: ItemPatch = {},
): ItemFinding {
  const chargeCount = debits.filter(({ isRecorded }) => !isRecorded).length;
  const patch = chargeCount === 0 ? {} : combinePatches(extra, buildChargesPatch(item, debits, userId));
  return buildFinding(item, { type: 'confirmed', chargeCount }, debits, patch);
}

/** Returns the first difference that the user has not dismissed, with every correction and charge in its patch. */
function findCorrection(match: ItemMatch, debits: KeyedDebit[], context: ReconciliationContext): ItemFinding {
  const { item } = match;
  const isOpen = (difference: ItemDifference): boolean =>
    !item.dismissedFindings.includes(getDismissalKey(difference, debits));
  const foundSchedule = findScheduleCorrection(match);
  const schedule = foundSchedule && isOpen(foundSchedule.difference) ? foundSchedule : null;
  const keyedDebits = schedule ? assignChargeKeys(item, match.debits, schedule.dueDates) : debits;
  const foundPrice = findPriceCorrection(applyItemPatch(item, schedule?.patch ?? {}), keyedDebits);
  const price = foundPrice?.difference && !isOpen(foundPrice.difference) ? null : foundPrice;

  const difference = price?.difference ?? schedule?.difference;
  if (!difference) return buildConfirmation(item, debits, context.userId, price?.patch);
  const charges = buildChargesPatch(item, keyedDebits, context.userId);
  return buildFinding(
    item,
    difference,
    keyedDebits,
    combinePatches(schedule?.patch ?? {}, price?.patch ?? {}, charges),
  );
}

/** Reports an automatic item whose due date passed, within the period of its account, without a debit. */
function findStoppedPayment(item: Item, debits: KeyedDebit[], account: Account | undefined): ItemFinding | null {
  const paidDates = [debits.at(-1)?.key, getLastConfirmedDate(item)].filter((date): date is IsoDate => !!date);
  if (!account || !isAutoRenewing(item) || item.cancelled || paidDates.length === 0) return null;
  const lastPaidDate = paidDates.reduce(getLaterDate);
  const cycleDays = getCycleDays(item);
  const graceDays = Math.ceil(getGraceDays(cycleDays));
  const from = getLaterDate(addDays(lastPaidDate, 1), account.period.from);
  const isMissed = listUnrecordedOccurrences(item, { from, to: addDays(account.period.to, -graceDays) }, 1).length > 0;
  // An item that was typed in later has no occurrence within the period.
  const isTypedLater =
    debits.length > 1 && (item.nextDate ?? '') > account.period.to && item.billingMonths.length === 0;
  const isLapsed = isTypedLater && addDays(lastPaidDate, Math.ceil(cycleDays) + graceDays) < account.period.to;
  if (!isMissed && !(isLapsed && getEndDate(item) === null)) return null;
  const cancellationDate = isMissed ? addDays(from, -1) : lastPaidDate;
  return buildFinding(item, { type: 'stopped', lastPaidDate }, debits, { cancelled: true, cancellationDate });
}

/** Accepting this finding records the debits after the item's end and lets the item run again. */
function findStillCharged(item: Item, debits: KeyedDebit[], context: ReconciliationContext): ItemFinding | null {
  const endDate = getEndDate(item);
  if (endDate === null || debits.every(({ isRecorded }) => isRecorded)) return null;
  const charges = buildChargesPatch(item, debits, context.userId);
  const runningItem = { ...applyItemPatch(item, charges), cancelled: true };
  const reactivation = buildReactivationPatch(item, getContinuationDate(runningItem, context.today), context.today);
  return buildFinding(
    item,
    { type: 'stillCharged', endDate, chargesPatch: charges },
    debits,
    combinePatches(reactivation, charges),
  );
}

/** Accepting this finding records the debits, and ends the last one's pause with it if that pause still runs. */
function findChargedInPause(item: Item, debits: KeyedDebit[], context: ReconciliationContext): ItemFinding | null {
  const lastKey = debits.at(-1)?.key;
  const pause = lastKey === undefined ? undefined : findPauseFrom(item, lastKey);
  if (!lastKey || !pause) return null;
  const chargesPatch = buildChargesPatch(item, debits, context.userId);
  const resumePatch = pause.to >= context.today ? buildPausePatch({ from: pause.from, to: lastKey }) : {};
  const difference = { type: 'chargedInPause', pauseStartDate: pause.from, chargesPatch } as const;
  return buildFinding(item, difference, debits, combinePatches(resumePatch, chargesPatch));
}

/** A debit is expected if it is due or booked outside the pause, or if the user has recorded it as paid. */
function isUnexpectedInPause(item: Item, { key, debit }: KeyedDebit): boolean {
  const charge = item.charges[key];
  const isKnown = charge?.state === 'paid' && charge.source !== 'assumed';
  return !isKnown && isPaused(item, key) && isPaused(item, debit.date);
}

/** `account` is the one in the statement that is known to pay the item. */
export function listItemFindings(
  match: ItemMatch,
  account: Account | undefined,
  context: ReconciliationContext,
): ItemFinding[] {
  const { item } = match;
  if (!isRecurring(item) && !isOneTimePayment(item)) return [];
  const debits = match.debits.filter((debit) => findScheduledDate(item, debit.date) !== null);
  const dueDates = listSettledDates(
    item,
    debits.map(({ date }) => date),
  );
  const keyedDebits = assignChargeKeys(item, debits, dueDates);
  const endDate = getEndDate(item);
  // A bank books an automatic charge within days, whatever day the item has. An owed bill can be paid much later.
  const isAfterEnd = ({ key, debit }: KeyedDebit): boolean =>
    endDate !== null &&
    debit.date > endDate &&
    (key > endDate || (isAutoRenewing(item) && debit.date > addDays(endDate, MAX_SHIFT_DAYS)));
  const lateDebits = keyedDebits.filter(isAfterEnd);
  const pausedDebits = keyedDebits.filter((entry) => !isAfterEnd(entry) && isUnexpectedInPause(item, entry));
  const dueDebits = keyedDebits.filter((entry) => !isAfterEnd(entry) && !pausedDebits.includes(entry));

  const alerts = [
    findStillCharged(item, lateDebits, context),
    findChargedInPause(item, pausedDebits, context),
    findStoppedPayment(item, dueDebits, account),
  ]
    .filter((finding) => finding !== null)
    .filter((finding) => !item.dismissedFindings.includes(finding.dismissalKey));
  if (dueDebits.length === 0) return alerts;
  const currentMatch = { ...match, debits };
  const canCorrect = isRecurring(item) && !item.cancelled && dueDebits.length === keyedDebits.length;
  const finding =
    canCorrect && isCurrentEvidence(currentMatch, context.today)
      ? findCorrection(currentMatch, dueDebits, context)
      : buildConfirmation(item, dueDebits, context.userId);
  return [finding, ...alerts];
}
