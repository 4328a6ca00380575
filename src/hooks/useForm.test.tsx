import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { createLocalizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/useLocalizer';

import { useForm } from './useForm';

const LOCALIZER = createLocalizer({ language: 'en', locale: 'en', firstWeekday: 1 });
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const schema = z.object({ name: z.string().trim().min(1, 'Required').regex(/^A/, 'Must start with A') });

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <LocalizerContext value={LOCALIZER}>{children}</LocalizerContext>
    </QueryClientProvider>
  );
}

async function submitName(name, onSubmit = jest.fn()) {
  const { result } = await renderHook(() => useForm({ schema, defaultValues: { name }, onSubmit }), {
    wrapper: Providers,
  });
  await act(async () => result.current.submit());
  return result;
}

test("submits the schema's output", async () => {
  const onSubmit = jest.fn();

  await submitName(' Anna ', onSubmit);

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Anna' }));
});

test("shows a field's first issue", async () => {
  const form = await submitName('');

  await waitFor(() => expect(form.current.errors).toEqual({ name: 'Required' }));
});

test('clears an error once the value is valid', async () => {
  const form = await submitName('');
  await waitFor(() => expect(form.current.errors.name).toBeDefined());

  await act(async () => form.current.onChange({ name: 'Anna' }));

  expect(form.current.errors).toEqual({});
});

test('keeps the input after a failed submission', async () => {
  const form = await submitName('Anna', () => Promise.reject(new Error('request failed')));

  await waitFor(() => expect(form.current.errorMessage).toBeDefined());
  expect(form.current.values).toEqual({ name: 'Anna' });
});
