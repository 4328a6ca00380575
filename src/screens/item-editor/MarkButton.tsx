import type { ReactElement } from 'react';

import { Touchable, useSheets } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { MarkSheet } from '@/components/items/MarkSheet';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes, spacing } from '@/theme';

import type { ItemFormProps } from './types';

export function MarkButton({ values, onChange }: Pick<ItemFormProps, 'values' | 'onChange'>): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheets();

  async function chooseMark(): Promise<void> {
    const mark = await openSheet<string | null>((close) => <MarkSheet item={values} close={close} />);
    if (mark !== undefined) onChange({ mark });
  }

  return (
    <Touchable
      label={t('household.mark.change')}
      onPress={chooseMark}
      style={{ minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, justifyContent: 'center' }}
    >
      <ItemMark item={values} size={34} />
    </Touchable>
  );
}
