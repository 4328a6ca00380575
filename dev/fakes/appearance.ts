import type { Appearance } from '@/platform/appearance/types';

type ColorScheme = Parameters<Appearance['setColorScheme']>[0];

export interface FakeAppearance extends Appearance {
  getColorScheme(): ColorScheme;
}

export function createFakeAppearance(): FakeAppearance {
  let colorScheme: ColorScheme = 'system';
  return {
    getColorScheme: () => colorScheme,
    setColorScheme(scheme) {
      colorScheme = scheme;
    },
  };
}
