import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isScannable } from '@/domain/cardNumbers';
import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import { toAttachmentName } from '@/domain/scanning/attachmentName';
import type { DocumentReading, ReadingContext } from '@/domain/scanning/reading/types';
import type { StagedPdf } from '@/domain/scanning/types';
import type { PickedFile } from '@/platform/filePicker/types';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { createFileExchange, FILE_TYPES, type FileExchangeDependencies } from '@/services/files/fileExchange';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { extractPdfText, recognizePage } from './draftText';
import { detectFileFormat } from './fileFormat';
import type { BuildOptions } from './pdfBuilder';

export interface ScanPage {
  path: FilePath;
  uri: string;
  /** Null until text recognition has succeeded. */
  textLines: string[] | null;
}

export interface ScanDraftContent {
  pages: ScanPage[];
  /** An existing PDF, which takes the place of the pages. */
  pdf: (StagedPdf & { textLines: string[] }) | null;
  /** Null until the first text has been read. */
  reading: DocumentReading | null;
  /** True when the paper, or any one of its pages, is a payment card. */
  hasPaymentCard: boolean;
  /** `failed`: recognition failed for a page, and `readText` can try again. */
  readingStatus: 'idle' | 'reading' | 'failed';
}

export type PhotoSource = 'library' | 'files';

export type CaptureOutcome = 'finished' | 'limitExceeded' | 'unreadableImage' | 'permissionDenied' | 'failed';

/** The pages or the PDF of one visit to the Scanner. */
export interface ScanDraft {
  store: StoreApi<ScanDraftContent>;
  /** Opens the camera and appends what it captured, up to the page limit. */
  capturePages(): Promise<CaptureOutcome>;
  pickPhotos(source: PhotoSource): Promise<CaptureOutcome>;
  /** Replaces the pages. Resolves with false when the user cancels, and throws `PdfError` for a refused file. */
  pickPdf(): Promise<boolean>;
  /** Takes over one PDF, as `pickPdf` does, or several images. */
  addSharedFiles(sharedFiles: PickedFile[]): Promise<CaptureOutcome>;
  /** Recognizes the pages that have no text yet, and updates `reading`. */
  readText(): Promise<void>;
  movePage(fromIndex: number, toIndex: number): void;
  /** Returns a function that undoes the deletion. */
  deletePage(index: number): () => void;
  removePdf(): void;
  /** Overrides the recognition for this draft: a membership card can have a payment card's layout. */
  ignorePaymentCard(): Promise<void>;
  /** Returns a PDF that belongs to the caller. The draft keeps its content, so that a failed save can be repeated. */
  buildPdf(options: BuildOptions): Promise<StagedPdf>;
  /** Deletes every file of the draft. */
  discard(): Promise<void>;
}

export interface ScanDraftDependencies extends FileExchangeDependencies {
  platform: FileExchangeDependencies['platform'] &
    Pick<Platform, 'camera' | 'photoLibrary' | 'images' | 'printer' | 'textRecognizer' | 'logger'>;
}

/** A longer page is no card, and reading each of 25 dense pages again would be slow. */
const MAX_CARD_LINE_COUNT = 20;
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
/** Above the best PDF quality, so that small print stays legible to the recognizer. */
const PHOTO_OPTIONS = { maxSidePixels: 3000, quality: 0.9 };

export function createScanDraft(dependencies: ScanDraftDependencies, context: ReadingContext): ScanDraft {
  const { platform, appLock } = dependencies;
  const { files, camera, logger } = platform;
  const fileExchange = createFileExchange(dependencies);
  const directory = createTemporaryPath(platform);
  const store = createStore<ScanDraftContent>(() => ({
    pages: [],
    pdf: null,
    reading: null,
    hasPaymentCard: false,
    readingStatus: 'idle',
  }));
  const readingMutex = new Mutex();
  let abandonCapture: (() => void) | undefined;
  let isPaymentCardIgnored = false;

  const getPages = (): ScanPage[] => store.getState().pages;
  const countFreePages = (): number => MAX_PDF_PAGE_COUNT - getPages().length;
  const createPath = (extension = 'jpg'): `cache/${string}` => `${directory}/${platform.ids.createId()}.${extension}`;

  async function updateReading(): Promise<void> {
    const { readDocument } = await import('@/domain/scanning/reading/readDocument');
    const { pages, pdf } = store.getState();
    const pageTexts = pdf ? [pdf.textLines] : pages.map((page) => page.textLines ?? []);
    const reading = readDocument(pageTexts, context);
    if (isPaymentCardIgnored) {
      const category = isScannable(reading) ? reading.category : undefined;
      return store.setState({ reading: { ...reading, category }, hasPaymentCard: false });
    }
    const isCardPage = (lines: string[]): boolean =>
      lines.length <= MAX_CARD_LINE_COUNT && !isScannable(readDocument([lines], context));
    store.setState({ reading, hasPaymentCard: !isScannable(reading) || pageTexts.some(isCardPage) });
  }

  function readText(): Promise<void> {
    return readingMutex.runExclusive(async () => {
      const unreadPages = getPages().filter((page) => page.textLines === null);
      if (unreadPages.length > 0) store.setState({ readingStatus: 'reading' });
      for (const [index, { path }] of unreadPages.entries()) {
        const textLines = await recognizePage(platform, path);
        if (textLines === null) break;
        store.setState({ pages: getPages().map((page) => (page.path === path ? { ...page, textLines } : page)) });
        // Most values stand on the first page, and 25 pages take many seconds.
        if (index === 0) await updateReading();
      }
      await updateReading();
      const hasFailed = getPages().some(
        (page) => !page.textLines && unreadPages.some(({ path }) => path === page.path),
      );
      store.setState({ readingStatus: hasFailed ? 'failed' : 'idle' });
    });
  }

  function setPages(pages: ScanPage[]): void {
    store.setState({ pages, pdf: null });
    readText().catch((error: unknown) => logger.logError('scan.reading_failed', error));
  }

  function appendPages(paths: FilePath[]): void {
    if (paths.length === 0) return;
    setPages([...getPages(), ...paths.map((path) => ({ path, uri: files.getUri(path), textLines: null }))]);
  }

  async function runCamera(): Promise<CaptureOutcome> {
    if (!(await camera.requestPermission())) return 'permissionDenied';
    const paths = await camera.capturePages({ maxPageCount: countFreePages(), createPath });
    const acceptedPaths = paths.slice(0, countFreePages());
    appendPages(acceptedPaths);
    return acceptedPaths.length < paths.length ? 'limitExceeded' : 'finished';
  }

  /** Android may never answer, which would keep the app lock suspended, so a new pass or `discard` ends the wait. */
  function waitForCamera(): Promise<CaptureOutcome> {
    abandonCapture?.();
    return new Promise((resolve, reject) => {
      abandonCapture = () => resolve('finished');
      runCamera().then(resolve, reject);
    });
  }

  /** Encoding a photo again turns it upright and drops its metadata, with the place where it was taken. */
  async function appendPhotos(sourcePaths: FilePath[]): Promise<CaptureOutcome> {
    const acceptedPaths = sourcePaths.slice(0, countFreePages());
    const paths: FilePath[] = [];
    for (const sourcePath of acceptedPaths) {
      const path = createPath();
      await platform.images.resizeJpeg(sourcePath, path, PHOTO_OPTIONS).then(
        () => paths.push(path),
        (error: unknown) => logger.logError('scan.photo_unreadable', error),
      );
    }
    await Promise.all(sourcePaths.map((path) => files.delete(path)));
    appendPages(paths);
    if (paths.length < acceptedPaths.length) return 'unreadableImage';
    return acceptedPaths.length < sourcePaths.length ? 'limitExceeded' : 'finished';
  }

  async function stagePdf(file: PickedFile): Promise<void> {
    const { inspectPdf } = await import('./pdfInspection');
    const path = createPath('pdf');
    await files.move(file.path, path);
    const measures = await inspectPdf(files, path);
    const textLines = await extractPdfText(platform, path);
    store.setState({
      pages: [],
      pdf: { path, name: toAttachmentName(file.name), ...measures, textLines },
      reading: null,
    });
    await readText();
  }

  async function choosePhotos(source: PhotoSource): Promise<FilePath[]> {
    if (source === 'files') return (await fileExchange.pickFiles(PHOTO_MIME_TYPES)).map(({ path }) => path);
    return appLock.runWithoutLocking(() =>
      platform.photoLibrary.pickPhotos({ maxPageCount: countFreePages(), createPath }),
    );
  }

  return {
    store,
    readText,
    async capturePages() {
      if (countFreePages() === 0) return 'limitExceeded';
      return appLock.runWithoutLocking(waitForCamera).catch((error: unknown) => {
        logger.logError('scan.camera_failed', error);
        return 'failed';
      });
    },
    pickPhotos: async (source) => (countFreePages() === 0 ? 'limitExceeded' : appendPhotos(await choosePhotos(source))),
    async pickPdf() {
      const file = await fileExchange.pickFile([FILE_TYPES.pdf.mimeType]);
      if (file) await stagePdf(file);
      return file !== null;
    },
    async addSharedFiles(sharedFiles) {
      const [firstFile] = sharedFiles;
      if (!firstFile || (await detectFileFormat(files, firstFile.path)) !== 'pdf') {
        return appendPhotos(sharedFiles.map(({ path }) => path));
      }
      await stagePdf(firstFile);
      return 'finished';
    },
    movePage(fromIndex, toIndex) {
      const pages = [...getPages()];
      pages.splice(toIndex, 0, ...pages.splice(fromIndex, 1));
      setPages(pages);
    },
    deletePage(index) {
      const deletedPages = getPages().slice(index, index + 1);
      setPages(getPages().filter((page) => !deletedPages.includes(page)));
      return () =>
        setPages([
          ...getPages().slice(0, index),
          ...deletedPages.slice(0, countFreePages()),
          ...getPages().slice(index),
        ]);
    },
    removePdf: () => store.setState({ pdf: null, reading: null, hasPaymentCard: false }),
    ignorePaymentCard() {
      isPaymentCardIgnored = true;
      return updateReading();
    },
    async buildPdf(options) {
      const { pages, pdf } = store.getState();
      if (pdf) {
        const path = createTemporaryPath(platform, '.pdf');
        await files.copy(pdf.path, path);
        return { path, name: pdf.name, pageCount: pdf.pageCount, sizeBytes: pdf.sizeBytes };
      }
      const { buildPdf } = await import('./pdfBuilder');
      return buildPdf(
        platform,
        pages.map((page) => page.path),
        options,
      );
    },
    discard() {
      abandonCapture?.();
      return files.delete(directory);
    },
  };
}
