import { type ReactElement, useState } from 'react';

import type { IsoDate, Item } from '@/domain/item';
import { buildPaymentPatch, buildRenewalPatch } from '@/domain/chargePatches';
import type { ItemPatch } from '@/domain/itemPatch';
import { formatAmountText } from '@/domain/money';
import { getPrice } from '@/domain/prices';
import { parseAmount } from '@/domain/money';
import { isAutoRenewing, isRecurring } from '@/domain/recurrence';
import { getNextDueDate, getRenewedDate } from '@/domain/schedule';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { DateField } from '../DateField';
import { Button, FieldError, ListCard, Sheet, type SheetProps, Text, TextField } from '../design-system';
import { describeAmountError } from './describeAmountError';
import { describeRenewal } from './describeItem';
import { useItemCommands } from './useItemCommands';

export function RenewSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, locale } = localizer;
  const today = useToday();
  const { commitChanges } = useItemCommands();
  const price = getPrice(item, today);
  const dueDate = getNextDueDate(item, today);
  const [nextDate, setNextDate] = useState<IsoDate | null>(getRenewedDate(item, today));
  const [amountText, setAmountText] = useState(
    price ? formatAmountText(price.amountMinor, price.currency, locale) : '',
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const amountMinor = price ? parseAmount(amountText, price.currency, locale) : undefined;
  const saving = useAction(async (changes: ItemPatch) => {
    await commitChanges(item, changes, describeRenewal(localizer, item, changes, today));
    close();
  });

  function getDateError(): string | undefined {
    if (nextDate === null) return t('items.errors.dateRequired');
    return nextDate <= dueDate ? t('items.renew.dateNotLater', { date: formatDate(dueDate) }) : undefined;
  }

  function getMessage(): string {
    if (isAutoRenewing(item)) return t('items.renew.automatic', { date: formatDate(dueDate) });
    return t(isRecurring(item) ? 'items.renew.manual' : 'items.renew.askDate');
  }

  function submitRenewal(): void {
    setHasSubmitted(true);
    if (nextDate === null || getDateError() || amountMinor === null) return;
    const context = { today, userId: null };
    const values = { amountMinor: amountMinor ?? null };
    saving.run(
      isRecurring(item)
        ? buildPaymentPatch(item, [dueDate], context, values)
        : buildRenewalPatch(item, { nextDate }, context, values),
    );
  }

  return (
    <Sheet title={t('items.detail.markRenewed')} subtitle={item.name} message={getMessage()}>
      <ListCard>
        <DateField
          label={t(item.kind === 'document' ? 'items.renew.newExpiryDate' : 'items.renew.newDueDate')}
          placeholder={t('items.editor.chooseDate')}
          presets={item.kind === 'document' ? 'years' : 'months'}
          value={nextDate}
          onChange={setNextDate}
          error={hasSubmitted ? getDateError() : undefined}
        />
      </ListCard>
      {price && (
        <TextField
          label={t('items.renew.price')}
          inputMode="decimal"
          selectTextOnFocus
          value={amountText}
          onChangeText={setAmountText}
          error={hasSubmitted && amountMinor === null ? describeAmountError(localizer, price.currency) : undefined}
          trailing={
            <Text variant="bodyMedium" color="muted" style={{ paddingRight: spacing.lg }}>
              {price.currency}
            </Text>
          }
        />
      )}
      <FieldError message={saving.errorMessage} />
      <Button icon="check" label={t('items.detail.markRenewed')} loading={saving.isPending} onPress={submitRenewal} />
    </Sheet>
  );
}
