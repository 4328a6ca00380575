import type { ChallengeResponse, CodeConfirmation } from '@/api/generated';
import { useSheets, useSnackbar } from '@/components/design-system';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAction } from '@/hooks/useAction';

import { CodeSheet } from './CodeSheet';

interface CodeSheetOptions {
  title: string;
  /** Mails a code to the user's address, unless one is still valid. */
  requestCode(): Promise<ChallengeResponse>;
  onSubmit(confirmation: CodeConfirmation): Promise<void>;
}

interface CodeSheetFlow {
  /** Sends a code, then opens the sheet. */
  open(): void;
  isSending: boolean;
}

export function useCodeSheet({ title, requestCode, onSubmit }: CodeSheetOptions): CodeSheetFlow {
  const showSnackbar = useSnackbar();
  const { email } = useCurrentUser();
  const { openSheet } = useSheets();
  const sending = useAction(async () => {
    const challenge = await requestCode();
    void openSheet((close) => (
      <CodeSheet title={title} challenge={challenge} email={email ?? ''} onSubmit={onSubmit} close={close} />
    ));
  }, showSnackbar);

  return { open: sending.run, isSending: sending.isPending };
}
