import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface Overflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Tells whether the content of the scroll view that receives `scrollViewProps` is taller than its frame. */
export function useOverflow(): Overflow {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    // The two heights are rounded separately.
    isOverflowing: contentHeight > frameHeight + 1,
    scrollViewProps: {
      onLayout: (event) => setFrameHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
