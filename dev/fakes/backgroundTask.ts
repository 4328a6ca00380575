import type { BackgroundTask } from '@/platform/backgroundTask/types';

export interface FakeBackgroundTask extends BackgroundTask {
  isRegistered(): boolean;
  /** Runs the task as the system would: only while it is registered. */
  run(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let definedTask: (() => Promise<void>) | null = null;
  let isRegistered = false;
  return {
    define(task) {
      definedTask = task;
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    isRegistered: () => isRegistered,
    async run() {
      if (!definedTask) throw new Error('run requires a task; call define first');
      if (isRegistered) await definedTask();
    },
  };
}
