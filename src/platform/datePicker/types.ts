import type { ComponentType } from 'react';

import type { IsoDate } from '@/domain/item';

export interface InlineDatePickerProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  locale: string;
  accentColor: string;
}

/** iOS draws its calendar inside our sheet; Android opens a dialog of its own. */
export type DatePicker =
  | { presentation: 'inline'; Calendar: ComponentType<InlineDatePickerProps> }
  | { presentation: 'dialog'; pickDate: (initialDate: IsoDate) => Promise<IsoDate | null> };
