import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { createStore, type StoreApi, useStore } from 'zustand';

export interface OpenSheet {
  key: string;
  /** The id of the component that opened the sheet. */
  ownerId: string;
  element: ReactElement;
  /** Closes the sheet without a result. */
  dismiss: () => void;
}

const SheetStackContext = createContext<StoreApi<OpenSheet[]> | null>(null);
const CurrentSheetContext = createContext<OpenSheet | null>(null);

/** Returns the store of open sheets, the topmost last. */
export function useSheetStack(): StoreApi<OpenSheet[]> {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack requires a SheetProvider');
  return stack;
}

export function useCurrentSheet(): OpenSheet {
  const sheet = useContext(CurrentSheetContext);
  if (!sheet) throw new Error('A Sheet must be opened with openSheet');
  return sheet;
}

export function useHasOpenSheet(): boolean {
  return useStore(useSheetStack(), (sheets) => sheets.length > 0);
}

/**
 * Draws the open sheets above its children, in the app's own window. React Native's `Modal` is a separate window: the
 * lock screen cannot cover it, Android dismisses it without an event, and iOS refuses a second one.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState(() => createStore<OpenSheet[]>(() => []));
  const sheets = useStore(stack);
  useEffect(() => () => stack.getState().forEach((sheet) => sheet.dismiss()), [stack]);

  return (
    <SheetStackContext value={stack}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <Animated.View
          key={sheet.key}
          aria-hidden={index < sheets.length - 1}
          exiting={FadeOut.duration(150)}
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          <CurrentSheetContext value={sheet}>{sheet.element}</CurrentSheetContext>
        </Animated.View>
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Above the snackbar, which would otherwise cover a sheet's buttons.
  layer: { zIndex: 1 },
});
