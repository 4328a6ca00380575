/** One periodic task. The system decides when it runs, and runs it without React. */
export interface BackgroundTask {
  /** Must be called while the entry module is evaluated. A rejection of `task` is reported as a failed run. */
  define(task: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
