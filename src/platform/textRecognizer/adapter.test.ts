import { createTextRecognizerAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: async () => ['Valid until\n03.02.2027', 'Holder'] }));
jest.mock('expo-pdf-text-extract', () => ({ extractText: async () => 'Invoice\r\nTotal 12.00' }));

test("splits Android's blocks into lines", async () => {
  expect(await createTextRecognizerAdapter().recognizeLines('cache/page.jpg')).toEqual([
    'Valid until',
    '03.02.2027',
    'Holder',
  ]);
});

test("splits a PDF's text into lines", async () => {
  expect(await createTextRecognizerAdapter().extractPdfLines('cache/bill.pdf')).toEqual(['Invoice', 'Total 12.00']);
});
