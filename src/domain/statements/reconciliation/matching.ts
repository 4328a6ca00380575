// Decides which debits pay which existing item.
import { resolveService } from '@/domain/catalogue/catalogue';
import { MIN_DATE } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';
import type { Category, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { getEndDate } from '@/domain/schedule';

import { getLatestDebit, isNearAmount } from '../detection/chainMeasures';
import { MAX_SHIFT_DAYS } from '../detection/dueDates';
import { createPayeeParser, getServiceGroupKey, hasMandate, isSameKey } from '../payees';
import { forEachWithProgress } from '../progress';
import type { Debit, Series } from '../types';
import { getCycleDays, getDaysOffSchedule, hasCadence } from './itemSchedule';
import type { ItemMatch } from './types';

const SCORES = { name: 4, sameAmount: 3, nearAmount: 1, cadence: 1, day: 1, category: 1, running: 0.5 };
/** An item is compared with at most this many of one payee's debits, the latest ones. */
const MAX_CANDIDATE_COUNT = 200;

interface ItemIdentity {
  item: Item;
  /** Payee keys: the stored ones, and those of the item's name and provider. */
  keys: string[];
  serviceId: string | undefined;
  /** The item's own, or for `other` the one that its name suggests. */
  category: Category;
}

interface Evidence {
  name: boolean;
  sameAmount: boolean;
  nearAmount: boolean;
  day: boolean;
  category: boolean;
  running: boolean;
  cadence: boolean;
}

function getFirstWord(key: string): string {
  return key.split(' ', 1)[0]!;
}

function compareDebit(
  { item, keys, serviceId, category }: ItemIdentity,
  debit: Debit,
  series: Series | null,
): Evidence {
  const { payee } = debit;
  const price = getPrice(item, debit.date);
  const amounts = (series?.debits ?? [debit]).map((other) => other.amountMinor);
  const isComparable = price !== null && price.currency === debit.currency;
  const isOtherService = serviceId !== undefined && payee.service !== null && payee.service.id !== serviceId;
  return {
    name: payee.service?.id === (serviceId ?? '') || (!isOtherService && keys.some((key) => isSameKey(key, payee.key))),
    sameAmount: isComparable && amounts.includes(price.amountMinor),
    nearAmount: isComparable && isNearAmount(price.amountMinor, debit.amountMinor),
    day: getDaysOffSchedule(item, debit.date) <= MAX_SHIFT_DAYS,
    category: category === payee.category,
    running: !item.cancelled,
    cadence: series !== null && hasCadence(item, series.cadence),
  };
}

function getScore(evidence: Evidence): number {
  return (Object.keys(SCORES) as (keyof Evidence)[]).reduce(
    (sum, name) => sum + (evidence[name] ? SCORES[name] : 0),
    0,
  );
}

/** Without a common name, as with "Rent" and a landlord, the amount and the schedule must agree. */
function canMatchSeries({ item, serviceId }: ItemIdentity, series: Series, evidence: Evidence): boolean {
  if (evidence.name) return true;
  const { service } = getLatestDebit(series).payee;
  // A series that began after the item's end is its successor.
  if (!evidence.cadence || (item.cancelled && series.debits[0]!.date > (getEndDate(item) ?? MIN_DATE))) return false;
  const isSamePayment = evidence.sameAmount && evidence.day;
  if (item.statementDescriptors.length > 0) return isSamePayment && !(serviceId && service);
  if (serviceId) return isSamePayment && (service === null || service.category === 'software');
  if (item.cancelled) return isSamePayment;
  if (item.amountMinor === null) return evidence.category && (evidence.day || item.dateEstimated);
  if (evidence.sameAmount) return evidence.day || evidence.category || (item.dateEstimated && service === null);
  return evidence.nearAmount && evidence.category;
}

/** A single debit can be an extra purchase, so it needs more than the payee's name. */
function canMatchDebit({ item }: ItemIdentity, debit: Debit, evidence: Evidence): boolean {
  if (getDaysOffSchedule(item, debit.date) === Infinity) return false;
  if (!evidence.name) {
    const isExpectedCollection = evidence.day && hasMandate(debit.payee) && item.statementDescriptors.length === 0;
    return evidence.sameAmount && (evidence.category || isExpectedCollection) && !item.cancelled;
  }
  if (evidence.sameAmount || hasMandate(debit.payee)) return true;
  const isAmountOpen = item.amountVaries || getPrice(item, debit.date)?.currency !== debit.currency;
  const isDateOpen = item.dateEstimated || !item.autoRenew;
  return (evidence.nearAmount || isAmountOpen) && (evidence.day || isDateOpen);
}

/** Indexes `values` by what they can share with an item, so that an item is compared with few of them. */
async function createCandidateLookup<Value>(
  values: Value[],
  getDebit: (value: Value) => Debit,
  listKeys: (amountMinor: number, category: Category | null) => string[],
  onProgress: ProgressCallback,
): Promise<(identity: ItemIdentity) => Value[]> {
  const valuesByKey = new Map<string, Value[]>();
  await forEachWithProgress(values, scaleProgress(onProgress, 0, 0), (value) => {
    const { payee, amountMinor } = getDebit(value);
    for (const key of [getFirstWord(payee.key), payee.groupKey, ...listKeys(amountMinor, payee.category)]) {
      const list = valuesByKey.get(key) ?? [];
      valuesByKey.set(key, list);
      if (list.at(-1) !== value) list.push(value);
    }
  });
  return ({ item, keys, serviceId, category }) => {
    const amounts = [item.amountMinor ?? 0, ...Object.values(item.priceChanges).map((step) => step.amountMinor)];
    const indexKeys = [
      ...keys.map(getFirstWord),
      ...(serviceId ? [getServiceGroupKey(serviceId)] : []),
      ...amounts.flatMap((amountMinor) => listKeys(amountMinor, category)),
    ];
    return [...new Set(indexKeys.flatMap((key) => valuesByKey.get(key)?.slice(-MAX_CANDIDATE_COUNT) ?? []))];
  };
}

/** A payee's debits up to the end of an earlier item of that payee belong to that item's past. */
function removeEarlierItemDebits(match: ItemMatch, rivals: Item[]): ItemMatch {
  const endDates = rivals.filter((rival) => rival !== match.item && rival.cancelled).map(getEndDate);
  const debits = match.debits.filter((debit) => endDates.every((endDate) => !endDate || debit.date > endDate));
  return { ...match, debits };
}

async function matchSeries(
  identities: ItemIdentity[],
  allSeries: Series[],
  onProgress: ProgressCallback,
): Promise<Map<Item, ItemMatch>> {
  const listCandidates = await createCandidateLookup(
    allSeries,
    getLatestDebit,
    (amountMinor, category) => [`amount:${amountMinor}`, `category:${category}`],
    onProgress,
  );
  const pairs: { item: Item; series: Series; score: number }[] = [];
  for (const identity of identities) {
    await onProgress(0);
    for (const series of listCandidates(identity)) {
      const evidence = compareDebit(identity, getLatestDebit(series), series);
      if (!canMatchSeries(identity, series, evidence)) continue;
      const isInStep = identity.item.cancelled === (series.status === 'ended');
      pairs.push({ item: identity.item, series, score: getScore(evidence) + Number(isInStep) });
    }
  }

  const pairsBySeries = groupBy(pairs, (pair) => pair.series);
  const matches = new Map<Item, ItemMatch>();
  for (const { item, series } of pairs.sort((first, second) => second.score - first.score)) {
    const rivals = pairsBySeries.get(series)?.map((pair) => pair.item);
    if (matches.has(item) || !rivals) continue;
    matches.set(item, removeEarlierItemDebits({ item, series, debits: series.debits }, rivals));
    pairsBySeries.delete(series);
  }
  return matches;
}

async function matchDebits(
  identities: ItemIdentity[],
  debits: Debit[],
  onProgress: ProgressCallback,
): Promise<ItemMatch[]> {
  const matches = identities.map(({ item }): ItemMatch => ({ item, series: null, debits: [] }));
  if (identities.length === 0) return matches;
  const listCandidates = await createCandidateLookup(
    debits,
    (debit) => debit,
    (amountMinor) => [`amount:${amountMinor}`],
    onProgress,
  );
  const pairs: { match: ItemMatch; debit: Debit; score: number }[] = [];
  for (const [index, identity] of identities.entries()) {
    for (const debit of listCandidates(identity)) {
      await onProgress(index / identities.length);
      const evidence = compareDebit(identity, debit, null);
      if (canMatchDebit(identity, debit, evidence))
        pairs.push({ match: matches[index]!, debit, score: getScore(evidence) });
    }
  }

  const usedDebits = new Set<Debit>();
  for (const { match, debit } of pairs.sort((first, second) => second.score - first.score)) {
    const minGapDays = getCycleDays(match.item) / 2;
    if (usedDebits.has(debit) || match.debits.some((other) => Math.abs(other.day - debit.day) < minGapDays)) continue;
    usedDebits.add(debit);
    match.debits.push(debit);
  }
  for (const match of matches) match.debits.sort((first, second) => first.day - second.day);
  return matches;
}

/** Returns one match per item. Each series and each debit goes to at most one item. */
export async function matchItems(
  items: Item[],
  series: Series[],
  groups: Debit[][],
  onProgress: ProgressCallback,
): Promise<ItemMatch[]> {
  if (items.length === 0) return [];
  const parsePayee = createPayeeParser();
  const identities: ItemIdentity[] = [];
  for (const item of items) {
    await onProgress(0);
    const names = [item.name, item.providerName].filter((name) => name !== null);
    const payees = names.map((descriptor) => parsePayee({ descriptor, details: '', typeText: '' }));
    identities.push({
      item,
      keys: [...item.statementDescriptors, ...payees.map(({ key }) => key)],
      serviceId: resolveService(item)?.id,
      category: item.category === 'other' ? (payees[0]?.category ?? 'other') : item.category,
    });
  }

  const chains = series.filter(({ debits }) => debits.length > 1);
  const seriesMatches = await matchSeries(identities, chains, onProgress);
  const chainedDebits = new Set(chains.flatMap(({ debits }) => debits));
  const otherMatches = await matchDebits(
    identities.filter(({ item }) => !seriesMatches.has(item)),
    groups.flatMap((debits) => debits.filter((debit) => !chainedDebits.has(debit))),
    onProgress,
  );
  return [...seriesMatches.values(), ...otherMatches];
}
