import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/design-system';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { signUpSchema } from '@/domain/account/forms';
import { useAuth } from '@/hooks/account/useAuth';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useLocalizer();
  const auth = useAuth();
  const form = useServerForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    errorFields: { email_taken: 'email', invalid_request: 'email' },
    onSubmit: auth.signUp,
  });
  const { allowExit } = useDiscardConfirmation(form.isDirty);

  function switchToSignIn(): void {
    allowExit();
    navigation.replace('SignIn', { email: form.getValues('email') });
  }

  return (
    <AuthScreen
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      footer={<SubmitButton form={form} label={t('account.signUp.action')} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('account.fields.displayName')}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        kind="ownEmail"
        label={t('account.fields.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.fields.password')}
        hint={t('account.fields.newPasswordHint')}
        isLast
        onSubmitEditing={form.submit}
      />
      <Button compact variant="text" label={t('account.signUp.signInInstead')} onPress={switchToSignIn} />
    </AuthScreen>
  );
}
