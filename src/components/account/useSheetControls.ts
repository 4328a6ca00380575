import { useState } from 'react';

import type { SheetProps } from '@/components/design-system/Sheet';

interface SheetControls {
  sheetProps: Pick<SheetProps, 'visible' | 'onClose' | 'onClosed'>;
  close(): void;
}

/**
 * Opens a sheet as its component mounts, and calls `onClosed` when the parent can unmount it. The component's state
 * then starts afresh on each opening, and survives the app lock, which unmounts only the sheet's children.
 */
export function useSheetControls(onClosed: () => void): SheetControls {
  const [visible, setVisible] = useState(true);
  const close = (): void => setVisible(false);
  return { sheetProps: { visible, onClose: close, onClosed }, close };
}
