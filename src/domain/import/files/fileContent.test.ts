import { strToU8, zipSync } from 'fflate';

import { buildWorkbook, type WorkbookCell } from '../testing/buildWorkbook';
import { type FileContentOptions, readFileContent } from './fileContent';
import { listEncodingPreviews } from './textDecoding';

/** "Název;Kč" and a line end. */
const WINDOWS_1250_BYTES = Uint8Array.from(Buffer.from('N\xe1zev;K\xe8\n', 'latin1'));

async function readCells(file: string | Uint8Array, options?: FileContentOptions): Promise<string[][]> {
  const content = await readFileContent(typeof file === 'string' ? strToU8(file) : file, options);
  return content.type === 'table' ? content.rows.map(({ cells }) => cells) : [];
}

describe('a CSV file', () => {
  test.each([
    ['semicolons beside decimal commas', 'Flat, car, and, other, costs\nName;Amount;Due\nRent;850,00;2027-02-01'],
    ['semicolons and no header', 'Rent;850,00;2027-02-01'],
    ['commas beside a semicolon in a cell', 'Name,Amount,Notes\nGym,39,a; b\nRent,"850,00",2027-02-01'],
    ['tabs and carriage returns', 'Name\tAmount\tDue\rRent\t850,00\t2027-02-01\r'],
  ])('is split with %s', async (_description, text) => {
    expect((await readCells(text)).at(-1)).toEqual(['Rent', '850,00', '2027-02-01']);
  });

  test('keeps the line ends inside a quoted cell', async () => {
    expect(await readCells('a,"b\r\nc"\r\nd,e\r\n')).toEqual([
      ['a', 'b\r\nc'],
      ['d', 'e'],
    ]);
  });

  test('has the same rows wherever a window ends', async () => {
    const rows = Array.from({ length: 30_000 }, (_, index) => [`č${index}`, 'two\r\n"lines"', 'x'.repeat(index % 7)]);
    const text = rows.map(([first, , last]) => `${first},"two\r\n""lines""",${last}\r\n`).join('');

    expect(await readCells(text)).toEqual(rows);
  });

  test('is read only in part for a preview', async () => {
    expect((await readCells('Rent,850\n'.repeat(200_000), { previewRowCount: 10 })).length).toBeLessThan(10_000);
  });

  test('is cancelled by a rejection of onProgress', async () => {
    const onProgress = (): Promise<void> => Promise.reject(new Error('cancelled'));

    await expect(readCells('a,b', { onProgress })).rejects.toThrow('cancelled');
  });
});

describe('an encoding', () => {
  test('that does not fit is refused', async () => {
    await expect(readCells(WINDOWS_1250_BYTES)).rejects.toMatchObject({ code: 'wrongEncoding' });
  });

  test('is applied when it is given', async () => {
    expect(await readCells(WINDOWS_1250_BYTES, { encoding: 'windows-1250' })).toEqual([['Název', 'Kč']]);
  });

  test('is offered with the words that it changes', () => {
    expect(listEncodingPreviews(WINDOWS_1250_BYTES)).toEqual([
      { encoding: 'windows-1252', sample: 'Název Kè' },
      { encoding: 'windows-1250', sample: 'Název Kč' },
    ]);
  });

  test('of two bytes is the only offer for UTF-16', () => {
    const bytes = Uint8Array.from(Buffer.from('\ufeffName\tDue\nRent\t2027-02-01', 'utf16le'));

    expect(listEncodingPreviews(bytes)).toEqual([{ encoding: 'utf-16le', sample: 'Name Due Rent 2027-02-01' }]);
  });
});

describe('a workbook', () => {
  test.each<[WorkbookCell, string]>([
    ['R&B <radio>', 'R&B <radio>'],
    [12.990000000000002, '12.99'],
    [1.155, '1.1550'],
    [{ value: 46419.5, format: 'dd/mm/yyyy\\ hh:mm' }, '2027-02-01'],
    [{ value: 400 / 12, format: '#,##0.00\\ [$€-407]' }, '33.33 €'],
    [{ value: -9.5, format: '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\)' }, '-9.50 $'],
    [{ value: 3, format: '0 "days"' }, '3'],
  ])('gives the cell %j as %s', async (cell, text) => {
    expect(await readCells(buildWorkbook({ Bills: [[cell]] }))).toEqual([[text]]);
  });

  test('keeps a cell in its column after an empty one', async () => {
    expect(await readCells(buildWorkbook({ Bills: [[null, 'Rent', null, 850]] }))).toEqual([['', 'Rent', '', '850']]);
  });

  test('joins the runs of an inline string and omits its phonetic guide', async () => {
    const cell =
      '<x:c t="inlineStr"><x:is><x:r><x:t>Ci</x:t></x:r><x:r><x:t>ty</x:t></x:r><x:rPh><x:t>x</x:t></x:rPh></x:is></x:c>';
    const workbook = buildWorkbook({ Bills: [] }, { 'xl/worksheets/sheet0.xml': `<x:w><x:row>${cell}</x:row></x:w>` });

    expect(await readCells(workbook)).toEqual([['City']]);
  });

  test('counts dates from 1904 when it says so', async () => {
    const index = '<workbook><workbookPr date1904="1"/><sheet name="Bills" r:id="r0"/></workbook>';
    const workbook = buildWorkbook({ Bills: [[{ value: 44957, format: 'd-mmm-yy' }]] }, { 'xl/workbook.xml': index });

    expect(await readCells(workbook)).toEqual([['2027-02-01']]);
  });

  test('gives the rows of its longest sheet', async () => {
    expect(await readCells(buildWorkbook({ Cover: [['Title']], Bills: [['Rent'], ['Gym']] }))).toEqual([
      ['Rent'],
      ['Gym'],
    ]);
  });

  test('in OpenDocument format is refused', async () => {
    await expect(readCells(zipSync({ mimetype: strToU8('ods') }))).rejects.toMatchObject({
      code: 'unsupportedWorkbook',
    });
  });
});
