import type { ItemFields } from '@/domain/item';

import { matchColumns } from '../columnMapping';
import { readImportTable } from '../importTable';
import { analyzeTable } from '../questions';
import { type ConversionResult, convertRows } from '../rowConversion';
import type { ImportConventions, ImportQuestion, ImportTable } from '../types';

export function readTableText(text: string): ImportTable {
  return readImportTable(new TextEncoder().encode(text));
}

/** Runs a file's text through every step of an import, with the columns as matched and the given answers. */
export function importText(
  text: string,
  answers: ImportConventions = {},
): ConversionResult & { items: ItemFields[]; questions: ImportQuestion[] } {
  const table = readTableText(text);
  const mapping = matchColumns(table);
  const { conventions, questions } = analyzeTable(table, mapping);
  const result = convertRows(table, mapping, { ...answers, ...conventions });
  return { ...result, items: result.entries.map((entry) => entry.fields), questions };
}
