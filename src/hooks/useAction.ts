import { useMutation } from '@tanstack/react-query';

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
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (cause) => onError?.({ message: getErrorMessage(cause) }),
  });

  return {
    run(input) {
      if (!isPending) mutate(input);
    },
    isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
