import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { concatenateBytes } from '../../../dev/fakes/files';
import { buildIndirectLengthPdf, buildPdf } from '../../../dev/testing/buildPdf';
import { inspectPdf } from './pdfInspection';

const DAMAGED = { problem: { code: 'damaged' } };

/** The samples are three blank pages that qpdf wrote with the page tree in an encrypted object stream. */
function readSample(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(path.join(__dirname, 'testing', fileName)));
}

async function inspectContent(content: string | Uint8Array): ReturnType<typeof inspectPdf> {
  const { files } = createFakePlatform();
  await files.write('cache/file', content);
  return inspectPdf(files, 'cache/file');
}

test('measures a PDF of 25 pages', async () => {
  const content = await buildPdf({ pageCount: 25 });

  expect(await inspectContent(content)).toEqual({ pageCount: 25, sizeBytes: content.length });
});

test('counts the pages of a PDF whose stream lengths are indirect', async () => {
  expect(await inspectContent(buildIndirectLengthPdf(4, 100_000))).toMatchObject({ pageCount: 4 });
});

test.each(['name,amount', ''])('refuses the content "%s" as not a PDF', async (content) => {
  await expect(inspectContent(content)).rejects.toMatchObject({ problem: { code: 'notPdf' } });
});

test('refuses a PDF that was cut off', async () => {
  await expect(inspectContent((await buildPdf({ pageCount: 3 })).slice(0, -200))).rejects.toMatchObject(DAMAGED);
});

test('refuses a PDF without a page tree', async () => {
  await expect(inspectContent('%PDF-1.7\nnoise\n%%EOF')).rejects.toMatchObject(DAMAGED);
});

test('refuses a PDF whose middle is zeroed', async () => {
  const content = await buildPdf({ pageCount: 10 });

  await expect(inspectContent(content.fill(0, content.length / 3, content.length / 2))).rejects.toMatchObject(DAMAGED);
});

test('refuses a PDF whose zeroed range runs from one image into another', async () => {
  await expect(inspectContent(buildIndirectLengthPdf(4, 100_000).fill(0, 50_000, 250_000))).rejects.toMatchObject(
    DAMAGED,
  );
});

test('refuses a PDF that has all its pages but lacks an image', async () => {
  const content = buildIndirectLengthPdf(1, 200_000);
  const imageIndex = Buffer.from(content).indexOf('4 0 obj');

  await expect(inspectContent(content.fill(0, imageIndex, imageIndex + 200_100))).rejects.toMatchObject(DAMAGED);
});

test('refuses 26 pages and reports the count', async () => {
  await expect(inspectContent(await buildPdf({ pageCount: 26 }))).rejects.toMatchObject({
    problem: { code: 'tooManyPages', pageCount: 26 },
  });
});

test('refuses one byte more than 20 MB and reports the size', async () => {
  const pdf = await buildPdf();

  await expect(inspectContent(concatenateBytes(pdf, new Uint8Array(20_971_521 - pdf.length)))).rejects.toMatchObject({
    problem: { code: 'tooLarge', sizeBytes: 20_971_521 },
  });
});

test('counts the pages of a password-protected PDF', async () => {
  expect(await inspectContent(await buildPdf({ pageCount: 3, userPassword: 'secret' }))).toMatchObject({
    pageCount: 3,
  });
});

test('counts the pages of a restricted PDF that needs no password to open', async () => {
  expect(await inspectContent(readSample('restricted.pdf'))).toMatchObject({ pageCount: 3 });
});

test('accepts a PDF whose password hides its page count', async () => {
  expect(await inspectContent(readSample('passwordProtected.pdf'))).toMatchObject({ pageCount: null });
});
