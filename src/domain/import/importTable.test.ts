import { readTableText } from './testing/importText';

async function getCells(text: string): Promise<string[][]> {
  return (await readTableText(text)).rows.map((row) => row.cells);
}

test.each([
  ['commas', 'Name,Amount,Due\nRent,"850,00",2027-02-01\n'],
  ['semicolons', 'Name;Amount;Due\nRent;850,00;2027-02-01\n'],
  ['tabs', 'Name\tAmount\tDue\nRent\t850,00\t2027-02-01\n'],
  ['a byte order mark', '\ufeffName;Amount;Due\nRent;850,00;2027-02-01'],
  ['carriage returns', 'Name;Amount;Due\rRent;850,00;2027-02-01\r'],
  ['mixed line ends', 'Name;Amount;Due\r\nRent;850,00;2027-02-01\n\r\n'],
  ['title rows', 'Flat, car, and, other, costs\n\nName;Amount;Due\nRent;850,00;2027-02-01\n'],
  ['empty rows', 'Name;Amount;Due\n;;\n\nRent;850,00;2027-02-01\n;;\n'],
  ['empty columns', ';Name;Amount;Due;\n;Rent;850,00;2027-02-01;\n'],
  ['padded cells', 'Name ; Amount ; Due\n Rent ; 850,00 ; 2027-02-01\n'],
  ['a repeated header', 'Name;Amount;Due\nRent;850,00;2027-02-01\nName;Amount;Due\n'],
  ['unknown headers', 'Our costs\nWhat;How much;When\nRent;850,00;2027-02-01\n'],
  ['no header', 'Rent;850,00;2027-02-01\n'],
])('reads the same row from a table with %s', async (_description, text) => {
  expect(await getCells(text)).toEqual([['Rent', '850,00', '2027-02-01']]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readTableText('Costs\n\nName,Due,Notes\nRent,2027-02-01,"two\nlines"\n\nGym,2027-02-02,\n');

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test('keeps an apostrophe that escapes no formula', async () => {
  expect((await getCells("Name,Due\n's-Hertogenbosch parking,2027-02-01"))[0]?.[0]).toBe("'s-Hertogenbosch parking");
});

test('leaves HTML entities in a spreadsheet as typed', async () => {
  expect((await getCells('Name,Due\nAT&amp;T,2027-02-01'))[0]?.[0]).toBe('AT&amp;T');
});

test('refuses text in a Windows code page', async () => {
  const bytes = Uint8Array.from(Buffer.from('Name;Fällig\nMiete;01.02.2027', 'latin1'));

  await expect(readTableText(bytes)).rejects.toMatchObject({ code: 'wrongEncoding' });
});

test('refuses UTF-16 without a byte order mark', async () => {
  const bytes = Uint8Array.from(Buffer.from('Name,Due\nRent,2027-02-01', 'utf16le'));

  await expect(readTableText(bytes)).rejects.toMatchObject({ code: 'wrongEncoding' });
});

test('names the row of an unclosed quotation mark', async () => {
  await expect(readTableText('Name,Due\nRent,2027-02-01\n"Gym,2027-02-02\nTV,2027-02-03')).rejects.toMatchObject({
    code: 'unbalancedQuotes',
    details: { rowNumber: 3 },
  });
});

test.each(
  [
    ['an empty file', '', 'noRows'],
    ['a header without rows', 'Name,Due\n', 'noRows'],
    ['more than 10,000 rows', `Name,Due\n${'Rent,2027-02-01\n'.repeat(10_001)}`, 'tooManyRows'],
    ['JSON that is cut short', '[{"Name": "Rent"', 'invalidJson'],
    ['JSON of another app', '{"version": 3}', 'unknownJson'],
  ].map(([description, text = '', code]) => ({ description, text, code })),
)('refuses $description', async ({ text, code }) => {
  await expect(readTableText(text)).rejects.toMatchObject({ code });
});
