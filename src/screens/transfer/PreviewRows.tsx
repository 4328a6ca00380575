import type { ReactElement } from 'react';

import { ChoiceRow, IconTile, ListRow } from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import type { ImportEntry, RowProblem } from '@/domain/import/types';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import { getPrice } from '@/domain/prices';
import { useToday } from '@/hooks/useToday';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';

/** A faulty cell can be as long as the file. */
const MAX_QUOTED_LENGTH = 40;

function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

interface EntryRowProps {
  entry: ImportEntry;
  isSelected: boolean;
  onToggle: () => void;
}

export function EntryRow({
  entry: { fields, attachments, unreadValues },
  isSelected,
  onToggle,
}: EntryRowProps): ReactElement {
  const { t, formatMoney, formatDate } = useLocalizer();
  const price = getPrice(fields, useToday());
  const cost = [
    price && formatMoney(price.amountMinor, price.currency),
    fields.cycle && describeCycle(t, fields.cycle, fields.cycleInterval),
  ];
  const details = [
    fields.nextDate && formatDate(fields.nextDate),
    fields.cancelled && t('common.statuses.cancelled'),
    attachments.length > 0 && t('transfer.pdfCount', { count: attachments.length }),
  ];
  const warnings = unreadValues.map((value) => [
    t('transfer.import.preview.keptInNotes', { value: shortenText(value) }),
  ]);
  const lines = [cost, details, ...warnings].map((parts) => parts.filter(Boolean).join(' · '));

  return (
    <ChoiceRow
      role="checkbox"
      leading={<CategoryTile category={fields.category} />}
      title={fields.name}
      subtitle={lines.filter(Boolean).join('\n')}
      selected={isSelected}
      onPress={onToggle}
    />
  );
}

export function ProblemRow({ problem: { rowNumber, name, cause, value } }: { problem: RowProblem }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <ListRow
      leading={<IconTile icon="alert-outline" tint="red" />}
      title={[t('transfer.import.preview.row', { rowNumber }), shortenText(name.trim())].filter(Boolean).join(' · ')}
      subtitle={t(`transfer.import.problems.${cause}`, {
        value: shortenText(value),
        maxLength: formatNumber(cause === 'notesTooLong' ? MAX_NOTES_LENGTH : MAX_NAME_LENGTH),
      })}
    />
  );
}
