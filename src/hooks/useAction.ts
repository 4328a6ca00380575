import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useErrorMessage } from './useErrorMessage';

export interface Action<Input> {
  /** Does nothing while a previous run is pending. */
  run(input: Input): void;
  isPending: boolean;
  /** The argument of the last run. */
  input: Input | undefined;
  error: Error | null;
  /** The translated failure of the last run. */
  errorMessage: string | undefined;
  /** Clears the failure of the last run. */
  reset(): void;
}

/** Tracks an asynchronous action that a button starts. `onError` receives the translated message. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onError?: (failure: { message: string; error: Error }) => void,
): Action<Input> {
  const getErrorMessage = useErrorMessage();
  // `isPending` changes only with the next render, which two taps in one event batch both precede.
  const isRunning = useRef(false);
  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (cause) => onError?.({ message: getErrorMessage(cause), error: cause }),
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    run(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
    isPending,
    input: variables,
    error,
    reset,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
