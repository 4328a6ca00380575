import { importText } from './testing/importText';

describe('a German spreadsheet', () => {
  const result = importText(
    [
      '\ufeffHaushalt 2027;;;;',
      ';;;;',
      'Name;Kategorie;Betrag;Intervall;Fällig am',
      'Wohnung;Miete;1.020,50 €;monatlich;03.04.2027',
      ';;;;',
      'Haftpflicht Golf;Kfz-Versicherung;287,10 €;halbjährlich;20.07.2027',
      'Pass Jörg;Reisepass;;;11.11.2031',
    ].join('\r\n'),
  );

  test('needs no question', async () => {
    const { questions } = await result;

    expect(questions).toEqual([]);
  });

  test('gives a payment, a vehicle item and a document', async () => {
    const { items } = await result;

    expect(items).toMatchObject([
      {
        name: 'Wohnung',
        category: 'rent',
        amountMinor: 102050,
        currency: 'EUR',
        cycle: 'monthly',
        nextDate: '2027-04-03',
      },
      { kind: 'vehicle', amountMinor: 28710, cycle: 'monthly', cycleInterval: 6, nextDate: '2027-07-20' },
      { name: 'Pass Jörg', kind: 'document', category: 'passport', amountMinor: null, nextDate: '2031-11-11' },
    ]);
  });
});

describe('a Wallos CSV export', () => {
  const result = importText(
    [
      '\ufeffName,Payment Cycle,Next Payment,Renewal,Category,Payment Method,Paid By,Price,Notes,URL,State,Notifications,Cancellation Date,Active',
      'Tom &amp; Ann&#039;s radio,Monthly,2027-03-31,Automatic,Podcasts,,,€7.5,"Duo plan\n2 devices",https://example.org/?x=1&amp;y=2,Enabled,,,Yes',
      'Pojistka chaty,Every 3 Years,2028-05-02,Manual,Pojištění,,,Kč12345.5,,,Enabled,,2028-02-02,Yes',
      'Yoga,Every 2 Weeks,2027-01-20,Automatic,,,,£14,,,Disabled,,,No',
      'Backup,Yearly,2027-09-09,Automatic,,,,$59.99,,,Enabled,,,Yes',
    ].join('\n'),
    { currenciesBySymbol: { $: 'CAD' } },
  );

  test('asks only which currency $ is', async () => {
    const { questions } = await result;

    expect(questions).toMatchObject([{ type: 'currency', symbol: '$', example: 'Backup' }]);
  });

  test('reads prices, cycles, renewal and state', async () => {
    const { items } = await result;

    expect(items).toMatchObject([
      { amountMinor: 750, currency: 'EUR', cycle: 'monthly', autoRenew: true, cancelled: false },
      {
        amountMinor: 1234550,
        currency: 'CZK',
        cycle: 'yearly',
        cycleInterval: 3,
        autoRenew: false,
        category: 'insurance',
      },
      { amountMinor: 1400, currency: 'GBP', cycle: 'weekly', cycleInterval: 2, cancelled: true },
      { amountMinor: 5999, currency: 'CAD' },
    ]);
  });

  test('undoes the HTML escaping of names and URLs', async () => {
    const { items } = await result;

    expect(items[0]).toMatchObject({
      name: "Tom & Ann's radio",
      providerWebsite: 'https://example.org/?x=1&y=2',
      notes: 'Duo plan\n2 devices\n\nCategory: Podcasts',
    });
  });

  test('does not cancel an item for its cancellation date', async () => {
    const { items } = await result;

    expect(items[1]).toMatchObject({ cancelled: false, lastPaymentDate: null, notes: 'Cancellation Date: 2028-02-02' });
  });
});

test('reads the JSON export of an older Wallos with fewer fields', async () => {
  const json = [
    { Name: 'R&amp;B radio', 'Payment Cycle': 'One-time', 'Next Payment': '2027-03-01', Price: '€30', Notes: null },
  ];

  expect((await importText(JSON.stringify(json))).items).toMatchObject([
    { name: 'R&B radio', cycle: 'one_time', nextDate: '2027-03-01', amountMinor: 3000, currency: 'EUR', notes: '' },
  ]);
});

describe('a Wallos database export', () => {
  function importSubscription(overrides: object): ReturnType<typeof importText> {
    const subscription = {
      name: 'Fibre',
      price: 24.9,
      currency_id: 2,
      cycle: 3,
      frequency: 2,
      next_payment: '2027-02-28',
      anchor_date: '2026-10-28',
      start_date: '2026-10-28',
      auto_renew: 1,
      inactive: 0,
      notify_days_before: -1,
      category_ids: [5],
      notes: '',
      url: '',
      ...overrides,
    };
    return importText(
      JSON.stringify({
        format: 'wallos-user-data',
        currencies: [
          { id: 1, code: 'USD' },
          { id: 2, code: 'PLN' },
        ],
        categories: [
          { id: 5, name: 'Internet' },
          { id: 6, name: 'Work' },
        ],
        subscriptions: [subscription],
      }),
    );
  }

  test('resolves the currency, category and cycle', async () => {
    expect((await importSubscription({})).items).toMatchObject([
      {
        amountMinor: 2490,
        currency: 'PLN',
        category: 'internet',
        cycle: 'monthly',
        cycleInterval: 2,
        startDate: '2026-10-28',
        autoRenew: true,
        reminderDays: 7,
        notes: '',
      },
    ]);
  });

  test('keeps the billing day of the anchor date', async () => {
    expect((await importSubscription({ anchor_date: '2026-10-31' })).items).toMatchObject([{ billingDay: 31 }]);
  });

  test('cancels an inactive subscription', async () => {
    expect((await importSubscription({ inactive: true })).items).toMatchObject([{ cancelled: true }]);
  });

  test('reads cycle 5 as one-time', async () => {
    expect((await importSubscription({ cycle: 5 })).items).toMatchObject([{ cycle: 'one_time', cycleInterval: 1 }]);
  });

  test('keeps further categories in the notes', async () => {
    expect((await importSubscription({ category_ids: [5, 6] })).items).toMatchObject([
      { notes: 'Other Categories: Work' },
    ]);
  });

  test('asks for a currency that the file does not define', async () => {
    expect((await importSubscription({ currency_id: 9 })).questions).toMatchObject([{ type: 'currency', symbol: '' }]);
  });
});

describe('a SubTrackr export', () => {
  const result = importText(
    [
      'ID,Name,Category,Cost,Currency,Schedule,Schedule Interval,Status,Autopay,Start Date,Renewal Date,Cancellation Notice Days,Minimum Term End,Notes',
      '7,Anime club,,1200.00,JPY,Annual,1,Trial,false,2026-04-04,2027-04-04,0,,',
      "8,'+Mobile,Phone,45.30,EUR,Every 3 Months,3,Active,false,,2027-02-11,30,2027-11-11,",
      '9,Newsletter,,3.00,USD,Monthly,1,Paused,true,,2027-01-20,0,,',
      '10,Old hosting,,5.00,USD,Monthly,1,Cancelled,false,,,0,,',
    ].join('\n'),
  );

  test('reads yen written with two decimals', async () => {
    const { items } = await result;

    expect(items[0]).toMatchObject({ amountMinor: 1200, currency: 'JPY', cycle: 'yearly' });
  });

  test('applies the interval once', async () => {
    const { items } = await result;

    expect(items[1]).toMatchObject({ cycle: 'monthly', cycleInterval: 3 });
  });

  test('removes the apostrophe before a formula', async () => {
    const { items } = await result;

    expect(items[1]?.name).toBe('+Mobile');
  });

  test('reads the notice period and the minimum term', async () => {
    const { items } = await result;

    expect(items[1]).toMatchObject({ noticePeriodCount: 30, noticePeriodUnit: 'day', termEndDate: '2027-11-11' });
  });

  test('renews trial and active items whatever Autopay says, and pauses paused ones', async () => {
    const { items } = await result;

    expect(items).toMatchObject([
      { cancelled: false, autoRenew: true },
      { cancelled: false, autoRenew: true },
      { cancelled: false, pauses: { '2027-01-11': '9999-12-31' } },
    ]);
  });

  test('lists the row without a renewal date', async () => {
    const { problems } = await result;

    expect(problems).toEqual([{ rowNumber: 5, name: 'Old hosting', cause: 'missingDate', value: '' }]);
  });
});
