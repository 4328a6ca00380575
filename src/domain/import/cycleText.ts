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
    miesiąc, miesiące, miesięcy, 月, 个月, महीना, महीने, माह`,
  quarterly: `quarter, quarters, qtr, čtvrtletí, quartal, quartale, trimestre, trimestres, kwartał, kwartały, kwartałów,
    季度, 个季度, 季, तिमाही`,
  yearly: `year, years, yr, yrs, annum, rok, roky, let, jahr, jahre, jahren, an, ans, année, año, años, lata, lat, 年, साल, वर्ष`,
});

// "Bimonthly" and "biannual" are left out, because each has two meanings.
const findFrequency = createTermLookup<Cycle | 'fortnightly' | 'halfYearly'>({
  daily: `daily, denně, denní, täglich, quotidien, diario, codziennie, dziennie, दैनिक, रोज़ाना`,
  weekly: `weekly, týdně, týdenní, wöchentlich, wöchentl, wtl, hebdomadaire, semanal, tygodniowo, 周付, साप्ताहिक`,
  fortnightly: `fortnightly, fortnight, biweekly, every other week, 14-tägig, čtrnáctidenně, zweiwöchentlich, vierzehntägig`,
  monthly: `monthly, měsíčně, měsíční, monatlich, monatl, mtl, mthly, pcm, mensuellement, mensualmente, mensuel, mensuelle, mensual, miesięcznie, miesięczny,
    月付, 月度, मासिक`,
  quarterly: `quarterly, čtvrtletně, čtvrtletní, vierteljährlich, vierteljährl, 1/4 jährlich, 1/4 jährl, qtrly, quartalsweise, trimestriel, trimestrielle,
    trimestral, kwartalnie, kwartalny, 季付, त्रैमासिक`,
  halfYearly: `half-yearly, semi-annual, semi-annually, pololetně, půlročně, halbjährlich, halbjährl, 1/2 jährlich, 1/2 jährl, half-year, twice a year, semestriel, semestrielle,
    semestral, półrocznie, co pół roku, 半年, 每半年, 半年付, छमाही, अर्धवार्षिक`,
  yearly: `yearly, annual, annually, ročně, roční, jährlich, jährl, jhrl, p.a., annuellement, anualmente, annuel, annuelle, anual, rocznie, roczny,
    年付, 年度, वार्षिक, सालाना`,
  one_time: `one-time, once, lifetime, one-off, jednorázově, jednorázová, einmalig, ponctuel, une fois, unique, único,
    pago único, una vez, jednorazowo, 一次性, एक बार`,
});

const NOTICE_UNITS_BY_CYCLE: Partial<Record<Cycle, NoticePeriodUnit>> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
};

const MONTH_COUNTS_BY_CYCLE: Partial<Record<Cycle, number>> = { monthly: 1, quarterly: 3, yearly: 12 };

/** "Every" in each language, as `normalizeSearchText` spells it. */
const EVERY_PATTERN =
  /^(?:(?:every|each|per|once an?|once per|an?|kazd[eyo]u?|kazdych|alle|jede[nrs]?|pro|tou(?:te)?s les|chaque|par|cada|al|co)\s+|每\s*|हर\s+)/;

/** Reads "3 months", or a bare unit as one of it. */
function parseDuration(text: string): ParsedCycle | null {
  const [, count, unit] = /^(\d*)[\s-]*(\D+)$/.exec(text.replace('(s)', '')) ?? [];
  // A plural has lost its count.
  if (count === '' && /^(?:days|weeks|months|quarters|years)$/.test(unit ?? '')) return null;
  // "6-monthly" and "4 weekly" count the unit of a frequency.
  const cycle = unit === undefined ? undefined : (findCycleByUnit(unit) ?? findFrequency(unit));
  return cycle && cycle !== 'fortnightly' && cycle !== 'halfYearly' && cycle !== 'one_time' ? { cycle, cycleInterval: Number(count || 1) } : null;
}

/** Reads "monthly", "halbjährlich" or "Every 2 Years". Returns null for anything else. */
export function parseCycle(text: string): ParsedCycle | null {
  const frequency = findFrequency(text);
  if (frequency === 'fortnightly') return { cycle: 'weekly', cycleInterval: 2 };
  if (frequency === 'halfYearly') return { cycle: 'monthly', cycleInterval: 6 };
  if (frequency) return { cycle: frequency, cycleInterval: 1 };

  const duration = parseDuration(normalizeSearchText(text).replace(EVERY_PATTERN, ''));
  return duration && duration.cycleInterval >= 1 && duration.cycleInterval <= MAX_CYCLE_INTERVAL ? duration : null;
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
