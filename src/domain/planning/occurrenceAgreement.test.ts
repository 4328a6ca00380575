import fc from 'fast-check';

import { addDays, getDayOfMonth, getMonth } from '../dates';
import { calculateForecasts, getForecastRange, listForecastMonths } from '../forecast';
import { CYCLES, type IsoDate, type Item } from '../item';
import { getRenewalChanges } from '../itemChanges';
import { listItemReminders } from '../reminders/itemReminders';
import { getOutstandingDate, isAutoRenewing, isRecurring } from '../schedule';
import { buildItem } from '../testing/buildItem';
import { buildCalendarMonth } from './calendar';

const MONTH_END_DATES = ['2027-01-29', '2027-01-30', '2027-01-31', '2027-03-31', '2027-08-31', '2028-02-29'];

const dates = fc.oneof(
  fc.integer({ min: 0, max: 800 }).map((dayCount) => addDays('2026-10-01', dayCount)),
  fc.constantFrom(...MONTH_END_DATES),
);

/** With an amount of one minor unit, a month's forecast equals its number of charges. */
const items = fc
  .record({
    cycle: fc.constantFrom(...CYCLES),
    cycleInterval: fc.integer({ min: 1, max: 7 }),
    nextDate: dates,
    billingDay: fc.option(fc.integer({ min: 28, max: 31 }), { freq: 2 }),
    autoRenew: fc.boolean(),
    trialEndDate: fc.option(dates, { freq: 2 }),
    lastPaymentDate: fc.option(dates, { freq: 2 }),
  })
  .map((fields) =>
    buildItem({
      ...fields,
      billingDay: getDayOfMonth(fields.nextDate) >= 28 ? fields.billingDay : null,
      amountMinor: 1,
    }),
  );

/** Presses "Mark renewed" until the end of the forecast, and returns each state that still had a date due. */
function renewRepeatedly(item: Item, today: IsoDate): { state: Item; dueDate: IsoDate }[] {
  const { from, to } = getForecastRange(today);
  const steps = [];
  let state = item;
  let dueDate = getOutstandingDate(state, today);
  while (dueDate !== null && dueDate <= to) {
    if (dueDate >= from) steps.push({ state, dueDate });
    if (!isRecurring(state)) break;
    state = { ...state, ...getRenewalChanges(state, today) };
    dueDate = getOutstandingDate(state, today);
  }
  return steps;
}

function listRenewalDates(item: Item, today: IsoDate): IsoDate[] {
  return renewRepeatedly(item, today).map(({ dueDate }) => dueDate);
}

function listCalendarDates(item: Item, today: IsoDate): IsoDate[] {
  return listForecastMonths(today)
    .flatMap((month) => [...buildCalendarMonth([item], today, month, 'EUR').entriesByDate.values()].flat())
    .filter(({ reason, state }) => reason === 'due' && state !== 'settled')
    .map(({ date }) => date);
}

function listReminderEventDates(item: Item, today: IsoDate): IsoDate[] {
  const { from, to } = getForecastRange(today);
  const eventDates = listItemReminders(item, { from: today, to })
    .filter(({ subject, eventDate }) => subject === 'dueDate' && eventDate >= from && eventDate <= to)
    .map(({ eventDate }) => eventDate);
  return [...new Set(eventDates)];
}

function assertForAllItems(assertion: (item: Item, today: IsoDate) => void): void {
  fc.assert(fc.property(items, dates, assertion), { numRuns: 300 });
}

test('the calendar shows the dates that repeated Mark renewed passes through', () => {
  assertForAllItems((item, today) => {
    expect(listCalendarDates(item, today)).toEqual(listRenewalDates(item, today));
  });
});

test('the forecast charges once for each date that repeated Mark renewed passes through', () => {
  assertForAllItems((item, today) => {
    const months = calculateForecasts([item], today, 'EUR')[0]?.months ?? [];
    const chargedMonths = months.flatMap(({ month, amountMinor }) => Array<string>(amountMinor).fill(month));

    expect(chargedMonths).toEqual(listRenewalDates(item, today).map(getMonth));
  });
});

test('reminders announce the dates that the calendar shows', () => {
  assertForAllItems((item, today) => {
    // A manual item is reminded of one date at a time, so it has to be renewed to reach the next.
    const states = isAutoRenewing(item) ? [item] : renewRepeatedly(item, today).map(({ state }) => state);

    expect(states.flatMap((state) => listReminderEventDates(state, today))).toEqual(listCalendarDates(item, today));
  });
});
