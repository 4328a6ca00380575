import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { buildCsvHeader } from '@/domain/export/csv';
import { buildCompleteItem } from '@/domain/testing/buildCompleteItem';

import { matchColumns } from './columnMapping';
import { ImportError } from './errors';
import { createByteSource } from './files/zipReader';
import { readSourceContents, type SourceContent } from './importSource';
import { analyzeTable } from './questions';
import { convertRows } from './rowConversion';
import { buildWorkbook } from './testing/buildWorkbook';
import { IMPORT_DATE } from './testing/importText';

const MEGABYTE = 1024 * 1024;
const MANIFEST_START = '{"format":"foredue-archive","version":2,"items":[';
const LIST = 'Name;Amount;Cycle;Due;Notes\nRent;1.150,00 €;monthly;01.02.2027;"two\nlines"\nGym;€39;yearly;3rd;\n';
const PDF = strToU8('%PDF-1.7');

function readFile(file: string | Uint8Array): Promise<SourceContent[]> {
  return readSourceContents(createByteSource(typeof file === 'string' ? strToU8(file) : file));
}

function buildArchive(items: object[], level: 0 | 6 = 6, start = MANIFEST_START): Uint8Array {
  const manifest = `${start}${items.map((item) => JSON.stringify(item, null, 2)).join(',')}]}`;
  return zipSync({ 'items.json': strToU8(manifest), 'a.pdf': PDF }, { level });
}

function buildItemWithPdf(): object {
  return { ...buildCompleteItem(), attachments: [{ path: 'a.pdf', name: 'Scan', sizeBytes: PDF.length }] };
}

describe('the content decides that a file is', () => {
  test.each([
    ['table', LIST],
    [
      'statement',
      'Date,Description,Debit,Credit,Balance\n2026-12-01,NETFLIX.COM,9.99,,100.00\n2026-12-02,ACME,,50.00,150.00',
    ],
    ['statement', 'OFXHEADER:100\n<OFX></OFX>'],
    ['archive', buildArchive([buildItemWithPdf()])],
    ['unknownEncoding', Uint8Array.from(Buffer.from('Name;Fällig\nMiete;01.02.2027', 'latin1'))],
  ])('of the type %s (case %#)', async (type, file) => {
    expect(await readFile(file)).toMatchObject([{ type }]);
  });
});

test('offers each sheet of a workbook that has rows', async () => {
  const rows = [
    ['Name', 'Due'],
    ['Rent', '2027-02-01'],
  ];

  expect(await readFile(buildWorkbook({ Bills: rows, Empty: [], Papers: rows }))).toMatchObject([
    { sheetName: 'Bills' },
    { sheetName: 'Papers' },
  ]);
});

test('reads a manifest whose strings contain brackets and span chunks', async () => {
  const items = Array.from({ length: 100 }, () => ({ ...buildCompleteItem(), notes: '"]}\\{[护'.repeat(500) }));

  expect(await readFile(buildArchive(items, 0))).toMatchObject([
    { archive: { entries: items.map((fields) => ({ fields })) } },
  ]);
});

describe('a hostile file is refused', () => {
  const sheetPath = 'xl/worksheets/sheet0.xml';
  const dailyJump = {
    field: 'date',
    changedAt: '2027-01-01T00:00:00Z',
    previousNextDate: '1990-01-01',
    nextDate: '2027-01-01',
  };
  const releasedItem = {
    kind: 'payment',
    category: 'other',
    name: 'A',
    cycle: 'daily',
    nextDate: '2027-01-01',
    updatedAt: dailyJump.changedAt,
  };
  const releasedStart = MANIFEST_START.replace('2', '1');

  test.each<[string, string, () => string | Uint8Array]>([
    [
      'JSON rows with distinct keys',
      'tooManyColumns',
      () => JSON.stringify(Array.from({ length: 10_000 }, (_, index) => ({ [`key${index}`]: 1 }))),
    ],
    ['line ends only', 'tableTooLarge', () => '\n'.repeat(MEGABYTE)],
    ['one row of delimiters', 'rowTooLong', () => ','.repeat(2 * MEGABYTE)],
    ['empty JSON objects', 'contentTooLarge', () => `[${'{},'.repeat(MEGABYTE)}{}]`],
    [
      'a manifest that expands a thousandfold',
      'contentTooLarge',
      () => zipSync({ 'items.json': strToU8('{},'.repeat(4 * MEGABYTE)) }),
    ],
    ['a manifest of empty items', 'invalidArchiveItem', () => buildArchive(Array(1000).fill({}))],
    ['an item made of empty objects', 'contentTooLarge', () => buildArchive([{ notes: Array(100_000).fill({}) }], 0)],
    ['one PDF named many times', 'damagedPdf', () => buildArchive(Array(1000).fill(buildItemWithPdf()))],
    [
      'a charge whose key is no date',
      'invalidArchiveItem',
      () => buildArchive([{ ...buildCompleteItem(), charges: { x: { state: 'paid' } } }]),
    ],
    [
      'a history that spans millennia',
      'invalidArchiveItem',
      () => buildArchive([{ ...releasedItem, changeHistory: Array(100).fill(dailyJump) }], 6, releasedStart),
    ],
    [
      'histories that expand to endless charges',
      'contentTooLarge',
      () => buildArchive(Array(1000).fill({ ...releasedItem, changeHistory: [dailyJump] }), 6, releasedStart),
    ],
    ['a sheet of nested elements', 'damagedFile', () => buildWorkbook({ A: [] }, { [sheetPath]: '<a>'.repeat(1000) })],
    [
      'a sheet that expands a thousandfold',
      'contentTooLarge',
      () => buildWorkbook({ A: [] }, { [sheetPath]: `<a>${'<b/>'.repeat(3 * MEGABYTE)}</a>` }),
    ],
    [
      'a cell in a far column',
      'tooManyColumns',
      () => buildWorkbook({ A: [] }, { [sheetPath]: '<row><c r="ZZZZZZ1"><v>1</v></c></row>' }),
    ],
    ['the export of payments', 'paymentsExport', () => buildCsvHeader('payments')],
  ])('with %s, as %s', async (_description, code, buildFile) => {
    await expect(readFile(buildFile())).rejects.toMatchObject({ code });
  });
});

describe('a file with random damage is read or refused with an ImportError', () => {
  /** Runs every step up to the preview, and reads each PDF. */
  async function importFile(bytes: Uint8Array): Promise<void> {
    for (const content of await readFile(bytes)) {
      if (content.type === 'archive') {
        for (const { path } of content.archive.entries.flatMap(({ attachments }) => attachments)) {
          await content.archive.readPdf(path);
        }
      } else if (content.type === 'table') {
        const mapping = matchColumns(content.table);
        const { conventions } = analyzeTable(content.table, mapping, IMPORT_DATE);
        convertRows(content.table, mapping, conventions, { today: IMPORT_DATE, createId: () => 'id' });
      }
    }
  }

  function damageBytes(original: Uint8Array): fc.Arbitrary<Uint8Array> {
    const offset = fc.noBias(fc.nat(original.length - 1));
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...strToU8('"\n,;{}[]<>-/.09')));
    return fc
      .tuple(fc.array(fc.tuple(offset, byte), { minLength: 1, maxLength: 4 }), fc.option(offset, { freq: 2 }))
      .map(([edits, length]) => {
        const bytes = original.slice();
        for (const [index, value] of edits) bytes[index] = value;
        return bytes.subarray(0, length ?? undefined);
      });
  }

  test.each([
    ['CSV', strToU8(LIST)],
    ['JSON', strToU8('[{"Name":"Gym","Payment Cycle":"Monthly","Next Payment":"2027-02-01","Price":"€9"}]')],
    [
      'workbook',
      buildWorkbook({
        Bills: [
          ['Name', 'Due'],
          ['Rent', { value: 46419, format: 'm/d/yy' }],
        ],
      }),
    ],
    ['compressed archive', buildArchive([buildItemWithPdf()])],
    ['stored archive', buildArchive([buildItemWithPdf()], 0)],
  ])('for a %s', async (_description, original) => {
    const property = fc.asyncProperty(damageBytes(original), (bytes) =>
      importFile(bytes).catch((error: unknown) => expect(error).toBeInstanceOf(ImportError)),
    );

    await fc.assert(property, { seed: 1, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 400) });
  });
});
