import type { Clock } from '../clock/types';
import type { KeyValueStore } from '../keyValueStore/types';
import type { LogDetails, Logger } from './types';

const STORAGE_KEY = 'log';
export const MAX_LOG_ENTRY_COUNT = 200;
const MAX_ENTRY_LENGTH = 600;
const MAX_STACK_FRAME_COUNT = 3;

/** Returns the error's class, code, HTTP status and top stack frames. */
function describeError(error: unknown): LogDetails {
  if (typeof error !== 'object' || error === null) return { error: typeof error };
  const { name, code, status, message, stack } = error as Record<string, unknown>;
  // A stack starts with the message, which can span several lines.
  const frames = typeof stack === 'string' ? stack.split('\n').slice(String(message).split('\n').length) : [];
  return {
    error: typeof name === 'string' ? name : 'object',
    ...((typeof code === 'string' || typeof code === 'number') && { code }),
    ...(typeof status === 'number' && { status }),
    stack: frames
      .slice(0, MAX_STACK_FRAME_COUNT)
      .map((frame) => frame.trim())
      .join(' '),
  };
}

export function createLoggerAdapter({ clock, keyValueStore }: { clock: Clock; keyValueStore: KeyValueStore }): Logger {
  let entries: string[] = [];
  let isLoaded = false;
  let storageQueue = Promise.resolve();

  function addEntry(level: string, event: string, details: LogDetails): void {
    const entry = `${new Date(clock.getTime()).toISOString()} ${level} ${event} ${JSON.stringify(details)}`;
    entries = [...entries, entry.slice(0, MAX_ENTRY_LENGTH)].slice(-MAX_LOG_ENTRY_COUNT);
  }

  async function saveEntries(): Promise<void> {
    if (!isLoaded) {
      const storedText = await keyValueStore.getItem(STORAGE_KEY);
      entries = [...(storedText ? storedText.split('\n') : []), ...entries].slice(-MAX_LOG_ENTRY_COUNT);
      isLoaded = true;
    }
    await keyValueStore.setItem(STORAGE_KEY, entries.join('\n'));
  }

  /** After a storage error the entries stay in memory, and the next call stores them. */
  function queueSave(): Promise<void> {
    storageQueue = storageQueue
      .then(saveEntries)
      .catch((error: unknown) => addEntry('error', 'logger.save_failed', describeError(error)));
    return storageQueue;
  }

  return {
    logError(event, error, details) {
      addEntry('error', event, { ...details, ...describeError(error) });
      void queueSave();
    },
    logWarning(event, details = {}) {
      addEntry('warning', event, details);
      void queueSave();
    },
    async readLog() {
      await queueSave();
      return entries.join('\n');
    },
  };
}
