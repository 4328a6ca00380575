import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

/** The width inside the padding of a screen or a sheet. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * spacing.xl;
}
