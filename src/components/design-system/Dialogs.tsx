import { createContext, type ReactElement, type ReactNode, useContext, useMemo, useState } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Button } from './Button';
import { ListCard } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { ListRow, type RowContentProps } from './ListRow';
import { waitForSheetsToClose } from './presentedSheets';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Extra content below the message. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ChooseOptions<Value> {
  title: string;
  message?: string;
  options: readonly (RowContentProps & { value: Value })[];
  /** With it the options are radio rows; without it they are a menu of actions. */
  selectedValue?: Value;
}

/** A dialog opens once no other sheet is on screen, and its promise settles once its own sheet is gone. */
interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to undefined when the user closes the sheet. */
  choose: <const Value>(options: ChooseOptions<Value>) => Promise<Value | undefined>;
}

interface DialogRequest {
  title: string;
  message?: string;
  renderBody: (close: (result: unknown) => void) => { content?: ReactNode; footer?: ReactNode };
  resolve: (result: unknown) => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider');
  return dialogs;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<DialogRequest[]>([]);
  const [answer, setAnswer] = useState<{ result: unknown } | null>(null);

  const dialogs = useMemo((): Dialogs => {
    const pendingTitles = new Set<string>();
    const openDialog = async (request: Omit<DialogRequest, 'resolve'>): Promise<unknown> => {
      // The second tap of a double tap can arrive before the sheet covers its button.
      if (pendingTitles.has(request.title)) return undefined;
      pendingTitles.add(request.title);
      await waitForSheetsToClose();
      const result = await new Promise((resolve) => setQueue((requests) => [...requests, { ...request, resolve }]));
      pendingTitles.delete(request.title);
      return result;
    };
    return {
      confirm: async (options) =>
        (await openDialog({
          ...options,
          renderBody: (close) => ({
            content: options.content,
            footer: <ConfirmButtons {...options} onAnswer={close} />,
          }),
        })) === true,
      choose: <Value,>(options: ChooseOptions<Value>) =>
        openDialog({
          ...options,
          renderBody: (close) => ({ content: <OptionList {...options} onSelect={close} /> }),
        }) as Promise<Value | undefined>,
    };
  }, []);

  const [request] = queue;
  const body = request?.renderBody((result) => setAnswer({ result }));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {request && (
        <Sheet
          visible={!answer}
          title={request.title}
          message={request.message}
          footer={body?.footer}
          onClose={() => setAnswer({ result: undefined })}
          onClosed={() => {
            setQueue((requests) => requests.filter((entry) => entry !== request));
            setAnswer(null);
            request.resolve(answer?.result);
          }}
        >
          {body?.content}
        </Sheet>
      )}
    </DialogsContext>
  );
}

function ConfirmButtons(props: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { confirmLabel, cancelLabel, destructive, onAnswer } = props;
  const { t } = useLocalizer();
  return (
    <>
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={() => onAnswer(false)} />
    </>
  );
}

function OptionList<Value>(props: ChooseOptions<Value> & { onSelect: (value: Value) => void }): ReactElement {
  const { options, selectedValue, onSelect } = props;
  return (
    <ListCard>
      {options.map(({ value, ...content }, index) =>
        selectedValue === undefined ? (
          <ListRow key={index} {...content} trailing={null} onPress={() => onSelect(value)} />
        ) : (
          <ChoiceRow key={index} {...content} selected={value === selectedValue} onPress={() => onSelect(value)} />
        ),
      )}
    </ListCard>
  );
}
