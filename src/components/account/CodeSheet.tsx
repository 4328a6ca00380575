import type { ReactElement } from 'react';

import type { ChallengeResponse, CodeConfirmation } from '@/api/generated';
import { Sheet, type SheetProps } from '@/components/design-system';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CodeConfirmButton, CodeField } from './CodeField';

interface CodeSheetProps extends SheetProps {
  title: string;
  challenge: ChallengeResponse;
  /** The address that received the code. */
  email: string;
  onSubmit: (confirmation: CodeConfirmation) => Promise<void>;
}

/** Asks the signed-in user for the code of a challenge. */
export function CodeSheet({ title, challenge, email, onSubmit, close }: CodeSheetProps): ReactElement {
  const { t } = useLocalizer();
  const entry = useCodeEntry({ challenge, onSubmit: (confirmation) => onSubmit(confirmation).then(close) });

  return (
    <Sheet title={title} message={t('account.code.message', { email })} footer={<CodeConfirmButton entry={entry} />}>
      <CodeField entry={entry} />
    </Sheet>
  );
}
