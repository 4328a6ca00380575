import { type ReactNode, useState } from 'react';

import type { CodeConfirmation } from '@/api/generated';
import { useSnackbar } from '@/components/design-system';
import { useAction } from '@/hooks/useAction';

import { CodeSheet } from './CodeSheet';

interface CodeSheetOptions {
  title: string;
  /** Sends the code and resolves to the challenge id. */
  requestCode(): Promise<string>;
  onSubmit(confirmation: CodeConfirmation): Promise<void>;
}

interface CodeSheetFlow {
  /** Sends a code, then opens the sheet. */
  open(): void;
  isSending: boolean;
  sheet: ReactNode;
}

export function useCodeSheet({ title, requestCode, onSubmit }: CodeSheetOptions): CodeSheetFlow {
  const showSnackbar = useSnackbar();
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const sending = useAction(async () => setChallengeId(await requestCode()), showSnackbar);

  return {
    open: sending.run,
    isSending: sending.isPending,
    sheet: challengeId && (
      <CodeSheet title={title} challengeId={challengeId} onSubmit={onSubmit} onClosed={() => setChallengeId(null)} />
    ),
  };
}
