import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { isRenewedWithNewDate } from '@/domain/recurrence';

import type { SheetProps } from '../design-system';
import { NewDateSheet } from './NewDateSheet';
import { PaymentSheet } from './PaymentSheet';

/** "Mark renewed" and "Mark paid": an item with charges records one, and any other item takes a new date. */
export function RenewSheet(props: SheetProps & { item: Item }): ReactElement {
  return isRenewedWithNewDate(props.item) ? <NewDateSheet {...props} /> : <PaymentSheet {...props} />;
}
