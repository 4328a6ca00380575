import type { EncodingPreview } from '@/domain/import/files/textEncodings';
import type { TableAnalysis } from '@/domain/import/questions';
import type { ColumnMapping, ImportConventions, ImportEntry, ImportPreview } from '@/domain/import/types';
import type { ImportReceipt, ImportSource } from '@/services/import/importService';

export type TableSource = Extract<ImportSource, { type: 'table' }>;

/** One answer serves every file of `sources` that is not UTF-8. */
export interface EncodingStep {
  type: 'encoding';
  sources: ImportSource[];
  previews: EncodingPreview[];
}

/** Offers several files or sheets, which are imported one at a time. */
export interface ChoiceStep {
  type: 'choice';
  sources: ImportSource[];
}

export interface MappingStep {
  type: 'mapping';
  source: TableSource;
  mapping: ColumnMapping;
}

export interface QuestionsStep extends Omit<MappingStep, 'type'> {
  type: 'questions';
  analysis: TableAnalysis;
  answers: ImportConventions;
}

export interface PreviewStep {
  type: 'preview';
  source: ImportSource;
  preview: ImportPreview;
  /** Where "Edit columns" leads; null for an archive. */
  mappingStep: MappingStep | null;
  /** Whether the archive's settings start selected; null when there are none. */
  restoresSettings: boolean | null;
}

export interface ResultStep {
  type: 'result';
  receipt: ImportReceipt;
  entries: ImportEntry[];
  skippedRowCount: number;
  remainingSources: ImportSource[];
}

export type ImportStep =
  { type: 'start' } | EncodingStep | ChoiceStep | MappingStep | QuestionsStep | PreviewStep | ResultStep;
