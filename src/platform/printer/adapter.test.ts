import { printToFileAsync } from 'expo-print';

import { listFileUris, resetEntries } from '@/platform/files/testing/expoFileSystem';

import { createPrinterAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PRINTED_URI = 'file:///app/Caches/Print/1.pdf';

beforeEach(async () => {
  resetEntries([PRINTED_URI]);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
  await createPrinterAdapter().printPdf({
    html: '<p>',
    pageSize: { width: 595, height: 842 },
    destination: 'cache/scan.pdf',
  });
});

test('prints at the given size without margins', () => {
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  });
});

test('moves the result to its destination', () => {
  expect(listFileUris()).toEqual(['file:///app/Caches/scan.pdf']);
});
