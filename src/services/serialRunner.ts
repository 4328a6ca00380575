import { Mutex } from 'async-mutex';

export interface SerialRunner<Result> {
  /** Resolves after a run that began after this call. Every call made during a run shares the one that follows it. */
  run(): Promise<Result>;
  /** Resolves when the active run and the queued one have ended. */
  waitForIdle(): Promise<void>;
}

export function createSerialRunner<Result>(operation: () => Promise<Result>): SerialRunner<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return {
    run: () =>
      (queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return operation();
      })),
    waitForIdle: () => mutex.runExclusive(() => undefined),
  };
}
