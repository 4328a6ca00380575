import { isAxiosError, type AxiosResponse } from 'axios';
import { strFromU8, strToU8 } from 'fflate';

import { StorageFullError } from '@/platform/files/StorageFullError';
import type { FilePath, Files } from '@/platform/files/types';
import type { Network } from '@/platform/network/types';

const MULTIPART_BOUNDARY = 'foredue-fake-boundary-7d3a91c4';

/** Holds the content. The preview passes one that also persists it. */
export interface FileStorage {
  contents: Map<FilePath, Uint8Array>;
  /** Resolves when `contents` is loaded. */
  ready: Promise<void>;
  /** Called after `contents` has changed at `path`. */
  persist(path: FilePath): Promise<void>;
}

export interface FakeFiles extends Files {
  /** Every stored path, sorted. */
  listAllPaths(): FilePath[];
  /** While true, every write rejects. */
  isStorageFull: boolean;
  /** The next download writes half of the file and rejects. */
  interruptNextDownload(): void;
}

export interface FakeFilesOptions {
  /** Transfers go through it, so that they fail while the device is offline. */
  network: Pick<Network, 'createHttpClient'>;
}

export function concatenateBytes(...parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

function encodeMultipartBody(content: Uint8Array, mimeType: string): ArrayBuffer {
  const header = [
    `--${MULTIPART_BOUNDARY}`,
    'Content-Disposition: form-data; name="file"; filename="upload"',
    `Content-Type: ${mimeType}\r\n\r\n`,
  ].join('\r\n');
  return concatenateBytes(strToU8(header), content, strToU8(`\r\n--${MULTIPART_BOUNDARY}--\r\n`)).buffer;
}

/** Native transfers resolve for an HTTP error, where axios rejects. */
function getErrorResponse(error: unknown): AxiosResponse {
  if (isAxiosError(error) && error.response) return error.response;
  throw error;
}

function createMemoryStorage(): FileStorage {
  return { contents: new Map(), ready: Promise.resolve(), persist: () => Promise.resolve() };
}

export function createFakeFiles({ network }: FakeFilesOptions, storage = createMemoryStorage()): FakeFiles {
  const httpClient = network.createHttpClient();
  const { contents } = storage;
  let isNextDownloadInterrupted = false;

  async function exists(path: FilePath): Promise<boolean> {
    await storage.ready;
    return contents.has(path);
  }

  async function readBytes(path: FilePath): Promise<Uint8Array> {
    await storage.ready;
    const content = contents.get(path);
    if (!content) throw new Error(`No file at path ${path}`);
    return content;
  }

  async function write(path: FilePath, content: string | Uint8Array): Promise<void> {
    await storage.ready;
    if (files.isStorageFull) throw new StorageFullError(path);
    contents.set(path, typeof content === 'string' ? strToU8(content) : concatenateBytes(content));
    await storage.persist(path);
  }

  async function listDescendants(directory: FilePath): Promise<FilePath[]> {
    await storage.ready;
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function deletePath(path: FilePath): Promise<void> {
    for (const deletedPath of [path, ...(await listDescendants(path))]) {
      contents.delete(deletedPath);
      await storage.persist(deletedPath);
    }
  }

  const files: FakeFiles = {
    isStorageFull: false,
    listAllPaths: () => [...contents.keys()].sort(),
    interruptNextDownload() {
      isNextDownloadInterrupted = true;
    },
    getUri: (path) => `file:///${path}`,
    exists,
    getSize: async (path) => (await readBytes(path)).length,
    readText: async (path) => strFromU8(await readBytes(path)),
    readBase64: async (path) => btoa(strFromU8(await readBytes(path), true)),
    readBytes,
    readChunk: async (path, offset, length) => (await readBytes(path)).slice(offset, offset + length),
    write,
    append: async (path, bytes) =>
      write(path, (await exists(path)) ? concatenateBytes(await readBytes(path), bytes) : bytes),
    copy: async (source, destination) => write(destination, await readBytes(source)),
    async move(source, destination) {
      // A rename needs no free space.
      contents.set(destination, await readBytes(source));
      await storage.persist(destination);
      await deletePath(source);
    },
    delete: deletePath,
    deleteTemporaryFiles: () => Promise.resolve(),
    async list(directory) {
      const paths = await listDescendants(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
    },
    async upload(request) {
      const body = encodeMultipartBody(await readBytes(request.path), request.mimeType);
      const response = await httpClient
        .put<string>(request.url, body, {
          headers: { ...request.headers, 'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
          signal: request.signal,
          responseType: 'text',
        })
        .catch(getErrorResponse);
      return { status: response.status, body: response.data };
    },
    async download({ url, headers, path, signal }) {
      const { status, data } = await httpClient
        .get<ArrayBuffer>(url, {
          headers,
          signal,
          responseType: 'arraybuffer',
        })
        .catch(getErrorResponse);
      if (status === 200 && isNextDownloadInterrupted) {
        isNextDownloadInterrupted = false;
        await write(path, new Uint8Array(data).slice(0, data.byteLength / 2));
        throw new Error('The network connection was lost');
      }
      if (status === 200) await write(path, new Uint8Array(data));
      // The native download exposes no response text.
      return { status, body: '' };
    },
  };
  return files;
}
