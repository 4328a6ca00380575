import { useEffect, useRef, useState } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { EncodingPreview, TextEncoding } from '@/domain/import/files/textEncodings';
import type { StatementAnalysis } from '@/domain/statements/analysis';
import type { AccountAnalysis } from '@/domain/statements/readers/conventions';
import type { StatementConventions } from '@/domain/statements/readers/types';
import type { Finding } from '@/domain/statements/reconciliation/types';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { PickedFile } from '@/platform/filePicker/types';
import type { ProgressOptions } from '@/services/import/progress';

export type EncodingStep = { type: 'encoding'; previews: EncodingPreview[] };
export type QuestionsStep = { type: 'questions'; accounts: AccountAnalysis[] };
export type ResultStep = {
  type: 'result';
  analysis: StatementAnalysis;
  findings: Finding[];
  separateItemIds: ReadonlySet<string>;
};
export type StatementStep = { type: 'start' } | EncodingStep | QuestionsStep | ResultStep;

export interface StatementFlow {
  step: StatementStep;
  isBusy: boolean;
  /** From 0 to 1 while files are read and analysed, else null. */
  progress: number | null;
  /** The failure of the last action. */
  error: Error | null;
  pickFiles(): void;
  /** Takes over `files` and deletes them once they are read. */
  openFiles(files: PickedFile[], encoding: TextEncoding | undefined): void;
  confirmEncoding(encoding: TextEncoding): void;
  confirmAnswers(step: QuestionsStep, answers: StatementConventions[]): void;
  /** Proposes the payment that was matched to the item as a new one. */
  separateItem(step: ResultStep, itemId: string): void;
  cancelReading(): void;
}

const START_STEP: StatementStep = { type: 'start' };
/** Where each phase ends on the progress bar. */
const PROGRESS_MARKS = { reading: 0.4, analysis: 0.9 };

/** The transactions exist only in this hook's state, so leaving the screen discards them. */
export function useStatementFlow(): StatementFlow {
  const { importer, statements } = useUserServices();
  const today = useToday();
  const [step, setStep] = useState<StatementStep>(START_STEP);
  const [progress, setProgress] = useState<number | null>(null);
  const ownedFiles = useRef<PickedFile[]>([]);
  const abortController = useRef(new AbortController());

  const action = useAction(async (getNextStep: () => Promise<StatementStep>) => {
    const controller = new AbortController();
    abortController.current = controller;
    let nextStep = START_STEP;
    try {
      nextStep = await getNextStep();
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      if (nextStep.type !== 'encoding') await importer.releaseFiles(ownedFiles.current.splice(0));
      setStep(controller.signal.aborted ? START_STEP : nextStep);
      setProgress(null);
    }
  });

  useEffect(
    () => () => {
      abortController.current.abort();
      void importer.releaseFiles(ownedFiles.current.splice(0));
    },
    [importer],
  );

  function startPhase(from: number, to: number): ProgressOptions {
    setProgress(from);
    const onProgress = (fraction: number): void =>
      setProgress((shown) => Math.max(shown ?? 0, from + fraction * (to - from)));
    return { signal: abortController.current.signal, onProgress };
  }

  async function buildResultStep(
    analysis: StatementAnalysis,
    separateItemIds: ReadonlySet<string>,
    options?: ProgressOptions,
  ): Promise<ResultStep> {
    const findings = await statements.listFindings(analysis, { today, separateItemIds }, options);
    return { type: 'result', analysis, findings, separateItemIds };
  }

  async function analyzeAccounts(accounts: AccountAnalysis[], answers: StatementConventions[]): Promise<ResultStep> {
    const options = startPhase(PROGRESS_MARKS.reading, PROGRESS_MARKS.analysis);
    const analysis = await statements.analyzeAccounts(accounts, answers, options);
    return buildResultStep(analysis, new Set(), startPhase(PROGRESS_MARKS.analysis, 1));
  }

  async function readOwnedFiles(encoding: TextEncoding | undefined): Promise<StatementStep> {
    const result = await statements.readFiles(ownedFiles.current, encoding, startPhase(0, PROGRESS_MARKS.reading));
    if (result.type === 'unknownEncoding') return { type: 'encoding', previews: result.previews };
    const { accounts } = result;
    const hasQuestions = accounts.some(({ questions }) => questions.length > 0);
    return hasQuestions ? { type: 'questions', accounts } : analyzeAccounts(accounts, []);
  }

  async function readFiles(files: PickedFile[], encoding?: TextEncoding): Promise<StatementStep> {
    ownedFiles.current = [...files];
    return files.length > 0 ? readOwnedFiles(encoding) : step;
  }

  return {
    step,
    isBusy: action.isPending,
    progress,
    error: action.error,
    pickFiles: () => action.run(async () => readFiles(await importer.pickFiles())),
    openFiles: (files, encoding) => action.run(() => readFiles(files, encoding)),
    confirmEncoding: (encoding) => action.run(() => readOwnedFiles(encoding)),
    confirmAnswers: ({ accounts }, answers) => action.run(() => analyzeAccounts(accounts, answers)),
    separateItem: ({ analysis, separateItemIds }, itemId) =>
      action.run(() => buildResultStep(analysis, new Set([...separateItemIds, itemId]))),
    cancelReading: () => abortController.current.abort(),
  };
}
