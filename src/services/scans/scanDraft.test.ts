import { PDFDocument } from '@cantoo/pdf-lib';

import { BEST_SCAN_QUALITY, SCAN_QUALITY_LEVELS } from '@/domain/scanning/quality';

import type { FakeCapture } from '../../../dev/fakes/camera';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { readPageText } from '../../../dev/fakes/pageImages';
import { PRINT_TIMEOUT_MS } from '../printing/printPdf';
import { createScanDraft } from './scanDraft';

const BUILD_OPTIONS = { name: 'Scan', quality: BEST_SCAN_QUALITY, onProgress: () => undefined };
const READING_CONTEXT = { today: '2027-01-11', dateOrder: 'dayFirst', defaultCurrency: 'EUR' } as const;

async function setUp(firstCapture: FakeCapture) {
  const platform = createFakePlatform();
  const draft = createScanDraft({ platform, appLock: { runWithoutLocking: (action) => action() } }, READING_CONTEXT);
  platform.camera.queueCapture(firstCapture);
  const outcome = await draft.capturePages();
  await jest.advanceTimersByTimeAsync(0);
  const listTitles = (): string[] => draft.store.getState().pages.flatMap((page) => page.textLines ?? []);
  return { platform, draft, outcome, listTitles };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('capturing', () => {
  test('appends a second pass to the first', async () => {
    const { platform, draft, listTitles } = await setUp([{ lines: ['A'] }]);

    platform.camera.queueCapture([{ lines: ['B'] }]);
    await draft.capturePages();
    await jest.advanceTimersByTimeAsync(0);

    expect(listTitles()).toEqual(['A', 'B']);
  });

  test('adds nothing when the user cancels the camera', async () => {
    const { draft, outcome } = await setUp(0);

    expect([outcome, draft.store.getState().pages]).toEqual(['finished', []]);
  });

  test('keeps the first 25 pages when the camera ignores the limit', async () => {
    const { outcome, listTitles } = await setUp(26);

    expect([outcome, listTitles().length, listTitles()[24]]).toEqual(['limitExceeded', 25, 'Terms, part 25']);
  });

  test('refuses page 26 without opening the camera', async () => {
    const { platform, draft } = await setUp(25);

    expect([await draft.capturePages(), platform.camera.openCount]).toEqual(['limitExceeded', 1]);
  });

  test('does not open the camera without permission', async () => {
    const { platform, draft } = await setUp(1);
    platform.camera.isPermissionGranted = false;

    expect([await draft.capturePages(), platform.camera.openCount]).toEqual(['permissionDenied', 1]);
  });

  test('reports a camera that cannot start', async () => {
    expect((await setUp('failure')).outcome).toBe('failed');
  });

  test('stops waiting for a camera that never answers once the draft is discarded', async () => {
    const { platform, draft } = await setUp(0);
    platform.camera.queueCapture('hang');
    const outcome = draft.capturePages();

    await draft.discard();

    expect(await outcome).toBe('finished');
  });

  test('keeps a page whose text cannot be recognized', async () => {
    const { platform, draft } = await setUp(0);
    platform.textRecognizer.isAvailable = false;

    await draft.capturePages();
    await jest.advanceTimersByTimeAsync(0);

    expect(draft.store.getState().pages).toMatchObject([{ textLines: null }]);
  });

  test('reads the text again once the recognizer has its model', async () => {
    const { platform, draft } = await setUp(0);
    platform.textRecognizer.isAvailable = false;
    platform.camera.queueCapture([{ lines: ['Valid until 03.02.2030'] }]);
    await draft.capturePages();
    await draft.readText();
    expect(draft.store.getState().readingStatus).toBe('failed');
    platform.textRecognizer.isAvailable = true;

    await draft.readText();

    expect(draft.store.getState()).toMatchObject({ readingStatus: 'idle', reading: { expiryDates: ['2030-02-03'] } });
  });
});

describe('editing', () => {
  const PAGES = [{ lines: ['A'] }, { lines: ['B'] }, { lines: ['C'] }];

  test('moves a page to a later index', async () => {
    const { draft, listTitles } = await setUp(PAGES);

    draft.movePage(0, 2);

    expect(listTitles()).toEqual(['B', 'C', 'A']);
  });

  test('undoing a deletion returns the page to its index', async () => {
    const { draft, listTitles } = await setUp(PAGES);

    const undoDeletion = draft.deletePage(1);
    expect(listTitles()).toEqual(['A', 'C']);

    undoDeletion();
    expect(listTitles()).toEqual(['A', 'B', 'C']);
  });

  test('undoing a deletion never makes a 26th page', async () => {
    const { draft } = await setUp(25);
    const undoDeletion = draft.deletePage(0);
    await draft.capturePages();

    undoDeletion();

    expect(draft.store.getState().pages).toHaveLength(25);
  });

  test('discarding deletes every image, deleted and refused pages included', async () => {
    const { platform, draft } = await setUp(27);
    draft.deletePage(0);

    await draft.discard();

    expect(platform.files.listAllPaths()).toEqual([]);
  });
});

describe('building', () => {
  // pdf-lib yields through timers while it saves.
  beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));

  test("prints 25 pages of 600 kB in batches that Android's WebView accepts", async () => {
    const { platform, draft } = await setUp(25);
    platform.images.paddingFactor = 0.18;

    const pdf = await draft.buildPdf(BUILD_OPTIONS);

    const document = await PDFDocument.load(await platform.files.readBytes(pdf.path));
    expect([document.getPageCount(), pdf.sizeBytes > 25 * 600_000]).toEqual([25, true]);
  }, 60_000);

  test('prints the pages in their new order', async () => {
    const { platform, draft } = await setUp([{ lines: ['A'] }, { lines: ['B'] }]);
    const printPdf = jest.spyOn(platform.printer, 'printPdf');
    draft.movePage(1, 0);

    await draft.buildPdf(BUILD_OPTIONS);

    const images = [...printPdf.mock.calls[0]![0].html.matchAll(/base64,([^"]+)/g)];
    expect(images.flatMap(([, base64]) => readPageText(Buffer.from(base64!, 'base64')))).toEqual(['B', 'A']);
  });

  test('reports progress after each page', async () => {
    const { draft } = await setUp(3);
    const onProgress = jest.fn();

    await draft.buildPdf({ ...BUILD_OPTIONS, onProgress });

    expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  test('leaves only the PDF once the draft is discarded', async () => {
    const { platform, draft } = await setUp(2);

    const pdf = await draft.buildPdf(BUILD_OPTIONS);
    await draft.discard();

    expect(platform.files.listAllPaths()).toEqual([pdf.path]);
  });

  test('refuses a PDF over 20 MB, and accepts the same pages at a lower quality', async () => {
    const { platform, draft } = await setUp(1);
    platform.images.paddingFactor = 6.5;

    await expect(draft.buildPdf(BUILD_OPTIONS)).rejects.toMatchObject({ problem: { code: 'tooLarge' } });

    expect(await draft.buildPdf({ ...BUILD_OPTIONS, quality: SCAN_QUALITY_LEVELS[2] })).toMatchObject({ pageCount: 1 });
  });

  test('removes a trailing blank page', async () => {
    const { platform, draft } = await setUp(2);
    platform.printer.queueFault('trailingBlankPage');

    const pdf = await draft.buildPdf(BUILD_OPTIONS);

    expect((await PDFDocument.load(await platform.files.readBytes(pdf.path))).getPageCount()).toBe(2);
  });

  test('fails when the printer drops a page', async () => {
    const { platform, draft } = await setUp(3);
    platform.printer.queueFault('missingPage');

    await expect(draft.buildPdf(BUILD_OPTIONS)).rejects.toThrow('must have pageCount=3 with images, got 2');
  });

  test('times out when the printer never answers', async () => {
    const { platform, draft } = await setUp(1);
    platform.printer.queueFault('hang');

    const result = draft.buildPdf(BUILD_OPTIONS).catch((error: Error) => error.message);
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    expect(await result).toBe('printPdf timed out after 120000 ms');
  });

  test('builds from the same pages after a failure', async () => {
    const { platform, draft } = await setUp(2);
    platform.printer.queueFault('failure');
    await expect(draft.buildPdf(BUILD_OPTIONS)).rejects.toThrow('writing the PDF');

    expect(await draft.buildPdf(BUILD_OPTIONS)).toMatchObject({ pageCount: 2 });
  });
});
