import { buildCharge } from '@/domain/chargePatches';
import { listChargeEvents } from '@/domain/charges';
import type { Item } from '@/domain/item';
import { applyItemPatch } from '@/domain/itemPatch';
import { getPrice, listPriceSteps } from '@/domain/prices';
import { getOutstandingDate } from '@/domain/schedule';
import { buildItem } from '@/domain/testing/buildItem';

import { buildStatement, listMonthlyPayments, type Payment, repeatAmount } from '../testing/buildStatement';
import { analyzeFiles, ignoreProgress } from '../testing/readStatements';
import { buildDismissalPatch, EMPTY_MEMORY, updateMemory } from './memory';
import { reconcileStatement } from './reconcile';
import type { Finding, ReconciliationContext } from './types';

const TODAY = '2027-01-11';
const NETFLIX_PAYMENTS = listMonthlyPayments('NETFLIX.COM', '2027-01-03', repeatAmount(10, 4));

function buildNetflix(overrides: Partial<Item> = {}): Item {
  return buildItem({ name: 'Netflix', autoRenew: true, nextDate: '2026-10-03', ...overrides });
}

async function listFindings(
  file: Payment[] | string,
  items: Item[],
  context: Partial<ReconciliationContext> = {},
): Promise<Finding[]> {
  const analysis = await analyzeFiles(typeof file === 'string' ? file : buildStatement(file));
  const defaults = { today: TODAY, userId: null, memory: EMPTY_MEMORY, separateItemIds: new Set<string>() };
  return reconcileStatement(analysis, items, { ...defaults, ...context }, ignoreProgress);
}

async function listTypes(...parameters: Parameters<typeof listFindings>): Promise<string[]> {
  return (await listFindings(...parameters)).map(({ type }) => type);
}

/** Returns `item` after every finding about it was accepted. */
async function applyStatement(payments: Payment[], item: Item): Promise<Item> {
  const findings = await listFindings(payments, [item]);
  return findings.reduce(
    (result, finding) => (finding.type === 'new' ? result : applyItemPatch(result, finding.patch)),
    item,
  );
}

async function importItem(file: string) {
  const [finding] = await listFindings(file, []);
  if (finding?.type !== 'new') throw new Error(`finding.type must be new, got ${finding?.type}`);
  return { item: buildItem(finding.fields), memory: updateMemory(EMPTY_MEMORY, [finding], []) };
}

function listChargeDates(item: Item): string[] {
  return listChargeEvents(item, { from: '2026-01-01', to: '2027-02-28' }).map(({ date }) => date);
}

describe('an item whose name is not in the statement', () => {
  const payments = listMonthlyPayments('NORTHWIND ENERGY', '2027-01-03', repeatAmount(10, 4), 'DD');
  const bill = buildItem({ name: 'Flat', category: 'other', autoRenew: true, nextDate: '2026-10-03' });

  test.each<[string, Partial<Item>, string]>([
    ['its amount, while its date is an estimate', { nextDate: '2027-01-20', dateEstimated: true }, 'scheduleChanged'],
    ['the category of its name and a near amount', { name: 'Electricity', amountMinor: 900 }, 'priceChanged'],
    ['its category and day, without an amount', { category: 'utilities', amountMinor: null }, 'priceChanged'],
  ])('is matched by %s', async (_, fields, type) => {
    expect(await listTypes(payments, [{ ...bill, ...fields }])).toEqual([type]);
  });

  test('is reported when its amount is still charged on its day after a cancellation', async () => {
    const cancelledBill = { ...bill, cancelled: true, cancellationDate: '2026-11-10' };

    expect(await listTypes(payments, [cancelledBill])).toContain('stillCharged');
  });

  test('is not matched to payments that began after its cancellation', async () => {
    const cancelledBill = { ...bill, nextDate: '2026-05-03', cancelled: true, cancellationDate: '2026-08-10' };

    expect(await listTypes(payments, [cancelledBill])).toEqual(['new']);
  });

  test('is matched to a single direct debit of its amount on its day', async () => {
    expect(await listTypes(payments.slice(0, 1), [{ ...bill, cycle: 'yearly' }])).toEqual(['confirmed']);
  });
});

describe('matching', () => {
  test('finds nothing to change in a statement that was imported before', async () => {
    const { item } = await importItem(buildStatement(NETFLIX_PAYMENTS));

    expect(await listFindings(NETFLIX_PAYMENTS, [item])).toMatchObject([
      { type: 'confirmed', chargeCount: 0, patch: {} },
    ]);
  });

  test('recognizes a renamed item by its stored descriptor', async () => {
    const payments = listMonthlyPayments('INKWELL NOTES', '2027-01-03', [8, 8, 8, 8]);
    const { item } = await importItem(buildStatement(payments.slice(0, 3), '2026-12-10'));

    const findings = await listFindings(payments.slice(3), [{ ...item, name: 'Diary' }]);

    expect(findings).toMatchObject([{ type: 'confirmed', chargeCount: 1 }]);
  });

  test('recognizes an item under another name by its amount and day', async () => {
    const rent = buildItem({
      name: 'Flat',
      category: 'rent',
      amountMinor: 85_000,
      autoRenew: true,
      nextDate: '2027-02-01',
    });

    expect(await listTypes(listMonthlyPayments('J MEIER', '2027-01-01', [850, 850, 850]), [rent])).toEqual([
      'confirmed',
    ]);
  });

  test('does not take another service with the same price and day for an item', async () => {
    const spotify = buildNetflix({ name: 'Spotify', category: 'music', nextDate: '2027-02-03' });

    expect(await listTypes(NETFLIX_PAYMENTS, [spotify])).toEqual(['new']);
  });

  test("proposes a provider's second contract and confirms the first", async () => {
    const payments = [...NETFLIX_PAYMENTS, ...listMonthlyPayments('NETFLIX.COM', '2026-12-20', repeatAmount(18, 4))];

    expect(await listFindings(payments, [buildNetflix()])).toMatchObject([
      { type: 'confirmed' },
      { type: 'new', fields: { amountMinor: 1800 } },
    ]);
  });

  test('proposes a payment as new once the user has separated it from the item', async () => {
    const item = buildNetflix();

    expect(await listTypes(NETFLIX_PAYMENTS, [item], { separateItemIds: new Set([item.id]) })).toEqual(['new']);
  });
});

describe('charges', () => {
  test('records a moved debit under its due date', async () => {
    const item = await applyStatement([['2027-01-05', 'NETFLIX.COM', 10]], buildNetflix());

    expect(Object.entries(item.charges)).toMatchObject([
      ['2027-01-03', { paidDate: '2027-01-05', source: 'statement' }],
    ]);
  });

  test.each<[string, Partial<Item>]>([
    ['cycle', { cycle: 'yearly', nextDate: '2028-01-11' }],
    ['day', { nextDate: '2027-01-25' }],
  ])('keeps the debits of an old statement in their months when the item has a wrong %s', async (_, fields) => {
    const payments = listMonthlyPayments('NETFLIX.COM', '2026-09-03', repeatAmount(10, 3));

    const findings = await listFindings(buildStatement(payments, '2026-09-10'), [buildNetflix(fields)]);

    expect(findings).toMatchObject([
      { type: 'confirmed', patch: { charges: { '2026-07-03': {}, '2026-08-03': {}, '2026-09-03': {} } } },
    ]);
  });

  test('replaces the charge that the user recorded for the same cycle', async () => {
    const charges = { '2027-01-01': buildCharge({ amountMinor: 1000, currency: 'EUR' }) };

    const item = await applyStatement(
      [['2027-01-03', 'NETFLIX', 10]],
      buildNetflix({ nextDate: '2027-02-03', charges }),
    );

    expect(listChargeDates(item)).toEqual(['2027-01-01', '2027-02-03']);
  });

  test('marks a manual bill that was paid late', async () => {
    const bill = buildItem({ name: 'Riverside Water', nextDate: '2026-12-15' });

    const item = await applyStatement([['2027-01-04', 'RIVERSIDE WATER 4471', 10]], bill);

    expect(getOutstandingDate(item, TODAY)).toBe('2027-01-15');
  });

  test('marks a manual bill that is always paid ten days early', async () => {
    const bill = buildItem({ name: 'Riverside Water', nextDate: '2026-11-15' });

    const item = await applyStatement(listMonthlyPayments('RIVERSIDE WATER', '2027-01-05', [10, 10, 10]), bill);

    expect(Object.keys(item.charges)).toEqual(['2026-11-15', '2026-12-15', '2027-01-15']);
  });

  test('marks an early payment whose previous date an earlier statement has settled', async () => {
    const bill = buildItem({ name: 'Riverside Water', nextDate: '2026-12-15' });
    const paidBill = await applyStatement([['2026-12-14', 'RIVERSIDE WATER', 10]], bill);

    const item = await applyStatement([['2027-01-05', 'RIVERSIDE WATER', 10]], paidBill);

    expect(getOutstandingDate(item, TODAY)).toBe('2027-02-15');
  });

  test('marks a one-time bill paid', async () => {
    const bill = buildItem({ name: 'Dentist Novak', cycle: 'one_time', nextDate: '2027-01-08' });

    const item = await applyStatement([['2027-01-06', 'DENTIST NOVAK', 10]], bill);

    expect(getOutstandingDate(item, TODAY)).toBeNull();
  });

  test('does not take an extra purchase for the charge', async () => {
    const item = await applyStatement([['2026-12-19', 'NETFLIX.COM', 45]], buildNetflix());

    expect(item.charges).toEqual({});
  });
});

describe('corrections', () => {
  const risenPayments = listMonthlyPayments('NETFLIX.COM', '2027-01-03', [10, 10, 12, 12]);

  test('adds a price step where the new price began', async () => {
    const { item } = await importItem(buildStatement(risenPayments.slice(0, 2), '2026-11-10'));

    const steps = listPriceSteps(await applyStatement(risenPayments, item));

    expect(steps).toEqual([{ date: '2026-12-03', amountMinor: 1200, previousAmountMinor: 1000, currency: 'EUR' }]);
  });

  test('reports a new price from a statement of one month', async () => {
    expect(await listFindings(risenPayments.slice(3), [buildNetflix()])).toMatchObject([
      { type: 'priceChanged', previousAmountMinor: 1000, amountMinor: 1200, isPreselected: true },
    ]);
  });

  test('corrects a mistyped price without a step', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, buildNetflix({ amountMinor: 900, nextDate: '2027-02-03' }));

    expect([getPrice(item, TODAY)?.amountMinor, item.priceChanges]).toEqual([1000, {}]);
  });

  test("does not take an old statement's price for today's", async () => {
    const file = buildStatement(listMonthlyPayments('NETFLIX.COM', '2026-03-03', [8, 8, 8]), '2026-03-10');

    expect(await listTypes(file, [buildNetflix()])).toEqual(['confirmed']);
  });

  test('reports no price change for an item whose amount varies', async () => {
    expect(await listTypes(risenPayments, [buildNetflix({ amountVaries: true })])).toEqual(['confirmed']);
  });

  test('corrects an estimated date', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, buildNetflix({ nextDate: '2027-02-01', dateEstimated: true }));

    expect(item).toMatchObject({ nextDate: '2027-02-03', billingDay: 3, dateEstimated: false });
  });

  test('counts no month twice when it corrects a wrong day', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, buildNetflix({ nextDate: '2026-08-20' }));

    expect(listChargeDates(item).map((date) => date.slice(0, 7))).toEqual([
      '2026-08',
      '2026-09',
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });

  test('corrects a wrong cycle', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, buildNetflix({ cycle: 'yearly', nextDate: '2027-02-03' }));

    expect(item).toMatchObject({ cycle: 'monthly', nextDate: '2027-02-03', amountMinor: 1000 });
  });
});

describe('a cancelled item', () => {
  const cancelledItem = buildNetflix({ cancelled: true, cancellationDate: '2026-11-20' });

  test('is reported with the charges after its cancellation', async () => {
    const finding = (await listFindings(NETFLIX_PAYMENTS, [cancelledItem])).find(({ type }) => type === 'stillCharged');

    expect(finding).toMatchObject({ isPreselected: false, debits: [{ date: '2026-12-03' }, { date: '2027-01-03' }] });
  });

  test('is reported from a single charge', async () => {
    expect(await listTypes(NETFLIX_PAYMENTS.slice(3), [cancelledItem])).toEqual(['stillCharged']);
  });

  test('is reported although its stored day is wrong', async () => {
    const item = buildNetflix({ nextDate: '2026-10-24', cancelled: true, cancellationDate: '2026-12-26' });

    expect(await listTypes(NETFLIX_PAYMENTS.slice(3), [item])).toEqual(['stillCharged']);
  });

  test('is not reported for a last charge that was due before the cancellation and booked after it', async () => {
    const item = buildNetflix({ cancelled: true, cancellationDate: '2027-01-03' });

    expect(await listTypes([['2027-01-05', 'NETFLIX.COM', 10]], [item])).toEqual(['confirmed']);
  });

  test('is not reported for a charge that was refunded', async () => {
    const payments: Payment[] = [NETFLIX_PAYMENTS[3]!, ['2027-01-08', 'NETFLIX.COM', -10]];

    expect(await listTypes(payments, [cancelledItem])).toEqual([]);
  });

  test('is not reported when a newer item covers the charges', async () => {
    const newerItem = buildNetflix({ id: 'newer', nextDate: '2026-12-03' });

    expect(await listFindings(NETFLIX_PAYMENTS, [cancelledItem, newerItem])).toMatchObject([
      { type: 'confirmed', item: newerItem, chargeCount: 2 },
    ]);
  });

  test('runs again, with one charge a month, when the user accepts the finding', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, cancelledItem);

    expect(listChargeDates(item)).toEqual(['2026-10-03', '2026-11-03', '2026-12-03', '2027-01-03', '2027-02-03']);
  });
});

describe('a payment that stopped', () => {
  const earlierFile = buildStatement(listMonthlyPayments('NETFLIX.COM', '2026-11-03', [10, 10, 10]), '2026-11-10');
  const laterFile = buildStatement([['2026-11-11', 'Baker', 4]]);

  test('is reported by a later statement of its account', async () => {
    const { item, memory } = await importItem(earlierFile);

    expect(await listFindings(laterFile, [item], { memory })).toMatchObject([
      { type: 'stopped', lastPaidDate: '2026-11-03', isPreselected: false, patch: { cancelled: true } },
    ]);
  });

  test("is not reported by another account's statement", async () => {
    const { item, memory } = await importItem(earlierFile);

    expect(await listTypes(laterFile.replace('Description', 'Merchant'), [item], { memory })).toEqual([]);
  });

  test('is not reported during a pause', async () => {
    const { item, memory } = await importItem(earlierFile);

    expect(await listTypes(laterFile, [{ ...item, pauses: { '2026-11-20': '2027-03-01' } }], { memory })).toEqual([]);
  });

  test('is reported for an item that was typed in after it had stopped', async () => {
    const payments = listMonthlyPayments('NETFLIX.COM', '2026-09-03', [10, 10, 10]);

    expect(await listTypes(payments, [buildNetflix({ nextDate: '2027-02-03' })])).toEqual(['confirmed', 'stopped']);
  });
});

describe('a paused item', () => {
  const pausedItem = buildNetflix({ pauses: { '2026-11-20': '2027-05-31' } });

  test('is reported with the charges in its pause', async () => {
    expect(await listFindings(NETFLIX_PAYMENTS, [pausedItem])).toMatchObject([
      { type: 'confirmed', chargeCount: 2 },
      { type: 'chargedInPause', isPreselected: false, debits: [{ date: '2026-12-03' }, { date: '2027-01-03' }] },
    ]);
  });

  test('is not reported for a charge that was due before the pause and booked in it', async () => {
    const item = buildNetflix({ pauses: { '2027-01-04': '2027-05-31' } });

    expect(await listTypes([['2027-01-05', 'NETFLIX.COM', 10]], [item])).toEqual(['confirmed']);
  });

  test('runs again when the user accepts the finding', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, pausedItem);

    expect(listChargeDates(item)).toEqual(['2026-10-03', '2026-11-03', '2026-12-03', '2027-01-03', '2027-02-03']);
  });

  test('is not reported again once the charges are recorded', async () => {
    const item = await applyStatement(NETFLIX_PAYMENTS, pausedItem);

    expect(await listTypes(NETFLIX_PAYMENTS, [item])).toEqual(['confirmed']);
  });
});

test('a late payment settles the charge that an earlier schedule left owed', async () => {
  const earlierDueDates = { '2026-12-28': { amountMinor: 1000, currency: 'EUR' } };
  const bill = buildNetflix({ autoRenew: false, nextDate: '2027-02-03', earlierDueDates });

  expect(getOutstandingDate(await applyStatement([['2027-01-04', 'NETFLIX.COM', 10]], bill), TODAY)).toBe('2027-02-03');
});

describe('dismissals', () => {
  async function dismissFindings(payments: Payment[], item: Item): Promise<Item> {
    const dismissalKeys = (await listFindings(payments, [item])).map(({ dismissalKey }) => dismissalKey);
    return applyItemPatch(item, buildDismissalPatch(item, dismissalKeys));
  }

  test('keep a payment from starting selected again', async () => {
    const memory = updateMemory(EMPTY_MEMORY, [], await listFindings(NETFLIX_PAYMENTS.slice(1), []));

    expect(await listFindings(NETFLIX_PAYMENTS, [], { memory })).toMatchObject([
      { status: 'dismissed', isPreselected: false },
    ]);
  });

  test('leave the charges of a dismissed price change to confirm', async () => {
    const payments: Payment[] = [['2027-01-03', 'NETFLIX.COM', 12]];
    const item = await dismissFindings(payments, buildNetflix());

    expect(await listTypes(payments, [item])).toEqual(['confirmed']);
  });

  test('do not hide a further charge after a cancellation', async () => {
    const cancelledItem = buildNetflix({ cancelled: true, cancellationDate: '2026-11-20' });
    const items = [await dismissFindings([NETFLIX_PAYMENTS[2]!], cancelledItem)];

    expect(await listTypes([NETFLIX_PAYMENTS[2]!], items)).toEqual([]);
    expect(await listTypes(NETFLIX_PAYMENTS.slice(2), items)).toEqual(['stillCharged']);
  });
});
