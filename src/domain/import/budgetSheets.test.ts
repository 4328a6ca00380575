import { importText } from './testing/importText';

// The import runs on 2027-01-11.

describe('a column per month', () => {
  const HEADER = 'Expense,Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec,Total';

  test('gives the latest amount, not the total', async () => {
    const { items } = await importText(`${HEADER}\nRent,${'€900,'.repeat(6)}${'€950,'.repeat(6)}€11100`);

    expect(items).toMatchObject([{ amountMinor: 95_000, cycle: 'monthly', billingMonths: [] }]);
  });

  test('gives the months in which a row is paid', async () => {
    const { items } = await importText(`${HEADER}\nRent,${'€900,'.repeat(12)}\nWater,,,€60,,,,,,€60,,,,€120`);

    expect(items[1]).toMatchObject({ amountMinor: 6000, billingMonths: [3, 9], nextDate: '2027-03-11' });
  });

  test('gives no months when it is a checklist that has just begun', async () => {
    const { items } = await importText('Bill,Cost,Jan,Feb,Mar\nRent,€900,x,x,\nWater,€60,x,,');

    expect(items[1]).toMatchObject({ amountMinor: 6000, cycle: 'monthly', billingMonths: [] });
  });
});

describe('a "Month" column', () => {
  test("completes a yearly payment's day", async () => {
    const { items } = await importText('Bill,Cost,Cycle,Month,Day\nClub,€90,yearly,April,8');

    expect(items).toMatchObject([{ nextDate: '2027-04-08', dateEstimated: false, billingMonths: [] }]);
  });

  test('does not restrict a monthly payment', async () => {
    const { items } = await importText('Bill,Cost,Month,Day\nRent,€900,April,8');

    expect(items).toMatchObject([{ nextDate: '2027-02-08', billingMonths: [] }]);
  });
});

test('prefers a monthly amount to a total', async () => {
  const { items } = await importText('Bill,Monthly,Total,Day\nGym,€30,€360,1');

  expect(items).toMatchObject([{ amountMinor: 3000, cycle: 'monthly' }]);
});

test("does not take a contract's length for its cycle", async () => {
  const { items } = await importText('Vertrag;Kosten pro Monat;Laufzeit\nHandy;39,95 €;24 Monate');

  expect(items).toMatchObject([{ amountMinor: 3995, cycle: 'monthly', cycleInterval: 1 }]);
});

test('takes the cycle from the heading of a section', async () => {
  const result = await importText('Name,Cost\nMonthly bills,\nGym,€30\nYEARLY,\nClub,€65');

  expect(result).toMatchObject({ items: [{ cycle: 'monthly' }, { cycle: 'yearly' }], problems: [], questions: [] });
});

test('takes the cycle from a count of payments per year', async () => {
  const { items } = await importText('Name,Cost,Payments per year\nWater,€90,4\nRent,€900,12');

  expect(items).toMatchObject([{ cycle: 'quarterly' }, { cycle: 'monthly' }]);
});

test.each([
  ['Cancelled?', 'No', 'Yes'],
  ['Status as of last week', 'Paid for May', 'Canceled'],
])('reads a cancellation under "%s"', async (header, runningCell, cancelledCell) => {
  const rows = [`Rent,€9,1,${runningCell}`, `Gym,€9,2,${runningCell}`, `Club,€9,3,${cancelledCell}`];

  const { items } = await importText([`Name,Cost,Due,${header}`, ...rows].join('\n'));

  expect(items.map(({ cancelled }) => cancelled)).toEqual([false, false, true]);
});

test('names the items by the labels before a provider column', async () => {
  const { items } = await importText('Wofür;Anbieter;Betrag;Tag\nStrom;Stadtwerke;87 €;15');

  expect(items).toMatchObject([{ name: 'Strom', providerName: 'Stadtwerke' }]);
});

test('does not name the items by a column of interest rates', async () => {
  const { items } = await importText('APR,Company,Amount,Day\n4.5%,Elm Bank,€240,21');

  expect(items).toMatchObject([{ name: 'Elm Bank' }]);
});

test('takes the amounts from the one of two amount headers that has numbers', async () => {
  const { items } = await importText('Opłata;Kwota;Dzień\nCzynsz;820,00 zł;10');

  expect(items).toMatchObject([{ name: 'Czynsz', amountMinor: 82_000 }]);
});

test.each(['by the 21st', '21st-23rd', 'do 21.', '21-go'])('reads "%s" as a day of the month', async (cell) => {
  expect((await importText(`Name;Cost;Due\nRent;€9;${cell}`)).items).toMatchObject([{ nextDate: '2027-01-21' }]);
});

test('reads "Recurring day" as a day of the month', async () => {
  const { items } = await importText('Bill,Cost,Recurring day\nGas,€90,22');

  expect(items).toMatchObject([{ cycle: 'monthly', cycleInterval: 1, nextDate: '2027-01-22' }]);
});

test('takes the cycle from the header of the names', async () => {
  const { items } = await importText('Yearly subscriptions,Price\nAtlas,€139');

  expect(items).toMatchObject([{ cycle: 'yearly' }]);
});

test('reads initials in a column of cycles', async () => {
  const { items } = await importText('Bill,Cost,Frequency\nGas,€90,Q\nClub,€12,Y');

  expect(items).toMatchObject([{ cycle: 'quarterly' }, { cycle: 'yearly' }]);
});

test('reports the unreadable cycles of a column in which few are readable', async () => {
  const { problems } = await importText('Bill,Cost,Pay freq\nGas,€90,monthly\nClub,€12,termly\nBus,€5,school days');

  expect(problems).toMatchObject([{ cause: 'invalidCycle' }, { cause: 'invalidCycle' }]);
});

test('prefers the gross amount to the net one', async () => {
  const { items } = await importText('Posten;Netto;Brutto;Intervall\nStrom;63,03 €;75,00 €;monatlich');

  expect(items).toMatchObject([{ amountMinor: 7500 }]);
});

test('takes whole numbers under an unknown header for amounts when the sheet has currencies', async () => {
  const { items } = await importText('Name,Ouch,Currency,Cycle\nGym,43,PLN,monthly');

  expect(items).toMatchObject([{ amountMinor: 4300, currency: 'PLN' }]);
});

test('takes no column of days for the names', async () => {
  const { items } = await importText('Xx;€;Frecuencia;Yy\nHipoteca;610;mensual;5 de mayo\nSeguro;34;anual;18 de mayo');

  expect(items).toMatchObject([{ name: 'Hipoteca' }, { name: 'Seguro' }]);
});

test('reads purchases with a length of warranty as warranties', async () => {
  const { items } = await importText('Product,Purchase date,Price,Warranty (years)\nLaptop,2026-03-14,€999,2');

  expect(items).toMatchObject([{ category: 'warranty', nextDate: '2028-03-14' }]);
});

test('keeps the amount of a bill whose category is "Credit card"', async () => {
  const { items } = await importText('Name,Category,Amount,Due\nHarbor Bank,Credit card,€75,22nd');

  expect(items).toMatchObject([{ kind: 'payment', amountMinor: 7500, notes: 'Category: Credit card' }]);
});

test('takes the expiry from "Valid to" and not from "Valid from"', async () => {
  const { items } = await importText('Document,Valid from,Valid to\nPassport,2020-01-31,2030-01-30');

  expect(items).toMatchObject([{ nextDate: '2030-01-30' }]);
});

test('takes the names from "Account" when it stands before "Type"', async () => {
  const { items } = await importText('Account,Type,Amount,Due\nHarbor Bank,Loan,€75,22nd\nElm Court,Housing,€900,1st');

  expect(items).toMatchObject([{ name: 'Harbor Bank' }, { name: 'Elm Court' }]);
});
