import { useUserServices } from '@/context/ServicesContext';
import { listMissingFields, matchColumns } from '@/domain/import/columnMapping';
import { buildArchivePreview, buildTablePreview } from '@/domain/import/preview';
import { analyzeTable } from '@/domain/import/questions';
import { convertRows } from '@/domain/import/rowConversion';
import { useIds } from '@/hooks/useIds';
import { useToday } from '@/hooks/useToday';
import type { ImportSource } from '@/services/import/importService';

import type { ImportStep, MappingStep, PreviewStep, QuestionsStep } from './importSteps';

/** Each function returns the next step that needs the user. */
export interface StepBuilder {
  buildFirstStep(source: ImportSource): Promise<ImportStep>;
  buildStepAfterMapping(step: MappingStep): Promise<ImportStep>;
  buildPreviewStep(step: QuestionsStep): Promise<PreviewStep>;
}

export function useStepBuilder(): StepBuilder {
  const { createId } = useIds();
  const { importer, items } = useUserServices();
  const today = useToday();

  async function buildPreviewStep({ source, mapping, analysis, answers }: QuestionsStep): Promise<PreviewStep> {
    const result = convertRows(source.table, mapping, { ...answers, ...analysis.conventions }, { today, createId });
    const preview = buildTablePreview(result, source.table.format, await items.listItems(), today);
    const mappingStep: MappingStep = { type: 'mapping', source, mapping };
    return { type: 'preview', source, preview, mappingStep, restoresSettings: null };
  }

  async function buildStepAfterMapping({ source, mapping }: MappingStep): Promise<ImportStep> {
    const analysis = analyzeTable(source.table, mapping, today);
    const step: QuestionsStep = { type: 'questions', source, mapping, analysis, answers: {} };
    return analysis.questions.length > 0 ? step : buildPreviewStep(step);
  }

  async function buildFirstStep(source: ImportSource): Promise<ImportStep> {
    if (source.type === 'table') {
      const step: MappingStep = { type: 'mapping', source, mapping: matchColumns(source.table) };
      return listMissingFields(step.mapping).length > 0 ? step : buildStepAfterMapping(step);
    }
    if (source.type !== 'archive') throw new Error(`source.type must be table or archive, got ${source.type}`);
    const existingItems = await items.listItems();
    const preview = buildArchivePreview(source.archive.entries, existingItems, today);
    // Someone who already has items has also chosen settings.
    const restoresSettings = importer.hasSettings(source) ? existingItems.length === 0 : null;
    return { type: 'preview', source, preview, mappingStep: null, restoresSettings };
  }

  return { buildFirstStep, buildStepAfterMapping, buildPreviewStep };
}
