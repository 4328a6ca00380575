import type { CodeConfirmation } from '@/api/generated';
import { useSheets, useSnackbar } from '@/components/design-system';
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
}

export function useCodeSheet({ title, requestCode, onSubmit }: CodeSheetOptions): CodeSheetFlow {
  const showSnackbar = useSnackbar();
  const { openSheet } = useSheets();
  const sending = useAction(async () => {
    const challengeId = await requestCode();
    void openSheet((close) => <CodeSheet title={title} challengeId={challengeId} onSubmit={onSubmit} close={close} />);
  }, showSnackbar);

  return { open: sending.run, isSending: sending.isPending };
}
