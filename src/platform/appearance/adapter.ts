import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from './types';

export function createAppearanceAdapter(): Appearance {
  return { setColorScheme: (scheme) => NativeAppearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme) };
}
