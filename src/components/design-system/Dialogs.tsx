import type { ReactElement, ReactNode } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Button } from './Button';
import { ListCard } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { ListRow, type RowContentProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface DialogOptions {
  title: string;
  /** The name of the item that the dialog acts on. */
  subtitle?: string;
  message?: string;
}

export interface ConfirmOptions extends DialogOptions {
  /** Extra content below the message. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ChooseOptions<Value> extends DialogOptions {
  options: readonly (RowContentProps & { value: Value })[];
  /** With it the options are radio rows; without it they are a menu of actions. */
  selectedValue?: Value;
}

export function ConfirmSheet(props: ConfirmOptions & SheetProps<boolean>): ReactElement {
  const { content, confirmLabel, cancelLabel, destructive, close, ...header } = props;
  const { t } = useLocalizer();
  return (
    <Sheet
      {...header}
      footer={
        <>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => close(true)} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={() => close(false)} />
        </>
      }
    >
      {content}
    </Sheet>
  );
}

export function ChooseSheet<Value>(props: ChooseOptions<Value> & SheetProps<Value>): ReactElement {
  const { options, selectedValue, close, ...header } = props;
  return (
    <Sheet {...header}>
      <ListCard>
        {options.map(({ value, ...content }, index) =>
          selectedValue === undefined ? (
            <ListRow key={index} {...content} trailing={null} onPress={() => close(value)} />
          ) : (
            <ChoiceRow key={index} {...content} selected={value === selectedValue} onPress={() => close(value)} />
          ),
        )}
      </ListCard>
    </Sheet>
  );
}
