import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { AppLockGate } from '@/components/account/AppLockGate';
import { SheetProvider, SnackbarProvider } from '@/components/design-system';
import { useAppServices, UserServicesContext } from '@/context/ServicesContext';
import type { Logger } from '@/platform/logger/types';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import { useTheme } from '@/theme';

import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const NEW_PROFILE_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'GettingStarted' }] };

export function RootNavigator(): ReactElement | null {
  const { session } = useAppServices();
  const status = useStore(session.store, (state) => state.status);
  const userServices = useStore(session.store, (state) => state.userServices);

  if (status === 'loading') return null;
  if (status === 'failed') return <FailureScreen cause="storage" onRetry={session.restore} />;
  return (
    <UserServicesContext value={userServices}>
      <SessionScope key={userServices?.userId}>{userServices ? <SignedInStack /> : <SignedOutStack />}</SessionScope>
    </UserServicesContext>
  );
}

/** Keyed by user, so that no cached query, screen, dialog or snackbar outlives the session that it belongs to. */
function SessionScope({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const { platform, session } = useAppServices();
  const isNewProfile = useStore(session.store, (state) => state.isNewProfile);
  const [queryClient] = useState(() => createQueryClient(platform.logger));
  const navigationTheme: NavigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        theme={navigationTheme}
        initialState={isNewProfile ? NEW_PROFILE_STATE : undefined}
        documentTitle={{ enabled: false }}
      >
        <AppLockGate>
          <SnackbarProvider>
            <SheetProvider>{children}</SheetProvider>
          </SnackbarProvider>
        </AppLockGate>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

/** Queries read the phone's database or report being offline themselves, so none waits for a connection. */
function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError('ui.query_failed', error) }),
    mutationCache: new MutationCache({ onError: (error) => logger.logError('ui.action_failed', error) }),
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}
