import { BEST_SCAN_QUALITY } from '@/domain/scanning/quality';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { concatenateBytes } from '../../../dev/fakes/files';
import { buildJpegHeader } from '../../../dev/fakes/pageImages';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { createScanService } from './createScanService';

const JPEG = buildJpegHeader({ lines: [] });

function setUp() {
  const platform = createFakePlatform();
  const scans = createScanService({ platform, appLock: { runWithoutLocking: (action) => action() } });
  const draft = scans.createDraft({ today: '2027-01-11', dateOrder: 'dayFirst', defaultCurrency: 'EUR' });
  return { platform, scans, draft };
}

describe('a picked PDF', () => {
  test('is staged under its own name, with what its text says', async () => {
    const { platform, draft } = setUp();
    platform.filePicker.queueFile({ name: 'Bill.pdf', content: await buildPdf({ lines: ['Amount due €12.50'] }) });

    await draft.pickPdf();

    expect(draft.store.getState()).toMatchObject({
      pdf: { name: 'Bill', pageCount: 1 },
      reading: { amount: { amountMinor: 1250, currency: 'EUR' } },
    });
  });

  test('is staged although a password hides its text', async () => {
    const { platform, draft } = setUp();
    platform.filePicker.queueFile({ name: 'Bill.pdf', content: await buildPdf({ userPassword: 'secret' }) });

    await draft.pickPdf();

    expect(draft.store.getState().pdf?.textLines).toEqual([]);
  });

  test('leaves the pages when it is refused', async () => {
    const { platform, draft } = setUp();
    await draft.capturePages();
    platform.filePicker.queueFile({ name: 'Bill.pdf', content: 'name,amount' });

    await expect(draft.pickPdf()).rejects.toThrow('notPdf');

    expect(draft.store.getState().pages).toHaveLength(1);
  });

  test('leaves no file once it and its draft are discarded', async () => {
    const { platform, scans, draft } = setUp();
    platform.filePicker.queueFile({ name: 'Bill.pdf', content: await buildPdf() });
    await draft.pickPdf();

    await scans.discardPdf(await draft.buildPdf({ name: '', quality: BEST_SCAN_QUALITY, onProgress: jest.fn() }));
    await draft.discard();

    expect(platform.files.listAllPaths()).toEqual([]);
  });
});

describe('photos', () => {
  test('are stored without their Exif segment, and the originals are deleted', async () => {
    const { platform, draft } = setUp();
    const exifSegment = Uint8Array.of(0xff, 0xe1, 0, 5, ...Buffer.from('GPS'));
    platform.photoLibrary.queuePhotos([concatenateBytes(JPEG.subarray(0, 2), exifSegment, JPEG.subarray(2))]);

    await draft.pickPhotos('library');

    expect(await Promise.all(platform.files.listAllPaths().map(platform.files.readBytes))).toEqual([JPEG]);
  });

  test('from files join the scanned pages', async () => {
    const { platform, draft } = setUp();
    await draft.capturePages();
    platform.filePicker.queueFile({ name: 'IMG_1.jpg', content: JPEG });

    await draft.pickPhotos('files');

    expect(draft.store.getState().pages).toHaveLength(2);
  });

  test('that cannot be decoded are reported, and the others are kept', async () => {
    const { platform, draft } = setUp();
    platform.photoLibrary.queuePhotos([Uint8Array.of(1, 2, 3), JPEG]);

    expect([await draft.pickPhotos('library'), draft.store.getState().pages.length]).toEqual(['unreadableImage', 1]);
  });

  test('stop at 25 pages', async () => {
    const { platform, draft } = setUp();
    platform.photoLibrary.queuePhotos(Array.from({ length: 26 }, () => JPEG));

    expect([await draft.pickPhotos('library'), draft.store.getState().pages.length]).toEqual(['limitExceeded', 25]);
  });
});

test('sorts shared files by their content into papers and data files', async () => {
  const { platform, scans } = setUp();
  platform.incomingShare.shareFiles([
    { name: 'front', content: JPEG },
    { name: 'bill.bin', content: await buildPdf() },
    { name: 'statement.pdf', content: 'Date,Amount' },
    { name: 'back', content: Buffer.from('\0\0\0\x18ftypheic') },
  ]);

  expect(await scans.receiveSharedFiles()).toMatchObject({
    papers: [[{ name: 'bill.bin' }], [{ name: 'front' }, { name: 'back' }]],
    dataFiles: [{ name: 'statement.pdf' }],
  });
});
