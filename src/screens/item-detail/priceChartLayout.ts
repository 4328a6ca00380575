import { addMonths, getDaysBetween, getEarlierDate, getLaterDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import type { PriceStep } from '@/domain/prices';

/** One price as a horizontal line. Positions are fractions of the plot: `left` from its start, `level` from its base. */
export interface PriceSegment {
  /** Null for the first price. */
  date: IsoDate | null;
  amountMinor: number;
  left: number;
  right: number;
  level: number;
  isFuture: boolean;
}

/** More would leave no room for their labels at 320 points. */
const MAX_SEGMENT_COUNT = 4;
const MIN_LEVEL = 0.25;
/** The share of the width that follows the durations. The rest is divided equally, so that every label fits. */
const PROPORTIONAL_SHARE = 0.15;

/** Lays out the latest prices as steps. */
export function listPriceSegments(steps: readonly PriceStep[], today: IsoDate): PriceSegment[] {
  const shownSteps = steps.slice(1 - MAX_SEGMENT_COUNT);
  const [firstStep] = shownSteps;
  const lastStep = shownSteps.at(-1);
  if (!firstStep || !lastStep) return [];
  const firstPrice = {
    date: steps.at(-MAX_SEGMENT_COUNT)?.date ?? null,
    amountMinor: firstStep.previousAmountMinor ?? 0,
  };
  const prices = firstStep.previousAmountMinor === null ? shownSteps : [firstPrice, ...shownSteps];

  const from = prices[0]?.date ?? addMonths(getEarlierDate(firstStep.date, today), -6);
  const dayCount = getDaysBetween(from, getLaterDate(today, addMonths(lastStep.date, 3)));
  const getPosition = (index: number): number => {
    const price = prices[index];
    if (!price) return 1;
    const elapsedShare = getDaysBetween(from, price.date ?? from) / dayCount;
    return PROPORTIONAL_SHARE * elapsedShare + ((1 - PROPORTIONAL_SHARE) * index) / prices.length;
  };
  const amounts = prices.map((price) => price.amountMinor);
  const lowest = Math.min(...amounts);
  const span = Math.max(...amounts) - lowest || 1;

  return prices.map(({ date, amountMinor }, index) => ({
    date,
    amountMinor,
    left: getPosition(index),
    right: getPosition(index + 1),
    level: MIN_LEVEL + ((1 - MIN_LEVEL) * (amountMinor - lowest)) / span,
    isFuture: date !== null && date > today,
  }));
}
