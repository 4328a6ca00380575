import { MONTHS_PER_YEAR } from '@/domain/dates';
import type { Cycle, NoticePeriodUnit } from '@/domain/item';
import { MAX_CYCLE_INTERVAL, MAX_NOTICE_PERIOD_COUNT } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/text';

import { createTermLookup } from './vocabulary/termLookup';

export interface ParsedCycle {
  cycle: Cycle;
  cycleInterval: number;
}

export interface ParsedNoticePeriod {
  noticePeriodCount: number;
  noticePeriodUnit: NoticePeriodUnit;
}

const findCycleByUnit = createTermLookup<Cycle>({
  daily: `day, days, den, dny, dní, tag, tage, tagen, jour, jours, día, días, dzień, 天, 日, दिन`,
  weekly: `week, weeks, wk, wks, týden, týdny, týdnů, woche, wochen, semaine, semaines, semana, semanas,
    tydzień, tygodnie, tygodni, 周, 星期, 个星期, सप्ताह, हफ़्ता, हफ़्ते`,
  monthly: `month, months, mo, mos, mon, mth, mths, měs, mies, měsíc, měsíce, měsíců, monat, monate, monaten, mois, mes, meses,
    miesiąc, miesiące, miesięcy, miesiącu, maand, mese, 月, 个月, महीना, महीने, माह`,
  quarterly: `quarter, quarters, qtr, čtvrtletí, quartal, quartale, trimestre, trimestres, kwartał, kwartaal, kwartały, kwartałów,
    季度, 个季度, 季, तिमाही`,
  yearly: `year, years, yr, yrs, annum, rok, roky, let, jahr, jahre, jahren, an, ans, année, año, años, lata, lat, roku, jaar, anno, 年, साल, वर्ष`,
});

const MULTIPLE_CYCLES = {
  fortnightly: { cycle: 'weekly', cycleInterval: 2 },
  everyTwoMonths: { cycle: 'monthly', cycleInterval: 2 },
  halfYearly: { cycle: 'monthly', cycleInterval: 6 },
  everyTwoYears: { cycle: 'yearly', cycleInterval: 2 },
} satisfies Record<string, ParsedCycle>;

const findCountWord = createTermLookup<string>({
  1: 'one, une, una',
  '1x': 'once, jednou, einmal, raz',
  2: 'two, other, dva, zwei, deux, dos, dwa',
  '2x': 'twice, dvakrát, zweimal',
  3: 'three, tři, drei, trois, tres, trzy',
  4: 'four, čtyři, vier, quatre, cuatro, cztery',
  6: 'six, šest, sechs, seis, sześć',
  12: 'twelve',
});

// "Bimonthly" and "biannual" are left out, because each has two meanings.
const findFrequency = createTermLookup<Cycle | keyof typeof MULTIPLE_CYCLES>({
  daily: `daily, denně, denní, täglich, quotidien, diario, codziennie, dziennie, दैनिक, रोज़ाना`,
  weekly: `weekly, wkly, pw, p/w, týdně, týdenní, wöchentlich, wöchentl, wtl, hebdomadaire, semanal, tygodniowo, 周付, साप्ताहिक`,
  fortnightly: `fortnightly, fortnight, f/n, biweekly, biwkly, 14-tägig, čtrnáctidenně, zweiwöchentlich, vierzehntägig`,
  monthly: `monthly, měsíčně, měsíční, monatlich, monatl, mtl, mthly, mnthly, month-to-month, pm, p/m, pcm, mensuellement, mensualmente, mensuel, mensuelle, mensual, miesięcznie, miesięczny,
    月付, 月度, मासिक, maandelijks, mensal, mensile`,
  everyTwoMonths: `dvouměsíčně, zweimonatlich, bimestriel, bimestrielle, bimestral, dwumiesięczny, द्विमासिक`,
  quarterly: `quarterly, čtvrtletně, čtvrtletní, vierteljährlich, vierteljährl, 1/4 jährlich, 1/4 jährl, qtrly, quartalsweise, trimestriel, trimestrielle,
    trimestral, kwartalnie, kwartalny, 季付, त्रैमासिक`,
  halfYearly: `half-yearly, semi-annual, semi-annually, pololetně, půlročně, halbjährlich, halbjährl, 1/2 jährlich, 1/2 jährl, half-year, pololetí, halbjahr, semestre, półrocze, semestriel, semestrielle,
    semestral, półrocznie, co pół roku, 半年, 每半年, 半年付, छमाही, अर्धवार्षिक`,
  yearly: `yearly, yrly, annual, annually, ročně, roční, jährlich, jährl, jhrl, p.a., annuellement, anualmente, annuel, annuelle, anual, rocznie, roczny,
    年付, 年度, वार्षिक, सालाना, jaarlijks, annuale`,
  everyTwoYears: `biennial, biennially, zweijährlich, biennal, bienal`,
  one_time: `one-time, once, lifetime, one-off, jednorázově, jednorázová, einmalig, ponctuel, une fois, unique, único,
    pago único, una vez, jednorazowo, 一次性, एक बार`,
});

const NOTICE_UNITS_BY_CYCLE: Partial<Record<Cycle, NoticePeriodUnit>> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
};

const WEEKS_PER_YEAR = 52;
const MONTH_COUNTS_BY_CYCLE: Partial<Record<Cycle, number>> = { monthly: 1, quarterly: 3, yearly: 12 };

/** "Every" in each language, as `normalizeSearchText` spells it. */
const EVERY_PATTERN =
  /^(?:(?:every|each|per|once an?|once per|an?|kazd[eyo]u?|kazdych|alle|jede[nrs]?|pro|tou(?:te)?s les|chaque|par|cada|al|co)\s+|每\s*|हर\s+)/;

/** The words around a cycle in "billed monthly", "Annual plan" and "连续包月". */
const FILLER_PATTERN =
  /\b(?:billed|paid|plans?|bills?|subscriptions?|payments?|expenses?|costs?|recurring|auto|abo|zahlung)\b|[():]|连续|包|按|更新|续费|订阅|会员/g;
/** A count of payments within a period: "2x per year", "4 mal im Jahr". */
const PAYMENT_COUNT_PATTERN =
  /^(\d\d?) ?(?:x|×|times|mal|krat|fois|veces|vez|razy)? ?(?:\/|(?:an?|per|pro|im|za|par|al|w|na) )?(\D+)$/;

function findNamedCycle(text: string): ParsedCycle | null {
  const frequency = findFrequency(text);
  if (frequency === undefined) return null;
  return isMultipleCycle(frequency) ? MULTIPLE_CYCLES[frequency] : { cycle: frequency, cycleInterval: 1 };
}

function isMultipleCycle(name: string): name is keyof typeof MULTIPLE_CYCLES {
  return name in MULTIPLE_CYCLES;
}

function replaceCountWord(text: string): string {
  return text.replace(/^[a-z]+(?= )/, (word) => findCountWord(word) ?? word);
}

/** Reads "3 months", or a bare unit as one of it. */
function parseDuration(text: string): ParsedCycle | null {
  const [, count, unit = ''] = /^(\d*)(?!\/)[\s-]*(\D+)$/.exec(text.replace(/^\/|\(s\)/g, '')) ?? [];
  // A plural has lost its count.
  if (count === '' && /^(?:days|weeks|months|quarters|years)$/.test(unit)) return null;
  // "6-monthly" and "4 weekly" count the unit of a frequency.
  const cycle = findCycleByUnit(unit) ?? findFrequency(unit);
  if (cycle === undefined || cycle === 'one_time' || isMultipleCycle(cycle)) return null;
  return { cycle, cycleInterval: Number(count || 1) };
}

/** Returns the cycle of `paymentCount` evenly spaced payments within `period`, or null. */
function dividePeriod(period: ParsedCycle, paymentCount: number): ParsedCycle | null {
  if (paymentCount === 1) return period;
  if (period.cycle !== 'yearly') return null;
  if (paymentCount === 4) return { cycle: 'quarterly', cycleInterval: 1 };
  if (MONTHS_PER_YEAR % paymentCount === 0) return { cycle: 'monthly', cycleInterval: MONTHS_PER_YEAR / paymentCount };
  return WEEKS_PER_YEAR % paymentCount === 0 ? { cycle: 'weekly', cycleInterval: WEEKS_PER_YEAR / paymentCount } : null;
}

function parsePaymentCount(text: string): ParsedCycle | null {
  const [, count, unit = ''] = PAYMENT_COUNT_PATTERN.exec(text) ?? [];
  const period = parseDuration(unit);
  return period && dividePeriod(period, Number(count));
}

/** Reads "monthly", "halbjährlich", "Every 2 Years" or "twice a year". Returns null for anything else. */
export function parseCycle(text: string): ParsedCycle | null {
  const namedCycle = findNamedCycle(text);
  if (namedCycle) return namedCycle;

  const bareText = normalizeSearchText(text).replace('(s)', '').replace(FILLER_PATTERN, ' ').trim();
  const countedText = replaceCountWord(bareText.replace(EVERY_PATTERN, ''));
  const cycle = findNamedCycle(bareText) ?? parseDuration(countedText) ?? parsePaymentCount(countedText);
  return cycle && cycle.cycleInterval >= 1 && cycle.cycleInterval <= MAX_CYCLE_INTERVAL ? cycle : null;
}

/** Returns null for a cycle that is not a whole number of months. */
export function countCycleMonths({ cycle, cycleInterval }: ParsedCycle): number | null {
  const monthCount = MONTH_COUNTS_BY_CYCLE[cycle];
  return monthCount === undefined ? null : monthCount * cycleInterval;
}

/** Reads "30 days" or "3 Monate". A bare number has no unit, and gives null. */
export function parseNoticePeriod(text: string): ParsedNoticePeriod | null {
  const duration = parseDuration(text);
  const unit = duration && NOTICE_UNITS_BY_CYCLE[duration.cycle];
  if (!duration || !unit || duration.cycleInterval < 1 || duration.cycleInterval > MAX_NOTICE_PERIOD_COUNT) return null;
  return { noticePeriodCount: duration.cycleInterval, noticePeriodUnit: unit };
}
