import { buildWorkbook } from './testing/buildWorkbook';
import { importText } from './testing/importText';

// The import runs on 2027-01-11.

describe('a due date', () => {
  test.each([
    ['9th', 'monthly', { nextDate: '2027-02-09' }],
    ['11', 'monthly', { nextDate: '2027-01-11' }],
    ['am 20.', 'monatlich', { nextDate: '2027-01-20' }],
    ['15th of each month', '', { nextDate: '2027-01-15', cycle: 'monthly' }],
    ['last day', 'monthly', { nextDate: '2027-01-31' }],
    ['5', 'yearly', { nextDate: '2027-02-05', dateEstimated: true }],
    ['March 15', 'yearly', { nextDate: '2027-03-15', dateEstimated: false }],
    ['5-Jan', 'yearly', { nextDate: '2028-01-05' }],
    ['20.6.', 'yearly', { nextDate: '2027-06-20' }],
    ['06/2027', 'yearly', { nextDate: '2027-06-30', dateEstimated: true }],
    ['Jun 2028', 'yearly', { nextDate: '2028-06-30', dateEstimated: true }],
    ['March', 'yearly', { nextDate: '2027-03-31', dateEstimated: true }],
    ['Friday', 'weekly', { nextDate: '2027-01-15', dateEstimated: false }],
    ['46447', 'yearly', { nextDate: '2027-03-01' }],
    ['', 'monthly', { nextDate: '2027-02-11', dateEstimated: true }],
  ])('written "%s" with the cycle "%s" gives %j', async (due, cycle, fields) => {
    expect((await importText(`Name;Price;Cycle;Due\nChoir;€9;${cycle};${due}`)).items).toMatchObject([fields]);
  });

  test('follows from a start date and a cycle', async () => {
    const { items } = await importText('posten;seit;rhythmus;betrag\nChor;30.08.2023;1/2 jährlich;45 €');

    expect(items).toMatchObject([
      { startDate: '2023-08-30', nextDate: '2027-02-28', billingDay: 30, cycleInterval: 6 },
    ]);
  });

  test('follows the last payment, even one made today', async () => {
    const { items } = await importText('Bill,Cost,Cycle,Last paid\nChoir,€9,monthly,2027-01-11');

    expect(items).toMatchObject([{ nextDate: '2027-02-11', lastPaymentDate: null }]);
  });

  test("is not a running contract's end date", async () => {
    const { items } = await importText('Bill,Cost,Cycle,Start date,End date\nChoir,€9,monthly,2026-05-03,2028-05-02');

    expect(items).toMatchObject([{ nextDate: '2027-02-03', termEndDate: '2028-05-02' }]);
  });

  test("follows from a warranty's purchase date and length", async () => {
    const { items } = await importText('Item,Category,Purchase date,Warranty\nKettle,Warranty,2026-03-14,2 years');

    expect(items).toMatchObject([{ kind: 'document', nextDate: '2028-03-14', warrantyMonths: 24 }]);
  });

  test('is absent for a document that never expires', async () => {
    expect((await importText('Name,Expires\nDriving licence,never')).items).toMatchObject([{ nextDate: null }]);
  });
});

describe('an amount', () => {
  test.each([
    ['$-', { amountMinor: 0 }],
    ['Varies', { amountMinor: null, amountVaries: true, cycle: 'monthly' }],
    ['~€40', { amountMinor: 4000, amountVaries: true }],
    ['€240 every 2 years', { amountMinor: 24000, cycle: 'yearly', cycleInterval: 2 }],
    ['RM12.5', { amountMinor: 1250, currency: 'MYR' }],
    ['15 лв', { amountMinor: 1500, currency: 'BGN' }],
  ])('written %s gives %j', async (amount, fields) => {
    expect((await importText(`Bill;Monthly cost;Due\nChoir;${amount};2027-02-01`)).items).toMatchObject([fields]);
  });

  test('takes its cycle from its own text', async () => {
    const { items } = await importText('Bill;Price;Due\nChoir;€99 per year;2027-02-01\nClub;9,50 €/Monat;2027-02-01');

    expect(items).toMatchObject([
      { amountMinor: 9900, cycle: 'yearly' },
      { amountMinor: 950, cycle: 'monthly' },
    ]);
  });

  test("is taken from the column for the row's cycle", async () => {
    const { items } = await importText('Bill,Monthly,Yearly,Billed,Due\nChoir,€10,€119,yearly,2027-02-01');

    expect(items).toMatchObject([{ amountMinor: 11900, cycle: 'yearly' }]);
  });

  test('that is stated per month becomes the charge of a yearly plan', async () => {
    const { items } = await importText('Bill,Cost per month,Cycle,Due\nChoir,€10,yearly,2027-02-01');

    expect(items).toMatchObject([{ amountMinor: 12000, cycle: 'yearly', notes: 'Cost per month: €10' }]);
  });

  test('with a minus is a cost, and one without is then flagged', async () => {
    const { entries } = await importText('Bill,Monthly,Day\nChoir,-€10,5\nClub,€20,6');

    expect(entries).toMatchObject([
      { fields: { amountMinor: 1000 }, mayBeIncome: false },
      { fields: { amountMinor: 2000 }, mayBeIncome: true },
    ]);
  });

  test.each(['Wages,€2000,25', 'Rebate,-€5,25'])('in the row %s is listed as income', async (row) => {
    const { problems } = await importText(`Bill,Monthly,Day\nChoir,€10,5\nClub,€20,6\n${row}`);

    expect(problems).toMatchObject([{ rowNumber: 4, cause: 'income' }]);
  });

  test('takes the code from a currency written with its symbol', async () => {
    const result = await importText('Bill,Price,Currency,Cycle,Due\nChoir,9,$ (CAD),monthly,2027-02-01');

    expect(result).toMatchObject({ items: [{ currency: 'CAD' }], questions: [] });
  });
});

test.each([
  ['a count and a unit', 'label,every,unit,fee,nextRun\nFilters,3,months,£9,2027-02-01'],
  ['a count whose header has the unit', 'Name,Interval (months),Fee,Due\nFilters,3,£9,2027-02-01'],
])('reads the cycle from %s', async (_description, text) => {
  expect((await importText(text)).items).toMatchObject([{ name: 'Filters', cycle: 'monthly', cycleInterval: 3 }]);
});

test('reads a table without a header, and does not take its ids for amounts', async () => {
  const { items } = await importText('4,Choir,90,EUR,yearly,2027-02-01\n5,Club,12,EUR,monthly,2027-02-03');

  expect(items).toMatchObject([
    { name: 'Choir', amountMinor: 9000, cycle: 'yearly', nextDate: '2027-02-01' },
    { name: 'Club', amountMinor: 1200 },
  ]);
});

test('keeps a row whose optional date is a bare year', async () => {
  const { items } = await importText('Name,Since,Due\nChoir,2019,2027-02-01');

  expect(items).toMatchObject([{ startDate: null, notes: 'Since: 2019' }]);
});

test("asks about 1.150 in Foredue's own columns after a spreadsheet app has saved them", async () => {
  const header = 'name;category;kind;amount;currency;cycle;nextDate;status;visibility;notes';

  const { questions } = await importText(`${header}\nRent;rent;payment;1.150;EUR;monthly;01.02.2027;active;private;`);

  expect(questions).toEqual([{ type: 'decimalSeparator', example: '1.150' }]);
});

describe('a row without a category', () => {
  test("takes a known service's entry", async () => {
    const { items } = await importText('Name,Price,Cycle,Due\nNetflix Premium,€9,monthly,2027-02-01');

    expect(items).toMatchObject([
      { name: 'Netflix Premium', serviceId: 'netflix', category: 'streaming', autoRenew: true },
    ]);
  });

  test("takes the category in its name, with that category's defaults", async () => {
    const { items } = await importText("Name,Expires\nEva's passport,2031-02-01");

    expect(items).toMatchObject([{ kind: 'document', category: 'passport', extraReminderDays: [180] }]);
  });

  test('stays a payment when it has a price and is named after a document', async () => {
    const { items } = await importText('Name,Price,Cycle,Due\nVisa annual fee,€30,yearly,2027-02-01');

    expect(items).toMatchObject([{ kind: 'payment', amountMinor: 3000 }]);
  });
});

test('keeps the holder and the plate of any kind of item', async () => {
  const { items } = await importText('Name,Expires,Holder,Plate\nVehicle registration,2028-02-01,Eva,4AB 2291');

  expect(items).toMatchObject([{ kind: 'document', holderName: 'Eva', vehiclePlate: '4AB 2291' }]);
});

test('reads a workbook with formatted dates and amounts', async () => {
  const workbook = buildWorkbook({
    Bills: [
      ['Our bills'],
      ['Bill', 'Price', 'Cycle', 'Next payment'],
      ['Choir', { value: 1150, format: '#,##0.00 [$Kč-405]' }, 'yearly', { value: 46419, format: 'm/d/yy' }],
    ],
  });

  expect(await importText(workbook)).toMatchObject({
    items: [{ amountMinor: 115000, currency: 'CZK', nextDate: '2027-02-01' }],
    questions: [],
  });
});

test('lists a row whose unit has lost its count', async () => {
  const { problems } = await importText('label,every,unit,fee,due\nFilters,#REF!,weeks,£9,2027-02-01');

  expect(problems).toMatchObject([{ cause: 'invalidCycle' }]);
});

test('reads serial dates and ignores title rows in a table without a header', async () => {
  const { items } = await importText('Our list\nBy,Eva\n4.0,Choir,9.50,EUR,yearly,46419');

  expect(items).toMatchObject([{ name: 'Choir', amountMinor: 950, nextDate: '2027-02-01' }]);
});

test("does not take a card's expiry for evidence of the date order", async () => {
  const result = await importText('Document,Expiry\nPassport,31/01/2030\nCredit card,12/27');

  expect(result).toMatchObject({ items: [{ nextDate: '2030-01-31' }, { nextDate: '2027-12-31' }], questions: [] });
});
