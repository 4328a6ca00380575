import type { ReactElement } from 'react';

import { CodeConfirmButton, CodeField } from '@/components/account/CodeField';
import { Text } from '@/components/design-system';
import { useAuth } from '@/hooks/account/useAuth';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

export function TwoFactorScreen({ route }: ScreenProps<'TwoFactor'>): ReactElement {
  const { challenge, email } = route.params;
  const { t } = useLocalizer();
  const auth = useAuth();
  const entry = useCodeEntry({ challenge, onSubmit: auth.verifySignInCode });

  return (
    <AuthScreen
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
      footer={<CodeConfirmButton entry={entry} />}
    >
      <CodeField entry={entry} />
      <Text variant="small" color="muted" align="center">
        {t('account.code.signInHint')}
      </Text>
    </AuthScreen>
  );
}
