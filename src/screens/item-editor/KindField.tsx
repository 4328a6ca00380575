import { type ReactElement, useRef } from 'react';

import { SegmentedControl } from '@/components/design-system';
import { type Category, ITEM_KINDS, type ItemKind } from '@/domain/item';
import { selectKind } from '@/domain/itemForm/selections';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

/** Each kind has its own categories, so returning to a kind restores the category that it had. */
export function KindField({ values, onChange }: ItemFormProps): ReactElement {
  const { t } = useLocalizer();
  const categoriesByKind = useRef<Partial<Record<ItemKind, Category>>>({});

  function changeKind(kind: ItemKind): void {
    categoriesByKind.current[values.kind] = values.category;
    onChange(selectKind(values, kind, categoriesByKind.current[kind]));
  }

  return (
    <SegmentedControl
      label={t('common.fields.kind')}
      options={ITEM_KINDS.map((kind) => ({ value: kind, label: t(`common.kinds.${kind}`) }))}
      value={values.kind}
      onChange={changeKind}
    />
  );
}
