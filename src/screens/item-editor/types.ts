import type { ItemFormChanges, ItemFormValues } from '@/domain/itemForm/values';

/** What each part of the editor receives. */
export interface ItemFormProps {
  values: ItemFormValues;
  /** Translated messages, by field. */
  errors: Partial<Record<keyof ItemFormValues, string>>;
  onChange: (changes: ItemFormChanges) => void;
}
