import fc from 'fast-check';

import { isIsoDate } from '@/domain/dates';
import { ImportError } from '@/domain/import/errors';

import { StatementError } from '../errors';
import { buildSeriesFields } from '../seriesFields';
import { buildStatement, listMonthlyPayments } from '../testing/buildStatement';
import { buildCamt, buildCamtDetails, buildCamtEntry, buildOfx, buildOfxTransaction } from '../testing/markupSamples';
import { analyzeFiles } from '../testing/readStatements';

const OPTIONS = { seed: 15, numRuns: 200 };
const DATES = ['2026-11-03', '2026-12-03', '2027-01-03'];
const SAMPLES = {
  CSV: buildStatement(listMonthlyPayments('NETFLIX.COM', '2027-01-03', [10, 10, 12], 'DD')),
  OFX: buildOfx(DATES.map((date) => buildOfxTransaction(date.replaceAll('-', ''), '-10.00', 'Netflix')).join('')),
  CAMT: buildCamt(DATES.map((date) => buildCamtEntry(date, '10.00', buildCamtDetails('Netflix'))).join('')),
};

const insertion = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '<',
    '>',
    '</',
    '&',
    '-',
    '9999',
    '0',
    'constructor',
    '__proto__',
    '<Ntry>',
    '<STMTTRN>',
  ),
);
const edits = fc.array(fc.record({ position: fc.nat(), length: fc.nat(12), insertion }), {
  minLength: 1,
  maxLength: 5,
});

/** A file is refused with a known error, or gives items that can be stored. */
async function checkFile(file: string | Uint8Array): Promise<void> {
  const analysis = await analyzeFiles(file).catch((error: unknown) => {
    if (error instanceof StatementError || error instanceof ImportError) return null;
    throw error;
  });
  for (const series of analysis?.series ?? []) {
    const { name, amountMinor, nextDate, charges } = buildSeriesFields(series, null);
    expect(name).toMatch(/^[^]{1,80}$/);
    expect(Number.isSafeInteger(amountMinor) && Number(amountMinor) > 0).toBe(true);
    expect([nextDate ?? '', ...Object.keys(charges)].every(isIsoDate)).toBe(true);
  }
}

test.each(Object.entries(SAMPLES))('reads or refuses a damaged %s file', async (_, sample) => {
  const property = fc.asyncProperty(edits, (changes) =>
    checkFile(
      changes.reduce((text, change) => {
        const index = change.position % text.length;
        return text.slice(0, index) + change.insertion + text.slice(index + change.length);
      }, sample),
    ),
  );

  await fc.assert(property, OPTIONS);
});

test('refuses random bytes', async () => {
  await fc.assert(fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), checkFile), OPTIONS);
});
