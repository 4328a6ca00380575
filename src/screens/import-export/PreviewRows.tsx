import type { ReactElement } from 'react';

import { CompactRow, IconTile, ListRow } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import type { ImportEntry, RowProblem } from '@/domain/import/types';
import type { IsoDate, ItemFields } from '@/domain/item';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import { getPrice } from '@/domain/prices';
import { getBillingMonths } from '@/domain/recurrence';
import { getContinuationDate } from '@/domain/schedule';
import { useToday } from '@/hooks/useToday';
import { describeCycle } from '@/i18n/describeCycle';
import { describeBillingMonths } from '@/i18n/describeMonths';
import type { Localizer } from '@/i18n/localizer';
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

function describeDate(fields: ItemFields, today: IsoDate, { t, formatDate }: Localizer): string {
  if (fields.cancelled) return t('common.statuses.cancelled');
  if (fields.nextDate === null) return t('transfer.import.preview.neverExpires');
  const date = formatDate(getContinuationDate(fields, today) ?? fields.nextDate);
  return fields.dateEstimated ? t('transfer.import.preview.estimatedDate', { date }) : date;
}

export function EntryRow({ entry, isSelected, onToggle }: EntryRowProps): ReactElement {
  const { fields, attachments, unreadValues, update } = entry;
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const today = useToday();
  const [amount, previousAmount] = [getPrice(fields, today), update?.previousPrice].map(
    (price) => price && formatMoney(price.amountMinor, price.currency),
  );
  const details = [
    fields.holderName,
    fields.vehiclePlate,
    previousAmount
      ? t('transfer.import.preview.previousPrice', { amount: previousAmount })
      : describeDate(fields, today, localizer),
    attachments.length > 0 && t('transfer.pdfCount', { count: attachments.length }),
  ];
  const notes = [
    describeBillingMonths(localizer, getBillingMonths(fields)),
    entry.mayBeIncome && t('transfer.import.preview.mayBeIncome'),
    ...unreadValues.map((value) => t('transfer.import.preview.keptInNotes', { value: shortenText(value) })),
  ];

  return (
    <CompactRow
      leading={<ItemMark item={fields} />}
      title={fields.name}
      subtitle={details.filter(Boolean).join(' · ')}
      note={notes.filter(Boolean).join('\n')}
      value={amount ?? undefined}
      caption={fields.cycle ? describeCycle(t, fields.cycle, fields.cycleInterval) : undefined}
      checked={isSelected}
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
