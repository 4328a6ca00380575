import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Localizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/useLocalizer';
import type { ThemePreference } from '@/services/settings/storedSettings';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme';

interface AppearanceProviderProps {
  themePreference: ThemePreference;
  localizer: Localizer;
  children: ReactNode;
}

export function AppearanceProvider({ themePreference, localizer, children }: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Both libraries name the colour of the bar's icons.
  const barStyle = theme.isDark ? 'light' : 'dark';

  // The window's own background shows during transitions and behind the keyboard.
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </ThemeContext>
  );
}
