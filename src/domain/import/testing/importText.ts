import type { ItemFields } from '@/domain/item';

import { matchColumns } from '../columnMapping';
import { readFileContent } from '../files/fileContent';
import { listImportTables } from '../importTable';
import { analyzeTable } from '../questions';
import { type ConversionResult, convertRows } from '../rowConversion';
import type { ImportConventions, ImportQuestion, ImportTable } from '../types';

export const IMPORT_DATE = '2027-01-11';

export async function readTableText(file: string | Uint8Array): Promise<ImportTable> {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  return listImportTables(await readFileContent(bytes))[0]!.table;
}

/** Runs a file through every step of an import, with the columns as matched and the given answers. */
export async function importText(
  file: string | Uint8Array,
  answers: ImportConventions = {},
  today = IMPORT_DATE,
): Promise<ConversionResult & { items: ItemFields[]; questions: ImportQuestion[] }> {
  const table = await readTableText(file);
  const mapping = matchColumns(table);
  const { conventions, questions } = analyzeTable(table, mapping, today);
  let idCount = 0;
  const createId = (): string => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  const result = convertRows(table, mapping, { ...answers, ...conventions }, { today, createId });
  return { ...result, items: result.entries.map((entry) => entry.fields), questions };
}
