import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { Button, SubmitButton } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { signUpSchema } from '@/domain/account/forms';
import { useAuth } from '@/hooks/account/useAuth';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useLocalizer();
  const auth = useAuth();
  const form = useAccountForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    errorFields: { email_taken: 'email', invalid_request: 'email' },
    onSubmit: auth.signUp,
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty);

  function switchToSignIn(): void {
    allowExit();
    navigation.replace('SignIn', { email: form.values.email });
  }

  return (
    <AuthScreen
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      footer={<SubmitButton form={form} label={t('account.signUp.action')} />}
    >
      <FormField form={form} name="displayName" nextName="email" />
      <FormField form={form} name="email" nextName="password" />
      <FormField form={form} name="password" kind="newPassword" />
      <Button compact variant="text" label={t('account.signUp.signInInstead')} onPress={switchToSignIn} />
    </AuthScreen>
  );
}
