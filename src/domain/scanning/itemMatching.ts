import { resolveService } from '@/domain/catalogue/catalogue';
import type { IsoDate, ItemFields } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { isCancelled } from '@/domain/status';
import { findSubjectName, getSubjectKey } from '@/domain/subjects';
import { normalizeSearchText } from '@/domain/text';

import type { DocumentReading } from './reading/types';

/** A category or an amount alone fits too many items. */
const MIN_LIKELY_SCORE = 3;
const MIN_NAME_LENGTH = 3;
const MAX_LIKELY_ITEM_COUNT = 3;

/** Returns the words of `text` between spaces, so that `includes` matches whole words. */
function toWordSequence(text: string): string {
  return ` ${normalizeSearchText(text)
    .replace(/[\s.,:;()_-]+/g, ' ')
    .trim()} `;
}

function isSameIdentifier(first: string | null, second: string | undefined): boolean {
  return !!first && !!second && getSubjectKey(first) === getSubjectKey(second);
}

function getMatchScore(item: ItemFields, reading: DocumentReading, words: string, today: IsoDate): number {
  const { category, holderName, service, amount } = reading;
  if (reading.kind && (item.kind === 'document') !== (reading.kind === 'document')) return 0;
  const isSameHolder = !!holderName && !!item.holderName && findSubjectName([item.holderName], holderName) !== null;
  if (holderName && item.holderName && !isSameHolder) return 0;

  const isMentioned = (text: string | null): boolean =>
    text !== null && text.length >= MIN_NAME_LENGTH && words.includes(toWordSequence(text));
  const signals: [isPresent: boolean, weight: number][] = [
    [isSameIdentifier(item.contractNumber, reading.contractNumber), 8],
    [isSameIdentifier(item.documentNumber, reading.documentNumber), 8],
    [service !== undefined && resolveService(item)?.id === service.id, 4],
    [isMentioned(item.name) || isMentioned(item.providerName), 3],
    [isMentioned(item.vehiclePlate), 2],
    [item.category === category, 2],
    [isSameHolder, 1],
    [amount !== undefined && getPrice(item, today)?.amountMinor === amount.amountMinor, 1],
  ];
  const score = signals.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
  return score > 0 && isCancelled(item, today) ? score - 1 : score;
}

/** Returns the items that a paper probably belongs to, the likeliest first. `text` is its file name and its text. */
export function listLikelyItems<Entry extends ItemFields>(
  items: readonly Entry[],
  reading: DocumentReading,
  text: string,
  today: IsoDate,
): Entry[] {
  const words = toWordSequence(text);
  return items
    .map((item) => ({ item, score: getMatchScore(item, reading, words, today) }))
    .filter(({ score }) => score >= MIN_LIKELY_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_LIKELY_ITEM_COUNT)
    .map(({ item }) => item);
}
