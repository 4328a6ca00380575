import { buildWorkbook } from '@/domain/import/testing/buildWorkbook';

import { buildCamt, buildCamtDetails, buildCamtEntry, buildOfx, buildOfxTransaction } from '../testing/markupSamples';
import { analyzeFiles, listTransactions, readAccounts } from '../testing/readStatements';

async function describeTransactions(file: string | string[] | Uint8Array): Promise<string[]> {
  const transactions = await listTransactions(Array.isArray(file) ? file.join('\n') : file);
  return transactions.map(
    ({ date, amountMinor, currency, descriptor }) => `${date} ${amountMinor} ${currency} ${descriptor}`,
  );
}

async function listQuestionTypes(...files: string[]): Promise<string[]> {
  return (await readAccounts(...files)).flatMap(({ questions }) => questions.map(({ type }) => type));
}

describe('tables', () => {
  test.each([
    ['one signed amount', 'Date,Payee,Amount', '2027-01-13,Gym,-1200.50', '2027-01-14,Job,900'],
    ['debit and credit columns', 'Date,Details,Paid in,Paid out', '13/01/2027,Gym,,"1,200.50"', '14/01/2027,Job,900,'],
    [
      'zeros in the unused column',
      'Date,Details,Debit,Credit',
      '13 Jan 2027,Gym,1200.50,0.00',
      '14 Jan 2027,Job,0,900',
    ],
    ['a direction flag', 'Buchungstag;Text;Umsatz;S/H', '13.01.27;Gym;1.200,50;S', '14.01.27;Job;900,00;H'],
    ['DR and CR marks', 'Date,Narration,Amount', '13-01-2027,Gym,1200.50 Dr', '14-01-2027,Job,900.00 Cr'],
    ['parentheses', 'Posted Date,Description,Amount', '01/13/2027,Gym,(1200.50)', '01/14/2027,Job,900.00'],
    [
      'Chinese headers',
      '交易时间,交易对方,收/支,金额',
      '2027-01-13 09:30:00,Gym,支出,1200.50',
      '2027-01-14 10:00:00,Job,收入,900',
    ],
    ['no header', '', '13.01.2027;Gym;-1200,50;4000,00', '14.01.2027;Job;900,00;4900,00'],
  ])('reads %s', async (_, ...lines) => {
    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -120050 EUR Gym', '2027-01-14 90000 EUR Job']);
  });

  test("reads a card's positive amounts as charges when it lists a repayment", async () => {
    const lines = [
      'Date,Description,Amount (USD)',
      '01/13/2027,Gym,30',
      '01/14/2027,Shop,5',
      '01/15/2027,Payment - thank you,-35',
    ];

    expect(await listQuestionTypes(lines.join('\n'))).toEqual([]);
    expect((await describeTransactions(lines))[0]).toBe('2027-01-13 -3000 USD Gym');
  });

  test("takes the booked amount and the account's currency, not the original ones", async () => {
    const lines = [
      'Date,Name,Original amount,Original currency,Amount,Currency',
      '2027-01-13,App,-10.00,USD,-231.40,CZK',
    ];

    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -23140 CZK App']);
  });

  test('takes the currency from the rows above the header', async () => {
    const lines = ['Balance on 14/01/2027,"1,000.00 GBP"', 'Date,Payee,Amount', '13/01/2027,Gym,-30'];

    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -3000 GBP Gym']);
  });

  test('takes the description where the payee is empty', async () => {
    const lines = ['Date,Payee,Description,Amount', '2027-01-13,,Account fee,-3'];

    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -300 EUR Account fee']);
  });

  test('takes the name where the counterparty is an account number', async () => {
    const lines = ['Date,Counterparty,Name,Amount', '2027-01-13,NL00BANK0123456789,Gym,-3'];

    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -300 EUR Gym']);
  });

  test("settles a shared symbol by the amount's header", async () => {
    expect(await describeTransactions(['Date,Payee,Amount (CAD)', '2027-01-13,Gym,-$3'])).toEqual([
      '2027-01-13 -300 CAD Gym',
    ]);
  });

  test.each([
    [
      'columns without a header',
      'Data operacji,Kwota,Opis transakcji,',
      '2027-01-13,-3,Tytuł: 0017,Nazwa odbiorcy: Gym',
    ],
    ['a UPI address', 'Date,Remarks,Amount', '2027-01-13,UPI/4471/Pay/gym@okbank,-3'],
  ])('finds the payee in %s', async (_, ...lines) => {
    expect((await analyzeFiles(lines.join('\n'))).groups[0]?.[0]?.payee.key).toBe('gym');
  });

  test('takes a mandate reference for a direct debit', async () => {
    const [transaction] = await listTransactions('Buchungstag;Empfänger;Betrag;Mandatsreferenz\n13.01.27;Gym;-3;M1');

    expect(transaction?.typeText).toContain('mandate');
  });

  test('leaves out balances, pending payments and a repeated header', async () => {
    const header = 'Date,Payee,Amount,Status';
    const lines = [
      header,
      '2027-01-01,Opening balance,500,',
      '2027-01-13,Gym,-30,',
      header,
      '2027-01-14,Shop,-5,Pending',
    ];

    expect(await describeTransactions(lines)).toEqual(['2027-01-13 -3000 EUR Gym']);
  });

  test('reads each sheet of a workbook', async () => {
    const header = ['Date', 'Payee', 'Amount'];
    const workbook = buildWorkbook({
      December: [header, [{ value: 46_369, format: 'dd.mm.yyyy' }, 'Gym', -30]],
      January: [header, [{ value: 46_400, format: 'dd.mm.yyyy' }, 'Gym', -30.5]],
    });

    expect(await describeTransactions(workbook)).toEqual(['2026-12-13 -3000 EUR Gym', '2027-01-13 -3050 EUR Gym']);
  });

  test('reports a row whose date, amount or number of cells is wrong', async () => {
    const goodLines = Array.from({ length: 9 }, (_, index) => `2027-01-1${index},Shop,-5.00`);
    const badLines = ['2027-02-30,Gym,-30.00', '2027-01-13,Gym,3O.OO', '2027-01-13,Gym,-30,50'];

    const { unreadRows } = await analyzeFiles(['Date,Payee,Amount', ...goodLines, ...badLines].join('\n'));

    expect(unreadRows.map(({ rowNumber }) => rowNumber)).toEqual([11, 12, 13]);
  });
});

describe('questions', () => {
  test.each([
    ['dateOrder', '03/01/2027,Gym,-€30.00'],
    ['decimalSeparator', '2027-01-13,Gym,-€1.150'],
    ['currency', '2027-01-13,Gym,-$30.00'],
    ['positiveDirection', '2027-01-13,Gym,€30.00'],
  ])('asks for the %s that a file leaves open', async (type, line) => {
    expect(await listQuestionTypes(`Date,Payee,Amount\n${line}`)).toEqual([type]);
  });

  test('does not ask what another file of the account settles', async () => {
    const files = ['03/01/2027', '13/02/2027'].map((date) => `Date,Payee,Amount\n${date},Gym,-€30.00`);

    expect(await listQuestionTypes(...files)).toEqual([]);
  });
});

describe('OFX', () => {
  test('reads unclosed elements, entities and the local date', async () => {
    const file = buildOfx(buildOfxTransaction('20270113', '-30.000', 'Gym &amp; Spa'));

    expect(await describeTransactions(file)).toEqual(['2027-01-13 -3000 CAD Gym & Spa']);
  });

  test('reads a decimal comma and a credit', async () => {
    expect(await describeTransactions(buildOfx(buildOfxTransaction('20270113', '19,78', 'Job')))).toEqual([
      '2027-01-13 1978 CAD Job',
    ]);
  });

  test('decodes the character set that the header declares', async () => {
    const file = buildOfx(buildOfxTransaction('20270113', '-5', 'Café'), 'ENCODING:USASCII\nCHARSET:1252');

    expect(await describeTransactions(Uint8Array.from(file, (letter) => letter.charCodeAt(0)))).toEqual([
      '2027-01-13 -500 CAD Café',
    ]);
  });
});

describe('CAMT', () => {
  test('reads the creditor, the purpose and the mandate of a debit', async () => {
    const elements = '<Refs><MndtId>M1</MndtId></Refs><RmtInf><Ustrd>Miete</Ustrd><Ustrd>Januar</Ustrd></RmtInf>';

    expect(
      await listTransactions(buildCamt(buildCamtEntry('2027-01-04', '850.00', buildCamtDetails('Meier', elements)))),
    ).toEqual([
      {
        date: '2027-01-04',
        amountMinor: -85_000,
        currency: 'EUR',
        descriptor: 'Meier',
        details: 'Miete Januar',
        typeText: 'mandate',
      },
    ]);
  });

  test('splits a batch into its transactions', async () => {
    const details =
      buildCamtDetails('Gym', '<Amt Ccy="EUR">30</Amt>') + buildCamtDetails('Club', '<Amt Ccy="EUR">5</Amt>');

    expect(await describeTransactions(buildCamt(buildCamtEntry('2027-01-04', '35', details)))).toEqual([
      '2027-01-04 -3000 EUR Gym',
      '2027-01-04 -500 EUR Club',
    ]);
  });
});

describe('refusals', () => {
  const entry = buildCamtEntry('2027-01-04', '35', buildCamtDetails('Gym'));

  test.each([
    ['plain text', 'Dear customer,\nthank you.', 'notStatement'],
    ['a web page', '<html><body>Please sign in</body></html>', 'notStatement'],
    ['a list of subscriptions', 'Name,Amount,Next date,Cycle\nGym,30,2027-02-01,monthly', 'notStatement'],
    ['a table without payees', 'Booking date,Payee,Amount\n2027-01-13,,-5', 'notStatement'],
    ['a header without rows', 'Booking date,Payee,Amount', 'noTransactions'],
    ['only pending entries', buildCamt(buildCamtEntry('2027-01-04', '35', '', 'PDNG')), 'noTransactions'],
    ['a truncated OFX file', buildOfx(buildOfxTransaction('20270113', '-5', 'Gym')).slice(0, -40), 'damagedFile'],
    ['a truncated CAMT file', buildCamt(entry + entry).slice(0, -120), 'damagedFile'],
    ['dates that are plain numbers', 'Booking date,Payee,Amount\n46400,Gym,-5', 'unreadableRows'],
    ['mostly unreadable amounts', 'Date,Payee,Debit,Credit\n2027-01-13,A,-5,\n2027-01-14,B,1e5x9,', 'unreadableRows'],
    ['50,001 transactions', `Date,Payee,Amount${'\n2027-01-13,A,-5'.repeat(50_001)}`, 'tooManyTransactions'],
  ])('refuses %s', async (_, file, code) => {
    await expect(analyzeFiles(file)).rejects.toMatchObject({ code });
  });
});
