import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useId, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { type ChooseOptions, ChooseSheet, type ConfirmOptions, ConfirmSheet } from './Dialogs';
import type { SheetProps } from './Sheet';
import { type OpenSheet, useSheetStack } from './SheetStack';

interface Sheets {
  /**
   * Opens the element that `render` returns, and resolves to the value passed to `close`, or to undefined when the
   * sheet is dismissed. `render` runs once, so a sheet that shows changing data reads it with its own hooks.
   */
  openSheet: <Result = void>(
    render: (close: SheetProps<Result>['close']) => ReactElement,
  ) => Promise<Result | undefined>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  choose: <const Value>(options: ChooseOptions<Value>) => Promise<Value | undefined>;
  dismissAllSheets: () => void;
}

let openedSheetCount = 0;

/** The sheets that a component opens are dismissed when it unmounts or its screen loses the focus. */
export function useSheets(): Sheets {
  const stack = useSheetStack();
  const navigation = useContext(NavigationContext);
  const ownerId = useId();

  useEffect(() => {
    const dismissOwnSheets = (): void => dismissSheets(stack.getState().filter((sheet) => sheet.ownerId === ownerId));
    const removeListener = navigation?.addListener('blur', dismissOwnSheets);
    return () => {
      removeListener?.();
      dismissOwnSheets();
    };
  }, [stack, navigation, ownerId]);

  return useMemo((): Sheets => {
    const openSheet: Sheets['openSheet'] = (render) =>
      new Promise((resolve) => {
        const key = String((openedSheetCount += 1));
        const close: Parameters<typeof render>[0] = (result) => {
          stack.setState((sheets) => sheets.filter((sheet) => sheet.key !== key), true);
          resolve(result);
        };
        const sheet = { key, ownerId, element: render(close), dismiss: () => close() };
        // The covered input would keep the focus and the keyboard.
        Keyboard.dismiss();
        stack.setState((sheets) => [...sheets, sheet], true);
      });
    return {
      openSheet,
      confirm: async (options) =>
        (await openSheet<boolean>((close) => <ConfirmSheet {...options} close={close} />)) ?? false,
      choose: <Value,>(options: ChooseOptions<Value>) =>
        openSheet<Value>((close) => <ChooseSheet {...options} close={close} />),
      dismissAllSheets: () => dismissSheets(stack.getState()),
    };
  }, [stack, ownerId]);
}

function dismissSheets(sheets: OpenSheet[]): void {
  for (const sheet of sheets) sheet.dismiss();
}
