import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/DateField';
import { Banner, Button, ChoiceRow, FieldError, ListCard, Sheet, type SheetProps } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import type { Item } from '@/domain/item';
import { buildCancellationPatch, buildScheduledCancellationPatch } from '@/domain/itemChanges';
import { suggestLastPaymentDate } from '@/domain/lastPayment';
import { getPrice } from '@/domain/prices';
import { isRecurring } from '@/domain/recurrence';
import { getYearlyCost } from '@/domain/totals';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CancelSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const { t, formatDate, formatMoney } = useLocalizer();
  const today = useToday();
  const { commitChanges } = useItemCommands();
  const [hasLastPayment, setHasLastPayment] = useState(false);
  const [lastPaymentDate, setLastPaymentDate] = useState(() => suggestLastPaymentDate(item, today));
  const price = getPrice(item, today);
  const yearlyMinor = getYearlyCost(item, today);
  const isDatePast = hasLastPayment && lastPaymentDate < today;

  const saving = useAction(async () => {
    const changes = hasLastPayment
      ? buildScheduledCancellationPatch(lastPaymentDate)
      : buildCancellationPatch(item, { today, userId: null }, false);
    const message = hasLastPayment
      ? t('items.cancel.scheduled', { date: formatDate(lastPaymentDate) })
      : t('items.cancel.done');
    await commitChanges(item, changes, message);
    close();
  });

  return (
    <Sheet title={t('items.cancel.title')} subtitle={item.name} message={t('items.cancel.message')}>
      {isRecurring(item) && (
        <ListCard>
          <ChoiceRow
            title={t('items.cancel.now')}
            subtitle={t('items.cancel.nowHint')}
            selected={!hasLastPayment}
            onPress={() => setHasLastPayment(false)}
          />
          <ChoiceRow
            title={t('items.cancel.later')}
            subtitle={t('items.cancel.laterHint')}
            selected={hasLastPayment}
            onPress={() => setHasLastPayment(true)}
          />
          {hasLastPayment && (
            <DateField
              label={t('common.fields.lastPaymentDate')}
              value={lastPaymentDate}
              onChange={setLastPaymentDate}
              error={isDatePast ? t('items.errors.lastPaymentPassed') : undefined}
            />
          )}
        </ListCard>
      )}
      {price && !!yearlyMinor && (
        <Banner
          icon="piggy-bank-outline"
          tint="green"
          message={t('items.cancel.saving', { amount: formatMoney(yearlyMinor, price.currency) })}
        />
      )}
      <FieldError message={saving.errorMessage} />
      <Button label={t('items.cancel.title')} disabled={isDatePast} loading={saving.isPending} onPress={saving.run} />
    </Sheet>
  );
}
