import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createLocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/useLocalizer';

import { useAction } from './useAction';

const LOCALIZER = createLocalizer({ language: 'en', locale: 'en', firstWeekday: 1 });
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

function Providers({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <LocalizerContext value={LOCALIZER}>{children}</LocalizerContext>
    </QueryClientProvider>
  );
}

async function renderFailingAction() {
  const perform = jest.fn(() => Promise.reject(new Error('request failed')));
  const { result } = await renderHook(() => useAction(perform), { wrapper: Providers });

  async function tapAndWaitForFailure(tapCount: number): Promise<void> {
    await act(async () => {
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) result.current.run();
    });
    await waitFor(() => expect(result.current.errorMessage).toBeDefined());
  }

  return { perform, tapAndWaitForFailure };
}

test('runs once for two taps before the next render', async () => {
  const { perform, tapAndWaitForFailure } = await renderFailingAction();

  await tapAndWaitForFailure(2);

  expect(perform).toHaveBeenCalledTimes(1);
});

test('runs again after a failure', async () => {
  const { perform, tapAndWaitForFailure } = await renderFailingAction();
  await tapAndWaitForFailure(1);

  await tapAndWaitForFailure(1);

  expect(perform).toHaveBeenCalledTimes(2);
});
