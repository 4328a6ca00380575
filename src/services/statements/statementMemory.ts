import { EMPTY_MEMORY, mergeMemories } from '@/domain/statements/reconciliation/memory';
import type { StatementMemory } from '@/domain/statements/reconciliation/types';

import type { JsonStore } from '../storage/jsonStore';

export interface StatementMemoryStore {
  read(): Promise<StatementMemory>;
  write(memory: StatementMemory): Promise<void>;
  erase(): Promise<void>;
}

export function createStatementMemoryStore(jsonStore: JsonStore, userId: string): StatementMemoryStore {
  const key = `statements:${userId}`;
  return {
    read: async () => (await jsonStore.read<StatementMemory>(key)) ?? EMPTY_MEMORY,
    write: (memory) => jsonStore.write(key, memory),
    erase: () => jsonStore.remove(key),
  };
}

export async function copyStatementMemory(
  jsonStore: JsonStore,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const source = await createStatementMemoryStore(jsonStore, sourceUserId).read();
  if (source === EMPTY_MEMORY) return;
  const targetStore = createStatementMemoryStore(jsonStore, targetUserId);
  await targetStore.write(mergeMemories(await targetStore.read(), source));
}
