import { useEffect, useRef, useState } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { TextEncoding } from '@/domain/import/files/textEncodings';
import type { ImportEntry } from '@/domain/import/types';
import { useAction } from '@/hooks/useAction';
import type { PickedFile } from '@/platform/filePicker/types';
import type { ImportSource } from '@/services/import/importService';

import type { EncodingStep, ImportStep, MappingStep, PreviewStep, QuestionsStep, ResultStep } from './importSteps';
import { useStepBuilder } from './useStepBuilder';

export interface ImportFlow {
  step: ImportStep;
  /** True when going back leads to an earlier step rather than out of the flow. */
  hasPreviousStep: boolean;
  isBusy: boolean;
  /** From 0 to 1 while files are read or items are written, else null. */
  progress: number | null;
  /** The failure of the last action. */
  error: Error | null;
  pickFiles(): void;
  /** Takes over `files`, and deletes them when the flow ends. */
  openFiles(files: PickedFile[]): void;
  cancelReading(): void;
  confirmEncoding(step: EncodingStep, encoding: TextEncoding): void;
  openSource(source: ImportSource): void;
  /** Passes the sources' files on to the statement reader. */
  openAsStatements(sources: ImportSource[]): void;
  editMapping(step: MappingStep): void;
  confirmMapping(step: MappingStep): void;
  confirmAnswers(step: QuestionsStep): void;
  importEntries(step: PreviewStep, entries: ImportEntry[], restoresSettings: boolean): void;
  showRemainingSources(step: ResultStep): void;
  undoImport(step: ResultStep, onUndone: () => void): void;
  goBack(): void;
}

const START_STEP: ImportStep = { type: 'start' };

function buildChoiceSteps(sources: ImportSource[]): ImportStep[] {
  return sources.length > 0 ? [{ type: 'choice', sources }] : [];
}

/** Holds the import's steps as a stack, so that going back finds the user's choices as they were. */
export function useImportFlow(onStatements: (files: PickedFile[], encoding?: TextEncoding) => void): ImportFlow {
  const { importer } = useUserServices();
  const { buildFirstStep, buildStepAfterMapping, buildPreviewStep } = useStepBuilder();
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const [progress, setProgress] = useState<number | null>(null);
  const ownedFiles = useRef<PickedFile[]>([]);
  const abortController = useRef<AbortController>(null);
  // Each action returns the new stack.
  const action = useAction((getSteps: () => Promise<ImportStep[]>) =>
    getSteps()
      .then(setSteps)
      .finally(() => setProgress(null)),
  );
  const offeredSources = steps.find((step) => step.type === 'choice')?.sources ?? [];

  useEffect(
    () => () => {
      abortController.current?.abort();
      void importer.releaseFiles(ownedFiles.current.splice(0));
    },
    [importer],
  );

  function passOnStatements(sources: ImportSource[]): void {
    const files = sources.map(({ file }) => file);
    ownedFiles.current = ownedFiles.current.filter((file) => !files.includes(file));
    onStatements(files, sources.find(({ encoding }) => encoding)?.encoding);
  }

  async function buildStepsForSources(sources: ImportSource[]): Promise<ImportStep[]> {
    const undecodedSource = sources.find((source) => source.type === 'unknownEncoding');
    if (undecodedSource) return [{ type: 'encoding', sources, previews: undecodedSource.previews }];
    if (sources.every(({ type }) => type === 'statement')) {
      passOnStatements(sources);
      return [];
    }
    return sources.length === 1 && sources[0] ? [await buildFirstStep(sources[0])] : buildChoiceSteps(sources);
  }

  async function readFiles(
    files: PickedFile[],
    readSources: ImportSource[],
    encoding?: TextEncoding,
  ): Promise<ImportStep[]> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      const sources = await importer.readSources(files, { encoding, signal, onProgress: setProgress });
      return signal.aborted ? [] : await buildStepsForSources([...readSources, ...sources]);
    } catch (error) {
      if (signal.aborted) return [];
      throw error;
    }
  }

  async function replaceFiles(files: PickedFile[]): Promise<ImportStep[]> {
    setSteps([]);
    await importer.releaseFiles(ownedFiles.current.splice(0, Infinity, ...files));
    return files.length > 0 ? readFiles(files, []) : [];
  }

  function advanceStep(completedStep: ImportStep, buildNextStep: () => Promise<ImportStep>): void {
    action.run(async () => [...steps.slice(0, -1), completedStep, await buildNextStep()]);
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
    pickFiles: () => action.run(async () => replaceFiles(await importer.pickFiles())),
    openFiles: (files) => action.run(() => replaceFiles(files)),
    cancelReading: () => abortController.current?.abort(),
    confirmEncoding: (encodingStep, encoding) =>
      action.run(async () => {
        const readSources = encodingStep.sources.filter(({ type }) => type !== 'unknownEncoding');
        const files = encodingStep.sources.filter((source) => !readSources.includes(source)).map(({ file }) => file);
        const nextSteps = await readFiles(files, readSources, encoding);
        return nextSteps.length > 0 ? [encodingStep, ...nextSteps] : [];
      }),
    openSource: (source) => advanceStep(step, () => buildFirstStep(source)),
    openAsStatements(sources) {
      showSteps(buildChoiceSteps(offeredSources.filter(({ file }) => sources.every((source) => source.file !== file))));
      passOnStatements(sources);
    },
    editMapping: (mappingStep) =>
      showSteps([...steps.filter(({ type }) => type === 'encoding' || type === 'choice'), mappingStep]),
    confirmMapping: (mappingStep) => advanceStep(mappingStep, () => buildStepAfterMapping(mappingStep)),
    confirmAnswers: (questionsStep) => advanceStep(questionsStep, () => buildPreviewStep(questionsStep)),
    importEntries: ({ source, preview }, entries, restoresSettings) =>
      action.run(async () => {
        setProgress(0);
        const receipt = await importer.importEntries(source, entries, { restoresSettings, onProgress: setProgress });
        const skippedRowCount = preview.entries.length + preview.problems.length - entries.length;
        const remainingSources = offeredSources.filter((offeredSource) => offeredSource !== source);
        return [{ type: 'result', receipt, entries, skippedRowCount, remainingSources }];
      }),
    showRemainingSources: ({ remainingSources }) => showSteps(buildChoiceSteps(remainingSources)),
    undoImport: ({ receipt, remainingSources }, onUndone) =>
      action.run(async () => {
        await importer.undoImport(receipt);
        onUndone();
        return buildChoiceSteps(remainingSources);
      }),
    goBack: () => showSteps(steps.slice(0, -1)),
  };
}
