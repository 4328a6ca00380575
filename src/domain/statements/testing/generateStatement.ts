import { addDays, addMonths, compareDates, getDayOfWeek, getDaysBetween } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

import { CADENCES, MEAN_DAYS_PER_MONTH } from '../detection/cadences';
import type { Cadence } from '../types';
import { BANK_LAYOUTS, type GeneratedRow } from './bankLayouts';
import { type Contract, type Household, type HouseholdName, HOUSEHOLDS, type Payment } from './households';

const ONE_OFF_PURCHASES_PER_MONTH = 8;

export interface GeneratorOptions {
  household: HouseholdName;
  seed: number;
  endDate: IsoDate;
  monthCount: number;
  /** Multiplies the number of purchases. */
  purchaseFactor?: number;
}

export interface ExpectedContract {
  text: string;
  cadence: Cadence;
  rows: GeneratedRow[];
  hasEnded: boolean;
}

/** The Park-Miller generator, so that a seed gives the same statement everywhere. */
function createRandom(seed: number): () => number {
  let state = (seed * 7_654_321 + 12_345) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function moveOffWeekend(date: IsoDate): IsoDate {
  return addDays(date, [1, 0, 0, 0, 0, 0, 2][getDayOfWeek(date)]!);
}

/** Generates a household's CSV statement, with price steps, late starts, ended contracts and purchases. */
export function generateStatement(options: GeneratorOptions): { text: string; contracts: ExpectedContract[] } {
  const { seed, endDate, monthCount, purchaseFactor = 1 } = options;
  const household: Household = HOUSEHOLDS[options.household];
  const random = createRandom(seed);
  const getInteger = (limit: number): number => Math.floor(random() * limit);
  const startDate = addMonths(endDate, -monthCount);
  const dayCount = getDaysBetween(startDate, endDate);
  const fillPattern = (pattern: string): string =>
    pattern.replace(/[#%]/g, (mark) => (mark === '#' ? `${getInteger(10)}` : String.fromCharCode(65 + getInteger(26))));

  function buildRow({ texts, purpose = '', method }: Payment, date: IsoDate, sizeMinor: number): GeneratedRow {
    const text = fillPattern(texts[getInteger(texts.length)]!);
    const amountMinor = Math.round(method === 'income' ? sizeMinor : -sizeMinor);
    return { date, text, purpose: fillPattern(purpose), method, amountMinor };
  }

  function generateContract(contract: Contract): ExpectedContract {
    const { cycle = 'monthly', cycleInterval = 1 } = contract.cycle ?? {};
    const cadence = CADENCES.find((entry) => entry.cycle === cycle && entry.cycleInterval === cycleInterval)!;
    const lifetime = cadence.monthCount <= 1 && monthCount >= 12 ? random() : 1;
    const hasEnded = lifetime < 0.15;
    const from = lifetime >= 0.15 && lifetime < 0.35 ? addDays(endDate, -70 - getInteger(200)) : startDate;
    const to = hasEnded ? addDays(endDate, -80 - getInteger(150)) : endDate;
    const firstDate = addDays(from, getInteger(cadence.meanDays - 8));
    const stepDate = random() < 0.3 ? addDays(startDate, getInteger(dayCount)) : endDate;
    const rows: GeneratedRow[] = [];
    for (let index = 0; index * cadence.meanDays <= dayCount; index += 1) {
      const dueDate = addDays(
        addMonths(firstDate, index * cadence.monthCount),
        cadence.monthCount ? 0 : index * cadence.meanDays,
      );
      const delayDays = getInteger((contract.maxDelayDays ?? (contract.method === 'card' ? 1 : 0)) + 1);
      const date = contract.method === 'mandate' ? moveOffWeekend(dueDate) : addDays(dueDate, delayDays);
      const factor = (date > stepDate ? 1.15 : 1) * (1 + random() * (contract.variation ?? 0));
      if (date <= to) rows.push(buildRow(contract, date, contract.amountMinor * factor));
    }
    return { text: contract.texts[0]!, cadence, rows, hasEnded };
  }

  const oneOffs = {
    ...household.purchases[0]!,
    texts: ['%%%%%% %%%%'],
    perMonth: ONE_OFF_PURCHASES_PER_MONTH,
  };
  const purchaseRows = [...household.purchases, oneOffs].flatMap((purchase) => {
    const count = Math.round((purchaseFactor * purchase.perMonth * dayCount) / MEAN_DAYS_PER_MONTH);
    return Array.from({ length: count }, () => {
      const factor = purchase.hasFixedPrice ? 1 : 0.3 + 1.4 * random();
      return buildRow(purchase, addDays(startDate, 1 + getInteger(dayCount)), purchase.amountMinor * factor);
    });
  });
  const contracts = household.contracts.map(generateContract);
  const regularRows = [...contracts, ...household.decoys.map(generateContract)].flatMap(({ rows }) => rows);
  const rows = [...regularRows, ...purchaseRows].sort((first, second) => compareDates(second.date, first.date));
  const { leadingLines, formatRow } = BANK_LAYOUTS[options.household];
  return { text: [...leadingLines, ...rows.map(formatRow)].join('\r\n'), contracts };
}
