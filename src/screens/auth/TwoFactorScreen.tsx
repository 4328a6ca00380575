import type { ReactElement } from 'react';

import { CodeConfirmButton, CodeField } from '@/components/account/CodeField';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useAuth } from '@/hooks/account/useAuth';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

export function TwoFactorScreen({ route }: ScreenProps<'TwoFactor'>): ReactElement {
  const { challengeId, email } = route.params;
  const { t } = useLocalizer();
  const auth = useAuth();
  const entry = useCodeEntry({ challengeId, onSubmit: auth.verifySignInCode });

  return (
    <AuthScreen
      title={t('account.code.title')}
      message={t('account.code.message', { email: allowEmailWrap(email) })}
      footer={<CodeConfirmButton entry={entry} />}
    >
      <CodeField entry={entry} />
    </AuthScreen>
  );
}
