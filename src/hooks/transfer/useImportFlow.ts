import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import { matchColumns, needsMappingReview } from '@/domain/import/columnMapping';
import { buildArchivePreview, buildTablePreview } from '@/domain/import/preview';
import { analyzeTable, type TableAnalysis } from '@/domain/import/questions';
import type { ColumnMapping, ImportConventions, ImportEntry, ImportPreview, ImportTable } from '@/domain/import/types';
import type { ImportSource } from '@/services/import/importService';

export interface MappingStep {
  type: 'mapping';
  table: ImportTable;
  mapping: ColumnMapping;
}

export interface QuestionsStep {
  type: 'questions';
  table: ImportTable;
  mapping: ColumnMapping;
  analysis: TableAnalysis;
  answers: ImportConventions;
}

export interface PreviewStep {
  type: 'preview';
  source: ImportSource;
  preview: ImportPreview;
  /** Where "Edit columns" leads; null for an archive. */
  mappingStep: MappingStep | null;
}

export interface ResultStep {
  type: 'result';
  itemIds: string[];
  entries: ImportEntry[];
  skippedRowCount: number;
}

export type ImportStep = { type: 'start' } | MappingStep | QuestionsStep | PreviewStep | ResultStep;

export interface ImportFlow {
  step: ImportStep;
  /** True when going back leads to an earlier step rather than out of the flow. */
  hasPreviousStep: boolean;
  isBusy: boolean;
  /** From 0 to 1 while items are written, else null. */
  progress: number | null;
  /** The failure of the last action. */
  error: Error | null;
  pickFile(): void;
  editMapping(step: MappingStep): void;
  confirmMapping(step: MappingStep): void;
  confirmAnswers(step: QuestionsStep): void;
  importEntries(step: PreviewStep, entries: ImportEntry[]): void;
  undoImport(step: ResultStep, onUndone: () => void): void;
  goBack(): void;
}

const START_STEP: ImportStep = { type: 'start' };

/** Holds the import's steps as a stack, so that going back finds the user's choices as they were. */
export function useImportFlow(): ImportFlow {
  const { importer, items } = useUserServices();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const [progress, setProgress] = useState<number | null>(null);
  // Each action returns the new stack.
  const action = useMutation({
    mutationFn: (getSteps: () => Promise<ImportStep[]>) => getSteps(),
    onSuccess: (nextSteps) => setSteps(nextSteps),
    onSettled: () => setProgress(null),
  });

  useEffect(() => (source ? () => void importer.releaseSource(source) : undefined), [importer, source]);

  async function buildPreviewStep(tableSource: ImportSource, step: QuestionsStep): Promise<PreviewStep> {
    const { table, mapping, analysis, answers } = step;
    const preview = buildTablePreview(table, mapping, { ...answers, ...analysis.conventions }, await items.listItems());
    return { type: 'preview', source: tableSource, preview, mappingStep: { type: 'mapping', table, mapping } };
  }

  async function getStepAfterMapping(tableSource: ImportSource, { table, mapping }: MappingStep): Promise<ImportStep> {
    const step: QuestionsStep = {
      type: 'questions',
      table,
      mapping,
      analysis: analyzeTable(table, mapping),
      answers: {},
    };
    return step.analysis.questions.length > 0 ? step : buildPreviewStep(tableSource, step);
  }

  async function getFirstStep(pickedSource: ImportSource): Promise<ImportStep> {
    if (pickedSource.type === 'archive') {
      const preview = buildArchivePreview(pickedSource.archive.entries, await items.listItems());
      return { type: 'preview', source: pickedSource, preview, mappingStep: null };
    }
    const step: MappingStep = { type: 'mapping', table: pickedSource.table, mapping: matchColumns(pickedSource.table) };
    return needsMappingReview(step.table, step.mapping) ? step : getStepAfterMapping(pickedSource, step);
  }

  function advanceStep(
    completedStep: ImportStep,
    getNextStep: (currentSource: ImportSource) => Promise<ImportStep>,
  ): void {
    if (source) action.mutate(async () => [...steps.slice(0, -1), completedStep, await getNextStep(source)]);
  }

  function showSteps(nextSteps: ImportStep[]): void {
    action.reset();
    setSteps(nextSteps);
  }

  const step = steps.at(-1) ?? START_STEP;
  return {
    step,
    hasPreviousStep: step.type !== 'start' && step.type !== 'result',
    isBusy: action.isPending,
    progress,
    error: action.error,
    pickFile: () =>
      action.mutate(async () => {
        const pickedSource = await importer.pickSource();
        setSource(pickedSource);
        return pickedSource ? [await getFirstStep(pickedSource)] : [];
      }),
    editMapping: (mappingStep) => showSteps([mappingStep]),
    confirmMapping: (mappingStep) => advanceStep(mappingStep, (current) => getStepAfterMapping(current, mappingStep)),
    confirmAnswers: (questionsStep) =>
      advanceStep(questionsStep, (current) => buildPreviewStep(current, questionsStep)),
    importEntries: (previewStep, entries) =>
      action.mutate(async () => {
        setProgress(0);
        const itemIds = await importer.importEntries(previewStep.source, entries, setProgress);
        const { preview } = previewStep;
        const skippedRowCount = preview.entries.length + preview.problems.length - entries.length;
        return [{ type: 'result', itemIds, entries, skippedRowCount }];
      }),
    undoImport: ({ itemIds }, onUndone) =>
      action.mutate(() => importer.undoImport(itemIds).then(() => []), { onSuccess: onUndone }),
    goBack: () => showSteps(steps.slice(0, -1)),
  };
}
