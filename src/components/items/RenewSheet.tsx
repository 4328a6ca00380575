import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { isOneTimePayment, isRecurring } from '@/domain/recurrence';

import type { SheetProps } from '../design-system';
import { NewDateSheet } from './NewDateSheet';
import { PaymentSheet } from './PaymentSheet';

/** "Mark renewed" and "Mark paid": an item with charges records one, and any other item takes a new date. */
export function RenewSheet(props: SheetProps & { item: Item }): ReactElement {
  return isRecurring(props.item) || isOneTimePayment(props.item) ? (
    <PaymentSheet {...props} />
  ) : (
    <NewDateSheet {...props} />
  );
}
