import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { concatenateBytes } from '../../../dev/fakes/files';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { createScanService } from './createScanService';

/** The samples are three blank pages that qpdf wrote with the page tree in an encrypted object stream. */
function readSample(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(path.join(__dirname, 'testing', fileName)));
}

function setUp(content?: string | Uint8Array) {
  const platform = createFakePlatform();
  if (content !== undefined) platform.filePicker.queueFile({ name: 'Policy.pdf', content });
  return { platform, scans: createScanService({ platform, appLock: { runWithoutLocking: (action) => action() } }) };
}

test('stages a picked PDF under its own name', async () => {
  const content = await buildPdf({ pageCount: 25 });

  const pdf = await setUp(content).scans.pickPdf();

  expect(pdf).toMatchObject({ name: 'Policy', pageCount: 25, sizeBytes: content.length });
});

test('returns null when the user cancels the picker', async () => {
  expect(await setUp().scans.pickPdf()).toBeNull();
});

test.each(['name,amount', ''])('refuses the content "%s" as not a PDF', async (content) => {
  await expect(setUp(content).scans.pickPdf()).rejects.toMatchObject({ problem: { code: 'notPdf' } });
});

test('refuses a PDF that was cut off', async () => {
  const content = (await buildPdf({ pageCount: 3 })).slice(0, -200);

  await expect(setUp(content).scans.pickPdf()).rejects.toMatchObject({ problem: { code: 'damaged' } });
});

test('refuses a PDF without a page tree', async () => {
  await expect(setUp('%PDF-1.7\nnoise\n%%EOF').scans.pickPdf()).rejects.toMatchObject({ problem: { code: 'damaged' } });
});

test('refuses 26 pages and reports the count', async () => {
  const { scans } = setUp(await buildPdf({ pageCount: 26 }));

  await expect(scans.pickPdf()).rejects.toMatchObject({ problem: { code: 'tooManyPages', pageCount: 26 } });
});

test('refuses one byte more than 20 MB and reports the size', async () => {
  const pdf = await buildPdf();
  const { scans } = setUp(concatenateBytes(pdf, new Uint8Array(20_971_521 - pdf.length)));

  await expect(scans.pickPdf()).rejects.toMatchObject({ problem: { code: 'tooLarge', sizeBytes: 20_971_521 } });
});

test('counts the pages of a password-protected PDF', async () => {
  const { scans } = setUp(await buildPdf({ pageCount: 3, userPassword: 'secret' }));

  expect(await scans.pickPdf()).toMatchObject({ pageCount: 3 });
});

test('counts the pages of a restricted PDF that needs no password to open', async () => {
  const { scans } = setUp(readSample('restricted.pdf'));

  expect(await scans.pickPdf()).toMatchObject({ pageCount: 3 });
});

test('accepts a PDF whose password hides its page count', async () => {
  const { scans } = setUp(readSample('passwordProtected.pdf'));

  expect(await scans.pickPdf()).toMatchObject({ pageCount: null });
});

test('keeps no copy of a refused file', async () => {
  const { platform, scans } = setUp('name,amount');

  await expect(scans.pickPdf()).rejects.toThrow('notPdf');

  expect(platform.files.listAllPaths()).toEqual([]);
});

test('deletes a staged PDF that is discarded', async () => {
  const { platform, scans } = setUp(await buildPdf());

  await scans.discardPdf((await scans.pickPdf())!);

  expect(platform.files.listAllPaths()).toEqual([]);
});
