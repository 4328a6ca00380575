import { str as calculateCrc32 } from 'crc-32';

import type { ItemFields } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';
import { CONTENT_LIMITS } from '@/domain/limits';

import type { Account } from '../types';
import type { Finding, StatementMemory } from './types';

const MAX_KEY_COUNT = 2_000;

export const EMPTY_MEMORY: StatementMemory = { dismissalKeys: [], accountPayeeKeys: [] };

/** A checksum, so that the phone keeps no account number and no payee that the user left out. */
export function toMemoryKey(text: string): string {
  return (calculateCrc32(text) >>> 0).toString(16);
}

export function getAccountPayeeKey(account: Account, payeeKey: string): string {
  return toMemoryKey(`${account.key} ${payeeKey}`);
}

function keepNewestKeys(keys: string[]): string[] {
  return [...new Set(keys)].slice(-MAX_KEY_COUNT);
}

export function mergeMemories(older: StatementMemory, newer: StatementMemory): StatementMemory {
  return {
    dismissalKeys: keepNewestKeys([...older.dismissalKeys, ...newer.dismissalKeys]),
    accountPayeeKeys: keepNewestKeys([...older.accountPayeeKeys, ...newer.accountPayeeKeys]),
  };
}

export function updateMemory(memory: StatementMemory, accepted: Finding[], dismissed: Finding[]): StatementMemory {
  const acceptedKeys = new Set(accepted.map((finding) => finding.dismissalKey));
  const debits = accepted.flatMap((finding) => finding.debits.slice(-1));
  return mergeMemories(
    { ...memory, dismissalKeys: memory.dismissalKeys.filter((key) => !acceptedKeys.has(key)) },
    {
      dismissalKeys: dismissed.flatMap((finding) => (finding.type === 'new' ? finding.dismissalKey : [])),
      accountPayeeKeys: debits.map(({ account, payee }) => getAccountPayeeKey(account, payee.key)),
    },
  );
}

/** Stores `dismissalKeys` with their item, so that no phone that can read it reports those findings again. */
export function buildDismissalPatch(item: ItemFields, dismissalKeys: string[]): ItemPatch {
  if (dismissalKeys.length === 0) return {};
  const keys = [...new Set([...item.dismissedFindings, ...dismissalKeys])];
  return { dismissedFindings: keys.slice(-CONTENT_LIMITS.dismissedFindings.maxItems) };
}
