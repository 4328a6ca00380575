import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTaskAdapter } from './adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

function executeDefinedTask(): unknown {
  const executor = jest.mocked(defineTask).mock.lastCall?.[1];
  return executor?.({ data: null, error: null, executionInfo: { eventId: '1', taskName: 'background-sync' } });
}

test('registers the task under the name that it was defined with', async () => {
  const backgroundTask = createBackgroundTaskAdapter();

  backgroundTask.define(async () => {});
  await backgroundTask.register();

  expect(defineTask).toHaveBeenCalledWith('background-sync', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 60 });
});

test('reports success when the task resolves', async () => {
  createBackgroundTaskAdapter().define(async () => {});

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('reports failure when the task rejects', async () => {
  createBackgroundTaskAdapter().define(() => Promise.reject(new Error('database is locked')));

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
