import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Column,
  ListCard,
  ListCardSegment,
  ListRow,
  Screen,
  SectionHeader,
  SwitchRow,
} from '@/components/design-system';
import { ImportErrorBanner } from '@/components/import/ImportErrorBanner';
import { LabelledProgress } from '@/components/LabelledProgress';
import type { ImportEntry, ImportPreview as Preview, RowProblem } from '@/domain/import/types';
import type { PreviewStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { EntryRow, ProblemRow } from './PreviewRows';
import { SourceRow } from './SourceRow';

type SectionName = 'problems' | 'duplicates' | 'updates' | 'ready';

type ListElement =
  | { type: 'header'; section: SectionName; rows: (ImportEntry | RowProblem)[] }
  | { type: 'row'; row: ImportEntry | RowProblem; isFirst: boolean; isLast: boolean };

/** What needs the user's attention comes first. */
function buildListElements({ entries, problems, duplicateRowNumbers }: Preview): ListElement[] {
  const sections: [SectionName, (ImportEntry | RowProblem)[]][] = [
    ['problems', problems],
    ['duplicates', entries.filter(({ rowNumber }) => duplicateRowNumbers.has(rowNumber))],
    ['updates', entries.filter(({ update }) => update)],
    ['ready', entries.filter(({ rowNumber, update }) => !update && !duplicateRowNumbers.has(rowNumber))],
  ];
  return sections
    .filter(([, rows]) => rows.length > 0)
    .flatMap(([section, rows]): ListElement[] => [
      { type: 'header', section, rows },
      ...rows.map((row, index) => ({
        type: 'row' as const,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}

export function ImportPreview({ flow, step }: { flow: ImportFlow; step: PreviewStep }): ReactElement {
  const { t, formatNumber, formatPercent } = useLocalizer();
  const { source, preview, mappingStep } = step;
  const [skippedRowNumbers, setSkippedRowNumbers] = useState(preview.duplicateRowNumbers);
  const [restoresSettings, setRestoresSettings] = useState(step.restoresSettings);
  const elements = useMemo(() => buildListElements(preview), [preview]);
  const selectedEntries = preview.entries.filter(({ rowNumber }) => !skippedRowNumbers.has(rowNumber));

  function setSelected(rows: { rowNumber: number }[], isSelected: boolean): void {
    if (flow.isBusy) return;
    const rowNumbers = new Set(skippedRowNumbers);
    for (const { rowNumber } of rows) {
      if (isSelected) rowNumbers.delete(rowNumber);
      else rowNumbers.add(rowNumber);
    }
    setSkippedRowNumbers(rowNumbers);
  }

  function renderElement(element: ListElement): ReactElement {
    if (element.type === 'header') {
      const { section, rows } = element;
      const hasSkippedRow = rows.some(({ rowNumber }) => skippedRowNumbers.has(rowNumber));
      const action = {
        label: t(hasSkippedRow ? 'transfer.import.preview.selectAll' : 'transfer.import.preview.selectNone'),
        onPress: () => setSelected(rows, hasSkippedRow),
      };
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={`${t(`transfer.import.preview.${section}`)} · ${formatNumber(rows.length)}`}
            action={section === 'problems' ? undefined : action}
          />
        </View>
      );
    }
    const { row, isFirst, isLast } = element;
    const isSkipped = skippedRowNumbers.has(row.rowNumber);
    return (
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        {'cause' in row ? (
          <ProblemRow problem={row} />
        ) : (
          <EntryRow entry={row} isSelected={!isSkipped} onToggle={() => setSelected([row], isSkipped)} />
        )}
      </ListCardSegment>
    );
  }

  function renderFooter(): ReactElement {
    if (flow.progress !== null) {
      const label = t('transfer.import.preview.progress', { percentage: formatPercent(flow.progress) });
      return <LabelledProgress label={label} progress={flow.progress} />;
    }
    const count = selectedEntries.length;
    return (
      <Column gap="sm">
        <ImportErrorBanner error={flow.error} />
        <Button
          label={count > 0 ? t('transfer.import.preview.action', { count }) : t('transfer.import.preview.nothing')}
          disabled={count === 0}
          loading={flow.isBusy}
          onPress={() => flow.importEntries(step, selectedEntries, restoresSettings ?? false)}
        />
      </Column>
    );
  }

  return (
    <Screen title={t('transfer.import.preview.title')} scroll={false} footer={renderFooter()}>
      <FlashList
        data={elements}
        extraData={skippedRowNumbers}
        keyExtractor={(element) => (element.type === 'header' ? element.section : String(element.row.rowNumber))}
        getItemType={(element) => element.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ListCard>
            <SourceRow source={source} />
            {restoresSettings !== null && (
              <SwitchRow
                icon="cog-outline"
                title={t('transfer.import.preview.restoreSettings')}
                subtitle={t('transfer.import.preview.settingsHint')}
                value={restoresSettings}
                onValueChange={setRestoresSettings}
              />
            )}
            {mappingStep && (
              <ListRow
                icon="table-edit"
                title={t('transfer.import.preview.editColumns')}
                disabled={flow.isBusy}
                onPress={() => flow.editMapping(mappingStep)}
              />
            )}
            {source.type === 'table' && source.table.format === 'spreadsheet' && (
              <ListRow
                icon="bank-outline"
                title={t('transfer.import.preview.readAsStatement')}
                disabled={flow.isBusy}
                onPress={() => flow.openAsStatements([source])}
              />
            )}
          </ListCard>
        }
        renderItem={({ item }) => renderElement(item)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
