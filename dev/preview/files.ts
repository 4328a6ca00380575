import type { FilePath } from '@/platform/files/types';

import { createFakeFiles, type FakeFiles, type FakeFilesOptions, type FileStorage } from '../fakes/files';

const CACHE_NAME = 'foredue-files';

/** Mirrors the files in the browser's Cache Storage, so that they survive a reload as they survive a restart. */
function createBrowserStorage(): FileStorage {
  const contents = new Map<FilePath, Uint8Array>();
  const cachePromise = caches.open(CACHE_NAME);

  async function loadContents(): Promise<void> {
    const cache = await cachePromise;
    for (const request of await cache.keys()) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1)) as FilePath;
      const response = await cache.match(request);
      if (response) contents.set(path, new Uint8Array(await response.arrayBuffer()));
    }
  }

  async function persist(path: FilePath): Promise<void> {
    const cache = await cachePromise;
    const url = `/${encodeURIComponent(path)}`;
    const content = contents.get(path);
    await (content ? cache.put(url, new Response(content.slice())) : cache.delete(url));
  }

  return { contents, ready: loadContents(), persist };
}

export function createPreviewFiles({ network }: FakeFilesOptions): FakeFiles {
  const storage = createBrowserStorage();
  const objectUrls = new WeakMap<Uint8Array, string>();

  function getUri(path: FilePath): string {
    const content = storage.contents.get(path);
    if (!content) return 'data:,';
    const type = path.endsWith('.pdf') ? 'application/pdf' : '';
    const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()], { type }));
    objectUrls.set(content, objectUrl);
    return objectUrl;
  }

  return Object.assign(createFakeFiles({ network }, storage), { getUri });
}
