import type { ItemTask } from '../item';

/** Builds an open custom task that was added on 2027-01-05. */
export function buildTask(overrides: Partial<ItemTask> = {}): ItemTask {
  return {
    title: 'Take a photo',
    kind: 'custom',
    createdDate: '2027-01-05',
    completedBy: null,
    completedAt: null,
    ...overrides,
  };
}
