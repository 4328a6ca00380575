import { groupBy } from '@/domain/groupBy';
import { ImportError } from '@/domain/import/errors';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';
import type { EncodingPreview, TextEncoding } from '@/domain/import/files/textEncodings';
import type { Item } from '@/domain/item';
import { combinePatches, getUndoPatch, type ItemPatch } from '@/domain/itemPatch';
import { MAX_IMPORT_SIZE_BYTES } from '@/domain/limits';
import { isStaleEdit } from '@/domain/staleEdits';
import type { StatementAnalysis } from '@/domain/statements/analysis';
import { MAX_STATEMENT_FILE_COUNT, StatementError } from '@/domain/statements/errors';
import type { AccountAnalysis } from '@/domain/statements/readers/conventions';
import type { StatementConventions, StatementSource } from '@/domain/statements/readers/types';
import { buildDismissalPatch, updateMemory } from '@/domain/statements/reconciliation/memory';
import type { Finding, ReconciliationContext } from '@/domain/statements/reconciliation/types';
import type { PickedFile } from '@/platform/filePicker/types';
import type { Platform } from '@/platform/types';

import { createProgressCallback, type ProgressOptions } from '../import/progress';
import { ItemError } from '../items/ItemError';
import type { ItemService, ItemUpdate } from '../items/types';
import type { JsonStore } from '../storage/jsonStore';
import type { SessionService } from '../types';
import { createStatementMemoryStore } from './statementMemory';

export type ReadResult =
  { type: 'accounts'; accounts: AccountAnalysis[] } | { type: 'unknownEncoding'; previews: EncodingPreview[] };

export interface StatementReceipt {
  createdCount: number;
  updatedCount: number;
  undo(): Promise<void>;
}

/** The first three methods write nothing, and reject with `StatementError` or `ImportError`. */
export interface StatementService extends SessionService {
  /** `encoding` applies to the files that are not UTF-8. */
  readFiles(files: PickedFile[], encoding: TextEncoding | undefined, options?: ProgressOptions): Promise<ReadResult>;
  /** `answers` has one entry per account. */
  analyzeAccounts(
    accounts: AccountAnalysis[],
    answers: StatementConventions[],
    options?: ProgressOptions,
  ): Promise<StatementAnalysis>;
  listFindings(
    analysis: StatementAnalysis,
    context: Pick<ReconciliationContext, 'today' | 'separateItemIds'>,
    options?: ProgressOptions,
  ): Promise<Finding[]>;
  /** Saves all of `accepted` or none, and remembers `dismissed`. */
  applyFindings(accepted: Finding[], dismissed: Finding[]): Promise<StatementReceipt>;
}

interface Dependencies {
  userId: string;
  platform: Pick<Platform, 'files'>;
  jsonStore: JsonStore;
  items: Pick<ItemService, 'listItems' | 'updateItemsById'>;
}

function isWrongEncoding(error: unknown): boolean {
  return error instanceof ImportError && error.code === 'wrongEncoding';
}

function addFileName(error: unknown, fileName: string): unknown {
  if (error instanceof StatementError) return new StatementError(error.code, { ...error.details, fileName });
  if (!(error instanceof ImportError)) return error;
  return new ImportError(error.code, { ...error.details, fileName }, { cause: error });
}

function collectPatches(findings: Finding[]): Map<string, ItemPatch> {
  const patchesById = new Map<string, ItemPatch>();
  for (const finding of findings) {
    if (finding.type === 'new' || Object.keys(finding.patch).length === 0) continue;
    patchesById.set(finding.item.id, combinePatches(patchesById.get(finding.item.id) ?? {}, finding.patch));
  }
  return patchesById;
}

/** A finding's patch was built for the item as the review showed it, which another phone can have changed since. */
function checkFindingsAreCurrent(findings: Finding[], item: Item): void {
  for (const finding of findings) {
    if (finding.type !== 'new' && finding.item.id === item.id && isStaleEdit(finding.item, item, finding.patch)) {
      throw new StatementError('itemChanged');
    }
  }
}

export function createStatementService(dependencies: Dependencies): StatementService {
  const { userId, platform, jsonStore, items } = dependencies;
  const memoryStore = createStatementMemoryStore(jsonStore, userId);

  async function readFile(
    file: PickedFile,
    encoding: TextEncoding | undefined,
    onProgress: ProgressCallback,
  ): Promise<StatementSource[] | ReadResult> {
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ImportError('fileTooLarge');
    const { readStatementFile } = await import('@/domain/statements/readers/statementFile');
    const bytes = await platform.files.readBytes(file.path);
    try {
      return await readStatementFile(bytes, undefined, onProgress);
    } catch (error) {
      if (!isWrongEncoding(error)) throw error;
      if (encoding) return readStatementFile(bytes, encoding, onProgress);
      const { listEncodingPreviews } = await import('@/domain/import/files/textDecoding');
      const previews = listEncodingPreviews(bytes);
      if (previews.length === 0) throw new StatementError('notStatement');
      return { type: 'unknownEncoding', previews };
    }
  }

  const readFiles: StatementService['readFiles'] = async (files, encoding, options) => {
    if (files.length > MAX_STATEMENT_FILE_COUNT) throw new StatementError('tooManyFiles');
    const { analyzeAccounts, checkTransactionCount } = await import('@/domain/statements/analysis');
    const onProgress = createProgressCallback(options);
    const onReadProgress = scaleProgress(onProgress, 0, 0.9);
    const sources: StatementSource[] = [];
    for (const [index, file] of files.entries()) {
      const onFileProgress = scaleProgress(onReadProgress, index / files.length, (index + 1) / files.length);
      const result = await readFile(file, encoding, onFileProgress).catch((error: unknown) => {
        throw addFileName(error, file.name);
      });
      if (!Array.isArray(result)) return result;
      sources.push(...result);
      checkTransactionCount(sources);
    }
    return { type: 'accounts', accounts: await analyzeAccounts(sources, scaleProgress(onProgress, 0.9, 1)) };
  };

  async function saveItems(
    accepted: Finding[],
    dismissed: Finding[],
    undoUpdates: Map<string, ItemUpdate>,
  ): Promise<Item[]> {
    const patchesById = collectPatches(accepted);
    const dismissalsById = groupBy(
      dismissed.filter((finding) => finding.type !== 'new'),
      ({ item }) => item.id,
    );
    const itemIds = new Set([...patchesById.keys(), ...dismissalsById.keys()]);
    const updates = [...itemIds].map((itemId): [string, ItemUpdate] => [
      itemId,
      (before) => {
        checkFindingsAreCurrent(accepted, before);
        const dismissalKeys = (dismissalsById.get(itemId) ?? []).map(({ dismissalKey }) => dismissalKey);
        const patch = combinePatches(patchesById.get(itemId) ?? {}, buildDismissalPatch(before, dismissalKeys));
        undoUpdates.set(itemId, (current) => getUndoPatch(before, patch, current));
        return patch;
      },
    ]);
    const newItems = accepted.flatMap((finding) => (finding.type === 'new' ? [finding.fields] : []));
    try {
      return await items.updateItemsById(new Map(updates), newItems);
    } catch (cause) {
      const isOverLimit = cause instanceof ItemError && cause.code === 'item_limit_reached';
      throw isOverLimit ? new ImportError('itemLimit', {}, { cause }) : cause;
    }
  }

  const applyFindings: StatementService['applyFindings'] = async (accepted, dismissed) => {
    const previousMemory = await memoryStore.read();
    // The memory comes first: a retry after its failure would otherwise create the items again.
    await memoryStore.write(updateMemory(previousMemory, accepted, dismissed));
    const undoUpdates = new Map<string, ItemUpdate>();
    const createdItems = await saveItems(accepted, dismissed, undoUpdates);
    return {
      createdCount: createdItems.length,
      updatedCount: collectPatches(accepted).size,
      async undo() {
        const deletions = createdItems.map(({ id }): [string, ItemUpdate] => [id, { deleted: true }]);
        await items.updateItemsById(new Map([...deletions, ...undoUpdates]));
        await memoryStore.write(previousMemory);
      },
    };
  };

  return {
    readFiles,
    async analyzeAccounts(accounts, answers, options) {
      const { analyzeStatements } = await import('@/domain/statements/analysis');
      return analyzeStatements(accounts, answers, createProgressCallback(options));
    },
    async listFindings(analysis, context, options) {
      const { reconcileStatement } = await import('@/domain/statements/reconciliation/reconcile');
      const [currentItems, memory] = await Promise.all([items.listItems(), memoryStore.read()]);
      const fullContext = { ...context, memory, userId };
      return reconcileStatement(analysis, currentItems, fullContext, createProgressCallback(options));
    },
    applyFindings,
    async start() {},
    async stop() {},
    async clearData(scope) {
      if (scope !== 'none') await memoryStore.erase();
    },
  };
}
