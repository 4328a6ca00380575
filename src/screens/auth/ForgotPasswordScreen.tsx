import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ChallengeResponse } from '@/api/generated';
import { CodeField } from '@/components/account/CodeField';
import { FormField } from '@/components/account/FormField';
import { Button, SubmitButton } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { emailSchema, newPasswordSchema } from '@/domain/account/forms';
import { useAuth } from '@/hooks/account/useAuth';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

interface PendingReset {
  challenge: ChallengeResponse;
  email: string;
}

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useLocalizer();
  const auth = useAuth();
  const [pendingReset, setPendingReset] = useState<PendingReset | null>(null);
  const form = useAccountForm({
    schema: emailSchema,
    defaultValues: { email: route.params?.email ?? '' },
    errorFields: { invalid_request: 'email' },
    onSubmit: async ({ email }) => setPendingReset({ email, challenge: await auth.requestPasswordReset(email) }),
  });

  if (pendingReset) return <NewPasswordStep {...pendingReset} />;

  return (
    <AuthScreen
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      footer={<SubmitButton form={form} label={t('account.reset.sendCode')} />}
    >
      <FormField form={form} name="email" />
    </AuthScreen>
  );
}

function NewPasswordStep({ challenge, email }: PendingReset): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { t } = useLocalizer();
  const auth = useAuth();
  const form = useAccountForm({
    schema: newPasswordSchema,
    defaultValues: { newPassword: '' },
    onSubmit: async (): Promise<void> => entry.submit(),
  });
  const entry = useCodeEntry({
    challenge,
    async onSubmit(confirmation): Promise<void> {
      const signInChallenge = await auth.resetPassword({ ...confirmation, ...form.values, email });
      if (!signInChallenge) return;
      allowExit();
      navigation.replace('TwoFactor', { challenge: signInChallenge, email });
    },
    onComplete: () => form.setFocus('newPassword'),
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty || entry.code !== '');

  return (
    <AuthScreen
      title={t('account.code.title')}
      message={t('account.reset.codeMessage', { email })}
      footer={
        <Button
          label={t('account.reset.action')}
          disabled={entry.isInvalidated}
          loading={entry.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <CodeField entry={entry} />
      <FormField form={form} name="newPassword" />
    </AuthScreen>
  );
}
