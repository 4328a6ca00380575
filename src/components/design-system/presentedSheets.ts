import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** The number of sheets on screen, closing ones included. */
const presentedSheetCount = createStore(() => 0);

/** Counts the calling component as a presented sheet while it is mounted. */
export function usePresentedSheet(): void {
  useEffect(() => {
    presentedSheetCount.setState((count) => count + 1);
    return () => presentedSheetCount.setState((count) => count - 1);
  }, []);
}

/** iOS silently drops a sheet that is presented beside another one, so a dialog waits for its turn. */
export function waitForSheetsToClose(): Promise<void> {
  return new Promise((resolve) => {
    if (presentedSheetCount.getState() === 0) return resolve();
    const unsubscribe = presentedSheetCount.subscribe((count) => {
      if (count > 0) return;
      unsubscribe();
      resolve();
    });
  });
}
