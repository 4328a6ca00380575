import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppearanceProvider } from '@/context/AppearanceProvider';
import { AppServicesContext } from '@/context/ServicesContext';
import { resolveLocale } from '@/i18n/languages';
import { createLocalizer } from '@/i18n/localizer';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Platform } from '@/platform/types';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import { type AppServices, getAppServices } from '@/services/createAppServices';
import { deleteTemporaryFiles } from '@/services/files/temporaryFiles';
import { FONT_ASSETS } from '@/theme';

void SplashScreen.preventAutoHideAsync();

type LaunchState = { status: 'loading' | 'failed' } | { status: 'ready'; services: AppServices };

async function launchServices(platform: Platform): Promise<AppServices> {
  const services = await getAppServices(platform);
  // A leftover file that cannot be deleted must not keep the app from opening; the next launch tries again.
  const cleanup = deleteTemporaryFiles(platform).catch((error) =>
    platform.logger.logError('app.cleanup_failed', error),
  );
  await Promise.all([cleanup, services.session.restore()]);
  return services;
}

export function App({ platform }: { platform: Platform }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const isLoading = launch.status === 'loading';
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isLoading) return;
    launchServices(platform).then(
      (services) => setLaunch({ status: 'ready', services }),
      (error: unknown) => {
        platform.logger.logError('app.launch_failed', error);
        setLaunch({ status: 'failed' });
      },
    );
  }, [platform, isLoading]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {launch.status === 'ready' ? (
            <LaunchedApp services={launch.services} />
          ) : (
            <LaunchFailure platform={platform} onRetry={() => setLaunch({ status: 'loading' })} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp({ services }: { services: AppServices }): ReactElement {
  const theme = useStore(services.settings.store, (settings) => settings.theme);
  const localizer = useStore(services.settings.store, (settings) => settings.localizer);
  useEffect(() => services.platform.appearance.setColorScheme(theme), [services, theme]);
  return (
    <AppServicesContext value={services}>
      <AppearanceProvider themePreference={theme} localizer={localizer}>
        <ErrorBoundary
          onError={(error) => services.platform.logger.logError('app.crashed', error)}
          fallbackRender={({ resetErrorBoundary }) => <FailureScreen cause="crash" onRetry={resetErrorBoundary} />}
        >
          <RootNavigator />
        </ErrorBoundary>
      </AppearanceProvider>
    </AppServicesContext>
  );
}

/** The stored settings could not be read, so this follows the phone's own language and theme. */
function LaunchFailure({ platform, onRetry }: { platform: Platform; onRetry: () => void }): ReactElement {
  const { languageTags, firstWeekday } = platform.locale.getPreferences();
  return (
    <AppearanceProvider
      themePreference="system"
      localizer={createLocalizer({ ...resolveLocale(languageTags, null), firstWeekday })}
    >
      <FailureScreen cause="storage" onRetry={onRetry} />
    </AppearanceProvider>
  );
}
