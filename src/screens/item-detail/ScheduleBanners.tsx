import type { ReactElement } from 'react';

import { Banner } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import { MAX_DATE } from '@/domain/dates';
import type { Item } from '@/domain/item';
import { findPauseFrom } from '@/domain/pauses';
import { isCancelled } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Announces a cancellation or a pause that has not taken effect yet. */
export function ScheduleBanners({ item }: { item: Item }): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { applyChanges } = useItemCommands();
  const { cancellationDate } = item;
  const pause = findPauseFrom(item, today);
  if (isCancelled(item, today)) return null;

  const keepItem = (): void => applyChanges(item, { cancellationDate: null }, t('items.cancel.reactivated'));
  return (
    <>
      {cancellationDate && (
        <Banner
          icon="calendar-remove-outline"
          tint="blue"
          message={t('items.cancel.pending', { date: formatDate(cancellationDate, 'long') })}
          actions={cancellationDate >= today ? [{ label: t('items.cancel.keep'), onPress: keepItem }] : []}
        />
      )}
      {pause && pause.from > today && (
        <Banner
          icon="pause"
          tint="blue"
          message={t(pause.to === MAX_DATE ? 'payments.pause.plannedOpen' : 'payments.pause.planned', {
            from: formatDate(pause.from),
            to: formatDate(pause.to),
          })}
        />
      )}
    </>
  );
}
