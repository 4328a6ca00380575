import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PDF_PAGE_COUNT } from '@/domain/limits';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import type { FileExchangeDependencies } from '@/services/files/fileExchange';
import { createTemporaryPath } from '@/services/files/temporaryFiles';

import { buildPdf, type BuildOptions } from './pdfBuilder';

export interface ScanPage {
  path: FilePath;
  uri: string;
  /** Empty until text recognition has finished. */
  textLines: string[];
}

export type CaptureOutcome = 'finished' | 'limitExceeded' | 'permissionDenied' | 'failed';

/** The pages of one visit to the Scanner. */
export interface ScanDraft {
  store: StoreApi<{ pages: ScanPage[] }>;
  /** Opens the camera and appends what it captured, up to the page limit. */
  capturePages(): Promise<CaptureOutcome>;
  movePage(fromIndex: number, toIndex: number): void;
  /** Returns a function that undoes the deletion. */
  deletePage(index: number): () => void;
  /** Keeps the pages, so that a failed build can be repeated. */
  buildPdf(options: BuildOptions): Promise<StagedPdf>;
  /** Deletes every page image. */
  discard(): Promise<void>;
}

export interface ScanDraftDependencies {
  platform: Pick<Platform, 'files' | 'camera' | 'images' | 'printer' | 'textRecognizer' | 'ids'>;
  appLock: FileExchangeDependencies['appLock'];
}

export function createScanDraft({ platform, appLock }: ScanDraftDependencies): ScanDraft {
  const { files, camera, textRecognizer, ids } = platform;
  const directory = createTemporaryPath(platform);
  const store = createStore<{ pages: ScanPage[] }>(() => ({ pages: [] }));
  let abandonCapture: (() => void) | undefined;

  const getPages = (): ScanPage[] => store.getState().pages;
  const countFreePages = (): number => MAX_PDF_PAGE_COUNT - getPages().length;

  function insertPages(index: number, insertedPages: ScanPage[]): void {
    const pages = getPages();
    store.setState({ pages: [...pages.slice(0, index), ...insertedPages, ...pages.slice(index)] });
  }

  async function recognizeText(paths: FilePath[]): Promise<void> {
    for (const path of paths) {
      // Proposals are optional, and recognition fails on an Android phone that has not downloaded its model yet.
      const textLines = await textRecognizer.recognizeLines(path).catch(() => []);
      store.setState({ pages: getPages().map((page) => (page.path === path ? { ...page, textLines } : page)) });
    }
  }

  async function runCamera(): Promise<CaptureOutcome> {
    if (!(await camera.requestPermission())) return 'permissionDenied';
    const paths = await camera.capturePages({
      maxPageCount: countFreePages(),
      createPath: () => `${directory}/${ids.createId()}.jpg`,
    });
    const acceptedPaths = paths.slice(0, countFreePages());
    insertPages(
      getPages().length,
      acceptedPaths.map((path) => ({ path, uri: files.getUri(path), textLines: [] })),
    );
    void recognizeText(acceptedPaths);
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

  return {
    store,
    async capturePages() {
      if (countFreePages() === 0) return 'limitExceeded';
      return appLock.runWithoutLocking(waitForCamera).catch(() => 'failed');
    },
    movePage(fromIndex, toIndex) {
      const pages = [...getPages()];
      pages.splice(toIndex, 0, ...pages.splice(fromIndex, 1));
      store.setState({ pages });
    },
    deletePage(index) {
      const deletedPages = getPages().slice(index, index + 1);
      store.setState({ pages: getPages().filter((page) => !deletedPages.includes(page)) });
      return () => insertPages(index, deletedPages.slice(0, countFreePages()));
    },
    buildPdf: (options) =>
      buildPdf(
        platform,
        getPages().map((page) => page.path),
        options,
      ),
    discard() {
      abandonCapture?.();
      return files.delete(directory);
    },
  };
}
