/** Identifiers, counts and codes. Never text that a user entered. */
export type LogDetails = Record<string, string | number | boolean | null>;

/** A bounded log that outlives the process. No method throws or rejects. */
export interface Logger {
  /** `event` is a constant such as `sync.run_failed`. The message of `error` is omitted, since it can quote input. */
  logError(event: string, error: unknown, details?: LogDetails): void;
  logWarning(event: string, details?: LogDetails): void;
  /** Returns the stored entries, oldest first, one per line. */
  readLog(): Promise<string>;
}
