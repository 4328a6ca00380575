import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { MAX_PDF_SIZE_BYTES } from '@/domain/limits';

import { deleteNativePath, getNativeFile, getNativeUri, moveNativeFile, prepareNativeFile } from './nativePaths';
import { StorageFullError } from './StorageFullError';
import type { FilePath, Files, TransferRequest, TransferResponse, UploadRequest } from './types';

/** `downloadFileAsync` reports an HTTP error only in its message: "status 404" on iOS, "status: 404" on Android. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

async function readChunk(path: FilePath, offset: number, length: number): Promise<Uint8Array> {
  const file = getNativeFile(path);
  const handle = file.open(FileMode.ReadOnly);
  try {
    const byteCount = Math.min(length, file.size - offset);
    if (byteCount <= 0) return new Uint8Array();
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function listDirectory(path: FilePath): Promise<string[]> {
  const directory = new Directory(getNativeUri(path));
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function uploadFile({ url, headers, path, signal, mimeType }: UploadRequest): Promise<TransferResponse> {
  return getNativeFile(path).upload(url, {
    httpMethod: 'PUT',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType,
    headers,
    signal,
    // A background session retries by itself and does not settle while the phone is offline.
    sessionType: 'foreground',
  });
}

/** Android names the error and counts reserved blocks as free. iOS translates the message, so its free space decides. */
function isStorageFull(error: unknown): boolean {
  return String(error).includes('ENOSPC') || Paths.availableDiskSpace < MAX_PDF_SIZE_BYTES;
}

async function downloadFile({ url, headers, path, signal }: TransferRequest): Promise<TransferResponse> {
  try {
    await File.downloadFileAsync(url, prepareNativeFile(path), { headers, signal, idempotent: true });
    return { status: 200, body: '' };
  } catch (error) {
    const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
    if (status !== undefined) return { status: Number(status), body: '' };
    throw isStorageFull(error) ? new StorageFullError(path, { cause: error }) : error;
  }
}

export function createFilesAdapter(): Files {
  return {
    getUri: getNativeUri,
    exists: async (path) => getNativeFile(path).exists,
    getSize: async (path) => getNativeFile(path).size,
    readText: (path) => getNativeFile(path).text(),
    readBase64: (path) => getNativeFile(path).base64(),
    readBytes: (path) => getNativeFile(path).bytes(),
    readChunk,
    write: async (path, content) => prepareNativeFile(path).write(content),
    append: async (path, bytes) => prepareNativeFile(path).write(bytes, { append: true }),
    copy: async (source, destination) =>
      getNativeFile(source).copy(prepareNativeFile(destination), { overwrite: true }),
    move: (source, destination) => moveNativeFile(getNativeUri(source), destination),
    delete: deleteNativePath,
    list: listDirectory,
    upload: uploadFile,
    download: downloadFile,
    deleteTemporaryFiles: () => deleteNativePath('cache/uploads'),
  };
}
