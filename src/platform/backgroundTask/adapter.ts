import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './types';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundTaskAdapter(): BackgroundTask {
  return {
    define(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
    },
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
  };
}
