import DocumentScanner from 'react-native-document-scanner-plugin';

import { listFileUris, resetEntries } from '@/platform/files/testing/expoFileSystem';

import { createCameraAdapter } from './adapter';

jest.mock('expo-file-system', () => jest.requireActual('@/platform/files/testing/expoFileSystem'));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

const SCANNED_URI = 'file:///app/Documents/DOCUMENT_SCAN_0_20270110_120000.jpg';
const OPTIONS = { maxPageCount: 25, createPath: () => 'cache/temporary/page.jpg' as const };
const camera = createCameraAdapter();

test('moves a page out of the backed-up documents directory', async () => {
  resetEntries([SCANNED_URI]);
  jest.mocked(DocumentScanner.scanDocument).mockResolvedValue({ scannedImages: [SCANNED_URI] });

  await camera.capturePages(OPTIONS);

  expect(listFileUris()).toEqual(['file:///app/Caches/temporary/page.jpg']);
});

test('returns no pages for a cancellation, which has no array', async () => {
  jest.mocked(DocumentScanner.scanDocument).mockResolvedValue({});

  expect(await camera.capturePages(OPTIONS)).toEqual([]);
});

test("deletes the scanner's leftover images and nothing else", async () => {
  resetEntries([
    SCANNED_URI,
    'file:///app/Caches/mlkit_docscan_ui_client/1.jpg',
    'file:///app/Documents/attachments/a.pdf',
  ]);

  await camera.deleteTemporaryFiles();

  expect(listFileUris()).toEqual(['file:///app/Documents/attachments/a.pdf']);
});
