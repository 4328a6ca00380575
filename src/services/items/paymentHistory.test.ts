import fc from 'fast-check';

import { calculateDashboardTotals } from '@/domain/dashboardTotals';
import { addDays, getMonth, shiftMonth } from '@/domain/dates';
import { buildCsvRows } from '@/domain/export/csv';
import { PAYMENT_COLUMNS } from '@/domain/export/csvText';
import { calculateInsights } from '@/domain/insights/insights';
import { buildCalendarMonth } from '@/domain/planning/calendar';
import { buildItem } from '@/domain/testing/buildItem';

import { synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime } from '../../../dev/testing/createSyncFixture';
import { PAYMENT_ACTIONS } from '../../../dev/testing/paymentActions';
import { advanceLedger, sumLeftToPay, sumPaidInMonth } from '../../../dev/testing/paymentLedger';

const FIRST_DATE = '2027-01-11';
const LAST_DATE = '2030-01-11';
const RUN_COUNT = Number(process.env.LEDGER_RUN_COUNT ?? 5);
const SEED = Number(process.env.LEDGER_SEED ?? 1);

/** Pairs of actions on one item whose result does not depend on which phone syncs first. */
const INDEPENDENT_PAIRS = ['moveDate toggleAutoRenew', 'changePrice togglePause', 'changePrice skipCharge'];

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(PAYMENT_ACTIONS)),
  itemIndex: fc.nat(1),
  value: fc.integer({ min: 1, max: 28 }),
});
const stepArbitrary = fc.record({
  dayCount: fc.integer({ min: 1, max: 40 }),
  actions: fc.tuple(actionArbitrary, actionArbitrary),
  isSyncReversed: fc.boolean(),
});

function createLedger(isAutomatic) {
  return {
    dueDate: '2027-01-20',
    monthsPerCycle: 1,
    isAutomatic,
    isCancelled: false,
    prices: [{ from: '', amountMinor: 1000 }],
    pause: null,
    unpaidCharges: [],
    payments: new Map(),
  };
}

function listMonthsUntil(today) {
  const months = [getMonth(FIRST_DATE)];
  while (months.at(-1) < getMonth(today)) months.push(shiftMonth(months.at(-1), 1));
  return months;
}

function sumExportedPayments(rows, month) {
  return rows
    .filter((row) => row.startsWith(month))
    .reduce((sum, row) => sum + Math.round(Number(row.split(',')[PAYMENT_COLUMNS.indexOf('amount')]) * 100), 0);
}

function readAppFigures(items, today) {
  const exportedRows = buildCsvRows('payments', items, today).split('\r\n');
  const insights = calculateInsights(items, today, { period: 'past', currency: 'EUR', defaultCurrency: 'EUR' });
  return {
    paidByMonth: listMonthsUntil(today).map(
      (month) => buildCalendarMonth(items, today, month, 'EUR').totals[0]?.paidMinor ?? 0,
    ),
    paidByMonthInCsv: listMonthsUntil(today).map((month) => sumExportedPayments(exportedRows, month)),
    leftToPayOnDashboard: calculateDashboardTotals(items, today, 'EUR')[0].leftToPayMinor,
    leftToPayInCalendar: buildCalendarMonth(items, today, getMonth(today), 'EUR').totals[0]?.toPayMinor ?? 0,
    paidInInsights: insights.rows.reduce((sum, row) => sum + row.amountMinor, 0),
  };
}

function readLedgerFigures(ledgers, today) {
  const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
  const paidByMonth = listMonthsUntil(today).map((month) =>
    sumValues(ledgers.map((ledger) => sumPaidInMonth(ledger, month))),
  );
  const leftToPay = sumValues(ledgers.map((ledger) => sumLeftToPay(ledger, getMonth(today))));
  return {
    paidByMonth,
    paidByMonthInCsv: paidByMonth,
    leftToPayOnDashboard: leftToPay,
    leftToPayInCalendar: leftToPay,
    paidInInsights: sumValues(paidByMonth.slice(-12)),
  };
}

async function simulateHousehold(steps) {
  const fixture = await createSyncFixture();
  const phones = [fixture.phone, fixture.otherPhone];
  await fixture.phone.items.updateItem(fixture.item.id, { deleted: true });
  const ledgers = [createLedger(true), createLedger(false)];
  const items = await fixture.phone.items.createItems(
    ledgers.map((ledger) => buildItem({ nextDate: ledger.dueDate, autoRenew: ledger.isAutomatic })),
  );
  await synchronizeInOrder(...phones);

  let today = FIRST_DATE;
  for (const { dayCount, actions, isSyncReversed } of steps) {
    today = addDays(today, dayCount);
    if (today > LAST_DATE) break;
    setTime(fixture, `${today}T12:00:00Z`);
    for (const ledger of ledgers) advanceLedger(ledger, today);

    const [first, second] = actions;
    const canRunBoth =
      first.itemIndex !== second.itemIndex || INDEPENDENT_PAIRS.includes([first.name, second.name].sort().join(' '));
    for (const [phoneIndex, { name, itemIndex, value }] of (canRunBoth ? actions : [first]).entries()) {
      const update = PAYMENT_ACTIONS[name]({ ledger: ledgers[itemIndex], today, value });
      if (update) await phones[phoneIndex].items.updateItem(items[itemIndex].id, update);
    }
    const [firstPhone, secondPhone] = isSyncReversed ? [...phones].reverse() : phones;
    await synchronizeInOrder(firstPhone, secondPhone, firstPhone);

    for (const phone of phones) {
      expect(readAppFigures(await phone.items.listItems(), today)).toEqual(readLedgerFigures(ledgers, today));
    }
  }
}

test('three years of actions on two phones give the figures of an independent ledger', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 90, maxLength: 90 });

  await fc.assert(fc.asyncProperty(stepsArbitrary, simulateHousehold), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
