import type { ReactElement } from 'react';

import type { CodeConfirmation } from '@/api/generated';
import { Sheet, type SheetProps } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CodeConfirmButton, CodeField } from './CodeField';

interface CodeSheetProps extends SheetProps {
  title: string;
  challengeId: string;
  onSubmit: (confirmation: CodeConfirmation) => Promise<void>;
}

/** Asks the signed-in user for the code of a challenge that was just sent. */
export function CodeSheet({ title, challengeId, onSubmit, close }: CodeSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { email } = useCurrentUser();
  const entry = useCodeEntry({ challengeId, onSubmit: (confirmation) => onSubmit(confirmation).then(close) });

  return (
    <Sheet
      title={title}
      message={t('account.code.message', { email: allowEmailWrap(email) })}
      footer={<CodeConfirmButton entry={entry} />}
    >
      <CodeField entry={entry} />
    </Sheet>
  );
}
