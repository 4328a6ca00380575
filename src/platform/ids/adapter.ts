import { randomUUID } from 'expo-crypto';

import type { Ids } from './types';

export function createIdsAdapter(): Ids {
  return { createId: () => randomUUID() };
}
