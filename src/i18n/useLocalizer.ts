import { createContext, useContext } from 'react';

import type { Localizer } from './localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = useContext(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer requires a LocalizerContext provider');
  return localizer;
}
