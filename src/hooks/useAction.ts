import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useErrorMessage } from './useErrorMessage';

export interface Action<Input> {
  /** Does nothing while a previous run is pending. */
  run(input: Input): void;
  isPending: boolean;
  /** The translated failure of the last run. */
  errorMessage: string | undefined;
}

/** Tracks an asynchronous action that a button starts. `onError` receives the translated message. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onError?: (error: { message: string }) => void,
): Action<Input> {
  const getErrorMessage = useErrorMessage();
  // `isPending` changes only with the next render, which two taps in one event batch both precede.
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (cause) => onError?.({ message: getErrorMessage(cause) }),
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
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
