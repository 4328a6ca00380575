// Replaces expo-file-system in adapter tests. Like the native module, it throws for a missing file or directory and
// overwrites only on request.

const ROOTS = { document: 'file:///app/Documents', cache: 'file:///app/Caches' };

/** File content by URI; null marks a directory. */
export const entries = new Map<string, Uint8Array | null>();

export function resetEntries(fileUris: string[] = []): void {
  entries.clear();
  Paths.availableDiskSpace = 10 ** 9;
  Object.values(ROOTS).forEach((uri) => entries.set(uri, null));
  for (const uri of fileUris) {
    new File(uri).parentDirectory.create();
    entries.set(uri, Uint8Array.of(1, 2, 3));
  }
}

export function listFileUris(): string[] {
  return [...entries].filter(([, content]) => content !== null).map(([uri]) => uri);
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class Entry {
  constructor(readonly uri: string) {}

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return entries.has(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    [...entries.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`)).forEach((uri) => entries.delete(uri));
  }
}

export class Directory extends Entry {
  create(): void {
    for (let { uri } = this; !entries.has(uri); uri = getParentUri(uri)) entries.set(uri, null);
  }

  list(): Entry[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...entries.keys()].filter((uri) => getParentUri(uri) === this.uri).map((uri) => new Entry(uri));
  }
}

export const uploadFile = jest.fn();

export class File extends Entry {
  static downloadFileAsync = jest.fn();
  upload = uploadFile;

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }

  get size(): number {
    return this.bytesSync().length;
  }

  bytesSync(): Uint8Array {
    const content = entries.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  write(content: Uint8Array, { append = false } = {}): void {
    if (!this.parentDirectory.exists) throw new Error(`the directory of ${this.uri} does not exist`);
    entries.set(this.uri, Uint8Array.of(...(append && this.exists ? this.bytesSync() : []), ...content));
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(this.bytesSync());
    this.delete();
  }

  open(): { offset: number; readBytes(length: number): Uint8Array; close(): void } {
    const content = this.bytesSync();
    return {
      offset: 0,
      readBytes(length) {
        return content.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}

export const Paths = {
  availableDiskSpace: 0,
  document: new Directory(ROOTS.document),
  cache: new Directory(ROOTS.cache),
  join: (root: Directory, ...segments: string[]): string => [root.uri, ...segments].join('/'),
  info: (uri: string) => ({ exists: entries.has(uri), isDirectory: entries.get(uri) === null }),
};

export const FileMode = { ReadOnly: 'r' };
export const UploadType = { MULTIPART: 1 };
