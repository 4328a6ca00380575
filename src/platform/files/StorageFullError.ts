/** The phone has no space left for a file. */
export class StorageFullError extends Error {
  readonly code = 'storage_full';

  constructor(path: string, options?: ErrorOptions) {
    super(`no space left for path=${path}`, options);
    this.name = 'StorageFullError';
  }
}
