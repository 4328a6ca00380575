/**
 * A path below the app's `documents` or `cache` directory. It stays valid when an iOS update moves the app's
 * container, which an absolute URI does not.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: FilePath;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** The response text, where the platform provides it. */
  body: string;
}

/** Every operation that creates a file also creates its directory and replaces an existing file. */
export interface Files {
  /** Returns the URI that an image or PDF view loads. */
  getUri(path: FilePath): string;
  exists(path: FilePath): Promise<boolean>;
  getSize(path: FilePath): Promise<number>;
  readText(path: FilePath): Promise<string>;
  readBase64(path: FilePath): Promise<string>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Returns up to `length` bytes from `offset`, and none at the end of the file. */
  readChunk(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  /** Strings are written as UTF-8. */
  write(path: FilePath, content: string | Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  append(path: FilePath, bytes: Uint8Array): Promise<void>;
  copy(source: FilePath, destination: FilePath): Promise<void>;
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete(path: FilePath): Promise<void>;
  /** Returns the names of a directory's entries, and none for a missing directory. */
  list(directory: FilePath): Promise<string[]>;
  /** Sends a multipart PUT with one part, `file`. Resolves for every HTTP status, and rejects when no response arrives. */
  upload(request: UploadRequest): Promise<TransferResponse>;
  /**
   * Resolves for every HTTP status. Rejects when no response arrives, and with `StorageFullError` when the file does
   * not fit. A failure can leave a partial file.
   */
  download(request: TransferRequest): Promise<TransferResponse>;
  /** Deletes the request bodies, each a copy of a file, that an interrupted `upload` left on iOS. */
  deleteTemporaryFiles(): Promise<void>;
}
